import { colourAt, colourDistance } from '../photo/colour.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import type { Candidate } from './candidates.ts';
import { median } from './quantile.ts';

const STEPS_A_PILL = 28;
const PILLS_SAMPLED = 40;

/** The greatest change of colour over a number of steps along a line. */
const steepest = (line: number[][], steps: number) =>
  Math.max(1, ...line.slice(steps).map((colour, at) => colourDistance(colour, line[at])));

function sharpnessAcross(photo: Photo, { x, y, w, h, size }: Candidate, bearing: number): number {
  const step = size / STEPS_A_PILL;
  const reach = Math.ceil((0.7 * Math.max(w, h)) / step);
  const line = Array.from({ length: 2 * reach }, (_, at) =>
    colourAt(photo, x + (at - reach) * step * Math.cos(bearing), y + (at - reach) * step * Math.sin(bearing)),
  );
  return steepest(line, 2) / steepest(line, 8);
}

/**
 * The share of the change at a typical pill's edge that happens within a fourteenth of the pill: 1 for a
 * crisp edge, a quarter for none. It is taken in the worst of four directions, since shake smears only one.
 */
export function sharpness(photo: Photo, pills: Candidate[]): number {
  const sampled = pills.slice(0, PILLS_SAMPLED);
  return Math.min(
    ...[0, 1, 2, 3].map((eighth) =>
      median(sampled.map((pill) => sharpnessAcross(photo, pill, (eighth * Math.PI) / 4))),
    ),
  );
}
