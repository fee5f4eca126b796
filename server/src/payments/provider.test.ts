import { MINUTE } from '@moto/contract/policy';
import { expect, test, vi } from 'vitest';
import { rides } from '../rides/tables';
import { faultyGateway } from '../testing/gateway';
import { checkoutBody, placeOrder, rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { testCards } from './sandbox/gateway';
import { cardsToForget } from './tables';

async function start() {
  const provider = await faultyGateway();
  const server = await startServer({ gateway: provider.gateway });
  return { ...provider, server, customer: await server.customer(), partner: await server.partner() };
}

/** An order that the bank has challenged. */
async function challenged() {
  const town = await start();
  const { server, customer, partner } = town;
  const card = await customer.call('POST /payment-methods', { body: { cardToken: testCards.challenging.token } });
  const body = checkoutBody(customer, partner, { paymentMethodId: card.id });
  const order = () => customer.call('POST /orders', { body, idempotencyKey: 'dinner' });
  const problem = await refusal(order());
  expect(problem).toMatchObject({ status: 402, code: 'card_challenge' });
  const reference = problem.challengeUrl!.split('/').at(-1)!;
  const post = (path: string, outcome: string) =>
    fetch(server.url + path, { method: 'POST', body: new URLSearchParams({ reference, outcome }), redirect: 'manual' });
  const open = (returnUrl: string) => fetch(`${server.url}${problem.challengeUrl}?returnUrl=${returnUrl}`);
  return { ...town, order, reference, post, open };
}

test('a challenge that is passed gives one order and one hold, though the provider calls back twice', async () => {
  const { server, customer, calls, order, reference, post, open } = await challenged();
  expect((await open('https://elsewhere.example/')).status).toBe(400);
  const page = await open('moto://card-return');
  expect(page.headers.get('content-security-policy')).toMatch(/^sandbox allow-scripts allow-forms;/);
  expect(await page.text()).toContain('₺255,00');
  await server.advance(5 * MINUTE);
  expect((await refusal(order())).code).toBe('card_challenge');

  const back = await post(`/payments/return/${reference}`, 'passed');
  expect([back.status, back.headers.get('location')]).toEqual([303, 'moto://card-return']);
  expect(await (await post('/payments/callback', 'passed')).text()).toBe('OK');
  await server.advance();
  const { id } = await order();
  expect(await (await post('/payments/callback', 'failed')).text()).toBe('OK');
  await server.advance();
  expect((await customer.call('GET /orders')).items).toMatchObject([{ id, status: 'placed' }]);
  expect(calls).toEqual(['authorize 25500']);
  expect((await open('moto://card-return')).status).toBe(404);
});

test("a challenge that the bank refuses is a declined card, and a callback that is not the provider's is refused", async () => {
  const { order, post } = await challenged();
  expect((await post('/payments/callback', 'forged')).status).toBe(400);
  await post('/payments/callback', 'failed');
  expect((await refusal(order())).code).toBe('card_declined');
});

test('an abandoned challenge makes no order, and its hold is released if it is passed too late', async () => {
  const { server, customer, books, order, post } = await challenged();
  await server.advance(11 * MINUTE);
  expect((await refusal(order())).code).toBe('payment_expired');
  await post('/payments/callback', 'passed');
  await server.advance();
  expect(await books()).toMatchObject([{ challenge: 'passed', capturedKurus: null, refunded: true }]);
  expect((await customer.call('GET /orders')).items).toEqual([]);
});

test('the provider gets an alphanumeric reference and the buyer, without their number, door or account id', async () => {
  const { server, gateway, customer, partner } = await start();
  const authorize = vi.spyOn(gateway, 'authorize');
  await placeOrder(customer, partner);
  const [, , reference, sale] = authorize.mock.calls[0]!;
  expect(reference).toMatch(/^[\da-z]{1,64}$/i);
  expect(sale).toEqual({
    buyer: { id: expect.stringMatching(/^\w{32}$/), firstName: 'Defne', ip: '127.0.0.1' },
    kind: 'order',
    neighbourhood: 'Caferağa',
    callbackUrl: `${server.url}/payments/return/${reference}`,
  });
  expect(sale.buyer.id).not.toBe(customer.id.replaceAll('-', ''));
});

test('a deleted card is forgotten at the provider and never charged again, but still takes a refund', async () => {
  const { server, gateway, calls, customer } = await start();
  const forget = vi.spyOn(gateway, 'forgetCard').mockRejectedValueOnce(new Error('down'));
  const agent = await server.agent();
  const { params, fareKurus } = await rideUpTo(server, 'completed', { customer });
  await server.s.db.update(rides).set({ meteredKurus: 50_000 });
  const offered = async () => (await agent.call('GET /desk/jobs/:id', { params })).remedies;
  expect(await offered()).toContain('approve_fare');

  await customer.call('DELETE /payment-methods/:id', { params: { id: customer.cardId } });
  expect(await offered()).not.toContain('approve_fare');
  const approval = agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'approve_fare' } });
  expect((await refusal(approval)).code).toBe('wrong_step');
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', amountKurus: 500 } });
  await server.advance();
  expect(calls).toEqual([`authorize ${fareKurus}`, `capture ${fareKurus}`, 'refund 500']);

  await server.advance(MINUTE);
  await customer.call('DELETE /me');
  await server.advance();
  const { working, declining } = testCards;
  expect(forget.mock.calls.flat()).toEqual([working.token, working.token, declining.token]);
  expect(await server.s.db.$count(cardsToForget)).toBe(0);
});
