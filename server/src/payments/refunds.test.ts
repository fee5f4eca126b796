import { DAY, MINUTE } from '@moto/contract/policy';
import { TimeoutError } from 'p-timeout';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { pictures } from '../platform/tables';
import { expectBooksToBalance } from '../testing/books';
import { faultyGateway } from '../testing/gateway';
import { orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal } from '../testing/user';

/** A dürüm at 120 TRY and three ayran at 25, delivered for 15, with 10% commission. */
async function delivered({ cash = false } = {}) {
  const provider = await faultyGateway();
  const server = await startServer({ gateway: provider.gateway });
  const [agent, partner] = [await server.agent(), await server.partner()];
  await agent.call('POST /desk/tariff', { body: { commissionPercent: 10 } });
  const items = [
    { menuItemId: partner.menu[0]!.id, qty: 1 },
    { menuItemId: partner.menu[2]!.id, qty: 3 },
  ];
  const { params, customer, driver } = await orderUpTo(server, 'delivered', { partner, cash, checkout: { items } });
  return {
    ...{ ...provider, server, agent, partner, customer, driver, params },
    complain: (lines: any[]) => customer.call('POST /orders/:id/complaint', { params, body: { lines } }),
    remedy: (body: any, idempotencyKey?: string) =>
      agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', ...body }, idempotencyKey }),
    receipt: () => customer.call('GET /orders/:id', { params }),
    credit: async () => (await customer.call('GET /me/credit')).creditKurus,
  };
}

const oneAyran = { index: 1, name: 'Ayran', qty: 1, unitPriceKurus: 2500 };

test('a missing dish is refunded to the card, off the restaurant with its commission, and the driver learns nothing', async () => {
  const { server, agent, partner, customer, driver, params, calls, complain, remedy, receipt } = await delivered();
  const driversView = () =>
    Promise.all(
      (['GET /driver/statement', 'GET /driver/statement/entries', 'GET /driver/jobs'] as const).map((route) =>
        driver.call(route),
      ),
    );
  const [before, socket] = [await driversView(), await driver.connect()];
  const ticket = await complain([{ index: 1, qty: 1, fault: 'missing' }]);
  const { lines } = await agent.call('GET /desk/cases/:id', { params: ticket });
  expect(lines).toEqual([{ ...oneAyran, fault: 'missing' }]);

  await remedy({ lines, borneBy: 'restaurant' });
  expect(await receipt()).toMatchObject({ refundedKurus: 2500, refunds: [{ toCardKurus: 2500, pending: true }] });
  await server.advance();
  expect(await receipt()).toMatchObject({
    totalKurus: 21_000,
    paymentStatus: 'paid',
    complaintId: ticket.id,
    refunds: [{ pending: false }],
  });
  expect(calls.at(-1)).toBe('refund 2500');
  expect(await customer.call('GET /tickets/:id', { params: ticket })).toMatchObject({
    status: 'answered',
    unread: true,
    refundedKurus: 2500,
  });

  await remedy({ amountKurus: 1500 });
  await server.advance();
  expect((await partner.call('GET /orders/:id', { params })).refunds).toEqual([
    { at: expect.any(String), lines: [oneAyran], restaurantKurus: 2500 },
  ]);
  expect((await partner.call('GET /partner/statement/orders/:id', { params })).lines).toEqual([
    { line: 'food', amountKurus: 19_500 },
    { line: 'commission', amountKurus: -1950 },
    { line: 'refund', amountKurus: -2500 },
    { line: 'commission_returned', amountKurus: 250 },
  ]);
  expect(await driversView()).toEqual(before);
  expect(await socket.heard('order.status')).toEqual([]);
  await expectBooksToBalance(server.s);
});

