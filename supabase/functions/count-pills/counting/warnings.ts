import type { CountWarning } from '../contract.ts';
import { colourAt } from '../photo/colour.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { isCutOff, type Candidate } from './candidates.ts';
import { median, quantile } from './quantile.ts';
import { sharpness } from './sharpness.ts';

/** Edges this soft start to melt touching pills together. */
const BLURRED = 0.45;
/** Of 255, for the brightest parts: white pills on a black mat are well lit. */
const DARK = 50;
const FAR_PILL_PIXELS = 16;

function brightest(photo: Photo, pills: Candidate[]): number {
  const { width, height } = photo;
  const levelAt = (x: number, y: number) => Math.max(...colourAt(photo, x, y));
  const grid = Array.from({ length: 1024 }, (_, index) =>
    levelAt(((index % 32) * width) / 32, (index * height) / 1024),
  );
  return Math.max(quantile(grid, 0.98), median(pills.map(({ x, y }) => levelAt(x, y))) || 0);
}

export function warningsFor(photo: Photo, pills: Candidate[]): CountWarning[] {
  const faults: Record<CountWarning, boolean> = {
    blurred: sharpness(photo, pills) < BLURRED,
    too_dark: brightest(photo, pills) < DARK,
    too_far: median(pills.map(({ size }) => size)) < FAR_PILL_PIXELS,
    cut_off: pills.some((pill) => isCutOff(pill, photo)),
  };
  return (Object.keys(faults) as CountWarning[]).filter((warning) => faults[warning]);
}
