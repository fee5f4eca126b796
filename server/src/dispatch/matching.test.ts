import { DAY, MINUTE, SECOND } from '@moto/contract/policy';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { driverDocuments } from '../drivers/application/tables';
import { findJob } from '../jobs/jobs';
import { cityDate } from '../platform/local-time';
import { alertsOn } from '../testing/alerts';
import { offerTo, orderUpTo, rideEnds, rideUpTo, takeOffer } from '../testing/journeys';
import { near, startServer, type Courier, type Customer, type TestServer } from '../testing/server';
import { refusal } from '../testing/user';

async function request(server: TestServer, customer?: Customer) {
  const passenger = customer ?? (await server.customer());
  const { id } = await passenger.call('POST /rides', { body: { ...rideEnds, paymentMethodId: passenger.cardId } });
  await server.advance();
  const status = async () => (await passenger.call('GET /rides/:id', { params: { id } })).status;
  return { id, passenger, status };
}

const asked = async (...drivers: Courier[]) =>
  Promise.all(drivers.map(async (driver) => (await offerTo(driver)) !== null));
const answer = async (driver: Courier, how: 'accept' | 'decline') =>
  driver.call(`POST /driver/offers/:id/${how}`, { params: { id: (await offerTo(driver))!.id } });

test('one driver at a time, nearest first, 20 seconds each; who timed out is asked again, who declined is not', async () => {
  const server = await startServer();
  // Nearer in degrees but further in metres: a degree of longitude is shorter here.
  const drivers = [
    await server.driver({ at: near(0, 1000) }),
    await server.driver({ at: near(1100) }),
    await server.driver({ at: near(3000) }),
  ];
  const socket = await drivers[0].connect();
  await request(server);
  expect(await asked(...drivers)).toEqual([true, false, false]);
  await server.advance(20 * SECOND - 1);
  expect(await asked(...drivers)).toEqual([true, false, false]);
  await server.advance(1);
  expect(await asked(...drivers)).toEqual([false, true, false]);
  expect(await socket.heard('offer.expired')).toEqual([{ id: (await socket.heard('offer.new'))[0].id }]);

  await answer(drivers[1], 'decline');
  await server.advance();
  expect(await asked(...drivers)).toEqual([false, false, true]);
  await server.advance(20 * SECOND);
  expect(await asked(...drivers)).toEqual([true, false, false]);
  await server.advance(20 * SECOND);
  expect(await asked(...drivers)).toEqual([false, false, true]);
});

test('only drivers within 5 km and seen in the last 60 seconds are asked', async () => {
  const server = await startServer();
  const stale = await server.driver({ at: near(100) });
  await server.advance(1);
  const edge = await server.driver({ at: near(0, 4999) });
  const beyond = await server.driver({ at: near(5001) });
  await server.advance(60 * SECOND);
  await request(server);
  expect(await asked(stale, edge, beyond)).toEqual([false, true, false]);
  await beyond.moveTo(near(5001));
  await answer(edge, 'decline');
  await server.advance();
  expect(await asked(stale, edge, beyond)).toEqual([false, false, false]);
});

test('a fix from anywhere on Earth is stored, and spoils no other in its batch', async () => {
  const server = await startServer();
  const [odd, sound] = [await server.driver({ at: near(0) }), await server.driver({ at: near(9000) })];
  for (const [lat, lng] of [
    [5e-324, 1e-200],
    [90, 180],
    [-90, -180],
  ]) {
    await Promise.all([odd.moveTo({ lat, lng }), sound.moveTo(near(100))]);
  }
  await request(server);
  expect(await asked(odd, sound)).toEqual([false, true]);
});

test('the search runs the whole three minutes, and nobody can accept after "no drivers"', async () => {
  const server = await startServer();
  const { status } = await request(server);
  await server.advance(3 * MINUTE - 5 * SECOND);
  const latecomer = await server.driver({ at: near(500) });
  await server.advance(2 * SECOND);
  const params = { id: (await offerTo(latecomer))!.id };
  await server.advance(3 * SECOND - 1);
  expect(await status()).toBe('searching');
  await server.advance(1);
  expect(await status()).toBe('no_driver');
  expect((await refusal(latecomer.call('POST /driver/offers/:id/accept', { params }))).code).toBe('offer_expired');
});

test('a driver has one offer at a time, shares no run with a passenger, and is never offered their own job', async () => {
  const server = await startServer();
  const driver = await server.driver({ at: near(500) });
  const socket = await driver.connect();
  const cashId = (await driver.call('GET /payment-methods')).items[0].id;
  await driver.call('POST /rides', { body: { ...rideEnds, paymentMethodId: cashId } });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();

  await Promise.all([orderUpTo(server, 'accepted', { driver }), request(server), request(server), request(server)]);
  await takeOffer(server, driver);
  await server.advance(30 * SECOND);
  expect(await socket.heard('offer.new')).toHaveLength(1);
});

