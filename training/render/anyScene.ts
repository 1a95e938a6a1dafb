import { anyTray } from './anyTray';
import type { Piece } from './body';
import { Camera, type Frame } from './camera';
import { anyClutter, crumb, keypad, lookalike } from './clutter';
import { blend, offWhite, type Colour } from './colour';
import { anyExposure } from './exposure';
import { bodyAt } from './footprint';
import { pour, type Area, type Pouring } from './layout';
import { anyLighting } from './lighting';
import { anyMaterial, groundColour, markedMaterial, plain, type Material } from './materials';
import { scaled, times } from './maths';
import { Product } from './product';
import type { Random } from './random';
import type { Scene } from './scene';
import type { Tray } from './tray';

const SHAPES = {
  tablets: { round: 44, oval: 16, oblong: 22, square: 5, polygon: 9, ball: 4 },
  halves: { round: 60, oval: 15, oblong: 25 },
  capsules: { capsule: 72, softgel: 28 },
  mixed: { round: 32, oval: 12, oblong: 16, square: 3, polygon: 5, ball: 3, capsule: 20, softgel: 9 },
};

/**
 * The chance of each thing in a scene. `tidy` is a pharmacist who takes care. `cluttered`, `office` and
 * `littered` teach what is no pill, `strewn` that a thing which lies alone may still be one, and `jostled` and
 * `heaped` what one looks like under another and under many. `tumbled` stands many pieces on edge, and `paired`
 * lays many halves face to face.
 */
const SETTINGS = {
  any: { alike: 0.2, tray: 0.5, clutter: 0.4, riding: 0.25 },
  tidy: { alike: 0, tray: 1, clutter: 0, riding: 0 },
  cluttered: { alike: 0, tray: 0.2, clutter: 0.8, riding: 0 },
  office: { alike: 0.4, tray: 0.6, clutter: 1, riding: 0 },
  littered: { alike: 0.1, tray: 0.2, clutter: 1, riding: 0 },
  strewn: { alike: 0.6, tray: 0.3, clutter: 0.25, riding: 0 },
  jostled: { alike: 0.25, tray: 0.4, clutter: 0.15, riding: 1 },
  heaped: { alike: 0.4, tray: 0.3, clutter: 0.1, riding: 1 },
  tumbled: { alike: 0.15, tray: 0.4, clutter: 0, riding: 0.1 },
  paired: { alike: 0.15, tray: 0.4, clutter: 0, riding: 0 },
};

export type Setting = keyof typeof SETTINGS;

export interface SceneBrief {
  setting?: Setting;
  frame: Frame;
  contents: keyof typeof SHAPES;
  /** How many pills to pour. Fewer land if there is no room. */
  count: number;
  /** A whole photo keeps every pill in view. Otherwise the picture is a part of a larger one. */
  whole: boolean;
  backdrops?: ((random: Random) => Material)[];
}

function anyPieces(random: Random, { contents, count, setting }: SceneBrief): Piece[] {
  const product = (from: SceneBrief['contents'], size: number) =>
    Product.random(random, random.weighted(SHAPES[from] as typeof SHAPES.mixed), size, setting === 'tumbled');
  if (contents === 'mixed') {
    const products = times(random.int(2, 9), () => product(contents, random.scale(0.55, 1.7)));
    // Either an even mix, or one medicine with a few strays in it.
    const strays = random.pick([1, 1, 0.1]);
    return times(count, () => (random.chance(strays) ? random.pick(products) : products[0]).whole(random));
  }
  const only = product(contents, 1);
  const fewest = setting === 'paired' ? 0.5 : setting === 'tumbled' ? 0.12 : 0.05;
  const halves = contents === 'halves' ? random.scale(fewest, 1.3) : 0;
  return times(count, () => (random.chance(halves) ? only.half(random) : only.whole(random)));
}

function anyPouring(random: Random, { whole, setting = 'any' }: SceneBrief): Pouring {
  if (setting === 'strewn') return { touching: 0, settling: 1, aligned: 0, riding: 0, heaps: 1 };
  if (setting === 'paired')
    return { touching: random.next(), settling: 5, aligned: 0.3, riding: 0, heaps: 2, paired: 0.85 };
  if (setting === 'heaped') {
    return {
      touching: random.range(0.8, 1),
      settling: random.scale(3, 80),
      aligned: 0.2,
      riding: random.range(0.1, 0.6),
      piled: true,
      heaps: random.int(1, 2),
    };
  }
  // Deep heaps hide pills. The network must learn to tell them, but a whole photo has to be countable.
  const riding = random.chance(SETTINGS[setting].riding) ? random.scale(0.04, whole ? 0.15 : 0.7) : 0;
  switch (random.weighted({ scattered: 32, clumped: 36, packed: 34, rows: 8 })) {
    case 'scattered':
      return { touching: random.range(0, 0.4), settling: 1, aligned: 0.2, riding, heaps: 1 };
    case 'clumped':
      return {
        touching: random.range(0.6, 0.95),
        settling: random.scale(1, 25),
        aligned: random.range(0.1, 0.7),
        riding,
        heaps: random.int(1, 4),
      };
    case 'packed':
      return {
        touching: random.range(0.93, 1),
        settling: random.int(60, 350),
        aligned: random.range(0.2, 0.7),
        riding,
        heaps: random.int(1, 2),
      };
    case 'rows':
      return {
        touching: 1,
        settling: random.int(15, 150),
        aligned: random.range(0.93, 1),
        riding: 0,
        heaps: 1,
      };
  }
}

