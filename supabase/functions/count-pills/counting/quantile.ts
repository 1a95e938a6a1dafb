/** NaN for no values, which fails every comparison. */
export const quantile = (values: number[], share: number) =>
  Float64Array.from(values).sort()[Math.round((values.length - 1) * share)] ?? NaN;

export const median = (values: number[]) => quantile(values, 0.5);
