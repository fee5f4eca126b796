import type { Attention } from '@moto/contract/jobs';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { driverById, lastPosition } from '../drivers/presence';
import { lastingAttention, type JobFields } from '../jobs/changes';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';

/** Finding a driver ends the trouble of having none. */
export function assignedTo(s: Platform, job: Job, driverId: string): JobFields {
  return { driverId, assignedAt: s.clock.now(), attention: job.attention === 'no_courier' ? null : job.attention };
}

export function unassigned(job: Job): JobFields {
  return { driverId: null, assignedAt: null, waitingSince: null, attention: lastingAttention(job) };
}

/** A job that its driver ends far from where they should be still ends, but an agent looks at it. */
export async function attentionAtFinish(
  s: Platform,
  job: Job,
  at: 'pickup' | 'drop' = 'drop',
): Promise<Attention | null> {
  const position = lastPosition(await driverById(s, orNotFound(job.driverId)));
  const far = position && metresBetween(position, s.cipher.open(job.places)[at]) > policy.jobs.finishedWithinM;
  return far ? 'finished_far_away' : lastingAttention(job);
}
