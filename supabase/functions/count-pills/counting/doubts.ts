import { COUNT_LIMITS } from '../contract.ts';
import { isCounted, type Candidate } from './candidates.ts';
import { mayBeHalfOrWhole } from './kinds.ts';
import { overlapTest } from './overlap.ts';
import { quantile } from './quantile.ts';

const NEAR_MISS = 0.2;
const WEAK = 0.75;

/** How far beyond the middle half of the sizes a pill is odd. A mixed tray widens that half by itself. */
const ODD_SIZE = 1.4;

/** The candidates that a person should look at, the most doubtful first. */
export function doubtsAmong(candidates: Candidate[]): Candidate[] {
  const sizes = candidates.filter(isCounted).map(({ size }) => size);
  const [small, large] = [quantile(sizes, 0.25), quantile(sizes, 0.75)];
  const slack = (ODD_SIZE * large) / small;
  const overlaps = overlapTest(candidates);
  const isDoubtful = (candidate: Candidate) => {
    const { score, size, kinds } = candidate;
    if (!isCounted(candidate)) return score >= NEAR_MISS;
    // A heap may hide a pill altogether. Halves are narrow enough to lie close without one.
    const isHeaped = kinds.half < 0.5 && overlaps(candidate);
    return (
      score < WEAK || isHeaped || mayBeHalfOrWhole(candidate) || size < small / slack || size > large * slack
    );
  };
  const margin = ({ score }: Candidate) => Math.abs(score - COUNT_LIMITS.minScore);
  return candidates.filter(isDoubtful).sort((a, b) => margin(a) - margin(b));
}
