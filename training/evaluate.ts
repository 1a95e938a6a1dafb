import { mkdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import type { CountMode } from '../supabase/functions/count-pills/contract';
import { parseMode } from '../supabase/functions/count-pills/parseMode';
import { asTyped, messageOf, runCommand } from './command';
import { drawMarkers } from './drawMarkers';
import { labelledPhotos } from './labelledPhotos';
import { measures, miscount, type Outcome } from './measures';
import { count } from './nodeCounter';
import { RENDERED_SETS, renderedCase, type Case } from './renderedSets';

const SETS = Object.keys(RENDERED_SETS) as (keyof typeof RENDERED_SETS)[];
const USAGE = `Usage: npm run evaluate -- [--mode MODE] [--draw OUT] FOLDER
       npm run evaluate -- --rendered SCENES_PER_SET [--tidy] [--draw OUT] [${SETS.join('|')}]…`;

async function* photoCases(folders: string[], mode: CountMode): AsyncGenerator<Case> {
  if (folders.length === 0) throw new Error(USAGE);
  for (const { set, path, ...truth } of folders.map(asTyped).flatMap(labelledPhotos)) {
    yield { set, name: `${set} ${parse(path).name}`, mode, jpeg: await readFile(path), truth };
  }
}

async function* renderedCases(names: string[], scenes: number, tidy = false): AsyncGenerator<Case> {
  const sets = SETS.filter((set) => names.length === 0 || names.includes(set));
  if (!Number.isInteger(scenes) || scenes < 1 || sets.length < names.length) throw new Error(USAGE);
  for (const set of sets)
    for (let index = 0; index < scenes; index++) yield renderedCase(set, index, tidy ? 'tidy' : 'any');
}

function printMeasures(title: string, outcomes: Outcome[]): void {
  console.log(`\n${title}`);
  for (const [name, [part, whole]] of Object.entries(measures(outcomes))) {
    if (whole > 0)
      console.log(
        `  ${name.padEnd(24)}${((100 * part) / whole).toFixed(2).padStart(7)}%  ${part} of ${whole}`,
      );
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      mode: { type: 'string' },
      rendered: { type: 'string' },
      tidy: { type: 'boolean' },
      draw: { type: 'string' },
    },
    allowPositionals: true,
  });
  const cases = values.rendered
    ? renderedCases(positionals, Number(values.rendered), values.tidy)
    : photoCases(positionals, parseMode(values.mode));
  const drawings = values.draw && asTyped(values.draw);
  if (drawings) await mkdir(drawings, { recursive: true });

  const bySet = new Map<string, Outcome[]>();
  for await (const { set, name, mode, jpeg, truth } of cases) {
    const reply = await count(jpeg, mode).catch((error: unknown) => {
      throw new Error(`${name}: ${messageOf(error)}`);
    });
    const outcome = { truth, reply };
    bySet.set(set, [...(bySet.get(set) ?? []), outcome]);
    if (miscount(outcome) === 0) continue;
    const flags = [`${reply.doubts.length} to check`, ...reply.warnings].join(', ');
    console.log(`${name}: counted ${reply.detections.length} of ${truth.count}, ${flags}`);
    if (drawings) await drawMarkers(jpeg, outcome, join(drawings, `${name}.jpg`));
  }
  for (const [set, outcomes] of bySet) printMeasures(set, outcomes);
  if (bySet.size > 1) printMeasures('All sets', [...bySet.values()].flat());
});
