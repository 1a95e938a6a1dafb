import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expoCli, expoEnv, exportApp } from '@/dev/expo';
import { currentStack } from '@/dev/localSupabase';
import { serve } from '@/dev/serve';
import { expect, test } from './fixtures';

function read(folder: string, ending: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith(ending),
  );
  return files.map((file) => readFileSync(`${folder}/${file}`, 'utf8'));
}

for (const platform of ['web', 'ios', 'android'] as const) {
  test(`the ${platform} bundle holds no test login, sample, test double or secret key`, ({}, testInfo) => {
    const folder = exportApp(platform, testInfo.outputPath('bundle'), { sourceMaps: true });
    const sources = read(folder, '.js.map').flatMap((map): string[] => JSON.parse(map).sources);
    expect(sources).toContain(platform === 'web' ? '/lib/secureStore.web.ts' : '/lib/secureStore.ts');
    expect(
      sources.filter((source) =>
        /^\/(dev|e2e|bench|training)\/|^\/supabase\/(?!.*contract)|\.test\./.test(source),
      ),
    ).toEqual([]);

    const code = read(folder, '.js').join().replaceAll(currentStack().ANON_KEY, 'the publishable key');
    expect(code.includes('the publishable key')).toBe(true);
    expect(
      code.match(/(advisor|member)@example\.com|Test member|sb_secret_\w|eyJ[\w-]+\.eyJ|postgresql:\/\//g),
    ).toBeNull();
  });
}

test('a build without a key says which setting is missing', async ({ page }, testInfo) => {
  const site = await serve(
    exportApp('web', testInfo.outputPath('bundle'), { env: { EXPO_PUBLIC_SUPABASE_KEY: '' } }),
    0,
  );
  await page.goto(site.url);
  await expect(page.getByRole('main')).toContainText(/missing a setting.*again\.EXPO_PUBLIC_SUPABASE_KEY$/);
  site.stop();
});

test('the app asks only for the permissions that it uses', () => {
  const printed = execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
    env: expoEnv(),
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(printed)._internal.modResults;
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  expect(
    permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'])
      .sort(),
  ).toEqual(['android.permission.CAMERA', 'android.permission.INTERNET']);
});
