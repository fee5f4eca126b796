import { expect } from 'vitest';
import { door, orderUpTo } from '../../testing/journeys';
import { afterRoute, beforeRoute, outcome, proof } from '../testing/planted';

proof(
  'an agent sees a door or a chat only with cause, and only the customer is told',
  async (server) => {
    const agent = await server.agent();
    const { id: jobId, code, params, customer, driver } = await orderUpTo(server, 'picked_up');
    const look = (what: 'door' | 'messages') => outcome(agent.send(`GET /desk/jobs/:id/${what}`, { params }));
    expect(await look('door')).toBe('ok');
    await driver.call('POST /orders/:id/deliver', { params, body: { fix: door } });

    const ownCase = await agent.call('POST /desk/jobs/:id/contact', { params, body: { to: 'restaurant' } });
    await agent.call('POST /desk/cases/:id/reply', { params: { id: ownCase.id }, body: { text: 'Merhaba' } });
    expect([await look('door'), await look('messages')]).toEqual(['no_cause_to_look', 'no_cause_to_look']);

    const ticket = { body: { category: 'other', jobId, text: 'Bir sorun var' } } as const;
    await driver.call('POST /tickets', ticket);
    expect(await look('messages')).toBe('ok');
    await customer.call('POST /tickets', ticket);
    expect(await look('door')).toBe('ok');

    const entry = { id: expect.any(String), at: server.s.clock.now().toISOString(), job: { kind: 'order', code } };
    expect((await customer.call('GET /me/looks')).items).toEqual([
      { ...entry, what: 'door', why: 'own_case' },
      { ...entry, what: 'chat', why: 'trouble' },
      { ...entry, what: 'door', why: 'running' },
    ]);
    expect((await driver.call('GET /me/looks')).items).toEqual([]);
    expect((await driver.call('GET /me/export')).looks).toEqual([]);
  },
  {
    'an agent who makes their own cause': afterRoute(
      'POST /desk/cases/:id/reply',
      `update tickets set category = 'other'`,
    ),
    'a look that is not recorded': afterRoute('GET /desk/jobs/:id/door', 'delete from agent_actions'),
    'a driver who is told': beforeRoute('GET /me/export', 'update jobs set customer_id = driver_id'),
  },
);
