import sharp from 'sharp';
import type { Box } from '../supabase/functions/count-pills/contract';
import { labelledPhotos } from './labelledPhotos';
import { GAMMA } from './render/colour';
import type { Material } from './render/materials';
import { cyclic, times } from './render/maths';
import { scatter } from './render/noise';
import { Plane } from './render/plane';
import type { Random } from './render/random';
import type { Picture } from './render/scene';
import { toSharp } from './toSharp';

/** A real photo has boxes alone: nobody labelled its pills' kinds or shapes. */
export type Photo = Picture<Box>;

export function loadPhotos(folder: string): Promise<Photo[]> {
  const boxed = labelledPhotos(folder).flatMap(({ path, items }) => (items?.length ? [{ path, items }] : []));
  return Promise.all(
    boxed.map(async ({ path, items }) => {
      const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, rgb: data, pills: items };
    }),
  );
}

/** A box round a pill that lies askew is about this much larger than the pill. */
const BOX_SLACK = 1.2;

const pillPixelsOf = ({ pills }: Photo) =>
  pills.reduce((sum, { w, h }) => sum + Math.sqrt(w * h), 0) / pills.length / BOX_SLACK;

async function zoomed(photo: Photo, zoom: number): Promise<Photo> {
  const [width, height] = [Math.round(photo.width * zoom), Math.round(photo.height * zoom)];
  const [zoomX, zoomY] = [width / photo.width, height / photo.height];
  return {
    width,
    height,
    rgb: await toSharp(photo).resize(width, height, { fit: 'fill' }).raw().toBuffer(),
    pills: photo.pills.map(({ x, y, w, h }) => ({ x: x * zoomX, y: y * zoomY, w: w * zoomX, h: h * zoomY })),
  };
}

/** A square filled with real photos side by side, each scaled so that its pills are about `pillPixels` across. */
export async function mosaic(
  random: Random,
  photos: Photo[],
  side: number,
  pillPixels: number,
): Promise<Photo> {
  const square: Photo = { width: side, height: side, rgb: new Uint8Array(side * side * 3), pills: [] };
  for (let top = 0, rowHeight = 0; top < side; top += rowHeight, rowHeight = 0) {
    for (let left = 0; left < side;) {
      // Most photos show one pill, so the fuller of two is taken.
      const [source] = times(2, () => random.pick(photos)).sort((a, b) => b.pills.length - a.pills.length);
      const photo = await zoomed(source, Math.min(2.5, pillPixels / pillPixelsOf(source)));
      const [width, height] = [Math.min(photo.width, side - left), Math.min(photo.height, side - top)];
      const [fromX, fromY] = [random.int(0, photo.width - width), random.int(0, photo.height - height)];
      for (let row = 0; row < height; row++) {
        const start = ((fromY + row) * photo.width + fromX) * 3;
        square.rgb.set(photo.rgb.subarray(start, start + width * 3), ((top + row) * side + left) * 3);
      }
      for (const pill of photo.pills) {
        const [x, y] = [pill.x - fromX, pill.y - fromY];
        if (x >= 0 && x < width && y >= 0 && y < height)
          square.pills.push({ ...pill, x: left + x, y: top + y });
      }
      left += width;
      rowHeight = Math.max(rowHeight, height);
    }
  }
  return square;
}

/** Paints over a box with a blend of what lies on its four sides. */
function erase(plane: Plane, { x, y, w, h }: Box): void {
  const [left, right, top, bottom] = [x - 0.65 * w, x + 0.65 * w, y - 0.65 * h, y + 0.65 * h].map(Math.round);
  for (let row = Math.max(0, top + 1); row < Math.min(plane.height, bottom); row++) {
    for (let column = Math.max(0, left + 1); column < Math.min(plane.width, right); column++) {
      const [l, r, t, b] = [1 / (column - left), 1 / (right - column), 1 / (row - top), 1 / (bottom - row)];
      const sum =
        l * plane.sample(left, row) +
        r * plane.sample(right, row) +
        t * plane.sample(column, top) +
        b * plane.sample(column, bottom);
      plane.values[row * plane.width + column] = sum / (l + r + t + b);
    }
  }
}

/** The spread of grey levels under which a photo shows little but bare paper. */
const BUSY = 35;

/** Real hands and desks with their pills painted out, as grounds for rendered pills. */
export async function backdropsFrom(photos: Photo[]): Promise<((random: Random) => Material)[]> {
  const backdrops = [];
  for (const source of photos) {
    const photo = await zoomed(source, 0.6);
    const { width, height, rgb } = photo;
    // A prime number of samples keeps them from lining up in one column or channel.
    const some = times(5003, (index) => rgb[Math.floor((index * rgb.length) / 5003)]);
    const mean = some.reduce((sum, level) => sum + level, 0) / some.length;
    if (some.reduce((sum, level) => sum + (level - mean) ** 2, 0) / some.length < BUSY ** 2) continue;
    const [red, green, blue] = times(3, (channel) => {
      const plane = Plane.from(width, height, (x, y) => (rgb[(y * width + x) * 3 + channel] / 255) ** GAMMA);
      for (const pill of photo.pills) erase(plane, pill);
      return plane;
    });
    const mirrorTiled: Material = (x, y) => {
      const u = 2 * width * Math.abs(cyclic(x / 2));
      const v = 2 * height * Math.abs(cyclic((y * width) / height / 2));
      return [red.sample(u, v), green.sample(u, v), blue.sample(u, v)];
    };
    backdrops.push((random: Random) => scatter(random, mirrorTiled, random.scale(6, 24)));
  }
  return backdrops;
}