function anyCamera(random: Random, { frame, whole }: SceneBrief): Camera {
  const span = Math.max(frame.width, frame.height) / frame.pillPixels;
  // A part of a photo may lie far off the lens's axis, which is a tilt of its own.
  const tilt = random.range(0, random.chance(0.25) ? 0.55 : 0.25) * (whole ? 1 : 1.4);
  return new Camera(
    frame,
    Math.max(6, span * (whole ? random.range(0.9, 1.8) : random.range(1.5, 4))),
    tilt,
    random.angle(),
  );
}

function areaInView(random: Random, camera: Camera, whole: boolean, tray?: Tray): Area {
  const { width, height, pillPixels } = camera.frame;
  const margin = pillPixels * (whole ? 0.4 : -1.2);
  return {
    anyPoint: () => {
      const [x, y] = camera.groundAt(random.range(0, width), random.range(0, height));
      if (!tray || tray.beyond(x, y) < 0 || random.chance(0.7)) return { x, y };
      // Pills gather along walls, where their reflections are.
      const [outX, outY] = tray.outward(x, y);
      const back = tray.beyond(x, y) + random.range(0.5, 1.5);
      return { x: x - outX * back, y: y - outY * back };
    },
    contains: (x, y) => {
      if (tray && tray.beyond(x, y) > 0.1) return false;
      const [u, v] = camera.project([x, y, 0.2]);
      return Math.min(u, v, width - u, height - v) > margin;
    },
  };
}

/** A scene drawn from the whole range of pills, grounds, clutter and light that the counter must cope with. */
export function anyScene(random: Random, brief: SceneBrief): Scene {
  const { frame, whole, setting = 'any', backdrops = [] } = brief;
  const chances = SETTINGS[setting];
  const camera = anyCamera(random, brief);
  const pieces = anyPieces(random, brief);
  const pillColour: Colour = pieces[0]?.coat.colourAt([0.3, 0.3, -0.1]) ?? offWhite(random);
  // White on white and its like: only shading tells the pills from the ground.
  const alike = random.chance(chances.alike) && pillColour[1] > 0.35;
  const floorColour = alike
    ? scaled(blend(pillColour, offWhite(random), random.range(0, 0.3)), random.range(0.85, 1.06))
    : undefined;

  const hasTray = random.chance(chances.tray);
  const bare = setting === 'tidy' || (!hasTray && (alike || random.chance(0.25)));
  const desk = bare
    ? plain(random, floorColour ?? groundColour(random))
    : setting === 'cluttered' && random.chance(0.6)
      ? markedMaterial(random)
      : anyMaterial(random, backdrops);
  const tray = hasTray ? anyTray(random, frame, whole, desk, floorColour) : undefined;
  const area = areaInView(random, camera, whole, tray);

  const things = random.chance(chances.clutter) ? random.int(1, tray ? 5 : 2) : 0;
  const makeThing = setting === 'office' ? keypad : setting === 'littered' ? lookalike : anyClutter;
  const clutter = times(setting === 'littered' ? 4 + things : things, area.anyPoint).flatMap(({ x, y }) => {
    const parts = makeThing(random, x, y);
    return tray && random.chance(0.85)
      ? parts.filter((spot) => tray.beyond(spot.x, spot.y) > tray.design.wall)
      : parts;
  });
  const crumbs = times(random.chance(0.2) ? random.int(1, 14) : 0, area.anyPoint).flatMap(({ x, y }) =>
    crumb(random, pillColour, x, y),
  );
  return {
    camera,
    desk,
    tray,
    polish: random.chance(tray?.design.mirror ? 0.3 : 0.06) ? random.range(0.1, 0.5) : 0,
    bodies: [
      ...[...crumbs, ...clutter].map((spot) => ({ ...bodyAt(spot), layer: -1 })),
      ...pour(random, pieces, area, anyPouring(random, brief), clutter),
    ],
    lighting: anyLighting(random, random.chance(alike ? 0.55 : 0.1)),
    exposure: anyExposure(random, frame),
  };
}
