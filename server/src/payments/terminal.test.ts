import { expect, test } from 'vitest';
import { expectBooksToBalance } from '../testing/books';
import { offerTo, orderUpTo, placeOrder, rideEnds } from '../testing/journeys';
import { near, spot, startServer } from '../testing/server';
import { giveTerminal, terminalIdOf } from '../testing/terminals';
import { refusal } from '../testing/user';

/** A service with no card gateway, and one courier who carries a terminal. */
async function town() {
  const server = await startServer({ gateway: undefined });
  const [agent, customer, partner] = [await server.agent(), await server.customer(), await server.partner()];
  await agent.call('POST /desk/tariff', { body: { cardAtDoor: true } });
  const driver = await server.driver({ at: near(2500) });
  const file = await giveTerminal(server, agent, driver);
  const checkout = { paymentMethodId: await terminalIdOf(customer), tipKurus: 1000 };
  async function atTheDoor() {
    const { params } = await orderUpTo(server, 'picked_up', { customer, partner, driver, checkout });
    await driver.call('POST /orders/:id/deliver', { params, body: { fix: spot } });
    return params;
  }
  const balance = async () => (await driver.call('GET /driver/statement')).balanceKurus;
  return { server, agent, customer, partner, driver, file, checkout, atTheDoor, balance };
}

test('it can be chosen only while it is switched on and a terminal is in reach, and never to leave food at the door', async () => {
  const { server, agent, customer, partner, file, checkout } = await town();
  const codeFor = async (changes = {}) =>
    (await refusal(placeOrder(customer, partner, { ...checkout, ...changes }))).code;
  await customer.call('POST /payment-methods/:id/default', { params: { id: checkout.paymentMethodId } });
  expect(await codeFor({ wishes: { leaveAtDoor: true } })).toBe('leave_at_door_needs_card');
  expect(await codeFor({ items: [{ menuItemId: partner.menu[0].id, qty: 20 }] })).toBe('cash_order_too_large');
  await server.driver({ at: near(600) });
  await agent.call('POST /desk/drivers/:id/terminal', { params: file, body: { hasTerminal: false } });
  expect(await codeFor()).toBe('no_terminal_nearby');
  await agent.call('POST /desk/tariff', { body: { cardAtDoor: false } });
  expect(await codeFor()).toBe('terminal_not_accepted');
  const ride = customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId: checkout.paymentMethodId } });
  expect((await refusal(ride)).code).toBe('terminal_not_accepted');
  expect((await customer.call('GET /payment-methods')).items).toMatchObject([{ kind: 'cash', isDefault: true }]);
});

test.each(['order', 'ride'])(
  'the %s passes a nearer driver with no terminal, and ignores the cash ceiling',
  async (kind) => {
    const { server, agent, customer, partner, driver, file, checkout } = await town();
    await orderUpTo(server, 'delivered', { customer, partner, driver, cash: true });
    await agent.call('POST /desk/tariff', { body: { driverCashCeilingKurus: 0 } });
    await driver.moveTo(near(2500));
    const nearer = await server.driver({ at: near(300) });
    if (kind === 'order') await orderUpTo(server, 'accepted', { customer, partner, driver, checkout });
    else await customer.call('POST /rides', { body: { ...rideEnds, paymentMethodId: checkout.paymentMethodId } });
    await server.advance();
    const offer = (await offerTo(driver))!;
    expect([offer.needsTerminal, await offerTo(nearer)]).toEqual([true, null]);

    await agent.call('POST /desk/drivers/:id/terminal', { params: file, body: { hasTerminal: false } });
    expect((await refusal(driver.call('POST /driver/offers/:id/accept', { params: offer }))).code).toBe(
      'offer_expired',
    );
  },
);

test('the operator holds the money, and a refund becomes credit', async () => {
  const { server, agent, customer, driver, atTheDoor, balance } = await town();
  const params = await atTheDoor();
  for (let tap = 0; tap < 2; tap++) await driver.call('POST /jobs/:id/card-collected', { params });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({
    paymentStatus: 'paid',
    payment: { kind: 'terminal' },
  });
  expect([await balance(), (await driver.call('GET /driver/me')).job]).toEqual([2500, null]);
  expect((await agent.call('GET /desk/ledger/balances')).items).toContainEqual({
    kind: 'till',
    heldKurus: 26_500,
    owedKurus: 0,
  });
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', amountKurus: 5000 } });
  expect([await balance(), await customer.call('GET /me/credit')]).toEqual([2500, { creditKurus: 5000 }]);
  await expectBooksToBalance(server.s);
});

test('a refused card may be paid in cash or not at all, and only an agent corrects a wrong tap', async () => {
  const { server, agent, customer, partner, driver, checkout, atTheDoor, balance } = await town();
  const params = await atTheDoor();
  await driver.call('POST /jobs/:id/not-paid', { params });
  expect((await refusal(placeOrder(customer, partner, checkout))).code).toBe('cash_not_allowed');
  await driver.call('POST /jobs/:id/cash-collected', { params });
  expect(await customer.call('GET /orders/:id', { params })).toMatchObject({ payment: { kind: 'cash' } });
  expect(await balance()).toBe(2500 - 26_500);
  await expectBooksToBalance(server.s);

  expect((await refusal(driver.call('POST /jobs/:id/card-collected', { params }))).code).toBe('wrong_step');
  const corrected = await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'terminal_paid' } });
  expect(corrected).toMatchObject({ paymentKind: 'terminal', remedies: expect.arrayContaining(['cash_paid']) });
  expect(await balance()).toBe(2500);
  await expectBooksToBalance(server.s);
});

test('a driver cannot pass cash off as a card', async () => {
  const { server, customer, driver } = await town();
  const { params } = await orderUpTo(server, 'picked_up', { customer, driver, cash: true });
  await driver.call('POST /orders/:id/deliver', { params });
  expect((await refusal(driver.call('POST /jobs/:id/card-collected', { params }))).code).toBe('wrong_step');
});
