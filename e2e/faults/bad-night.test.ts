import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MINUTE } from '@moto/contract/policy';
import { expect, onTestFinished, test } from 'vitest';
import { openMap } from '../../server/src/geo/osm/open-map';
import { at } from '../../server/src/geo/testing/made-up-town';
import { seeded } from '../../server/src/geo/testing/random';
import { jobs } from '../../server/src/jobs/tables';
import { loadOrders } from '../../server/src/orders/queries';
import { payments, refunds } from '../../server/src/payments/tables';
import { openPostgres } from '../../server/src/platform/database/postgres';
import { createLog } from '../../server/src/platform/log';
import { loadRides } from '../../server/src/rides/queries';
import { expectBooksToBalance, sum, totalsBy } from '../../server/src/testing/books';
import { freePort } from '../../server/src/testing/free-port';
import { postgresBin, startPostgres } from '../../server/src/testing/postgres-cluster';
import { startServer } from '../../server/src/testing/server';
import { createDatabase } from '../../server/src/testing/store';
import { startMoto } from '../support/moto';
import { baseSettings, KEY } from '../support/service-settings';
import { Crowd } from './crowd';
import { startProvider } from './provider';
import { folderWithMap } from './town';

const night =
  process.env.FAULTS === 'long'
    ? { jobs: 2000, kills: 50, restarts: 5, customers: 40, drivers: 20 }
    : { jobs: 80, kills: 3, restarts: 1, customers: 12, drivers: 6 };

