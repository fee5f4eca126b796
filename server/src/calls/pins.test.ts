import { MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { sessionOf, whoRings } from './testing/calling';

const borrowed = '+905440001122';

async function ride() {
  const server = await startServer();
  const { id, customer, driver } = await rideUpTo(server, 'completed');
  const session = await sessionOf(customer, id);
  const request = { params: { id: session.id } };
  const newPin = async (user = customer) => (await user.call('POST /calls/:id/pin', request)).pin;
  const keyIn = (pin: string, dialled = session.proxyNumber) => whoRings(server, borrowed, dialled, pin);
  return { server, customer, driver, session, request, newPin, keyIn };
}

test('a PIN works once, for ten minutes, on its own number, for its own side', async () => {
  const { server, customer, driver, session, request, newPin, keyIn } = await ride();
  const replaced = await newPin();
  const pin = await newPin();
  const otherNumber = server.s.calls.pool.find((number) => number !== session.proxyNumber);
  expect(pin).toMatch(/^[1-9]\d{5}$/);
  expect(await keyIn(replaced)).toBe('wrong-pin');
  expect(await keyIn(pin, otherNumber)).toBe('wrong-pin');
  expect(await keyIn((await driver.call('POST /calls/:id/pin', request)).pin)).toBe(customer.phone);

  await server.advance(10 * MINUTE - 1);
  expect(await keyIn(pin)).toBe(driver.phone);
  expect(await keyIn(pin)).toBe('wrong-pin');
  expect(await whoRings(server, borrowed, session.proxyNumber)).toBe('no-session');
  const late = await newPin();
  await server.advance(10 * MINUTE);
  expect(await keyIn(late)).toBe('wrong-pin');
});

test('a repeated request gives the same PIN while that works, and never revives a spent or expired one', async () => {
  const { server, customer, driver, request, keyIn } = await ride();
  const ask = (idempotencyKey: string, user = customer) =>
    user.call('POST /calls/:id/pin', { ...request, idempotencyKey });
  const [first, atOnce] = await Promise.all([ask('one'), ask('one')]);
  await server.advance(MINUTE);
  expect([atOnce, await ask('one')]).toEqual([first, first]);
  expect(await keyIn((await ask('one', driver)).pin)).toBe(customer.phone);
  expect(await keyIn(first.pin)).toBe(driver.phone);

  await ask('one');
  expect(await keyIn(first.pin)).toBe('wrong-pin');
  await server.advance(10 * MINUTE);
  expect(await keyIn((await ask('one')).pin)).toBe(driver.phone);
  const replaced = await ask('one');
  await ask('two');
  expect(await keyIn(replaced.pin)).toBe('wrong-pin');
});

test('a PIN is for those in the session, and dies with it', async () => {
  const { server, newPin, keyIn } = await ride();
  expect(await refusal(newPin(await server.customer()))).toMatchObject({ status: 404 });
  await server.advance(29 * MINUTE);
  const pin = await newPin();
  await server.advance(2 * MINUTE);
  expect(await keyIn(pin)).toBe('no-session');
  expect(await refusal(newPin())).toMatchObject({ status: 403 });
});

test('ten wrong PINs on a number in ten minutes void its PINs', async () => {
  const { server, driver, newPin, keyIn } = await ride();
  async function afterWrongGuesses(count: number) {
    const pin = await newPin();
    for (let guess = 0; guess < count; guess++) await keyIn('000000');
    return keyIn(pin);
  }
  expect(await afterWrongGuesses(9)).toBe(driver.phone);
  await server.advance(10 * MINUTE);
  expect(await afterWrongGuesses(9)).toBe(driver.phone);
  expect(await afterWrongGuesses(1)).toBe('wrong-pin');
  expect(await afterWrongGuesses(0)).toBe(driver.phone);
});
