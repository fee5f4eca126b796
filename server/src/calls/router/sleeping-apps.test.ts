import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { expect, onTestFinished, test } from 'vitest';
import { sendCode } from '../../accounts/codes';
import { createSmsGateway, createSmsSender } from '../../accounts/sms';
import { sendNotice } from '../../accounts/sms-notices';
import { schedule } from '../../platform/due-work';
import { createLog } from '../../platform/log';
import { orderUpTo, placeOrder } from '../../testing/journeys';
import { spot, startServer, type TestOptions } from '../../testing/server';
import { standInCalls } from '../settings';
import { sessionOf, whoRings } from '../testing/calling';
import { field, startWithRouter } from '../testing/router';

test('unanswered orders ring their restaurant after 90 seconds, together, and twice at most', async () => {
  const { server, ask } = await startWithRouter();
  const { customer, partner } = await orderUpTo(server, 'placed');
  await placeOrder(customer, partner);
  await orderUpTo(server, 'accepted');
  async function ringsAfter(seconds: number) {
    await server.advance(seconds * SECOND);
    const answers = await Promise.all([ask('kitchen'), ask('kitchen')]);
    return answers.filter((answer) => answer !== 'none').map((answer) => field(answer, 2));
  }
  expect(await ringsAfter(89)).toEqual([]);
  expect(await ringsAfter(1)).toEqual([partner.phone]);
  expect(await ringsAfter(89)).toEqual([]);

  await server.advance(SECOND);
  const second = await ask('kitchen', { key: 'asked of two routers' });
  expect(second.split(':').slice(2, 4)).toEqual([partner.phone, standInCalls.centreNumber]);
  expect(await ask('kitchen', { key: 'asked of two routers' })).toBe(second);
  expect(await ringsAfter(90)).toEqual([]);
});

test('a kitchen’s ring counts toward the hourly ceiling on calls', async () => {
  const { server, ask } = await startWithRouter({}, { calls: { ...standInCalls, callsPerCountryAndHour: 1 } });
  const { id, customer, partner } = await orderUpTo(server, 'placed');
  await server.advance(90 * SECOND);
  expect(field(await ask('kitchen'), 2)).toBe(partner.phone);
  const { proxyNumber } = await sessionOf(customer, id, 'restaurant');
  expect(await whoRings(server, customer.phone, proxyNumber)).toBe('limit');
  await server.advance(90 * SECOND);
  expect(await ask('kitchen')).toBe('none');
});

async function startWithGateway(options: TestOptions = {}) {
  const gateway = { status: 202, sent: [] as Record<string, string>[] };
  const http = createServer(({ url }, response) => {
    if (gateway.status === 202) gateway.sent.push(Object.fromEntries(new URL(url!, 'http://gateway').searchParams));
    response.writeHead(gateway.status).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());
  const [url, log] = [`http://127.0.0.1:${(http.address() as AddressInfo).port}`, createLog('silent')];
  const server = await startServer({ smsGateway: createSmsGateway(url, log), ...options });
  return { server, gateway, codeSender: createSmsSender(url, log) };
}

test('a customer gets one SMS when the courier is arriving, but only if their app does not answer', async () => {
  const { server, gateway } = await startWithGateway();
  const [awake, asleep] = [await orderUpTo(server, 'picked_up'), await orderUpTo(server, 'picked_up')];
  await awake.customer.connect();
  (await asleep.customer.connect()).raw.pause();
  for (const { driver } of [awake, asleep]) await driver.moveTo(spot);
  await server.advance();
  await schedule(server.s, 'calls.order-sms', asleep.id);
  await server.advance();
  const text = 'Moto: Kuryeniz varmak uzere. / Your courier is arriving.';
  expect(gateway.sent).toEqual([{ to: asleep.customer.phone, text, validity: '5' }]);
});

test('a cancellation is texted once the gateway is back, unless the customer made it', async () => {
  const { server, gateway } = await startWithGateway();
  const [own, unanswered] = [await orderUpTo(server, 'placed'), await orderUpTo(server, 'placed')];
  await own.customer.call('POST /orders/:id/cancel', { params: own.params });
  gateway.status = 503;
  await server.advance(5 * MINUTE);
  gateway.status = 202;
  await server.advance(MINUTE);
  const text = 'Moto: Siparisiniz iptal edildi. / Your order was cancelled.';
  expect(gateway.sent).toEqual([{ to: unanswered.customer.phone, text, validity: '60' }]);
});

test('notices share the ceiling with sign-in codes, and leave them its last quarter', async () => {
  const { server, gateway, codeSender } = await startWithGateway({ codesPerCountryAndHour: 4 });
  const s = { ...server.s, codeSender };
  const phone = { number: '+905440001122', country: 'TR' } as const;
  for (const key of 'abcde') await sendNotice(s, phone, { key, text: key, validMs: MINUTE });
  await sendCode(s, phone);
  await expect(sendCode(s, phone)).rejects.toMatchObject({ code: 'too_many_codes' });
  expect(gateway.sent.map(({ validity }) => validity)).toEqual(['1', '1', '1', '5']);
});
