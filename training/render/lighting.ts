import { rotation, times, type Vec3 } from './maths';
import type { Random } from './random';

export interface Lamp {
  /** Towards the lamp. */
  direction: Vec3;
  /** Its share of the direct light. */
  share: number;
  /** Its apparent size, which widens highlights and softens shadows. */
  spread: number;
}

export interface Lighting {
  lamps: Lamp[];
  /** The share of all light that comes from the whole room. */
  ambient: number;
  /** How far light creeps round a pill. High values flatten it, so touching pills nearly merge. */
  wrap: number;
  /** How dark the ground gets close to a pill. */
  contact: number;
  /** How far that darkness reaches, in pill sizes, if not the usual. */
  contactReach?: number;
  /** How much of the shade that falls on a pill shows; pale pills light one another. */
  pillShade: number;
}

export const lamp = (bearing: number, slant: number, share: number, spread: number): Lamp => ({
  direction: rotation(bearing, slant)[2],
  share,
  spread,
});

/** `flat` light leaves only the faintest shadows. */
export function anyLighting(random: Random, flat: boolean): Lighting {
  const strengths = times(random.pick([1, 1, 2, 2, 3]), () => random.range(0.3, 1));
  const total = strengths.reduce((sum, strength) => sum + strength);
  return {
    lamps: strengths.map((strength) =>
      lamp(
        random.angle(),
        random.range(0.05, random.chance(0.3) ? 1.2 : 0.75),
        strength / total,
        random.scale(0.06, 0.6),
      ),
    ),
    ambient: flat ? random.range(0.65, 0.9) : random.range(0.15, 0.85),
    wrap: random.scale(flat ? 0.3 : 0.08, 1.5),
    contact: random.range(0.08, flat ? 0.35 : 0.85),
    pillShade: random.range(0.15, 1),
  };
}

/**
 * One wide lamp on pills that let light through. The side towards it has next to no outline, or only the thin
 * dark line where a pill meets the ground, which a ring mark has too.
 */
export function washedOut(random: Random): Lighting {
  const lined = random.chance(0.6);
  return {
    lamps: [lamp(random.angle(), random.range(0.1, 0.9), 1, random.range(0.2, 0.6))],
    ambient: random.range(lined ? 0.7 : 0.5, 0.92),
    wrap: random.scale(0.6, 5),
    contact: lined ? random.range(0.1, 0.45) : random.range(0, 0.2),
    contactReach: lined ? random.scale(0.025, 0.07) : undefined,
    pillShade: random.range(0.1, 0.7),
  };
}
