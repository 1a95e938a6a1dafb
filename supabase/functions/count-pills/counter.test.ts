import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { measures, totalsByKind } from '@/training/measures';
import { count } from '@/training/nodeCounter';
import { anyScene } from '@/training/render/anyScene';
import { Random } from '@/training/render/random';
import { render } from '@/training/render/render';
import { toSharp } from '@/training/toSharp';
import { trayPhoto } from '@/training/trayPhoto';
import type { Box, CountReply } from './contract.ts';

const small = { width: 800, height: 600 };
const tray = await trayPhoto({ seed: 7, whole: 20, half: 2, ...small });
const countEdited = async (edit: (photo: Sharp) => Sharp) =>
  count(await edit(sharp(tray.jpeg)).toBuffer(), 'half');

function expectAMarkerOnEach(items: Box[], reply: CountReply) {
  const all = [items.length, items.length];
  expect(measures([{ truth: { count: items.length, items }, reply }])).toMatchObject({
    Precision: all,
    Recall: all,
  });
}

test.each<[string, (photo: Sharp) => Sharp]>([
  ['plain', (photo) => photo],
  ['progressive', (photo) => photo.jpeg({ progressive: true })],
  ['greyscale', (photo) => photo.toColourspace('b-w')],
  ['EXIF-mirrored', (photo) => photo.flop().withMetadata({ orientation: 2 })],
  ['EXIF upside-down', (photo) => photo.rotate(180).withMetadata({ orientation: 3 })],
  ['EXIF right-turned', (photo) => photo.rotate(270).withMetadata({ orientation: 6 })],
  ['EXIF left-turned', (photo) => photo.rotate(90).withMetadata({ orientation: 8 })],
])('on a %s JPEG, the markers lie on the 20 tablets and 2 halves, with no doubt', async (_, edit) => {
  const reply = await countEdited(edit);
  expectAMarkerOnEach(tray.pills, reply);
  expect(totalsByKind(reply.detections)).toEqual({ whole: 20, half: 2, capsule: 0 });
  expect(reply).toMatchObject({ doubts: [], warnings: [] });
});

test('501 pills count as 501', async () => {
  const { jpeg, pills } = await trayPhoto({ seed: 2, whole: 501, width: 1200, height: 900 });
  expectAMarkerOnEach(pills, await count(jpeg, 'tablet'));
});

test('one pill that fills a third of the photo counts as one', async () => {
  const { jpeg, pills } = await trayPhoto({ seed: 5, whole: 1, ...small });
  const [{ x, y, w }] = pills;
  const [left, top, side] = [x - 1.5 * w, y - 1.5 * w, 3 * w].map(Math.round);
  const closeUp = await sharp(jpeg).extract({ left, top, width: side, height: side }).resize(900).toBuffer();
  expect((await count(closeUp, 'half')).detections).toMatchObject([{ kind: 'whole' }]);
});

test('tablets a third the size of the others count too', async () => {
  const [large, tiny] = await Promise.all([
    sharp((await trayPhoto({ seed: 8, whole: 12, ...small })).jpeg)
      .resize(1600)
      .toBuffer(),
    sharp((await trayPhoto({ seed: 9, whole: 3, ...small })).jpeg)
      .resize(533)
      .toBuffer(),
  ]);
  const both = await sharp(large)
    .extend({ bottom: 400, background: 'silver' })
    .composite([{ input: tiny, gravity: 'south' }])
    .toBuffer();
  expect((await count(both, 'tablet')).detections).toHaveLength(15);
});

test('an empty dish that fills the photo is not one huge pill', async () => {
  const dish =
    '<rect width="800" height="600" fill="#357"/><rect x="30" y="30" width="740" height="540" rx="270" fill="#ddd"/>';
  const jpeg = await sharp(new TextEncoder().encode(`<svg width="800" height="600">${dish}</svg>`))
    .jpeg()
    .toBuffer();
  expect((await count(jpeg, 'half')).detections).toEqual([]);
});

