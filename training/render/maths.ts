export type Vec3 = [number, number, number];

/** A rotation, as the images of the x, y and z axes. */
export type Rotation = [Vec3, Vec3, Vec3];

export const clamp = (value: number, low = 0, high = 1) => (value < low ? low : value > high ? high : value);

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

/** Several times faster than `Math.hypot`, which matters once a pixel. */
export const length = (x: number, y: number) => Math.sqrt(x * x + y * y);

/** The offset from the nearest whole number, for repeating patterns. */
export const cyclic = (value: number) => value - Math.floor(value + 0.5);

export function smoothstep(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export const dot = (a: Vec3, b: Vec3) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const scaled = (a: Vec3, factor: number): Vec3 => [a[0] * factor, a[1] * factor, a[2] * factor];

export const moved = (from: Vec3, along: Vec3, by = 1): Vec3 => [
  from[0] + along[0] * by,
  from[1] + along[1] * by,
  from[2] + along[2] * by,
];

export const unit = (a: Vec3) => scaled(a, 1 / Math.sqrt(dot(a, a) + 1e-30));

export const rotate = (by: Rotation, a: Vec3): Vec3 => [
  by[0][0] * a[0] + by[1][0] * a[1] + by[2][0] * a[2],
  by[0][1] * a[0] + by[1][1] * a[1] + by[2][1] * a[2],
  by[0][2] * a[0] + by[1][2] * a[1] + by[2][2] * a[2],
];

export const unrotate = (by: Rotation, a: Vec3): Vec3 => [dot(by[0], a), dot(by[1], a), dot(by[2], a)];

/** Rolls about x, then pitches about y, then turns about z. */
export function rotation(turn: number, pitch = 0, roll = 0): Rotation {
  const [ct, st] = [Math.cos(turn), Math.sin(turn)];
  const [cp, sp] = [Math.cos(pitch), Math.sin(pitch)];
  const [cr, sr] = [Math.cos(roll), Math.sin(roll)];
  return [
    [ct * cp, st * cp, -sp],
    [ct * sp * sr - st * cr, st * sp * sr + ct * cr, cp * sr],
    [ct * sp * cr + st * sr, st * sp * cr - ct * sr, cp * cr],
  ];
}

export const compose = (second: Rotation, first: Rotation): Rotation => [
  rotate(second, first[0]),
  rotate(second, first[1]),
  rotate(second, first[2]),
];

/** Signed distance to where two shapes overlap, with the corner between them rounded. */
export function roundedOverlap(first: number, second: number, radius: number): number {
  const a = first + radius;
  const b = second + radius;
  return (a > 0 && b > 0 ? Math.sqrt(a * a + b * b) : a > b ? a : b) - radius;
}

export const roundedBox = (x: number, y: number, halfX: number, halfY: number, radius: number) =>
  roundedOverlap(Math.abs(x) - halfX, Math.abs(y) - halfY, radius);

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
