import { DAY, MINUTE } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { userById } from '../../accounts/accounts';
import { users } from '../../accounts/tables';
import { sessionOf, whoRings } from '../../calls/testing/calling';
import { orders } from '../../orders/tables';
import { offerTo, orderUpTo, rideUpTo } from '../../testing/journeys';
import { near, type TestServer } from '../../testing/server';
import { afterRoute, beforeRoute, outcome, proof } from '../testing/planted';

const newPhone = '+905340000077';

async function codesFor(server: TestServer, phone: string) {
  const ask = async (to: string) => (await server.anonymous.call('POST /auth/otp', { body: { phone: to } })).demoCode!;
  return { phone, code: await ask(phone), newPhone, newCode: await ask(newPhone) };
}

proof(
  'a number changes with a code to each, and history, role and sanctions come along',
  async (server) => {
    const { id, customer, driver } = await rideUpTo(server, 'completed');
    const { proxyNumber } = await sessionOf(driver, id);
    const change = (body: Awaited<ReturnType<typeof codesFor>>) => outcome(driver.send('POST /me/number', { body }));
    await server.s.db.update(users).set({ suspended: true }).where(eq(users.id, driver.id));

    const holder = await server.signIn(newPhone);
    expect(await change(await codesFor(server, driver.phone))).toBe('number_taken');
    await server.s.db.update(users).set({ cashBarred: true }).where(eq(users.id, holder.id));
    await holder.call('DELETE /me');
    expect(await change(await codesFor(server, customer.phone))).toBe('number_not_yours');
    const codes = await codesFor(server, driver.phone);
    for (const field of ['code', 'newCode']) expect(await change({ ...codes, [field]: '1' })).toBe('code_wrong');
    expect(await change({ ...codes, newPhone: driver.phone.replace('+90', '0') })).toBe('number_unchanged');
    expect([await change(codes), await change(codes)]).toEqual(['ok', 'ok']);
    expect(await change({ ...codes, newCode: '1' })).toBe('code_expired');

    expect((await server.signIn(newPhone)).id).toBe(driver.id);
    expect((await server.signIn(driver.phone)).id).not.toBe(driver.id);
    expect((await driver.call('GET /driver/jobs')).items).toMatchObject([{ id }]);
    expect(await userById(server.s, driver.id)).toMatchObject({ role: 'driver', suspended: true, cashBarred: true });
    expect(await whoRings(server, driver.phone, proxyNumber)).not.toBe(customer.phone);
    expect(await whoRings(server, customer.phone, (await sessionOf(customer, id)).proxyNumber)).not.toBe(driver.phone);
  },
  { 'a change that sheds a suspension': afterRoute('POST /me/number', 'update users set suspended = false') },
);

proof(
  'a lost number moves through an agent after a day, unless its owner stops it',
  async (server) => {
    const [agent, manager] = [await server.agent({ manager: false }), await server.agent()];
    const { id, customer, driver } = await rideUpTo(server, 'completed');
    const move = (phone = customer.phone, to = newPhone) =>
      outcome(agent.send('POST /desk/accounts/move', { body: { phone, newPhone: to } }));
    expect([await move(), await move(driver.phone, customer.phone)]).toEqual([
      'new_number_not_ready',
      'new_number_not_ready',
    ]);
    const standIn = await server.signIn(newPhone);
    expect([await move(manager.phone), await move(agent.phone)]).toEqual(['forbidden', 'own_case']);

    await move();
    expect((await customer.call('GET /me')).numberMovesAt).toBeDefined();
    await customer.call('DELETE /me/number-move');
    await server.advance(DAY);
    expect(await move()).toBe('new_number_not_ready');
    await server.signIn(newPhone);
    await move();
    await server.advance(DAY - MINUTE);
    expect((await server.signIn(newPhone)).id).toBe(standIn.id);
    expect(await move(), 'a repeat leaves the wait as it is').toBe('ok');

    await server.advance(MINUTE);
    for (const user of [customer, standIn]) expect(await outcome(user.send('GET /me'))).toBe('not_signed_in');
    expect((await (await server.signIn(newPhone)).call('GET /rides')).items).toMatchObject([{ id }]);
    expect((await server.signIn(customer.phone)).id).not.toBe(customer.id);
    expect((await manager.call('GET /desk/record')).items[0]).toMatchObject({ action: 'account.move', name: 'Defne' });
  },
  {
    'a move that does not wait': afterRoute(
      'POST /desk/accounts/move',
      `update users set number_moves_at = created_at; update due_work set run_at = '2020-01-01'`,
    ),
  },
);

