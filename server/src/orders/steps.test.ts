import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { createStandInGeo } from '../geo/stand-in';
import { sandboxHolds } from '../payments/sandbox/tables';
import { alertsOn } from '../testing/alerts';
import { offerTo, orderUpTo, placeOrder, takeOffer } from '../testing/journeys';
import { near, spot, startServer, type Customer } from '../testing/server';
import { refusal } from '../testing/user';

const seenBy = (customer: Customer, params: { id: string }) =>
  customer.call('GET /orders/:id', { params }) as Promise<any>;

test('an order unanswered for five minutes is rejected and its hold released; two in a row close the restaurant', async () => {
  const server = await startServer();
  const { params, customer, partner } = await orderUpTo(server, 'placed');
  await placeOrder(customer, partner);
  await server.advance(5 * MINUTE - 1);
  expect((await seenBy(customer, params)).status).toBe('placed');
  await server.advance(1);
  expect(await seenBy(customer, params)).toMatchObject({
    status: 'rejected',
    endReason: 'unanswered',
    payment: { releasedAt: server.s.clock.now().toISOString() },
  });
  expect(await refusal(partner.call('POST /orders/:id/accept', { params }))).toMatchObject({
    status: 409,
    current: { status: 'rejected' },
  });
  expect((await refusal(placeOrder(customer, partner))).code).toBe('restaurant_closed');
  expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ refunded: true }, { refunded: true }]);
});

test('a router that fails does not keep a kitchen from accepting', async () => {
  const geo = { ...createStandInGeo(), route: () => Promise.reject(new Error('on purpose')) };
  const { params, customer } = await orderUpTo(await startServer({ geo }), 'accepted');
  expect(await seenBy(customer, params)).toMatchObject({ status: 'accepted', etaAt: expect.any(String) });
});

test('steps go in order, each by its own party, and repeating one changes nothing', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'assigned');
  expect((await refusal(driver.call('POST /orders/:id/deliver', { params }))).code).toBe('wrong_step');
  expect((await refusal(customer.call('POST /orders/:id/cancel', { params }))).code).toBe('wrong_step');
  expect((await refusal(driver.call('POST /orders/:id/cancel', { params }))).code).toBe('forbidden');
  expect((await refusal((await server.partner()).call('POST /orders/:id/ready', { params }))).code).toBe('not_found');

  const { version } = await driver.call('POST /orders/:id/pickup', { params });
  expect(await driver.call('POST /orders/:id/pickup', { params })).toMatchObject({ version });
  expect(await partner.call('POST /orders/:id/accept', { params })).toMatchObject({ version, status: 'picked_up' });
  expect((await refusal(partner.call('POST /orders/:id/cancel', { params }))).code).toBe('wrong_step');
  await server.advance(MINUTE);
  expect((await seenBy(customer, params)).status).toBe('picked_up');
});

test('of an acceptance and a cancellation at once, exactly one wins', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  for (let round = 0; round < 5; round++) {
    const params = { id: (await placeOrder(customer, partner)).id };
    const [accept, cancel] = await Promise.all([
      partner.send('POST /orders/:id/accept', { params }),
      customer.send('POST /orders/:id/cancel', { params }),
    ]);
    expect([accept.status, cancel.status].sort()).toEqual([200, 409]);
    expect((await seenBy(customer, params)).status).toBe(accept.ok ? 'accepted' : 'cancelled');
  }
});

test("a cancellation stays on the kitchen's board until it is acknowledged", async () => {
  const { params, customer, partner } = await orderUpTo(await startServer(), 'placed');
  await customer.call('POST /orders/:id/cancel', { params });
  expect(await partner.call('GET /partner/board')).toMatchObject({
    orders: [{ status: 'cancelled', endReason: 'customer', needsAcknowledgement: true }],
    today: { delivered: 0, salesKurus: 0, lost: 1 },
  });
  await partner.call('POST /orders/:id/acknowledge', { params });
  expect((await partner.call('GET /partner/board')).orders).toEqual([]);
});

test('the courier search starts ten minutes before the food is due, and a delay moves it and the ETA', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'placed');
  await partner.call('POST /orders/:id/accept', { params, body: { preparationMinutes: 20 } });
  const etaBefore = Date.parse((await seenBy(customer, params)).etaAt);
  for (let taps = 0; taps < 2; taps++)
    await partner.call('POST /orders/:id/delay', { params, body: { delayMinutes: 5 } });
  expect(Date.parse((await seenBy(customer, params)).etaAt) - etaBefore).toBe(5 * MINUTE);

  await server.advance(15 * MINUTE - 3 * SECOND);
  await driver.moveTo(near(900));
  await server.advance(3 * SECOND - 1);
  expect(await offerTo(driver)).toBeNull();
  await server.advance(1);
  expect((await offerTo(driver))?.jobId).toBe(params.id);
});

