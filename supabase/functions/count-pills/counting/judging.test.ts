import { describe, expect, test } from 'vitest';
import { COUNT_MODES } from '../contract.ts';
import { isCounted, type Candidate } from './candidates.ts';
import { consensus } from './consensus.ts';
import { doubtsAmong } from './doubts.ts';
import { kindOf } from './kinds.ts';
import { weighedByLikeness } from './likeness.ts';
import type { Look } from './looks.ts';
import { withVerdicts } from './verdicts.ts';

const SIZE = 30;
const halfBy = (half: number) => ({ kinds: { whole: 1 - half, half, capsule: 0 } });
const pill = (place: number, changes: Partial<Candidate> = {}): Candidate => ({
  x: (place + 0.5) * SIZE,
  y: 0,
  w: SIZE,
  h: SIZE,
  size: SIZE,
  score: 0.97,
  heaped: 0,
  ...halfBy(0),
  ...changes,
});
const row = Array.from({ length: 20 }, (_, place) => pill(place));

describe('doubts', () => {
  test.each<[string, Partial<Candidate>]>([
    ['a near miss', { score: 0.45 }],
    ['a weak detection', { score: 0.55 }],
    ['a pill far larger than the rest', { size: SIZE * 2 }],
    ['a pill far smaller than the rest', { size: SIZE / 2 }],
    ['a pill that lies on another', { heaped: 0.8 }],
    ['a piece that may be whole or half', halfBy(0.45)],
  ])('%s is one', (_, changes) => {
    const odd = pill(22, changes);
    expect(doubtsAmong([...row, odd])).toEqual([odd]);
  });

  test('a faint mark, a clear half and a tray of many sizes are none', () => {
    expect(doubtsAmong([...row, pill(20, { score: 0.12 }), pill(21, halfBy(0.99))])).toEqual([]);
    expect(doubtsAmong(row.map((each, index) => ({ ...each, size: 18 + 1.5 * index })))).toEqual([]);
  });

  test('the closest call comes first', () => {
    const doubts = doubtsAmong([0.62, 0.4, 0.51].map((score, place) => pill(place, { score })));
    expect(doubts.map(({ score }) => score)).toEqual([0.51, 0.4, 0.62]);
  });
});

test.each(COUNT_MODES)('in %s mode a likely half never passes as another kind in silence', (mode) => {
  for (let percent = 50; percent <= 100; percent++) {
    const piece = pill(0, halfBy(percent / 100));
    expect(Object.values(kindOf(piece, mode)).includes('half') || doubtsAmong([piece]).length > 0).toBe(true);
  }
});

describe('consensus', () => {
  const look = (found: Candidate[], zoom = 1, sees: Look['sees'] = () => true): Look => ({
    zoom,
    found,
    sees,
  });
  const countedPlaces = (candidates: Candidate[]) =>
    candidates.filter(isCounted).map(({ x }) => Math.floor(x / SIZE));

  test('a pill that two looks of three see is counted, and a mark that one sees is not', () => {
    const later = [pill(0), pill(2)];
    expect(countedPlaces(consensus([look([pill(0), pill(1)]), look(later), look(later)]))).toEqual([0, 2]);
  });

  test('a whole that closer looks see as two halves becomes those two', () => {
    const halves = [pill(-0.22, halfBy(0.98)), pill(0.22, halfBy(0.98))];
    const pieces = consensus([look([pill(0)]), look(halves), look(halves)]).filter(isCounted);
    expect(pieces.map((piece) => kindOf(piece, 'half').kind)).toEqual(['half', 'half']);
  });

  test('a pill on the border of what was looked at again counts once, wherever each look puts it', () => {
    const inView = ({ x }: Candidate) => x < pill(1).x;
    for (const shift of [-0.1, 0.1]) {
      const later = () => look([pill(0), pill(1 - shift), pill(3)], 1, inView);
      const counted = consensus([look([pill(0), pill(1 + shift), pill(2)]), later(), later()]);
      expect(countedPlaces(counted)).toEqual([0, 1, 2]);
    }
  });

  test('a small pill and a large one both count, though each shows only at the zoom that suits it', () => {
    const [large, small] = [pill(0), pill(1, { size: SIZE / 3 })];
    expect(countedPlaces(consensus([look([large]), look([large], 0.88), look([small], 3)]))).toEqual([0, 1]);
  });
});

