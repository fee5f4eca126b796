import { DAY } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { departedDrivers } from '../feedback/tables';
import { payments } from '../payments/tables';
import { trackPoints } from '../rides/tables';
import { offerTo, orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal } from '../testing/user';
import { standings } from './tables';
import { handInCash } from './testing/cash';

test('deletion waits for a running job on every side, and then for its cash', async () => {
  const server = await startServer();
  const { params, customer, driver, partner } = await orderUpTo(server, 'picked_up', { cash: true });
  const refused = (user: typeof customer | typeof driver | typeof partner) => refusal(user.call('DELETE /me'));
  for (const user of [customer, driver]) expect((await refused(user)).code).toBe('job_still_running');
  expect((await refused(partner)).code).toBe('restaurant_has_orders');

  await driver.call('POST /orders/:id/deliver', { params });
  for (const user of [customer, driver]) expect((await refused(user)).code).toBe('cash_not_confirmed');

  await driver.call('POST /jobs/:id/cash-collected', { params });
  await handInCash(server, await server.agent(), driver);
  const socket = await customer.connect();
  for (const user of [customer, driver, partner]) await user.call('DELETE /me');
  await socket.closed;
  expect(await server.s.db.$count(standings)).toBe(0);

  const returning = await server.signIn(customer.phone);
  expect(await returning.call('GET /me')).toMatchObject({ firstName: null });
  expect((await returning.call('GET /orders')).items).toEqual([]);
});

test('a driver who never confirms the cash holds a deletion up for one day only', async () => {
  const server = await startServer();
  const { params, customer, driver } = await rideUpTo(server, 'on_trip', { cash: true });
  await driver.call('POST /rides/:id/complete', { params });
  await server.advance(DAY);
  await customer.call('DELETE /me');
  expect(await driver.call('POST /jobs/:id/not-paid', { params })).toMatchObject({ status: 'completed' });
});

test('a driver who leaves with an offer on the screen passes it on at once', async () => {
  const server = await startServer();
  const next = await server.driver({ at: near(2000) });
  const { id, driver } = await rideUpTo(server, 'searching');
  await server.advance();
  expect((await offerTo(driver))?.jobId).toBe(id);
  await driver.call('DELETE /me');
  await server.advance();
  expect((await offerTo(next))?.jobId).toBe(id);
});

test('deletion waits until the card is charged, and a refund still works afterwards', async () => {
  const server = await startServer();
  const { params, customer, driver } = await orderUpTo(server, 'picked_up');
  await driver.call('POST /orders/:id/deliver', { params });
  expect((await refusal(customer.call('DELETE /me'))).code).toBe('card_being_charged');
  await server.advance();
  await customer.call('DELETE /me');
  expect(await server.s.db.select().from(payments)).toMatchObject([{ state: 'captured', last4: null }]);
  await (await server.agent()).call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'refund' } });
  await server.advance();
  expect(await server.s.db.select().from(payments)).toMatchObject([{ refundedKurus: 25_500 }]);
});

test('signing up again sheds no unpaid amount', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'on_trip', { cash: true });
  await driver.call('POST /rides/:id/complete', { params });
  await driver.call('POST /jobs/:id/not-paid', { params });
  await customer.call('DELETE /me');

  const [again, partner, agent] = [await server.customer(customer), await server.partner(), await server.agent()];
  const payCash = () => placeOrder(again, partner, { paymentMethodId: again.cashId });
  expect((await refusal(payCash())).code).toBe('cash_not_allowed');
  const { items } = await again.call('GET /tickets');
  expect(items).toMatchObject([{ category: 'not_paid', trip: { id } }]);
  await agent.call('POST /desk/cases/:id/allow-cash', { params: { id: items[0]!.id } });
  expect(await payCash()).toMatchObject({ status: 'placed' });
});

test('signing up again, however often, sheds no suspension and no block', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'completed');
  await customer.call('POST /ratings', { body: { jobId: id, stars: 1, blockDriver: true } });
  const agent = await server.agent();
  const onFile = async () => ({
    params: { id: (await agent.call('GET /desk/drivers', { query: { filter: 'approved' } })).items[0]!.id },
  });
  await agent.call('POST /desk/drivers/:id/suspend', { ...(await onFile()), body: { reason: 'Kırmızıda geçti' } });
  await driver.call('DELETE /me');
  await (await server.signIn(driver.phone)).call('DELETE /me');

  const again = await server.driver({ phone: driver.phone, firstName: 'Başka' });
  expect((await again.call('GET /driver/me')).barredBy).toBe('suspended');
  await agent.call('POST /desk/drivers/:id/lift', await onFile());
  await again.call('POST /driver/online', { body: { online: true, ...near(100) } });
  await rideUpTo(server, 'searching', { customer, driver: again });
  await server.advance();
  expect(await offerTo(again)).toBeNull();
  expect((await customer.call('GET /blocks')).items).toMatchObject([{ id, firstName: null }]);

  await customer.call('DELETE /blocks/:id', { params });
  await server.advance(5000);
  expect(await offerTo(again)).not.toBeNull();
});

test.each(['before', 'after'])(
  'a driver who leaves at once, and is back %s the feedback, escapes none of it',
  async (when) => {
    const server = await startServer();
    const { id: jobId, customer, driver } = await rideUpTo(server, 'completed');
    await driver.call('DELETE /me');
    const comeBack = () => server.driver({ phone: driver.phone, at: near(100) });
    const early = when === 'before' ? await comeBack() : undefined;
    const rating = await customer.call('POST /ratings', { body: { jobId, stars: 1, blockDriver: true } });
    expect(rating).toMatchObject({ escalated: true, ticketId: expect.any(String) });

    const again = early ?? (await comeBack());
    await rideUpTo(server, 'searching', { customer, driver: again });
    await server.advance();
    expect(await offerTo(again)).toBeNull();
    await server.advance(730 * DAY);
    expect(await server.s.db.$count(departedDrivers)).toBe(0);
  },
);

test('the track of a ride under a case outlasts its driver’s account', async () => {
  const server = await startServer();
  const { id: jobId, customer, driver } = await rideUpTo(server, 'completed');
  await customer.call('POST /ratings', { body: { jobId, stars: 1 } });
  await driver.call('DELETE /me');
  expect(await server.s.db.$count(trackPoints)).toBeGreaterThan(0);
});
