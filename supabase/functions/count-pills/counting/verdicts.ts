import type { Candidate } from './candidates.ts';
import { closestPairs } from './closestPairs.ts';
import { disagreement } from './consensus.ts';
import { chanceOf, logOddsOf } from './odds.ts';

/** The inspector's score for a place where it finds nothing. */
const NOTHING = 0.03;
/** Neither network is taken to be surer than this, so that either can raise a doubt. */
const SUREST = 0.995;
/** Of two candidates for one sighting, the stronger counts as nearer by up to this many pill sizes. */
const PRECEDENCE = 0.2;

const bounded = (chance: number) => Math.max(1 - SUREST, Math.min(SUREST, chance));

/** The networks err in different places, so the one that is surer has more say. */
const agreed = (a: number, b: number) => chanceOf((logOddsOf(bounded(a)) + logOddsOf(bounded(b))) / 2);

function withVerdict(candidate: Candidate, seen?: Candidate): Candidate {
  const score = agreed(candidate.score, seen?.score ?? NOTHING);
  if (!seen) return { ...candidate, score };
  const half = agreed(candidate.kinds.half, seen.kinds.half);
  // A window is too narrow to tell a capsule from an oblong tablet any better.
  const capsule = candidate.kinds.capsule / (candidate.kinds.capsule + candidate.kinds.whole);
  return {
    ...candidate,
    score,
    heaped: (candidate.heaped + seen.heaped) / 2,
    kinds: { whole: (1 - half) * (1 - capsule), half, capsule: (1 - half) * capsule },
  };
}

/** The finder's candidates, with the inspector's word on those that it was shown. */
export function withVerdicts(candidates: Candidate[], shown: Set<Candidate>, seen: Candidate[]): Candidate[] {
  const pairs = closestPairs(
    candidates,
    seen,
    (a, b) => disagreement(a, b) - PRECEDENCE * (a.score + b.score),
  );
  return candidates.map((each) => (shown.has(each) ? withVerdict(each, pairs.get(each)) : each));
}
