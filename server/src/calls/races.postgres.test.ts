import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../demo/client';
import { openPostgres } from '../platform/database/postgres';
import { orderUpTo, rideUpTo } from '../testing/journeys';
import { startServer, type TestOptions } from '../testing/server';
import { sharedStore } from '../testing/store';
import type { TestUser } from '../testing/user';
import { standInCalls } from './settings';
import { sessionOf, whoRings } from './testing/calling';

/** Two servers with connections of their own to one database, as two processes have. */
async function twoProcesses(options: TestOptions = {}) {
  const server = await startServer(options);
  const store = await openPostgres((await sharedStore()).url!, server.s.log);
  onTestFinished(() => store.close());
  const other = await startServer({ ...options, store, keepData: true });
  const either = (turn: number) => (turn % 2 ? other : server);
  const ask = (turn: number, { token }: TestUser, jobId: string) =>
    new Client(either(turn).url, token).call('POST /calls', { body: { jobId } });
  const atOnce = <Result>(count: number, work: (turn: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, turn) => work(turn)));
  return { server, either, ask, atOnce };
}

test('both sides tapping at once get one session, and calls at once stop at ten', async () => {
  const { server, either, ask, atOnce } = await twoProcesses();
  const { id, customer, driver } = await rideUpTo(server, 'assigned');
  const sessions = await atOnce(12, (turn) => ask(turn, turn < 6 ? customer : driver, id));
  expect(new Set(sessions.map((session) => session.id)).size).toBe(1);
  const rung = await atOnce(24, (turn) => whoRings(either(turn), customer.phone, sessions[0]!.proxyNumber));
  expect(rung.filter((number) => number === driver.phone)).toHaveLength(10);
});

test('a kitchen asking about eight orders at once gets each number of a pool of five once', async () => {
  const calls = { ...standInCalls, pool: standInCalls.pool.slice(0, 5) };
  const { server, ask, atOnce } = await twoProcesses({ calls });
  const [partner, driver] = [await server.partner(), await server.driver()];
  const orders = await atOnce(8, () => orderUpTo(server, 'placed', { partner, driver }));
  const answers = await atOnce(8, (turn) =>
    ask(turn, partner, orders[turn]!.id).then(
      async ({ proxyNumber }) => (await whoRings(server, partner.phone, proxyNumber)) === orders[turn]!.customer.phone,
      (error: Error) => error.message,
    ),
  );
  expect(answers.sort()).toEqual([...Array(3).fill('503 no_free_number'), ...Array(5).fill(true)]);
});

test('a session asked for while its ride is cancelled does not outlive the ride', async () => {
  const { server, ask } = await twoProcesses();
  const { driver, customer, params } = await rideUpTo(server, 'assigned');
  await customer.call('POST /rides/:id/cancel', { params });
  for (let round = 0; round < 10; round++) {
    const ride = await rideUpTo(server, 'assigned', { driver });
    const cancelling = ride.customer.call('POST /rides/:id/cancel', { params: ride.params });
    await Promise.allSettled([ask(1, driver, ride.id), ask(0, ride.customer, ride.id)]);
    await cancelling;
    const rung = await Promise.all(standInCalls.pool.map((number) => whoRings(server, driver.phone, number)));
    expect(new Set(rung)).toEqual(new Set(['no-session']));
  }
});

test('a PIN keyed in on several phones at once connects one', async () => {
  const { server, either, atOnce } = await twoProcesses();
  const { id, customer, driver } = await rideUpTo(server, 'assigned');
  const session = await sessionOf(customer, id);
  const { pin } = await customer.call('POST /calls/:id/pin', { params: { id: session.id } });
  const rung = await atOnce(8, (turn) => whoRings(either(turn), undefined, session.proxyNumber, pin));
  expect(rung.filter((number) => number === driver.phone)).toHaveLength(1);
});
