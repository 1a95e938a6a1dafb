import type { Photo } from '../photo/decodeJpeg.ts';
import type { Arena } from './arena.ts';
import { FeatureMap } from './featureMap.ts';
import { kernel } from './kernel.ts';

/**
 * A stretch of the photo along one axis, resized to `pixels`. It runs backwards to mirror the photo.
 * Beyond the photo's edge, the edge is repeated.
 */
export interface Span {
  from: number;
  to: number;
  pixels: number;
}

/** A part of the photo as the network is shown it. */
export interface View {
  x: Span;
  y: Span;
}

/** The network halves its input five times, and the kernel needs four cells in a row. */
const PIXEL_STEP = 32;
const FEWEST_PIXELS = 4 * PIXEL_STEP;

/** The span nearest to a zoom that the network can take. */
export function span(from: number, to: number, zoom: number): Span {
  const steps = Math.round((Math.abs(to - from) * zoom) / PIXEL_STEP);
  return { from, to, pixels: Math.max(FEWEST_PIXELS, steps * PIXEL_STEP) };
}

/** Photo pixels to a pixel of the view; negative in a mirrored one. */
export const pitchOf = ({ from, to, pixels }: Span) => (to - from) / pixels;

/** A tent filter for each output pixel. Indices count from `start`. */
function storeTaps(arena: Arena, along: Span, limit: number) {
  const pitch = pitchOf(along);
  const start = Math.max(0, Math.min(along.from, along.to));
  const length = Math.min(limit, Math.max(along.from, along.to)) - start;
  const radius = Math.max(1, 0.85 * Math.abs(pitch));
  const count = Math.ceil(2 * radius);
  const indices = new Uint32Array(along.pixels * count * 2);
  const shares = new Float32Array(indices.buffer);
  for (let pixel = 0; pixel < along.pixels; pixel++) {
    const middle = along.from - start + (pixel + 0.5) * pitch - 0.5;
    const first = Math.floor(middle - radius) + 1;
    const at = pixel * count * 2;
    let total = 0;
    for (let tap = 0; tap < count; tap++) {
      indices[at + tap * 2] = Math.min(length - 1, Math.max(0, first + tap));
      total += shares[at + tap * 2 + 1] = Math.max(0, radius - Math.abs(first + tap - middle));
    }
    for (let tap = 0; tap < count; tap++) shares[at + tap * 2 + 1] /= total;
  }
  return { address: arena.store(indices), count, start, length };
}

export function inputFor(arena: Arena, photo: Photo, view: View, fractionBits: number): FeatureMap {
  // Training shows the network a grey level as (level - 128) / 64.
  const gain = 2 ** fractionBits / 64;
  const input = new FeatureMap(arena, view.x.pixels, view.y.pixels, 4);
  const columns = storeTaps(arena, view.x, photo.width);
  const rows = storeTaps(arena, view.y, photo.height);
  const rowBytes = photo.width * 4;
  const pixels = arena.store(
    photo.data.subarray(rows.start * rowBytes, (rows.start + rows.length) * rowBytes),
  );
  const line = arena.allocate((Math.max(columns.length, input.width) + 3) * 8);
  for (let y = 0; y < input.height; y++) {
    kernel.resampleRow(
      pixels + columns.start * 4,
      rowBytes,
      columns.length,
      line,
      rows.address + y * rows.count * 8,
      rows.count,
      columns.address,
      columns.count,
      gain,
      input.addressOf(0, y),
      input.width,
    );
  }
  for (let y = 0; y < input.height; y++) {
    kernel.reliefRow(input.addressOf(0, 0), input.rowBytes, input.width, input.height, y, gain, line);
  }
  for (const scratch of [columns.address, rows.address, pixels, line]) arena.free(scratch);
  return input;
}
