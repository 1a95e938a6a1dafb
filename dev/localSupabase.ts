import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import { startPorts } from './ports';

const stackSchema = z.object({
  API_URL: z.url(),
  DB_URL: z.string(),
  ANON_KEY: z.string(),
  /** The official CLI delivers mail to a viewer. */
  INBUCKET_URL: z.url().optional(),
  /** The light build writes mail to its log. */
  mailLog: z.string().optional(),
});
type Stack = z.infer<typeof stackSchema>;

const workdir = (port: number) => `.cache/supabase-${port}`;

function run(...args: string[]) {
  const { error, status, stdout, stderr } = spawnSync('supabase', args, { encoding: 'utf8' });
  if (error) {
    console.error(
      'The Supabase CLI is not on PATH. Install it (https://supabase.com/docs/guides/local-development/cli/getting-started),\n' +
        'or, to run the app on a hosted project, copy .env.example to .env and fill it in.',
    );
    process.exit(1);
  }
  if (status !== 0) throw new Error(`supabase ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

/** The light build, which needs no Docker, takes its port from a flag that the official CLI lacks. */
const isLightBuild = () => run('--help').includes('--port');

/** Runs the CLI on the local Supabase at `port`, and returns what it printed. */
export const supabaseCli = (port: number, ...command: string[]) =>
  run(...command, '--workdir', workdir(port), ...(isLightBuild() ? ['--port', String(port)] : []));

/** Starts a copy of supabase/ with its own name and ports, and applies the migrations. */
export async function startSupabase(port: number, { empty }: { empty: boolean }) {
  const copy = `${workdir(port)}/supabase`;
  rmSync(copy, { recursive: true, force: true });
  cpSync('supabase', copy, { recursive: true });
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace('"yaksem"', `"yaksem-${port}"`)
    .replace(/(?<=^port = )\d+/gm, (usual) => String(Number(usual) - startPorts.api + port));
  writeFileSync(`${copy}/config.toml`, config);

  // The official CLI migrates only a running stack; the light build starts one as it migrates.
  if (!isLightBuild()) supabaseCli(port, 'start');
  supabaseCli(port, ...(empty ? ['db', 'reset'] : ['migration', 'up']));
  const stack = stackSchema.parse({
    ...JSON.parse(supabaseCli(port, 'status', '-o', 'json')),
    mailLog: /^Log.*: (.+)$/m.exec(supabaseCli(port, 'status'))?.[1],
  });
  // The light build sets up its roles on the first request, and fails when several are the first.
  await fetch(`${stack.API_URL}/rest/v1/profiles`, { headers: { apikey: stack.ANON_KEY } });
  return { stack, stop: () => void supabaseCli(port, 'stop') };
}

/** Hands the stack to the helpers here and to every child process, Expo's included. */
export function adoptStack(stack: Stack) {
  process.env.LOCAL_SUPABASE = JSON.stringify(stack);
  process.env.EXPO_PUBLIC_SUPABASE_URL = stack.API_URL;
  process.env.EXPO_PUBLIC_SUPABASE_KEY = stack.ANON_KEY;
}

export const currentStack = () => stackSchema.parse(JSON.parse(process.env.LOCAL_SUPABASE ?? '{}'));
