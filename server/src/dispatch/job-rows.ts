import { snappedToGrid } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { desc, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { withCalls, type JobWithCalls } from '../calls/options';
import { withDriver, type DriverOnJob } from '../drivers/on-job';
import { lastPosition } from '../drivers/presence';
import { slowdownAt } from '../geo/road-speeds';
import { eventsOfJob } from '../jobs/events';
import { jobs, type JobEvent } from '../jobs/tables';
import type { Payment, Refund } from '../payments/tables';
import { paymentsOfJob, refundsOfJob } from '../payments/views';
import type { Database } from '../platform/database/database';
import { lookUp } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { currentPace } from './pace';
import { timetable, type Visit } from './planning/timetable';
import { runOf } from './runs';

/** What the views of any kind of job are made from, beside that kind's own tables. */
export interface JobRow extends DriverOnJob {
  job: JobWithCalls;
  payments: Payment[];
  refunds: Refund[];
  events: JobEvent[];
  /** When the job's driver should be at each stop that is left on their run. */
  visits: Visit[];
  /** How many times longer than the map says a ride takes at this hour. */
  slowdown: number;
}

/** Times count from the driver's grid cell, or they would measure the way from the door that the driver stands at. */
async function visitsOf(s: Platform, { job, driver }: DriverOnJob): Promise<Visit[]> {
  const position = lastPosition(driver);
  if (!driver || !position || job.endedAt) return [];
  const start = { at: snappedToGrid(position, policy.jobs.coarseGridM), time: +s.clock.now() };
  return timetable(start, (await runOf(s, driver.userId)).stops, await currentPace(s));
}

export interface JobRows<Row> {
  find: (s: Platform, id: string) => Promise<Row | undefined>;
  /** Newest first. */
  list: (s: Platform, where: SQL | undefined, limit?: number) => Promise<Row[]>;
}

/** `ofKind` selects `jobColumns` and the kind's own, from `jobs` joined to the kind's tables. */
export function jobRows<Row extends JobRow>(ofKind: (db: Database) => PgSelect): JobRows<Row> {
  const select = (db: Database, where: SQL | undefined): PgSelect => withDriver(ofKind(db)).where(where);
  const byId = lookUp(jobs.id, select, (row) => (row as Row).job.id);

  async function completed(s: Platform, selected: unknown): Promise<Row> {
    const row = selected as Row;
    const [job, payments, refunds, events, visits, slowdown] = await Promise.all([
      withCalls(s, row.job),
      paymentsOfJob(s, row.job.id),
      row.job.completed ? refundsOfJob(s, row.job.id) : [],
      eventsOfJob(s, row.job.id),
      visitsOf(s, row),
      slowdownAt(s, s.clock.now()),
    ]);
    return Object.assign({}, row, { job, payments, refunds, events, visits, slowdown });
  }

  return {
    async find(s, id) {
      const [row] = await byId(s, id);
      return row && completed(s, row);
    },
    async list(s, where, limit = Number.MAX_SAFE_INTEGER) {
      const rows = await select(s.db, where).orderBy(desc(jobs.seq)).limit(limit);
      return Promise.all(rows.map((row) => completed(s, row)));
    },
  };
}
