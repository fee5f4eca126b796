import { desc, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { withDriver, type DriverOnJob } from '../drivers/on-job';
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

/** `ofKind` selects `jobColumns` and the kind's own, from `jobs` joined to the kind's tables. */
export function jobRows<Row extends JobRow>(ofKind: (db: Database) => PgSelect): JobRows<Row> {
  const select = (db: Database, where: SQL | undefined): PgSelect => withDriver(ofKind(db)).where(where);
  const byId = lookUp(jobs.id, select, (row) => (row as Row).job.id);
  const withPayments = (s: Platform, rows: Row[]): Promise<Row[]> =>
    Promise.all(rows.map(async (row) => Object.assign(row, { payments: await paymentsOfJob(s, row.job.id) })));

  return {
    find: async (s, id) => (await withPayments(s, (await byId(s, id)) as Row[]))[0],
    list: async (s, where, limit = Number.MAX_SAFE_INTEGER) =>
      withPayments(s, (await select(s.db, where).orderBy(desc(jobs.seq)).limit(limit)) as Row[]),
  };
}
