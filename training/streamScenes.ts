// Writes training scenes to standard output without end, for fit/pool.py to read.
// Usage: streamScenes.ts FIRST_SEED [FOLDER_OF_LABELLED_PHOTOS]
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { PILL_KINDS, type Box } from '../supabase/functions/count-pills/contract';
import { backdropsFrom, loadPhotos, mosaic } from './realPhotos';
import { anyScene, type SceneBrief } from './render/anyScene';
import { Random } from './render/random';
import { render } from './render/render';
import type { PillLabel } from './render/scene';
import record from './sceneRecord.json';
import { toSharp } from './toSharp';

const { side, maxPills, fields } = record;
const REAL_SHARE = 0.14;
const CLUTTERED_SHARE = 0.15;
/** A pill with more of it covered cannot be seen, and asking for it would teach guessing. */
const HIDDEN = 0.85;

/** Mostly the size that the counter rescales pills to, and otherwise any size that its first look may meet. */
function anyPillPixels(random: Random): number {
  const [low, high] = { tiny: [7, 20], usual: [20, 38], large: [38, 130] }[
    random.weighted({ tiny: 10, usual: 74, large: 16 })
  ];
  return random.scale(low, high);
}

function anyBrief(random: Random, pillPixels: number): SceneBrief {
  const room = (side / pillPixels) ** 2;
  const cluttered = random.chance(CLUTTERED_SHARE);
  const filled = random.chance(cluttered ? 0 : 0.5) ? random.range(0.25, 0.95) : random.scale(0.008, 0.3);
  return {
    frame: { width: side, height: side, pillPixels },
    contents: random.weighted({ tablets: 31, halves: 23, capsules: 26, mixed: 20 }),
    setting: cluttered ? 'cluttered' : 'any',
    count: random.chance(cluttered ? 0.45 : 0.05) ? 0 : Math.min(maxPills, Math.ceil(room * filled)),
    whole: random.chance(pillPixels < 20 ? 0.6 : 0.12),
  };
}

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
        size: pill.size,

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

async function* scenes(firstSeed: number, photoFolder?: string) {
  const photos = photoFolder ? await loadPhotos(photoFolder) : [];
  const backdrops = await backdropsFrom(photos);
  for (let seed = firstSeed; ; seed++) {
    const random = new Random(seed);
    const pillPixels = anyPillPixels(random);
    const picture =
      photos.length > 0 && random.chance(REAL_SHARE)
        ? await mosaic(random, photos, side, pillPixels)
        : render(anyScene(random, { ...anyBrief(random, pillPixels), backdrops }));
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
void pipeline(scenes(Number(process.argv[2]), process.argv[3]), process.stdout);
