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
const REAL_SHARE = 0.13;
/** A pill with more of it covered cannot be seen, and asking for it would teach guessing. */
const HIDDEN = 0.85;

/** Mostly the size that the counter rescales pills to, and otherwise any size that its first look may meet. */
function anyPillPixels(random: Random): number {
  const [low, high] = { tiny: [8, 21], usual: [21, 42], large: [42, 130] }[
    random.weighted({ tiny: 9, usual: 80, large: 11 })
  ];
  return random.scale(low, high);
}

const SETTING_SHARES = { any: 33, tidy: 9, jostled: 13, heaped: 8, strewn: 16, cluttered: 16, office: 5 };
const CROWDED_CHANCES = {
  any: 0.55,
  tidy: 0.55,
  jostled: 0.8,
  heaped: 1,
  strewn: 0,
  cluttered: 0,
  office: 0,
};

function anyBrief(random: Random, usualPixels: number): SceneBrief {
  const setting = random.weighted(SETTING_SHARES);
  const cluttered = setting === 'cluttered';
  const empty = random.chance(cluttered ? 0.5 : 0.07);
  // With no pill to go by, the counter zooms until a letter or a screw is the size of one. Beyond this
  // range, so are bottle caps and crumbs, and refusing those would teach it to refuse a lone tablet.
  const pillPixels = empty ? random.scale(17, 110) : usualPixels;
  const room = (side / pillPixels) ** 2;
  const crowded = random.chance(CROWDED_CHANCES[setting]);
  const filled = crowded ? random.range(0.25, 0.95) : random.scale(0.015, setting === 'strewn' ? 0.12 : 0.3);
  return {
    frame: { width: side, height: side, pillPixels },
    contents: random.weighted(
      setting === 'any' || setting === 'tidy'
        ? { tablets: 22, halves: 46, capsules: 20, mixed: 12 }
        : { tablets: 42, halves: 19, capsules: 24, mixed: 15 },
    ),
    setting,
    count: empty ? 0 : Math.min(maxPills, Math.ceil(room * filled)),
    whole: random.chance(pillPixels < 20 ? 0.6 : 0.2),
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
