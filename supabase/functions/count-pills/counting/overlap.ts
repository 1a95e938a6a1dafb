import { isCounted, sizesApart, type Candidate } from './candidates.ts';
import { quantile } from './quantile.ts';

/** The share of a pill's width under which two centres cannot be of pills that lie side by side. */
const TOO_CLOSE = 0.72;

/** Tells whether a candidate lies on or under one of the counted pills. */
export function overlapTest(candidates: Candidate[]): (candidate: Candidate) => boolean {
  const pills = candidates.filter(isCounted);
  // Some pills lie along an axis, so the longest boxes give the length. Size squared is length × width.
  const lengthInSizes = quantile(
    pills.map(({ w, h, size }) => Math.max(w, h) / size),
    0.9,
  );
  return (candidate) =>
    pills.some((pill) => pill !== candidate && sizesApart(pill, candidate) < TOO_CLOSE / lengthInSizes);
}
