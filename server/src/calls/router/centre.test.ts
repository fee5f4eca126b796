import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { orderUpTo } from '../../testing/journeys';
import type { TestUser } from '../../testing/user';
import { whoRings } from '../testing/calling';
import { field, setDuty, startWithRouter } from '../testing/router';

async function start() {
  const { server, ask } = await startWithRouter();
  const agent = await server.agent();
  /** Each `next` gives the number that rings, or the router's word. */
  function dial(from: string) {
    let call = '';
    return {
      async next() {
        const answer = await ask('centre', { from, call });
        call ||= field(answer, 1);
        return answer.startsWith('dial') ? field(answer, 2) : field(answer, 0);
      },
      answered: () => ask('answered', { call }),
      ended: () => ask('ended', { call, outcome: 'connected', seconds: '1' }),
    };
  }
  return { server, agent, dial };
}

const callerOf = async (agent: TestUser) => (await agent.call('GET /calls/duty')).caller;
const ticketsOf = async (user: TestUser) => (await user.call('GET /tickets')).items;

test('callers get an agent in order, and only the agent who answers sees who it is', async () => {
  const { server, agent, dial } = await start();
  const { id, code, customer } = await orderUpTo(server, 'accepted');
  const socket = await agent.connect();
  await setDuty(agent, true);
  const [first, second, third] = [dial(customer.phone), dial(''), dial('+905440001122')];
  expect(await first.next()).toBe(agent.phone);
  expect(await second.next()).toBe('wait');
  expect(await callerOf(agent)).toBeUndefined();

  await first.answered();
  const job = { id, code, kind: 'order', side: 'customer' };
  expect(await callerOf(agent)).toEqual({ firstName: 'Defne', job });
  expect(await callerOf(await server.agent())).toBeUndefined();
  await server.advance(SECOND);
  expect(await third.next()).toBe('wait');

  await first.ended();
  await first.answered();
  expect(await callerOf(agent)).toBeUndefined();
  expect(await socket.heard('call.caller')).toHaveLength(2);
  expect([await third.next(), await second.next()]).toEqual(['wait', agent.phone]);
  await second.answered();
  expect(await callerOf(agent)).toMatchObject({ firstName: null, job: null });
  expect(await ticketsOf(customer)).toEqual([]);
});

test('a call whose end was never reported holds neither its place nor its agent for long', async () => {
  const { server, agent, dial } = await start();
  await setDuty(agent, true);
  const lost = dial('');
  await lost.next();
  await lost.answered();
  await server.advance(9.5 * MINUTE);
  expect(await dial('').next()).toBe('wait');
  await server.advance(0.5 * MINUTE);
  const next = dial('');
  expect(await next.next()).toBe(agent.phone);
  await next.answered();
  await next.ended();
  expect(await callerOf(agent)).toBeUndefined();
});

test('with nobody on duty, or after two minutes, a known caller gets one call-back ticket', async () => {
  const { server, agent, dial } = await start();
  const { id, customer, driver } = await orderUpTo(server, 'picked_up');
  expect([await dial('').next(), await dial('+905440001122').next()]).toEqual(['closed', 'closed']);
  expect([await dial(customer.phone).next(), await dial(customer.phone).next()]).toEqual(['call-back', 'call-back']);
  const tickets = await ticketsOf(customer);
  expect(tickets).toMatchObject([{ category: 'call_back', status: 'open', trip: { id } }]);
  const { proxyNumber } = await agent.call('POST /calls/tickets/:id', { params: { id: tickets[0]!.id } });
  expect(await whoRings(server, agent.phone, proxyNumber)).toBe(customer.phone);

  await setDuty(agent, true);
  const call = dial(driver.phone);
  expect([await call.next(), await call.next()]).toEqual([agent.phone, 'wait']);
  await server.advance(2 * MINUTE - 1);
  expect([await call.next(), await call.next(), await ticketsOf(driver)]).toEqual([agent.phone, 'wait', []]);
  await server.advance(1);
  expect(await call.next()).toBe('call-back');
  expect(await ticketsOf(driver)).toMatchObject([{ category: 'call_back' }]);
  expect((await agent.call('GET /desk/cases')).items).toHaveLength(2);
});
