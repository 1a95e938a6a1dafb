import { moved, roundedOverlap, smoothstep, times, unit, type Vec3 } from './maths';
import { noise } from './noise';
import type { Outline } from './outline';

export interface Form {
  outline: Outline;
  halfHeight: number;
  /** How far each face falls from its middle to its rim. Negative makes a dimple. */
  dome: number;
  /** The radius of the rim. At the half width it makes a capsule or a ball. */
  edge: number;
  /** A groove across the faces. `notch` cuts it into the sides too. */
  score?: { width: number; depth: number; notch: number; crossed: boolean; bothFaces: boolean };
  /** How much thinner a capsule's body is than its cap. */
  step?: number;
  /** The wall left when the inside is taken out from above, as in an upturned cap. */
  wall?: number;
  /** Keeps only the part before x = `at`. */
  cut?: { at: number; slant: number; lean: number; roughness: number; seed: number };
}

const RING = 24;

/** A pill or a piece of clutter, as a signed distance in its own coordinates. */
export class Solid {
  readonly centre: Vec3;
  readonly halfSize: Vec3;
  /** Points on the surface, enough to rest it on the ground and to bound it in the picture. */
  readonly hull: Vec3[];
  private readonly form: Form;

  constructor({ outline, halfHeight, dome, edge, score, step, wall, cut }: Form) {
    // Every form gets the same keys in the same order, which keeps `distance` on the engine's fast path.
    this.form = { outline, halfHeight, dome, edge, score, step, wall, cut };
    const end = cut?.at ?? outline.halfLength;
    this.centre = [(end - outline.halfLength) / 2, 0, 0];
    this.halfSize = [(end + outline.halfLength) / 2, outline.halfWidth, halfHeight - Math.min(dome, 0)];
    this.hull = wall
      ? new Solid({ ...this.form, wall: undefined }).hull
      : [-1.45, -1, -0.75, -0.55, -0.3, 0, 0.3, 0.55, 0.75, 1, 1.45].flatMap((latitude) =>
          times(RING, (index) => this.surfaceToward(latitude, (2 * Math.PI * index) / RING)),
        );
  }

  distance(x: number, y: number, z: number): number {
    const { outline, halfHeight, dome, edge, score, step, wall, cut } = this.form;
    let side = outline.distance(x, y);
    let face = Math.abs(z) - halfHeight;
    if (dome !== 0) {
      const along = Math.max(Math.abs(x) - outline.ridge, 0) / (outline.halfLength - outline.ridge);
      const across = y / outline.halfWidth;
      face += dome * (along * along + across * across);
    }
    if (score) {
      const groove = 1 - (score.crossed ? Math.min(Math.abs(x), Math.abs(y)) : Math.abs(x)) / score.width;
      if (groove > 0) {
        if (z > 0 || score.bothFaces) face += groove * score.depth;
        side += groove * score.notch;
      }
    }
    let distance = roundedOverlap(side, face, edge);
    if (step) distance += step * smoothstep(0.02, 0.05, x);
    if (wall) distance = Math.max(distance, Math.min(-side - wall, z + halfHeight - wall));
    return cut ? Math.max(distance, this.beyondCut(x, y, z)) : distance;
  }

  normal(point: Vec3, step: number): Vec3 {
    const x = point[0];
    const y = point[1];
    const z = point[2];
    const here = this.distance(x, y, z);
    return unit([
      this.distance(x + step, y, z) - here,
      this.distance(x, y + step, z) - here,
      this.distance(x, y, z + step) - here,
    ]);
  }

  /** Zero on the broken face and negative within the piece. */
  beyondCut(x: number, y: number, z: number): number {
    const { cut } = this.form;
    if (!cut) return -Infinity;
    const bumps = noise(y * 6 + cut.seed, z * 6) + 0.4 * noise(y * 17, z * 17 + cut.seed);
    return x - cut.at + y * cut.slant + z * cut.lean + cut.roughness * bumps;
  }

  private surfaceToward(latitude: number, longitude: number): Vec3 {
    const direction: Vec3 = [
      this.halfSize[0] * Math.cos(latitude) * Math.cos(longitude),
      this.halfSize[1] * Math.cos(latitude) * Math.sin(longitude),
      this.halfSize[2] * Math.sin(latitude),
    ];
    let reach = 1;
    for (let stride = 0.4; stride > 0.002; stride /= 2) {
      const point = moved(this.centre, direction, reach);
      reach += this.distance(point[0], point[1], point[2]) < 0 ? stride : -stride;
    }
    return moved(this.centre, direction, reach);
  }
}
