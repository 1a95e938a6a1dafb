import type { Coat } from './body';
import {
  anyColour,
  blend,
  grey,
  hsv,
  nearBlack,
  offWhite,
  skinColour,
  steelColour,
  type Colour,
} from './colour';
import { footprintOf, TURN, TURNS, type Footprint, type Spot } from './footprint';
import { code, logo } from './lettering';
import { length, rotation, roundedBox, scaled, smoothstep, times } from './maths';
import { noise } from './noise';
import { boxOutline } from './outline';
import type { Random } from './random';
import { Solid, type Form } from './solid';

// Things that are not pills. Each maker returns the parts of one thing, about the origin.
type Maker = (random: Random, scale?: number) => Spot[];

const flat = (form: Form, coat: Coat): Footprint =>
  footprintOf({ solid: new Solid(form), coat, attitude: rotation(0) });

const part = (footprint: Footprint, x = 0, y = 0): Spot => ({ footprint, x, y, turn: 0 });

const slab = (halfLength: number, halfWidth: number, halfHeight: number, rounding = 1): Form => ({
  outline: boxOutline(halfLength, halfWidth, rounding),
  halfHeight,
  dome: 0,
  edge: Math.min(0.1, halfHeight / 2),
});

const rod = (halfLength: number, radius: number): Form => ({
  ...slab(halfLength, radius, radius * 0.85),
  edge: radius * 0.85,
});

const metal = (colour: Colour): Coat => ({ colourAt: () => colour, gloss: 1, metal: true });

const bottleCap: Maker = (random, scale = 1) => {
  const radius = scale * random.range(1.4, 3);
  const colour = random.pick([offWhite, offWhite, anyColour])(random);
  const ribs = random.int(24, 60);
  const letters = code(random, radius * 0.6, radius * 0.45);
  const form = {
    ...slab(radius, radius, radius * random.range(0.25, 0.45)),
    edge: scale * 0.1,
    wall: scale * random.pick([0, 0.16]),
  };
  const coat: Coat = {
    colourAt: ([x, y]) =>
      scaled(
        colour,
        length(x, y) > radius - scale * 0.1 ? 0.78 + 0.22 * Math.sin(Math.atan2(y, x) * ribs) : 1,
      ),
    gloss: random.range(0.1, 0.6),
    stamp: (x, y) =>
      0.5 * letters(x, y) + smoothstep(scale * 0.06, 0, Math.abs(length(x, y) - radius * 0.85)),
  };
  return [part(flat(form, coat))];
};

const screws: Maker = (random, scale = 1) => {
  const radius = scale * random.range(0.2, 0.5);
  const crossed = random.chance(0.7);
  const colour = steelColour(random);
  const inSlot = (x: number, y: number) => roundedBox(x, y, radius * 0.65, radius * 0.15, 0) < 0;
  const head = flat(
    { ...slab(radius, radius, radius * 0.25), dome: radius * 0.15 },
    {
      ...metal(colour),
      colourAt: ([x, y]) => (inSlot(x, y) || (crossed && inSlot(y, x)) ? grey(0.01) : colour),
    },
  );
  const spacing = random.range(2, 7);
  return times(random.int(1, 3), (index) => part(head, index * spacing));
};

const coin: Maker = (random, scale = 1) => {
  const radius = scale * random.range(0.9, 1.6);
  const colour = random.chance(0.6) ? steelColour(random) : hsv(random.range(0.05, 0.13), 0.5, 0.6);
  const face = code(random, radius * 0.6, radius * 0.5);
  const stamp = (x: number, y: number) =>
    face(x, y) +
    0.4 * noise((x * 9) / scale, (y * 9) / scale) +
    smoothstep(scale * 0.1, 0, Math.abs(length(x, y) - radius * 0.88));
  return [part(flat(slab(radius, radius, scale * 0.08), { ...metal(colour), stamp }))];
};

const keyboard: Maker = (random) => {
  const half = random.scale(0.45, 1.1);
  const pitch = 2 * half * random.range(1.08, 1.3);
  const [colour, ink] = random.chance(0.7)
    ? [nearBlack(random), offWhite(random)]
    : [offWhite(random), nearBlack(random)];
  const gloss = random.range(0.05, 0.5);
  const key = flat(slab(half, half, half * random.range(0.1, 0.4), random.range(0.1, 0.35)), {
    colourAt: () => colour,
    gloss,
  });
  const columns = random.int(5, 9);
  return times(columns * random.int(2, 4), (index) => {
    const legend = code(random, half * 0.4, half * 0.35);
    const coat: Coat = {
      colourAt: (point) => blend(colour, ink, legend(point[0] + half * 0.2, point[1] + half * 0.2)),
      gloss,
    };
    const row = Math.floor(index / columns);
    return part(
      { ...key, piece: { ...key.piece, coat } },
      ((index % columns) - columns / 2 + row * 0.3) * pitch,
      row * pitch,
    );
  });
};

