import { sizesApart, type Candidate } from './candidates.ts';
import { closestPairs } from './closestPairs.ts';
import type { Look } from './looks.ts';
import { ratioOf } from './ratio.ts';

/** One thing, as each look found it. */
interface Group {
  first: Candidate;
  sightings: Map<Look, Candidate>;
}

/** Two looks may disagree on where a pill is by this many of its sizes, and on its size by this ratio. */
const DRIFT = 0.4;
const SIZE_RATIO = 2;
/** The pixels that a pill may take in a look before that look's word on it counts for less. */
const CLEAR = { fewest: 22, most: 56 };

/** How many sizes apart two sightings are, or `Infinity` if they cannot be of one thing. */
export function disagreement(a: Candidate, b: Candidate): number {
  const apart = sizesApart(a, b);
  return apart < DRIFT && ratioOf(a.size, b.size) < SIZE_RATIO ? apart : Infinity;
}

/** Each of a look's candidates joins the nearest group that has none from that look yet, or starts its own. */
function joined(groups: Group[], look: Look): Group[] {
  const pairs = closestPairs(look.found, groups, (candidate, { first }) => disagreement(first, candidate));
  for (const [candidate, group] of pairs) group.sightings.set(look, candidate);
  const single = look.found.filter((candidate) => !pairs.has(candidate));
  return [...groups, ...single.map((first) => ({ first, sightings: new Map([[look, first]]) }))];
}

function trustIn(look: Look, candidate: Candidate): number {
  const pixels = candidate.size * look.zoom;
  return look.sees(candidate) ? Math.min(1, pixels / CLEAR.fewest, CLEAR.most / pixels) ** 4 : 0;
}

/** A look that had a good view and found nothing gives a score of 0. */
function averaged({ first, sightings }: Group, looks: Look[]): Candidate | undefined {
  const votes = [...sightings].map(([look, each]) => ({ each, weight: trustIn(look, first) * each.score }));
  const total = votes.reduce((sum, { weight }) => sum + weight, 0);
  if (total === 0) return undefined;
  const mean = (of: (each: Candidate) => number) =>
    votes.reduce((sum, { each, weight }) => sum + weight * of(each), 0) / total;
  return {
    x: mean(({ x }) => x),
    y: mean(({ y }) => y),
    w: mean(({ w }) => w),
    h: mean(({ h }) => h),
    size: mean(({ size }) => size),
    heaped: mean(({ heaped }) => heaped),
    score: total / looks.reduce((sum, look) => sum + trustIn(look, first), 0),
    kinds: {
      whole: mean(({ kinds }) => kinds.whole),
      half: mean(({ kinds }) => kinds.half),
      capsule: mean(({ kinds }) => kinds.capsule),
    },
  };
}

/** What the looks say together. On each pill, those that saw it at a good size have the most say. */
export const consensus = (looks: Look[]): Candidate[] =>
  looks.reduce(joined, []).flatMap((group) => averaged(group, looks) ?? []);
