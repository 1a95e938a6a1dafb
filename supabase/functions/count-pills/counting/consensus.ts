import { sizesApart, type Candidate } from './candidates.ts';

/** Pill sizes by which two looks may disagree on where a pill is. */
const DRIFT = 0.4;

/** Each of a look's candidates joins the nearest group that has none from that look yet, or starts its own. */
function joined(groups: Candidate[][], look: Candidate[]): Candidate[][] {
  const pairs = groups.flatMap((group) =>
    look
      .filter((candidate) => sizesApart(group[0], candidate) < DRIFT)
      .map((candidate) => ({ group, candidate, apart: sizesApart(group[0], candidate) })),
  );
  const twins = new Map<Candidate[], Candidate>();
  const single = new Set(look);
  for (const { group, candidate } of pairs.sort((a, b) => a.apart - b.apart)) {
    if (!twins.has(group) && single.delete(candidate)) twins.set(group, candidate);
  }
  return [
    ...groups.map((group) => group.concat(twins.get(group) ?? [])),
    ...[...single].map((candidate) => [candidate]),
  ];
}

/** A look that did not see the pill gives it a score of 0. */
function averaged(group: Candidate[], looks: number): Candidate {
  const total = group.reduce((sum, { score }) => sum + score, 0);
  const mean = (of: (each: Candidate) => number) =>
    group.reduce((sum, each) => sum + each.score * of(each), 0) / total;
  return {
    x: mean(({ x }) => x),
    y: mean(({ y }) => y),
    w: mean(({ w }) => w),
    h: mean(({ h }) => h),
    size: mean(({ size }) => size),
    heaped: mean(({ heaped }) => heaped),
    score: total / looks,
    kinds: {
      whole: mean(({ kinds }) => kinds.whole),
      half: mean(({ kinds }) => kinds.half),
      capsule: mean(({ kinds }) => kinds.capsule),
    },
  };
}

/** What all the looks say together, where the later ones had a good view. Elsewhere the first one stands. */
export function consensus(
  first: Candidate[],
  later: Candidate[][],
  inView: (candidate: Candidate) => boolean,
): Candidate[] {
  return [first, ...later].reduce(joined, []).flatMap((group) => {
    if (inView(group[0])) return averaged(group, 1 + later.length);
    return first.includes(group[0]) ? group[0] : [];
  });
}
