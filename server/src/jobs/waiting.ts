import { policy } from '@moto/contract/policy';
import { after } from '../platform/clock';
import { Problem } from '../platform/problem';
import type { Job } from './tables';

/** From when the driver may report that nobody came. */
export function waitEndsAt(job: Job): Date | null {
  return job.waitingSince && !job.endedAt ? after(job.waitingSince, policy.jobs.doorWaitMs) : null;
}

export function requireWaitIsOver(job: Job, now: Date): void {
  const endsAt = waitEndsAt(job);
  if (!endsAt || now < endsAt) throw new Problem('wait_longer');
}
