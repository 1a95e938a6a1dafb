import { execFileSync } from 'node:child_process';

export const expoCli = require.resolve('expo/bin/cli');

/** Expo's servers are not needed to run or export the app. */
export const expoEnv = () => ({ ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

/** Makes a release build with the settings in this process's environment, never those in .env. */
export function exportApp(
  platform: 'web' | 'ios' | 'android',
  outputDir: string,
  env: Record<string, string> = {},
) {
  // Plain JavaScript can be searched, and the Hermes compiler has no build for Linux on Arm.
  const flags = ['--platform', platform, '--output-dir', outputDir, '--no-bytecode', '--source-maps'];
  execFileSync(process.execPath, [expoCli, 'export', ...flags], {
    env: { ...expoEnv(), EXPO_NO_DOTENV: '1', NODE_ENV: 'production', ...env },
    stdio: 'pipe',
  });
  return outputDir;
}