describe("the inspector's verdict", () => {
  const judged = (candidates: Candidate[], seen: Candidate[]) =>
    withVerdicts(candidates, new Set(candidates), seen);

  test('confirms a near miss, and turns down a weak mark where it sees nothing', () => {
    const weak = [pill(0, { score: 0.35 }), pill(2, { score: 0.7 })];
    expect(judged(weak, [pill(0)]).map(isCounted)).toEqual([true, false]);
  });

  test('never removes a sure pill without a doubt', () => {
    for (let percent = 90; percent <= 100; percent++)
      expect(doubtsAmong(judged([pill(0, { score: percent / 100 })], []))).toHaveLength(1);
  });

  test('keeps the stronger of two marks on one pill, though it sees that pill nearer the weaker', () => {
    const marks = [pill(0, { score: 0.9 }), pill(0.3, { score: 0.55 })];
    expect(judged(marks, [pill(0.18)]).map(isCounted)).toEqual([true, false]);
  });

  test('settles whether a piece is a half', () => {
    const [piece] = judged([pill(0, halfBy(0.4))], [pill(0, halfBy(0.99))]);
    expect(kindOf(piece, 'half')).toEqual({ kind: 'half' });
    expect(doubtsAmong([piece])).toEqual([]);
  });

  test('leaves alone the pills that it was not shown', () => {
    expect(withVerdicts(row, new Set([row[0]]), [pill(0)]).slice(1)).toEqual(row.slice(1));
  });
});

describe('likeness', () => {
  /** What becomes of a dark candidate at the end of a row of pills with the given grey levels. */
  function darkAmong(levelOf: (place: number) => number, score: number): Candidate {
    const levels = [...row.keys()].map(levelOf).concat(70);
    const width = levels.length * SIZE;
    const data = Uint8ClampedArray.from({ length: width * 4 }, (_, at) => levels[Math.floor(at / 4 / SIZE)]);
    return weighedByLikeness({ width, height: 1, data }, [...row, pill(20, { score })])[20];
  }

  test('a dim reflection beside white pills is not counted', () => {
    expect(isCounted(darkAmong(() => 230, 0.65))).toBe(false);
  });

  test('a clear stray of another colour still counts', () => {
    expect(isCounted(darkAmong(() => 230, 0.95))).toBe(true);
  });

  test('a weak pill that is just like the sure ones is no doubt, but a near miss that touches one stays one', () => {
    expect(doubtsAmong([darkAmong(() => 70, 0.65)])).toEqual([]);
    expect(darkAmong(() => 70, 0.42).score).toBeCloseTo(0.42);
  });

  /** What becomes of a lone candidate beyond a row of white pills, each of which casts a shadow. */
  function loneBeyond(shadow: number, score: number): Candidate {
    const width = 45 * SIZE;
    const data = Uint8ClampedArray.from({ length: width * 4 }, (_, at) => {
      const x = at >> 2;
      return x % (2 * SIZE) < 0.8 * SIZE ? 230 : 230 - (x < 40 * SIZE ? 80 : shadow);
    });
    const spaced = row.map((_, place) => pill(2 * place));
    return weighedByLikeness({ width, height: 1, data }, [...spaced, pill(42, { score })])[20];
  }

  test('a near miss that lies apart and is just like the sure pills is counted', () => {
    expect(isCounted(loneBeyond(80, 0.42))).toBe(true);
  });

  test('a mark of their colour and size, but far fainter, is a doubt and is not counted', () => {
    const hair = loneBeyond(10, 0.65);
    expect(isCounted(hair)).toBe(false);
    expect(doubtsAmong([hair])).toEqual([hair]);
  });

  test('a weak mark with no sure pill in the photo is a doubt, and is not counted', () => {
    const photo = { width: 1, height: 1, data: new Uint8ClampedArray(4) };
    const [mark] = weighedByLikeness(photo, [pill(0, { score: 0.6 })]);
    expect(isCounted(mark)).toBe(false);
    expect(doubtsAmong([mark])).toEqual([mark]);
    expect(isCounted(weighedByLikeness(photo, [pill(0, { score: 0.7 })])[0])).toBe(true);
    expect(doubtsAmong(weighedByLikeness(photo, [pill(0, { score: 0.45 })]))).toEqual([]);
  });

  test('on a mixed tray no colour is held against a pill', () => {
    expect(darkAmong((place) => 40 + ((place * 83) % 210), 0.65).score).toBeGreaterThanOrEqual(0.65);
  });
});
