import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/browser';
import { testPorts } from './dev/ports';

export default defineConfig({
  globalSetup: './e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${testPorts.web}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'release',
      testDir: 'e2e',
      testMatch: 'release.check.ts',
      fullyParallel: false,
      timeout: 900_000,
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.shots.ts', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
