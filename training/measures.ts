import { isDeepStrictEqual } from 'node:util';
import type { Box, CountReply, PillKind } from '../supabase/functions/count-pills/contract';
import { closestPairs } from '../supabase/functions/count-pills/counting/closestPairs';

export type Totals = Record<PillKind, number>;

/** What a photo holds, as far as it is labelled. */
export interface Truth {
  count: number;
  items?: Box[];
  /** Without these, the photo is taken to hold no halves. */
  totals?: Totals;
}

export interface Outcome {
  truth: Truth;
  reply: CountReply;
}

export function totalsByKind(pills: { kind: PillKind }[]): Totals {
  const totals = { whole: 0, half: 0, capsule: 0 };
  for (const { kind } of pills) totals[kind]++;
  return totals;
}

/** Pairs each marker with a labelled box that holds its centre, and counts the pairs. */
const matches = (markers: Box[], items: Box[]) =>
  closestPairs(markers, items, (marker, { x, y, w, h }) => {
    const [dx, dy] = [Math.abs(marker.x - x), Math.abs(marker.y - y)];
    return dx <= w / 2 && dy <= h / 2 ? Math.hypot(dx, dy) : Infinity;
  }).size;

const sum = (outcomes: Outcome[], of: (outcome: Outcome) => number | boolean) =>
  outcomes.reduce((total, outcome) => total + Number(of(outcome)), 0);

export const miscount = ({ truth, reply }: Outcome) => reply.detections.length - truth.count;

const isFlagged = ({ reply }: Outcome) => reply.doubts.length + reply.warnings.length > 0;

/** Each measure as a part of a whole. A whole of 0 means that the labels cannot tell. */
export function measures(outcomes: Outcome[]): Record<string, [part: number, whole: number]> {
  const pills = sum(outcomes, ({ truth }) => truth.count);
  const exact = outcomes.filter((outcome) => miscount(outcome) === 0);
  const boxed = outcomes.filter(({ truth }) => truth.items);
  const byKind = outcomes.filter(({ truth }) => truth.totals);
  const matched = sum(boxed, ({ truth, reply }) => matches(reply.detections, truth.items ?? []));
  const halves = ({ truth }: Outcome) => truth.totals?.half ?? 0;
  return {
    'Per-pill accuracy': [pills - sum(outcomes, (outcome) => Math.abs(miscount(outcome))), pills],
    Exact: [exact.length, outcomes.length],
    'Exact by kind': [
      sum(byKind, ({ truth, reply }) => isDeepStrictEqual(totalsByKind(reply.detections), truth.totals)),
      byKind.length,
    ],
    'Silently wrong': [
      sum(outcomes, (outcome) => miscount(outcome) !== 0 && !isFlagged(outcome)),
      outcomes.length,
    ],
    'False alarms': [sum(exact, isFlagged), exact.length],
    'Wholes marked as halves': [
      sum(outcomes, (outcome) => Math.max(0, totalsByKind(outcome.reply.detections).half - halves(outcome))),
      pills - sum(outcomes, halves),
    ],
    Precision: [matched, sum(boxed, ({ reply }) => reply.detections.length)],
    Recall: [matched, sum(boxed, ({ truth }) => truth.items?.length ?? 0)],
  };
}
