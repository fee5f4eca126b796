import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { callRecords } from '../server/src/calls/tables';
import { rideUpTo } from '../server/src/testing/journeys';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge, type Bridge } from './testing/bridge';
import { cannotCall } from './testing/flows';
import type { Phone } from './testing/phone';
import { soundOf } from './testing/prompts';

const RING_SECONDS = 5;

describe.skipIf(cannotCall)('a blocked driver’s call', () => {
  let server: TestServer;
  let bridge: Bridge;

  beforeAll(async () => {
    server = await startServer();
    bridge = await startBridge(server.s, { settings: { MOTO_RING_SECONDS: String(RING_SECONDS) } });
  });
  afterAll(async () => {
    await bridge.close();
    await server.close();
  });

  const signalling = ({ messages }: Phone) =>
    messages.map((each) => [each.method ?? each.status, each.header('Reason'), each.raw.match(/^[\w-]+(?=: )/gm)]);

  type Ride = Awaited<ReturnType<typeof rideUpTo>>;
  /** Each gives all that the caller's end can tell of a call that rings out. */
  const ways = {
    async 'from their own phone'({ driver }: Ride, session: { proxyNumber: string }) {
      const caller = bridge.carrier.dial(driver.phone, session.proxyNumber);
      expect(await caller.outcome()).toBe(480);
      expect(caller.messages.map(({ status }) => status)).toContain(180);
      return { signalling: signalling(caller), packets: caller.media.received.length };
    },
    async 'by PIN'({ driver }: Ride, session: { id: string; proxyNumber: string }) {
      const { pin } = await driver.call('POST /calls/:id/pin', { params: { id: session.id } });
      const caller = bridge.carrier.dial('+905440001122', session.proxyNumber);
      await caller.hears(soundOf('no-session', 'en'), 0);
      caller.media.press(pin);
      await caller.gets('BYE');
      expect(caller.media.heardTone()).toBe(true);
      return signalling(caller);
    },
  };

  test.each(Object.entries(ways))('%s sounds like any unanswered one, and rings nobody', async (_way, ringOut) => {
    const ride = await rideUpTo(server, 'completed');
    const { id: jobId, customer, driver } = ride;
    const session = await driver.call('POST /calls', { body: { jobId } });
    void bridge.carrier.rings(customer.phone).then((phone) => phone.respond(180));
    const unanswered = await ringOut(ride, session);

    await customer.call('POST /ratings', { body: { jobId, blockDriver: true } });
    const dialledAt = performance.now();
    expect(await ringOut(ride, session)).toEqual(unanswered);
    expect(performance.now() - dialledAt).toBeGreaterThan(RING_SECONDS * 1000);
    expect(bridge.carrier.timesRung(customer.phone)).toBe(1);
    const outcomes = async () =>
      (await server.s.db.select().from(callRecords)).flatMap((call) =>
        call.sessionId === session.id ? [call.outcome] : [],
      );
    await expect.poll(outcomes).toEqual(['unanswered', 'unanswered']);
    expect((await customer.call('GET /calls/missed')).items).toEqual([]);
  });
});