proof(
  'My devices lists the sign-ins, and ends the others',
  async (server) => {
    const [here, stranger] = [await server.signIn(), await server.signIn()];
    const { phone, code } = await codesFor(server, here.phone);
    await server.app.http.inject({
      method: 'POST',
      url: '/auth/verify',
      body: { phone, code },
      headers: { 'user-agent': 'okhttp/4.12.0' },
    });
    const socket = await (await server.signIn(phone)).connect();
    const { items } = await here.call('GET /me/devices');
    expect(items.map(({ current }) => current)).toEqual([true, false, false]);
    expect(items.map(({ kind }) => kind)).toContain('android');

    await here.call('DELETE /me/devices');
    await socket.closed;
    expect(await outcome(stranger.send('GET /me'))).toBe('ok');
    expect((await here.call('GET /me/devices')).items).toMatchObject([{ current: true }]);
  },
  { 'ending too many': afterRoute('DELETE /me/devices', 'delete from sessions') },
);

proof(
  'a name is visible and holds no handle, and only an agent changes an approved driver’s',
  async (server) => {
    const [customer, driver] = [await server.customer(), await server.driver()];
    const rename = (user: typeof driver | typeof customer, firstName: string) =>
      outcome(user.send('PATCH /me', { body: { firstName } }));
    for (const blank of ['\u200b', '\u3164', '\u2800', '\u200d\u0301', '...'])
      expect(await rename(customer, blank)).toBe('invalid_request');
    for (const name of ['Emre insta @emre.moto34', 'Emre t.me/emre34'])
      expect(await rename(customer, name)).toBe('name_has_contact_details');
    expect(await customer.call('PATCH /me', { body: { firstName: '\u202eAyşe\n Nur' } })).toMatchObject({
      firstName: 'Ayşe Nur',
    });
    expect([await rename(driver, 'Emre'), await rename(driver, 'Başka')]).toEqual(['ok', 'name_locked']);

    const card = (await driver.call('GET /application')).documents.find(({ type }) => type === 'identity')!;
    const correction = { params: { id: card.id }, body: { verdict: 'ok', firstName: 'Emrah' } } as const;
    await (await server.agent()).call('POST /desk/documents/:id/review', correction);
    expect((await driver.call('GET /me')).firstName).toBe('Emrah');
  },
  { 'a driver whose name is not locked': beforeRoute('PATCH /me', 'update users set sealed_name = null') },
);

proof(
  'handles and links go from notes and chat',
  async (server) => {
    const typed = 'insta @emre.moto34 ya da t.me/emre34';
    const { params, customer, driver, partner } = await orderUpTo(server, 'picked_up', { checkout: { note: typed } });
    await driver.call('POST /jobs/:id/messages', { params, body: { text: typed } });
    const arrived = 'insta ••• ya da •••';
    expect(await partner.call('GET /orders/:id', { params })).toMatchObject({ note: arrived });
    expect((await customer.call('GET /jobs/:id/messages', { params })).items).toMatchObject([{ text: arrived }]);
  },
  {
    'a note that is stored as typed': ({ http, services: { db, cipher } }) =>
      void http.addHook('preHandler', async () => {
        await db.update(orders).set({ notes: cipher.seal({ order: 'insta @emre.moto34', lines: [] }) });
      }),
  },
);

proof(
  'a driver can be blocked long after the job was rated',
  async (server) => {
    const { id: jobId, params, customer, driver } = await rideUpTo(server, 'completed');
    await customer.call('POST /ratings', { body: { jobId, stars: 5 } });
    await server.advance(30 * DAY);
    expect(await outcome(driver.send('PUT /blocks/:id', { params }))).toBe('not_found');
    await Promise.all([1, 2].map(() => customer.call('PUT /blocks/:id', { params })));
    await driver.call('POST /driver/online', { body: { online: true, ...near(100) } });
    await rideUpTo(server, 'searching', { customer, driver });
    await server.advance();
    expect(await offerTo(driver)).toBeNull();
  },
  { 'a block that is dropped': afterRoute('PUT /blocks/:id', 'delete from driver_blocks') },
);
