import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const expoCli = require.resolve('expo/bin/cli');

/** Expo's servers are not needed to run or export the app. */
export const expoEnv = () => ({ ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

type Options = { project?: string; env?: Record<string, string>; sourceMaps?: boolean };

/** Makes a release build with the settings in this process's environment, never those in .env. */
export function exportApp(platform: 'web' | 'ios' | 'android', outputDir: string, options: Options = {}) {
  // Plain JavaScript can be searched, and the Hermes compiler has no build for Linux on Arm.
  const flags = ['--platform', platform, '--output-dir', resolve(outputDir), '--no-bytecode'];
  if (options.sourceMaps) flags.push('--source-maps');
  execFileSync(process.execPath, [expoCli, 'export', ...flags], {
    cwd: options.project,
    env: { ...expoEnv(), EXPO_NO_DOTENV: '1', NODE_ENV: 'production', ...options.env },
    stdio: 'pipe',
  });
  return outputDir;
}
