import { defineConfig } from 'vitest/config';

const long = process.env.FAULTS === 'long';

export default defineConfig({
  test: {
    include: ['e2e/faults/*.test.ts'],
    globalSetup: ['server/src/testing/with-postgres.ts'],
    setupFiles: ['server/src/testing/after-each.ts'],
    // Much of their time is spent waiting on other processes, so they overlap even on two cores.
    maxWorkers: 3,
    testTimeout: long ? 3_600_000 : 420_000,
    // Deleting an installed package can take a while on a busy disk.
    hookTimeout: 120_000,
    expect: { poll: { timeout: 90_000, interval: 200 } },
  },
});
