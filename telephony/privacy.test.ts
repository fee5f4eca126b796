import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, test } from 'vitest';
import { callRecords } from '../server/src/calls/tables';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge, type Bridge, type BridgeOptions } from './testing/bridge';
import { cannotCall, leaks, play, type FlowName } from './testing/flows';

const recorded: Record<FlowName, string> = {
  'a voicemail reads the number aloud': 'unanswered',
  'an announcement reads the number aloud': 'unanswered',
  'the caller hangs up': 'connected',
  'the callee hangs up': 'connected',
  'each puts the other on hold': 'connected',
  'each sends a text, an update and a transfer': 'connected',
  'the callee is busy': 'busy',
  'the callee is out of reach': 'unanswered',
  'the carrier redirects the call': 'busy',
  'the caller gives up': 'abandoned',
  'the callee picks up and puts down': 'unanswered',
};

const trunks: Record<string, BridgeOptions> = {
  UDP: {},
  TCP: { transport: 'tcp' },
  TLS: { transport: 'tls' },
  'TLS with SRTP, through a NAT': { transport: 'tls', srtp: true, nat: { forwardsPorts: true } },
};

describe.skipIf(cannotCall)('neither side receives the other’s number', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());

  describe.each(Object.entries(trunks))('over %s', (_name, trunk) => {
    let bridge: Bridge;
    beforeAll(async () => void (bridge = await startBridge(server.s, trunk)));
    afterAll(() => bridge.close());

    test.concurrent.for(Object.keys(recorded) as FlowName[])('when %s', async (flow, { expect }) => {
      const { caller, callee, proxy, session, driver } = await play(server, bridge.carrier, flow);
      expect(leaks(caller, callee)).toEqual([]);
      expect(callee.callerId).toBe(proxy);
      expect(bridge.carrier.timesRung(driver.phone)).toBe(1);

      const connected = recorded[flow] === 'connected';
      expect(caller.media.received.length > 0, 'the caller gets audio only once the callee presses 1').toBe(connected);
      const records = () => server.s.db.select().from(callRecords).where(eq(callRecords.sessionId, session.id));
      await expect.poll(records).toMatchObject([{ fromSide: 'customer', outcome: recorded[flow] }]);
      expect((await driver.call('GET /calls/missed')).items).toHaveLength(connected ? 0 : 1);
    });

    test('and Asterisk has logged no number and no error', ({ expect }) => {
      expect(bridge.asterisk.log()).not.toMatch(/53\d{8}|ERROR/);
    });
  });
});
