import { HOUR, MINUTE } from '@moto/contract/policy';
import { expect, test, vi } from 'vitest';
import { faultyGateway } from '../testing/gateway';
import { checkoutBody, rideEnds } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';

const attempt = { kind: 'order', key: 'one' } as const;
const notCreated = { state: 'not_created', jobId: null };

async function checkout() {
  const { gateway, faults } = await faultyGateway();
  const server = await startServer({ gateway });
  const [customer, partner] = [await server.customer(), await server.partner()];
  return {
    server,
    gateway,
    faults,
    customer,
    place: () => customer.call('POST /orders', { body: checkoutBody(customer, partner), idempotencyKey: attempt.key }),
    outcome: () => customer.call('GET /attempts', { query: attempt }),
    withdraw: () => customer.call('POST /attempts/withdraw', { body: attempt }),
  };
}

test('a day later, only its sender learns which order or ride an attempt became', async () => {
  const { server, customer, place, outcome, withdraw } = await checkout();
  const { id } = await place();
  const body = { ...rideEnds, paymentMethodId: customer.cashId };
  const ride = await customer.call('POST /rides', { body, idempotencyKey: attempt.key });
  await server.advance(26 * HOUR);

  expect((await place()).id).toBe(id);
  expect(await outcome()).toEqual({ state: 'created', jobId: id });
  expect(await withdraw()).toEqual({ state: 'created', jobId: id });
  expect((await place()).id).toBe(id);
  expect((await customer.call('GET /attempts', { query: { ...attempt, kind: 'ride' } })).jobId).toBe(ride.id);
  expect(await (await server.signIn()).call('GET /attempts', { query: attempt })).toEqual(notCreated);
});

test('a failed attempt can be repeated after asking about it', async () => {
  const { faults, place, outcome } = await checkout();
  faults.authorize.push('after');
  expect((await refusal(place())).code).toBe('payment_unavailable');
  expect(await outcome()).toEqual(notCreated);
  expect((await place()).status).toBe('placed');
});

test.each(['never arrived', 'failed'])('a withdrawn attempt that %s cannot succeed late', async (fate) => {
  const { faults, place, outcome, withdraw } = await checkout();
  faults.authorize.push('before');
  if (fate === 'failed') await refusal(place());
  expect(await withdraw()).toEqual(notCreated);
  expect((await refusal(place())).code).toBe('idempotency_key_reused');
  expect([await outcome(), await withdraw()]).toEqual([notCreated, notCreated]);
});

test('an attempt that waits for the bank is pending, and cannot be withdrawn', async () => {
  const { server, gateway, place, outcome, withdraw } = await checkout();
  const { authorize } = gateway;
  let letBankAnswer: (() => void) | undefined;
  gateway.authorize = (...call) => new Promise((resolve) => (letBankAnswer = () => resolve(authorize(...call))));
  const placing = place();
  await vi.waitUntil(() => letBankAnswer, { timeout: MINUTE });
  await server.advance(MINUTE);
  const states = await Promise.all([outcome(), withdraw()]).finally(letBankAnswer);
  expect(states).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
  const { id } = await placing;
  expect(await outcome()).toEqual({ state: 'created', jobId: id });
});
