import type { Frame } from './camera';
import { blend, grey, steelColour, type Colour } from './colour';
import { groundColour, plain, steel, type Material } from './materials';
import type { Random } from './random';
import { Tray, type TrayDesign } from './tray';

type Placing = Pick<TrayDesign, 'x' | 'y' | 'angle' | 'halfX' | 'halfY'>;

/** About as large as the picture, as when someone frames the tray. */
function framed(random: Random, { width, height, pillPixels }: Frame): Placing {
  const halfX = (width / pillPixels) * random.range(0.36, 0.52);
  const halfY = (height / pillPixels) * random.range(0.36, 0.52);
  return {
    x: random.around(halfX * 0.1),
    y: random.around(halfY * 0.1),
    angle: random.around(0.12),
    halfX,
    halfY,
  };
}

/** Larger than the picture, with an edge or a corner running through it. */
function inPart(random: Random, { width, pillPixels }: Frame): Placing {
  const span = width / pillPixels;
  const [halfX, halfY] = [span * random.range(0.6, 1.5), span * random.range(0.6, 1.5)];
  const angle = random.chance(0.6) ? random.around(0.1) : random.angle();
  const along = halfX - span * random.range(-0.1, 0.35);
  const across = random.chance(0.4) ? halfY - span * random.range(0.05, 0.4) : 0;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: along * cos - across * sin, y: along * sin + across * cos, angle, halfX, halfY };
}

/** `floorColour`, where given, fixes the colour under the pills. */
export function anyTray(
  random: Random,
  frame: Frame,
  whole: boolean,
  desk: Material,
  floorColour?: Colour,
): Tray {
  const placing = whole ? framed(random, frame) : inPart(random, frame);
  const shortest = Math.min(placing.halfX, placing.halfY);
  const colour = floorColour ?? groundColour(random);
  const mirror = (strength: number) => ({
    strength,
    pillGain: random.scale(0.2, 0.7),
    floorGain: random.scale(0.1, 0.7),
    squeeze: random.scale(0.35, 2.5),
    ripple: random.range(0, 0.9),
    blur: random.scale(0.02, 0.2),
  });
  const plastic: TrayDesign = {
    ...placing,
    corner: random.chance(0.15) ? shortest : Math.min(shortest, random.scale(0.3, 4)),
    floor: plain(random, colour),
    wall: random.scale(0.3, 2.5),
    rim: random.scale(0.12, 0.9),
    colour,
    opacity: 1,
    shine: random.range(0, 0.5),
    chute: random.chance(0.3) ? random.range(1.5, 3.5) : 0,
    mirror: random.chance(0.3) ? mirror(random.range(0.1, 0.3)) : undefined,
  };
  switch (random.weighted({ plastic: 32, steel: 45, clear: floorColour ? 0 : 12, sheet: 15 })) {
    case 'plastic':
      return new Tray(plastic);
    case 'steel':
      return new Tray({
        ...plastic,
        floor: floorColour || random.chance(0.5) ? plastic.floor : steel(random),
        wall: random.scale(0.9, 5),
        colour: steelColour(random),
        shine: random.range(0.15, 0.9),
        mirror: mirror(random.range(0.45, 1)),
      });
    case 'clear': {
      const haze = random.range(0.02, 0.25);
      const floor: Material = (x, y) => blend(desk(x, y), colour, haze);
      return new Tray({
        ...plastic,
        floor,
        colour: grey(0.6),
        opacity: random.range(0.2, 0.6),
        shine: random.range(0.5, 1),
      });
    }
    case 'sheet':
      return new Tray({
        ...plastic,
        corner: 0.02,
        wall: 0.05,
        rim: 0.03,
        shine: 0,
        chute: 0,
        mirror: undefined,
      });
  }
}
