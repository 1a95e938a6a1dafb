import { colourAt, colourDistance } from '../photo/colour.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import type { Candidate } from './candidates.ts';
import { median } from './quantile.ts';

const CROSS = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];
/** Seven points each way, which reach a tenth of a box beyond it. */
const GRID = Array.from({ length: 49 }, (_, at) => [((at % 7) - 3) / 5, (Math.floor(at / 7) - 3) / 5]);

const medianColour = (samples: number[][]) =>
  [0, 1, 2].map((channel) => median(samples.map((sample) => sample[channel])));

/** How far a colour is from another, for how bright that one is. */
export const differenceFrom = (usual: number[], colour: number[]) =>
  colourDistance(colour, usual) / (Math.hypot(...usual) + 40);

/** The median of five points, so that print and highlights do not count. */
export const colourOf = (photo: Photo, { x, y, size }: Candidate) =>
  medianColour(CROSS.map(([dx, dy]) => colourAt(photo, x + (dx * size) / 6, y + (dy * size) / 6)));

/** How much the colours in and just around a candidate's box differ. */
export function contrastOf(photo: Photo, { x, y, w, h }: Candidate): number {
  const samples = GRID.map(([dx, dy]) => colourAt(photo, x + dx * w, y + dy * h));
  const usual = medianColour(samples);
  return samples.reduce((sum, sample) => sum + differenceFrom(usual, sample), 0) / samples.length;
}
