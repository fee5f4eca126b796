import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { limits } from '@moto/contract/limits';
import type { Route } from '@moto/contract/routes';
import { SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { endSessions } from '../../accounts/sessions';
import { sessions } from '../../accounts/tables';
import { driverById } from '../../drivers/presence';
import { startServer } from '../../testing/server';
import { publish } from '../events';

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

test("one socket too many closes that user's oldest", async () => {
  const server = await startServer();
  const [user, other] = [await server.signIn(), await server.signIn()];
  const [others, oldest] = [await other.connect(), await user.connect()];
  for (let open = 1; open < limits.socketsPerUser; open++) await user.connect();
  await oldest.heard('pong');
  await user.connect();
  expect(await oldest.closed).toBe(1008);
  await others.heard('pong');
  await expect.poll(() => server.app.http.websocketServer.clients.size).toBe(limits.socketsPerUser + 1);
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
    publish(server.s, user.id, 'order.status', change);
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

  // A token that was signed out can no longer use up its user's share.
  const limitOf = async (key: Route) => (await flooder.send(key)).headers.get('x-ratelimit-limit');
  vi.advanceTimersByTime(10_000);
  expect([await limitOf('GET /service'), await limitOf('GET /me'), await limitOf('GET /me')]).toEqual([
    '5000',
    '200',
    '5000',
  ]);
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
