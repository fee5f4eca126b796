import { installTelephony, isolatedNode } from './install';

export default function setUp() {
  const missing = installTelephony();
  if (!missing) {
    // Vitest forks its workers from this path, so each gets a network namespace of its own.
    process.execPath = isolatedNode;
    return;
  }
  if (process.env.CI === 'true') throw new Error(`The real calls cannot be tested. ${missing}`);
  console.warn(`SKIPPED: the tests of real calls. ${missing}`);
  process.env.TEST_SKIP_CALLS = 'true';
}
