import type { Job } from '../jobs/tables';
import type { Payment, Refund } from './tables';

type Priced = Pick<Job, 'amountKurus'>;
type Worked = Priced &
  Pick<Job, 'kind' | 'startedAt' | 'endedAt' | 'completed' | 'unreachableAt' | 'earningsKurus' | 'tipKurus'>;
type Paying = Pick<Payment, 'state' | 'creditKurus'>;

export function totalOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Less than was set aside, when the kitchen has since lowered the total below that. */
export function creditUsed(job: Priced, payments: Paying[]): number {
  return Math.min(job.amountKurus, totalOf(payments, 'creditKurus'));
}

/** What is left for the card or for cash. */
export function payableKurus(job: Priced, payments: Paying[]): number {
  return job.amountKurus - creditUsed(job, payments);
}

/** The card's money is taken, or is on its way. */
export function isCharged({ state }: Payment): boolean {
  return state === 'capturing' || state === 'captured';
}

/** None of its money is kept: it was never taken, or all of it is refunded. */
export function isGivenBack({ state, captureKurus, refundKurus }: Payment): boolean {
  return ['releasing', 'released', 'void'].includes(state) || (captureKurus > 0 && refundKurus === captureKurus);
}

export function isUnpaid({ state }: Paying): boolean {
  return state === 'unpaid';
}

export function refundableKurus(job: Job, payments: Payment[], refunds: Refund[]): number {
  if (!job.completed) return 0;
  const taken = payments.filter((payment) => isCharged(payment) || payment.state === 'collected');
  return Math.max(0, creditUsed(job, payments) + totalOf(taken, 'captureKurus') - totalOf(refunds, 'amountKurus'));
}

/** A tip counts from pickup. It is the customer's money, so it goes with a cancellation, or with cash that was not paid. */
export function earnedTipKurus(job: Worked, payments: Paying[]): number {
  if (!job.startedAt || (job.endedAt && !job.completed)) return 0;
  return Math.max(0, job.tipKurus - (payments.some(isUnpaid) ? payableKurus(job, payments) : 0));
}

/**
 * A courier is paid for the trip, also when nobody came or the customer did not pay. A ride's driver earns from its
 * fare, and so loses the cash that was not paid.
 */
export function earnedKurus(job: Worked, payments: Paying[]): number {
  if (job.endedAt && !job.completed) return job.kind === 'order' && job.unreachableAt ? job.earningsKurus : 0;
  const lostKurus = job.kind === 'ride' && payments.some(isUnpaid) ? payableKurus(job, payments) : 0;
  return Math.max(0, job.earningsKurus - lostKurus) + earnedTipKurus(job, payments);
}
