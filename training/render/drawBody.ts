import type { Body } from './body';
import type { Camera } from './camera';
import { colourAt, paint, type Canvas } from './canvas';
import { blend } from './colour';
import { moved, rotate, unit, unrotate, type Vec3 } from './maths';
import type { Scene } from './scene';
import { shade, type Shade } from './shading';
import type { Solid } from './solid';

const mirrored = (point: Vec3): Vec3 => [point[0], point[1], -point[2]];
const unchanged = (point: Vec3) => point;

/** The box that a body takes up in the picture. */
export function boundsOf({ solid, attitude, position }: Body, camera: Camera, seen = unchanged) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of solid.hull) {
    const pixel = camera.project(seen(moved(position, rotate(attitude, moved(point, solid.centre, -1)))));
    bounds.left = Math.min(bounds.left, pixel[0]);
    bounds.right = Math.max(bounds.right, pixel[0]);
    bounds.top = Math.min(bounds.top, pixel[1]);
    bounds.bottom = Math.max(bounds.bottom, pixel[1]);
  }
  return bounds;
}

/** Where a ray first meets a solid, found by stepping as far as the distance to its surface allows. */
function trace(solid: Solid, from: Vec3, along: Vec3, tolerance: number): Vec3 | undefined {
  let near = 0;
  let far = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const middle = (solid.centre[axis] - from[axis]) / along[axis];
    // A broken face may stand proud of the box along x.
    const half = (solid.halfSize[axis] + (axis === 0 ? 0.15 : 0)) / Math.abs(along[axis]);
    if (middle - half > near) near = middle - half;
    if (middle + half < far) far = middle + half;
  }
  for (let steps = 0; steps < 48 && near < far; steps++) {
    const distance = solid.distance(
      from[0] + along[0] * near,
      from[1] + along[1] * near,
      from[2] + along[2] * near,
    );
    if (distance < tolerance) return moved(from, along, near);
    near += Math.max(distance * 0.9, tolerance * 2);
  }
  return undefined;
}

const between = (a: Shade | undefined, b: Shade | undefined): Shade | undefined =>
  a && b
    ? {
        roomLit: blend(a.roomLit, b.roomLit, 0.5),
        lampLit: blend(a.lampLit, b.lampLit, 0.5),
        height: a.height,
      }
    : (a ?? b);

/** Calls `put` for each pixel that a body, as `seen`, touches. */
function rasterise(
  canvas: Canvas,
  { camera, lighting }: Scene,
  body: Body,
  seen: (point: Vec3) => Vec3,
  put: (pixel: number, shade: Shade, cover: number) => void,
): void {
  const { width, height, pillPixels } = camera.frame;
  const { left, top, right, bottom } = boundsOf(body, camera, seen);
  const slack = 0.035 * Math.max(right - left, bottom - top);
  const eye = moved(body.solid.centre, unrotate(body.attitude, moved(seen(camera.eye), body.position, -1)));
  const sample = (x: number, y: number, pixel: number) => {
    const ray = seen(unit(camera.ray(x, y)));
    const point = trace(body.solid, eye, unrotate(body.attitude, ray), 0.1 / pillPixels);
    return point && shade(body, point, ray, colourAt(canvas.ground, pixel), lighting);
  };
  for (let y = Math.max(0, Math.floor(top - slack)); y < Math.min(height, bottom + slack); y++) {
    for (let x = Math.max(0, Math.floor(left - slack)); x < Math.min(width, right + slack); x++) {
      const pixel = y * width + x;
      const a = sample(x + 0.15, y + 0.3, pixel);
      const b = sample(x + 0.85, y + 0.7, pixel);
      // Only a pixel on the outline is worth two more rays.
      const onOutline = !a !== !b;
      const c = onOutline ? sample(x + 0.7, y + 0.15, pixel) : undefined;
      const d = onOutline ? sample(x + 0.3, y + 0.85, pixel) : undefined;
      const mean = between(between(a, b), between(c, d));
      if (mean) put(pixel, mean, onOutline ? (1 + (c ? 1 : 0) + (d ? 1 : 0)) / 4 : 1);
    }
  }
}

/** Draws a body over whatever is there, and returns the pixels that it took. */
export function drawBody(canvas: Canvas, scene: Scene, body: Body, owner: number): number[] {
  const heights = canvas.heights.values;
  const taken: number[] = [];
  rasterise(canvas, scene, body, unchanged, (pixel, light, share) => {
    paint(canvas.roomLit, pixel, light.roomLit, share);
    paint(canvas.lampLit, pixel, light.lampLit, share);
    canvas.covers[pixel] += (1 - canvas.covers[pixel]) * share;
    heights[pixel] += (light.height - heights[pixel]) * share;
    if (share > 0.5) {
      canvas.owners[pixel] = owner;
      taken.push(pixel);
    }
  });
  return taken;
}

/** Draws a body's reflection in a polished ground. */
export function drawReflection(canvas: Canvas, scene: Scene, body: Body): void {
  rasterise(canvas, scene, body, mirrored, (pixel, light, share) =>
    paint(canvas.ground, pixel, light.roomLit, share * scene.polish),
  );
}
