import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, test } from 'vitest';
import { startCallRouter } from '../server/src/calls/router/listener';
import { callRecords } from '../server/src/calls/tables';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge, type BridgeOptions } from './testing/bridge';
import { startCarrier } from './testing/carrier';
import { cannotCall, hangUp, leaks, pairOn, ring, takeCall, talk } from './testing/flows';
import { callThroughSipp } from './testing/sipp';

describe.skipIf(cannotCall).concurrent('the trunk', () => {
  let server: TestServer;
  const bridges: { close(): Promise<void> }[] = [];
  beforeAll(async () => void (server = await startServer()));
  afterAll(async () => {
    for (const bridge of bridges) await bridge.close();
    await server.close();
  });

  async function open(options?: BridgeOptions) {
    const bridge = await startBridge(server.s, options);
    bridges.push(bridge);
    return { ...bridge, ...(await pairOn(server)) };
  }

  test('by registration: it signs in, finds the dialled number in To, and dials in national form', async ({
    expect,
  }) => {
    const account = { username: 'moto.7', password: 'p;a$s "w" {o}rd=#' };
    const { carrier, customer, driver, proxy } = await open({
      account,
      settings: { MOTO_TRUNK_NUMBER_FORMAT: 'national' },
    });
    await expect.poll(carrier.isRegistered).toBe(true);
    const ringing = carrier.rings(driver.phone);
    const caller = carrier.dial(customer.phone, proxy.slice(1), { shown: customer.phone.replace('+90', '0') });
    const callee = await ringing;
    await takeCall(caller, callee);
    await hangUp(caller, callee);
    expect([carrier.dialled, callee.callerId]).toEqual([[driver.phone.replace('+90', '0')], proxy.replace('+90', '0')]);
    expect(leaks(caller, callee)).toEqual([]);
  });

  test('dials bare ten digits, asserts the proxy in another form, and names the account in From', async ({
    expect,
  }) => {
    const { carrier, customer, driver, proxy } = await open({
      settings: {
        MOTO_TRUNK_NUMBER_FORMAT: 'bare',
        MOTO_TRUNK_CALLER_ID_FORMAT: 'digits',
        MOTO_TRUNK_FROM_USER: 'moto.7',
      },
    });
    const { caller, callee } = await ring(carrier, customer, proxy, driver);
    callee.respond(486);
    expect(await caller.outcome()).toBe(486);
    expect([carrier.dialled, callee.callerId]).toEqual([[driver.phone.slice(3)], 'moto.7']);
    expect(callee.invite.header('P-Asserted-Identity')).toContain(`sip:${proxy.slice(1)}@`);
    expect(leaks(caller, callee)).toEqual([]);
  });

  test('asks the next router when one is down or its answer is lost, and the call counts once', async ({ expect }) => {
    const secret = 's'.repeat(32);
    const spare = await startCallRouter(server.s, {
      router: { listen: { host: '127.0.0.1', port: 0 }, secret, numberFormat: 'plus' },
    });
    bridges.push(spare);
    const lossy = createServer(async (request, response) => {
      await fetch(spare.url + request.url, { method: 'POST', body: new URLSearchParams(await text(request)) });
      response.destroy();
    });
    await once(lossy.listen(0, '127.0.0.1').unref(), 'listening');
    const lossyUrl = `http://127.0.0.1:${(lossy.address() as AddressInfo).port}`;
    const { carrier, customer, driver, proxy } = await open({
      settings: { MOTO_ROUTER_SECRET: secret, MOTO_ROUTER_URL: `http://127.0.0.1:9, ${lossyUrl}, ${spare.url}/` },
    });
    const { caller, callee } = await ring(carrier, customer, proxy, driver);
    callee.respond(486);
    expect(await caller.outcome()).toBe(486);
    expect(await server.s.db.$count(callRecords, eq(callRecords.callerId, customer.id))).toBe(1);
    await expect.poll(async () => (await driver.call('GET /calls/missed')).items).toHaveLength(1);
  });

  test('takes no call from an unlisted address, nor for a number that is not ours', async ({ expect }) => {
    const { carrier, link, customer, driver, proxy } = await open();
    const unlisted = await startCarrier({ ...link, host: '127.0.0.2' });
    expect(await unlisted.dial(customer.phone, proxy).outcome()).toBe(401);
    unlisted.close();
    expect(await carrier.dial(customer.phone, driver.phone).outcome()).toBe(404);
    expect(carrier.dialled).toEqual([]);
  });

  test('gives up on a phone that rings unanswered, and plays the prompts that ship with Moto', async ({ expect }) => {
    const { carrier, customer, driver, proxy } = await open({
      settings: { MOTO_RING_SECONDS: '5', MOTO_CALL_PROMPTS: '' },
    });
    const { caller, callee } = await ring(carrier, customer, proxy, driver);
    callee.respond(180);
    const stranger = carrier.dial('+905440001122', proxy);
    await stranger.until('speech', () => stranger.media.received.some((packet) => new Set(packet).size > 80));
    await stranger.hangUp();

    expect(await caller.outcome()).toBe(480);
    await callee.gets('CANCEL');
    expect(leaks(caller, callee)).toEqual([]);
    await expect.poll(async () => (await driver.call('GET /calls/missed')).items).toHaveLength(1);
  });

  test('fails closed when the server is down or answers nonsense, and cuts a call off when told', async ({
    expect,
  }) => {
    const { carrier, router, customer, driver, proxy } = await open();
    const { caller, callee } = await ring(carrier, customer, proxy, driver);
    await takeCall(caller, callee);
    await router.close();
    expect(await carrier.dial(customer.phone, proxy).outcome()).toBe(503);
    await talk(caller, callee);
    await hangUp(caller, callee);

    let answer: [status: number, body: string] | undefined;
    let first: typeof answer;
    const impostor = createServer(({ url }, response) => {
      if (url === '/kitchen') return void response.end('none');
      const reply = first ?? answer;
      first = undefined;
      if (reply) response.writeHead(reply[0]).end(reply[1]);
    });
    await once(impostor.listen(Number(new URL(router.url).port), '127.0.0.1'), 'listening');
    const dial = `dial:0a:${driver.phone}:${proxy}`;
    const nonsense: (typeof answer)[] = [
      [200, ''],
      [200, driver.phone],
      [200, dial],
      [200, `${dial}:0`],
      [200, `dial:0a:${driver.phone}&PJSIP/${customer.phone}:${proxy}:600`],
      [200, `${dial}:600,\${SHELL(id)}`],
      [200, '" = "" | "1'],
      [502, '<html><h1>Bad Gateway</h1></html>'],
      [500, `${dial}:600`],
      undefined,
    ];
    for (answer of nonsense) expect(await carrier.dial(customer.phone, proxy).outcome(), String(answer)).toBe(503);
    first = [200, 'centre'];
    answer = [500, `${dial}:600`];
    expect(await carrier.dial(customer.phone, proxy).outcome(), 'an error at the second question').toBe(503);
    expect(carrier.dialled).toEqual([driver.phone]);

    answer = [200, `${dial}:3`];
    const short = await ring(carrier, customer, proxy, driver);
    short.callee.respond(200);
    await short.callee.until('the prompt', () => short.callee.media.received.length > 0);
    short.callee.media.press('1');
    expect(await short.caller.outcome()).toBe(200);
    await Promise.all([short.caller.gets('BYE'), short.callee.gets('BYE')]);
    impostor.close().closeAllConnections();
  });

  test('carries a call between two copies of sipp, which share no code with these tests', async ({ expect }) => {
    const { carrier, link, scratch, customer, driver, proxy } = await open();
    carrier.close();
    const received = await callThroughSipp(link, scratch, { from: customer.phone, proxy });
    expect(received.byCallee).toContain(`INVITE sip:${driver.phone}@`);
    expect(received.byCallee).toContain(`From: <sip:${proxy}@`);
    expect(received.byCallee).not.toContain(customer.phone.slice(3));
    expect(received.byCaller).toContain('SIP/2.0 200 OK');
    expect(received.byCaller).not.toContain(driver.phone.slice(3));
  });
});
