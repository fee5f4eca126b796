import { policy } from '@moto/contract/policy';
import { after } from '../platform/clock';
import type { Job } from './tables';

/**
 * Until when customer and driver are in contact, or undefined when they are not: from assignment until 30 minutes
 * after completion. It governs calls, and the plate and photo that the customer sees.
 */
export function contactEndsAt(job: Job, now: Date): Date | undefined {
  if (!job.driverId || !job.customerId || (job.endedAt && !job.completed)) return undefined;
  const endsAt = after(job.endedAt ?? now, policy.calls.afterCompletionMs);
  return endsAt > now ? endsAt : undefined;
}

/** A ride's driver is followed from assignment, a courier only once they carry the food. */
export function customerSeesPosition(job: Pick<Job, 'kind' | 'driverId' | 'startedAt' | 'endedAt'>): boolean {
  return job.driverId !== null && !job.endedAt && (job.kind === 'ride' || job.startedAt !== null);
}