test('a sold-out line is removed: the customer pays less, never a higher fee, and may cancel', async () => {
  const server = await startServer();
  const partner = await server.partner();
  const items = partner.menu.slice(0, 2).map(({ id }) => ({ menuItemId: id, qty: 2 }));
  const { params, customer, driver } = await orderUpTo(server, 'assigned', { partner, checkout: { items } });
  for (let taps = 0; taps < 2; taps++)
    await partner.call('POST /orders/:id/remove-line', { params, body: { index: 0 } });
  expect((await refusal(partner.call('POST /orders/:id/remove-line', { params, body: { index: 1 } }))).code).toBe(
    'last_line',
  );
  expect(await seenBy(customer, params)).toMatchObject({
    items: [{ removed: true }, { removed: false }],
    subtotalKurus: 17_100,
    deliveryFeeKurus: 0,
    totalKurus: 17_100,
    canCancel: true,
  });
  await driver.call('POST /orders/:id/pickup', { params });
  await driver.call('POST /orders/:id/deliver', { params });
  await server.advance();
  expect(await server.s.db.select().from(sandboxHolds)).toMatchObject([{ amountKurus: 41_100, capturedKurus: 17_100 }]);
});

test('with no courier, the customer may cancel and an agent is told after one round; at 30 minutes it is cancelled', async () => {
  const server = await startServer();
  const { id, params, customer } = await orderUpTo(server, 'accepted', { driver: await server.driver() });
  await server.advance();
  await server.advance(3 * MINUTE - 1);
  expect(await seenBy(customer, params)).toMatchObject({ canCancel: false, courierLate: false });
  await server.advance(1);
  expect(await seenBy(customer, params)).toMatchObject({ canCancel: true, courierLate: true });
  expect(await alertsOn(server, id)).toEqual(['no_courier']);
  await server.advance(27 * MINUTE - 1);
  expect((await seenBy(customer, params)).status).toBe('preparing');
  await server.advance(1);
  expect(await seenBy(customer, params)).toMatchObject({
    status: 'cancelled',
    endReason: 'no_courier',
    payment: { releasedAt: expect.any(String) },
  });
});

test('a courier found in a later round takes the order off the agents’ list', async () => {
  const server = await startServer();
  const { id, params, customer } = await orderUpTo(server, 'accepted', { driver: await server.driver() });
  await server.advance();
  await server.advance(4 * MINUTE);
  const latecomer = await server.driver({ at: near(2000) });
  await server.advance(2 * SECOND);
  await takeOffer(server, latecomer);
  expect(await seenBy(customer, params)).toMatchObject({ canCancel: false, courierLate: false });
  expect(await alertsOn(server, id)).toEqual([]);
});

test('the pin moves up to 300 m from where it was first put, until Arriving, and only the courier is told', async () => {
  const server = await startServer();
  const { params, customer, partner, driver } = await orderUpTo(server, 'assigned');
  const move = (eastM: number) => customer.call('POST /orders/:id/move-pin', { params, body: near(0, eastM) });
  await move(100);
  expect(await driver.call('POST /orders/:id/pickup', { params })).toMatchObject({ pinMovedM: 0 });
  await move(200);
  const [courierSocket, kitchenSocket] = [await driver.connect(), await partner.connect()];
  await move(299);
  expect((await refusal(move(301))).code).toBe('pin_too_far');
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({
    door: { ...near(0, 299), flat: '7' },
    pinMovedM: 199,
  });
  expect(await courierSocket.heard('order.status')).toMatchObject([{ action: 'move_pin' }]);
  expect(await kitchenSocket.heard('order.status')).toEqual([]);

  await driver.call('POST /orders/:id/arriving', { params });
  expect((await refusal(move(10))).code).toBe('wrong_step');
});

test('after five minutes at the door, "unreachable" goes to an agent', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await orderUpTo(server, 'picked_up');
  for (const waitMs of [2 * MINUTE, 2 * MINUTE, MINUTE - 1]) {
    await driver.moveTo(spot);
    await server.advance(waitMs);
  }
  expect((await refusal(driver.call('POST /orders/:id/unreachable', { params }))).code).toBe('wait_longer');
  await server.advance(1);
  expect(await driver.call('POST /orders/:id/unreachable', { params })).toMatchObject({ withAgent: true });
  expect(await alertsOn(server, id)).toEqual(['customer_unreachable']);
  expect(await seenBy(customer, params)).toMatchObject({ unreachable: true });
});

test("the courier's view has the banknote from before pickup until the cash is answered for, and its events carry its version", async () => {
  const server = await startServer();
  const checkout = { wishes: { payingWithKurus: 40_000 } };
  const { params, driver } = await orderUpTo(server, 'assigned', { cash: true, checkout });
  const socket = await driver.connect();
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({ payingWithKurus: 40_000 });
  await driver.call('POST /orders/:id/pickup', { params });
  // The silence is flagged for the agents, which the courier must not be able to tell.
  await server.advance(3 * MINUTE);
  const delivered = await driver.call('POST /orders/:id/deliver', { params });
  expect(delivered).toMatchObject({ door: null, payingWithKurus: 40_000, unpaid: false });
  expect((await socket.heard('order.status')).at(-1)).toMatchObject({ action: 'deliver', version: delivered.version });
  expect(await driver.call('POST /jobs/:id/not-paid', { params })).toMatchObject({
    payingWithKurus: null,
    unpaid: true,
  });
});

test('a partner who ordered from their own kitchen can cancel after accepting', async () => {
  const server = await startServer();
  const partner = await server.partner();
  const customer = await server.customer({ phone: partner.phone });
  const { params } = await orderUpTo(server, 'accepted', { customer, partner });
  expect((await partner.call('POST /orders/:id/cancel', { params })).status).toBe('cancelled');
});
