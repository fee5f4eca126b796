import type { Party } from '@moto/contract/jobs';
import type { StandingChange } from '@moto/contract/sanctions';
import { expect, test } from 'vitest';
import { orderUpTo, placeOrder, rideUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';

const contact = (agent: TestUser, id: string, to: Party) =>
  agent.call('POST /desk/jobs/:id/contact', { params: { id }, body: { to } });

test('reaching one side of a job opens no case until the agent writes', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id: jobId, code, customer, driver } = await rideUpTo(server, 'on_trip');
  const { id, owner } = await contact(agent, jobId, 'driver');
  expect([owner?.side, (await contact(agent, jobId, 'driver')).id]).toEqual(['driver', id]);
  await agent.call('POST /calls/tickets/:id', { params: { id } });
  for (const query of [{}, { q: code }, { filter: 'closed' } as const])
    expect((await agent.call('GET /desk/cases', { query })).items).toEqual([]);
  expect((await driver.call('GET /tickets')).items).toEqual([]);
  expect((await driver.call('GET /me/export')).tickets).toEqual([]);
  expect(await driver.call('GET /tickets/counts')).toEqual({ active: 0, closed: 0, unread: 0 });

  await agent.call('POST /desk/cases/:id/reply', { params: { id }, body: { text: 'İyi misiniz?' } });
  expect((await driver.call('GET /tickets')).items).toMatchObject([{ id, category: 'call_centre', unread: true }]);
  expect((await agent.call('GET /desk/cases')).items).toMatchObject([{ id, status: 'answered' }]);
  expect((await customer.call('GET /tickets')).items).toEqual([]);
  expect((await refusal(contact(agent, jobId, 'restaurant'))).code).toBe('wrong_step');
});

test('after a job the restaurant is reached, and the driver only for lost property', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id, params, customer } = await orderUpTo(server, 'delivered');
  const contacts = async () => (await agent.call('GET /desk/jobs/:id', { params })).contacts;
  expect(await contacts()).toEqual(['restaurant']);
  expect((await contact(agent, id, 'restaurant')).owner?.side).toBe('restaurant');

  await customer.call('POST /ratings', { body: { jobId: id, stars: 1 } });
  const report = await customer.call('POST /tickets', { body: { category: 'safety', text: 'Kaldırımdan gitti' } });
  await agent.call('POST /desk/cases/:id/attach', { params: report, body: { jobId: id, lostItem: true } });
  expect(await contacts()).toEqual(['customer', 'restaurant']);
  expect((await refusal(contact(agent, id, 'driver'))).code).toBe('wrong_step');

  const lost = await customer.call('POST /tickets', { body: { category: 'other', text: 'Cüzdanım kuryede kaldı' } });
  await agent.call('POST /desk/cases/:id/attach', { params: lost, body: { jobId: id, lostItem: true } });
  const toDriver = await contact(agent, id, 'driver');
  expect(toDriver).toMatchObject({ category: 'lost_item', rating: null, messages: [] });
  await agent.call('POST /desk/cases/:id/reply', { params: toDriver, body: { text: 'Cüzdan buldunuz mu?' } });
  await agent.call('POST /desk/cases/:id/close', { params: lost });
  expect(await contacts()).not.toContain('driver');
});

test("only its owner's jobs are attached to a ticket, and a mistaken one can be changed", async () => {
  const server = await startServer();
  const agent = await server.agent({ manager: false });
  const { customer, driver, ...first } = await rideUpTo(server, 'completed');
  const second = await orderUpTo(server, 'placed', { customer, driver });
  const strangers = await placeOrder(await server.customer(), second.partner);
  const ticket = await customer.call('POST /tickets', { body: { category: 'payment', text: 'İki kez çekildi' } });
  const offered = async (q: string) =>
    (await agent.call('GET /desk/cases/:id/trips', { params: ticket, query: { q } })).items.map(({ id }) => id);
  expect([await offered(''), await offered(first.code.toLowerCase())]).toEqual([[second.id, first.id], [first.id]]);

  const attach = (params: { id: string }, jobId: string) =>
    agent.call('POST /desk/cases/:id/attach', { params, body: { jobId } });
  expect((await refusal(attach(ticket, strangers.id))).status).toBe(404);
  await attach(ticket, second.id);
  expect(await attach(ticket, first.id)).toMatchObject({
    category: 'payment',
    trip: { id: first.id },
    owner: { side: 'customer' },
  });
  const named = await customer.call('POST /tickets', { body: { category: 'ride', text: 'Soru', jobId: first.id } });
  expect((await refusal(attach(named, second.id))).code).toBe('case_has_job');
});

