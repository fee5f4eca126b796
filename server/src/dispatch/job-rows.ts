import { desc, eq, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { drivers } from '../drivers/tables';
import type { DriverOnJob } from '../drivers/views';
import { jobs } from '../jobs/tables';
import type { Payment } from '../payments/tables';
import { paymentsOfJob } from '../payments/views';
import type { Database } from '../platform/database/database';
import { lookUp } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';

/** What the views of any kind of job are made from, beside that kind's own tables. */
export interface JobRow extends DriverOnJob {
  payments: Payment[];
}

export interface JobRows<Row> {
  find: (s: Platform, id: string) => Promise<Row | undefined>;
  /** Newest first. */
  list: (s: Platform, where: SQL | undefined, limit?: number) => Promise<Row[]>;
}

export const jobColumns = { job: jobs, driver: drivers, driverName: users.firstName };

/** `ofKind` selects `jobColumns` and the kind's own, from `jobs` joined to the kind's tables. */
export function jobRows<Row extends JobRow>(ofKind: (db: Database) => PgSelect): JobRows<Row> {
  const select = (db: Database, where: SQL | undefined): PgSelect =>
    ofKind(db)
      .leftJoin(drivers, eq(drivers.userId, jobs.driverId))
      .leftJoin(users, eq(users.id, jobs.driverId))
      .where(where);
  const byId = lookUp(jobs.id, select, (row) => (row as Row).job.id);
  const withPayments = (s: Platform, rows: Row[]): Promise<Row[]> =>
    Promise.all(rows.map(async (row) => ({ ...row, payments: await paymentsOfJob(s, row.job.id) })));

  return {
    find: async (s, id) => (await withPayments(s, (await byId(s, id)) as Row[]))[0],
    list: async (s, where, limit = Number.MAX_SAFE_INTEGER) =>
      withPayments(s, (await select(s.db, where).orderBy(desc(jobs.seq)).limit(limit)) as Row[]),
  };
}
