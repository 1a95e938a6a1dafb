import type { Camera } from './camera';
import { paint, type Colours } from './canvas';
import { mix, smoothstep, times } from './maths';
import { noise } from './noise';
import { Plane } from './plane';
import type { Tray } from './tray';

/** Mirrors the floor in a shiny tray's walls: dimmed, stretched and rippled copies of pills that must not count. */
export function addWallReflections(light: Colours, covers: Float32Array, camera: Camera, tray: Tray): void {
  const { mirror, wall } = tray.design;
  if (!mirror) return;
  const { width, height, pillPixels } = camera.frame;
  const [red, green, blue] = times(3, (channel) =>
    Plane.from(
      width,
      height,
      (x, y) =>
        mix(mirror.floorGain, mirror.pillGain, covers[y * width + x]) * light[(y * width + x) * 3 + channel],
    ).blurred(mirror.blur * pillPixels),
  );
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const point = camera.groundAt(column, row);
      const beyond = tray.beyond(point[0], point[1]);
      if (beyond <= 0 || beyond >= wall) continue;
      const [x, y] = point;
      const [outX, outY] = tray.outward(x, y);
      const bend = mirror.ripple * (1 + noise(beyond * 1.2 + wall * 20, 0.15 * (x + y)));
      const back = beyond * (1 + mirror.squeeze) + bend;
      const [u, v] = camera.project([x - outX * back, y - outY * back, 0]);
      const cover = mirror.strength * smoothstep(0, 0.15, beyond) * smoothstep(wall, wall * 0.7, beyond);
      paint(light, row * width + column, [red.sample(u, v), green.sample(u, v), blue.sample(u, v)], cover);
    }
  }
}