/** The keys of a keyboard or a calculator, edge to edge in their housing. Some have a round button set in them. */
export function keypad(random: Random, x: number, y: number): Spot[] {
  const half = random.scale(0.6, 1.3);
  const face = half * random.range(0.65, 0.9);
  const [colour, ink] = random.chance(0.75)
    ? [grey(random.scale(0.01, 0.12)), offWhite(random)]
    : [offWhite(random), nearBlack(random)];
  const housing = scaled(colour, random.scale(0.08, 0.7));
  const gloss = random.next();
  const key = flat(slab(half, half, half * 0.15, 0.05), { colourAt: () => colour, gloss });
  const columns = random.int(4, 8);
  const keys = times(columns * random.int(1, 3), (index) => {
    const radius = random.chance(0.3) ? face * random.range(0.6, 0.95) : 0;
    const button = scaled(colour, random.scale(0.15, 1.1));
    const bulge = random.range(0, 4);
    const legend = random.chance(0.5) ? logo(random, face * 0.45) : code(random, face * 0.6, face * 0.3);
    const coat: Coat = {
      colourAt: ([across, down]) => {
        if (roundedBox(across, down, face, face, face * 0.15) > 0) return housing;
        const beyond = length(across, down) - radius;
        if (radius > 0 && Math.abs(beyond) < 0.04) return housing;
        return blend(beyond < 0 ? button : colour, ink, 0.7 * legend(across, down));
      },
      stamp: (across, down) => (radius > 0 ? bulge * Math.min(1, length(across, down) / radius) ** 3 : 0),
      gloss,
    };
    const [column, row] = [(index % columns) - columns / 2, Math.floor(index / columns)];
    return part({ ...key, piece: { ...key.piece, coat } }, 2 * half * column, 2 * half * row);
  });
  return placed(keys, x, y, random.int(0, TURNS - 1));
}

const fingers: Maker = (random, scale = 1) => {
  const radius = scale * random.range(0.6, 1.2);
  const halfLength = radius * random.range(4, 7);
  const skin = skinColour(random);
  const nail = random.pick([skin, blend(skin, hsv(0.98, 0.15, 0.95), random.range(0.3, 0.8))]);
  const finger = flat(rod(halfLength, radius), {
    colourAt: (point) => {
      const onNail = roundedBox(
        point[0] + halfLength - radius,
        point[1],
        radius * 0.75,
        radius * 0.58,
        radius * 0.5,
      );
      const wrinkled = scaled(skin, 1 + 0.14 * noise(point[0] * 4, point[1]));
      return blend(wrinkled, nail, smoothstep(0.04, -0.04, onNail));
    },
    gloss: 0.08,
  });
  return times(random.int(1, 4), (index) =>
    part(finger, halfLength + random.range(0, 1.5), index * radius * 2.05),
  );
};

const pen: Maker = (random) => {
  const [barrel, grip] = [anyColour(random), anyColour(random)];
  const coat: Coat = { colourAt: (point) => (point[0] > 2.5 ? grip : barrel), gloss: random.next() };
  return [part(flat(rod(random.range(4, 9), random.range(0.15, 0.6)), coat))];
};

export function spatula(handle: Colour, halfLength: number): Spot[] {
  return [
    part(flat(slab(halfLength, halfLength * 0.17, 0.03), metal(grey(0.55)))),
    part(
      flat(slab(halfLength * 0.9, halfLength * 0.13, halfLength * 0.06, 0.5), {
        colourAt: () => handle,
        gloss: 0.3,
      }),
      halfLength * 1.75,
    ),
  ];
}

/** Moves a thing's parts to a place and turns them together. */
export function placed(parts: Spot[], x: number, y: number, turn: number): Spot[] {
  const [cos, sin] = [Math.cos(turn * TURN), Math.sin(turn * TURN)];
  return parts.map((spot) => ({
    ...spot,
    x: x + spot.x * cos - spot.y * sin,
    y: y + spot.x * sin + spot.y * cos,
    turn,
  }));
}

export function anyClutter(random: Random, x: number, y: number): Spot[] {
  const anySpatula: Maker = () => spatula(anyColour(random), random.range(3, 6));
  const make = random.pick([
    bottleCap,
    bottleCap,
    screws,
    screws,
    coin,
    keyboard,
    keyboard,
    fingers,
    fingers,
    pen,
    anySpatula,
  ]);
  return placed(make(random), x, y, random.int(0, TURNS - 1));
}

/** A thing with a pill's outline, brought to a pill's size as the counter's zoom brings it. */
export function lookalike(random: Random, x: number, y: number): Spot[] {
  const sizes = new Map([
    [bottleCap, 0.24],
    [screws, 1.3],
    [coin, 0.4],
    [fingers, 0.6],
  ]);
  const make = random.pick([bottleCap, bottleCap, screws, coin, coin, fingers]);
  return placed(make(random, sizes.get(make)), x, y, random.int(0, TURNS - 1));
}

/** A chip of a tablet, far too small to count. */
export function crumb(random: Random, colour: Colour, x: number, y: number): Spot[] {
  const half = random.scale(0.03, 0.13);
  const cut = { at: half * random.next(), slant: random.around(0.8), lean: 0.3, roughness: 0.02, seed: x };
  const form = { ...slab(half * random.range(1, 1.5), half, half * 0.6, random.next()), cut };
  return placed([part(flat(form, { colourAt: () => colour, gloss: 0 }))], x, y, random.int(0, TURNS - 1));
}
