import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, describe, test } from 'vitest';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge } from './testing/bridge';
import { startDns } from './testing/dns';
import { cannotCall, hangUp, leaks, pairOn, ring, takeCall } from './testing/flows';

describe.skipIf(cannotCall).concurrent('the way to the carrier', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer();
    const dns = await startDns();
    return () => void dns.close();
  });
  afterAll(() => server.close());

  test('stays open through a NAT that forwards no port, by keep-alives alone', async ({ expect, onTestFinished }) => {
    async function afterAQuietSpell({ keepsAlive }: { keepsAlive: boolean }) {
      const bridge = await startBridge(server.s, {
        account: { username: 'moto', password: 'secret' },
        nat: { forwardsPorts: false, forgetsAfterSeconds: 6 },
        settings: { MOTO_SIP_KEEP_ALIVE_SECONDS: '1' },
        edits: keepsAlive ? {} : { 'pjsip.conf': [['qualify_frequency = 1', '']] },
      });
      onTestFinished(() => bridge.close());
      await expect.poll(bridge.carrier.isRegistered).toBe(true);
      await pause(8000);
      return { ...bridge, ...(await pairOn(server)) };
    }
    const [kept, silent] = await Promise.all([
      afterAQuietSpell({ keepsAlive: true }),
      afterAQuietSpell({ keepsAlive: false }),
    ]);
    const lost = silent.carrier.dial(silent.customer.phone, silent.proxy);
    const { caller, callee } = await ring(kept.carrier, kept.customer, kept.proxy, kept.driver);
    await takeCall(caller, callee);
    await hangUp(caller, callee);
    expect(leaks(caller, callee)).toEqual([]);
    expect(lost.messages).toEqual([]);
  });

  test('takes a wildcard certificate, but only for the carrier’s own domain', async ({ expect, onTestFinished }) => {
    async function withCertificate(certifies: string) {
      const bridge = await startBridge(server.s, { transport: 'tls', named: { host: 'sip.carrier.test', certifies } });
      onTestFinished(() => bridge.close());
      return { ...bridge, ...(await pairOn(server)) };
    }
    const [own, other] = await Promise.all([withCertificate('*.carrier.test'), withCertificate('*.other.test')]);
    const { caller, callee } = await ring(own.carrier, own.customer, own.proxy, own.driver);
    await takeCall(caller, callee);
    await hangUp(caller, callee);
    expect(await other.carrier.dial(other.customer.phone, other.proxy).outcome()).toBeGreaterThanOrEqual(480);
    expect(other.carrier.dialled).toEqual([]);
  });
});
