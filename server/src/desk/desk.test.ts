import type { JobRemedy } from '@moto/contract/desk';
import { MINUTE, policy } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { isLive } from '../calls/sessions';
import { callSessions } from '../calls/tables';
import { applicationUpTo } from '../testing/applicants';
import { destination, door, offerTo, orderUpTo, rideUpTo, takeOffer } from '../testing/journeys';
import { near, spot, startServer, type TestServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';
import { addAgent } from './accounts';
import { agentActions } from './tables';

const apply = (agent: TestUser, id: string, remedy: JobRemedy) =>
  agent.call('POST /desk/jobs/:id/remedy', { params: { id }, body: { remedy } });

const recorded = async ({ s }: TestServer) =>
  (await s.db.select().from(agentActions).orderBy(agentActions.id)).map(({ action }) => action);

test('a low rating is a case with its comment, found by the code of its job', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id, code, customer } = await rideUpTo(server, 'completed');
  await customer.call('POST /ratings', {
    body: { jobId: id, stars: 1, comment: 'Kırmızıda geçti', blockDriver: true },
  });
  const { reference, ...ticket } = await customer.call('POST /tickets', {
    body: { category: 'account', text: 'Merhaba' },
  });

  const find = async (query: object) => (await agent.call('GET /desk/cases', { query })).items;
  const rated = [{ category: 'low_rating', rating: { stars: 1, comment: 'Kırmızıda geçti', blockDriver: true } }];
  expect(await find({ filter: 'ratings' })).toMatchObject(rated);
  expect(await find({ q: `#${code.toLowerCase()}` })).toMatchObject(rated);
  expect(await find({ q: reference })).toMatchObject([{ category: 'account', rating: null }]);
  expect(await agent.call('GET /desk/counts')).toEqual({ escalations: 2, applications: 0, jobs: 0 });
  await agent.call('POST /desk/cases/:id/close', { params: ticket });
  expect([await find({}), await find({ q: reference })]).toMatchObject([rated, [{ status: 'closed' }]]);
});

test('whoever has waited longest for an answer leads the cases, page after page', async () => {
  const server = await startServer();
  const [agent, customer] = [await server.agent(), await server.customer()];
  const body = { text: 'Alo' };
  const cases: Record<string, { id: string }> = {};
  for (const name of ['reopened', 'asks again', 'reminds', 'silent', 'answered']) {
    cases[name] = { id: (await customer.call('POST /tickets', { body: { ...body, category: 'other' } })).id };
    await server.advance(MINUTE);
  }
  await agent.call('POST /desk/cases/:id/close', { params: cases.reopened! });
  for (const name of ['asks again', 'answered'])
    await agent.call('POST /desk/cases/:id/reply', { params: cases[name]!, body });
  for (const name of ['asks again', 'reopened', 'reminds', 'asks again']) {
    await server.advance(MINUTE);
    await customer.call('POST /tickets/:id/messages', { params: cases[name]!, body });
  }

  const first = await agent.call('GET /desk/cases', { query: { limit: 2 } });
  await agent.call('POST /desk/cases/:id/close', { params: cases.silent! });
  const rest = await agent.call('GET /desk/cases', { query: { cursor: first.nextCursor! } });
  const minutesWaited = (since: string | null) => since && (+server.s.clock.now() - Date.parse(since)) / MINUTE;
  expect([...first.items, ...rest.items].map(({ id, waitingSince }) => [{ id }, minutesWaited(waitingSince)])).toEqual([
    [cases.reminds, 7],
    [cases.silent, 6],
    [cases['asks again'], 3],
    [cases.reopened, 2],
    [cases.answered, null],
  ]);
});

test('the oldest running job and the oldest unread application lead their queues', async () => {
  const server = await startServer();
  const { agent, params: interviewed } = await applicationUpTo(server, 'interview');
  const { params: earlier } = await applicationUpTo(server, 'submitted', { agent });
  const running = [];
  for (let count = 0; count < 2; count++) {
    running.push((await orderUpTo(server, 'picked_up')).params);
    await server.advance(policy.jobs.silenceMs + MINUTE);
  }
  await applicationUpTo(server, 'submitted', { agent });

  expect((await agent.call('GET /desk/jobs')).items).toMatchObject(running);
  expect((await agent.call('GET /desk/drivers')).items).toMatchObject([earlier, { status: 'submitted' }, interviewed]);
});

