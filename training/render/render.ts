import type { Body } from './body';
import type { Camera } from './camera';
import { bareGround } from './canvas';
import { boundsOf, drawBody, drawReflection } from './drawBody';
import { develop } from './exposure';
import { length, moved } from './maths';
import type { Picture, PillLabel, Scene } from './scene';
import { withShadows } from './shadows';
import { visibilities, type Visibility } from './visibility';
import { addWallReflections } from './wallReflections';

function labelOf(body: Body, camera: Camera, visibility: Visibility): PillLabel[] {
  if (!body.pill) return [];
  const { left, top, right, bottom } = boundsOf(body, camera);
  const [x, y] = camera.project(body.position);
  const ellipse: PillLabel['ellipse'] = [0, 0, 0];
  let squaredZoom = 0;
  body.attitude.forEach((axis, index) => {
    const half = body.solid.halfSize[index];
    const [endX, endY] = camera.project(moved(body.position, axis, half));
    const [dx, dy] = [endX - x, endY - y];
    ellipse[0] += dx * dx;
    ellipse[1] += dx * dy;
    ellipse[2] += dy * dy;
    // However three perpendicular unit vectors are turned, the squares of their projections add up to 2.
    squaredZoom += (dx * dx + dy * dy) / (2 * half * half);
  });
  const size = body.pill.size * Math.sqrt(squaredZoom);
  return [{ x, y, w: right - left, h: bottom - top, kind: body.pill.kind, size, ellipse, ...visibility }];
}

export function render(scene: Scene): Picture {
  const { camera, desk, tray } = scene;
  const { width, height, pillPixels } = camera.frame;
  const canvas = bareGround(camera, tray?.on(desk, 0.7 / pillPixels) ?? desk);

  const fromEye = ({ position }: Body) => length(position[0] - camera.eye[0], position[1] - camera.eye[1]);
  const backToFront = [...scene.bodies].sort((a, b) => a.layer - b.layer || fromEye(b) - fromEye(a));
  if (scene.polish > 0) for (const body of backToFront) drawReflection(canvas, scene, body);
  const drawn = backToFront.map((body, index) => drawBody(canvas, scene, body, index));
  const seen = visibilities(drawn, canvas.owners, width);

  const light = withShadows(canvas, scene);
  if (tray) addWallReflections(light, canvas.covers, camera, tray);
  return {
    width,
    height,
    rgb: develop(light, camera.frame, scene.exposure),
    pills: backToFront.flatMap((body, index) =>
      drawn[index].length > 0 ? labelOf(body, camera, seen[index]) : [],
    ),
  };
}
