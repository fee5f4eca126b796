import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mock } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { SECOND } from '@moto/contract/policy';
import { expect, onTestFinished, test } from 'vitest';
import { loadGateway } from './gateway-module';

const hangs = `const never = () => new Promise(() => {});
export default { authorize: never, capture: never, refund: never, cardFormUrl: never, describeCard: never };`;

test('every call to a gateway that hangs is given up after 12 seconds, and no sooner', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'moto-gateway-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'hangs.mjs'), hangs);
  const gateway = await loadGateway(join(folder, 'hangs.mjs'));

  // Node's own fake timers, since Vitest's do not reach `node:timers/promises`.
  mock.timers.enable({ apis: ['setTimeout'] });
  syncBuiltinESMExports();
  onTestFinished(() => {
    mock.timers.reset();
    syncBuiltinESMExports();
  });
  const givenUp: string[] = [];
  const calls = [
    gateway.authorize(100, 'token', 'reference'),
    gateway.capture('id', 'reference', 100),
    gateway.refund('id', 'reference'),
    gateway.cardFormUrl('http://127.0.0.1/', 'tr'),
    gateway.describeCard('token'),
  ];
  for (const call of calls) call.catch((error: Error) => givenUp.push(error.message));

  mock.timers.tick(12 * SECOND - 1);
  await settled();
  expect(givenUp).toEqual([]);
  mock.timers.tick(1);
  await settled();
  expect(givenUp).toEqual(calls.map(() => 'No answer in time'));
});
