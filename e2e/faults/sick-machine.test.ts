import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createStandInGeo } from '../../server/src/geo/stand-in';
import { at } from '../../server/src/geo/testing/made-up-town';
import { offerTo, placeOrder, rideUpTo } from '../../server/src/testing/journeys';
import { startPostgres } from '../../server/src/testing/postgres-cluster';
import { startServer } from '../../server/src/testing/server';
import { createDatabase } from '../../server/src/testing/store';
import { refusal } from '../../server/src/testing/user';
import { listOf } from '../support/costly-inputs';
import { startDatabaseLink } from '../support/database-link';
import { runMoto, scratchFolder, startMoto } from '../support/moto';
import { openTown, through } from './town';

const health = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).status;

test('processes whose clocks are wrong take an order to its courier like any other, and say so in the log', async () => {
  const { backstage, serve, partner, order } = await openTown();
  const skews = [25, 70, 310, -310];
  const nodeFlags = ['--import', join(import.meta.dirname, 'fast-clock.mjs')];
  const processes = await Promise.all(skews.map((skew) => serve({ CLOCK_AHEAD_S: String(skew) }, nodeFlags)));

  for (const moto of processes) {
    const driver = await backstage.driver({ at: at(200, 500) });
    const params = await order(backstage);
    await through(moto, partner).call('POST /orders/:id/accept', { params });
    await backstage.advance();
    await expect.poll(() => offerTo(driver)).not.toBeNull();
    await through(moto, driver).call('POST /driver/offers/:id/accept', { params: (await offerTo(driver))! });
    expect(await driver.call('POST /orders/:id/pickup', { params })).toMatchObject({ status: 'picked_up' });
    await expect.poll(moto.output).toContain("this machine's clock differs from the database's");
  }
  expect(await partner.call('GET /partner/restaurant')).toMatchObject({ open: true, away: false });
});

test('when its database connections go silent, a process makes new ones, and takes orders and hears events again', async () => {
  const { backstage, serve, partner, order, databaseUrl } = await openTown();
  const link = await startDatabaseLink(databaseUrl);
  onTestFinished(link.close);
  const moto = await serve({ DATABASE_URL: link.url });
  await Promise.all(listOf(16, () => order(moto)));
  const socket = await through(moto, partner).connect();

  link.silence();
  await expect.poll(() => order(moto)).toMatchObject({ status: 'placed' });
  await expect.poll(() => health(moto)).toBe(200);
  expect(await socket.closed).toBe(1012);
  const reconnected = await through(moto, partner).connect();
  const { id } = await order(backstage);
  await expect.poll(() => reconnected.heard('order.status')).toContainEqual(expect.objectContaining({ id }));
});

const canMount =
  process.env.CI === 'true' || spawnSync('unshare', ['--mount', '--map-current-user', 'true']).status === 0;

test.runIf(canMount)('/health answers 503 while PostgreSQL is frozen, and while its disk is full', async () => {
  const cluster = await startPostgres(undefined, { smallDiskMb: 24 });
  onTestFinished(cluster.stop);
  const admin = new pg.Client(cluster.url);
  await admin.connect();
  await admin.query(`create tablespace small location '${cluster.smallDisk}'`);
  await admin.query('create database cramped tablespace small');
  await admin.end();
  const { backstage, serve, order } = await openTown(new URL('cramped', cluster.url).href);
  const { db } = backstage.s;
  const moto = await serve();
  const customer = await backstage.customer();
  expect(await health(moto)).toBe(200);

  const backends = await db.select({ pid: sql<number>`pid` }).from(sql`pg_stat_activity`);
  const signal = (name: NodeJS.Signals) => {
    for (const pid of [cluster.pid(), ...backends.map((backend) => backend.pid)]) {
      // An idle connection may have ended since.
      if (existsSync(`/proc/${pid}`)) process.kill(pid, name);
    }
  };
  try {
    signal('SIGSTOP');
    await expect.poll(() => health(moto)).toBe(503);
  } finally {
    signal('SIGCONT');
  }
  await expect.poll(() => health(moto)).toBe(200);

  await db.execute(sql`create unlogged table ballast (n int) with (autovacuum_enabled = false)`);
  await expect(db.execute(sql`insert into ballast select generate_series(1, 2000000)`)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('No space left on device') },
  });
  await expect.poll(() => health(moto)).toBe(503);
  expect(await refusal(order(moto, customer))).toMatchObject({ status: 503, code: 'unavailable' });
  await db.execute(sql`drop table ballast`);
  await expect.poll(() => health(moto)).toBe(200);
  expect(await order(moto, customer)).toMatchObject({ status: 'placed' });
});

test.each(['stopped', 'frozen'])(
  'orders that time out while the service is %s do not close the kitchen',
  async (how) => {
    let server = await startServer();
    const [customer, partner] = [await server.customer(), await server.partner()];
    const placed = [await placeOrder(customer, partner), await placeOrder(customer, partner)];
    if (how === 'stopped') {
      await server.close();
      const later = new Date(+server.s.clock.now() + 5 * MINUTE);
      server = await startServer({ keepData: true, clock: { now: () => later } });
    }
    await server.advance(15 * MINUTE);

    for (const params of placed) {
      expect(await through(server, customer).call('GET /orders/:id', { params })).toMatchObject({ status: 'rejected' });
    }
    expect(await through(server, partner).call('GET /partner/restaurant')).toMatchObject({ open: true, away: false });
  },
);

test.each([
  ['fails', () => Promise.reject(new Error('The router crashed'))],
  ['hangs', () => new Promise<never>(() => undefined)],
])('a ride ends at its fare when the router %s', async (_, trackMetres) => {
  const server = await startServer({ geo: { ...createStandInGeo(), trackMetres } });
  const { params, customer, fareKurus } = await rideUpTo(server, 'completed');
  expect(await customer.call('GET /rides/:id', { params })).toMatchObject({
    status: 'completed',
    paymentStatus: 'paid',
    fareKurus,
  });
  expect(server.logLines.join()).toContain('the router did not answer');
});

test.runIf(existsSync('/dev/full'))(
  'a service whose log cannot be written takes orders, and stops when told',
  async () => {
    const { serve, order } = await openTown();
    const moto = await serve({ LOG_LEVEL: 'info' }, ['--import', join(import.meta.dirname, 'full-log.mjs')]);
    for (let n = 0; n < 3; n++) expect(await order(moto)).toMatchObject({ status: 'placed' });
    expect(await moto.stop()).toBe(0);
    expect(moto.output()).not.toContain('statusCode');
  },
);

test('a demo that was killed while writing its key makes a whole one, and never replaces a key that is in use', async () => {
  const data = scratchFolder();
  onTestFinished(() => rmSync(data, { recursive: true }));
  const keyFile = join(data, 'key');
  writeFileSync(keyFile, '');
  writeFileSync(`${keyFile}.new`, 'cut sho');
  const args = ['demo', '--no-bots', '--port', '0', '--data', data];
  const options = { env: { DATABASE_URL: await createDatabase() } };

  await (await startMoto(args, options)).stop();
  expect(Buffer.from(readFileSync(keyFile, 'utf8'), 'base64')).toHaveLength(32);
  writeFileSync(keyFile, '');
  expect(runMoto(args, options)).toMatchObject({ status: 1, output: expect.stringContaining('key is empty') });
  rmSync(keyFile);
  expect(runMoto(args, options)).toMatchObject({ status: 1, output: expect.stringContaining('key is missing') });
});
