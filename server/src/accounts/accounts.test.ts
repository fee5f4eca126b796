import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY, MINUTE, policy } from '@moto/contract/policy';
import { SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import { expect, test } from 'vitest';
import { createLog } from '../platform/log';
import { startServer, type TestServer } from '../testing/server';
import { refusal } from '../testing/user';
import { restoreAccount } from './accounts';
import { createSmsSender } from './sms';

const phone = '+905320000001';
const ask = (server: TestServer, typed = phone) => server.anonymous.call('POST /auth/otp', { body: { phone: typed } });
const verify = (server: TestServer, code: string) =>
  server.anonymous.call('POST /auth/verify', { body: { phone, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('a number is one account however it is typed', async () => {
  const server = await startServer();
  const { id } = await server.signIn(phone);
  for (const typed of [
    '0532 000 00 01',
    '5320000001',
    '+90 (532) 000-00-01',
    '0090 532 000 00 01',
    '90 532 000 00 01',
    '\u202a+90\u00a0532\u00a0000\u201100\u201101\u202c',
    '(+90) 0532.000.00.01',
    '０５３２ ０００ ００ ０１',
  ]) {
    expect((await server.signIn(typed)).id, typed).toBe(id);
  }
});

test('a number that cannot get a code is refused with the cause', async () => {
  const server = await startServer({ countries: ['TR', 'DE'] });
  const causes = {
    '0216 345 67 89': 'phone_not_mobile',
    '0900 123 45 67': 'phone_not_mobile',
    '0532 000 00 0': 'phone_too_short',
    '0532': 'phone_too_short',
    '0532 000 00 012': 'phone_too_long',
    '0532 OOO OO O1': 'phone_not_a_number',
    merhaba: 'phone_not_a_number',
    '+44 7400 123456': 'phone_country_not_served',
  };
  for (const [typed, code] of Object.entries(causes))
    expect((await refusal(ask(server, typed))).code, typed).toBe(code);
  expect((await ask(server, '+49 1512 3456789')).demoCode).toMatch(/^\d{6}$/);
});

test('a code works once, for five minutes and five tries', async () => {
  const server = await startServer();
  const first = (await ask(server)).demoCode!;
  await server.advance(5 * MINUTE - 1);
  for (let tries = 0; tries < 4; tries++)
    expect((await refusal(verify(server, otherThan(first)))).code).toBe('code_wrong');
  const { user } = await verify(server, ` ${first.slice(0, 3)} ${first.slice(3)} `);
  expect(user).toEqual({ id: expect.any(String), role: 'customer', manager: false, firstName: null });
  expect((await refusal(verify(server, first))).code).toBe('code_expired');

  const second = (await ask(server)).demoCode!;
  const guesses = await Promise.all(Array.from({ length: 12 }, () => refusal(verify(server, otherThan(second)))));
  expect(guesses.filter(({ code }) => code === 'code_wrong')).toHaveLength(5);
  expect((await refusal(verify(server, second))).code).toBe('code_expired');

  const third = (await ask(server)).demoCode!;
  await server.advance(5 * MINUTE);
  expect((await refusal(verify(server, third))).code).toBe('code_expired');
});

test('with a real sender, codes are limited per number and per country, and never shown', async () => {
  const sent: string[] = [];
  const codeSender = { send: async (number: string) => (sent.push(number), 'sent' as const) };
  const server = await startServer({ codeSender, codesPerCountryAndHour: 11 });
  const askFive = async () => {
    for (let count = 0; count < 5; count++) expect(await ask(server)).toEqual({});
    expect((await refusal(ask(server))).code).toBe('too_many_codes');
  };
  await askFive();
  await server.advance(15 * MINUTE);
  await askFive();
  await server.advance(15 * MINUTE);
  expect((await refusal(ask(server))).code).toBe('too_many_codes');
  await ask(server, '0532 000 00 02');
  expect((await refusal(ask(server, '0532 000 00 03'))).code).toBe('too_many_codes');
  await server.advance(DAY);
  await ask(server);
  expect(sent).toHaveLength(12);
});

test('a code that the SMS gateway refused uses up no limit, and leaves the one before it working', async () => {
  const texts: string[] = [];
  let status = 202;
  const gateway = createServer(({ url }, response) => {
    texts.push(new URL(url!, 'http://gateway').searchParams.get('text')!);
    response.writeHead(status).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const gatewayUrl = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`;
  const server = await startServer({ codeSender: createSmsSender(gatewayUrl, createLog('silent')) });
  await ask(server);
  status = 503;
  for (let tries = 0; tries < 5; tries++) expect((await refusal(ask(server))).code).toBe('code_not_sent');
  await once(gateway.close(), 'close');
  for (let tries = 0; tries < 5; tries++) expect((await refusal(ask(server))).code).toBe('code_not_sent');
  expect((await verify(server, texts[0]!.slice(0, 6))).user.role).toBe('customer');
});

test('a refused code still counts once someone has guessed at it', async () => {
  async function send() {
    expect((await refusal(verify(server, 'guess'))).code).toBe('code_wrong');
    return 'refused' as const;
  }
  const server: TestServer = await startServer({ codeSender: { send } });
  for (let tries = 0; tries < 5; tries++) expect((await refusal(ask(server))).code).toBe('code_not_sent');
  expect((await refusal(ask(server))).code).toBe('too_many_codes');
});

test('signing out closes that session and its socket; everywhere closes the rest', async () => {
  const server = await startServer();
  const [tablet, mobile, laptop] = [await server.signIn(phone), await server.signIn(phone), await server.signIn(phone)];
  const [tabletSocket, laptopSocket] = [await tablet.connect(), await laptop.connect()];
  await tablet.call('POST /auth/sign-out');
  expect(await tabletSocket.closed).toBe(SOCKET_SIGNED_OUT);
  expect((await refusal(tablet.call('GET /me'))).status).toBe(401);
  expect((await laptop.call('GET /me')).id).toBe(laptop.id);

  await mobile.call('POST /auth/sign-out', { body: { everywhere: true } });
  expect(await laptopSocket.closed).toBe(SOCKET_SIGNED_OUT);
  expect(await (await laptop.connect()).closed).toBe(SOCKET_SIGNED_OUT);
});

test('a session in use lives on, and one left alone expires', async () => {
  const server = await startServer();
  const [used, idle] = [await server.signIn(), await server.signIn()];
  await server.advance(policy.accounts.sessionLifeMs - DAY);
  await used.call('GET /me');
  await server.advance(DAY);
  expect((await used.call('GET /me')).id).toBe(used.id);
  expect((await refusal(idle.call('GET /me'))).code).toBe('not_signed_in');
});

test('after nine idle months a number starts an empty account, and the old one can be handed back', async () => {
  const server = await startServer();
  const former = await server.signIn(phone, 'Defne');
  await server.advance(policy.accounts.recycledAfterMs);
  const newcomer = await server.signIn(phone);
  expect(await newcomer.call('GET /me')).toMatchObject({ firstName: null });

  await restoreAccount(server.s, phone);
  expect((await refusal(newcomer.call('GET /me'))).status).toBe(401);
  expect(await (await server.signIn(phone)).call('GET /me')).toMatchObject({ id: former.id, firstName: 'Defne' });
});

test('no request chooses its own role, and a name cannot carry a number', async () => {
  const user = await (await startServer()).signIn();
  const answer = await user.send('PATCH /me', { body: { firstName: '  Işıl\u0000 ', role: 'agent' } });
  expect(await answer.json()).toEqual({ id: user.id, firstName: 'Işıl', role: 'customer', manager: false });
  for (const firstName of ['Ali 0532 000 00 01', 'Emre insta @emre.moto34'])
    expect((await refusal(user.call('PATCH /me', { body: { firstName } }))).code).toBe('name_has_contact_details');
});
