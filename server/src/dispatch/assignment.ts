import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { driverById, lastPosition } from '../drivers/presence';
import { openAlert } from '../jobs/alerts';
import type { JobFields } from '../jobs/changes';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';

export function assignedTo(s: Platform, driverId: string): JobFields {
  return { driverId, assignedAt: s.clock.now() };
}

export const unassigned: JobFields = { driverId: null, assignedAt: null, waitingSince: null };

/** A job that its driver ends far from where they should be still ends, but an agent looks at it. */
export async function alertIfFinishedFarAway(tx: Platform, job: Job, end: 'pickup' | 'drop'): Promise<void> {
  const position = lastPosition(await driverById(tx, orNotFound(job.driverId)));
  const far = position && metresBetween(position, tx.cipher.open(job.places)[end]) > policy.jobs.finishedWithinM;
  if (far) await openAlert(tx, job, 'finished_far_away');
}
