import { MINUTE, SECOND } from '@moto/contract/policy';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { orderUpTo } from '../server/src/testing/journeys';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge, type Bridge } from './testing/bridge';
import { subscriberPart } from './testing/carrier';
import { cannotCall, hangUp, leaks, ring, takeCall } from './testing/flows';
import { soundOf } from './testing/prompts';

// These share the clock and the agents, so they run in turn.
describe.skipIf(cannotCall)('the call centre’s number', () => {
  let server: TestServer;
  let bridge: Bridge;
  let centre: string;

  beforeAll(async () => {
    server = await startServer();
    bridge = await startBridge(server.s);
    centre = server.s.calls.centreNumber;
  });
  afterAll(async () => {
    await bridge.close();
    await server.close();
  });

  test('rings a kitchen twice about an unanswered order, and says why', async () => {
    const { partner, customer } = await orderUpTo(server, 'placed');
    async function nextRing() {
      const ringing = bridge.carrier.rings(partner.phone);
      await server.advance(90 * SECOND);
      return ringing;
    }
    (await nextRing()).respond(302, { contact: customer.phone });
    const kitchen = await nextRing();
    kitchen.respond(200);
    await kitchen.hears(soundOf('order-waiting'), 0);
    await kitchen.gets('BYE');
    expect(kitchen.callerId).toBe(centre);
    expect(kitchen.everythingReceived.join()).not.toContain(subscriberPart(customer.phone));
    expect(bridge.carrier.dialled).toEqual([partner.phone, partner.phone]);
  });

  test('with nobody on duty, promises a call-back to a known caller, and to no other', async () => {
    const customer = await server.customer();
    const [known, unknown] = [
      bridge.carrier.dial(customer.phone, centre),
      bridge.carrier.dial('+905440003344', centre),
    ];
    await Promise.all([known.hears(soundOf('call-back'), 0), unknown.hears(soundOf('closed'), 0)]);
    await Promise.all([known.gets('BYE'), unknown.gets('BYE')]);
    expect((await customer.call('GET /tickets')).items).toMatchObject([{ category: 'call_back' }]);
  });

  test('queues callers with a message while the agent talks, and gives up after two minutes', async () => {
    const { carrier } = bridge;
    const [agent, late] = [await server.agent(), await server.customer()];
    const { code, customer } = await orderUpTo(server, 'accepted');
    await agent.call('PUT /calls/duty', { body: { onDuty: true } });
    const onTheLine = async () => (await agent.call('GET /calls/duty')).caller;

    const first = await ring(carrier, customer, centre, agent);
    await takeCall(first.caller, first.callee, 'accept-centre');
    expect(await onTheLine()).toMatchObject({ firstName: 'Defne', job: { code } });

    const second = carrier.dial('+905440003344', centre);
    expect(await second.outcome(), 'a caller who waits has been answered').toBe(200);
    await second.hears(soundOf('queue', 'en'), 0);
    await second.until('the ringing tone', () => second.media.heardTone());
    expect(carrier.timesRung(agent.phone)).toBe(1);
    const ringing = carrier.rings(agent.phone);
    await hangUp(first.caller, first.callee);
    const agentsPhone = await ringing;
    await takeCall(second, agentsPhone, 'accept-centre');
    expect(await onTheLine()).toMatchObject({ firstName: null, job: null });

    const third = carrier.dial(late.phone, centre);
    await third.hears(soundOf('queue'), 0);
    await server.advance(2 * MINUTE);
    await third.hears(soundOf('call-back'), 0);
    await third.gets('BYE');
    expect((await late.call('GET /tickets')).items).toMatchObject([{ category: 'call_back' }]);

    await hangUp(agentsPhone, second);
    await expect.poll(onTheLine).toBeUndefined();
    expect([...leaks(first.caller, first.callee), ...leaks(second, agentsPhone)]).toEqual([]);
    expect(bridge.asterisk.log()).not.toMatch(/53\d{8}|ERROR/);
  });
});
