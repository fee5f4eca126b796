import type { Point } from '@moto/contract/common';
import { and, eq, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import { customerSeesPosition } from '../jobs/contact';
import { jobs, type Job } from '../jobs/tables';
import { createBatcher } from '../platform/batcher';
import { tell } from '../platform/events';
import type { Platform } from '../platform/platform';
import { drivers } from './tables';

export interface JobFix {
  job: Job;
  fix: Point & { at: Date };
}

/** Hears each batch of fixes from drivers who are on a job. */
export type FixListener = (fixes: JobFix[]) => Promise<void>;

interface DriverFix extends Point {
  driverId: string;
  at: Date;
}

/** A position is kept only for a driver who is online or on a job, and never over a newer one. */
async function store(s: Platform, fixes: DriverFix[], onJob: string[]): Promise<void> {
  // In id order, so that two processes writing at once cannot deadlock.
  const rows = JSON.stringify(fixes.toSorted((a, b) => a.driverId.localeCompare(b.driverId)));
  await s.db
    .update(drivers)
    .set({ lastLat: sql`fix.lat`, lastLng: sql`fix.lng`, lastSeenAt: sql`fix.at` })
    .from(sql`json_to_recordset(${rows}::text::json) fix ("driverId" uuid, lat float8, lng float8, at timestamptz)`)
    .where(
      and(
        eq(drivers.userId, sql`fix."driverId"`),
        or(eq(drivers.online, true), inArray(drivers.userId, onJob)),
        or(isNull(drivers.lastSeenAt), lte(drivers.lastSeenAt, sql`fix.at`)),
      ),
    );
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
    const running = await s.db
      .select()
      .from(jobs)
      .where(and(inArray(jobs.driverId, [...latest.keys()]), isNull(jobs.endedAt)));
    const onJobs = running.flatMap((job) => {
      const fix = latest.get(job.driverId ?? '');
      return fix ? [{ job, fix }] : [];
    });
    await store(
      s,
      [...latest.values()],
      onJobs.map(({ fix }) => fix.driverId),
    );
    for (const { job, fix } of onJobs) {
      if (!job.customerId || !customerSeesPosition(job)) continue;
      tell(s, job.customerId, 'driver.location', {
        jobId: job.id,
        lat: fix.lat,
        lng: fix.lng,
        at: fix.at.toISOString(),
      });
    }
    for (const listener of listeners) await listener(onJobs);
  });
  return (driverId, { lat, lng }) => record({ driverId, lat, lng, at: s.clock.now() });
}
