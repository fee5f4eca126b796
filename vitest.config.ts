import { defineConfig } from 'vitest/config';

const server = {
  include: ['server/src/**/*.test.ts'],
  setupFiles: ['server/src/testing/after-each.ts'],
  // Files share their process's modules and database, which saves seconds a file.
  isolate: false,
  testTimeout: 300_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

/** Half of the time on PGlite, spent on rules that PostgreSQL checks too. */
const slowOnPGlite = [
  '**/dispatch/matching.test.ts',
  '**/orders/steps.test.ts',
  '**/desk/desk.test.ts',
  '**/rides/fare.test.ts',
];

export default defineConfig({
  test: {
    globalSetup: ['server/src/testing/with-postgres.ts'],
    projects: [
      { test: { name: 'contract', include: ['contract/src/**/*.test.ts'], isolate: false } },
      { test: { ...server, name: 'postgres', exclude: ['**/*.pglite.test.ts'] } },
      {
        test: {
          ...server,
          name: 'pglite',
          env: { TEST_DATABASE: 'pglite' },
          // These either use no database, or need several connections or a long run.
          exclude: [
            'server/src/geo/**',
            '**/*.postgres.test.ts',
            ...(process.env.TEST_PGLITE === 'all' ? [] : slowOnPGlite),
          ],
        },
      },
    ],
  },
});
