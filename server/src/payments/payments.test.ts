import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { AT_ONCE } from '../platform/due-lane';
import { tickets } from '../support/tables';
import { faultyGateway } from '../testing/gateway';
import { checkoutBody, offerTo, orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { spot, startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { checkGateway } from './gateway-kit';
import { testCards } from './sandbox/gateway';

async function start() {
  const { gateway, faults, calls, books } = await faultyGateway();
  const server = await startServer({ gateway });
  return { server, gateway, faults, calls, books, customer: await server.customer(), partner: await server.partner() };
}

test('cash is always there, a card can be the default, and deleting it strands no order', async () => {
  const { server, customer, partner } = await start();
  const defaults = async () => (await customer.call('GET /payment-methods')).items.filter((method) => method.isDefault);
  expect(await defaults()).toEqual([{ id: customer.cashId, kind: 'cash', last4: null, isDefault: true }]);
  await customer.call('POST /payment-methods/:id/default', { params: { id: customer.cardId } });
  expect(await defaults()).toMatchObject([{ kind: 'card', last4: '4242' }]);
  expect(
    (await refusal(customer.call('DELETE /payment-methods/:id', { params: { id: customer.cashId } }))).status,
  ).toBe(404);
  expect((await refusal(customer.call('POST /payment-methods', { body: { cardToken: 'x' } }))).code).toBe(
    'card_unknown',
  );

  const { params, driver } = await orderUpTo(server, 'picked_up', { customer, partner });
  await customer.call('DELETE /payment-methods/:id', { params: { id: customer.cardId } });
  expect(await defaults()).toMatchObject([{ kind: 'cash' }]);
  await driver.call('POST /orders/:id/deliver', { params });
  await server.advance();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    paymentStatus: 'paid',
    payment: { last4: '4242' },
  });
});

test('a card is saved once, under any token and from two devices at once, and ten cards are the most', async () => {
  const { gateway, customer } = await start();
  const add = (cardToken: string) => customer.call('POST /payment-methods', { body: { cardToken } });
  expect((await add(testCards.working.token)).id).toBe(customer.cardId);

  gateway.describeCard = async (token) => ({ last4: '1111', fingerprint: token.split('/')[0]! });
  const [first, second] = await Promise.all([add('visa/1'), add('visa/2')]);
  expect(second.id).toBe(first.id);
  for (let card = 4; card <= 10; card++) await add(`card ${card}`);
  expect((await refusal(add('card 11'))).code).toBe('too_many_cards');
  expect((await add('visa/3')).id).toBe(first.id);
});

test('with no gateway the service takes cash only', async () => {
  const customer = await (await startServer({ gateway: undefined })).customer();
  expect(await customer.call('GET /payment-methods')).toMatchObject({
    cardsAccepted: false,
    items: [{ kind: 'cash' }],
  });
  const adding = customer.call('POST /payment-methods', { body: { cardToken: testCards.working.token } });
  expect((await refusal(adding)).code).toBe('cards_not_accepted');
});

test("a declined card, or someone else's, makes no order", async () => {
  const { server, books, customer, partner } = await start();
  expect(await refusal(placeOrder(customer, partner, { paymentMethodId: customer.decliningCardId }))).toMatchObject({
    status: 402,
    code: 'card_declined',
  });
  expect(
    (await refusal(placeOrder(customer, partner, { paymentMethodId: (await server.customer()).cardId }))).status,
  ).toBe(404);
  expect((await customer.call('GET /orders')).items).toEqual([]);
  expect(await books()).toEqual([]);
});

test('a double tap, or a retry after the gateway timed out, gives one order and one hold', async () => {
  const { server, faults, calls, books, customer, partner } = await start();
  const request = { body: checkoutBody(customer, partner), idempotencyKey: 'dinner' };
  faults.authorize.push('after');
  expect((await refusal(customer.call('POST /orders', request))).code).toBe('payment_unavailable');

  const orders = await Promise.all([1, 2, 3, 4, 5].map(() => customer.call('POST /orders', request)));
  await server.advance(3 * MINUTE);
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect((await customer.call('GET /orders')).items).toHaveLength(1);
  expect(await books()).toMatchObject([{ amountKurus: 25_500, refunded: false }]);
  await Promise.all([1, 2, 3].map(() => customer.call('POST /orders', { ...request, idempotencyKey: 'supper' })));
  expect(calls).toEqual(['authorize 25500', 'authorize 25500']);
});

