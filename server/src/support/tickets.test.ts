import { HOUR } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { orderUpTo } from '../testing/journeys';
import { startServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';
import { ticketMessages } from './tables';
import { MESSAGES_PER_HOUR } from './tickets';

const write = (user: TestUser, text: string, jobId?: string) =>
  user.call('POST /tickets', { body: { category: 'other', text, jobId } });

test('a ticket is answered, read, closed and opened again, and carries no number either way', async () => {
  const server = await startServer();
  const [customer, agent] = [await server.customer(), await server.agent()];
  const socket = await customer.connect();
  const params = { id: (await write(customer, 'Atkım kaldı, 0532 000 00 01')).id };

  const reply = { params, body: { text: 'Sürücü: +90 532 000 00 02' }, idempotencyKey: 'once' };
  await agent.call('POST /desk/cases/:id/reply', reply);
  const { messages } = await agent.call('POST /desk/cases/:id/reply', reply);
  expect(messages).toMatchObject([
    { from: 'user', firstName: 'Defne', text: expect.stringMatching(/^Atkım kaldı\D+$/) },
    { from: 'agent', firstName: 'Nehir', text: expect.stringMatching(/^Sürücü\D+$/) },
  ]);
  expect(JSON.stringify(await customer.call('GET /tickets/:id', { params }))).not.toContain('Nehir');
  expect((await server.s.db.select().from(ticketMessages))[0]!.text.includes('Atkım')).toBe(false);
  expect(await customer.call('GET /tickets/counts')).toEqual({ active: 1, closed: 0, unread: 1 });

  await agent.call('POST /desk/cases/:id/close', { params });
  expect((await customer.call('GET /tickets', { query: { state: 'active' } })).items).toMatchObject([{ unread: true }]);
  await customer.call('POST /tickets/:id/read', { params });
  expect(await customer.call('GET /tickets/counts')).toEqual({ active: 0, closed: 1, unread: 0 });
  expect((await socket.heard('ticket.changed')).map(({ status }) => status)).toEqual(['answered', 'closed']);
  expect((await agent.call('GET /desk/cases')).items).toEqual([]);

  await customer.call('POST /tickets/:id/messages', { params, body: { text: 'Hâlâ gelmedi' } });
  expect((await agent.call('GET /desk/cases')).items).toMatchObject([
    { status: 'open', lastMessage: { text: 'Hâlâ gelmedi' } },
  ]);
});

test("each side may name its own trip, and nobody sees another's ticket", async () => {
  const server = await startServer();
  const { id, code, customer, partner, driver } = await orderUpTo(server, 'delivered');
  const params = { id: (await write(customer, 'Kurye kabaydı', id)).id };
  for (const user of [driver, partner]) {
    expect((await user.call('GET /tickets')).items).toEqual([]);
    expect((await refusal(user.call('GET /tickets/:id', { params }))).status).toBe(404);
    expect((await refusal(user.call('POST /tickets/:id/messages', { params, body: { text: '?' } }))).status).toBe(404);
    expect((await user.call('GET /tickets/trips')).items).toMatchObject([{ id, kind: 'order' }]);
    expect((await write(user, 'Bir sorum var', id)).trip?.code).toBe(code);
  }
  expect((await refusal(write(await server.signIn(), 'Benim değil', id))).status).toBe(404);
});

test('tickets come in pages, and an hour holds only so many messages', async () => {
  const server = await startServer();
  const user = await server.signIn();
  for (let n = 1; n <= MESSAGES_PER_HOUR; n++) await write(user, `#${n}`);
  expect((await refusal(write(user, 'One more'))).code).toBe('too_many_requests');

  const first = await user.call('GET /tickets');
  const second = await user.call('GET /tickets', { query: { cursor: first.nextCursor! } });
  const texts = [...first.items, ...second.items].map(({ lastMessage }) => lastMessage?.text);
  expect(texts).toEqual(Array.from({ length: MESSAGES_PER_HOUR }, (_, index) => `#${MESSAGES_PER_HOUR - index}`));
  await server.advance(HOUR);
  expect((await write(user, 'One more')).status).toBe('open');
});

test('an IBAN and a tax number reach the call centre, and an agent passes neither on', async () => {
  const server = await startServer();
  const [customer, agent] = [await server.customer(), await server.agent()];
  const text = 'TR11 0001 0000 0002 5445 2210 76, VKN 5320000001';
  const { id } = await customer.call('POST /tickets', { body: { category: 'other', text } });
  await agent.call('POST /desk/cases/:id/reply', { params: { id }, body: { text } });
  const { messages } = await agent.call('GET /desk/cases/:id', { params: { id } });
  expect(messages.map((message) => message.text)).toEqual([text, '•••, VKN •••']);
});
