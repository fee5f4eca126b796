import type { DriverCard } from '@moto/contract/jobs';
import { eq } from 'drizzle-orm';
import { contactEndsAt, customerSeesPosition } from '../jobs/contact';
import { findJob } from '../jobs/jobs';
import { readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { isHidden } from './marker';
import type { DriverOnJob } from './on-job';
import { lastPosition } from './presence';
import { drivers } from './tables';

/** What a customer sees of their driver. */
export function driverCard(
  s: Platform,
  { job, driver, driverName, hiddenAreas }: DriverOnJob,
  now: Date,
): DriverCard | null {
  if (!driver) return null;
  const inContact = contactEndsAt(job, now) !== undefined;
  const position = customerSeesPosition(job) ? lastPosition(driver) : undefined;
  const resting = position && isHidden(position, hiddenAreas);
  return {
    firstName: s.cipher.openOrNull(driverName) ?? '',
    plate: inContact ? driver.plate : null,
    // The address is the job's, so it is no stable handle on the driver. Its query changes when the driver does.
    photoUrl: inContact && driver.portraitId ? `/jobs/${job.id}/portrait?v=${job.assignedAt?.getTime() ?? 0}` : null,
    position: position && !resting ? { ...position, at: position.at.toISOString() } : null,
    ...(resting && { resting }),
  };
}

export async function portraitFor(s: Platform, customerId: string, jobId: string): Promise<Buffer> {
  const job = orNotFound(await findJob(s, jobId));
  const driverId = orNotFound(job.customerId === customerId && contactEndsAt(job, s.clock.now()) ? job.driverId : null);
  const [driver] = await s.db.select().from(drivers).where(eq(drivers.userId, driverId));
  return readPicture(s, orNotFound(driver?.portraitId));
}
