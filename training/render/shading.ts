import type { Body } from './body';
import type { Colour } from './colour';
import type { Lighting } from './lighting';
import { clamp, dot, mix, moved, rotate, scaled, smoothstep, unit, type Vec3 } from './maths';
import { noise } from './noise';

export interface Shade {
  roomLit: Colour;
  lampLit: Colour;
  height: number;
}

const STAMP_STEP = 0.02;

/** The light that leaves a point of a body, given in its own coordinates, back along `ray`. */
export function shade(body: Body, point: Vec3, ray: Vec3, ground: Colour, lighting: Lighting): Shade {
  const { solid, coat, attitude } = body;
  let ownNormal = solid.normal(point, 0.008);
  let colour: Colour;
  let gloss = coat.gloss;
  if (coat.core && ownNormal[0] > 0.3 && solid.beyondCut(point[0], point[1], point[2]) > -0.012) {
    colour = coat.core;
    gloss = 0;
  } else {
    colour = coat.colourAt(point);
    if (coat.stamp && ownNormal[2] > 0.5) {
      const depth = coat.stamp(point[0], point[1]);
      const slopeX = coat.stamp(point[0] + STAMP_STEP, point[1]) - depth;
      const slopeY = coat.stamp(point[0], point[1] + STAMP_STEP) - depth;
      ownNormal = unit(moved(ownNormal, [slopeX, slopeY, 0]));
      colour = scaled(colour, 1 - 0.25 * depth);
    }
  }

  const normal = rotate(attitude, ownNormal);
  const facing = clamp(-dot(normal, ray));
  const mirrored = moved(ray, normal, 2 * facing);
  if (coat.metal)
    colour = scaled(colour, 1 + 0.85 * noise(mirrored[0] * 3 + 0.4 * point[0], mirrored[1] * 3 + 9));
  if (coat.clarity)
    colour = throughGel(colour, ground, coat.clarity, facing, normal, lighting.lamps[0].direction);

  const wrap = coat.clarity ? 3 : lighting.wrap;
  let diffuse = 0;
  let highlight = 0;
  for (const { direction, share, spread } of lighting.lamps) {
    diffuse += (share * Math.max(0, dot(normal, direction) + wrap)) / (direction[2] + wrap);
    const width = 0.015 + 0.12 * spread + 0.25 * Math.max(0, 0.4 - gloss);
    highlight += share * gloss * 2 * smoothstep(1 - width, 1 - width / 3, dot(mirrored, direction));
  }
  // A surface that faces sideways sees less of the room and more of the ground.
  const sideways = clamp((1 - normal[2]) * (0.75 / (1 + wrap)));
  const grazing = 1 - facing;
  const sheen = gloss * (0.015 + 0.2 * grazing * grazing * grazing);
  return {
    roomLit: [
      colour[0] * mix(1, ground[0] * 0.7, sideways) + sheen,
      colour[1] * mix(1, ground[1] * 0.7, sideways) + sheen,
      colour[2] * mix(1, ground[2] * 0.7, sideways) + sheen,
    ],
    lampLit: moved([highlight, highlight, highlight], colour, diffuse),
    height: body.position[2] + rotate(attitude, moved(point, solid.centre, -1))[2],
  };
}

/** A softgel shows the ground through its tint, with a dark rim and a glow on the side away from the lamp. */
function throughGel(
  tint: Colour,
  ground: Colour,
  clarity: number,
  facing: number,
  normal: Vec3,
  lamp: Vec3,
): Colour {
  const glow = smoothstep(0, 0.45, -normal[0] * lamp[0] - normal[1] * lamp[1]) * facing;
  const rim = mix(0.3, 1, smoothstep(0.2, 0.75, facing));
  const channel = (index: number) => tint[index] * (mix(0.6, ground[index], clarity) * rim + 0.5 * glow);
  return [channel(0), channel(1), channel(2)];
}
