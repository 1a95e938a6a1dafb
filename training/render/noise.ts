import { Random } from './random';

/** A value at each point of a surface. */
export type Field = (x: number, y: number) => number;

const SIDE = 256;
const MASK = SIDE - 1;
const source = new Random(0);
const lattice = Float32Array.from({ length: SIDE * SIDE }, () => source.around(1));

/** Smooth noise in [-1, 1] with features about one unit wide. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = x - column;
  const v = y - row;
  const across = u * u * (3 - 2 * u);
  const left = column & MASK;
  const right = (column + 1) & MASK;
  const top = (row & MASK) * SIDE;
  const bottom = ((row + 1) & MASK) * SIDE;
  const upper = lattice[top + left] + (lattice[top + right] - lattice[top + left]) * across;
  const lower = lattice[bottom + left] + (lattice[bottom + right] - lattice[bottom + left]) * across;
  return upper + (lower - upper) * v * v * (3 - 2 * v);
}

/** Three octaves, each turned against the last to hide the lattice. */
export const clouds: Field = (x, y) =>
  0.6 * noise(x, y) +
  0.3 * noise(1.7 * x + 1.3 * y, 1.7 * y - 1.3 * x) +
  0.15 * noise(2 * x - 4.6 * y, 4.6 * x + 2 * y);

/** Lays a pattern down at a random place and angle, `size` units to its one, drawn out by `stretch`. */
export function scatter<T>(random: Random, pattern: (x: number, y: number) => T, size: number, stretch = 1) {
  const angle = random.chance(0.3) ? random.around(0.1) : random.angle();
  const cos = Math.cos(angle) / size;
  const sin = Math.sin(angle) / size;
  const shiftX = random.range(0, SIDE);
  const shiftY = random.range(0, SIDE);
  return (x: number, y: number) =>
    pattern((x * cos + y * sin) / stretch + shiftX, y * cos - x * sin + shiftY);
}
