import type { Point } from '@moto/contract/common';
import type { ReportedFix } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { customerSeesPosition } from '../jobs/contact';
import { jobs } from '../jobs/tables';
import { createBatcher } from '../platform/batcher';
import { after } from '../platform/clock';
import { prepared, type Slots } from '../platform/database/prepared';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { isHidden, othersAreas } from './marker';
import { drivers } from './tables';

/** Under load, a pause between batches makes them fewer and larger, and leaves the process time for requests. */
const GATHER_MS = { relay: 4, store: 100 };

export interface JobFix {
  job: Awaited<ReturnType<typeof runningJobsOf>>[number];
  fix: Point & { at: Date; accuracyM: number };
}

/** Hears each fix from a driver who is on a job, once for each job of their run. */
export type FixListener = (fix: JobFix) => Promise<void>;

interface DriverFix extends Point {
  driverId: string;
  at: Date;
  accuracyM: number;
  /** Known once it has been relayed. */
  jobs: JobFix['job'][];
}

const runningJobsOf = prepared((db, $: Slots<{ driverIds: string[] }>) => {
  const { id, kind, status, customerId, driverId, startedAt, waitingSince, endedAt, dropArea, places } = jobs;
  return db
    .select({
      id,
      kind,
      status,
      customerId,
      driverId,
      startedAt,
      waitingSince,
      endedAt,
      dropArea,
      places,
      hiddenAreas: othersAreas,
    })
    .from(jobs)
    .where(and(sql`${driverId} = any(${$.driverIds}::uuid[])`, isNull(endedAt)));
});

/** A position is kept only for a driver who is online or on a job, and never over a newer one. */
const storeFixes = prepared((db, $: Slots<{ json: string }>) =>
  db
    .update(drivers)
    .set({ lastLat: sql`fix.lat`, lastLng: sql`fix.lng`, lastSeenAt: sql`fix.at` })
    .from(
      sql`json_to_recordset(${$.json}::text::json) fix ("driverId" uuid, lat float8, lng float8, at timestamptz, "onJob" bool)`,
    )
    .where(
      and(
        eq(drivers.userId, sql`fix."driverId"`),
        sql`(${drivers.online} or fix."onJob")`,
        or(isNull(drivers.lastSeenAt), lte(drivers.lastSeenAt, sql`fix.at`)),
      ),
    ),
);

/**
 * Each batch asks the database who may watch whom. A cache would save that query, but could pass a position to a
 * customer whose job has ended on another process.
 */
async function relay(s: Platform, fixes: DriverFix[]): Promise<void> {
  const running = await runningJobsOf(s, { driverIds: fixes.map(({ driverId }) => driverId) });
  const jobsOf = new Map<string | null, JobFix['job'][]>();
  for (const job of running) jobsOf.set(job.driverId, [...(jobsOf.get(job.driverId) ?? []), job]);
  for (const fix of fixes) {
    const { lat, lng, at, driverId } = fix;
    fix.jobs = jobsOf.get(driverId) ?? [];
    for (const job of fix.jobs) {
      if (!job.customerId || !customerSeesPosition(job) || isHidden(fix, job.hiddenAreas)) continue;
      publish(s, job.customerId, 'driver.location', { jobId: job.id, lat, lng, at: at.toISOString() });
    }
  }
}

async function store(s: Platform, fixes: DriverFix[]): Promise<void> {
  const latest = [...new Map(fixes.toSorted((a, b) => +a.at - +b.at).map((fix) => [fix.driverId, fix])).values()];
  // In id order, so that two processes writing at once cannot deadlock.
  latest.sort((a, b) => (a.driverId < b.driverId ? -1 : 1));
  await storeFixes(s, {
    json: JSON.stringify(latest.map(({ jobs: running, ...fix }) => ({ onJob: running.length > 0, ...fix }))),
  });
}

/** For a listener that writes something for every fix. */
export function batchedFixListener(write: (fixes: JobFix[]) => Promise<void>): FixListener {
  return createBatcher(write, GATHER_MS.store);
}

/**
 * Relaying and storing have a queue each, so that a slow write never holds up a customer's map. Listeners run outside
 * both, so that a job which is locked or broken holds up no other driver.
 */
export function createFixRecorder(
  s: Platform,
  listeners: FixListener[],
): (driverId: string, reported: ReportedFix) => Promise<void> {
  const toRelay = createBatcher<DriverFix>((fixes) => relay(s, fixes), GATHER_MS.relay);
  const toStore = createBatcher<DriverFix>((fixes) => store(s, fixes), GATHER_MS.store);
  return async (driverId, { lat, lng, accuracyM, ageMs }) => {
    if (accuracyM > policy.jobs.usableAccuracyM || ageMs > policy.matching.seenWithinMs) return;
    const fix: DriverFix = { driverId, lat, lng, accuracyM, at: after(s.clock.now(), -ageMs), jobs: [] };
    await toRelay(fix);
    const heard = fix.jobs.flatMap((job) => listeners.map((listener) => listener({ job, fix })));
    await Promise.all([toStore(fix), ...heard]);
  };
}