const times = <Value>(count: number, make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const pgTool = (name: string, ...args: string[]) => promisify(execFile)(join(postgresBin()!, name), args);

test(`${night.jobs} jobs over three processes come through ${night.kills} kills, database restarts and a failing gateway`, async () => {
  const dice = seeded(8);
  const random = () => dice.between(0, 1);
  const cwd = folderWithMap();
  const cluster = await startPostgres();
  onTestFinished(cluster.stop);
  const provider = await startProvider(() => (random() > 0.1 ? undefined : random() < 0.5 ? 'before' : 'after'));
  onTestFinished(provider.close);
  const geo = await openMap(join(cwd, 'data/map'));

  async function backstageOn(url: string) {
    const store = await openPostgres(url, createLog('silent'));
    onTestFinished(store.close);
    return startServer({ store, geo, key: KEY, demo: null, keepData: true, clock: { now: () => new Date() } });
  }
  const DATABASE_URL = await createDatabase(cluster.url);
  const backstage = await backstageOn(DATABASE_URL);
  const partners = await times(4, () => backstage.partner(at(400, 250)));
  const customers = await times(night.customers, () => backstage.customer());
  const drivers = await times(night.drivers, (index) =>
    backstage.driver({ at: at(200, 500), plate: `34 MTO ${100 + index}` }),
  );

  const ports = await times(3, freePort);
  const env = { ...baseSettings, ...provider.env, DATABASE_URL, MOTO_SMS_URL: 'http://127.0.0.1/unused' };
  const launch = (index: number) => startMoto(['serve'], { cwd, env: { ...env, MOTO_PORT: String(ports[index]) } });
  const processes = await times(3, launch);
  onTestFinished(async () => void (await Promise.all(processes.map((moto) => moto.stop('SIGKILL')))));

  const crowd = new Crowd(
    processes.map(({ url }) => url),
    random,
    await backstage.agent(),
  );
  onTestFinished(() => void (crowd.goneHome = true));
  const working = [...partners.map((partner) => crowd.cook(partner)), ...drivers.map((driver) => crowd.drive(driver))];
  let troubleOver = false;
  const moreWanted = () => !crowd.goneHome && (crowd.acknowledged.size < night.jobs || !troubleOver);
  const shopping = customers.map((customer, index) =>
    crowd.shop(customer, partners[index % partners.length], moreWanted),
  );
  const managing = crowd.manage((plate) => drivers[Number(plate.slice(-2))], moreWanted);

  const dump = join(cwd, 'moto.dump');
  let beforeBackup: string[] = [];
  const acknowledgedIds = () => [...crowd.acknowledged.values()].flatMap((ids) => [...ids]);
  for (let kill = 1; kill <= night.kills; kill++) {
    while (!crowd.goneHome && crowd.acknowledged.size < (night.jobs * kill) / (night.kills + 1)) await sleep(20);
    const victim = Math.floor(random() * 3);
    expect(await processes[victim].stop('SIGKILL'), 'it had ended by itself').toBeNull();
    if (kill % (night.kills / night.restarts) === 0) cluster.restart();
    processes[victim] = await launch(victim);
    if (kill !== Math.ceil(night.kills / 2)) continue;
    beforeBackup = acknowledgedIds();
    await pgTool('pg_dump', '--format=custom', `--file=${dump}`, DATABASE_URL);
  }
  troubleOver = true;
  await Promise.all([...shopping, managing]);

  const { db } = backstage.s;
  const unsettled = async () =>
    (await db.select().from(payments)).filter(
      ({ state, refundKurus, refundedKurus }) => /attempted|held|ing$|due/.test(state) || refundedKurus < refundKurus,
    );
  await expect.poll(unsettled, { timeout: 4 * MINUTE, interval: 500 }).toEqual([]);
  crowd.goneHome = true;
  await Promise.all(working);
  expect(await Promise.all(processes.map((moto) => moto.stop()))).toEqual([0, 0, 0]);

  const all = await db.select().from(jobs);
  expect(acknowledgedIds(), 'doubled').toHaveLength(crowd.acknowledged.size);
  expect(all.map(({ id }) => id).sort(), 'lost, or made unasked').toEqual(acknowledgedIds().sort());
  expect(
    all.filter((job) => !job.endedAt),
    'stuck',
  ).toEqual([]);
  expect(all.filter((job) => job.completed).length).toBeGreaterThan(night.jobs / 2);
  for (const job of all.filter(({ driverId }) => driverId)) {
    const since = (from: 'assignedAt' | 'startedAt') =>
      all.filter(
        (other) =>
          other.driverId === job.driverId && other[from] && other[from] <= job[from]! && job[from]! < other.endedAt!,
      );
    expect(since('assignedAt').length, 'jobs in hand').toBeLessThanOrEqual(3);
    const aboard = job.startedAt ? since('startedAt') : [];
    expect(aboard.length > 1 && aboard.some(({ kind }) => kind === 'ride'), 'a passenger shared a run').toBe(false);
  }

  const kept = provider.holds.filter(({ released }) => !released);
  const captured = (await db.select().from(payments)).filter(({ state }) => state === 'captured');
  const byCredit = sum(captured.map(({ creditKurus }) => creditKurus));
  const earned = all.filter((job) => job.completed && !job.paysCash);
  expect(Object.fromEntries(kept.map((hold) => [hold.reference, hold.capturedKurus]))).toEqual(
    Object.fromEntries(captured.map((payment) => [payment.reference, payment.captureKurus])),
  );
  expect(sum(kept.map((hold) => hold.capturedKurus))).toBe(sum(earned.map((job) => job.amountKurus)) - byCredit);

  const refunded = (await db.select().from(refunds)).map((refund): [string, number] => [
    refund.jobId,
    refund.amountKurus,
  ]);
  expect(totalsBy(refunded), 'refunds lost or doubled').toEqual(Object.fromEntries(crowd.refunded));
  const creditSpent = sum((await db.select().from(payments)).map(({ creditKurus }) => creditKurus));
  const tried = { refunds: refunded.length, credit: creditSpent, handIns: crowd.handIns.size };
  for (const [what, count] of Object.entries(tried)) expect(count, what).toBeGreaterThan(0);
  await expectBooksToBalance(backstage.s, {
    transfers: [...crowd.handIns.values()],
    providerKurus: sum(provider.holds.map((hold) => hold.capturedKurus - hold.refundedKurus)),
  });

  const restoredUrl = await createDatabase(cluster.url);
  await pgTool('pg_restore', '--exit-on-error', `--dbname=${restoredUrl}`, dump);
  const { s } = await backstageOn(restoredUrl);
  const restored = [...(await loadOrders(s, undefined)), ...(await loadRides(s, undefined))];
  expect(restored).toHaveLength(await s.db.$count(jobs));
  expect(restored.map(({ job }) => job.id)).toEqual(expect.arrayContaining(beforeBackup));
  for (const { job, payments } of restored) {
    expect(payments).not.toEqual([]);
    expect(s.cipher.open(job.places).drop).toMatchObject(at(200, 1500));
  }
  console.log(
    `${all.length} jobs, ${earned.length} paid by card, ${provider.holds.length - kept.length} holds released`,
  );
});