test('an acceptance racing a cancellation or the expiry leaves the ride and the driver agreeing', async () => {
  const server = await startServer();
  const [customer, driver] = [await server.customer(), await server.driver({ at: near(500) })];
  for (let round = 0; round < 8; round++) {
    await driver.call('POST /driver/online', { body: { online: true, ...near(500) } });
    const { id, status } = await request(server, customer);
    const accepting = driver.send('POST /driver/offers/:id/accept', { params: { id: (await offerTo(driver))!.id } });
    const cancel = () => customer.call('POST /rides/:id/cancel', { params: { id } });
    if (round % 2) {
      await driver.call('GET /me');
      const [accepted] = await Promise.all([accepting, server.advance(20 * SECOND)]);
      expect([accepted.status, await status()]).toEqual(accepted.ok ? [200, 'assigned'] : [409, 'searching']);
    }
    const [accepted] = await Promise.all([accepting, cancel()]);
    expect([200, 409]).toContain(accepted.status);
    expect(await status()).toBe('cancelled');
    expect(await driver.call('GET /driver/me')).toMatchObject({ offer: null, job: null });
  }
});

test('a block covers rides and orders, and one made during an offer looks like an expiry', async () => {
  const server = await startServer();
  const { id: jobId, customer, driver } = await rideUpTo(server, 'completed');
  await driver.moveTo(near(100));
  const other = await server.driver({ at: near(3000) });
  await request(server, customer);
  await customer.call('POST /ratings', { body: { jobId, blockDriver: true } });
  expect((await refusal(answer(driver, 'accept'))).code).toBe('offer_expired');
  await takeOffer(server, other);

  await orderUpTo(server, 'accepted', { customer, driver });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();
});

test('a suspension or an expired document stops offers at once, and the switch says why', async () => {
  const server = await startServer();
  const [suspended, lapsing] = [await server.driver({ at: near(100) }), await server.driver({ at: near(200) })];
  const insurance = and(eq(driverDocuments.driverId, lapsing.id), eq(driverDocuments.type, 'insurance'));
  await server.s.db.update(users).set({ suspended: true }).where(eq(users.id, suspended.id));
  await server.s.db
    .update(driverDocuments)
    .set({ expiresOn: cityDate(server.s.clock.now()) })
    .where(insurance);
  await request(server);
  expect(await asked(suspended, lapsing)).toEqual([false, true]);

  await server.advance(DAY / 2);
  expect(await suspended.call('GET /driver/me')).toMatchObject({ online: false, barredBy: 'suspended' });
  expect(await lapsing.call('GET /driver/me')).toMatchObject({ online: false, barredBy: 'documents' });
  expect((await refusal(lapsing.call('POST /driver/online', { body: { online: true } }))).code).toBe('driver_barred');
});

test('a job handed back goes to the next driver and is no longer visible; the third in a day alerts an agent', async () => {
  const server = await startServer();
  const driver = await server.driver({ at: near(700) });
  const alerts = [];
  for (let round = 0; round < 3; round++) {
    const { id, params } = await orderUpTo(server, 'assigned', { driver });
    const next = await server.driver({ at: near(2000) });
    for (let taps = 0; taps < 2; taps++) await driver.call('POST /jobs/:id/hand-back', { params });
    expect((await refusal(driver.call('GET /orders/:id', { params }))).status).toBe(404);
    expect((await takeOffer(server, next)).job?.id).toBe(id);
    alerts.push(await alertsOn(server, id));
  }
  expect(alerts).toEqual([[], [], ['hand_backs']]);
});

test('three silent minutes take a job away on the way to its pickup, and tell an agent after it', async () => {
  const server = await startServer();
  const carrying = await orderUpTo(server, 'picked_up');
  const fetching = await orderUpTo(server, 'assigned', { driver: await server.driver({ at: near(910) }) });
  expect((await refusal(carrying.driver.call('POST /jobs/:id/hand-back', carrying))).code).toBe('wrong_step');
  await server.advance(3 * MINUTE - 10 * SECOND);
  expect(await findJob(server.s, fetching.id)).toMatchObject({ driverId: fetching.driver.id });
  await server.advance(10 * SECOND);
  expect(await findJob(server.s, fetching.id)).toMatchObject({ driverId: null });
  expect(await findJob(server.s, carrying.id)).toMatchObject({ driverId: carrying.driver.id });
  expect(await alertsOn(server, carrying.id)).toEqual(['driver_silent']);
});
