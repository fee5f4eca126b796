import { DAY, HOUR, MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { findJob } from '../../jobs/jobs';
import { openCase } from '../../support/cases';
import { rideUpTo } from '../../testing/journeys';
import { refusal, type TestUser } from '../../testing/user';
import { standInCalls } from '../settings';
import { callLeases, callRecords, callSessions } from '../tables';
import { sessionOf, whoRings } from '../testing/calling';
import { field, secret, setDuty, startWithRouter } from '../testing/router';

const { centreNumber } = standInCalls;

test('the router needs its secret, reads every form of a number, and is not on the public API', async () => {
  const { server, ask } = await startWithRouter({ numberFormat: 'digits' });
  const { id, customer, driver } = await rideUpTo(server, 'assigned');
  const { proxyNumber } = await sessionOf(customer, id);
  const call = { from: customer.phone, dialled: proxyNumber, pin: '' };
  for (const wrong of ['', 'S'.repeat(32), `${secret}s`]) {
    expect(await ask('route', { ...call, secret: wrong })).toBe('refused');
  }
  expect((await fetch(`${server.url}/route`, { method: 'POST' })).status).toBe(404);

  for (const prefix of ['+90', '90', '0090', '0', '']) {
    const form = { from: customer.phone.replace('+90', prefix), dialled: proxyNumber.replace('+90', prefix) };
    expect((await ask('route', form)).split(':').slice(2)).toEqual([
      driver.phone.slice(1),
      proxyNumber.slice(1),
      '600',
    ]);
  }
  for (const from of ['', 'anonymous', customer.phone.slice(0, -1), `${customer.phone}0`]) {
    expect(await ask('route', { ...call, from })).toBe('no-session');
  }
  expect(await ask('route', { ...call, dialled: driver.phone })).toBe('not-ours');
  expect(await ask('ended', { call: driver.phone })).toBe('error');
  expect(server.logLines.join()).not.toMatch(/533\d{7}/);
});

test('a missed call is a notice until it is returned or dismissed; records go after 30 days', async () => {
  const { server, ask } = await startWithRouter();
  const { id, code, customer, driver } = await rideUpTo(server, 'completed');
  const session = await sessionOf(customer, id);
  const socket = await customer.connect();
  const missed = async (user: TestUser = customer) => (await user.call('GET /calls/missed')).items;
  async function call(from: TestUser, outcome: string, seconds = '0') {
    const callId = field(await ask('route', { from: from.phone, dialled: session.proxyNumber }), 1);
    for (const report of [outcome, 'failed']) await ask('ended', { call: callId, outcome: report, seconds });
  }

  await call(driver, 'unanswered');
  await call(driver, 'busy');
  const notice = { from: 'driver', job: { id: expect.any(String), kind: 'ride', code } };
  expect(await socket.heard('call.missed')).toEqual([notice, notice]);
  expect(await missed()).toEqual([{ ...notice, id: expect.any(String), at: expect.any(String), session }]);
  expect(await missed(driver)).toEqual([]);
  await call(customer, 'connected', '42');
  expect(await missed()).toEqual([]);

  await call(driver, 'abandoned');
  const params = { id: (await missed())[0]!.id };
  expect(await refusal(driver.call('DELETE /calls/missed/:id', { params }))).toMatchObject({ status: 404 });
  await customer.call('DELETE /calls/missed/:id', { params });
  expect(await missed()).toEqual([]);
  await call(driver, 'unanswered');
  await server.advance(30 * MINUTE);
  expect(await missed()).toEqual([]);

  await server.advance(29 * DAY);
  const records = await server.s.db.select().from(callRecords);
  expect(records).toHaveLength(5);
  expect(records).toContainEqual(expect.objectContaining({ fromSide: 'customer', outcome: 'connected', seconds: 42 }));
  expect(await server.s.db.$count(callLeases)).toBe(0);
  await server.advance(DAY + HOUR);
  expect([await server.s.db.$count(callRecords), await server.s.db.$count(callSessions)]).toEqual([0, 0]);
});

test('agents on duty ring in turn, each once a call and never for their own', async () => {
  const { server, ask } = await startWithRouter();
  const [first, second, idle] = [await server.agent(), await server.agent(), await server.agent()];
  async function ringsFor(from: string, most = Infinity) {
    const rung: string[] = [];
    let call = '';
    while (rung.length < most) {
      const answer = await ask('centre', { from, call });
      if (!answer.startsWith('dial')) break;
      expect(answer.split(':').slice(3)).toEqual([centreNumber, '3600']);
      call = field(answer, 1);
      rung.push(field(answer, 2));
    }
    if (call) await ask('ended', { call, outcome: 'abandoned', seconds: '0' });
    return rung;
  }
  expect(await ringsFor('')).toEqual([]);
  await setDuty(first, true);
  expect(await setDuty(second, true)).toEqual({ onDuty: true, othersOnDuty: 1 });
  expect(await idle.call('GET /calls/duty')).toEqual({ onDuty: false, othersOnDuty: 2 });
  expect(await refusal(setDuty(await server.customer(), true))).toMatchObject({ status: 403 });

  expect(await ringsFor('', 1)).toEqual([first.phone]);
  expect(await ringsFor('')).toEqual([second.phone, first.phone]);
  expect(await ringsFor(first.phone)).toEqual([second.phone]);
  await setDuty(second, false);
  for (let call = 0; call < 10; call++) expect(await ringsFor('+905440001122')).toEqual([first.phone]);
  expect(await ringsFor('+905440001122')).toEqual([]);

  await server.advance(12 * HOUR);
  expect(await ringsFor('')).toEqual([]);
  expect(await first.call('GET /calls/duty')).toEqual({ onDuty: false, othersOnDuty: 0 });
});

test('a question that a slow router has already decided gets the same answer, and counts once', async () => {
  const { server, ask } = await startWithRouter();
  const { id, customer } = await rideUpTo(server, 'assigned');
  const session = await sessionOf(customer, id);
  async function askTwice(path: string, form: Record<string, string>) {
    const [first, second] = await Promise.all([ask(path, form), ask(path, form)]);
    expect(first).toMatch(/^dial:/);
    expect([second, await ask(path, form)]).toEqual([first, first]);
    return first;
  }

  const { pin } = await customer.call('POST /calls/:id/pin', { params: { id: session.id } });
  const byPin = { from: '', dialled: session.proxyNumber, pin };
  await askTwice('route', { ...byPin, key: 'pin' });
  expect(await ask('route', { ...byPin, key: 'another' })).toBe('wrong-pin');
  const direct = { from: customer.phone, dialled: session.proxyNumber };
  for (let call = 2; call <= 10; call++) await askTwice('route', { ...direct, key: `${call}` });
  expect(await ask('route', { ...direct, key: '11' })).toBe('limit');

  const agents = [await server.agent(), await server.agent()];
  for (const agent of agents) await setDuty(agent, true);
  const first = await askTwice('centre', { from: '', call: '', key: 'a', rung: '0' });
  const second = await askTwice('centre', { from: '', call: field(first, 1), key: 'b', rung: '1' });
  expect([field(first, 2), field(second, 2)]).toEqual(agents.map(({ phone }) => phone));
});

test('an agent calls back from a ticket, masked, unless the case is their own', async () => {
  const { server } = await startWithRouter();
  const [agent, colleague] = [await server.agent(), await server.agent()];
  const { id, customer, driver } = await rideUpTo(server, 'completed');
  const job = (await findJob(server.s, id))!;
  const ticketId = await openCase(server.s, job, 'low_rating');
  const callBack = (user: TestUser, ticket = ticketId) =>
    user.call('POST /calls/tickets/:id', { params: { id: ticket } });

  const session = await callBack(agent);
  const colleagues = await callBack(colleague);
  expect(await callBack(agent)).toEqual(session);
  expect(await whoRings(server, agent.phone, session.proxyNumber)).toBe(customer.phone);
  expect(await whoRings(server, customer.phone, session.proxyNumber)).toBe(agent.phone);
  expect(await whoRings(server, customer.phone, colleagues.proxyNumber)).toBe(colleague.phone);
  expect(await refusal(callBack(driver))).toMatchObject({ status: 403 });
  const own = await openCase(server.s, { ...job, customerId: agent.id }, 'not_paid');
  expect(await refusal(callBack(agent, own))).toMatchObject({ code: 'own_case' });

  await server.advance(30 * MINUTE);
  expect(await whoRings(server, agent.phone, session.proxyNumber)).toBe('no-session');
});
