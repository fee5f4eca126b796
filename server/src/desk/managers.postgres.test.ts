import { DAY } from '@moto/contract/policy';
import type { RouteSpec } from '@moto/contract/route';
import { routes, type Route } from '@moto/contract/routes';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';

const ownEntry = async (agent: TestUser) => (await agent.call('GET /desk/agents')).items.find(({ isMe }) => isMe)!;

test("an agent is refused every manager's route, until a manager promotes them", async () => {
  const server = await startServer();
  const manager = await server.agent();
  await manager.call('POST /desk/agents', { body: { phone: '5320000002' } });
  const agent = await server.signIn('5320000002');
  const params = await ownEntry(agent);
  const reserved = Object.entries<RouteSpec>(routes).flatMap(([route, spec]) => (spec.managersOnly ? [route] : []));
  expect(reserved).toEqual(expect.arrayContaining(['POST /desk/agents', 'DELETE /desk/agents/:id']));
  for (const route of reserved) expect((await agent.send(route as Route, { params })).status, route).toBe(403);

  await manager.call('PATCH /desk/agents/:id', { params, body: { manager: true } });
  expect(await agent.call('GET /me')).toMatchObject({ role: 'agent', manager: true });
  await agent.call('DELETE /desk/agents/:id', { params: await ownEntry(manager) });
  await agent.call('POST /desk/agents', { body: { phone: manager.phone } });
  expect(await manager.call('GET /me')).toMatchObject({ role: 'agent', manager: false });
});

test('the last manager who has signed in cannot leave, by any way', async () => {
  const server = await startServer();
  const phone = '5320000001';
  await server.signIn(phone);
  await server.advance(300 * DAY);
  const [manager, agent] = [await server.agent({ phone }), await server.agent({ manager: false })];
  await manager.call('POST /desk/agents', { body: { phone: '5320000002' } });
  const invited = (await manager.call('GET /desk/agents')).items.find(({ hasSignedIn }) => !hasSignedIn)!;
  await manager.call('PATCH /desk/agents/:id', { params: invited, body: { manager: true } });

  const params = await ownEntry(manager);
  for (const leave of [
    () => manager.call('DELETE /desk/agents/:id', { params }),
    () => manager.call('PATCH /desk/agents/:id', { params, body: { manager: false } }),
    () => manager.call('DELETE /me'),
    () => agent.call('POST /desk/accounts/hand-back', { body: { phone } }),
  ]) {
    expect((await refusal(leave())).code).toBe('last_manager');
  }
  await server.signIn('5320000002');
  expect(await manager.call('DELETE /me')).toEqual({});
});

test('of two managers who leave at once, one stays', async () => {
  const server = await startServer();
  const managers = [await server.agent(), await server.agent()];
  const answers = await Promise.all(managers.map((manager) => manager.send('DELETE /me')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});
