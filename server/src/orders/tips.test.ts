import { policy } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { alertsOn } from '../testing/alerts';
import { expectBooksToBalance } from '../testing/books';
import { orderUpTo, placeOrder } from '../testing/journeys';
import { spot, startServer, type Courier } from '../testing/server';
import { refusal } from '../testing/user';

const checkout = { tipKurus: 2000 };
const linesOf = async (driver: Courier) =>
  Object.fromEntries((await driver.call('GET /driver/statement')).lines.map((each) => [each.line, each.amountKurus]));

test('a tip is at most the food, and must be in the total that was shown', async () => {
  const server = await startServer();
  const [customer, partner] = [await server.customer(), await server.partner()];
  const tipping = (changes: object) => placeOrder(customer, partner, changes);
  expect(await refusal(tipping({ tipKurus: 24_001 }))).toMatchObject({ code: 'tip_too_large', limitKurus: 24_000 });
  expect((await refusal(tipping({ tipKurus: -1 }))).code).toBe('invalid_request');
  expect(await refusal(tipping({ ...checkout, totalKurus: 25_500 }))).toMatchObject({ basket: { totalKurus: 27_500 } });
  expect((await customer.call('GET /orders')).items).toEqual([]);
  // A tip does not count toward free delivery.
  expect(await tipping({ tipKurus: 24_000 })).toMatchObject({ deliveryFeeKurus: 1500, totalKurus: 49_500 });
});

test('it goes whole to the courier, past commission, a removed line and a full refund', async () => {
  const server = await startServer();
  const agent = await server.agent();
  await agent.call('POST /desk/tariff', { body: { commissionPercent: 20 } });
  const { params, customer, partner, driver } = await orderUpTo(server, 'assigned', { checkout });
  await partner.call('POST /orders/:id/remove-line', { params, body: { index: 0, keepQty: 1 } });
  expect(await driver.call('POST /orders/:id/pickup', { params })).toMatchObject({
    tipKurus: 2000,
    earningsKurus: 3500,
  });
  await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', borneBy: 'restaurant' } });
  await server.advance();
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    ...checkout,
    totalKurus: 15_500,
    refundedKurus: 15_500,
  });
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500, tips: 2000 });
  expect((await driver.call('GET /driver/me')).today.earningsKurus).toBe(3500);
  expect((await partner.call('GET /partner/statement')).balanceKurus).toBe(0);
  await expectBooksToBalance(server.s);
});

test('in cash it is collected with the rest, and earned only if it is paid', async () => {
  const server = await startServer();
  const { params, driver } = await orderUpTo(server, 'picked_up', { cash: true, checkout });
  const delivered = await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
  expect(delivered).toMatchObject({ cashToCollectKurus: 27_500 });
  await driver.call('POST /jobs/:id/not-paid', { params });
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500 });
  await expectBooksToBalance(server.s);
  await driver.call('POST /jobs/:id/cash-collected', { params });
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500, tips: 2000, cash: -27_500 });
  await expectBooksToBalance(server.s);
});

test('a trip to a door where nobody came is paid without it', async () => {
  const server = await startServer();
  const { params, driver } = await orderUpTo(server, 'picked_up', { checkout });
  await driver.call('POST /orders/:id/arriving', { params });
  await server.advance(policy.jobs.doorWaitMs);
  await driver.call('POST /orders/:id/unreachable', { params });
  await (await server.agent()).call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'cancel' } });
  await server.advance();
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500 });
  await expectBooksToBalance(server.s);
});

test('a courier with no signal since the pickup asks for the total without it, and the receipt follows', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await orderUpTo(server, 'assigned', { cash: true, checkout });
  for (const route of ['POST /orders/:id/pickup', 'POST /orders/:id/deliver', 'POST /jobs/:id/cash-collected'] as const)
    await driver.call(route, { params, body: { fix: spot, amountKurus: 25_500 } });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    tipKurus: 0,
    totalKurus: 25_500,
    paymentStatus: 'paid',
  });
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500, cash: -25_500 });
  expect(await alertsOn(server, id)).toEqual([]);
  await expectBooksToBalance(server.s);
});

test('a courier who missed both the tip and a removed line owes only what they took', async () => {
  const server = await startServer();
  const order = await orderUpTo(server, 'assigned', { cash: true, checkout: { tipKurus: 15_000 } });
  const { params, customer, partner, driver } = order;
  await partner.call('POST /orders/:id/remove-line', { params, body: { index: 0, keepQty: 1 } });
  for (const route of ['POST /orders/:id/pickup', 'POST /orders/:id/deliver', 'POST /jobs/:id/cash-collected'] as const)
    await driver.call(route, { params, body: { fix: spot, amountKurus: 25_500 } });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ tipKurus: 12_000, totalKurus: 25_500 });
  expect(await linesOf(driver)).toEqual({ courier_pay: 1500, tips: 12_000, cash: -25_500 });
  await expectBooksToBalance(server.s);
});

test('when credit leaves only the tip to pay, a courier who never heard of it is left with no cash to confirm', async () => {
  const server = await startServer();
  const { customer, driver, ...first } = await orderUpTo(server, 'delivered', { cash: true });
  await (await server.agent()).call('POST /desk/jobs/:id/remedy', { params: first.params, body: { remedy: 'refund' } });
  const { params } = await orderUpTo(server, 'assigned', { customer, driver, cash: true, checkout });
  expect((await driver.call('GET /driver/me')).job).toMatchObject({ cashToCollectKurus: 0 });
  for (const route of ['POST /orders/:id/pickup', 'POST /orders/:id/deliver'] as const)
    await driver.call(route, { params, body: { fix: spot, amountKurus: 0 } });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ tipKurus: 0, paymentStatus: 'paid' });
  expect((await driver.call('GET /driver/me')).job).toBeNull();
  await expectBooksToBalance(server.s);
});
