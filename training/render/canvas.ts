import type { Camera } from './camera';
import type { Colour } from './colour';
import type { Material } from './materials';
import { Plane } from './plane';

/** Three floats a pixel. */
export type Colours = Float32Array;

export const colourAt = (colours: Colours, pixel: number): Colour => [
  colours[pixel * 3],
  colours[pixel * 3 + 1],
  colours[pixel * 3 + 2],
];

export function paint(colours: Colours, pixel: number, colour: Colour, cover: number): void {
  for (let channel = 0; channel < 3; channel++) {
    colours[pixel * 3 + channel] += (colour[channel] - colours[pixel * 3 + channel]) * cover;
  }
}

/** A picture before its shadows. Room light and lamp light are kept apart because each is shaded its own way. */
export interface Canvas {
  ground: Colours;
  /** The share of each pixel that bodies hide. Their light and their heights are already multiplied by it. */
  covers: Float32Array;
  roomLit: Colours;
  lampLit: Colours;
  heights: Plane;
  /** The index of the body that shows at each pixel, or -1. */
  owners: Int16Array;
}

export function bareGround(camera: Camera, material: Material): Canvas {
  const { width, height } = camera.frame;
  const ground = new Float32Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = camera.groundAt(x + 0.5, y + 0.5);
      paint(ground, y * width + x, material(point[0], point[1]), 1);
    }
  }
  const heights = new Plane(width, height);
  // Blurs fade towards this level. Fading towards 0 would pass through denormal floats, which are slow.
  heights.values.fill(1e-6);
  return {
    ground,
    covers: new Float32Array(width * height),
    roomLit: new Float32Array(ground.length),
    lampLit: new Float32Array(ground.length),
    heights,
    owners: new Int16Array(width * height).fill(-1),
  };
}