test.each(['before', 'after'] as const)(
  'a hold whose order never came to be is released (timeout %s)',
  async (fault) => {
    const { server, faults, books, customer, partner } = await start();
    const request = { body: checkoutBody(customer, partner), idempotencyKey: 'dinner' };
    faults.authorize.push(fault);
    await refusal(customer.call('POST /orders', request));
    await server.advance(3 * MINUTE);
    expect(await books()).toMatchObject(fault === 'after' ? [{ capturedKurus: null, refunded: true }] : []);
    expect((await refusal(customer.call('POST /orders', request))).code).toBe('payment_expired');
  },
);

test('a capture is retried through timeouts, and takes the money once', async () => {
  const { server, faults, calls, books, customer, partner } = await start();
  faults.capture.push('before', 'after');
  const { params } = await orderUpTo(server, 'delivered', { customer, partner });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'pending' });
  for (let tries = 0; tries < 2; tries++) await server.advance(MINUTE);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'paid' });
  expect(await books()).toMatchObject([{ capturedKurus: 25_500, refunded: false }]);
  expect(calls).toEqual(['authorize 25500', 'capture 25500']);
});

test('a capture that keeps failing sets failed, frees the hold and opens a ticket; the order stays delivered', async () => {
  const { server, faults, books, customer, partner } = await start();
  faults.capture.push(...Array(20).fill('before'));
  const { id, params } = await orderUpTo(server, 'delivered', { customer, partner });
  for (let tries = 0; tries < 10; tries++) await server.advance(10 * MINUTE);
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    status: 'delivered',
    paymentStatus: 'failed',
  });
  expect(await books()).toMatchObject([{ refunded: true }]);
  expect(await server.s.db.select().from(tickets)).toMatchObject([{ jobId: id, userId: customer.id }]);
});

test('"not paid" frees the driver, opens a ticket and bars that customer from cash', async () => {
  const { server, customer, partner } = await start();
  const { id, params, driver } = await orderUpTo(server, 'picked_up', { customer, partner, cash: true });
  await driver.moveTo(spot);
  await driver.call('POST /orders/:id/deliver', { params });
  for (let taps = 0; taps < 2; taps++) await driver.call('POST /jobs/:id/not-paid', { params });

  expect((await driver.call('GET /driver/me')).job).toBeNull();
  await server.advance(30 * MINUTE);
  expect((await refusal(driver.call('POST /jobs/:id/cash-collected', { params }))).code).toBe('wrong_step');
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ paymentStatus: 'failed' });
  expect(await server.s.db.select().from(tickets)).toMatchObject([{ jobId: id }]);
  expect((await refusal(placeOrder(customer, partner, { paymentMethodId: customer.cashId }))).code).toBe(
    'cash_not_allowed',
  );
  expect((await placeOrder(customer, partner)).status).toBe('placed');
});

test('the gateway kit passes the sandbox, and fails a gateway that refunds everything when asked for a part', async () => {
  const { gateway } = await start();
  const cards = { working: testCards.working.token, declining: testCards.declining.token };
  const failures = async (candidate: typeof gateway) =>
    (await checkGateway(candidate, cards)).filter(({ failure }) => failure).map(({ name }) => name);
  expect(await failures(gateway)).toEqual([]);
  const generous = {
    ...gateway,
    refund: (id: string, reference: string, amount?: number) => gateway.refund(id, reference, amount && 900),
  };
  expect(await failures(generous)).toEqual(['a capture may be for less, and is refunded in parts']);
});

test('a provider that hangs holds up no offer, and one that is down is named as the cause', async () => {
  const { server, gateway, customer, partner } = await start();
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  gateway.refund = () => answered;
  const cancelled = async () =>
    customer.call('POST /orders/:id/cancel', { params: { id: (await placeOrder(customer, partner)).id } });
  for (let order = 0; order < AT_ONCE; order++) await cancelled();
  const driver = await server.driver({ at: spot });
  server.app.due.start();
  const { id } = await rideUpTo(server, 'searching', { customer, driver, cash: true });
  await expect
    .poll(() => offerTo(driver))
    .toMatchObject({ jobId: id })
    .finally(answer);

  gateway.describeCard = gateway.cardFormUrl = () => Promise.reject(new Error('down'));
  for (const asking of [
    () => customer.call('POST /payment-methods', { body: { cardToken: testCards.working.token } }),
    () => customer.call('POST /payment-methods/card-form', { body: { returnUrl: 'moto://cards' } }),
  ]) {
    expect((await refusal(asking())).code).toBe('payment_unavailable');
  }
});