test('a case does not close over a message that the agent was not shown', async () => {
  const server = await startServer();
  const [agent, customer] = [await server.agent(), await server.signIn()];
  const params = await customer.call('POST /tickets', { body: { category: 'other', text: 'Alo' } });
  await customer.call('POST /tickets/:id/messages', { params, body: { text: 'Bir şey daha' } });
  await agent.call('POST /desk/cases/:id/reply', { params, body: { text: 'Çözüldü' } });
  const close = (seenMessages: number) => agent.call('POST /desk/cases/:id/close', { params, body: { seenMessages } });
  expect((await refusal(close(1))).code).toBe('unseen_message');
  expect((await customer.call('GET /tickets/:id', { params })).status).toBe('answered');
  expect((await close(2)).status).toBe('closed');
});

test('a cash bar and a suspension need a reason, which only agents read, and signing up again sheds neither', async () => {
  const server = await startServer();
  const [agent, next, partner] = [await server.agent({ manager: false }), await server.agent(), await server.partner()];
  let customer = await server.customer();
  const { phone } = customer;
  const change = (change: StandingChange['change'], reason?: string) =>
    agent.call('POST /desk/accounts/standing', { body: { phone, change, reason } });
  const inCash = () => placeOrder(customer, partner, { paymentMethodId: customer.cashId });
  expect((await refusal(change('suspend', '  '))).code).toBe('reason_needed');
  await change('bar_cash', 'Sahte para verdi');
  await change('suspend', 'Kuryeyi tehdit etti');
  expect(JSON.stringify(await customer.call('GET /me/export'))).not.toMatch(/Sahte|tehdit/);

  await customer.call('DELETE /me');
  customer = await server.customer({ phone });
  expect((await next.call('POST /desk/accounts/find', { body: { phone } })).account).toMatchObject({
    cashBarred: true,
    sanctions: [
      { kind: 'cash', reason: 'Sahte para verdi' },
      { kind: 'ordering', reason: 'Kuryeyi tehdit etti' },
    ],
  });
  expect((await refusal(placeOrder(customer, partner))).code).toBe('account_suspended');
  expect((await refusal(rideUpTo(server, 'searching', { customer }))).code).toBe('account_suspended');

  await change('lift');
  await placeOrder(customer, partner);
  expect((await refusal(inCash())).code).toBe('cash_not_allowed');
  await change('allow_cash');
  await inCash();
  expect(
    (await refusal(agent.call('POST /desk/accounts/standing', { body: { phone: agent.phone, change: 'lift' } }))).code,
  ).toBe('own_case');
});

test("cash that is paid after all ends its own bar, on its ticket too, and leaves an agent's", async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { params, customer, driver } = await rideUpTo(server, 'on_trip', { cash: true });
  await driver.call('POST /rides/:id/complete', { params });
  await driver.call('POST /jobs/:id/not-paid', { params });
  const [ticket] = (await customer.call('GET /tickets')).items;
  const cashOff = async () => (await customer.call('GET /tickets/:id', { params: ticket! })).cashOff;
  expect(await cashOff()).toBe(true);

  await agent.call('POST /desk/jobs/:id/standing', { params, body: { change: 'bar_cash', reason: 'Üçüncü kez' } });
  const job = await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'cash_paid' } });
  expect([await cashOff(), job.customer?.cashBarred]).toEqual([false, true]);
});
