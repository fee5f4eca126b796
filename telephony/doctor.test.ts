import { appendFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { doctorCommand } from '../server/src/cli/doctor';
import { startServer } from '../server/src/testing/server';
import { startBridge } from './testing/bridge';
import { cannotCall } from './testing/flows';
import { asteriskProgram } from './testing/install';
import type { Phone } from './testing/phone';
import { soundOf } from './testing/prompts';

describe.skipIf(cannotCall)('moto doctor', () => {
  test('passes a sound bridge, places a test call, and names each thing that breaks', async () => {
    const server = await startServer();
    const bridge = await startBridge(server.s, { account: { username: 'moto', password: 'secret' } });
    onTestFinished(() => bridge.close().then(() => server.close()));
    const { program } = asteriskProgram();
    const launcher = `#!/bin/sh\nPATH='${process.env.PATH}' exec '${program}' "$@"\n`;
    writeFileSync(join(bridge.scratch, 'asterisk'), launcher, { mode: 0o755 });
    const env = { ...bridge.env, PATH: bridge.scratch + delimiter + process.env.PATH };
    for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);

    async function failures(number?: string) {
      const printed = vi.spyOn(console, 'log').mockReturnValue();
      const threw = await doctorCommand(number).then(
        () => false,
        () => true,
      );
      const failed = printed.mock.calls.map(([line]) => String(line)).filter((line) => line.startsWith('FAIL'));
      printed.mockRestore();
      expect(threw).toBe(failed.length > 0);
      return failed.join('\n');
    }
    await expect.poll(failures, { interval: 1000 }).toBe('');

    async function testCall(owner: (phone: Phone) => unknown) {
      const [failed] = await Promise.all([
        failures('0 (544) 000 11 22'),
        bridge.carrier.rings('+905440001122').then(owner),
      ]);
      return failed;
    }
    const pickUp = (then: (phone: Phone) => unknown) => async (phone: Phone) => {
      expect(phone.callerId).toBe(server.s.calls.pool[0]);
      phone.respond(200);
      await phone.hears(soundOf('test-call'), 0);
      await then(phone);
    };
    expect(await testCall(pickUp((phone) => phone.media.press('1')))).toBe('');
    expect(await testCall(pickUp((phone) => phone.hangUp()))).toContain('no 1 arrived');
    expect(await testCall((phone) => phone.respond(404))).toContain('did not take it (Q.850 cause 1)');
    await expect(doctorCommand(server.s.calls.centreNumber)).rejects.toThrow('phone is ours');
    await expect(doctorCommand('0544 000 11')).rejects.toThrow('too short');

    vi.stubEnv('MOTO_ROUTER_SECRET', 'x'.repeat(32));
    expect(await failures()).toMatch(/extensions\.conf in .*another MOTO_ROUTER_SECRET/s);
    vi.stubEnv('MOTO_ROUTER_SECRET', env.MOTO_ROUTER_SECRET);

    appendFileSync(join(env.MOTO_ASTERISK_DIR, 'pjsip.conf'), 'send_diversion = yes\n');
    await bridge.asterisk.cli('module load res_pjsip_messaging.so');
    await bridge.asterisk.cli('pjsip send unregister registration');
    await bridge.router.close();
    await expect.poll(failures, { interval: 1000 }).toContain('The trunk is registered');
    expect(await failures()).toMatch(
      /pjsip\.conf in .*Nothing answers at.*pass a number on: res_pjsip_messaging\.so.*Asterisk reaches the call router/s,
    );

    await bridge.asterisk.stop();
    expect(await failures()).toContain('Asterisk is running');
  });
});
