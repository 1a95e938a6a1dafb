import { blend, grey, type Colour } from './colour';
import type { Material } from './materials';
import { clamp, roundedBox, scaled, smoothstep } from './maths';
import { noise } from './noise';

export interface TrayDesign {
  x: number;
  y: number;
  angle: number;
  halfX: number;
  halfY: number;
  corner: number;
  floor: Material;
  /** The width of the sloping wall as seen from above. A sheet of paper has next to none. */
  wall: number;
  rim: number;
  colour: Colour;
  /** Under 1 for clear plastic. */
  opacity: number;
  /** The strength of the light and dark streaks on the wall and the rim. */
  shine: number;
  /** The width of the channel along one side that counted pills are swept into, or 0. */
  chute: number;
  /** How the wall mirrors what lies near it. */
  mirror?: {
    strength: number;
    /** How bright pills are in it, and how bright the floor between them. */
    pillGain: number;
    floorGain: number;
    squeeze: number;
    ripple: number;
    blur: number;
  };
}

/** A tray, dish, box or sheet on a desk. It is painted flat on the ground, its walls shaded to look raised. */
export class Tray {
  private readonly cos: number;
  private readonly sin: number;

  constructor(readonly design: TrayDesign) {
    this.cos = Math.cos(design.angle);
    this.sin = Math.sin(design.angle);
  }

  /** The distance beyond the floor's edge; negative on the floor. */
  beyond(x: number, y: number): number {
    const { halfX, halfY, corner } = this.design;
    return roundedBox(this.along(x, y), this.across(x, y), halfX, halfY, corner);
  }

  /** The direction away from the floor. */
  outward(x: number, y: number): [number, number] {
    const here = this.beyond(x, y);
    return [(this.beyond(x + 0.01, y) - here) * 100, (this.beyond(x, y + 0.01) - here) * 100];
  }

  /** `pixel` is a pixel's width on the ground, over which edges are softened. */
  on(desk: Material, pixel: number): Material {
    const { floor, wall, rim, opacity } = this.design;
    return (x, y) => {
      const beyond = this.beyond(x, y);
      if (beyond < -pixel) return scaled(floor(x, y), 1 - 0.25 * smoothstep(-0.7 * wall, 0, beyond));
      const outside = beyond - wall - rim;
      const around = scaled(
        this.withChute(desk(x, y), x, y),
        1 - 0.5 * opacity * smoothstep(0.6 * wall, 0, outside),
      );
      if (outside > pixel) return around;
      const side = blend(around, this.wallColour(x, y, beyond), opacity * smoothstep(pixel, -pixel, outside));
      return beyond > pixel
        ? side
        : blend(scaled(floor(x, y), 0.75), side, smoothstep(-pixel, pixel, beyond));
    };
  }

  private wallColour(x: number, y: number, beyond: number): Colour {
    const { wall, rim, colour, shine, halfX } = this.design;
    const outward = this.outward(x, y);
    const onRim = smoothstep(wall - 0.04, wall + 0.04, beyond);
    const slope = 0.72 + 0.2 * outward[0] + 0.16 * outward[1];
    const crest = 1.25 - 0.9 * Math.abs((beyond - wall) / rim - 0.5);
    const streak = noise(
      beyond * (2.5 + 5 * onRim) + halfX * 9,
      outward[0] + 1.7 * outward[1] + 0.12 * (x + y),
    );
    const lit = scaled(colour, Math.max(0.03, (slope + (crest - slope) * onRim) * (1 + shine * streak)));
    return blend(lit, grey(1.1), shine * smoothstep(0.75 - 0.4 * onRim, 0.9, streak));
  }

  private withChute(desk: Colour, x: number, y: number): Colour {
    const { chute, halfX, halfY, wall, rim, colour, shine, opacity } = this.design;
    if (chute === 0) return desk;
    const offset = this.along(x, y) + halfX + wall + rim + chute / 2;
    const beyond = roundedBox(
      offset,
      this.across(x, y),
      chute / 2,
      halfY + wall,
      Math.min(chute * 0.4, halfY),
    );
    const curve = clamp((2 * offset) / chute, -1, 1);
    const trough = scaled(
      colour,
      0.55 + 0.4 * curve * curve + 0.2 * curve + 0.4 * smoothstep(-0.2, -0.1, beyond),
    );
    const glint = blend(trough, grey(1), shine * smoothstep(0.14, 0, Math.abs(curve - 0.4)));
    return blend(
      scaled(desk, 1 - 0.4 * smoothstep(0.5, 0, beyond)),
      glint,
      opacity * smoothstep(0.02, -0.02, beyond),
    );
  }

  private along(x: number, y: number): number {
    return (x - this.design.x) * this.cos + (y - this.design.y) * this.sin;
  }

  private across(x: number, y: number): number {
    return (y - this.design.y) * this.cos - (x - this.design.x) * this.sin;
  }
}
