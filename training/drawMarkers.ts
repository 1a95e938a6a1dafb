import sharp from 'sharp';
import type { Box } from '../supabase/functions/count-pills/contract';
import type { Outcome } from './measures';

const KIND_COLOURS = { whole: 'red', half: 'lime', capsule: 'blue' };

const outline = ({ x, y, w, h }: Box, colour: string, width: number) =>
  `<rect x="${x - w / 2}" y="${y - h / 2}" width="${w}" height="${h}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** The photo with its labels as thin boxes, the counter's markers as dots and its doubts as thick boxes. */
export async function drawMarkers(jpeg: Uint8Array, { truth, reply }: Outcome, path: string): Promise<void> {
  const photo = sharp(jpeg).autoOrient();
  const { width, height } = (await photo.metadata()).autoOrient;
  const shapes = [
    ...(truth.items ?? []).map((item) => outline(item, 'cyan', 0.6)),
    ...reply.doubts.map((doubt) => outline(doubt, 'orange', 3)),
    ...reply.detections.map(
      ({ x, y, kind }) => `<circle cx="${x}" cy="${y}" r="4" fill="${KIND_COLOURS[kind]}"/>`,
    ),
  ];
  await photo
    .composite([{ input: Buffer.from(`<svg width="${width}" height="${height}">${shapes.join('')}</svg>`) }])
    .toFile(path);
}
