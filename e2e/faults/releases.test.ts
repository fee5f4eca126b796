import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MINUTE } from '@moto/contract/policy';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../server/src/platform/database/postgres';
import { createLog } from '../../server/src/platform/log';
import { postgresBin } from '../../server/src/testing/postgres-cluster';
import { startServer } from '../../server/src/testing/server';
import { createDatabase } from '../../server/src/testing/store';
import { everyonesAnswers, phones } from './releases/answers';

const folder = join(import.meta.dirname, 'releases');

test.each(readdirSync(folder).filter((name) => name.endsWith('.json.gz')))(
  'the database in %s opens whole, and its running orders carry on',
  async (name) => {
    const { dump, answers } = JSON.parse(gunzipSync(readFileSync(join(folder, name))).toString());
    const url = await createDatabase();
    // Not every psql knows the \restrict lines that newer dumps begin and end with.
    const input = dump.replace(/^\\(un)?restrict .*$/gm, '');
    execFileSync(join(postgresBin()!, 'psql'), ['--no-psqlrc', '--set=ON_ERROR_STOP=1', url], { input });
    const store = await openPostgres(url, createLog('silent'));
    onTestFinished(store.close);
    const server = await startServer({ store, keepData: true });
    expect(await everyonesAnswers(server)).toMatchObject(answers);

    const [customer, driver] = [await server.signIn(phones.customer), await server.signIn(phones.driver)];
    await driver.call('POST /orders/:id/deliver', { params: { id: (await driver.call('GET /driver/me')).job!.id } });
    await server.advance(5 * MINUTE);
    expect((await customer.call('GET /orders')).items).toMatchObject([
      { status: 'rejected', payment: { releasedAt: expect.any(String) } },
      { status: 'delivered', paymentStatus: 'paid' },
      { status: 'delivered', paymentStatus: 'paid' },
    ]);
  },
);
