import { HOUR, MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { storeNumber } from '../accounts/phones/directory';
import { transact } from '../platform/platform';
import { orderUpTo, rideUpTo, runOfThree, takeOffer } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';
import { writeNumber } from './carrier-numbers';
import { callsData } from './personal-data';
import { standInCalls } from './settings';
import { callRecords } from './tables';
import { callUnanswered, sessionOf, whoRings } from './testing/calling';

const notAllowed = { status: 403, code: 'call_not_allowed' };
const poolOf = (size: number) => ({ ...standInCalls, pool: standInCalls.pool.slice(0, size) });

test('customer and driver share one session, from assignment until 30 minutes after completion', async () => {
  const server = await startServer();
  const { id, params, customer, driver, partner } = await orderUpTo(server, 'accepted');
  expect(await refusal(sessionOf(customer, id))).toMatchObject(notAllowed);
  expect(await refusal(sessionOf(driver, id))).toMatchObject({ status: 404 });

  await takeOffer(server, driver);
  const session = await sessionOf(customer, id);
  expect(standInCalls.pool).toContain(session.proxyNumber);
  expect(await sessionOf(driver, id)).toEqual(session);
  await server.advance(MINUTE);
  expect(Date.parse((await sessionOf(customer, id)).expiresAt)).toBe(Date.parse(session.expiresAt) + MINUTE);

  const [kitchen, kitchenAndCourier] = [await sessionOf(partner, id), await sessionOf(partner, id, 'driver')];
  await driver.call('POST /orders/:id/pickup', { params });
  await driver.call('POST /orders/:id/deliver', { params });
  expect(await whoRings(server, partner.phone, kitchenAndCourier.proxyNumber)).toBe('no-session');
  expect(await refusal(sessionOf(driver, id, 'restaurant'))).toMatchObject(notAllowed);

  await server.advance(30 * MINUTE - 1);
  const [option] = (await customer.call('GET /orders/:id', { params })).calls;
  expect(await sessionOf(customer, id)).toEqual({ ...session, expiresAt: option!.until });
  expect(await whoRings(server, driver.phone, session.proxyNumber)).toBe(customer.phone);
  expect(await sessionOf(customer, id, 'restaurant')).toEqual({ ...kitchen, expiresAt: option!.until });
  expect(await whoRings(server, customer.phone, kitchen.proxyNumber)).toBe(partner.phone);
  await server.advance(1);
  expect(await whoRings(server, partner.phone, kitchen.proxyNumber)).toBe('no-session');
  expect(await refusal(sessionOf(customer, id))).toMatchObject(notAllowed);
  expect(await whoRings(server, driver.phone, session.proxyNumber)).toBe('no-session');
});

test('a cancellation, a hand-back and a deleted account each end the session at once', async () => {
  const server = await startServer();
  const cancelled = await rideUpTo(server, 'assigned');
  const first = await sessionOf(cancelled.driver, cancelled.id);
  await cancelled.customer.call('POST /rides/:id/cancel', { params: cancelled.params });
  expect(await whoRings(server, cancelled.driver.phone, first.proxyNumber)).toBe('no-session');
  expect(await refusal(sessionOf(cancelled.driver, cancelled.id))).toMatchObject(notAllowed);

  const { id, params, customer, driver, partner } = await orderUpTo(server, 'assigned', { driver: cancelled.driver });
  const [old, kitchen] = [await sessionOf(driver, id), await sessionOf(customer, id, 'restaurant')];
  await driver.call('POST /jobs/:id/hand-back', { params });
  expect(await refusal(sessionOf(driver, id))).toMatchObject(notAllowed);
  await server.advance(MINUTE);
  const next = await server.driver({ at: near(700) });
  await server.advance(MINUTE / 2);
  await takeOffer(server, next);
  const { calls } = await customer.call('GET /orders/:id', { params });
  expect(calls.map(({ to, since }) => [to, since])).toEqual([
    ['driver', server.s.clock.now().toISOString()],
    ['restaurant', undefined],
  ]);
  const fresh = await sessionOf(customer, id);
  expect(await whoRings(server, customer.phone, old.proxyNumber)).toBe('no-session');
  expect(await whoRings(server, customer.phone, fresh.proxyNumber)).toBe(next.phone);
  expect(await whoRings(server, customer.phone, kitchen.proxyNumber)).toBe(partner.phone);

  await transact(server.s, (tx) => callsData.erase!(tx, { userId: customer.id, phoneHash: '' }));
  expect(await whoRings(server, next.phone, fresh.proxyNumber)).toBe('no-session');
  expect(await server.s.db.$count(callRecords)).toBe(0);
});

test('a restaurant takes calls on its line, and calls from there or from its partner’s phone', async () => {
  const server = await startServer();
  const { id, customer, driver, partner } = await orderUpTo(server, 'assigned');
  const [line, newLine] = ['+902160000001', '+902160000002'];
  await storeNumber(server.s, partner.restaurant.id, line, 'line');
  const toCustomer = (await sessionOf(partner, id)).proxyNumber;
  const toDriver = (await sessionOf(partner, id, 'driver')).proxyNumber;
  expect(await whoRings(server, customer.phone, toCustomer)).toBe(line);
  expect(await whoRings(server, driver.phone, toDriver)).toBe(line);
  expect(await whoRings(server, line, toDriver)).toBe(driver.phone);
  expect(await whoRings(server, partner.phone, toCustomer)).toBe(customer.phone);
  expect(await whoRings(server, driver.phone, toCustomer)).toBe('no-session');

  await storeNumber(server.s, partner.restaurant.id, newLine, 'line');
  expect(await whoRings(server, line, toCustomer)).toBe('no-session');
  const moved = (await sessionOf(customer, id, 'restaurant')).proxyNumber;
  expect(await whoRings(server, customer.phone, moved)).toBe(newLine);
  expect(await whoRings(server, newLine, moved)).toBe(customer.phone);

  await storeNumber(server.s, partner.restaurant.id, customer.phone, 'line');
  expect(await refusal(sessionOf(customer, id, 'restaurant'))).toMatchObject(notAllowed);
  expect(await refusal(sessionOf(customer, id, 'customer'))).toMatchObject(notAllowed);
});

test('a restaurant’s line may be a 0850 or 444 number, but not a premium one or one of ours', async () => {
  const server = await startServer();
  const { id, customer, partner } = await orderUpTo(server, 'accepted');
  const setLine = (phone: string) => partner.call('PUT /partner/line', { body: { phone } });
  for (const [typed, line] of Object.entries({ '0850 000 99 99': '+908500009999', '444 0 000': '+904440000' })) {
    await setLine(typed);
    const { proxyNumber } = await sessionOf(customer, id, 'restaurant');
    expect(await whoRings(server, customer.phone, proxyNumber)).toBe(line);
    expect(writeNumber(line, 'national', 'TR')).toBe(typed.replaceAll(' ', ''));
    const calls = { ...standInCalls, pool: [...standInCalls.pool, line] };
    expect(await whoRings({ s: { ...server.s, calls } }, customer.phone, proxyNumber)).toBe('no-session');
  }
  for (const ours of [standInCalls.centreNumber, standInCalls.pool[3]!])
    expect((await refusal(setLine(ours))).code).toBe('phone_is_ours');
  expect((await refusal(setLine('0900 000 00 01'))).status).toBe(400);
});

test('a used number rests two hours; meanwhile the pool is exhausted and only the call centre is offered', async () => {
  const server = await startServer({ calls: poolOf(1) });
  const { id, driver } = await rideUpTo(server, 'completed');
  const { proxyNumber } = await sessionOf(driver, id);
  await server.advance(30 * MINUTE + 2 * HOUR - 1);
  await driver.call('POST /driver/online', { body: { online: true, ...near(100) } });
  const next = await rideUpTo(server, 'assigned', { driver });

  expect(await refusal(sessionOf(next.customer, next.id))).toMatchObject({ status: 503, code: 'no_free_number' });
  expect(await whoRings(server, driver.phone, proxyNumber)).toBe('no-session');
  const centre = await next.customer.call('POST /calls/support');
  expect(await whoRings(server, next.customer.phone, centre.proxyNumber)).toBe('centre');

  await server.advance(1);
  await sessionOf(next.customer, next.id);
  expect(await whoRings(server, driver.phone, proxyNumber)).toBe(next.customer.phone);
});

test('each person has ten calls to each other side of a job', async () => {
  const server = await startServer();
  const { id, params, customer, driver, partner } = await orderUpTo(server, 'assigned');
  const [toDriver, toKitchen] = [await sessionOf(customer, id), await sessionOf(customer, id, 'restaurant')];
  for (let call = 0; call < 9; call++) {
    expect(await whoRings(server, customer.phone, toKitchen.proxyNumber)).toBe(partner.phone);
  }
  const offered = async (user: TestUser) => (await user.call('GET /orders/:id', { params })).calls.map(({ to }) => to);
  for (const caller of [driver, partner]) await callUnanswered(server, caller, id);
  expect(await offered(customer)).toEqual(['driver', 'restaurant']);
  expect((await customer.call('GET /calls/missed')).items).toHaveLength(2);

  expect(await whoRings(server, customer.phone, toKitchen.proxyNumber)).toBe(partner.phone);
  expect((await customer.call('GET /orders')).items).toMatchObject([
    { calls: [{ to: 'driver' }], callsUsedUp: [{ to: 'restaurant' }] },
  ]);
  expect((await customer.call('GET /calls/missed')).items).toMatchObject([{ from: 'driver' }]);
  expect(await offered(partner)).toEqual(['customer', 'driver']);
  expect(await whoRings(server, customer.phone, toKitchen.proxyNumber)).toBe('limit');
  expect(await refusal(sessionOf(customer, id, 'restaurant'))).toMatchObject({ status: 429, code: 'too_many_calls' });
  expect(await whoRings(server, customer.phone, toDriver.proxyNumber)).toBe(driver.phone);
  expect(await whoRings(server, partner.phone, toKitchen.proxyNumber)).toBe(customer.phone);
});

test('a blocked driver rings nobody, by PIN either, and leaves no missed call', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await orderUpTo(server, 'delivered');
  await callUnanswered(server, driver, id);
  await customer.call('POST /ratings', { body: { jobId: id, blockDriver: true } });
  const socket = await customer.connect();
  await callUnanswered(server, driver, id);
  expect((await customer.call('GET /calls/missed')).items).toEqual([]);
  expect(await socket.heard('call.missed')).toEqual([]);

  const session = await sessionOf(driver, id);
  const { pin } = await driver.call('POST /calls/:id/pin', { params: { id: session.id } });
  expect(await whoRings(server, driver.phone, session.proxyNumber)).toBe('nobody');
  expect(await whoRings(server, '+905440001122', session.proxyNumber, pin)).toBe('nobody');
  await customer.call('DELETE /blocks/:id', { params });
  expect(await whoRings(server, driver.phone, session.proxyNumber)).toBe(customer.phone);
});

