import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Store } from '../platform/database/database';
import { openEmbedded } from '../platform/database/embedded';
import { openPostgres } from '../platform/database/postgres';
import { createLog } from '../platform/log';

const onPostgres = process.env.TEST_DATABASE !== 'pglite' && process.env.TEST_POSTGRES !== undefined;

export async function createDatabase(clusterUrl = process.env.TEST_POSTGRES!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, clusterUrl).href;
}

let shared: Promise<Store & { url?: string }> | undefined;

/** One database for each test process, since making one takes longer than most tests. */
export function sharedStore() {
  const log = createLog('silent');
  shared ??= onPostgres
    ? createDatabase().then(async (url) => ({ ...(await openPostgres(url, log)), url }))
    : openEmbedded(undefined, log);
  return shared;
}

/** Leaves what a new installation has, which is the categories that the migrations add. */
export async function emptyStore({ db }: Store) {
  await db.execute(sql`do $$ declare name text; begin
    set local session_replication_role = replica;
    create schema if not exists at_first;
    create table if not exists at_first.categories as table public.categories;
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('delete from %I', name);
    end loop;
    insert into public.categories table at_first.categories;
  end $$`);
}
