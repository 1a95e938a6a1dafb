import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { COUNT_MODES, type CountReply } from '../supabase/functions/count-pills/contract';
import { CountError } from '../supabase/functions/count-pills/countError';
import { parseMode } from '../supabase/functions/count-pills/parseMode';
import { asTyped, messageOf, runCommand } from './command';
import { totalsByKind } from './measures';
import { count } from './nodeCounter';

const USAGE = `Usage: npm run count -- [--mode ${COUNT_MODES.join('|')}] [--json] PHOTO…`;

function summary({ detections, doubts, warnings }: CountReply): string {
  const kinds = Object.entries(totalsByKind(detections)).map(([kind, total]) => `${kind} ${total}`);
  return [`${detections.length} (${kinds.join(', ')})`, `${doubts.length} to check`, ...warnings].join(', ');
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { mode: { type: 'string' }, json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const mode = parseMode(values.mode);
  if (positionals.length === 0) throw new Error(USAGE);
  for (const file of positionals) {
    try {
      const reply = await count(await readFile(asTyped(file)), mode);
      console.log(values.json ? JSON.stringify({ file, ...reply }) : `${file}: ${summary(reply)}`);
    } catch (error) {
      const message = messageOf(error);
      if (values.json)
        console.log(
          JSON.stringify({ file, error: error instanceof CountError ? error.code : 'unreadable', message }),
        );
      else console.error(`${file}: ${message}`);
      process.exitCode = 1;
    }
  }
});
