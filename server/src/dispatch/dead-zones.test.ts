import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { sandboxHolds } from '../payments/sandbox/tables';
import { after } from '../platform/clock';
import { alertsOn } from '../testing/alerts';
import { expectBooksToBalance } from '../testing/books';
import { offerTo, orderUpTo, rideUpTo, runOfThree, takeOffer } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';

const kitchen = near(600);
const SILENCE = 3 * MINUTE + 20 * SECOND;

/** An order whose courier was last heard at `lastSeen`, with a second courier standing by. */
async function silentCourier(lastSeen: typeof spot) {
  const server = await startServer();
  const order = await orderUpTo(server, 'assigned');
  await order.driver.moveTo(lastSeen);
  await server.advance(MINUTE);
  await server.advance(SILENCE - MINUTE);
  const second = await server.driver({ at: near(800) });
  await server.advance(2 * SECOND);
  const onBoard = async () => (await order.partner.call('GET /partner/board')).orders[0];
  return { ...order, server, second, onBoard };
}

test('a courier who falls silent at the restaurant keeps the order, and the pickup counts from its tap', async () => {
  const { server, id, params, customer, driver, second, onBoard } = await silentCourier(kitchen);
  expect(await offerTo(second)).toBeNull();
  expect(await alertsOn(server, id)).toEqual(['driver_silent']);
  expect((await onBoard())?.askedIfLeft).toBe(true);

  await driver.call('POST /orders/:id/pickup', { params, body: { ageMs: 2 * MINUTE, fix: kitchen } });
  const pickedUp = { status: 'picked_up', at: after(server.s.clock.now(), -2 * MINUTE).toISOString() };
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    steps: expect.arrayContaining([pickedUp]),
  });
  await driver.moveTo(near(500));
  await server.advance(10 * SECOND);
  expect(await alertsOn(server, id)).toEqual([]);
});

test('the kitchen is no longer asked once the courier is heard, and a late answer changes nothing', async () => {
  const { server, params, partner, driver, onBoard } = await silentCourier(kitchen);
  await driver.moveTo(kitchen);
  await server.advance(10 * SECOND);
  expect(await onBoard()).not.toHaveProperty('askedIfLeft');
  await partner.call('POST /orders/:id/food-left', { params, body: { left: false } });
  expect((await driver.call('GET /driver/me')).job?.id).toBe(params.id);
});

test("the kitchen's yes is the pickup, and the courier's own tap is then a repeat", async () => {
  const { params, partner, driver } = await silentCourier(kitchen);
  expect((await partner.call('POST /orders/:id/food-left', { params, body: { left: true } })).status).toBe('picked_up');
  expect((await driver.call('POST /orders/:id/pickup', { params })).status).toBe('picked_up');
});

test("the kitchen's no sends another courier", async () => {
  const { server, id, params, partner, second } = await silentCourier(kitchen);
  await partner.call('POST /orders/:id/food-left', { params, body: { left: false } });
  expect((await takeOffer(server, second)).job?.id).toBe(id);
  expect(await alertsOn(server, id)).toEqual([]);
});

test('an order that was lost to silence on the way goes back to its courier, unless another has accepted it', async () => {
  const { id, params, driver, second } = await silentCourier(near(2000));
  expect((await offerTo(second))?.jobId).toBe(id);
  await driver.call('POST /orders/:id/pickup', { params, body: { ageMs: MINUTE } });
  expect((await driver.call('GET /driver/me')).job).toMatchObject({ id, status: 'picked_up' });
  expect(await offerTo(second)).toBeNull();
});

test('once it has passed to another, both couriers and an agent are told, once', async () => {
  const { server, id, params, driver, second } = await silentCourier(near(2000));
  await takeOffer(server, second);
  const socket = await second.connect();
  for (const step of ['pickup', 'deliver'] as const) {
    expect(await refusal(driver.call(`POST /orders/:id/${step}`, { params }))).toMatchObject({
      code: 'job_passed_on',
      status: 404,
    });
  }
  expect(await socket.heard('order.status')).toMatchObject([{ action: 'late_step' }]);
  expect((await second.call('GET /driver/me')).job).toMatchObject({ contested: true });
  expect(await alertsOn(server, id)).toEqual(['late_step']);
  expect((await refusal((await server.driver()).call('POST /orders/:id/pickup', { params }))).code).toBe('not_found');
});

