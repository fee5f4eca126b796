import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { expectBooksToBalance } from '../testing/books';
import { destination, offerTo, orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { startServer, type TestServer } from '../testing/server';
import { refusal } from '../testing/user';

async function cashDue(server: TestServer, given = {}) {
  const ride = await rideUpTo(server, 'on_trip', { cash: true, ...given });
  await ride.driver.moveTo(destination);
  await ride.driver.call('POST /rides/:id/complete', { params: ride.params });
  return ride;
}

test('cash that is paid after all is earned, closes its case and lifts the bar', async () => {
  const server = await startServer();
  const { params, customer, driver, fareKurus } = await cashDue(server);
  const earned = async () => (await driver.call('GET /driver/me')).today.earningsKurus;
  expect(await driver.call('POST /jobs/:id/not-paid', { params })).toMatchObject({
    earningsKurus: 0,
    paidAfterAll: { cashKurus: fareKurus },
  });
  expect(await earned()).toBe(0);
  await expectBooksToBalance(server.s);

  await server.advance(29 * MINUTE);
  expect(await driver.call('POST /jobs/:id/cash-collected', { params })).toMatchObject({
    unpaid: false,
    paidAfterAll: null,
  });
  expect((await refusal(driver.call('POST /jobs/:id/not-paid', { params }))).code).toBe('wrong_step');
  expect(await earned()).toBe(fareKurus);
  expect((await customer.call('GET /tickets')).items).toMatchObject([{ category: 'not_paid', status: 'closed' }]);
  await placeOrder(customer, await server.partner(), { paymentMethodId: customer.cashId });
  await expectBooksToBalance(server.s);
});

test('an agent settles cash that was never confirmed, and a bar lasts while any job is unpaid', async () => {
  const server = await startServer();
  const [agent, partner] = [await server.agent({ manager: false }), await server.partner()];
  const first = await cashDue(server);
  const { customer, driver } = first;
  const second = await cashDue(server, { customer });
  const record = ({ params }: typeof first, remedy: 'cash_paid' | 'cash_not_paid') =>
    agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy } });
  await server.advance(91 * MINUTE);
  expect((await agent.call('GET /desk/jobs')).items).toHaveLength(2);

  expect(await record(first, 'cash_paid')).toMatchObject({
    paymentStatus: 'paid',
    remedies: ['refund', 'cash_not_paid'],
  });
  expect((await driver.call('GET /driver/me')).job).toBeNull();
  for (const ride of [first, second]) await record(ride, 'cash_not_paid');
  expect((await agent.call('GET /desk/jobs')).items).toEqual([]);

  const inCash = () => placeOrder(customer, partner, { paymentMethodId: customer.cashId });
  await server.advance(31 * MINUTE);
  await record(first, 'cash_paid');
  expect((await refusal(inCash())).code).toBe('cash_not_allowed');
  await record(second, 'cash_paid');
  await inCash();
  await expectBooksToBalance(server.s);
});

test('a cash order is at most 1,500 TRY until the customer has paid once, and 5,000 after', async () => {
  const server = await startServer();
  const customer = await server.customer();
  const partner = await server.partner({ menu: [{ section: '', name: 'Tepsi', priceKurus: 50_000, art: 'pie' }] });
  const order = (qty: number, paymentMethodId = customer.cashId) =>
    placeOrder(customer, partner, { paymentMethodId, items: [{ menuItemId: partner.menu[0]!.id, qty }] });
  expect(await refusal(order(4))).toMatchObject({ code: 'cash_order_too_large', limitKurus: 150_000 });
  await order(3);
  await order(20, customer.cardId);
  await orderUpTo(server, 'delivered', { customer, partner });
  await order(10);
  expect(await refusal(order(11))).toMatchObject({ code: 'cash_order_too_large', limitKurus: 500_000 });
});

test('a driver over the ceiling gets card jobs only, until cash is handed in', async () => {
  const server = await startServer();
  const manager = await server.agent();
  await manager.call('POST /desk/tariff', { body: { driverCashCeilingKurus: 20_000 } });
  const { customer, partner, driver } = await orderUpTo(server, 'delivered', { cash: true });
  await orderUpTo(server, 'delivered', { customer, partner, driver });
  const { id } = await rideUpTo(server, 'searching', { customer, driver, cash: true });
  await server.advance();
  expect(await offerTo(driver)).toBeNull();

  const [params] = (await manager.call('GET /desk/ledger/accounts', { query: { kind: 'driver' } })).items;
  expect(params).toMatchObject({ name: 'Emre', detail: '34 MTO 218', balanceKurus: -22_500 });
  await manager.call('POST /desk/ledger/accounts/:id/transfers', {
    params,
    body: { kind: 'hand_in', amountKurus: 2500 },
  });
  await server.advance(10_000);
  expect(await offerTo(driver)).toMatchObject({ jobId: id });
});
