import type { CountWarning } from '../contract.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import type { Candidate } from './candidates.ts';
import { median, quantile } from './quantile.ts';

/** Blur this wide, as a share of a pill, starts to melt touching pills together. */
const BLURRED = 0.06;
/** Of 255, for the brightest parts: white pills on a black mat are well lit. */
const DARK = 50;
const FAR_PILL_PIXELS = 16;
/** The share of a pill's box that may lie outside the photo, since boxes are not exact. */
const OVERHANG = 0.1;

function brightest({ data, width, height }: Photo, pills: Candidate[]): number {
  const levelAt = (x: number, y: number) => {
    const at = (Math.floor(y) * width + Math.floor(x)) * 4;
    return Math.max(0, ...data.subarray(at, at + 3));
  };
  const grid = Array.from({ length: 1024 }, (_, index) =>
    levelAt(((index % 32) * width) / 32, (index * height) / 1024),
  );
  return Math.max(quantile(grid, 0.98), median(pills.map(({ x, y }) => levelAt(x, y))) || 0);
}

export function warningsFor(photo: Photo, pills: Candidate[]): CountWarning[] {
  const isCutOff = ({ x, y, w, h }: Candidate) =>
    Math.min(x / w, y / h, (photo.width - x) / w, (photo.height - y) / h) < 0.5 - OVERHANG;
  const faults: Record<CountWarning, boolean> = {
    blurred: median(pills.map(({ blur, size }) => blur / size)) > BLURRED,
    too_dark: brightest(photo, pills) < DARK,
    too_far: median(pills.map(({ size }) => size)) < FAR_PILL_PIXELS,
    cut_off: pills.some(isCutOff),
  };
  return (Object.keys(faults) as CountWarning[]).filter((warning) => faults[warning]);
}
