import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { placeOrder } from '../../testing/journeys';
import { startServer } from '../../testing/server';
import { createDatabase } from '../../testing/store';
import { createLog } from '../log';
import { openPostgres } from './postgres';

async function databaseAfter(setUp: (name: string) => string) {
  const url = new URL(await createDatabase());
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(setUp(url.pathname.slice(1)));
  await admin.end();
  return url;
}

test("the database's own date style and isolation level change nothing", async () => {
  const url = await databaseAfter(
    (name) => `alter database ${name} set datestyle = 'SQL, DMY';
      alter database ${name} set default_transaction_isolation = 'repeatable read'`,
  );
  const store = await openPostgres(url.href, createLog('silent'));
  onTestFinished(() => store.close());
  const server = await startServer({ store });

  const order = await placeOrder(await server.customer(), await server.partner());
  expect(order.createdAt).toBe(server.s.clock.now().toISOString());
  expect(await store.transaction((tx) => tx.execute(sql`show transaction_isolation`))).toMatchObject({
    rows: [{ transaction_isolation: 'read committed' }],
  });
});

test('a user who may not create tables is told what to do', async () => {
  const username = `guest_${randomUUID().slice(0, 8)}`;
  const url = Object.assign(await databaseAfter(() => `create role ${username} login`), { username });
  await expect(openPostgres(url.href, createLog('silent'))).rejects.toThrow('Make it the owner');
});
