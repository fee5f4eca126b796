import { setTimeout as sleep } from 'node:timers/promises';
import type { Point } from '@moto/contract/common';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { customerSeesPosition } from '../jobs/contact';
import { jobs } from '../jobs/tables';
import { createBatcher } from '../platform/batcher';
import { prepared, type Slots } from '../platform/database/prepared';
import { tell } from '../platform/events';
import type { Platform } from '../platform/platform';
import { drivers } from './tables';

/** Under load, a pause between batches makes them fewer and larger, and leaves the process time for requests. */
const GATHER_MS = 8;

export interface JobFix {
  job: Awaited<ReturnType<typeof runningJobsOf>>[number];
  fix: Point & { at: Date };
}

/** Hears each batch of fixes from drivers who are on a job. */
export type FixListener = (fixes: JobFix[]) => Promise<void>;

interface DriverFix extends Point {
  driverId: string;
  at: Date;
}

const runningJobsOf = prepared((db, $: Slots<{ driverIds: string[] }>) => {
  const { id, kind, status, customerId, driverId, startedAt, endedAt, dropArea, places } = jobs;
  return db
    .select({ id, kind, status, customerId, driverId, startedAt, endedAt, dropArea, places })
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

async function store(s: Platform, fixes: DriverFix[], onJob: Set<string>): Promise<void> {
  // In id order, so that two processes writing at once cannot deadlock.
  const ordered = fixes.toSorted((a, b) => (a.driverId < b.driverId ? -1 : 1));
  await storeFixes(s, { json: JSON.stringify(ordered.map((fix) => ({ ...fix, onJob: onJob.has(fix.driverId) }))) });
}

/**
 * Each batch asks the database who may watch whom. A cache would save that query, but could pass a position to a
 * customer whose job has ended on another process.
 */
export function createFixRecorder(
  s: Platform,
  listeners: FixListener[],
): (driverId: string, at: Point) => Promise<void> {
  const record = createBatcher<DriverFix>(async (batch) => {
    const latest = new Map(batch.map((fix) => [fix.driverId, fix]));
    const running = await runningJobsOf(s, { driverIds: [...latest.keys()] });
    const onJobs = running.flatMap((job) => {
      const fix = latest.get(job.driverId ?? '');
      return fix ? [{ job, fix }] : [];
    });
    for (const { job, fix } of onJobs) {
      if (!job.customerId || !customerSeesPosition(job)) continue;
      tell(s, job.customerId, 'driver.location', {
        jobId: job.id,
        lat: fix.lat,
        lng: fix.lng,
        at: fix.at.toISOString(),
      });
    }
    await store(s, [...latest.values()], new Set(onJobs.map(({ fix }) => fix.driverId)));
    for (const listener of listeners) await listener(onJobs);
    if (batch.length > 1) await sleep(GATHER_MS);
  });
  return (driverId, { lat, lng }) => record({ driverId, lat, lng, at: s.clock.now() });
}
