import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { followJobWithBooks } from '../../server/src/books/job-postings';
import { jobs } from '../../server/src/jobs/tables';
import { ledgerEntries } from '../../server/src/ledger/tables';
import { Cipher } from '../../server/src/platform/cipher';
import { openPostgres } from '../../server/src/platform/database/postgres';
import { createLog } from '../../server/src/platform/log';
import { transact } from '../../server/src/platform/platform';
import { dump as dumpOf } from '../../server/src/privacy/testing/database';
import { destination, door, takeOffer } from '../../server/src/testing/journeys';
import { postgresBin } from '../../server/src/testing/postgres-cluster';
import { spot, startServer, type TestServer } from '../../server/src/testing/server';
import { createDatabase } from '../../server/src/testing/store';
import { everyonesAnswers, jobViews, phones } from './releases/answers';
import type { StoredJob } from './releases/every-state';

const folder = join(import.meta.dirname, 'releases');
const releases = readdirSync(folder)
  .filter((name) => name.endsWith('.json.gz'))
  .map((name) => ({ name, ...JSON.parse(gunzipSync(readFileSync(join(folder, name))).toString()) }));

async function startOn(dump: string) {
  const url = await createDatabase();
  // Not every psql knows the \restrict lines that newer dumps begin and end with.
  const input = dump.replace(/^\\(un)?restrict .*$/gm, '');
  execFileSync(join(postgresBin()!, 'psql'), ['--no-psqlrc', '--set=ON_ERROR_STOP=1', url], { input });
  const store = await openPostgres(url, createLog('silent'));
  onTestFinished(store.close);
  return startServer({ store, keepData: true });
}

test.each(releases)('the database in $name opens whole, and its running orders carry on', async (release) => {
  const server = await startOn(release.dump);
  if (release.everyState) await server.advance(release.everyState.tookMs);
  expect(await everyonesAnswers(server)).toMatchObject(storedFacts(release.answers));

  const [customer, driver] = [await server.signIn(phones.customer), await server.signIn(phones.driver)];
  await driver.call('POST /orders/:id/deliver', { params: { id: (await driver.call('GET /driver/me')).job!.id } });
  await server.advance(5 * MINUTE);
  expect((await customer.call('GET /orders')).items).toMatchObject([
    { status: 'rejected', payment: { releasedAt: expect.any(String) } },
    { status: 'delivered', paymentStatus: 'paid' },
    { status: 'delivered', paymentStatus: 'paid' },
  ]);
});

test.each(releases)('the names and kitchen notes in $name are encrypted at the first start', async (release) => {
  const withNotes = `update public.orders set note = 'Glutensiz', items = jsonb_set(items, '{0,note}', '"Susamsiz"');`;
  const server = await startOn(release.dump + withNotes);
  expect(release.dump).toContain('Defne');
  expect((await dumpOf(server.s)).match(/\b(Defne|Emre|Nehir|Glutensiz|Susamsiz)\b/g)).toBeNull();
  const [order] = (await (await server.signIn(phones.customer)).call('GET /orders')).items;
  expect(order).toMatchObject({ note: 'Glutensiz', items: [{ note: 'Susamsiz' }] });
});

test('a request that is repeated across the upgrade creates nothing twice', async () => {
  const { dump } = releases.at(-1);
  const [id, , userId] = /^COPY public\.addresses .*\n(.*)/m.exec(dump)![1].split('\t');
  const key = new Cipher('the key of the tests').hash('idempotency', `${userId} POST /addresses one`);
  const server = await startOn(
    `${dump}insert into public.idempotency_keys values ('${key}', 'hashed the old way', '${id}', now());`,
  );
  const customer = await server.signIn(phones.customer);
  const request = { body: { label: 'Ev', ...door }, idempotencyKey: 'one' };
  expect(await customer.call('POST /addresses', request)).toMatchObject({ id });
});

/** These fields are not stored: each release works them out by its own rules. */
const workedOut = ['etaAt', 'remedies', 'contacts', 'calls', 'offer'];
const storedFacts = (views: object) =>
  JSON.parse(JSON.stringify(views), (key, value) => (workedOut.includes(key) ? undefined : value));

