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

/** The demo's own database gets the plumbing and the main journeys. PostgreSQL, the real service's, gets every rule. */
const alsoOnPGlite = [
  'server/src/{platform,accounts,addresses,payments,privacy,demo}/**/*.test.ts',
  'server/src/**/{journey,checkout,sessions,list,*.pglite}.test.ts',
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
          include: process.env.TEST_PGLITE === 'all' ? server.include : alsoOnPGlite,
          // These either use no database, or need several connections or a long run.
          exclude: ['server/src/geo/**', '**/*.postgres.test.ts'],
        },
      },
    ],
  },
});
