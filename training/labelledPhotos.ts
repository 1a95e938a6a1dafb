import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { z } from 'zod';
import type { Box } from '../supabase/functions/count-pills/contract';

const box = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
const labelsFile = z.object({
  images: z.array(
    z.object({ file: z.string(), count: z.int().nonnegative(), items: z.array(box).optional() }),
  ),
});

export interface LabelledPhoto {
  set: string;
  path: string;
  count: number;
  items?: Box[];
}

/** The photos that each `labels.json` in or under a folder lists. The folder that holds one names its set. */
export function labelledPhotos(folder: string): LabelledPhoto[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(
    (file) => basename(file) === 'labels.json',
  );
  if (files.length === 0) throw new Error(`There is no labels.json in or under ${folder}.`);
  return files.sort().flatMap((file) => {
    const path = resolve(folder, file);
    const labels = labelsFile.safeParse(JSON.parse(readFileSync(path, 'utf8')));
    if (!labels.success) throw new Error(`${path}\n${z.prettifyError(labels.error)}`);
    const set = dirname(path);
    return labels.data.images.map(({ file, count, items }) => ({
      set: basename(set),
      path: join(set, file),
      count,
      items,
    }));
  });
}
