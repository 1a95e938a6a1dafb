// Writes training scenes to standard output without end, for fit/pool.py to read.
// Usage: streamScenes.ts finder|inspector FIRST_SEED [FOLDER_OF_LABELLED_PHOTOS]
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { PILL_KINDS, type Box } from '../supabase/functions/count-pills/contract';
import { backdropsFrom, loadPhotos, mosaic } from './realPhotos';
import { anyScene } from './render/anyScene';
import { Random } from './render/random';
import { render } from './render/render';
import type { PillLabel } from './render/scene';
import record from './sceneRecord.json';
import { anyBrief, anyPillPixels, REAL_SHARE, type Pupil } from './syllabus';
import { toSharp } from './toSharp';

const { side, maxPills, fields } = record;
/** A pill with more of it covered cannot be seen, and asking for it would teach guessing. */
const HIDDEN = 0.85;

/** What is unknown about a pill, and every row past the last pill, is zero. */
function labelTable(pills: (Box | PillLabel)[]): Uint8Array {
  const table = new Float32Array(maxPills * fields.length);
  pills
    .filter((pill) => !('covered' in pill && pill.covered > HIDDEN))
    .forEach((pill, row) => {
      const { x, y, w, h } = pill;
      const inscribed = (0.4 * Math.min(w, h)) ** 2;
      const [xx, xy, yy] = 'kind' in pill ? pill.ellipse : [inscribed, 0, inscribed];
      const known = 'kind' in pill && {
        // The middle of a covered pill may lie under another, where no second peak has room.
        x: x + pill.shift[0],
        y: y + pill.shift[1],
        size: pill.size,
        covered: pill.covered,
        heaped: Number(pill.heaped),
        kind: PILL_KINDS.indexOf(pill.kind),
      };
      const values: Record<string, number> = { x, y, w, h, xx, xy, yy, ...known };
      table.set(
        fields.map((field) => values[field] ?? 0),
        row * fields.length,
      );
    });
  return new Uint8Array(table.buffer);
}

async function* scenes(pupil: Pupil, firstSeed: number, photoFolder?: string) {
  const photos = photoFolder ? await loadPhotos(photoFolder) : [];
  const backdrops = await backdropsFrom(photos);
  for (let seed = firstSeed; ; seed++) {
    const random = new Random(seed);
    const pillPixels = anyPillPixels(random, pupil);
    const picture =
      photos.length > 0 && random.chance(REAL_SHARE)
        ? await mosaic(random, photos, side, pillPixels)
        : render(anyScene(random, { ...anyBrief(random, pupil, pillPixels), backdrops }));
    const compressed =
      random.chance(0.35) &&
      (await toSharp(picture)
        .jpeg({ quality: random.int(45, 95) })
        .toBuffer());
    const rgb = compressed ? await sharp(compressed).raw().toBuffer() : picture.rgb;
    yield Buffer.concat([rgb, labelTable(picture.pills)]);
  }
}

// One stream runs on each core already.
sharp.concurrency(1);
void pipeline(scenes(process.argv[2] as Pupil, Number(process.argv[3]), process.argv[4]), process.stdout);
