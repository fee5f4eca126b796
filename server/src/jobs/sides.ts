import { sql, type SQL } from 'drizzle-orm';
import { jobs } from './tables';

/** The jobs in which a user is the customer, the driver or the restaurant. */
export function onAnySide(userId: string): SQL {
  return sql`(${userId} in (${jobs.customerId}, ${jobs.driverId}, ${jobs.partnerId}))`;
}
