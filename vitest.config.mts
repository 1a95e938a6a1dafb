import { defineConfig } from 'vitest/config';

const exclude = ['**/node_modules/**', '.cache/**'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    setupFiles: ['dev/vitestSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['**/*.test.ts'], exclude: [...exclude, '**/*.api.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'database', include: ['**/*.api.test.ts'], exclude, globalSetup: 'dev/testStack.ts' },
      },
    ],
  },
});
