import { expect, test } from 'vitest';
import type { Photo } from '../photo/decodeJpeg.ts';
import { weights } from './finder.generated.ts';
import { weights as otherWeights } from './inspector.generated.ts';
import { Network, type Cells } from './network.ts';
import { probe } from './probe.generated.ts';
import { span } from './view.ts';

const { width, height } = probe;
const finder = new Network(weights);

/** The pattern of `save_probe` in training/fit/weights.py. */
const level = (x: number, y: number, channel: number) =>
  (((x % 37) - 18) ** 2 + ((y % 31) - 15) ** 2 < 170 ? 200 : 50) + ((x + 2 * y) % 9) + 15 * channel;

const photoOf = (levelAt: typeof level, across = width, down = height): Photo => ({
  width: across,
  height: down,
  data: Uint8ClampedArray.from({ length: across * down * 4 }, (_, at) =>
    levelAt((at >> 2) % across, Math.floor(at / 4 / across), at % 4),
  ),
});

const probed = (cells: Cells) =>
  probe.cells.flatMap((_, index) => {
    const cell = index * probe.every;
    return weights.outputs.map((output) =>
      cells.reader(output)(cell % cells.columns, Math.floor(cell / cells.columns)),
    );
  });

const plain = probed(finder.run(photoOf(level), { x: span(0, width, 1), y: span(0, height, 1) }));

test('the kernel gives what PyTorch gave, to within its fixed-point rounding', () => {
  const errors = probe.cells.flat().map((expected, index) => Math.abs(plain[index] - expected));
  expect(errors.length).toBeGreaterThan(200);
  expect(Math.max(...errors)).toBeLessThan(0.05);
});

test('a span that runs backwards mirrors the photo', () => {
  const mirrored = photoOf((x, y, channel) => level(width - 1 - x, height - 1 - y, channel));
  expect(probed(finder.run(mirrored, { x: span(width, 0, 1), y: span(height, 0, 1) }))).toEqual(plain);
});

test('a view of a part sees that part alone', () => {
  const larger = photoOf((x, y, channel) => level(x - 21, y - 9, channel), width + 50, height + 30);
  expect(probed(finder.run(larger, { x: span(21, 21 + width, 1), y: span(9, 9 + height, 1) }))).toEqual(
    plain,
  );
});

test('beyond the edge of a photo, a view repeats that edge', () => {
  const within = (place: number, length: number) => Math.max(0, Math.min(length - 1, place));
  const [across, down] = [width - 50, height - 30];
  const padded = photoOf((x, y, channel) => level(within(x - 21, across), within(y - 9, down), channel));
  expect(
    probed(
      finder.run(photoOf(level, across, down), { x: span(-21, width - 21, 1), y: span(-9, height - 9, 1) }),
    ),
  ).toEqual(probed(finder.run(padded, { x: span(0, width, 1), y: span(0, height, 1) })));
});

test('what another network and another view left in memory changes nothing', () => {
  new Network(otherWeights).run(photoOf(level), { x: span(0, width, 2), y: span(0, height, 1.5) });
  expect(probed(finder.run(photoOf(level), { x: span(0, width, 1), y: span(0, height, 1) }))).toEqual(plain);
});
