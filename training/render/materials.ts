import { anyColour, blend, hsv, nearBlack, offWhite, skinColour, steelColour, type Colour } from './colour';
import { text } from './lettering';
import { clamp, cyclic, length, roundedBox, scaled, smoothstep, times } from './maths';
import { clouds, noise, scatter, type Field } from './noise';
import type { Random } from './random';

/** The colour of a flat surface at each point of the ground. */
export type Material = (x: number, y: number) => Colour;

const shaded =
  (under: Material, field: Field, strength: number): Material =>
  (x, y) =>
    scaled(under(x, y), Math.max(0.05, 1 + strength * field(x, y)));

const inked =
  (under: Material, ink: Colour, cover: Field): Material =>
  (x, y) =>
    blend(under(x, y), ink, cover(x, y));

/** Thin wandering lines that come and go: scratches, veins, the creases of a palm. */
export const threads =
  (width: number): Field =>
  (x, y) => {
    const present = noise(x * 0.9 + 70, y * 0.9);
    return present > 0 ? clamp(1 - Math.abs(clouds(x, y)) / width) * clamp(present * 2.5) : 0;
  };

const specks =
  (from: number): Field =>
  (x, y) =>
    smoothstep(from, from + 0.15, 0.6 * noise(x, y) + 0.5 * noise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x));

/** The faint rings that a mould's pins leave on plastic, and a wet glass on paper. */
function mouldMarks(random: Random): Field {
  const spacing = random.range(5, 12);
  const radius = random.scale(0.25, 1.6);
  const ring: Field = (x, y) =>
    smoothstep(0.06, 0.01, Math.abs(length(cyclic(x), cyclic(y)) * spacing - radius));
  return scatter(random, ring, spacing);
}

/** Paper, card or plastic of one colour, with the flaws that use leaves. */
export function plain(random: Random, colour: Colour): Material {
  let material = shaded(() => colour, scatter(random, noise, random.scale(2, 14)), random.range(0, 0.16));
  if (random.chance(0.5))
    material = shaded(material, scatter(random, noise, random.scale(0.03, 0.15)), random.scale(0.02, 0.2));
  if (random.chance(0.2)) {
    const folds = scatter(
      random,
      (x, y) => Math.abs(clouds(x, y)) - 0.2,
      random.scale(1.5, 8),
      random.range(1, 5),
    );
    material = shaded(material, folds, random.around(1));
  }
  if (random.chance(0.25)) {
    const marks = random.chance(0.5)
      ? scatter(random, specks(random.range(0.75, 0.95)), random.scale(0.06, 0.3))
      : scatter(random, threads(0.02), random.scale(1.5, 5), random.range(2, 9));
    material = inked(
      material,
      blend(colour, random.pick([offWhite, nearBlack])(random), random.scale(0.1, 0.9)),
      marks,
    );
  }
  if (random.chance(0.06)) material = shaded(material, mouldMarks(random), random.around(0.45));
  return material;
}

export function groundColour(random: Random): Colour {
  const trayBlue = () => hsv(random.range(0.52, 0.65), random.range(0.35, 0.9), random.range(0.45, 0.9));
  return random.pick([offWhite, offWhite, nearBlack, nearBlack, trayBlue, steelColour, anyColour, anyColour])(
    random,
  );
}

export function steel(random: Random): Material {
  const sheen = scatter(random, clouds, random.scale(2, 12), random.range(1, 8));
  const brushing = scatter(random, noise, random.scale(0.03, 0.1), 40);
  return shaded(
    shaded(plain(random, steelColour(random)), sheen, random.range(0.2, 1.1)),
    brushing,
    random.range(0, 0.2),
  );
}

function wood(random: Random): Material {
  const colour = hsv(random.range(0.04, 0.11), random.range(0.25, 0.75), random.range(0.3, 0.88));
  const rings = random.range(2, 7);
  const grain: Field = (x, y) => noise(rings * noise(x, y) + y * 3, 7.5) + 0.6 * noise(x * 4, y * 22);
  return shaded(
    () => colour,
    scatter(random, grain, random.scale(1, 5), random.range(4, 14)),
    random.range(0.12, 0.5),
  );
}

function cloth(random: Random): Material {
  const weave: Field = (x, y) => 8 * cyclic(x + 0.3 * noise(x, y)) * cyclic(y) + 0.6 * noise(x * 0.2, y);
  return shaded(
    plain(random, groundColour(random)),
    scatter(random, weave, random.scale(0.08, 0.45)),
    random.range(0.08, 0.4),
  );
}

function stone(random: Random): Material {
  const base = shaded(
    plain(random, groundColour(random)),
    scatter(random, clouds, random.scale(0.2, 2)),
    random.range(0.1, 0.6),
  );
  return inked(
    base,
    groundColour(random),
    scatter(random, specks(random.range(0.2, 0.7)), random.scale(0.05, 0.25)),
  );
}

