import { desc, eq, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { drivers } from '../drivers/tables';
import type { DriverOnJob } from '../drivers/views';
import { jobs } from '../jobs/tables';
import type { Payment } from '../payments/tables';
import { withPayments } from '../payments/views';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import { rides, type Ride } from './tables';

/** All that any view of a ride is made from. */
export interface RideRow extends DriverOnJob {
  ride: Ride;
  payments: Payment[];
}

/** Newest first. */
export async function loadRides(
  s: Platform,
  where: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<RideRow[]> {
  const rows = await s.db
    .select({ job: jobs, ride: rides, driver: drivers, driverName: users.firstName })
    .from(jobs)
    .innerJoin(rides, eq(rides.id, jobs.id))
    .leftJoin(drivers, eq(drivers.userId, jobs.driverId))
    .leftJoin(users, eq(users.id, jobs.driverId))
    .where(where)
    .orderBy(desc(jobs.seq))
    .limit(limit);
  return withPayments(s, rows);
}

export async function loadRide(s: Platform, id: string): Promise<RideRow> {
  return found((await loadRides(s, eq(jobs.id, id)))[0]);
}
