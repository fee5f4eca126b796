import type { PaymentStatus, ReceiptPayment } from '@moto/contract/payments';
import { policy } from '@moto/contract/policy';
import type { DeskRefund } from '@moto/contract/refunds';
import type { Job } from '../jobs/tables';
import { after, isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import { creditUsed, isCharged, payableKurus, totalOf } from './amounts';
import { payments, refunds, type Payment, type Refund } from './tables';

/** The job's first payment leads. */
export const paymentsOfJob = rowsBy(payments, 'jobId', payments.part);
export const refundsOfJob = rowsBy(refunds, 'jobId', refunds.seq);

export interface JobMoney {
  job: Job;
  payments: Payment[];
  refunds: Refund[];
}

export function paymentStatusOf(ofJob: Payment[]): PaymentStatus {
  if (ofJob.some((payment) => payment.failed)) return 'failed';
  if (ofJob.some((payment) => payment.state === 'due')) return 'cash_due';
  return ofJob.every((payment) => payment.state === 'captured' || payment.state === 'collected') ? 'paid' : 'pending';
}

/** Any other refund may be about the courier, and is none of the kitchen's business. */
export function concernsRestaurant({ restaurantKurus, lines }: Pick<Refund, 'restaurantKurus' | 'lines'>): boolean {
  return restaurantKurus > 0 || lines.length > 0;
}

/** Each audience's schema drops the fields that are not for it. The provider pays refunds in the order they were made. */
export function refundViews(money: JobMoney): DeskRefund[] {
  const charged = money.payments.filter(isCharged);
  const awaitedKurus = totalOf(charged, 'refundKurus') - totalOf(charged, 'refundedKurus');
  return money.refunds.map((refund, index) => ({
    ...refund,
    at: refund.at.toISOString(),
    pending: refund.toCardKurus > 0 && totalOf(money.refunds.slice(index + 1), 'toCardKurus') < awaitedKurus,
  }));
}

export function receiptPayment(money: JobMoney): ReceiptPayment {
  const { methodId, kind, last4, releasedAt } = onlyRow(money.payments);
  return {
    paymentMethodId: methodId,
    paymentStatus: paymentStatusOf(money.payments),
    payment: { kind, last4, releasedAt: isoOrNull(releasedAt) },
    creditKurus: creditUsed(money.job, money.payments),
    refundedKurus: totalOf(money.refunds, 'amountKurus'),
    refunds: refundViews(money),
  };
}

/** As the driver may know it: until pickup, it is what it would be with no tip. */
export function cashToCollect(job: Job, ofJob: Payment[]): number {
  if (paymentStatusOf(ofJob) !== 'cash_due') return 0;
  return Math.max(0, payableKurus(job, ofJob) - (job.startedAt ? 0 : job.tipKurus));
}

/** Until when the driver may still say that cash which was reported as not paid has been paid after all. */
export function paidAfterAllUntil([cash]: Payment[], now: Date): Date | null {
  const until = cash?.unpaidAt && after(cash.unpaidAt, policy.jobs.paidAfterAllMs);
  return until && now < until ? until : null;
}
