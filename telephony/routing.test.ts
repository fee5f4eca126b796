import { MINUTE } from '@moto/contract/policy';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { orderUpTo, takeOffer } from '../server/src/testing/journeys';
import { near, startServer, type TestServer } from '../server/src/testing/server';
import type { TestUser } from '../server/src/testing/user';
import { startBridge, type Bridge } from './testing/bridge';
import { cannotCall, hangUp, leaks, pairOn, ring, takeCall } from './testing/flows';
import type { Phone } from './testing/phone';
import { soundOf } from './testing/prompts';

const stranger = '+905440001122';

// These share the clock and the agents, so they run in turn.
describe.skipIf(cannotCall)('who a call reaches', () => {
  let server: TestServer;
  let bridge: Bridge;
  let agent: TestUser;

  beforeAll(async () => {
    server = await startServer();
    bridge = await startBridge(server.s);
    agent = await server.agent();
    await agent.call('PUT /calls/duty', { body: { onDuty: true } });
  });
  afterAll(async () => {
    await bridge.close();
    await server.close();
  });

  const numberFor = async (user: TestUser, jobId: string) =>
    (await user.call('POST /calls', { body: { jobId } })).proxyNumber;

  /** Asterisk reports a call's end a moment after it hangs up. */
  const untilFree = (user: TestUser) =>
    expect.poll(async () => (await user.call('GET /calls/duty')).caller).toBeUndefined();

  /** Returns the number that the callee was shown. */
  async function converse(from: { phone: string }, proxy: string, to: { phone: string }) {
    const { caller, callee } = await ring(bridge.carrier, from, proxy, to);
    await takeCall(caller, callee);
    await hangUp(caller, callee);
    expect(leaks(caller, callee)).toEqual([]);
    return callee.callerId;
  }

  /** Having heard why, the caller presses 0. The agent's phone is the only one that the whole call rings. */
  async function reachesOnlyTheCentre(dial: () => Phone | Promise<Phone>) {
    const before = bridge.carrier.dialled.length;
    const caller = await dial();
    await caller.hears(soundOf('no-session'), 0);
    const ringing = bridge.carrier.rings(agent.phone);
    caller.media.press('0');
    const callee = await ringing;
    await takeCall(caller, callee, 'accept-centre');
    await hangUp(caller, callee);
    expect(bridge.carrier.dialled.slice(before)).toEqual([agent.phone]);
    expect(callee.callerId).toBe(server.s.calls.centreNumber);
    expect(leaks(caller, callee)).toEqual([]);
    await untilFree(agent);
  }

  test('both directions connect, and so does calling back the number shown', async () => {
    const { params, customer, driver, proxy } = await pairOn(server);
    const shownToDriver = await converse(customer, proxy, driver);
    const shownToCustomer = await converse(driver, shownToDriver, customer);
    expect(await converse(customer, shownToCustomer, driver)).toBe(proxy);
    // Once the clock moves, a ride with a silent driver would be first in the queue for the next one.
    await customer.call('POST /rides/:id/cancel', { params });
  });

  test('minute 29 after the delivery connects, and minute 31 does not', async () => {
    const { id, customer, driver } = await orderUpTo(server, 'delivered');
    const proxy = await numberFor(customer, id);
    await server.advance(29 * MINUTE);
    await converse(customer, proxy, driver);
    await server.advance(2 * MINUTE);
    await reachesOnlyTheCentre(() => bridge.carrier.dial(customer.phone, proxy));
    await reachesOnlyTheCentre(() => bridge.carrier.dial(driver.phone, proxy));
  });

  test('a stranger and a withheld number reach nobody but the call centre', async () => {
    const { customer, proxy } = await pairOn(server);
    await reachesOnlyTheCentre(() => bridge.carrier.dial(stranger, proxy));
    await reachesOnlyTheCentre(() => bridge.carrier.dial(customer.phone, proxy, { shown: 'anonymous' }));
  });

  test('a replaced courier reaches nobody but the call centre, and the new one reaches the customer', async () => {
    const { id, params, customer, driver } = await orderUpTo(server, 'assigned');
    const old = await numberFor(driver, id);
    await driver.call('POST /jobs/:id/hand-back', { params });
    await driver.call('POST /driver/online', { body: { online: false } });
    const next = await server.driver({ at: near(2500) });
    await takeOffer(server, next);
    await converse(next, await numberFor(next, id), customer);
    await reachesOnlyTheCentre(() => bridge.carrier.dial(driver.phone, old));
  });

  test('a courier with a finished and a running job reaches the right customer on each number', async () => {
    const finished = await orderUpTo(server, 'delivered');
    const { driver } = finished;
    const running = await orderUpTo(server, 'picked_up', { driver });
    const [first, second] = [await numberFor(driver, finished.id), await numberFor(driver, running.id)];
    await converse(driver, first, finished.customer);
    await converse(driver, second, running.customer);
  });

  test('a PIN connects another phone once; wrong or spent, it leads only to the call centre', async () => {
    const { customer, driver, proxy, session } = await pairOn(server);
    const { pin } = await customer.call('POST /calls/:id/pin', { params: { id: session.id } });
    async function keyIn(keys: string) {
      const caller = bridge.carrier.dial(stranger, proxy);
      await caller.hears(soundOf('no-session', 'en'), 0);
      caller.media.press(keys);
      return caller;
    }
    const refused = (keys: string) => async () => {
      const caller = await keyIn(keys);
      await caller.hears(soundOf('wrong-pin'), 0);
      return caller;
    };

    await reachesOnlyTheCentre(refused(pin === '123456' ? '654321' : '123456'));
    const ringing = bridge.carrier.rings(driver.phone);
    const [caller, callee] = [await keyIn(pin), await ringing];
    await takeCall(caller, callee);
    await hangUp(caller, callee);
    expect(callee.callerId).toBe(proxy);
    expect(leaks(caller, callee)).toEqual([]);
    await reachesOnlyTheCentre(refused(pin));
  });

  test('agents ring in turn, and when none takes the call the caller is told', async () => {
    const [second, third] = [await server.agent(), await server.agent()];
    for (const each of [second, third]) await each.call('PUT /calls/duty', { body: { onDuty: true } });
    const rings = () => [agent, second, third].map(({ phone }) => bridge.carrier.rings(phone));

    let [one, two, three] = rings();
    let caller = bridge.carrier.dial('+905440003344', server.s.calls.centreNumber);
    (await one!).respond(486);
    const hasty = await two!;
    hasty.respond(200);
    await hasty.hears(soundOf('accept-centre'), 0);
    await hasty.hangUp();
    await takeCall(caller, await three!, 'accept-centre');
    await hangUp(await three!, caller);
    await untilFree(third);

    [one, two, three] = rings();
    caller = bridge.carrier.dial('+905440003344', server.s.calls.centreNumber);
    for (const phone of [one, two, three]) (await phone!).respond(480);
    await server.advance(2 * MINUTE);
    await caller.hears(soundOf('closed'), 0);
    await caller.gets('BYE');
  });
});
