import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['packages/domain/test/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        // Loading the server once per worker, not once per file, halves the run.
        test: {
          name: 'shared-modules',
          include: ['{packages/domain,packages/spreadsheet,apps/server,dev}/**/*.test.ts'],
          isolate: false,
        },
      },
      // These spy on a module, which needs isolation.
      { extends: true, test: { name: 'isolated', include: ['packages/sync/**/*.test.ts'] } },
    ],
  },
});
