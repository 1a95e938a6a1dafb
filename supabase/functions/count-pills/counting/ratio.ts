/** How many times the larger of two is the smaller. */
export const ratioOf = (a: number, b: number) => Math.max(a / b, b / a);
