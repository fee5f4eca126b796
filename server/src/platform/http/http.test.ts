import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { addressOf } from '@moto/contract/address-of';
import { limits } from '@moto/contract/limits';
import { DAY, HOUR } from '@moto/contract/policy';
import { routes, type Route } from '@moto/contract/routes';
import { SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { endSessions } from '../../accounts/sessions';
import { sessions } from '../../accounts/tables';
import { driverById } from '../../drivers/presence';
import { door } from '../../testing/journeys';
import { startServer } from '../../testing/server';
import { refusal } from '../../testing/user';
import { tell } from '../events';

const address = { label: 'Ev', ...door };

test('every route of the contract is served, and is in the OpenAPI document', async () => {
  const server = await startServer();
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as any;
  const documented = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(documented.sort()).toEqual(Object.keys(routes).sort());
  expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toContain('totalKurus');
});

test('a route that declares no roles and no view stops the start', async () => {
  const start = startServer({ prepare: ({ http }) => void http.get('/users', () => []) });
  await expect(start).rejects.toThrow('GET /users declares no roles');
});

test('bad input is an RFC 9457 problem that names the field and repeats nothing', async () => {
  const server = await startServer();
  const user = await server.signIn();
  const post = (key: Route, body: string, type = 'application/json') =>
    fetch(server.url + addressOf(key).path, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${user.token}`, 'content-type': type },
    });

  const invalid = await post('POST /addresses', JSON.stringify({ ...address, lat: 'secret' }));
  expect(invalid.headers.get('content-type')).toContain('application/problem+json');
  const problem = await invalid.text();
  expect(JSON.parse(problem)).toMatchObject({ status: 400, code: 'invalid_request', fields: [{ path: 'lat' }] });
  expect(problem).not.toContain('secret');

  expect((await post('POST /addresses', '{"label":')).status).toBe(400);
  expect((await post('POST /addresses', '<a/>', 'text/xml')).status).toBe(400);
  expect((await post('POST /addresses', JSON.stringify({ note: 'x'.repeat(limits.jsonBytes) }))).status).toBe(413);
  expect((await fetch(`${server.url}/orders/%E0%A4%A`)).status).toBe(400);
  expect((await user.call('GET /addresses')).items).toEqual([]);
  expect((await post('POST /auth/sign-out', '')).status).toBe(200);
});

test('a blank query field counts as left out', async () => {
  const server = await startServer();
  const [user, { restaurant }] = [await server.signIn(), await server.partner()];
  const list = await user.send('GET /restaurants', {
    query: { lat: `${door.lat}`, lng: `${door.lng}`, q: '', category: '' },
  });
  expect(await list.json()).toMatchObject({ items: [{ id: restaurant.id }] });
  expect((await user.send('GET /geo/search', { query: { q: 'moda', lat: '', lng: '' } })).status).toBe(200);
  expect((await user.send('GET /geo/reverse', { query: { lat: '', lng: '' } })).status).toBe(400);
});

test('an upload one byte over its limit is refused, not cut short', async () => {
  const partner = await (await startServer()).partner();
  const upload = (bytes: number) => {
    const file = new File(['name,price\nAyran,30\n'.padEnd(bytes, ' ')], 'menu.csv');
    return partner.send('POST /partner/menu/import', { file, query: { preview: 'true' } });
  };
  expect((await upload(limits.menuFileBytes)).status).not.toBe(413);
  expect((await upload(limits.menuFileBytes + 1)).status).toBe(413);
  expect((await partner.send('POST /partner/menu/import', { body: {} })).status).toBe(400);
});

test('an idempotency key gives one result, is scoped to its user, and lasts a day', async () => {
  const server = await startServer();
  const [user, other] = [await server.signIn(), await server.signIn()];
  const request = { body: address, idempotencyKey: 'one' };
  const saved = await Promise.all([1, 2, 3, 4].map(() => user.call('POST /addresses', request)));
  const { id } = saved[0];
  expect(saved.map((each) => each.id)).toEqual([id, id, id, id]);

  await user.call('PUT /addresses/:id', { params: { id }, body: { ...address, label: 'İş' } });
  expect(await user.call('POST /addresses', request)).toMatchObject({ id, label: 'İş' });
  const changed = user.call('POST /addresses', { ...request, body: { ...address, flat: '9' } });
  expect((await refusal(changed)).code).toBe('idempotency_key_reused');
  expect((await other.call('POST /addresses', request)).id).not.toBe(id);

  await server.advance(DAY + HOUR);
  expect((await user.call('POST /addresses', request)).id).not.toBe(id);
});

test('a socket answers pings, and is closed for a broken, oversized or too frequent frame', async () => {
  const user = await (await startServer()).signIn();
  const closeCodeAfter = async (...frames: string[]) => {
    const socket = await user.connect();
    for (const frame of frames) socket.raw.send(frame);
    return socket.closed;
  };
  const socket = await user.connect();
  socket.send('ping');
  expect(await socket.heard('pong')).toEqual([{}]);

  for (const broken of [
    '{',
    'null',
    '{"event":"constructor"}',
    '{"event":"driver.location","data":{"lat":91,"lng":0}}',
  ]) {
    expect(await closeCodeAfter(broken), broken).toBe(1007);
  }
  expect([1006, 1009]).toContain(await closeCodeAfter('x'.repeat(limits.socketFrameBytes + 1)));
  expect(await closeCodeAfter(...Array(200).fill('{"event":"ping"}'))).toBe(1008);
});

test('a socket opened on the wrong route leaves its address out of the log', async () => {
  const server = await startServer();
  await once(new WebSocket(`${server.url.replace('http', 'ws')}/service?q=secret`), 'close');
  expect(server.logLines.join()).not.toContain('secret');
});

test('a socket that stops reading is dropped', async () => {
  const server = await startServer();
  const user = await server.signIn();
  (await user.connect()).raw.pause();
  const { clients } = server.app.http.websocketServer;
  const change = {
    id: user.id,
    code: 'x'.repeat(4000),
    version: 1,
    audience: 'customer',
    action: '',
    status: 'placed',
  } as const;
  for (let sent = 0; sent < 10_000 && [...clients][0].readyState === 1; sent++)
    tell(server.s, user.id, 'order.status', change);
  await expect.poll(() => clients.size).toBe(0);
});

test('a socket that answers no probe is dropped, and one that does stays for as long as its session', async () => {
  const server = await startServer();
  const user = await server.signIn();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [awake, asleep] = [await user.connect(), await user.connect()];
  asleep.raw.pause();

  async function probe(times: number) {
    for (let count = 0; count < times; count++) {
      vi.advanceTimersByTime(30_000);
      // The first trip brings the probe, and the second follows its answer.
      for (let trip = 0; trip < 2; trip++) await awake.heard('pong');
    }
  }
  await probe(2);
  await expect.poll(() => server.app.http.websocketServer.clients.size).toBe(1);
  expect(awake.raw.readyState).toBe(awake.raw.OPEN);

  // As if it had been signed out on another process, whose word of that was lost.
  await server.s.db.delete(sessions);
  await probe(17);
  vi.advanceTimersByTime(30_000);

  expect(await awake.closed).toBe(SOCKET_SIGNED_OUT);
});

test('every answer carries the safety headers, a refusal too', async () => {
  const { url } = await startServer();
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await fetch(url + path);
    expect(headers.get('content-security-policy'), path).toContain("script-src 'self'");
  }
});

test("one user's flood is refused before any look-up, while others are served", async () => {
  const server = await startServer({ limitsFloods: true });
  const [flooder, neighbour] = [await server.signIn(), await server.signIn()];
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  await flooder.call('GET /me');
  const answers = await Promise.all(Array.from({ length: 200 }, () => flooder.send('GET /driver/me')));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([403]));
  // A look-up would now answer 401.
  await endSessions(server.s, flooder.id);
  expect((await flooder.send('GET /me')).status).toBe(429);
  expect((await neighbour.send('GET /me')).status).toBe(200);
});

test('a bad token counts against its address, and a whole IPv6 network is one address', async () => {
  const { url } = await startServer({ limitsFloods: true, trustedProxies: ['127.0.0.1'] });
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const left = [];
  for (const from of ['2001:db8::1', '2001:db8::2', '192.0.2.1']) {
    const answer = await fetch(`${url}/me`, { headers: { authorization: `Bearer ${from}`, 'x-forwarded-for': from } });
    left.push([answer.status, answer.headers.get('x-ratelimit-remaining')].join());
  }
  expect(left).toEqual(['401,4999', '401,4998', '401,4999']);
});

// The timeout is the grace that a stopping process has.
test(
  'stopping finishes the requests and frames in hand, and waits for no idle or sleeping phone',
  { timeout: 20_000 },
  async () => {
    const server = await startServer();
    const driver = await server.driver();
    let finishFrame = () => {};
    const done: string[] = [];
    server.app.sockets.on('offer.decline', 'driver', async () => {
      await new Promise<void>((resolve) => (finishFrame = resolve));
      await driverById(server.s, driver.id);
      done.push('frame');
    });
    const asleep = await driver.connect();
    asleep.send('offer.decline', { id: driver.id });
    await asleep.heard('pong');
    asleep.raw.pause();
    const slow = request(`${server.url}/auth/otp`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slow, 'continue');

    const stopped = server.app.http.close().then(() => done.push('stopped'));
    server.app.http.server.once('close', () => setImmediate(finishFrame));
    await expect.poll(() => server.app.http.server.listening).toBe(false);
    const [answer] = await once(slow.end(JSON.stringify({ phone: driver.phone })), 'response');
    expect(answer.resume().statusCode).toBe(200);
    await stopped;
    expect(done).toEqual(['frame', 'stopped']);
  },
);
