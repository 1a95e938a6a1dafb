import type { Camera } from './camera';
import type { Canvas, Colours } from './canvas';
import type { Lamp } from './lighting';
import { clamp, scaled } from './maths';
import { Plane } from './plane';
import type { Scene } from './scene';

/** The height under which each pixel is in a lamp's shadow, from one sweep away from the lamp. */
function shadowHeights(heights: Plane, camera: Camera, { direction, spread }: Lamp): Plane {
  const { width, height, pillPixels } = camera.frame;
  const [lampX, lampY] = camera.project(scaled(direction, 1 / direction[2]));
  const byColumn = { count: width, stride: 1, toLamp: lampX - width / 2 };
  const byRow = { count: height, stride: width, toLamp: lampY - height / 2 };
  const [major, minor] =
    Math.abs(byColumn.toLamp) > Math.abs(byRow.toLamp) ? [byColumn, byRow] : [byRow, byColumn];
  const fall = 1 / (Math.abs(major.toLamp) + 1e-6);
  const drift = Math.abs(minor.toLamp) * fall;
  const ahead = Math.sign(major.toLamp) * major.stride;
  const aside = Math.sign(minor.toLamp) * minor.stride;

  const ceiling = heights.values.slice();
  for (let step = 1; step < major.count; step++) {
    const line = (ahead > 0 ? major.count - 1 - step : step) * major.stride;
    for (let across = 1; across < minor.count - 1; across++) {
      const at = line + across * minor.stride;
      const cast = ceiling[at + ahead] * (1 - drift) + ceiling[at + ahead + aside] * drift - fall;
      if (cast > ceiling[at]) ceiling[at] = cast;
    }
  }
  const plane = new Plane(width, height);
  plane.values.set(ceiling);
  return plane.blurred(spread * 0.35 * pillPixels);
}

/** Joins room light and lamp light into one picture, each less what the bodies keep off. */
export function withShadows(
  { ground, covers, roomLit, lampLit, heights }: Canvas,
  { camera, lighting }: Scene,
): Colours {
  const { ambient, contact, contactReach = 0.2, pillShade, lamps } = lighting;
  const nearby = heights.blurred(contactReach * camera.frame.pillPixels).values;
  const casts = lamps.map((lamp) => ({
    share: lamp.share,
    hardness: 1 / (0.06 + 0.4 * lamp.spread),
    ceiling: shadowHeights(heights, camera, lamp).values,
  }));
  const roomKeptOff = (pixel: number, height: number) => contact * clamp((nearby[pixel] - height) * 5);
  function lampsKeptOff(pixel: number, height: number): number {
    let sum = 0;
    for (const cast of casts)
      sum += cast.share * clamp((cast.ceiling[pixel] - height - 0.004) * cast.hardness);
    return sum;
  }

  const light = new Float32Array(ground.length);
  for (let pixel = 0; pixel < covers.length; pixel++) {
    const top = heights.values[pixel] / (covers[pixel] + 1e-6);
    const onGround =
      (1 - covers[pixel]) * (1 - ambient * roomKeptOff(pixel, 0) - (1 - ambient) * lampsKeptOff(pixel, 0));
    const room = ambient * (1 - pillShade * roomKeptOff(pixel, top));
    const direct = (1 - ambient) * (1 - pillShade * lampsKeptOff(pixel, top));
    for (let at = pixel * 3; at < pixel * 3 + 3; at++)
      light[at] = ground[at] * onGround + roomLit[at] * room + lampLit[at] * direct;
  }
  return light;
}
