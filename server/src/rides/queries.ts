import { defaultTariff } from '@moto/contract/default-tariff';
import type { FareRates } from '@moto/contract/tariff';
import { eq } from 'drizzle-orm';
import { jobRows, type JobRow } from '../dispatch/job-rows';
import { jobColumns } from '../drivers/on-job';
import { jobs } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { rides, type Ride } from './tables';

/** All that any view of a ride is made from. */
export interface RideRow extends JobRow {
  ride: Ride;
}

export const { find: findRide, list: loadRides } = jobRows<RideRow>((db) =>
  db
    .select({ ...jobColumns, ride: rides })
    .from(jobs)
    .innerJoin(rides, eq(rides.id, jobs.id))
    .$dynamic(),
);

export async function loadRide(s: Platform, id: string): Promise<RideRow> {
  return orNotFound(await findRide(s, id));
}

export function ratesOf(ride: Ride): FareRates {
  return ride.rates ?? defaultTariff;
}
