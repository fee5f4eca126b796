import type { MessageInput } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import { limits } from '@moto/contract/limits';
import { DAY, HOUR, MINUTE } from '@moto/contract/policy';
import { expect, test } from 'vitest';
import { orderUpTo, rideUpTo, takeOffer } from '../testing/journeys';
import { near, startServer } from '../testing/server';
import { refusal, type TestUser } from '../testing/user';
import { chatMessages } from './tables';

const write = (user: TestUser, id: string, body: string | MessageInput, idempotencyKey?: string) =>
  user.call('POST /jobs/:id/messages', {
    params: { id },
    body: typeof body === 'string' ? { text: body } : body,
    idempotencyKey,
  });
const read = async (user: TestUser, id: string, to?: Party) =>
  (await user.call('GET /jobs/:id/messages', { params: { id }, query: to && { to } })).items.map(
    ({ text, reply, substitute }) => text ?? reply ?? substitute,
  );
const unread = async (user: TestUser) =>
  (await user.call('GET /messages/unread')).items.map(({ from, count }) => [from, count]);
const refused = async (sending: Promise<unknown>) => (await refusal(sending)).code;

test('the customer has one thread with the courier and one with the kitchen', async () => {
  const server = await startServer();
  const { id, customer, driver, partner } = await orderUpTo(server, 'accepted');
  expect(await refused(write(customer, id, 'Merhaba'))).toBe('chat_closed');
  expect(await refused(write(driver, id, 'Merhaba'))).toBe('not_found');
  await takeOffer(server, driver);

  const substitute = { soldOut: 'Ayran', instead: 'Şalgam' };
  await write(partner, id, { substitute });
  await write(customer, id, { reply: 'yes', to: 'restaurant' });
  await write(customer, id, 'Zil bozuk, 0532 000 00 01 arayın');
  await write(driver, id, { reply: 'understood' });
  expect(await read(partner, id)).toEqual([substitute, 'yes']);
  expect(await read(driver, id)).toEqual(['Zil bozuk, ••• arayın', 'understood']);
  expect(await read(customer, id, 'driver')).toEqual(await read(driver, id));
  expect(await read(customer, id)).toHaveLength(4);
  expect(await read(driver, id, 'restaurant')).toEqual([]);

  expect(await refused(write(driver, id, { text: 'Hazır mı?', to: 'restaurant' }))).toBe('chat_closed');
  expect(await refused(write(driver, id, { substitute }))).toBe('forbidden');
  for (const body of [{}, { text: ' ' }, { text: 'a', reply: 'yes' }, { text: 'a'.repeat(501) }] as const)
    expect(await refused(write(customer, id, body))).toBe('invalid_request');
});

test('a message reaches the other socket and is unread until read, which its writer never learns', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'assigned');
  const socket = await customer.connect();
  const first = await write(driver, id, { reply: 'at_pickup' });
  await write(driver, id, 'Sarı kask');
  expect(await socket.heard('chat.message')).toMatchObject([{ job: { id }, message: first }, {}]);
  expect([await unread(customer), await unread(driver)]).toEqual([[['driver', 2]], []]);

  const [driversSocket, before] = [await driver.connect(), await driver.call('GET /jobs/:id/messages', { params })];
  await customer.call('POST /messages/:id/read', { params: { id: first.id } });
  expect(await unread(customer)).toEqual([['driver', 1]]);
  expect(await driver.call('GET /jobs/:id/messages', { params })).toEqual(before);
  expect(await driversSocket.heard('chat.changed')).toEqual([]);
});

test('a number sent in pieces goes, however often its end is repeated, and a door in pieces stays', async () => {
  const server = await startServer();
  const { id, customer, driver } = await rideUpTo(server, 'assigned');
  for (const text of ['ara 0532', '000', '00 01', '00 01', '00 01']) {
    await write(driver, id, text);
    await write(driver, id, { reply: 'thanks' });
  }
  expect((await read(customer, id)).filter((text) => text !== 'thanks')).toEqual([
    'ara •••',
    '•••',
    '•••',
    '•••',
    '•••',
  ]);

  const door = ['54', '12', '24', '1907', '19:30’dan sonra'];
  for (const text of door) await write(customer, id, text);
  expect((await read(driver, id)).slice(-5)).toEqual(door);
});

test('a repeated request sends once, and each person has fifty messages a job', async () => {
  const server = await startServer();
  const { id, customer, driver } = await rideUpTo(server, 'assigned');
  const copies = await Promise.all([1, 2, 3].map(() => write(customer, id, 'Geliyorum', 'one-key')));
  expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
  expect(await read(driver, id)).toEqual(['Geliyorum']);

  await Promise.allSettled(Array.from({ length: 55 }, () => write(customer, id, { reply: 'where_are_you' })));
  expect(await read(driver, id)).toHaveLength(limits.messagesPerPersonAndJob);
  expect(await refused(write(customer, id, 'Bir daha'))).toBe('too_many_messages');
  await write(driver, id, { reply: 'on_my_way' });
});

