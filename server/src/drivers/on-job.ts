import { eq } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { users, type User } from '../accounts/tables';
import { jobs, type Job } from '../jobs/tables';
import { othersAreas, type HiddenArea } from './marker';
import { drivers, type Driver } from './tables';

export interface DriverOnJob {
  job: Job;
  driver: Driver | null;
  driverName: User['sealedName'];
  hiddenAreas: HiddenArea[] | null;
}

export const jobColumns = { job: jobs, driver: drivers, driverName: users.sealedName, hiddenAreas: othersAreas };

/** Completes a select of `jobColumns` from `jobs`. Its rows are `DriverOnJob`, which Drizzle's types cannot follow. */
export function withDriver(select: PgSelect): PgSelect {
  return select.leftJoin(drivers, eq(drivers.userId, jobs.driverId)).leftJoin(users, eq(users.id, jobs.driverId));
}
