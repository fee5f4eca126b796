import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mock } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { SECOND } from '@moto/contract/policy';
import { expect, onTestFinished, test } from 'vitest';
import { loadGateway } from './gateway-module';

const methodsOf030 = ['authorize', 'capture', 'refund', 'cardFormUrl', 'describeCard'];

function moduleThatHangs(methods: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'moto-gateway-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'hangs.mjs');
  writeFileSync(file, `export default { ${methods.map((name) => `${name}: () => new Promise(() => {})`).join()} };`);
  return file;
}

test('a module written for 0.3.0 is refused, with the upgrade step', async () => {
  await expect(loadGateway(moduleThatHangs(methodsOf030))).rejects.toThrow(
    /lacks lookUp, handleCallback, forgetCard.*refund a whole payment.*only the amount/,
  );
});

test('every call to a gateway that hangs is given up after 12 seconds, and no sooner', async () => {
  const gateway = await loadGateway(moduleThatHangs([...methodsOf030, 'lookUp', 'handleCallback', 'forgetCard']));

  // Node's own fake timers, since Vitest's do not reach `node:timers/promises`.
  mock.timers.enable({ apis: ['setTimeout'] });
  syncBuiltinESMExports();
  onTestFinished(() => {
    mock.timers.reset();
    syncBuiltinESMExports();
  });
  const givenUp: string[] = [];
  const calls = Object.values(gateway).map((call) => call());
  expect(calls).toHaveLength(8);
  for (const call of calls) call.catch((error: Error) => givenUp.push(error.message));

  mock.timers.tick(12 * SECOND - 1);
  await settled();
  expect(givenUp).toEqual([]);
  mock.timers.tick(1);
  await settled();
  expect(givenUp).toEqual(calls.map(() => 'No answer in time'));
});
