import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  test: {
    include: ['*.test.ts'],
    globalSetup: ['testing/set-up.ts'],
    pool: 'forks',
    // A PostgreSQL on the machine's own loopback is out of the namespace's reach.
    env: { TEST_DATABASE: 'pglite' },
    // A call mostly waits, so many run side by side.
    maxWorkers: 2,
    maxConcurrency: 8,
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
