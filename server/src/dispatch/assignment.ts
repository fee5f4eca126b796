import type { Attention } from '@moto/contract/jobs';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { driverById, lastPosition } from '../drivers/presence';
import type { JobFields } from '../jobs/changes';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';

/** Finding a driver ends the trouble of having none. */
export function assignedTo(s: Platform, job: Job, driverId: string): JobFields {
  return { driverId, assignedAt: s.clock.now(), attention: job.attention === 'no_courier' ? null : job.attention };
}

export const unassigned: JobFields = { driverId: null, assignedAt: null, waitingSince: null, attention: null };

/** A job that its driver finishes far from its destination still ends, but an agent looks at it. */
export async function attentionAtFinish(s: Platform, job: Job): Promise<Attention | null> {
  const position = lastPosition(await driverById(s, found(job.driverId)));
  const far = position && metresBetween(position, s.cipher.open(job.places).drop) > policy.jobs.finishedWithinM;
  return far ? 'finished_far_away' : null;
}
