import type { Frame } from './camera';
import type { Colours } from './canvas';
import { blend, GAMMA, type Colour } from './colour';
import { threads } from './materials';
import { clamp, cyclic, length, mix, roundedBox, scaled, smoothstep } from './maths';
import { clouds, scatter, type Field } from './noise';
import { Random } from './random';

/** What happens to light between the tray and the file. Places are in pill sizes from the picture's middle. */
export interface Exposure {
  /** Multiplies the light: its colour, its fall-off, the phone's shadow, flicker. */
  gainAt: (x: number, y: number) => Colour;
  /** Adds white: glare, or the folds of a plastic bag. */
  veilAt?: Field;
  /** 0 clips highlights hard, and 1 rolls them off as a phone's HDR does. */
  shoulder: number;
  /** Sensor noise, in levels of 255. */
  grain: number;
}

function anyVeil(random: Random): Field | undefined {
  const strength = random.range(0.15, 0.8);
  switch (random.weighted({ none: 80, bag: 8, glare: 12 })) {
    case 'none':
      return undefined;
    case 'bag': {
      const folds = threads(random.range(0.03, 0.12));
      const film: Field = (x, y) => strength * (0.7 * folds(x, y) + 0.15 * clamp(0.3 + clouds(x + 9, y)));
      return scatter(random, film, random.scale(1, 4), random.range(1.5, 5));
    }
    case 'glare': {
      const radius = random.scale(0.03, 0.25);
      const spot: Field = (x, y) => {
        const fromMiddle = length(cyclic(x), cyclic(y)) / radius;
        return fromMiddle > 1.4 ? 0 : strength * smoothstep(1, 0, fromMiddle + 0.35 * clouds(x * 30, y * 30));
      };
      return scatter(random, spot, random.range(8, 16), random.range(1, 3));
    }
  }
}

export function anyExposure(random: Random, frame: Frame): Exposure {
  const span = Math.max(frame.width, frame.height) / frame.pillPixels;
  const tint = (reach: number): Colour => [
    Math.exp(random.around(reach)),
    Math.exp(random.around(reach / 3)),
    Math.exp(random.around(reach)),
  ];
  const level = random.chance(0.2) ? random.scale(0.15, 0.7) : random.scale(0.7, 1.7);
  const middle = scaled(tint(random.chance(0.3) ? 0.45 : 0.1), level);
  const corner = scaled(random.chance(0.2) ? scaled(tint(0.3), level) : middle, random.range(0.5, 1.15));
  const [middleX, middleY] = [random.around(span / 2), random.around(span / 2)];
  const [shadow, softness] = [random.chance(0.3) ? random.range(0.2, 0.7) : 0, random.scale(0.004, 0.1)];
  const phone = scatter(
    random,
    (x, y) => smoothstep(softness, -softness, roundedBox(cyclic(x), cyclic(y), 0.35, 0.22, 0.08)),
    span * 2,
  );
  const [flicker, bands] = [random.chance(0.15) ? random.range(0.03, 0.2) : 0, random.scale(0.6, 5)];
  return {
    gainAt: (x, y) => {
      const dimming =
        (shadow ? 1 - shadow * phone(x, y) : 1) * (flicker ? 1 + flicker * Math.sin(y * bands) : 1);
      return scaled(blend(middle, corner, smoothstep(0, span, length(x - middleX, y - middleY))), dimming);
    },
    veilAt: anyVeil(random),
    shoulder: random.chance(0.3) ? random.range(0, 0.4) : random.range(0.6, 1),
    grain: random.scale(0.3, 3),
  };
}

const CURVE_STEPS = 1024;
const BRIGHTEST = 4;

/** Turns linear light into the bytes that a camera would store. */
export function develop(
  light: Colours,
  { width, height, pillPixels }: Frame,
  exposure: Exposure,
): Uint8Array {
  // Indexed by the square root of the light, so that the dark end has fine steps.
  const curve = Float32Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const value = BRIGHTEST * (step / CURVE_STEPS) ** 2;
    return 255 * mix(Math.min(value, 1), Math.tanh(value * 1.1), exposure.shoulder) ** (1 / GAMMA);
  });
  const sensor = new Random(Math.round(exposure.grain * 1e6));
  const rgb = new Uint8ClampedArray(light.length);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) / pillPixels;
      const y = (row - height / 2) / pillPixels;
      const gain = exposure.gainAt(x, y);
      const veil = exposure.veilAt?.(x, y) ?? 0;
      const grain = sensor.around(exposure.grain * 1.7);
      for (let channel = 0; channel < 3; channel++, at++) {
        const value = mix(light[at], 1.1, veil) * gain[channel];
        rgb[at] = curve[(Math.sqrt(clamp(value / BRIGHTEST)) * CURVE_STEPS) | 0] + grain;
      }
    }
  }
  return new Uint8Array(rgb.buffer);
}