/** Takes a job's remaining steps, as its own people. */
async function finish(server: TestServer, job: StoredJob, stored: { status: string; driver: unknown }) {
  const params = { id: job.id };
  const driver = await server.signIn(job.phones.driver);
  const moveTo = (body: typeof spot) => driver.call('POST /driver/location', { body });
  if (stored.status === 'placed') {
    await (await server.signIn(job.phones.restaurant)).call('POST /orders/:id/accept', { params });
  }
  if (!stored.driver) {
    await driver.call('POST /driver/online', { body: { online: true, ...spot } });
    await server.advance(2 * SECOND);
    await takeOffer(server, Object.assign(driver, { moveTo }));
    await driver.call('POST /driver/online', { body: { online: false } });
  }
  // A step that the driver took before the upgrade answers as a repeat.
  await moveTo(spot);
  if (job.kind === 'order') {
    await driver.call('POST /orders/:id/pickup', { params });
    await driver.call('POST /orders/:id/deliver', { params });
  } else {
    await driver.call('POST /rides/:id/arrive', { params });
    await driver.call('POST /rides/:id/start', { params });
    await moveTo(destination);
    await driver.call('POST /rides/:id/complete', { params });
  }
  const { job: unpaid } = await driver.call('GET /driver/me');
  if (unpaid) await driver.call('POST /jobs/:id/cash-collected', { params });
  await server.advance();
}

test.each(releases.filter(({ everyState }) => everyState))(
  'every job in $name reads as it did to each side, and those that were running finish and are paid',
  async ({ dump, everyState: { jobs, views, tookMs } }) => {
    const server = await startOn(dump);
    // This courier is online with an order aboard, and would be offered another for their run.
    await (await server.signIn(phones.driver)).call('POST /driver/online', { body: { online: false } });
    await server.advance(tookMs);
    // 0.3.0 counted a ride that was not paid as earned.
    for (const view of Object.values<any>(views)) if (view.kind === 'ride' && view.unpaid) view.earningsKurus = 0;
    expect(await jobViews(server, jobs)).toMatchObject(storedFacts(views));

    const agent = await server.signIn(phones.agent);
    const unsettled = (jobs as StoredJob[]).filter(({ name }) => {
      const view = views[`${name}: customer`];
      return view && (!view.endedAt || view.paymentStatus === 'cash_due');
    });
    expect(unsettled.length).toBeGreaterThan(10);
    for (const job of unsettled) {
      const stored = views[`${job.name}: agent`];
      await finish(server, job, stored);
      expect(await agent.call('GET /desk/jobs/:id', { params: { id: job.id } }), job.name).toMatchObject({
        status: job.kind === 'order' ? 'delivered' : 'completed',
        paymentStatus: 'paid',
        amountKurus: stored.amountKurus,
      });
    }
  },
);

test.each(releases)(
  'jobs from $name are in the books as settled, and a later refund is all that is owed',
  async (release) => {
    const server = await startOn(release.dump);
    const [manager, partner] = [await server.signIn(phones.agent), await server.signIn(phones.partner)];
    const unsettled = async () =>
      (await manager.call('GET /desk/ledger/balances')).items.filter((each) => each.owedKurus || each.heldKurus);
    expect(await unsettled()).toEqual([]);
    const delivered: any[] = (await partner.call('GET /orders', { query: { status: 'delivered' } })).items;
    const soldKurus = delivered.reduce((sum, order) => sum + order.subtotalKurus, 0);
    expect((await partner.call('GET /partner/statement')).lines).toEqual([
      { line: 'food', amountKurus: soldKurus, count: delivered.length },
      { line: 'settled_before', amountKurus: -soldKurus, count: delivered.length },
    ]);

    // The migration must have posted exactly what today's code would, or booking a job again would post the difference.
    const booked = await server.s.db.select().from(jobs).innerJoin(ledgerEntries, eq(ledgerEntries.jobId, jobs.id));
    for (const { jobs: job } of booked) await transact(server.s, (tx) => followJobWithBooks(tx, job, job));
    expect(await server.s.db.$count(ledgerEntries)).toBe(booked.length);

    await manager.call('POST /desk/jobs/:id/remedy', {
      params: delivered[0],
      body: { remedy: 'refund', amountKurus: 1250, borneBy: 'restaurant' },
    });
    expect(await unsettled()).toEqual([
      { kind: 'credit', owedKurus: 1250, heldKurus: 0 },
      { kind: 'restaurant', owedKurus: 0, heldKurus: 1250 },
    ]);
  },
);
