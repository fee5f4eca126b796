import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLog } from '../log';
import type { Store } from './database';
import { openEmbedded } from './embedded';

const log = createLog('silent');
let folder: string;
let store: Store;

const valueOf = async (query: string) =>
  (await store.db.select({ value: sql.raw(`(${query})::text`) }).from(sql`(values (1)) one`))[0].value;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'moto-'));
  store = await openEmbedded(join(folder, 'database'), log, 200);
});
afterAll(async () => {
  await store.close();
  await rm(folder, { recursive: true });
});

test('a folder that is in use cannot be opened again', async () => {
  await expect(openEmbedded(join(folder, 'database'), log)).rejects.toThrow('Another Moto process');
});

test('it vacuums and checkpoints by itself', async () => {
  await store.db.execute(sql`create table churn as select generate_series(1, 5000)`);
  await store.db.execute(sql`delete from churn`);
  const written = await valueOf('pg_current_wal_lsn()');
  await expect.poll(() => valueOf(`pg_relation_size('churn')`)).toBe('0');
  await expect.poll(() => valueOf(`select redo_lsn >= '${written}' from pg_control_checkpoint()`)).toBe('true');
});

test('a run of queries leaves turns for sockets and timers', async () => {
  let turned = false;
  setImmediate(() => (turned = true));
  for (let queries = 0; queries < 5; queries++) await valueOf('1');
  expect(turned).toBe(true);
});