test('a suspension moves an offer on at once, and holds until it is lifted', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const next = await server.driver({ at: near(2000), firstName: 'Tolga', plate: '34 TLG 61' });
  const { driver } = await rideUpTo(server, 'searching', {
    driver: await server.driver({ at: spot, firstName: 'Işık' }),
  });
  await server.advance();
  const [params] = (await agent.call('GET /desk/drivers', { query: { filter: 'approved', q: 'isik' } })).items;

  await agent.call('POST /desk/drivers/:id/suspend', { params: params!, body: { reason: 'Kırmızıda geçti' } });
  await server.advance();
  expect(await driver.call('GET /driver/me')).toMatchObject({ online: false, barredBy: 'suspended', offer: null });
  expect(await offerTo(next)).not.toBeNull();
  expect((await agent.call('GET /desk/drivers', { query: { filter: 'suspended' } })).items).toHaveLength(1);

  await agent.call('POST /desk/drivers/:id/lift', { params: params! });
  expect((await driver.call('GET /driver/me')).barredBy).toBeNull();
  expect(await recorded(server)).toEqual(['driver.suspend', 'driver.lift']);
});

test('a suspended courier loses an order before its door is theirs, and the agents follow it', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const socket = await agent.connect();
  const { id, code, params, driver } = await orderUpTo(server, 'assigned');
  const look = () => agent.call('GET /desk/jobs/:id', { params });
  await agent.call('POST /desk/drivers/:id/suspend', {
    params: (await look()).driver!,
    body: { reason: 'Kırmızıda geçti' },
  });
  expect(await socket.heard('desk.alert')).toEqual([{ id, code, attention: 'driver_suspended' }]);
  expect((await refusal(driver.call('POST /orders/:id/pickup', { params }))).status).toBe(404);
  expect((await refusal(driver.call('GET /orders/:id', { params }))).status).toBe(404);
  await refusal(driver.call('POST /calls', { body: { jobId: id } }));

  await takeOffer(server, await server.driver({ at: near(500), firstName: 'Tolga' }));
  expect(await look()).toMatchObject({ driver: { firstName: 'Tolga' }, remedies: ['reassign', 'cancel'] });
  expect(await apply(agent, id, 'reassign')).toMatchObject({ attention: null, driver: null });
  expect(await recorded(server)).toEqual(['job.open', 'driver.suspend', 'job.reassign']);
});

test('a driver suspended with a passenger aboard keeps the ride, which comes to the agents', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { params } = await rideUpTo(server, 'on_trip');
  const look = () => agent.call('GET /desk/jobs/:id', { params });
  await agent.call('POST /desk/drivers/:id/suspend', {
    params: (await look()).driver!,
    body: { reason: 'Kırmızıda geçti' },
  });
  expect(await look()).toMatchObject({ status: 'on_trip', attention: 'driver_suspended', driver: { suspended: true } });
});

test("a silent courier's order shows its door only on request, and cancelling it releases the hold", async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id, params, customer, driver } = await orderUpTo(server, 'picked_up');
  await server.advance(policy.jobs.silenceMs + MINUTE);
  expect((await agent.call('GET /desk/jobs')).items).toMatchObject([{ id, attention: 'driver_silent' }]);
  const shown = JSON.stringify(await agent.call('GET /desk/jobs/:id', { params }));
  for (const secret of [door.note, String(door.lat), customer.id, driver.id]) expect(shown).not.toContain(secret);
  const look = async () => (await agent.call('GET /desk/jobs/:id/door', { params })).drop;
  expect([await look(), await look()]).toEqual([door, door]);

  expect((await refusal(apply(agent, id, 'reassign'))).code).toBe('wrong_step');
  expect(await apply(agent, id, 'cancel')).toMatchObject({ status: 'cancelled', released: true, remedies: [] });
  expect((await agent.call('GET /desk/jobs')).items).toEqual([]);
  expect(await recorded(server)).toEqual(['job.open', 'job.door', 'job.door', 'job.cancel']);
});

