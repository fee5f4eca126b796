import { afterAll, beforeAll, describe, test } from 'vitest';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBaresip } from './testing/baresip';
import { startBridge, type BridgeOptions } from './testing/bridge';
import { subscriberPart } from './testing/carrier';
import { cannotCall, pairOn } from './testing/flows';
import { soundOf } from './testing/prompts';

const [CUSTOMER_VOICE, DRIVER_VOICE] = [0xbe, 0xbf];
const trunks: Record<string, BridgeOptions> = { 'TLS with SRTP': { transport: 'tls', srtp: true }, UDP: {} };

describe.skipIf(cannotCall)('two copies of baresip, which share no code with these tests', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());

  test.concurrent.for(Object.entries(trunks))(
    'talk both ways through a NAT over %s, and neither gets the other’s number',
    async ([, trunk], { expect, onTestFinished }) => {
      const bridge = await startBridge(server.s, { ...trunk, nat: { forwardsPorts: true } });
      onTestFinished(() => bridge.close());
      const { link, scratch, carrier } = bridge;
      carrier.close();
      const { customer, driver, proxy } = await pairOn(server);
      const callee = startBaresip(link, scratch, driver.phone, DRIVER_VOICE);
      const caller = startBaresip({ ...link, port: 5500 }, scratch, customer.phone, CUSTOMER_VOICE);
      for (const phone of [caller, callee]) onTestFinished(phone.stop);
      for (const phone of [caller, callee]) await expect.poll(phone.log).toContain('baresip is ready');

      caller.type(`/dial sip:${proxy}@${link.bridgeHost}:${link.bridgePort};transport=${link.transport}\n`);
      await expect.poll(() => callee.hasHeard(soundOf('accept')) || caller.log() + callee.log()).toBe(true);
      callee.type('1');
      await expect.poll(() => [caller.hasHeard(DRIVER_VOICE), callee.hasHeard(CUSTOMER_VOICE)]).toEqual([true, true]);
      caller.type('/hangup\n');
      await expect.poll(callee.log).toContain('BYE sip:');

      expect(callee.log()).toContain(`From: <sip:${proxy}@`);
      expect(callee.log()).not.toContain(subscriberPart(customer.phone));
      expect(caller.log()).not.toContain(subscriberPart(driver.phone));
      for (const phone of [caller, callee]) {
        expect(new Set(phone.log().match(/RTP\/S?AVP/g))).toEqual(new Set([trunk.srtp ? 'RTP/SAVP' : 'RTP/AVP']));
      }
    },
  );
});