test('a ride that was made while it was being cancelled comes to an agent', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'assigned');
  await server.advance(2 * MINUTE);
  await customer.call('POST /rides/:id/cancel', { params });
  const late = driver.call('POST /rides/:id/arrive', { params, body: { ageMs: 90 * SECOND } });
  expect((await refusal(late)).code).toBe('wrong_step');
  expect(await alertsOn(server, id)).toEqual(['late_step']);
});

test('a ride whose driver stays silent ends after twelve minutes, and one that is handed back after three', async () => {
  const server = await startServer();
  const rides = [await rideUpTo(server, 'assigned'), await rideUpTo(server, 'assigned')];
  await rides[1].driver.call('POST /jobs/:id/hand-back', rides[1]);
  const startedAt = server.s.clock.now();
  for (let minutes = 0; minutes < 12; minutes++) await server.advance(MINUTE);
  expect(await Promise.all(rides.map((ride) => ride.customer.call('GET /rides/:id', ride)))).toMatchObject(
    [12, 3].map((minutes) => ({ status: 'no_driver', endedAt: after(startedAt, minutes * MINUTE).toISOString() })),
  );
});

test.each(['assigned', 'arrived'] as const)(
  'a ride in a dead zone since it was %s is finished and charged once',
  async (stage) => {
    const server = await startServer();
    const { id, params, fareKurus, customer, driver } = await rideUpTo(server, stage);
    for (let minutes = 0; minutes < 10; minutes++) await server.advance(MINUTE);
    for (let tries = 0; tries < 2; tries++) {
      await driver.call('POST /rides/:id/arrive', { params, body: { ageMs: 9 * MINUTE } });
      await driver.call('POST /rides/:id/start', { params, body: { ageMs: 9 * MINUTE } });
      await driver.call('POST /rides/:id/complete', { params, body: { ageMs: 2 * MINUTE } });
      await server.advance();
    }
    const endedAt = after(server.s.clock.now(), -2 * MINUTE).toISOString();
    expect(await customer.call('GET /rides/:id', { params })).toMatchObject({
      status: 'completed',
      fareKurus,
      endedAt,
    });
    expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ capturedKurus: fareKurus }]);
    expect(await alertsOn(server, id)).toEqual([]);
  },
);

test('a run that is fetched and delivered in a dead zone is finished and paid once', async () => {
  const server = await startServer();
  const { driver, partner, orders } = await runOfThree(server);
  await driver.moveTo(kitchen);
  await driver.call('POST /orders/:id/pickup', orders[0]);
  for (let minutes = 0; minutes < 10; minutes++) await server.advance(MINUTE);
  const asked = (await partner.call('GET /partner/board')).orders.filter(({ askedIfLeft }) => askedIfLeft);
  expect(asked.map(({ id }) => id).sort()).toEqual([orders[1].id, orders[2].id].sort());

  for (let tries = 0; tries < 2; tries++) {
    for (const [index, { params, at }] of orders.entries()) {
      await driver.call('POST /orders/:id/pickup', { params, body: { ageMs: 9 * MINUTE, fix: kitchen } });
      await driver.call('POST /orders/:id/deliver', { params, body: { ageMs: (6 - 2 * index) * MINUTE, fix: at } });
    }
    await driver.call('POST /jobs/:id/cash-collected', { ...orders[1], body: { amountKurus: 25_500 } });
    await server.advance();
  }
  expect(await driver.call('GET /driver/me')).toMatchObject({ job: null, today: { earningsKurus: 4500 } });
  for (const { id } of orders) expect(await alertsOn(server, id)).toEqual([]);
  await expectBooksToBalance(server.s);
});

