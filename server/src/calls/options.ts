import { party, type CallOption, type Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { contactEndsAt } from '../jobs/contact';
import { userOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { outOfCallsOn } from './allowance';

export interface JobWithCalls extends Job {
  /** The users who have used up their calls on it. */
  outOfCalls: readonly string[];
}

export function callableUntil(job: Job, from: Party, to: Party, now: Date): Date | undefined {
  if (!userOf(job, to) || userOf(job, to) === userOf(job, from)) return undefined;
  if (from !== 'restaurant' && to !== 'restaurant') return contactEndsAt(job, now);
  return job.endedAt ? undefined : after(now, policy.calls.afterCompletionMs);
}

/** A history is mostly of jobs that nobody can call about any more, and those need no count. */
export async function withCalls(s: Platform, job: Job): Promise<JobWithCalls> {
  const callable = !job.endedAt || contactEndsAt(job, s.clock.now());
  return { outOfCalls: callable ? await outOfCallsOn(s, job.id) : [], ...job };
}

/** Whom that side of the job may call now. The app's Call buttons follow this list. */
export function callOptions(job: JobWithCalls, from: Party, now: Date): CallOption[] {
  if (job.outOfCalls.some((userId) => userId === userOf(job, from))) return [];
  return party.options.flatMap((to) => {
    const until = callableUntil(job, from, to, now);
    const since = from === 'driver' || to === 'driver' ? job.assignedAt?.toISOString() : undefined;
    return until ? [{ to, until: until.toISOString(), since }] : [];
  });
}