test('no repeat, race or sum of parts refunds more than was paid, and the restaurant never bears the fee', async () => {
  const { server, partner, calls, faults, remedy, receipt } = await delivered();
  await Promise.all([1, 2, 3].map(() => remedy({ amountKurus: 1000 }, 'one tap')));
  await remedy({ lines: [{ index: 1, qty: 2 }] });
  for (const [body, code] of [
    [{ lines: [{ index: 1, qty: 2 }] }, 'line_not_refundable'],
    [{ lines: [{ index: 0 }, { index: 0 }] }, 'line_not_refundable'],
    [{ lines: [{ index: 7 }] }, 'line_not_refundable'],
    [{ amountKurus: 15_001 }, 'refund_too_large'],
    [{ amountKurus: 100, refundedKurus: 1000 }, 'refunded_meanwhile'],
    [{ amountKurus: 100, lines: [{ index: 0 }] }, 'invalid_request'],
    [{ amountKurus: 0 }, 'invalid_request'],
  ] as const) {
    expect((await refusal(remedy(body))).code).toBe(code);
  }
  faults.refund.push('after');
  await server.advance();
  for (let taps = 0; taps < 2; taps++) await remedy({ borneBy: 'restaurant' });
  await server.advance(MINUTE);
  expect(calls.slice(2)).toEqual(['refund 6000', 'refund 15000']);
  expect(await receipt()).toMatchObject({ refundedKurus: 21_000, payment: { releasedAt: expect.any(String) } });
  expect((await partner.call('GET /partner/statement')).balanceKurus).toBe(4050);
  await expectBooksToBalance(server.s);

  const whole = await delivered();
  await whole.remedy({ borneBy: 'restaurant' });
  expect((await whole.partner.call('GET /partner/statement')).balanceKurus).toBe(0);
});

test('a refund that the provider keeps refusing goes to an agent, and is made when it relents', async () => {
  const { server, agent, faults, remedy, receipt } = await delivered();
  faults.refund.push(...Array(10).fill('before'));
  await remedy({ amountKurus: 700 });
  for (let tries = 0; tries < 10; tries++) await server.advance(10 * MINUTE);
  expect((await agent.call('GET /desk/cases')).items).toMatchObject([{ category: 'refund_delayed' }]);
  expect(await receipt()).toMatchObject({ refunds: [{ pending: true }] });
  await server.advance(10 * MINUTE);
  expect(await receipt()).toMatchObject({ refunds: [{ pending: false }] });
  await expectBooksToBalance(server.s);
});

test('a refund on a card that then cannot be charged is no second loss in the books', async () => {
  const { gateway, faults } = await faultyGateway();
  const server = await startServer({ gateway });
  const agent = await server.agent();
  faults.capture.push(...Array(20).fill('before'));
  const { params } = await orderUpTo(server, 'delivered');
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund', amountKurus: 700 } });
  for (let tries = 0; tries < 10; tries++) await server.advance(10 * MINUTE);
  expect(await agent.call('GET /desk/jobs/:id', { params })).toMatchObject({ paymentStatus: 'failed' });
  expect((await agent.call('GET /desk/ledger/summary')).days).toMatchObject([{ incomeKurus: -25_500 }]);
  await expectBooksToBalance(server.s);
});

test('a refund that hangs, and then goes through after all, is not made twice', async () => {
  const { server, agent, gateway, calls, remedy, receipt } = await delivered();
  const refund = vi.spyOn(gateway, 'refund').mockRejectedValueOnce(new TimeoutError());
  await remedy({ amountKurus: 700 });
  for (const waitMs of [0, MINUTE]) await server.advance(waitMs);
  expect((await agent.call('GET /desk/cases')).items).toMatchObject([{ category: 'refund_delayed' }]);
  await gateway.refund(...refund.mock.calls[0]!);
  await server.advance(5 * MINUTE);
  expect(await receipt()).toMatchObject({ refunds: [{ pending: false }] });
  expect(calls.slice(2)).toEqual(['refund 700']);
});

test('refunded cash is credit: one order gets it, a cancelled one gives it back, and the courier collects the rest', async () => {
  const { server, customer, partner, driver, remedy, credit } = await delivered({ cash: true });
  await remedy({ lines: [{ index: 1, qty: 1 }] });
  const both = await Promise.allSettled([1, 2].map(() => placeOrder(customer, partner, { creditKurus: 2500 })));
  const [placed, refused] = both.toSorted((a, b) => a.status.localeCompare(b.status)) as any[];
  expect(placed.value).toMatchObject({ totalKurus: 25_500, creditKurus: 2500 });
  expect(refused.reason.problem.code).toBe('credit_changed');
  expect(await credit()).toBe(0);
  expect((await refusal(remedy({ remedy: 'pay_back' }))).code).toBe('wrong_step');
  await customer.call('POST /orders/:id/cancel', { params: placed.value });
  expect(await credit()).toBe(2500);

  const { params } = await orderUpTo(server, 'picked_up', { customer, partner, driver, cash: true });
  expect(await driver.call('GET /orders/:id', { params })).toMatchObject({ cashToCollectKurus: 23_000 });
  await expectBooksToBalance(server.s);
});

