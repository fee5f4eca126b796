import { jobRemedy, type JobRemedy, type RemedyInput } from '@moto/contract/desk';
import { party, type Party } from '@moto/contract/jobs';
import { and, eq } from 'drizzle-orm';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import type { DispatchServices } from '../dispatch/services';
import { markAlertsSeen } from '../jobs/alerts';
import type { Author } from '../jobs/changes';
import { contactOf, partyIdOf } from '../jobs/jobs';
import { wrongStep } from '../jobs/steps';
import type { Alert, Job } from '../jobs/tables';
import { cancelOrder } from '../orders/cancellation';
import { refundJob } from '../payments/outcomes';
import type { Payment } from '../payments/tables';
import type { Platform } from '../platform/platform';
import { approveFare, canChargeMore } from '../rides/meter';
import { cancelRide } from '../rides/steps';
import { openCase } from '../support/cases';
import { tickets } from '../support/tables';

type Remedy = (tx: DispatchServices, job: Job, agent: Required<Author>, input: RemedyInput) => Promise<Job>;

/** Each is called with the job's lock held, and refuses when it no longer applies. */
export const remedies: Record<JobRemedy, Remedy> = {
  reassign: reassignJob,
  cancel: (tx, job, agent) => (job.kind === 'order' ? cancelOrder : cancelRide)(tx, job.id, agent),
  refund: refundJob,
  approve_fare: (tx, job, agent) => approveFare(tx, job.id, agent),
  async seen(tx, job, agent, { alertIds }) {
    await markAlertsSeen(tx, job, agent.userId, alertIds);
    return job;
  },
};

export function remediesOffered(
  job: Job,
  payments: Payment[],
  meteredKurus: number | null,
  open: Alert[],
): JobRemedy[] {
  const applies: Record<JobRemedy, boolean> = {
    reassign: canReassign(job),
    cancel: !job.endedAt,
    refund: payments.some(({ state }) => state === 'capturing' || state === 'captured'),
    approve_fare: meteredKurus !== null && canChargeMore(job, payments),
    seen: open.some((alert) => !alert.seenAt),
  };
  return jobRemedy.options.filter((remedy) => applies[remedy]);
}

/** Nobody once the job has ended: a ticket sent to its driver then would show that someone had complained. */
export function contactsOf(job: Job): Party[] {
  return job.endedAt ? [] : party.options.filter((side) => partyIdOf(job, side));
}

/** Messages and masked calls both go through a ticket. Returns its id. The caller holds the job's lock. */
export async function ticketWith(tx: Platform, job: Job, side: Party): Promise<string> {
  const userId = await contactOf(tx, job, side);
  if (!userId || !contactsOf(job).includes(side)) throw wrongStep(job);
  const theirs = and(eq(tickets.jobId, job.id), eq(tickets.userId, userId), eq(tickets.category, 'call_centre'));
  const [earlier] = await tx.db.select().from(tickets).where(theirs);
  return earlier?.id ?? openCase(tx, job, 'call_centre', userId);
}
