import { MINUTE, SECOND } from '@moto/contract/policy';
import { and, like, lte } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createStandInGeo } from '../geo/stand-in';
import { lockJob } from '../jobs/jobs';
import { after } from '../platform/clock';
import { transact } from '../platform/platform';
import { dueWork } from '../platform/tables';
import { offerTo, orderUpTo } from '../testing/journeys';
import { near, startServer, type TestServer } from '../testing/server';
import { offerToDriver } from './offering';

/** Their ids, longest waiting first. */
async function waitingOrders(server: TestServer, count: number) {
  const people = { customer: await server.customer(), partner: await server.partner(), driver: await server.driver() };
  const ids = [];
  for (let made = 0; made < count; made++) {
    ids.push((await orderUpTo(server, 'accepted', people)).id);
    await server.advance(SECOND);
  }
  return ids;
}

test('the longest waiting order gets the nearest courier, though two processes serve the queue at once', async () => {
  const server = await startServer();
  const ids = await waitingOrders(server, 6);
  const other = await startServer({ keepData: true, clock: server.s.clock });
  const drivers = [];
  for (const northM of [700, 1500, 2500]) drivers.push(await server.driver({ at: near(northM) }));
  await Promise.all([server.advance(2 * SECOND), other.advance()]);
  expect((await Promise.all(drivers.map(offerTo))).map((offer) => offer?.jobId)).toEqual(ids.slice(0, 3));
});

test('waiting orders do not poll: the queue has one pulse, however long it is', async () => {
  const server = await startServer();
  await waitingOrders(server, 4);
  await server.advance(3 * MINUTE);
  const soon = and(like(dueWork.task, 'dispatch.%'), lte(dueWork.runAt, after(server.s.clock.now(), 20 * MINUTE)));
  const due = await server.s.db.select().from(dueWork).where(soon).orderBy(dueWork.task);
  expect(due.map(({ task }) => task)).toEqual(['dispatch.queue', 'dispatch.watch']);
});

test('three lapsed offers in a row take a driver offline and tell them; an answer starts the count again', async () => {
  const server = await startServer();
  await waitingOrders(server, 2);
  const driver = await server.driver({ at: near(900) });
  const socket = await driver.connect();
  async function ignore(count: number) {
    await server.advance();
    for (let lapsed = 0; lapsed < count; lapsed++)
      await driver.moveTo(near(900)).then(() => server.advance(20 * SECOND));
    return driver.call('GET /driver/me');
  }
  await driver.call('POST /driver/offers/:id/decline', { params: (await ignore(2)).offer! });
  expect((await ignore(2)).online).toBe(true);
  expect(await ignore(1)).toMatchObject({ online: false, missedOffers: true, offer: null });
  expect(await socket.heard('driver.changed')).toEqual([{ missedOffers: true }]);
  expect(await driver.call('POST /driver/online', { body: { online: true } })).not.toHaveProperty('missedOffers');
});

test('an offer shows the distance by road, and an estimate when the router fails', async () => {
  const map = createStandInGeo();
  let route: typeof map.route = async (...trip) => ({ ...(await map.route(...trip))!, distanceM: 8700 });
  const server = await startServer({ geo: { ...map, route: (...trip) => route(...trip) } });
  const driver = await server.driver({ at: near(2600) });
  await waitingOrders(server, 1);
  expect(await offerTo(driver)).toMatchObject({ toPickupM: 8700 });
  route = () => Promise.reject(new Error('The router is down'));
  await server.advance(20 * SECOND);
  expect(await offerTo(driver)).toMatchObject({ toPickupM: 3200 });
});

test('a driver chosen by hand is offered the job in place of the nearest, unless they are offline', async () => {
  const server = await startServer();
  const [nearest, chosen] = [await server.driver({ at: near(700) }), await server.driver({ at: near(7000) })];
  const [jobId] = await waitingOrders(server, 1);
  const choose = ({ id }: { id: string }) =>
    transact(server.s, async (tx) => offerToDriver(tx, await lockJob(tx, jobId), id));
  expect([await choose(await server.driver()), await choose(chosen)]).toEqual([false, true]);
  await server.advance();
  expect([await offerTo(nearest), await offerTo(chosen)]).toMatchObject([null, { jobId }]);
});
