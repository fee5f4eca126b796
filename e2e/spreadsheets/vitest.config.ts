import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/spreadsheets/*.test.ts'],
    setupFiles: ['server/src/testing/after-each.ts'],
    testTimeout: 300_000,
  },
});
