import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { placeOrder } from '../../testing/journeys';
import { near, startServer } from '../../testing/server';
import { createDatabase } from '../../testing/store';
import { TestUser } from '../../testing/user';
import { createLog } from '../log';
import { openPostgres } from './postgres';

/** They start at once on an empty database, so they also race to migrate it. */
async function twoProcesses() {
  const url = await createDatabase();
  const stores = await Promise.all([1, 2].map(() => openPostgres(url, createLog('silent'))));
  onTestFinished(async () => void (await Promise.all(stores.map((store) => store.close()))));
  const first = await startServer({ store: stores[0] });
  const second = await startServer({ store: stores[1], keepData: true });
  const onSecond = ({ token, id, phone }: TestUser) => new TestUser(second.url, token!, id, phone);
  return { first, second, onSecond };
}

test('offers and events reach a socket on another process, in order and once', async () => {
  const { first, second, onSecond } = await twoProcesses();
  const [customer, partner, driver] = [
    await first.customer(),
    await first.partner(),
    await first.driver({ at: near(900) }),
  ];
  const [kitchenSocket, driverSocket] = [await onSecond(partner).connect(), await onSecond(driver).connect()];
  const { id } = await placeOrder(customer, partner);
  await partner.call('POST /orders/:id/accept', { params: { id } });
  await first.advance();
  await expect.poll(() => driverSocket.heard('offer.new')).toMatchObject([{ jobId: id }]);
  await expect
    .poll(() => kitchenSocket.heard('order.status'))
    .toMatchObject([{ status: 'placed' }, { status: 'accepted' }]);

  const flood = Array.from({ length: 500 }, (_, index) => `${'ş'.repeat(300)}${index % 2}`);
  const heard: string[] = [];
  second.s.bus.subscribe('test', (message) => heard.push(message));
  for (const message of flood) first.s.bus.publish('test', message);
  await expect.poll(() => heard).toEqual(flood);
});

test('a process that loses its listener connection has its sockets reconnect, and then hears again', async () => {
  const { first, onSecond } = await twoProcesses();
  const partner = await first.partner();
  const before = await onSecond(partner).connect();
  await first.s.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where query = 'listen moto' and datname = current_database()`,
  );
  expect(await before.closed).toBe(1012);

  const again = await onSecond(partner).connect();
  await placeOrder(await first.customer(), partner);
  await expect.poll(() => again.heard('order.status')).toHaveLength(1);
});
