import { defaultTariff } from '@moto/contract/default-tariff';
import { DAY, HOUR } from '@moto/contract/policy';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createSmsSender } from '../accounts/sms';
import { destination, orderUpTo, placeOrder, rideEnds, rideUpTo } from '../testing/journeys';
import { spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

async function start() {
  const server = await startServer();
  const manager = await server.agent();
  const inTime = (ms: number) => new Date(+server.s.clock.now() + ms).toISOString();
  return { server, manager, inTime, change: (body: object) => manager.call('POST /desk/tariff', { body }) };
}

test('a change reaches open apps and other processes, and the old total is refused with the new one', async () => {
  const { server, change } = await start();
  const other = await startServer({ keepData: true });
  const [customer, partner] = [await server.customer(), await server.partner()];
  const socket = await customer.connect();
  expect(await other.anonymous.call('GET /tariff')).toEqual(defaultTariff);
  const items = partner.menu.map(({ id }) => ({ menuItemId: id, qty: 1 }));
  const params = { id: (await placeOrder(customer, partner, { items })).id };

  await change({ deliveryFeeKurus: 2490, minimumOrderKurus: 15_000 });
  await server.advance();
  expect(await socket.heard('tariff.changed')).toHaveLength(1);
  expect(await other.anonymous.call('GET /tariff')).toMatchObject({ deliveryFeeKurus: 2490 });
  expect(await refusal(placeOrder(customer, partner))).toMatchObject({
    code: 'basket_changed',
    basket: { totalKurus: 26_490 },
  });
  expect(await placeOrder(customer, partner, { totalKurus: 26_490 })).toMatchObject({ deliveryFeeKurus: 2490 });
  expect((await refusal(placeOrder(customer, partner, { items: [items[0]!], totalKurus: 14_490 }))).code).toBe(
    'below_minimum',
  );
  expect(await partner.call('POST /orders/:id/remove-line', { params, body: { index: 2 } })).toMatchObject({
    deliveryFeeKurus: 1500,
    totalKurus: 22_050,
  });
});

test('a planned change starts on time without undoing one made since, and can be withdrawn until then', async () => {
  const { server, manager, change, inTime } = await start();
  const planned = await change({ deliveryFeeKurus: 2000, startsAt: inTime(HOUR) });
  const mistaken = await change({ deliveryFeeKurus: 200_000, startsAt: inTime(HOUR) });
  await change({ commissionPercent: 12.5 });
  await manager.call('DELETE /desk/tariff/:id', { params: mistaken });
  await server.advance(HOUR - 1);
  expect(await manager.call('GET /tariff')).toEqual({ ...defaultTariff, commissionPercent: 12.5 });
  await server.advance(1);
  expect(await manager.call('GET /tariff')).toEqual({
    ...defaultTariff,
    commissionPercent: 12.5,
    deliveryFeeKurus: 2000,
  });
  expect((await refusal(manager.call('DELETE /desk/tariff/:id', { params: planned }))).code).toBe('tariff_started');

  for (const [body, code] of [
    [{}, 'tariff_unchanged'],
    [{ deliveryFee: 2000 }, 'invalid_request'],
    [{ commissionPercent: 101 }, 'invalid_request'],
    [{ deliveryFeeKurus: 19.9 }, 'invalid_request'],
    [{ deliveryFeeKurus: 0, startsAt: inTime(-HOUR) }, 'tariff_start_out_of_range'],
    [{ deliveryFeeKurus: 0, startsAt: inTime(400 * DAY) }, 'tariff_start_out_of_range'],
  ] as const) {
    expect((await refusal(change(body))).code).toBe(code);
  }
  expect((await manager.call('GET /desk/tariff')).items).toHaveLength(2);
});

test("a ride keeps the rates that it was sold with, on its receipt and in its driver's share", async () => {
  const { server, change } = await start();
  await change({ fareBaseKurus: 3000, fareSharePercent: 10 });
  const { params, customer, driver, fareKurus } = await rideUpTo(server, 'on_trip');
  await change({ fareBaseKurus: 9000, fareSharePercent: 50 });
  await driver.moveTo(destination);
  expect(await driver.call('POST /rides/:id/complete', { params })).toMatchObject({
    earningsKurus: fareKurus - Math.round(fareKurus / 10),
  });
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({
    fareKurus,
    fareLines: [{ name: 'base', amountKurus: 3000 }, { name: 'distance' }, { name: 'time' }],
  });
  expect((await customer.call('POST /rides/estimate', { body: rideEnds })).fareKurus).toBe(fareKurus + 6000);
});

test('a courier is paid by the road kilometre where the tariff says so', async () => {
  const { server, change } = await start();
  await change({ courierPayKurus: 2000, courierPerKmKurus: 1000 });
  const { params, driver, partner } = await orderUpTo(server, 'assigned');
  const { distanceM } = (await server.s.geo.route(partner.restaurant, spot, server.s.clock.now()))!;
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({ earningsKurus: 2000 + distanceM });
});

test("a sign-in text carries the service's name, in plain ASCII", async () => {
  const { server, change } = await start();
  const texts: string[] = [];
  const smsGateway = Fastify().get<{ Querystring: { text: string } }>('/', ({ query }) =>
    String(texts.push(query.text)),
  );
  onTestFinished(() => smsGateway.close());
  server.s.codeSender = createSmsSender(await smsGateway.listen({ port: 0, host: '127.0.0.1' }), server.s.log);
  await change({ serviceName: 'Hızır Çarşı' });
  await server.anonymous.call('POST /auth/otp', { body: { phone: '5320000001' } });
  expect(texts).toEqual([expect.stringMatching(/^\d{6} Hizir Carsi kodunuz/)]);
});