test('a fare above twice the estimate is approved, and can then be refunded', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { id, params, fareKurus, driver } = await rideUpTo(server, 'on_trip');
  for (const at of [spot, near(3000), near(6000), near(9000), near(6000, 3000), near(3000, 3000), destination]) {
    await driver.moveTo(at);
    await server.advance(2 * MINUTE);
  }
  await driver.call('POST /rides/:id/complete', { params });
  const held = await agent.call('GET /desk/jobs/:id', { params });
  expect(held).toMatchObject({ attention: 'fare_review', amountKurus: 2 * fareKurus });
  expect(held.remedies).toEqual(['refund', 'approve_fare', 'waive_fare', 'seen']);

  expect(await apply(agent, id, 'approve_fare')).toMatchObject({ amountKurus: held.meteredKurus, attention: null });
  await server.advance();
  expect(await apply(agent, id, 'refund')).toMatchObject({ released: true, remedies: [] });
});

test('a cash bar is lifted from its case', async () => {
  const server = await startServer();
  const agent = await server.agent();
  const { params, customer, driver } = await rideUpTo(server, 'on_trip', { cash: true });
  await driver.call('POST /rides/:id/complete', { params });
  await driver.call('POST /jobs/:id/not-paid', { params });
  const again = () => rideUpTo(server, 'searching', { customer, driver, cash: true });
  expect((await refusal(again())).code).toBe('cash_not_allowed');
  expect(await apply(agent, params.id, 'seen')).toMatchObject({ attention: null, paymentStatus: 'failed' });

  const [ticket] = (await agent.call('GET /desk/cases')).items;
  expect((await agent.call('POST /desk/cases/:id/allow-cash', { params: ticket! })).owner?.cashBarred).toBe(false);
  await again();
});

test('no agent handles a job, case, application or account of their own', async () => {
  const server = await startServer();
  const { applicant: own, agent: other, params: file, documentOf } = await applicationUpTo(server, 'submitted');
  const customer = await server.customer({ phone: own.phone });
  const { id, params, driver } = await orderUpTo(server, 'picked_up', { customer });
  await server.advance(policy.jobs.silenceMs + MINUTE);
  const ticket = await driver.call('POST /tickets', { body: { category: 'other', text: 'Kapı açılmadı', jobId: id } });
  await addAgent(server.s, own.phone);

  expect(await other.call('GET /desk/counts')).toEqual({ escalations: 1, applications: 1, jobs: 1 });
  expect(await own.call('GET /desk/counts')).toEqual({ escalations: 0, applications: 0, jobs: 0 });
  for (const attempt of [
    () => own.call('GET /desk/cases/:id', { params: ticket }),
    () => own.call('POST /desk/cases/:id/close', { params: ticket }),
    () => own.call('GET /desk/jobs/:id/door', { params }),
    () => apply(own, id, 'cancel'),
    () => own.call('POST /desk/documents/:id/review', { params: documentOf('licence'), body: { verdict: 'ok' } }),
    () => own.call('POST /desk/drivers/:id/lift', { params: file }),
    () => own.call('POST /desk/accounts/allow-cash', { body: { phone: own.phone } }),
  ])
    expect((await refusal(attempt())).code).toBe('own_case');

  await other.call('GET /desk/documents/:id/photo', { params: documentOf('licence') });
  expect(await recorded(server)).toEqual(['document.look']);

  await other.call('GET /desk/cases/:id', { params: ticket });
  await other.call('GET /desk/jobs/:id/door', { params });
  expect((await own.call('GET /desk/record')).items).toEqual([]);
  const read = (query: object) => other.call('GET /desk/record', { query });
  const newest = await read({ limit: 2 });
  expect(newest.items).toMatchObject([
    { agentName: 'Nehir', action: 'job.door', trip: { id }, ticket: null },
    { action: 'case.open', trip: { id }, ticket: { reference: ticket.reference } },
  ]);
  expect((await read({ cursor: newest.nextCursor })).items).toMatchObject([
    { action: 'document.look', applicationId: file.id, name: 'Defne', trip: null },
  ]);
  expect((await read({ q: ticket.trip!.code })).items).toEqual(newest.items);
  const [defne, nehir] = (await other.call('GET /desk/agents')).items;
  expect((await read({ agent: defne!.id })).items).toEqual([]);
  expect((await read({ agent: nehir!.id })).items.map(({ agent }) => agent)).toEqual(Array(3).fill(nehir!.id));
  await server.s.db.execute(sql`delete from driver_documents`);
  expect((await read({ cursor: newest.nextCursor })).items).toMatchObject([{ applicationId: file.id }]);
});

