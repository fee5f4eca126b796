import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { sandboxHolds } from '../payments/sandbox/tables';
import { alertsOn } from '../testing/alerts';
import { destination, offerTo, rideEnds, rideUpTo, takeOffer } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const driverSteps = ['arrive', 'start', 'complete'] as const;

test('a ride goes through its steps in order, each once, and the destination shows only from the start', async () => {
  const server = await startServer();
  const { params, customer, driver, fareKurus } = await rideUpTo(server, 'assigned');
  const socket = await customer.connect();
  expect(await driver.call('GET /rides/:id', { params })).toMatchObject({ pickup: spot, drop: null });
  await driver.moveTo(spot);

  const views = [];
  for (const [index, step] of driverSteps.entries()) {
    for (const later of driverSteps.slice(index + 1)) {
      expect((await refusal(driver.call(`POST /rides/:id/${later}`, { params }))).code).toBe('wrong_step');
    }
    if (step === 'complete') await driver.moveTo(destination);
    const view = await driver.call(`POST /rides/:id/${step}`, { params });
    expect((await driver.call(`POST /rides/:id/${step}`, { params })).version).toBe(view.version);
    views.push(view);
  }
  expect(views).toMatchObject([
    { status: 'arrived', drop: null },
    { status: 'on_trip', drop: destination },
    { status: 'completed', pickup: null, drop: null, dropArea: null, earningsKurus: fareKurus },
  ]);
  expect((await socket.heard('ride.status')).map(({ action }) => action)).toEqual(driverSteps);
  expect(await driver.call('GET /driver/me')).toMatchObject({
    job: null,
    today: { earningsKurus: fareKurus, rides: 1 },
  });
});

test('the ends keep the names that were picked, less contact details, and an offer has the map’s alone', async () => {
  const server = await startServer();
  const [customer, driver] = [await server.customer(), await server.driver({ at: near(1000) })];
  const names = { pickupText: 'Ayşe’nin evi 0532 111 22 33', dropText: 'Bale okulu' };
  const ride = await customer.call('POST /rides', {
    body: { ...rideEnds, ...names, paymentMethodId: customer.cashId },
  });
  expect(ride).toMatchObject({ pickupText: expect.stringMatching(/^Ayşe’nin evi\D*$/), dropText: names.dropText });

  await server.advance();
  const offer = await offerTo(driver);
  expect(offer?.pickup).toMatchObject(server.s.geo.locality(spot)!);
  expect(JSON.stringify(offer)).not.toMatch(/Ayşe|Bale/);
  const { job } = await takeOffer(server, driver);
  expect(job).toMatchObject({ pickup: { text: ride.pickupText } });
  expect(JSON.stringify(job)).not.toContain('Bale');
});

test('only its own driver takes a step, and to anyone else the ride does not exist', async () => {
  const server = await startServer();
  const { params, customer } = await rideUpTo(server, 'assigned');
  const stranger = await server.driver();
  expect((await refusal(customer.call('POST /rides/:id/arrive', { params }))).code).toBe('forbidden');
  for (const route of ['GET /rides/:id', 'POST /rides/:id/arrive', 'POST /rides/:id/cancel'] as const) {
    expect((await refusal(stranger.call(route, { params }))).code).toBe('not_found');
  }
});

test.each(['searching', 'assigned'] as const)('the customer cancels free while the ride is %s', async (stage) => {
  const server = await startServer();
  const { params, customer, driver } = await rideUpTo(server, stage);
  await server.advance();
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ canCancel: true });
  expect(await customer.call('POST /rides/:id/cancel', { params })).toMatchObject({
    status: 'cancelled',
    endReason: 'customer',
    calls: [],
  });
  await server.advance();
  expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ capturedKurus: null, refunded: true }]);
  expect(await driver.call('GET /driver/me')).toMatchObject({ offer: null, job: null, today: { earningsKurus: 0 } });
});

test.each(['arrived', 'on_trip', 'completed'] as const)('the customer cannot cancel once it is %s', async (stage) => {
  const { params, customer } = await rideUpTo(await startServer(), stage);
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ canCancel: false });
  expect(await refusal(customer.call('POST /rides/:id/cancel', { params }))).toMatchObject({
    code: 'wrong_step',
    current: { status: stage },
  });
});

test('a driver ends a ride only after five minutes at the pickup, and it costs the customer nothing', async () => {
  const server = await startServer();
  const { params, customer, driver } = await rideUpTo(server, 'assigned', { cash: true });
  const giveUp = () => driver.call('POST /rides/:id/cancel', { params });
  expect((await refusal(giveUp())).code).toBe('wrong_step');

  await driver.moveTo(spot);
  await driver.call('POST /rides/:id/arrive', { params });
  for (const waitMs of [2 * MINUTE, 2 * MINUTE, MINUTE - SECOND]) {
    await driver.moveTo(spot);
    await server.advance(waitMs);
  }
  expect((await refusal(giveUp())).code).toBe('wait_longer');
  await server.advance(SECOND);
  expect(await giveUp()).toMatchObject({ status: 'cancelled', cashToCollectKurus: 0, earningsKurus: 0 });
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ endReason: 'no_show' });
});

test('a ride handed back at the pickup goes to another driver, and cannot be once it has started', async () => {
  const server = await startServer();
  const { params, customer, driver } = await rideUpTo(server, 'arrived');
  const next = await server.driver({ at: near(2000), firstName: 'Tolga' });
  await driver.call('POST /jobs/:id/hand-back', { params });
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ status: 'searching', driver: null });
  expect((await refusal(driver.call('GET /rides/:id', { params }))).code).toBe('not_found');

  expect((await takeOffer(server, next)).job).toMatchObject({ status: 'assigned', waitEndsAt: null });
  await next.moveTo(spot);
  await next.call('POST /rides/:id/arrive', { params });
  await next.call('POST /rides/:id/start', { params });
  expect((await refusal(next.call('POST /jobs/:id/hand-back', { params }))).code).toBe('wrong_step');
});

test('with no driver for three minutes the ride ends, its hold is released, and another may be requested', async () => {
  const server = await startServer();
  const customer = await server.customer();
  const request = (paymentMethodId: string) => customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId } });
  expect((await refusal(request(customer.decliningCardId))).code).toBe('card_declined');
  expect((await customer.call('GET /rides')).items).toEqual([]);

  const { id } = await request(customer.cardId);
  expect((await refusal(request(customer.cashId))).code).toBe('ride_under_way');
  await server.advance(3 * MINUTE);
  expect(await customer.call('GET /rides/:id', { params: { id } })).toMatchObject({
    status: 'no_driver',
    payment: { releasedAt: expect.any(String) },
  });
  expect(await request(customer.cashId)).toMatchObject({ status: 'searching', paymentStatus: 'cash_due' });
});

test('a ride finished over 500 m from its destination ends, and goes to an agent', async () => {
  const server = await startServer();
  const { id, params, driver } = await rideUpTo(server, 'on_trip');
  await driver.moveTo(near(500, 2490));
  expect(await driver.call('POST /rides/:id/complete', { params })).toMatchObject({ status: 'completed' });
  expect(await alertsOn(server, id)).toEqual(['finished_far_away']);
});