test('only listed countries are dialled, and only up to the hourly ceiling', async () => {
  const server = await startServer({ countries: ['TR', 'DE'], calls: { ...standInCalls, callsPerCountryAndHour: 1 } });
  const customer = await server.customer({ phone: '+4915112345678' });
  const { id, driver } = await rideUpTo(server, 'on_trip', { customer });
  const { proxyNumber } = await sessionOf(customer, id);
  expect(await whoRings({ s: { ...server.s, countries: ['TR'] } }, driver.phone, proxyNumber)).toBe('no-session');
  expect(await whoRings(server, driver.phone, proxyNumber)).toBe(customer.phone);
  expect(await whoRings(server, driver.phone, proxyNumber)).toBe('limit');
  expect(await whoRings(server, customer.phone, proxyNumber)).toBe(driver.phone);
  await server.advance(HOUR);
  expect(await whoRings(server, driver.phone, proxyNumber)).toBe(customer.phone);
});

test('on a run of three each order has its own number, and one that is handed back takes only its own away', async () => {
  const server = await startServer();
  const { driver, orders } = await runOfThree(server);
  const numbers: string[] = [];
  for (const { id } of orders) numbers.push((await sessionOf(driver, id)).proxyNumber);
  const ringing = (from: string) => Promise.all(numbers.map((number) => whoRings(server, from, number)));
  const phones = orders.map(({ customer }) => customer.phone);
  expect(await ringing(driver.phone)).toEqual(phones);
  expect(await ringing(phones[1])).toEqual(['no-session', driver.phone, 'no-session']);
  expect(await refusal(sessionOf(orders[0].customer, orders[1].id))).toMatchObject({ status: 404 });

  await driver.call('POST /jobs/:id/hand-back', orders[1]);
  expect(await ringing(driver.phone)).toEqual([phones[0], 'no-session', phones[2]]);
});