test('a number finds its account without coming back, and a recycled one is handed back', async () => {
  const server = await startServer();
  const first = await server.signIn('0532 000 00 01', 'Defne');
  await server.advance(policy.accounts.recycledAfterMs);
  await server.signIn('0532 000 00 01', 'Yeni');
  const agent = await server.agent();
  const body = { phone: '+90 (532) 000-00-01' };

  const result = await agent.call('POST /desk/accounts/find', { body });
  expect(result).toMatchObject({ account: { firstName: 'Yeni' }, former: { firstName: 'Defne' } });
  expect(JSON.stringify(result)).not.toContain('532');
  await agent.call('POST /desk/accounts/hand-back', { body });
  expect((await server.signIn('5320000001')).id).toBe(first.id);
  const unknown = await agent.call('POST /desk/accounts/find', { body: { phone: '0532 000 00 09' } });
  expect(unknown).toEqual({ account: null, former: null, restaurants: [] });
  expect(await recorded(server)).toEqual(['account.find', 'account.hand_back', 'account.find']);
});

test('managers add agents, with one working role to an account', async () => {
  const server = await startServer();
  const [manager, partner] = [await server.agent(), await server.partner()];
  const add = (phone: string) => manager.call('POST /desk/agents', { body: { phone } });
  await add('0532 000 00 02');

  expect((await (await server.signIn('5320000002')).call('GET /me')).role).toBe('agent');
  expect((await refusal(add(partner.phone))).code).toBe('role_taken');
  expect((await refusal(add('0216 345 67 89'))).code).toBe('phone_not_mobile');
  expect(await recorded(server)).toEqual(['account.make_agent']);
});

test('an agent who leaves loses the desk, the duty and their calls, but the last one stays', async () => {
  const server = await startServer();
  const [staying, leaving] = [await server.agent(), await server.agent({ firstName: 'Ali' })];
  const ticket = await (await server.customer()).call('POST /tickets', { body: { category: 'other', text: 'Alo' } });
  await leaving.call('PUT /calls/duty', { body: { onDuty: true } });
  await leaving.call('POST /calls/tickets/:id', { params: ticket });
  const { items } = await staying.call('GET /desk/agents');
  expect(items).toMatchObject([
    { firstName: 'Ali', isMe: false },
    { firstName: 'Nehir', isMe: true },
  ]);
  expect(items[0]!.id).not.toBe(leaving.id);

  await staying.call('DELETE /desk/agents/:id', { params: items[0]! });
  expect((await refusal(leaving.call('GET /desk/counts'))).status).toBe(403);
  expect((await leaving.call('GET /me')).role).toBe('customer');
  expect((await staying.call('GET /calls/duty')).othersOnDuty).toBe(0);
  expect(await server.s.db.$count(callSessions, isLive(server.s.clock.now()))).toBe(0);
  expect((await staying.call('GET /desk/record')).items).toMatchObject([
    { action: 'account.remove_agent', name: 'Ali' },
    { action: 'case.call_back', agentName: 'Ali', ticket: { id: ticket.id } },
  ]);
  expect((await refusal(staying.call('DELETE /desk/agents/:id', { params: items[1]! }))).code).toBe('last_manager');
});
