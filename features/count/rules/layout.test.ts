import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Box } from '@/supabase/functions/count-pills/contract';
import { inReadingOrder, pillAt, pillPitch } from './layout';

const photo = { width: 1600, height: 1200 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

/** 500 touching round pills, 40 px across, in 20 rows, as a photo turned by `tilt` shows them. */
const packed = (tilt: number): Box[] =>
  Array.from({ length: 500 }, (_, index) => {
    const row = Math.floor(index / 25);
    const [x, y] = [((index % 25) + (row % 2) / 2) * 40, row * 35];
    const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
    return { x: 250 + x * cos - y * sin, y: 250 + x * sin + y * cos, w: 40, h: 40 };
  });

test('packed rows are numbered row by row, also on a tilted tray and in whatever order they were found', () => {
  fc.assert(
    fc.property(between(-0.25, 0.25), fc.nat(499), (tilt, cut) => {
      const pills = packed(tilt);
      const ordered = inReadingOrder([...pills.slice(cut).reverse(), ...pills.slice(0, cut)]);
      expect(ordered.findIndex((pill, index) => pill !== pills[index])).toBe(-1);
    }),
  );
});

test('ordering neither loses nor repeats a pill', () => {
  const box = fc.record({ x: fc.nat(1600), y: fc.nat(1200), w: fc.nat(200), h: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(box, { maxLength: 80, size: 'max' }), (pills) => {
      const places = inReadingOrder(pills).map((pill) => pills.indexOf(pill));
      expect(places.sort((a, b) => a - b)).toEqual([...pills.keys()]);
    }),
  );
});

test('among 500 touching pills, a tap anywhere on one means that one, and no neighbour if it has no marker', () => {
  fc.assert(
    fc.property(between(-1, 1), fc.nat(499), between(0, 19.5), between(0, 7), (tilt, index, away, angle) => {
      const pills = packed(tilt);
      const pill = pills[index];
      const point = { x: pill.x + away * Math.cos(angle), y: pill.y + away * Math.sin(angle) };
      const others = pills.filter((other) => other !== pill);
      expect(pillAt(pills, point, pillPitch(pills, photo))).toBe(pill);
      expect(pillAt(others, point, pillPitch(others, photo))).toBeUndefined();
    }),
  );
});

test('a missed oblong can be marked although it lies inside the boxes of its slanted neighbours', () => {
  const oblongs = Array.from({ length: 9 }, (_, n) => ({ x: 200 + n * 21, y: 200 + n * 21, w: 75, h: 75 }));
  const [missed] = oblongs.splice(4, 1);
  expect(pillAt(oblongs, missed, pillPitch(oblongs, photo))).toBeUndefined();
});

test('a tap on the end of a capsule means that capsule', () => {
  const capsule = { x: 300, y: 300, w: 120, h: 40 };
  expect(pillAt([capsule], { x: 352, y: 303 }, pillPitch([capsule], photo))).toBe(capsule);
});

test('a large pill among small ones can be tapped out to its rim', () => {
  const large = { x: 1450, y: 1080, w: 120, h: 120 };
  const pills = [...packed(0), large];
  expect(pillAt(pills, { x: 1500, y: 1080 }, pillPitch(pills, photo))).toBe(large);
});
