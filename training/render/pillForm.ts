import { boxOutline, ovalOutline, polygonOutline, type Outline } from './outline';
import type { Random } from './random';
import type { Form } from './solid';

export type PillShape = 'round' | 'oval' | 'oblong' | 'square' | 'polygon' | 'ball' | 'capsule' | 'softgel';

function outlineOf(random: Random, shape: PillShape, size: number): Outline {
  const halves = (low: number, high: number, scale = 0.5): [number, number] => {
    const stretch = Math.sqrt(random.range(low, high));
    return [size * scale * stretch, (size * scale) / stretch];
  };
  switch (shape) {
    case 'round':
    case 'ball':
      return boxOutline(...halves(1, 1));
    case 'oval':
      return ovalOutline(...halves(1.2, 2.2));
    case 'oblong':
      return boxOutline(...halves(1.6, 3.1), random.chance(0.75) ? 1 : random.range(0.5, 1));
    case 'square':
      return boxOutline(...halves(1, 1.4), random.range(0.3, 0.75));
    case 'capsule':
      return boxOutline(...halves(2.3, 3.4));
    case 'softgel':
      return random.chance(0.5) ? ovalOutline(...halves(1.1, 1.9)) : boxOutline(...halves(1.8, 3));
    case 'polygon': {
      const sides = random.pick([3, 3, 4, 4, 5, 5, 6, 8]);
      const taper = sides > 4 && random.chance(0.4) ? random.range(0.2, 0.6) : 0;
      return polygonOutline(
        ...halves(1, sides === 4 ? 1.6 : 1.15, 0.56),
        sides,
        random.range(0.3, 0.65),
        taper,
      );
    }
  }
}

/** The geometry of one product. `size` is √(length × width). */
export function pillForm(random: Random, shape: PillShape, size: number): Form {
  const outline = outlineOf(random, shape, size);
  const radius = outline.halfWidth;
  if (shape === 'capsule' || shape === 'ball' || shape === 'softgel') {
    const halfHeight = radius * (shape === 'softgel' ? random.range(0.75, 0.95) : 1);
    const step = shape === 'capsule' ? radius * random.range(0.01, 0.07) : 0;
    return { outline, halfHeight, dome: 0, edge: halfHeight, step };
  }
  const halfHeight =
    radius * (outline.halfLength > 1.5 * radius ? random.range(0.5, 0.85) : random.range(0.25, 0.62));
  const profile = random.weighted({ flat: 3, domed: 5, sugared: 1.5, dimpled: 0.25 });
  const [dome, edge] = {
    flat: [0, random.range(0.08, 0.5)],
    domed: [random.range(0.25, 0.7), random.range(0.05, 0.28)],
    sugared: [random.range(0.3, 0.45), random.range(0.5, 0.65)],
    dimpled: [-random.range(0.15, 0.4), random.range(0.3, 0.6)],
  }[profile];
  const width = size * random.range(0.025, 0.08);
  const score = {
    width,
    depth: width * random.range(0.4, 1.1),
    notch: random.chance(0.25) ? width * random.range(0.3, 0.8) : 0,
    crossed: shape === 'round' && random.chance(0.15),
    bothFaces: random.chance(0.3),
  };
  return {
    outline,
    halfHeight,
    dome: dome * halfHeight,
    edge: edge * halfHeight,
    score: profile !== 'sugared' && random.chance(0.45) ? score : undefined,
  };
}

/** The same form cut clean or snapped rough, keeping 40 to 60% of it. */
export function halved(random: Random, form: Form): Form {
  const rough = random.chance(0.5);
  return {
    ...form,
    cut: {
      at: form.outline.halfLength * (random.around(0.08) + random.around(0.08)),
      slant: random.around(rough ? 0.18 : 0.06),
      lean: random.around(rough ? 0.35 : 0.08),
      roughness: rough ? random.range(0.01, 0.035) : 0.003,
      seed: random.range(0, 200),
    },
  };
}
