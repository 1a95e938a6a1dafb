import type { Box, PillKind } from '../supabase/functions/count-pills/contract';
import { Camera } from './render/camera';
import { placed, spatula } from './render/clutter';
import { grey, hsv } from './render/colour';
import { bodyAt, TURNS } from './render/footprint';
import { pour } from './render/layout';
import { scaled, times } from './render/maths';
import { clouds } from './render/noise';
import { lamp } from './render/lighting';
import { boxOutline } from './render/outline';
import { Product } from './render/product';
import { Random } from './render/random';
import { render } from './render/render';
import { Tray } from './render/tray';
import { toSharp } from './toSharp';

interface TrayPhotoOptions {
  seed: number;
  whole?: number;
  half?: number;
  capsule?: number;
  width?: number;
  height?: number;
}

const CHALK = hsv(0.12, 0.04, 0.96);
const CORAL = hsv(0.02, 0.78, 0.9);
const TRAY_BLUE = hsv(0.58, 0.62, 0.68);

const tablets = new Product(
  'round',
  {
    outline: boxOutline(0.5, 0.5),
    halfHeight: 0.2,
    dome: 0.08,
    edge: 0.05,
    score: { width: 0.045, depth: 0.035, notch: 0, crossed: false, bothFaces: false },
  },
  { colourAt: () => CHALK, gloss: 0.04, core: CHALK },
);

const capsules = new Product(
  'capsule',
  { outline: boxOutline(0.88, 0.31), halfHeight: 0.31, dome: 0, edge: 0.31, step: 0.012 },
  { colourAt: (point) => (point[0] < 0.03 ? CORAL : CHALK), gloss: 0.6 },
);

/** A tidy photo of a blue counting tray that holds exactly the pills asked for, for tests and screenshots. */
export async function trayPhoto(
  options: TrayPhotoOptions,
): Promise<{ jpeg: Buffer; pills: (Box & { kind: PillKind })[] }> {
  const { seed, whole = 0, half = 0, capsule = 0, width = 1600, height = 1200 } = options;
  const random = new Random(seed);
  const pieces = [
    ...times(whole, () => tablets.whole(random)),
    ...times(half, () => tablets.half(random)),
    ...times(capsule, () => capsules.whole(random)),
  ];

  // The camera steps back as the tray fills.
  const pillPixels = Math.sqrt((width * height) / (230 + 2.3 * pieces.length));
  const [across, down] = [width / pillPixels, height / pillPixels];
  const design = {
    x: across * 0.01,
    y: 0,
    angle: 0.015,
    halfX: across * 0.37 - 0.7,
    halfY: down * 0.46 - 0.7,
  };
  const tray = new Tray({
    ...design,
    corner: 1,
    floor: (x, y) => scaled(TRAY_BLUE, 1 + 0.05 * clouds(x / 6, y / 6)),
    wall: 0.45,
    rim: 0.22,
    colour: TRAY_BLUE,
    opacity: 1,
    shine: 0.1,
    chute: across * 0.1,
  });
  const area = {
    contains: (x: number, y: number) => tray.beyond(x, y) < -0.2,
    anyPoint: () => ({ x: design.x + random.around(design.halfX), y: random.around(design.halfY) }),
  };
  const poured = pour(
    random,
    pieces,
    area,
    { touching: pieces.length > 200 ? 0.9 : 0.3, settling: 1, aligned: 0.3, riding: 0, heaps: 1 },
    [],
  );
  if (poured.length < pieces.length)
    throw new Error(`Only ${poured.length} of ${pieces.length} pills fit on the tray.`);

  const tool = placed(
    spatula(grey(0.85), Math.min(across, down) * 0.2),
    across * 0.44,
    -down * 0.17,
    TURNS / 4,
  );
  const picture = render({
    camera: new Camera({ width, height, pillPixels }, Math.max(across, down) * 1.6, 0.06, Math.PI / 2),
    desk: (x, y) => scaled([0.66, 0.64, 0.6], 1 + 0.04 * clouds(x / 3, y * 2)),
    tray,
    polish: 0,
    bodies: [...tool.map((spot) => bodyAt(spot)), ...poured],
    lighting: { lamps: [lamp(-2.2, 0.65, 1, 0.25)], ambient: 0.5, wrap: 0.3, contact: 0.5, pillShade: 0.6 },
    exposure: {
      gainAt: (x, y) => grey(1.15 - 0.5 * ((x / across) ** 2 + (y / down) ** 2)),
      shoulder: 0.7,
      grain: 0.8,
    },
  });
  return {
    jpeg: await toSharp(picture).jpeg({ quality: 88 }).toBuffer(),
    pills: picture.pills.map(({ x, y, w, h, kind }) => ({ x, y, w, h, kind })),
  };
}
