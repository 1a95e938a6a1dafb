import { expect, test } from 'vitest';
import type { CountReply, Detection } from '../supabase/functions/count-pills/contract';
import { measures, type Outcome } from './measures';

const at = (x: number): Detection => ({ x, y: 0, w: 10, h: 10, kind: 'whole', score: 1 });

const outcome = (labelled: number[], marked: number[], rest: Partial<CountReply> = {}): Outcome => ({
  truth: { count: labelled.length, items: labelled.map(at) },
  reply: { detections: marked.map(at), doubts: [], warnings: [], ...rest },
});

test('one too many and one too few do not cancel, and only an unflagged miscount is silent', () => {
  expect(
    measures([
      outcome([0, 20], [0, 20, 40]),
      outcome([0, 20], [0], { doubts: [at(20)] }),
      outcome([0, 20, 40], [0, 20, 40], { warnings: ['blurred'] }),
      outcome([0, 20, 40], [0, 20, 40]),
    ]),
  ).toMatchObject({
    'Per-pill accuracy': [8, 10],
    Exact: [2, 4],
    'Silently wrong': [1, 4],
    'False alarms': [1, 2],
  });
});

test('two markers on one pill and none on another make an exact count that precision and recall expose', () => {
  expect(measures([outcome([0, 20], [-1, 2])])).toMatchObject({
    Exact: [1, 1],
    Precision: [1, 2],
    Recall: [1, 2],
  });
});

test('a whole pill marked as a half spoils the totals by kind', () => {
  const { reply } = outcome([], [], { detections: [at(0), { ...at(20), kind: 'half' }] });
  const truth = { count: 2, totals: { whole: 2, half: 0, capsule: 0 } };
  expect(measures([{ truth, reply }])).toMatchObject({
    Exact: [1, 1],
    'Exact by kind': [0, 1],
    'Wholes marked as halves': [1, 2],
  });
});
