import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaOf, isWellInside, patchesAround } from './patches.ts';

const photo = { width: 1600, height: 1200 };
const MARGIN = 150;
const anyPlaces = fc.array(fc.record({ x: fc.nat(photo.width), y: fc.nat(photo.height) }), { maxLength: 40 });

test('each place is well inside a patch, and the patches cost no more than one for each would', () => {
  fc.assert(
    fc.property(anyPlaces, (places) => {
      const patches = patchesAround(places, MARGIN, photo);
      for (const place of places)
        expect(patches.some((patch) => isWellInside(place, patch, MARGIN, photo))).toBe(true);
      for (const { left, top, right, bottom } of patches)
        expect(Math.min(left, top, photo.width - right, photo.height - bottom)).toBeGreaterThanOrEqual(0);
      const area = patches.reduce((sum, patch) => sum + areaOf(patch), 0);
      expect(area).toBeLessThanOrEqual(places.length * (2 * MARGIN) ** 2);
    }),
  );
});

test('neighbours share a patch, far places do not, and the first place has the first', () => {
  const places = [
    { x: 1400, y: 1000 },
    { x: 200, y: 200 },
    { x: 1380, y: 1000 },
  ];
  expect(patchesAround(places, MARGIN, photo)).toEqual([
    { left: 1230, top: 850, right: 1550, bottom: 1150 },
    { left: 50, top: 50, right: 350, bottom: 350 },
  ]);
});
