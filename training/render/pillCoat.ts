import type { Coat } from './body';
import { blend, hsv, nearBlack, offWhite, type Colour } from './colour';
import { clamp, scaled, smoothstep } from './maths';
import { code, logo } from './lettering';
import { noise, type Field } from './noise';
import type { Outline } from './outline';
import type { PillShape } from './pillForm';
import type { Random } from './random';

function pillColour(random: Random): Colour {
  const hue = random.chance(0.5) ? random.range(-0.08, 0.18) : random.next();
  switch (random.weighted({ white: 36, pastel: 27, strong: 25, earthy: 8, dark: 4 })) {
    case 'white':
      return offWhite(random);
    case 'pastel':
      return hsv(hue, random.range(0.12, 0.45), random.range(0.75, 0.96));
    case 'strong':
      return hsv(hue, random.range(0.5, 0.95), random.range(0.5, 0.96));
    case 'earthy':
      return hsv(random.range(0, 0.25), random.range(0.3, 0.7), random.range(0.3, 0.7));
    case 'dark':
      return hsv(hue, random.range(0.2, 0.9), random.range(0.12, 0.4));
  }
}

function inkFor(random: Random, base: Colour): Colour {
  if (base[1] < 0.15 && random.chance(0.7)) return offWhite(random);
  return random.chance(0.6)
    ? nearBlack(random)
    : hsv(random.next(), random.range(0.4, 0.9), random.range(0.4, 0.9));
}

/** Flecks in a pressed tablet, or the pellets in a clear capsule. */
function flecked(random: Random, base: Colour, strength: number): Coat['colourAt'] {
  if (strength === 0) return () => base;
  const fleck = random.chance(0.6) ? scaled(base, random.range(0.2, 0.6)) : pillColour(random);
  const grain = random.range(9, 28);
  const from = random.range(-0.2, 0.5);
  return (point) =>
    blend(
      base,
      fleck,
      strength *
        smoothstep(from, from + 0.3, noise(point[0] * grain + 40, (point[1] + 0.6 * point[2]) * grain)),
    );
}

function tabletCoat(random: Random, outline: Outline, base: Colour): Coat {
  const { halfLength, halfWidth } = outline;
  const body = flecked(random, base, random.chance(0.15) ? random.range(0.2, 1) : 0);
  const marking = random.weighted({ none: 35, stamped: 45, printed: 15, ringed: 5 });
  const letters = code(random, halfLength * random.range(0.4, 0.75), halfWidth * random.range(0.3, 0.62));
  const ring: Field = (x, y) => clamp(1.5 - Math.abs(outline.distance(x, y) / halfWidth + 0.3) * 14);
  const stamped = { none: undefined, printed: undefined, stamped: letters, ringed: ring }[marking];
  const depth = random.range(0.2, 1);
  const ink = inkFor(random, base);
  const second = random.chance(0.06) ? pillColour(random) : undefined;
  // Two colours are layers, or on a long tablet a dipped end.
  const splitAxis = halfLength > 1.8 * halfWidth && random.chance(0.5) ? 0 : 2;
  const coated = random.chance(0.5);
  return {
    colourAt: (point) => {
      const colour = second && point[splitAxis] < 0 ? second : body(point);
      return marking === 'printed' && point[2] > 0 ? blend(colour, ink, letters(point[0], point[1])) : colour;
    },
    gloss: coated ? random.scale(0.08, 1) : random.range(0, 0.05),
    stamp: stamped && ((x, y) => depth * stamped(x, y)),
    core: coated && random.chance(0.7) ? offWhite(random) : base,
  };
}

function capsuleCoat(random: Random, { halfLength, halfWidth }: Outline, base: Colour): Coat {
  const twoTone = random.chance(0.5);
  const pellets = random.chance(0.16) ? random.range(0.4, 1) : 0;
  const cap = flecked(random, base, twoTone ? 0 : pellets);
  const body = flecked(random, twoTone ? pillColour(random) : base, pellets);
  const band = random.chance(0.45) ? halfLength * random.scale(0.02, random.pick([0.08, 0.28])) : 0;
  const bandAt = random.chance(0.7) ? 0 : halfLength * random.range(0.2, 0.5);
  const bandColour = random.chance(0.5) ? inkFor(random, base) : pillColour(random);
  const letters = code(random, halfLength * random.range(0.15, 0.32), halfWidth * random.range(0.45, 0.9));
  const mark = random.chance(0.4) ? logo(random, halfWidth * random.range(0.45, 0.85)) : letters;
  const cover = random.chance(0.7) ? random.range(0.75, 1) : 0;
  const ink = inkFor(random, base);
  return {
    colourAt: (point) => {
      const along = Math.abs(point[0]);
      if (Math.abs(along - bandAt) < band) return bandColour;
      const colour = point[0] < 0.03 ? cap(point) : body(point);
      return point[2] > 0 ? blend(colour, ink, cover * mark(along - 0.45 * halfLength, point[1])) : colour;
    },
    gloss: random.scale(0.1, 1.3),
  };
}

function softgelCoat(random: Random, { halfLength, halfWidth }: Outline): Coat {
  const hue = random.chance(0.6) ? random.range(0.07, 0.15) : random.next();
  const tint = hsv(hue, random.range(0.25, 0.95), random.range(0.6, 1));
  const letters = code(random, halfLength * 0.5, halfWidth * 0.4);
  const cover = random.chance(0.25) ? 0.8 : 0;
  const ink = inkFor(random, tint);
  return {
    colourAt: (point) => blend(tint, ink, cover * letters(point[0], point[1])),
    gloss: random.range(0.6, 1.8),
    clarity: random.range(0.4, 0.95),
  };
}

/** The colours, markings and finish of one product. */
export function pillCoat(random: Random, shape: PillShape, outline: Outline): Coat {
  const base = pillColour(random);
  if (shape === 'capsule') return capsuleCoat(random, outline, base);
  if (shape !== 'softgel' && shape !== 'ball') return tabletCoat(random, outline, base);
  if (random.chance(shape === 'softgel' ? 0.7 : 0.25)) return softgelCoat(random, outline);
  return { colourAt: () => base, gloss: random.scale(0.05, 1.5) };
}