test('a courier loses the job’s messages at its end, and the rest when the call window closes', async () => {
  const server = await startServer();
  const { id, params, customer, driver, partner } = await orderUpTo(server, 'picked_up');
  await write(customer, id, 'Şifre 4821');
  await write(driver, id, 'Daire 7 mi?', 'one-key');
  await write(customer, id, { reply: 'thanks', to: 'restaurant' });
  await driver.call('POST /orders/:id/deliver', { params });
  expect([await read(driver, id), await unread(driver)]).toEqual([[], []]);
  expect(await write(driver, id, 'Daire 7 mi?', 'one-key')).not.toHaveProperty('text');

  await write(customer, id, { reply: 'something_missing' });
  await server.advance(30 * MINUTE - 1);
  expect([await read(driver, id), await read(partner, id)]).toEqual([['something_missing'], ['thanks']]);
  await server.advance(1);
  expect([await read(driver, id), await read(partner, id)]).toEqual([[], []]);
  for (const user of [customer, driver, partner]) expect(await refused(write(user, id, 'Geç'))).toBe('chat_closed');
  expect(await read(customer, id)).toHaveLength(4);
});

test('a replacement driver starts an empty thread', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'assigned');
  await write(customer, id, 'Yeşil kapı');
  await driver.call('POST /jobs/:id/hand-back', { params });
  const next = await server.driver({ at: near(700) });
  await takeOffer(server, next);
  expect([await read(next, id), await unread(next), await read(customer, id)]).toEqual([[], [], []]);
  expect(await refused(read(driver, id))).toBe('not_found');
});

test('a blocked driver’s message shows as sent, and reaches only an agent who has cause to look', async () => {
  const server = await startServer();
  const { id, params, customer, driver } = await rideUpTo(server, 'completed');
  const [agent, socket] = [await server.agent(), await customer.connect()];
  await agent.call('POST /desk/jobs/:id/remedy', { params, body: { remedy: 'seen' } });
  await customer.call('POST /ratings', { body: { jobId: id, blockDriver: true } });
  await write(driver, id, 'Neden?');
  expect(await read(driver, id)).toEqual(['Neden?']);
  expect([await read(customer, id), await unread(customer), await socket.heard('chat.message')]).toEqual([[], [], []]);
  expect((await customer.call('GET /me/export')).messages).toEqual([]);

  const look = () => agent.call('GET /desk/jobs/:id/messages', { params });
  expect(await refused(look())).toBe('no_cause_to_look');
  await customer.call('POST /tickets', { body: { category: 'other', jobId: id, text: 'Rahatsız etti' } });
  await driver.call('DELETE /me');
  expect((await look()).items).toMatchObject([{ text: 'Neden?', withheld: true }]);
  const looks = (await agent.call('GET /desk/record')).items.filter(({ action }) => action === 'job.chat');
  expect(looks).toMatchObject([{ trip: { id } }]);
});

test('messages go after 30 days, or once the case about their job is closed', async () => {
  const server = await startServer();
  const [quiet, disputed] = [await orderUpTo(server, 'delivered'), await orderUpTo(server, 'delivered')];
  for (const { id, driver } of [quiet, disputed]) await write(driver, id, { reply: 'thanks' });
  const { ticketId } = await disputed.customer.call('POST /ratings', { body: { jobId: disputed.id, stars: 1 } });
  const keptAfter = (ms: number) => server.advance(ms).then(() => server.s.db.$count(chatMessages));

  expect(await keptAfter(30 * DAY - HOUR)).toBe(2);
  expect(await unread(quiet.customer)).toEqual([]);
  expect(await keptAfter(HOUR)).toBe(1);
  await (await server.agent()).call('POST /desk/cases/:id/close', { params: { id: ticketId! } });
  expect(await keptAfter(HOUR)).toBe(0);
});

test('a customer exports both threads, a kitchen what it wrote, and a driver nothing', async () => {
  const server = await startServer();
  const { id, customer, driver, partner } = await orderUpTo(server, 'picked_up');
  await write(customer, id, { text: 'Acısız', to: 'restaurant' });
  await write(partner, id, 'Tamam');
  await write(driver, id, 'Daire 7 mi?');
  const exported = async (user: TestUser) => (await user.call('GET /me/export')).messages.map(({ text }) => text);
  expect(await exported(customer)).toEqual(['Acısız', 'Tamam', 'Daire 7 mi?']);
  expect([await exported(partner), await exported(driver)]).toEqual([['Tamam'], []]);
});
