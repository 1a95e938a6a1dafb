import type { Photo } from './decodeJpeg.ts';

const within = (place: number, length: number) => Math.max(0, Math.min(length - 1, Math.floor(place)));

/** Red, green and blue of the photo's pixel nearest to a point. */
export function colourAt({ data, width, height }: Photo, x: number, y: number): number[] {
  const at = (within(y, height) * width + within(x, width)) * 4;
  return [data[at], data[at + 1], data[at + 2]];
}

export const colourDistance = (a: number[], b: number[]) =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