test.each([1, 2, 3])('heap %i, which may hide a pill, is not counted in silence', async (seed) => {
  const frame = { width: 640, height: 480, pillPixels: 36 };
  const heap = render(
    anyScene(new Random(seed), { frame, contents: 'tablets', setting: 'heaped', count: 50, whole: true }),
  );
  const hidden = heap.pills.filter(({ covered }) => covered > 0.3);
  const { doubts } = await count(await toSharp(heap).jpeg().toBuffer(), 'tablet');
  expect(hidden.some(({ x, y, size }) => doubts.some((at) => Math.hypot(at.x - x, at.y - y) < size))).toBe(
    true,
  );
});

test('most bottle caps, coins and screws as large as pills get no marker', async () => {
  const frame = { width: 480, height: 360, pillPixels: 60 };
  let markers = 0;
  for (let seed = 1; seed <= 6; seed++) {
    const brief = { frame, contents: 'tablets', setting: 'littered', count: 0, whole: true } as const;
    const litter = render(anyScene(new Random(seed), brief));
    markers += (await count(await toSharp(litter).jpeg().toBuffer(), 'half')).detections.length;
  }
  // Each scene has five to nine such things, of which the finder alone counts about two.
  expect(markers).toBeLessThanOrEqual(6);
});

test('an empty tray has no pills', async () => {
  const { jpeg } = await trayPhoto({ seed: 3, ...small });
  expect(await count(jpeg, 'half')).toEqual({ detections: [], doubts: [], warnings: [] });
});

test.each([
  [1, 1],
  [2048, 3],
  [3, 2048],
])('a blank photo of %i × %i has no pills', async (width, height) => {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: 'silver' } })
    .jpeg()
    .toBuffer();
  expect((await count(jpeg, 'half')).detections).toEqual([]);
});

describe('the mode decides the kind and never hides a pill', () => {
  test('halves in tablet mode are wholes that were seen as halves', async () => {
    const { detections } = await count(tray.jpeg, 'tablet');
    expect(totalsByKind(detections)).toEqual({ whole: 22, half: 0, capsule: 0 });
    expect(detections.flatMap(({ seen_as }) => seen_as ?? [])).toEqual(['half', 'half']);
  });

  test('tablets in capsule mode are capsules', async () => {
    expect(totalsByKind((await count(tray.jpeg, 'capsule')).detections)).toEqual({
      whole: 0,
      half: 0,
      capsule: 22,
    });
  });

  test('a two-tone capsule counts once in any mode', async () => {
    const { jpeg } = await trayPhoto({ seed: 4, capsule: 30, ...small });
    expect(totalsByKind((await count(jpeg, 'capsule')).detections)).toEqual({
      whole: 0,
      half: 0,
      capsule: 30,
    });
    const { detections } = await count(jpeg, 'half');
    expect(totalsByKind(detections)).toEqual({ whole: 30, half: 0, capsule: 0 });
    expect(new Set(detections.flatMap(({ seen_as }) => seen_as ?? []))).toEqual(new Set(['capsule']));
  });
});

test.each<[string, (photo: Sharp) => Sharp]>([
  ['blurred', (photo) => photo.blur(4.5)],
  ['too_dark', (photo) => photo.linear(0.15)],
  [
    'too_far',
    (photo) =>
      photo.resize(240).extend({ left: 280, right: 280, top: 210, bottom: 210, background: 'silver' }),
  ],
  [
    'cut_off',
    (photo) =>
      photo.extract({
        left: 0,
        top: 0,
        width: Math.round(Math.max(...tray.pills.map(({ x }) => x)) + 8),
        height: 600,
      }),
  ],
  [
    'cut_off',
    (photo) =>
      photo.extract({
        left: 0,
        top: 0,
        width: 800,
        height: Math.round(Math.max(...tray.pills.map(({ y }) => y)) - 4),
      }),
  ],
])('a photo that is %s says so', async (warning, edit) => {
  expect((await countEdited(edit)).warnings).toEqual([warning]);
});