test('credit that covers a job leaves the card untouched and no cash to confirm, and comes back as credit', async () => {
  const { server, agent, customer, driver, calls, remedy, credit } = await delivered({ cash: true });
  await remedy({});
  const byCard = await rideUpTo(server, 'completed', { customer, driver });
  const inCash = await rideUpTo(server, 'on_trip', { customer, driver, cash: true });
  await driver.call('POST /rides/:id/complete', { params: inCash.params });
  expect((await driver.call('GET /driver/me')).job).toBeNull();
  const { fareKurus } = byCard;
  expect((await customer.call('GET /rides')).items).toMatchObject(
    Array(2).fill({ paymentStatus: 'paid', creditKurus: fareKurus }),
  );
  await agent.call('POST /desk/jobs/:id/remedy', { params: byCard.params, body: { remedy: 'refund' } });
  await server.advance();
  expect(await credit()).toBe(21_000 - fareKurus);
  expect(calls).toEqual([]);
  await expectBooksToBalance(server.s);
});

test('an agent records credit as paid back, once', async () => {
  const { server, remedy, receipt, credit } = await delivered({ cash: true });
  expect(await remedy({ amountKurus: 1250 })).toMatchObject({ payBackKurus: 1250, remedies: ['refund', 'pay_back'] });
  for (let taps = 0; taps < 2; taps++) await remedy({ remedy: 'pay_back' });
  expect(await credit()).toBe(0);
  expect(await receipt()).toMatchObject({ refunds: [{ amountKurus: 1250, paidBack: true }] });
  await expectBooksToBalance(server.s);
});

test('an order is reported once, within 24 hours, and only by its customer', async () => {
  const lines = [{ index: 0, fault: 'wrong' as const }];
  const late = await delivered();
  await late.server.advance(DAY);
  expect((await refusal(late.complain(lines))).code).toBe('too_late_to_report');
  expect(await late.receipt()).toMatchObject({ complainUntil: null });

  const { server, driver, params, complain } = await delivered();
  await server.advance(DAY - 1);
  expect((await driver.send('POST /orders/:id/complaint', { params, body: { lines } })).status).toBe(403);
  expect((await refusal(complain([{ index: 0, qty: 2, fault: 'missing' }]))).code).toBe('line_not_refundable');
  await complain(lines);
  expect((await refusal(complain(lines))).code).toBe('already_reported');
});

test("a report's photo loses its metadata, reaches only its owner and agents, and goes with time or the account", async () => {
  const { server, agent, customer, partner, driver, complain } = await delivered();
  const params = { id: (await complain([{ index: 0, fault: 'wrong' }])).id };
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const file = new File(
    [
      await picture
        .withExif({ IFD0: { Artist: 'Defne' } })
        .jpeg()
        .toBuffer(),
    ],
    'bag.jpg',
  );
  const others = await server.s.db.$count(pictures);
  for (let taps = 0; taps < 2; taps++) await customer.call('PUT /tickets/:id/photo', { params, file });
  const shown = await (await agent.send('GET /desk/cases/:id/photo', { params })).arrayBuffer();
  expect(await sharp(shown).metadata()).not.toHaveProperty('exif');
  const status = async (reader: typeof agent) => (await reader.send('GET /tickets/:id/photo', { params })).status;
  expect(await Promise.all([customer, partner, driver].map(status))).toEqual([200, 404, 404]);

  await server.advance(31 * DAY);
  expect(await status(customer)).toBe(200);
  await agent.call('POST /desk/cases/:id/close', { params });
  await server.advance(DAY);
  expect(await status(customer)).toBe(404);
  await customer.call('PUT /tickets/:id/photo', { params, file });
  await customer.call('DELETE /me');
  expect(await server.s.db.$count(pictures)).toBe(others);
});
