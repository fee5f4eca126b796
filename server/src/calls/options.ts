import { party, type CallOption, type Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { contactEndsAt } from '../jobs/contact';
import { userOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';

export function callableUntil(job: Job, from: Party, to: Party, now: Date): Date | undefined {
  if (!userOf(job, to) || userOf(job, to) === userOf(job, from)) return undefined;
  if (from !== 'restaurant' && to !== 'restaurant') return contactEndsAt(job, now);
  return job.endedAt ? undefined : after(now, policy.calls.afterCompletionMs);
}

/** Whom that side of the job may call now. The app's Call buttons follow this list. */
export function callOptions(job: Job, from: Party, now: Date): CallOption[] {
  return party.options.flatMap((to) => {
    const until = callableUntil(job, from, to, now);
    return until ? [{ to, until: until.toISOString() }] : [];
  });
}
