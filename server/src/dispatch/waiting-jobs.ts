import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { drivers } from '../drivers/tables';
import { driverBlocks } from '../feedback/tables';
import { jobs, type Job } from '../jobs/tables';
import { projected } from '../platform/database/nearness';
import type { Platform } from '../platform/platform';
import { driverPosition, onDuty } from './couriers';
import type { PlannedJob } from './planning/fit';
import type { WaitingJob } from './planning/plan';
import { engagements, searches } from './tables';

export type QueuedJob = WaitingJob & Pick<Job, 'pickupArea' | 'dropArea'>;

const { id, kind, places, pickupArea, dropArea, pickupDueAt, paysCash, needsTerminal } = jobs;
const plannedColumns = { id, kind, places, pickupArea, dropArea, pickupDueAt, paysCash, needsTerminal };

export function plannedJob(s: Platform, job: Pick<Job, keyof typeof plannedColumns>): PlannedJob {
  // A restaurant's place is exact already. The nearest driver to a passenger is the nearest to their true position.
  const pickup = job.kind === 'ride' ? s.cipher.open(job.places).pickup : job.pickupArea;
  return { id: job.id, kind: job.kind, pickup, drop: job.dropArea, readyAt: Number(job.pickupDueAt) };
}

/** The jobs that have no live offer, longest waiting first. Those with no driver anywhere near are not even read. */
export async function waitingJobs(s: Platform): Promise<QueuedJob[]> {
  const now = s.clock.now();
  const [lat, lng] = [sql`(${pickupArea} ->> 'lat')::float8`, sql`(${pickupArea} ->> 'lng')::float8`];
  const reachDegrees = (policy.matching.radiusM + policy.jobs.coarseGridM) / METRES_PER_DEGREE;
  const reach = sql`circle(${projected({ lat, lng })}, ${reachDegrees} / cos(radians(${lat})))`;
  const anyoneNear = sql`(select true from ${drivers} where ${onDuty(now)} and ${driverPosition} <@ ${reach} limit 1)`;
  const blocked = sql`array(select ${driverBlocks.driverId} from ${driverBlocks} where ${driverBlocks.customerId} = ${jobs.customerId})`;
  const rows = await s.db
    .select({
      ...plannedColumns,
      startedAt: searches.startedAt,
      excluded: sql<string[]>`to_json(${searches.declined} || ${jobs.customerId} || ${blocked})`,
      lapsed: searches.timedOut,
    })
    .from(searches)
    .innerJoin(jobs, eq(jobs.id, searches.jobId))
    .leftJoin(engagements, eq(engagements.jobId, searches.jobId))
    .where(and(isNull(engagements.jobId), gt(searches.endsAt, now), anyoneNear))
    .orderBy(searches.startedAt, jobs.seq);
  return rows.map((row) => ({ ...row, ...plannedJob(s, row), waitingSince: +row.startedAt }));
}
