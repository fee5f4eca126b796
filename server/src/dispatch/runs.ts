import { and, eq, isNull } from 'drizzle-orm';
import { jobs, type Job } from '../jobs/tables';
import { lookUp } from '../platform/database/look-up';
import { advisoryLock } from '../platform/database/advisory-lock';
import type { Platform } from '../platform/platform';
import { runRules } from './planning/fit';
import type { Stop } from './planning/timetable';
import { engagements, runs, type StoredStop } from './tables';

const { id, kind, startedAt, unreachableAt, endedAt, pickupDueAt, pickupArea, dropArea } = jobs;
const runJobColumns = { id, kind, startedAt, unreachableAt, endedAt, pickupDueAt, pickupArea, dropArea };
type RunJob = Pick<Job, keyof typeof runJobColumns>;

/** A driver's accepted work: one passenger, or up to three orders, or a last delivery and the ride that follows it. */
export interface DriverRun {
  /** It includes finished jobs whose cash is not yet confirmed. */
  jobs: RunJob[];
  /** What is left to do, in order. Doors are their grid cells, so nothing worked out from a run can give one away. */
  stops: Stop[];
}

const acceptedBy = lookUp(
  engagements.driverId,
  (db, hasKey) =>
    db
      .select({ driverId: engagements.driverId, job: runJobColumns, planned: runs.stops })
      .from(engagements)
      .innerJoin(jobs, eq(jobs.id, engagements.jobId))
      .leftJoin(runs, eq(runs.driverId, engagements.driverId))
      .where(and(hasKey, isNull(engagements.offer))),
  (row) => row.driverId,
);

function stopsLeft(job: RunJob, planned: StoredStop[]): Stop[] {
  if (job.endedAt) return [];
  const latestAt = planned.find((stop) => stop.jobId === job.id && stop.kind === 'drop')?.latestAt ?? Infinity;
  const drop: Stop = { kind: 'drop', jobId: job.id, at: job.dropArea, latestAt };
  if (job.startedAt) return [drop];
  return [{ kind: 'pickup', jobId: job.id, at: job.pickupArea, readyAt: Number(job.pickupDueAt) }, drop];
}

/** Only the order of the stops is stored. Which of them are left follows from the jobs, whatever has happened to those. */
export async function runOf(s: Platform, driverId: string): Promise<DriverRun> {
  const rows = await acceptedBy(s, driverId);
  const planned = rows[0]?.planned ?? [];
  // A door where nobody came waits for an agent, so the other orders go first. A passenger comes after all food.
  const turnOf = (job: RunJob): number => (job.kind === 'ride' ? 2 : job.unreachableAt ? 1 : 0);
  const placeOf = (stop: Stop): number =>
    planned.findIndex((each) => each.jobId === stop.jobId && each.kind === stop.kind);
  const stops = rows
    .flatMap(({ job }) => stopsLeft(job, planned).map((stop) => ({ stop, turn: turnOf(job), place: placeOf(stop) })))
    .sort((a, b) => a.turn - b.turn || a.place - b.place);
  return { jobs: rows.map(({ job }) => job), stops: stops.map(({ stop }) => stop) };
}

/** Whether the driver may be offered more: they have no passenger, no unconfirmed cash and no order that is stuck. */
export function isOpenToOffers(run: DriverRun): boolean {
  return run.jobs.every((job) => job.kind === 'order' && !job.endedAt && !job.unreachableAt);
}

export function storedStops(stops: readonly Stop[]): StoredStop[] {
  return stops.map((stop) => ({
    jobId: stop.jobId,
    kind: stop.kind,
    ...(stop.kind === 'drop' && stop.latestAt < Infinity && { latestAt: stop.latestAt }),
  }));
}

/**
 * Puts a job's stops on a driver's run, or returns false if the run has no room for it or has grown since it was
 * `planned`. With no plan, the pickup comes first and the drop last.
 */
export async function addToRun(
  tx: Platform,
  driverId: string,
  job: Job,
  planned: StoredStop[] | null,
): Promise<boolean> {
  await advisoryLock(tx, `run:${driverId}`);
  const run = await runOf(tx, driverId);
  const running = run.jobs.filter((each) => !each.endedAt);
  const room = job.kind === 'ride' ? 1 : runRules.mostOrders - 1;
  if (running.length > room || running.some((each) => each.kind === 'ride')) return false;
  const stops = planned ?? storedStops(stopsLeft(job, []).toSpliced(1, 0, ...run.stops));
  if (!running.every((each) => stops.some((stop) => stop.jobId === each.id))) return false;
  await tx.db.insert(runs).values({ driverId, stops }).onConflictDoUpdate({ target: runs.driverId, set: { stops } });
  return true;
}
