import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fixedReply } from '@/dev/countDouble';
import { PILL_KINDS, type Detection, type PillKind } from '@/supabase/functions/count-pills/contract';
import { noJob, receive, removeShown, reopen, type Job, type NextPhoto } from './job';
import { replySchema } from './reply';
import { amountsOf } from './totals';
import {
  acceptOffer,
  countedTray,
  isCrowded,
  isUncertain,
  offers,
  oneFewer,
  oneMore,
  tap,
  trayTotals,
  undo,
  type Shot,
  type Tray,
} from './tray';

const newShot = (): Shot => ({
  id: crypto.randomUUID(),
  mode: 'half',
  photo: { uri: '', width: 1600, height: 1200 },
  jpeg: new ArrayBuffer(0),
});

/** Groups of like pills, laid out in rows. */
const replyOf = (...groups: [count: number, pill?: Partial<Detection>][]) =>
  fixedReply(
    groups
      .flatMap(([count, pill]) => Array.from({ length: count }, () => pill))
      .map((pill, n) => ({
        x: 25 + (n % 30) * 50,
        y: 25 + Math.floor(n / 30) * 50,
        w: 40,
        h: 40,
        kind: 'whole',
        ...pill,
      })),
  );
const trayOf = (...groups: Parameters<typeof replyOf>) => countedTray(newShot(), replyOf(...groups));

describe('a tray', () => {
  test('20 tablets and 2 halves are 21 tablet units', () => {
    expect(trayTotals(trayOf([20], [2, { kind: 'half' }]))).toEqual({
      whole: 20,
      half: 2,
      capsule: 0,
      tablet_units: 21,
    });
  });

  test('a score below 0.5 is dropped, and 0.5 is kept', () => {
    expect(trayTotals(trayOf([3, { score: 0.5 }], [4, { score: 0.499 }])).whole).toBe(3);
  });

  test('the warning to spread the pills out begins at 501, and nothing caps the count', () => {
    const trays = [500, 501, 2500].map((count) => trayOf([count]));
    expect(trays.map(isCrowded)).toEqual([false, true, true]);
    expect(trays.map((tray) => trayTotals(tray).whole)).toEqual([500, 501, 2500]);
  });

  test('capsules are never added to tablet units', () => {
    expect(
      amountsOf(trayTotals(trayOf([1], [1, { kind: 'half' }], [30, { kind: 'capsule' }])), 'half'),
    ).toEqual({
      main: { count: 30, unit: 'capsules' },
      rest: { count: 1.5, unit: 'tablets' },
    });
    expect(amountsOf(trayTotals(trayOf()), 'capsule')).toEqual({ main: { count: 0, unit: 'capsules' } });
  });

  test('an offer changes only the pills that it names, and the tray is uncertain while one stands', () => {
    const tray = trayOf([20], [2, { seen_as: 'half' }], [1, { seen_as: 'capsule' }]);
    const halved = acceptOffer(tray, 'half');
    expect(trayTotals(halved)).toMatchObject({ whole: 21, half: 2, capsule: 0 });
    expect(offers(halved)).toEqual([{ kind: 'capsule', count: 1 }]);
    expect([halved, acceptOffer(halved, 'capsule')].map(isUncertain)).toEqual([true, false]);
    expect(undo(halved)).toEqual(tray);
  });

  test('a warning from a newer function is kept as a warning', () => {
    expect(replySchema.parse({ detections: [], warnings: ['glare', 'blurred'] }).warnings).toEqual([
      'other',
      'blurred',
    ]);
  });

  test('a pill that is marked again gets its old number, and a tap beside the photo does nothing', () => {
    const tray = trayOf([90]);
    const { x, y } = tray.markers[40];
    expect(tap(tap(tray, { x, y }, 'half'), { x, y }, 'half').markers[40]).toMatchObject({
      x,
      y,
      kind: 'half',
      manual: true,
    });
    expect(tap(tray, { x: 800, y: 1201 }, 'whole')).toBe(tray);
  });

  test('minus takes back a pill without a marker first, then the least certain marker', () => {
    const tray = trayOf([2], [1, { score: 0.6 }], [1, { kind: 'half', score: 0.5 }]);
    expect(oneFewer(oneMore(tray, 'whole'), 'whole').markers).toEqual(tray.markers);
    expect(oneFewer(tray, 'whole').markers.map(({ score }) => score)).toEqual([0.9, 0.9, 0.5]);
    expect(oneFewer(tray, 'capsule')).toBe(tray);
  });

  test('each correction changes one pill and reorders none, and Undo retraces them all', () => {
    const corrections = fc.array(
      fc.record({
        by: fc.constantFrom('tap', 'tap', 'plus', 'minus'),
        kind: fc.constantFrom<PillKind>(...PILL_KINDS),
        point: fc.record({ x: fc.nat(400), y: fc.nat(200) }),
      }),
      { maxLength: 30, size: 'max' },
    );
    const pills = ({ markers, unplaced }: Tray) => markers.length + unplaced.length;
    const shared = (one: Tray, other: Tray) => one.markers.filter((marker) => other.markers.includes(marker));

    fc.assert(
      fc.property(fc.nat(40), corrections, (count, steps) => {
        const states = [trayOf([count], [2, { kind: 'half' }])];
        for (const { by, kind, point } of steps) {
          const [before] = states;
          if (by === 'minus' && trayTotals(before)[kind] === 0) continue;
          const after =
            by === 'tap' ? tap(before, point, kind) : (by === 'plus' ? oneMore : oneFewer)(before, kind);
          const { whole, half, capsule, tablet_units } = trayTotals(after);
          expect(Math.abs(whole + half + capsule - pills(before))).toBe(1);
          expect(tablet_units * 2).toBe(whole * 2 + half);
          expect(shared(after, before)).toEqual(shared(before, after));
          states.unshift(after);
        }
        states.reduce((later, earlier) => {
          expect(undo(later)).toEqual(earlier);
          return undo(later);
        });
      }),
    );
  });
});

