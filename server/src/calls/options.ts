import { party, type CallOption, type Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { contactEndsAt } from '../jobs/contact';
import { partyIdOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { spentOnJob, type SpentAllowance } from './allowance';

export interface JobWithCalls extends Job {
  outOfCalls: readonly SpentAllowance[];
}

/** The latest that any two sides of a job may be in touch. It moves ahead while the job runs. */
function callWindowEnd(job: Job, now: Date): Date | undefined {
  // Until the kitchen gets an order, a call could ring its owner at night, and would hold a proxy number for days.
  if (job.status === 'scheduled') return undefined;
  const endsAt = after(job.endedAt ?? now, policy.calls.afterCompletionMs);
  return (!job.endedAt || job.completed) && endsAt > now ? endsAt : undefined;
}

export function callableUntil(job: Job, from: Party, to: Party, now: Date): Date | undefined {
  if (!partyIdOf(job, to) || partyIdOf(job, to) === partyIdOf(job, from)) return undefined;
  if (from !== 'restaurant' && to !== 'restaurant') return contactEndsAt(job, now);
  // The customer opens the bag after the delivery. Courier and kitchen have nothing left to settle by then.
  const withCustomer = from === 'customer' || to === 'customer';
  return withCustomer || !job.endedAt ? callWindowEnd(job, now) : undefined;
}

/** A history is mostly of jobs that nobody can call about any more, and those need no count. */
export async function withCalls(s: Platform, job: Job): Promise<JobWithCalls> {
  return { outOfCalls: callWindowEnd(job, s.clock.now()) ? await spentOnJob(s, job.id) : [], ...job };
}

/** Whom that side of the job may call now, and whom it could but for the limit. The app's buttons follow these. */
export function callOptions(
  job: JobWithCalls,
  from: Party,
  now: Date,
): { calls: CallOption[]; callsUsedUp?: CallOption[] } {
  const options = party.options.flatMap((to) => {
    const until = callableUntil(job, from, to, now);
    const since = from === 'driver' || to === 'driver' ? job.assignedAt?.toISOString() : undefined;
    return until ? [{ to, until: until.toISOString(), since }] : [];
  });
  // A restaurant's members share one view of the job.
  const isTheirs = (spent: SpentAllowance): boolean =>
    from === 'restaurant' ? spent.from === from : spent.callerId === partyIdOf(job, from);
  const isUsedUp = (option: CallOption): boolean =>
    job.outOfCalls.some((spent) => isTheirs(spent) && spent.to === option.to);
  const callsUsedUp = options.filter(isUsedUp);
  return { calls: options.filter((option) => !isUsedUp(option)), ...(callsUsedUp.length > 0 && { callsUsedUp }) };
}

/** Whom a call or a message is for when it does not say. */
export function usualRecipient(from: Party): Party {
  return from === 'customer' ? 'driver' : 'customer';
}