function print(random: Random): Material {
  const letters = text(random, 0.2);
  const page: Field = (x, y) =>
    Math.floor(y) & 1 && noise(x / 14, Math.floor(y) / 5) > -0.3 ? letters(x, y) : 0;
  const [paper, ink] = random.chance(0.7)
    ? [offWhite, random.pick([nearBlack, anyColour])]
    : [anyColour, offWhite];
  return inked(
    plain(random, paper(random)),
    ink(random),
    scatter(random, page, random.scale(0.25, 2), random.range(0.6, 1)),
  );
}

function ruled(random: Random): Material {
  const width = random.scale(0.02, 0.25);
  const [along, across] = [random.range(0.3, 0.6), random.pick([0, 0.4])];
  const line = (at: number) => smoothstep(width + 0.03, width - 0.02, Math.abs(cyclic(at)));
  const lines = scatter(random, (x, y) => along * line(y) + across * line(x), random.scale(0.5, 3));
  return inked(plain(random, groundColour(random)), groundColour(random), lines);
}

/** Wire binding, cables and handwriting, whose loops enclose gaps as large as pills. */
function looped(random: Random): Material {
  const [halfX, halfY] = [random.range(0.4, 1.1), random.range(0.5, 1.3)];
  const [width, rows] = [random.scale(0.04, 0.2), random.range(3, 9)];
  const loops: Field = (x, y) => {
    const along = cyclic(x + 0.3 * noise(x * 0.7, y * 0.7));
    const across = (cyclic(y / rows) * rows) / halfY;
    const off = Math.min(...[-1, 0, 1].map((loop) => Math.abs(length((along + loop) / halfX, across) - 1)));
    return smoothstep(width + 0.04, width - 0.04, off);
  };
  const ink = random.pick([nearBlack, nearBlack, steelColour, anyColour])(random);
  return inked(
    random.pick([ruled, jumble, wood])(random),
    ink,
    scatter(random, loops, random.scale(0.5, 1.5)),
  );
}

/** Printed dots and punched holes. They are darker than their ground: a bright flat disc is a pill in hard light. */
function dotted(random: Random): Material {
  const radius = random.range(0.1, 0.3);
  const dots: Field = (x, y) => smoothstep(radius + 0.03, radius - 0.03, length(cyclic(x), cyclic(y)));
  return shaded(
    plain(random, groundColour(random)),
    scatter(random, dots, random.scale(0.3, 1.6)),
    -random.range(0.3, 0.95),
  );
}

/** Stains, or the pattern of a tablecloth: ragged flat patches as large as pills. */
function blotched(random: Random): Material {
  const [from, softness] = [random.range(0.1, 0.5), random.scale(0.04, 0.4)];
  const patches: Field = (x, y) => smoothstep(from, from + softness, clouds(x, y));
  const stained = (under: Material) =>
    inked(under, groundColour(random), scatter(random, patches, random.scale(0.5, 3)));
  return stained(stained(cloth(random)));
}

function palm(random: Random): Material {
  const flesh = shaded(
    plain(random, skinColour(random)),
    scatter(random, clouds, random.range(1.5, 4), 2),
    0.4,
  );
  return shaded(flesh, scatter(random, threads(0.06), random.range(1.5, 4), 3), -random.range(0.2, 0.6));
}

/** Boxes, labels and cables lying over one another, as on a busy counter. */
function jumble(random: Random): Material {
  return times(random.int(3, 6), () => {
    const [halfX, halfY] = [random.range(0.2, 0.5), random.scale(0.006, 0.25)];
    const rounding = Math.min(halfY, 0.03) * random.next();
    const bend = random.pick([0, 0, 0.2]);
    const patch: Field = (x, y) =>
      smoothstep(
        0.003,
        -0.003,
        roundedBox(cyclic(x), cyclic(y + bend * noise(x * 2, 0)), halfX, halfY, rounding),
      );
    return scatter(random, patch, random.range(9, 22));
  }).reduce(
    (under, cover) => inked(under, groundColour(random), cover),
    random.pick([wood, print, steel])(random),
  );
}

/** A ground full of marks as large as pills. Rings are left out, since faint tablets would be taken for them. */
export const markedMaterial = (random: Random): Material =>
  random.pick([print, print, print, looped, dotted, blotched])(random);

/** Any surface that pills or a tray may lie on. `extras` are further choices, such as photos of desks. */
export function anyMaterial(random: Random, extras: ((random: Random) => Material)[]): Material {
  if (extras.length > 0 && random.chance(0.2)) return random.pick(extras)(random);
  if (random.chance(0.3)) return plain(random, groundColour(random));
  return random.pick([
    wood,
    wood,
    cloth,
    cloth,
    stone,
    print,
    print,
    ruled,
    dotted,
    blotched,
    palm,
    steel,
    jumble,
  ])(random);
}
