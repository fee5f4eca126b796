import { postgresBin, startPostgres } from './postgres-cluster';

/** A global set-up, for vitest and Playwright. Without PostgreSQL, the tests run on PGlite. */
export default async function setup() {
  if (!postgresBin()) return undefined;
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES = cluster.url;
  return () => cluster.stop();
}
