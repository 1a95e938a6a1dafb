import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { loadProjectEnv } from '@expo/env';
import { expoCli, expoEnv } from './expo';
import { adoptStack, startSupabase } from './localSupabase';
import { mailedCodes } from './mail';
import { startPorts } from './ports';
import { serveSampleLectures } from './samples';
import { addTestLogins } from './testLogins';

async function startLocalBackend() {
  console.log('No Supabase is set in .env, so a local one is starting.');
  const { stack, stop } = await startSupabase(startPorts.api, { empty: false });
  process.on('exit', stop);
  adoptStack(stack);
  console.log(`Database console: psql ${stack.DB_URL}`);
  await serveSampleLectures();
  await addTestLogins();
  console.log('Sign in with any address. Its code appears here.');

  let shown = (await mailedCodes()).length;
  setInterval(async () => {
    const codes = await mailedCodes();
    for (const { email, code } of codes.slice(shown)) console.log(`Sign-in code for ${email}: ${code}`);
    shown = codes.length;
  }, 1000);
}

async function start() {
  loadProjectEnv('.', { mode: 'development', silent: true });
  if (!process.env.EXPO_PUBLIC_SUPABASE_URL && !process.env.EXPO_PUBLIC_SUPABASE_KEY)
    await startLocalBackend();

  const expo = spawn(process.execPath, [expoCli, 'start', '--web', ...process.argv.slice(2)], {
    env: expoEnv(),
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  process.exit(expo.exitCode);
}

void start();
