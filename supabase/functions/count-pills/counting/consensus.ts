import { sizesApart, type Candidate } from './candidates.ts';
import type { Look } from './looks.ts';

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

const mayBeOne = (a: Candidate, b: Candidate) =>
  sizesApart(a, b) < DRIFT && Math.max(a.size / b.size, b.size / a.size) < SIZE_RATIO;

/** Each of a look's candidates joins the nearest group that has none from that look yet, or starts its own. */
function joined(groups: Group[], look: Look): Group[] {
  const pairs = groups.flatMap((group) =>
    look.found
      .filter((candidate) => mayBeOne(group.first, candidate))
      .map((candidate) => ({ group, candidate, apart: sizesApart(group.first, candidate) })),
  );
  const single = new Set(look.found);
  for (const { group, candidate } of pairs.sort((a, b) => a.apart - b.apart)) {
    if (!group.sightings.has(look) && single.delete(candidate)) group.sightings.set(look, candidate);
  }
  return [...groups, ...[...single].map((first) => ({ first, sightings: new Map([[look, first]]) }))];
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
