import { clamp, cyclic, mix, type Vec3 } from './maths';
import type { Random } from './random';

/** Linear light, so that shading can multiply and add. */
export type Colour = Vec3;

export const GAMMA = 2.2;

export const grey = (level: number): Colour => [level, level, level];

export const blend = (from: Colour, to: Colour, share: number): Colour => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
  mix(from[2], to[2], share),
];

/** Hue in turns; saturation and value as a colour picker shows them. */
export function hsv(hue: number, saturation: number, value: number): Colour {
  const channel = (peak: number) =>
    (value * (1 - saturation * clamp(6 * Math.abs(cyclic(hue - peak)) - 1))) ** GAMMA;
  return [channel(0), channel(1 / 3), channel(2 / 3)];
}

export const anyColour = (random: Random) =>
  hsv(random.next(), random.next() ** 1.6, random.range(0.1, 0.95));

export const offWhite = (random: Random) =>
  hsv(
    random.chance(0.7) ? random.range(0.08, 0.17) : random.next(),
    random.range(0, 0.1),
    random.range(0.84, 0.96),
  );

export const nearBlack = (random: Random) =>
  hsv(random.next(), random.range(0, 0.35), random.range(0.06, 0.3));

export const skinColour = (random: Random) =>
  hsv(random.range(0.01, 0.08), random.range(0.22, 0.5), random.range(0.5, 0.92));

export const steelColour = (random: Random) =>
  hsv(random.next(), random.range(0, 0.12), random.range(0.3, 0.8));