test('a ride that followed a delivery counts, though its steps leave the dead zone first', async () => {
  const server = await startServer();
  const { driver, params } = await orderUpTo(server, 'picked_up');
  await driver.moveTo(spot);
  const ride = await rideUpTo(server, 'assigned', { driver });
  for (let minutes = 0; minutes < 10; minutes++) await server.advance(MINUTE);
  await driver.call('POST /rides/:id/arrive', { ...ride, body: { ageMs: 8 * MINUTE } });
  await driver.call('POST /rides/:id/start', { ...ride, body: { ageMs: 8 * MINUTE } });
  await driver.call('POST /rides/:id/complete', { ...ride, body: { ageMs: 2 * MINUTE } });
  await driver.call('POST /orders/:id/deliver', { params, body: { ageMs: 9 * MINUTE } });
  expect(await driver.call('GET /driver/me')).toMatchObject({ job: null, today: { rides: 1, deliveries: 1 } });
});

test('the five minutes start at the door or on the tap, and not 280 m away', async () => {
  const server = await startServer();
  const waitOf = async ({ driver }: typeof parked) => (await driver.call('GET /driver/me')).job!.waitEndsAt;
  const parked = await orderUpTo(server, 'picked_up');
  const underground = await orderUpTo(server, 'picked_up');
  for (const { driver } of [parked, underground]) await driver.moveTo(near(280));
  await server.advance(6 * MINUTE);
  expect(await parked.customer.call('GET /orders/:id', parked)).toMatchObject({ status: 'arriving' });
  expect((await refusal(parked.driver.call('POST /orders/:id/unreachable', parked))).code).toBe('wait_longer');
  await parked.driver.moveTo(near(70));
  expect(await waitOf(parked)).toBe(after(server.s.clock.now(), 5 * MINUTE).toISOString());

  await underground.driver.call('POST /orders/:id/arriving', { ...underground, body: { ageMs: 5 * MINUTE } });
  expect(await underground.driver.call('POST /orders/:id/unreachable', underground)).toMatchObject({ withAgent: true });
});

test.each([
  ['is owed by the courier, and becomes the customer’s credit once', 0, 8550],
  ['buys no credit when the sum is more than any phone showed', 1, 0],
])('cash taken for a line that the courier never heard was removed %s', async (_, inventedKurus, creditKurus) => {
  const server = await startServer();
  const [agent, partner] = [await server.agent(), await server.partner()];
  const items = partner.menu.slice(0, 2).map(({ id }) => ({ menuItemId: id, qty: 1 }));
  const { params, customer, driver } = await orderUpTo(server, 'assigned', {
    partner,
    cash: true,
    checkout: { items },
  });
  const shownKurus = (await driver.call('GET /driver/me')).job!.cashToCollectKurus;
  const [dueKurus, amountKurus] = [shownKurus - 8550, shownKurus + inventedKurus];
  await partner.call('POST /orders/:id/remove-line', { params, body: { index: 1 } });
  await driver.call('POST /orders/:id/pickup', { params });
  await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
  await driver.call('POST /jobs/:id/cash-collected', { params, body: { amountKurus } });
  await driver.call('POST /jobs/:id/cash-collected', { params, body: { amountKurus } });
  expect(await agent.call('GET /desk/jobs/:id', { params })).toMatchObject({
    attention: 'cash_differs',
    cashTakenKurus: amountKurus,
    amountKurus: dueKurus,
    refundedKurus: creditKurus,
    refundableKurus: dueKurus,
  });
  expect(await customer.call('GET /me/credit')).toEqual({ creditKurus });
  expect((await driver.call('GET /driver/statement')).balanceKurus).toBe(1500 - dueKurus - creditKurus);
  expect((await agent.call('GET /desk/ledger/summary')).days).toMatchObject([{ incomeKurus: 0 }]);
  await expectBooksToBalance(server.s);
});

