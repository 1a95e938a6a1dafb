import { anyTray } from './anyTray';
import type { Piece } from './body';
import { Camera, type Frame } from './camera';
import { crumb } from './clutter';
import { blend, offWhite, type Colour } from './colour';
import { anyExposure } from './exposure';
import { bodyAt } from './footprint';
import { pour, type Area } from './layout';
import { anyMaterial, groundColour, markedMaterial, plain, type Material } from './materials';
import { scaled, times } from './maths';
import { Product } from './product';
import type { Random } from './random';
import type { Scene } from './scene';
import { SETTINGS, type Choices, type Setting } from './settings';
import type { Tray } from './tray';

const SHAPES = {
  tablets: { round: 44, oval: 16, oblong: 22, square: 5, polygon: 9, ball: 4 },
  rounds: { round: 1 },
  halves: { round: 60, oval: 15, oblong: 25 },
  capsules: { capsule: 72, softgel: 28 },
  mixed: { round: 32, oval: 12, oblong: 16, square: 3, polygon: 5, ball: 3, capsule: 20, softgel: 9 },
};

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

function anyPieces(random: Random, { contents, count }: SceneBrief, choices: Choices): Piece[] {
  const product = (from: SceneBrief['contents'], size: number) =>
    Product.random(random, random.weighted(SHAPES[from] as typeof SHAPES.mixed), size, choices.tumbled);
  if (contents === 'mixed') {
    const products = times(random.int(2, 9), () => product(contents, random.scale(0.55, 1.7)));
    // Either an even mix, or one medicine with a few strays in it.
    const strays = random.pick([1, 1, 0.1]);
    return times(count, () => (random.chance(strays) ? random.pick(products) : products[0]).whole(random));
  }
  const only = product(contents, 1);
  const halves = contents === 'halves' ? random.scale(choices.fewestHalves, 1.3) : 0;
  return times(count, () => (random.chance(halves) ? only.half(random) : only.whole(random)));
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
  const choices: Choices = SETTINGS[setting];
  const camera = anyCamera(random, brief);
  const pieces = anyPieces(random, brief, choices);
  const pillColour: Colour = pieces[0]?.coat.colourAt([0.3, 0.3, -0.1]) ?? offWhite(random);
  // White on white and its like: only shading tells the pills from the ground.
  const alike = random.chance(choices.alike) && pillColour[1] > 0.35;
  const floorColour = alike
    ? scaled(blend(pillColour, offWhite(random), random.range(0, 0.3)), random.range(0.85, 1.06))
    : undefined;

  const hasTray = random.chance(choices.tray);
  const bare = choices.plainDesk || (!hasTray && (alike || random.chance(0.25)));
  const desk = bare
    ? plain(random, floorColour ?? groundColour(random))
    : choices.marked && random.chance(choices.marked)
      ? markedMaterial(random)
      : anyMaterial(random, backdrops);
  const tray = hasTray ? anyTray(random, frame, whole, desk, floorColour) : undefined;
  const area = areaInView(random, camera, whole, tray);

  const things = random.chance(choices.clutter) ? random.int(1, tray ? 5 : 2) : 0;
  const clutter = times(things + choices.moreThings, area.anyPoint).flatMap(({ x, y }) => {
    const parts = choices.thing(random, x, y);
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
      ...pour(random, pieces, area, choices.pouring(random, choices.riding, whole), clutter),
    ],
    lighting: choices.lighting(random, alike),
    exposure: anyExposure(random, frame),
  };
}
