import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { slowdownAt } from '../geo/road-speeds';
import { createStandInGeo } from '../geo/stand-in';
import { roadSpeeds } from '../geo/tables';
import { door, orderUpTo, runOfThree } from '../testing/journeys';
import { near, spot, startServer, type Customer, type Partner } from '../testing/server';

const promised = async (customer: Customer, { restaurant }: Partner) =>
  (await customer.call('GET /restaurants/:id', { params: restaurant, query: spot })).etaMinutes;

async function minutesToDoor({ customer, params }: { customer: Customer; params: { id: string } }) {
  const order: any = await customer.call('GET /orders/:id', { params });
  return (Date.parse(order.etaAt) - Date.parse(order.createdAt)) / MINUTE;
}

test('a kitchen that has lately been late is promised later, at Checkout and in tracking', async () => {
  const server = await startServer();
  const people = {
    customer: await server.customer(),
    partner: await server.partner(),
    driver: await server.driver({ at: spot }),
  };
  const { customer, partner, driver } = people;
  expect(await promised(customer, partner)).toEqual({ from: 10, to: 25 });
  const tracked = [];
  for (let round = 0; round < 3; round++) {
    await driver.moveTo(near(600));
    const order = await orderUpTo(server, 'assigned', people);
    tracked.push(await minutesToDoor(order));
    await server.advance(25 * MINUTE);
    await partner.call('POST /orders/:id/ready', order);
    for (const step of ['pickup', 'deliver'] as const) await driver.call(`POST /orders/:id/${step}`, order);
  }
  expect(tracked).toEqual([14, 17, 18]);
  expect((await promised(customer, partner))!.from).toBeGreaterThanOrEqual(15);
});

test('with no courier in reach Checkout and the board say so, and food that waits lengthens the promise', async () => {
  const server = await startServer();
  const { customer, partner, driver, params } = await orderUpTo(server, 'accepted', {
    driver: await server.driver({ at: near(7000) }),
  });
  const warned = async () => [
    (await customer.call('GET /restaurants/:id/delivery', { params: partner.restaurant })).noCourier,
    (await partner.call('GET /partner/board')).noCourier,
  ];
  expect(await warned()).toEqual([true, true]);
  await server.advance();
  await server.advance(20 * MINUTE);
  expect(await promised(customer, partner)).toEqual({ from: 20, to: 35 });
  // 20 minutes have gone, a courier needs 10 to be found and come, and the ride takes 4.
  expect(await minutesToDoor({ customer, params })).toBe(34);
  await partner.call('POST /orders/:id/cancel', { params });
  await server.advance(MINUTE);
  await driver.moveTo(near(5000));
  expect(await warned()).toEqual([false, false]);
  expect(await promised(customer, partner)).toEqual({ from: 10, to: 25 });
});

test('Checkout counts the ride by road, where the list goes by the straight line', async () => {
  const map = createStandInGeo();
  const route: typeof map.route = async (...trip) => ({ ...(await map.route(...trip))!, durationS: 25 * 60 });
  const server = await startServer({ geo: { ...map, route } });
  const [customer, partner] = [await server.customer(), await server.partner()];
  const atCheckout = await customer.call('GET /restaurants/:id/delivery', { params: partner.restaurant, query: spot });
  expect([await promised(customer, partner), atCheckout.etaMinutes]).toEqual([
    { from: 10, to: 25 },
    { from: 30, to: 45 },
  ]);
});

test('tracking counts the stops before one’s own', async () => {
  const { orders } = await runOfThree(await startServer());
  const [first, second, third] = await Promise.all(orders.map(minutesToDoor));
  // Each door adds three minutes there and about four of riding.
  for (const gap of [second - first, third - second]) expect(gap).toBeGreaterThanOrEqual(6);
});

test('a slow delivery slows that hour’s speed, in sums that hold no place', async () => {
  const server = await startServer();
  const order = await orderUpTo(server, 'picked_up', { checkout: { address: { ...door, ...near(-1900) } } });
  await server.advance(800 * SECOND + policy.orders.visitMs / 2);
  await order.driver.moveTo(near(-1900));
  await order.driver.call('POST /orders/:id/deliver', order);
  expect(await server.s.db.select().from(roadSpeeds)).toEqual([{ hour: 12, expectedS: 400, actualS: 800 }]);
  await server.advance(MINUTE);
  expect(await slowdownAt(server.s, server.s.clock.now())).toBeCloseTo(8000 / 7600);
  expect(await slowdownAt(server.s, new Date('2027-03-02T15:00Z'))).toBe(1);
});
