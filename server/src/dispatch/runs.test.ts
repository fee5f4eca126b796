import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { suspend } from '../desk/suspension';
import { transact } from '../platform/platform';
import { alertsOn } from '../testing/alerts';
import { expectBooksToBalance } from '../testing/books';
import { door, offerTo, orderUpTo, rideUpTo, runOfThree, takeOffer } from '../testing/journeys';
import { near, spot, startServer, type Courier } from '../testing/server';
import { refusal } from '../testing/user';

/** The stops that are left, with each order named by its place in `orders`. */
async function stopsOf(driver: Courier, orders: { id: string }[]) {
  const { run } = await driver.call('GET /driver/me');
  return run?.stops.map(({ kind, jobId }) => `${kind} ${orders.findIndex(({ id }) => id === jobId)}`);
}

test('a courier carries three orders and no fourth, and each has its own door, cash and pay', async () => {
  const server = await startServer();
  const { driver, partner, orders } = await runOfThree(server);
  await orderUpTo(server, 'accepted', { partner, driver });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();

  await driver.call('POST /orders/:id/pickup', orders[1]);
  const doors = (await driver.call('GET /driver/me')).run!.jobs.flatMap((job: any) => job.door?.flat ?? []);
  expect(doors).toEqual(['2']);
  for (const order of orders) await driver.call('POST /orders/:id/pickup', order);
  expect(await stopsOf(driver, orders)).toEqual(['drop 0', 'drop 1', 'drop 2']);

  for (const order of orders) {
    expect((await driver.call('GET /driver/me')).job?.id).toBe(order.id);
    await driver.moveTo(order.at);
    await driver.call('POST /orders/:id/deliver', order);
    if (order !== orders[1]) continue;
    expect((await driver.call('GET /driver/me')).job).toMatchObject({ id: order.id, cashToCollectKurus: 25_500 });
    await driver.call('POST /jobs/:id/cash-collected', order);
  }
  expect(await driver.call('GET /driver/me')).toMatchObject({
    job: null,
    today: { deliveries: 3, earningsKurus: 4500 },
  });
  await server.advance();
  await expectBooksToBalance(server.s);
});

test('food goes straight while a courier is idle, and otherwise joins a run that goes its way', async () => {
  const server = await startServer();
  const to = (northM: number) => ({ checkout: { address: { ...door, ...near(northM) } } });
  const { driver, partner } = await orderUpTo(server, 'assigned', to(-1000));
  await orderUpTo(server, 'accepted', { partner, driver, ...to(3000) }).then(async (opposite) => {
    await server.advance();
    expect(await offerTo(driver)).toBeNull();
    await partner.call('POST /orders/:id/cancel', opposite);
  });

  const idle = await server.driver({ at: near(4000) });
  await orderUpTo(server, 'accepted', { partner, driver, ...to(-2000) });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();
  await idle.call('POST /driver/offers/:id/decline', { params: (await offerTo(idle))! });
  await server.advance();
  expect(await offerTo(driver)).toMatchObject({ earningsKurus: 1500, run: { addedM: 1000, followsLastStop: false } });
});

test('a ride is offered as the last delivery ends, and cannot begin with food aboard', async () => {
  const server = await startServer();
  const { driver, params } = await orderUpTo(server, 'picked_up');
  await driver.moveTo(near(2000));
  const ride = await rideUpTo(server, 'searching', { driver });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();
  await driver.moveTo(spot);
  await server.advance(2 * SECOND);
  expect(await offerTo(driver)).toMatchObject({ run: { followsLastStop: true } });
  await takeOffer(server, driver);
  const passengers: any = await ride.customer.call('GET /rides/:id', ride);
  expect(passengers.driver.stopBefore).toBe(true);
  expect(Date.parse(passengers.pickupEtaAt) - +server.s.clock.now()).toBeGreaterThanOrEqual(3 * MINUTE);
  expect((await refusal(driver.call('POST /rides/:id/arrive', ride))).code).toBe('wrong_step');
  await driver.call('POST /orders/:id/deliver', { params });
  expect((await driver.call('POST /rides/:id/arrive', ride)).status).toBe('arrived');
});

test('a hand-back or a cancellation takes one order off the run and leaves the rest', async () => {
  const server = await startServer();
  const { driver, partner, orders } = await runOfThree(server);
  await driver.call('POST /orders/:id/pickup', orders[2]);
  await driver.call('POST /jobs/:id/hand-back', orders[0]);
  expect(await stopsOf(driver, orders)).toEqual(['pickup 1', 'drop 1', 'drop 2']);
  await partner.call('POST /orders/:id/cancel', orders[1]);
  expect(await stopsOf(driver, orders)).toBeUndefined();
  expect((await driver.call('GET /driver/me')).job?.id).toBe(orders[2].id);
  expect((await takeOffer(server, await server.driver({ at: near(900) }))).job?.id).toBe(orders[0].id);
});

test('silence frees the orders not yet fetched, and a pickup from the dead zone brings one back', async () => {
  const server = await startServer();
  const { driver, orders } = await runOfThree(server);
  await driver.call('POST /orders/:id/pickup', orders[0]);
  for (let minutes = 0; minutes < 3; minutes++) await server.advance(MINUTE);
  expect(await stopsOf(driver, orders)).toBeUndefined();
  expect(await alertsOn(server, orders[0].id)).toEqual(['driver_silent']);
  await driver.call('POST /orders/:id/pickup', { ...orders[2], body: { ageMs: 2 * MINUTE } });
  expect(await stopsOf(driver, orders)).toEqual(['drop 0', 'drop 2']);
});

test('a suspension hands back what is not fetched, and puts every order before an agent', async () => {
  const server = await startServer();
  const [{ driver, orders }, agent] = [await runOfThree(server), await server.agent()];
  await driver.call('POST /orders/:id/pickup', orders[1]);
  await transact(server.s, (tx) => suspend(tx, driver.id, agent.id, 'Unsafe riding'));
  expect(await stopsOf(driver, orders)).toBeUndefined();
  expect((await driver.call('GET /driver/me')).job?.id).toBe(orders[1].id);
  for (const { id } of orders) expect(await alertsOn(server, id)).toEqual(['driver_suspended']);
});

test('passing a later door is no arrival, and a door where nobody came goes last', async () => {
  const server = await startServer();
  const { driver, orders } = await runOfThree(server);
  for (const order of orders) await driver.call('POST /orders/:id/pickup', order);
  await driver.moveTo(orders[1].at);
  expect(await driver.call('GET /orders/:id', orders[1])).toMatchObject({ status: 'picked_up', waitEndsAt: null });
  await driver.moveTo(orders[0].at);
  await server.advance(5 * MINUTE);
  await driver.call('POST /orders/:id/unreachable', orders[0]);
  expect(await stopsOf(driver, orders)).toEqual(['drop 1', 'drop 2', 'drop 0']);
});
