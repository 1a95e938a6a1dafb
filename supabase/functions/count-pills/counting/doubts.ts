import { closestCallFirst, isCounted, type Candidate } from './candidates.ts';
import { mayBeHalfOrWhole } from './kinds.ts';
import { quantile } from './quantile.ts';

const NEAR_MISS = 0.25;
const WEAK = 0.75;
/** Where pills lie on one another, one may be hidden altogether. */
const HEAPED = 0.6;

/** How far beyond the middle half of the sizes a pill is odd. A mixed tray widens that half by itself. */
const ODD_SIZE = 1.4;

/** The candidates that a person should look at, the most doubtful first. */
export function doubtsAmong(candidates: Candidate[]): Candidate[] {
  const sizes = candidates.filter(isCounted).map(({ size }) => size);
  const [small, large] = [quantile(sizes, 0.25), quantile(sizes, 0.75)];
  const slack = (ODD_SIZE * large) / small;
  const isDoubtful = (candidate: Candidate) => {
    const { score, size, heaped } = candidate;
    if (!isCounted(candidate)) return score >= NEAR_MISS;
    return (
      score < WEAK ||
      heaped > HEAPED ||
      mayBeHalfOrWhole(candidate) ||
      size < small / slack ||
      size > large * slack
    );
  };
  return candidates.filter(isDoubtful).sort(closestCallFirst);
}