test('food marked as delivered far from the door is asked after, and the courier learns nothing of the answer', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await orderUpTo(server, 'picked_up');
  const answer = (came: boolean) => customer.call('POST /orders/:id/food-came', { params, body: { came } });
  await driver.moveTo(near(3000));
  const couriersView = await driver.call('POST /orders/:id/deliver', { params });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ deliveryCheck: 'asked' });
  expect(await alertsOn(server, id)).toEqual(['finished_far_away']);
  await answer(true);
  expect(await alertsOn(server, id)).toEqual([]);
  for (let taps = 0; taps < 2; taps++) expect(await answer(false)).toMatchObject({ deliveryCheck: 'missing' });
  expect((await customer.call('GET /tickets')).items).toMatchObject([{ category: 'not_delivered' }]);
  expect(await driver.call('GET /orders/:id', { params })).toEqual(couriersView);
});

test('a driver who is 3 km from the pickup cannot arrive, and the passenger can still cancel', async () => {
  const server = await startServer();
  const { params, customer, driver } = await rideUpTo(server, 'assigned');
  await driver.moveTo(near(3000));
  expect(await refusal(driver.call('POST /rides/:id/arrive', { params }))).toMatchObject({
    code: 'too_far_from_pickup',
    distanceM: 3000,
  });
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({ status: 'assigned', canCancel: true });
  expect((await driver.call('POST /rides/:id/arrive', { params, body: { fix: near(290) } })).status).toBe('arrived');
});

test('a fix counts from its own time, and an old or approximate one is no position', async () => {
  const server = await startServer();
  const driver = await server.driver();
  const goOnline = (accuracyM: number) =>
    driver.call('POST /driver/online', { body: { online: true, ...spot, accuracyM } });
  expect((await refusal(goOnline(2000))).code).toBe('location_imprecise');
  const { lastFixAt } = await goOnline(15);
  await server.advance(5 * MINUTE);
  async function lastFixAfter(fix: object) {
    await driver.call('POST /driver/location', { body: { ...spot, ...fix } });
    return (await driver.call('GET /driver/me')).lastFixAt;
  }
  expect([await lastFixAfter({ accuracyM: 2000 }), await lastFixAfter({ ageMs: 2 * MINUTE })]).toEqual([
    lastFixAt,
    lastFixAt,
  ]);
  expect(await lastFixAfter({ ageMs: 20 * SECOND })).toBe(after(server.s.clock.now(), -20 * SECOND).toISOString());
});

test("signing out ends a driver's shift and an agent's duty", async () => {
  const server = await startServer();
  const { id, driver } = await rideUpTo(server, 'searching');
  const [next, agent] = [await server.driver({ at: near(2000) }), await server.agent()];
  await server.advance();
  await agent.call('PUT /calls/duty', { body: { onDuty: true } });
  for (const user of [driver, agent]) await user.call('POST /auth/sign-out');
  await server.advance();
  expect((await offerTo(next))?.jobId).toBe(id);
  expect((await (await server.signIn(driver.phone)).call('GET /driver/me')).online).toBe(false);
  expect((await (await server.signIn(agent.phone)).call('GET /calls/duty')).onDuty).toBe(false);
});

test('a sign-out that arrives late ends its session, and not a shift that began since on another phone', async () => {
  const server = await startServer();
  const old = [await server.driver({ at: spot }), await server.agent()] as const;
  await server.advance(10 * MINUTE);
  const [driver, agent] = [await server.signIn(old[0].phone), await server.signIn(old[1].phone)];
  await driver.call('POST /driver/online', { body: { online: true, ...spot } });
  await agent.call('PUT /calls/duty', { body: { onDuty: true } });
  for (const phone of old) {
    await phone.call('POST /auth/sign-out', { body: { ageMs: 9 * MINUTE } });
    expect((await phone.send('GET /me')).status).toBe(401);
  }
  expect((await driver.call('GET /driver/me')).online).toBe(true);
  expect((await agent.call('GET /calls/duty')).onDuty).toBe(true);
});
