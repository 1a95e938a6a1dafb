import { clamp, length, times } from './maths';
import type { Field } from './noise';
import { Plane } from './plane';
import type { Random } from './random';

// Pen paths over a 3 × 3 grid numbered like a phone's keypad; `o` is a ring. Digits, letters, jamo and logos.
const STROKES = (
  'o o|5 o|46|28 28 136479 1397|46 146|39 314697 317964 138 13971|46 729|46 3179 3179|45 17|39|46 179 ' +
  '71539 7193 71364 71364|59 13|28 1793 183 19|37 153|58 1379 139 13971 7297 7297|58 24862 46|28 126871'
).split(' ');
const CELL = 20;

const keyAt = (key: string) => [
  0.25 + 0.25 * ((Number(key) - 1) % 3),
  0.15 + 0.35 * Math.floor((Number(key) - 1) / 3),
];

function distanceToPath(path: string, x: number, y: number): number {
  if (path === 'o') return Math.abs(length(x - 0.5, y - 0.5) - 0.33);
  const points = [...path].map(keyAt);
  return Math.min(
    ...points.map(([fromX, fromY], index) => {
      const [toX, toY] = points[Math.max(index - 1, 0)];
      const [dx, dy] = [toX - fromX, toY - fromY];
      const along = clamp(((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy + 1e-9));
      return length(x - fromX - along * dx, y - fromY - along * dy);
    }),
  );
}

const glyphs = STROKES.map((strokes) =>
  Plane.from(CELL + 1, CELL + 1, (x, y) =>
    Math.min(...strokes.split('|').map((path) => distanceToPath(path, x / CELL, y / CELL))),
  ),
);

/** Ink cover of endless made-up text, one glyph to a unit square, with `gaps` of the squares left blank. */
export function text(random: Random, gaps: number): Field {
  const weight = random.range(0.05, 0.15);
  const letters = times(128, () => (random.chance(gaps) ? undefined : random.pick(glyphs)));
  return (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const glyph = letters[(column + row * 23) & 127];
    return glyph ? clamp((weight - glyph.sample((x - column) * CELL, (y - row) * CELL)) * 14 + 0.5) : 0;
  };
}

/** Ink cover of a short code that fills a box about the origin. */
export function code(random: Random, halfWidth: number, halfHeight: number): Field {
  const rows = halfWidth < 1.5 * halfHeight && random.chance(0.4) ? 2 : 1;
  const columns = Math.max(1, Math.round(((rows * halfWidth) / halfHeight) * random.range(0.8, 1.7)));
  const ink = text(random, 0);
  return (x, y) =>
    Math.abs(x) < halfWidth && Math.abs(y) < halfHeight
      ? ink(((x / halfWidth + 1) * columns) / 2, ((y / halfHeight + 1) * rows) / 2)
      : 0;
}

/** Ink cover of a maker's emblem about the origin: a filled polygon with a glyph cut out of it. */
export function logo(random: Random, radius: number): Field {
  const sides = random.pick([3, 4, 5, 6, 12]);
  const turn = random.angle();
  const edges = times(sides, (side) => turn + (2 * Math.PI * side) / sides).map((angle) => [
    Math.cos(angle),
    Math.sin(angle),
  ]);
  const inner = radius * Math.cos(Math.PI / sides);
  const cutOut = code(random, inner * 0.8, inner * 0.8);
  return (x, y) => (edges.every((edge) => x * edge[0] + y * edge[1] < inner) ? 1 - 0.6 * cutOut(x, y) : 0);
}