describe('several trays', () => {
  function photograph(job: Job, next: NextPhoto, count: number) {
    const shot = newShot();
    return receive({ ...job, next, shot }, shot, replyOf([count]));
  }
  const counts = (job: Job) => job.trays.map((tray) => trayTotals(tray).whole);

  test('the total is always the sum of the trays that the user kept', () => {
    const step = fc.tuple(
      fc.constantFrom('new', 'add', 'add', 'retake', 'remove', 'show', 'fail'),
      fc.nat(40),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
        let job = photograph(noJob, 'new', 7);
        let kept = [7];
        for (const [action, count] of steps) {
          if (action === 'show') job = { ...job, shown: count % kept.length };
          else if (action === 'fail') job = reopen({ ...job, next: 'new', shot: newShot() });
          else if (action === 'remove') {
            if (kept.length === 1) continue;
            kept.splice(job.shown, 1);
            job = removeShown(job);
          } else {
            kept = { new: [count], add: [...kept, count], retake: kept.with(job.shown, count) }[action];
            job = photograph(job, action, count);
            expect(counts(job)[job.shown]).toBe(count);
          }
          expect(counts(job)).toEqual(kept);
          expect(trayTotals(...job.trays).whole).toBe(kept.reduce((sum, each) => sum + each));
          // The next photo neither joins these trays nor replaces several of them unasked.
          expect(job.next).toBe(kept.length > 1 ? undefined : 'new');
        }
      }),
    );
  });

  test('a reply that comes twice, or for a photo that was given up, adds nothing', () => {
    const shot = newShot();
    const waiting: Job = { ...photograph(noJob, 'new', 7), next: 'add', shot };
    const reply = replyOf([5]);
    expect(counts(receive(receive(waiting, shot, reply), shot, reply))).toEqual([7, 5]);
    expect(counts(receive(reopen(waiting), shot, reply))).toEqual([7]);
  });
});
