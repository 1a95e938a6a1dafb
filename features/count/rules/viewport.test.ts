import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Point } from './layout';
import { bounded, closeUp, dragged, maxZoom, toFrame, toPhoto, wholePhoto, zoomed } from './viewport';

const size = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const share = fc.nat(1000).map((n) => n / 1000);

/** Any photo in any frame, at any place and zoom, with a point of that photo. */
const scenes = fc
  .tuple(fc.record({ photo: size(300, 1600), frame: size(150, 700) }), share, share, share, share, share)
  .map(([stage, zoom, x, y, pointX, pointY]) => {
    const { width, height } = stage.photo;
    const view = bounded(stage, { x: x * width, y: y * height, zoom: zoom * maxZoom });
    return { stage, view, point: { x: pointX * width, y: pointY * height } };
  });

const expectNear = (a: Point, b: Point) => expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeLessThan(1e-6);

test('a tap where a marker is drawn lands on its pill, at any zoom', () => {
  fc.assert(
    fc.property(scenes, ({ stage, view, point }) => {
      expectNear(toPhoto(stage, view, toFrame(stage, view, point)), point);
    }),
  );
});

test('no drag takes the photo off the middle of the frame, and zooming right out shows all of it', () => {
  fc.assert(
    fc.property(scenes, fc.record({ x: fc.integer(), y: fc.integer() }), ({ stage, view }, by) => {
      const moved = dragged(stage, view, by);
      expect(
        Math.min(moved.x, moved.y, stage.photo.width - moved.x, stage.photo.height - moved.y),
      ).toBeGreaterThan(0);
      expectNear(zoomed(stage, moved, 1 / maxZoom), wholePhoto(stage.photo));
    }),
  );
});

test('a pinch keeps the same pill between the fingers', () => {
  const stage = { photo: { width: 1600, height: 1200 }, frame: { width: 400, height: 300 } };
  const pinch = fc.record({ x: fc.nat(400), y: fc.nat(300), more: share });
  fc.assert(
    fc.property(fc.array(pinch, { minLength: 1 }), (pinches) => {
      pinches.reduce((view, { more, ...focus }) => {
        const next = zoomed(stage, view, 1 + more, focus);
        expectNear(toPhoto(stage, next, focus), toPhoto(stage, view, focus));
        return next;
      }, wholePhoto(stage.photo));
    }),
  );
});

test('a close-up has its spot in the frame, at the photo’s corners too', () => {
  fc.assert(
    fc.property(scenes, fc.nat(400), ({ stage, point }, side) => {
      const { x, y } = toFrame(stage, closeUp(stage, { ...point, w: side, h: side }), point);
      expect(Math.min(x, y, stage.frame.width - x, stage.frame.height - y)).toBeGreaterThan(-1e-6);
    }),
  );
});
