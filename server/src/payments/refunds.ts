import type { RefundedLine } from '@moto/contract/refunds';
import { eq } from 'drizzle-orm';
import { changeJob, type Author } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { wrongStep } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { answerWithRefund } from '../support/cases';
import { isCharged, refundableKurus, totalOf } from './amounts';
import { creditOf } from './credit';
import { payments, refunds, SETTLE, type Payment, type Refund } from './tables';
import { concernsRestaurant, paymentsOfJob, refundsOfJob } from './views';

export interface RefundRequest {
  id: string;
  /** With none, all that is left. */
  amountKurus: number | undefined;
  lines: RefundedLine[];
  /** The most that the restaurant bears. */
  restaurantLimitKurus: number;
}

/** Returns how much the job's cards take back. Due work then asks the provider. */
async function promiseToCards(tx: Platform, ofJob: Payment[], amountKurus: number): Promise<number> {
  let promised = 0;
  for (const { reference, captureKurus, refundKurus } of ofJob.filter(isCharged)) {
    const share = Math.min(amountKurus - promised, captureKurus - refundKurus);
    if (share === 0) continue;
    await tx.db
      .update(payments)
      .set({ refundKurus: refundKurus + share })
      .where(eq(payments.reference, reference));
    await schedule(tx, SETTLE, reference);
    promised += share;
  }
  return promised;
}

/** A card gets back up to what it paid, and the rest becomes credit. The caller holds the job's lock. */
export async function refundJob(tx: JobServices, job: Job, author: Author, request: RefundRequest): Promise<Job> {
  const ofJob = await paymentsOfJob(tx, job.id);
  const earlier = await refundsOfJob(tx, job.id);
  const limitKurus = refundableKurus(job, ofJob, earlier);
  const { id, lines, amountKurus = limitKurus } = request;
  if (limitKurus === 0 && earlier.length === 0) throw wrongStep(job);
  if (amountKurus > limitKurus) throw new Problem('refund_too_large', { limitKurus });
  if (amountKurus === 0) return job;

  const toCardKurus = await promiseToCards(tx, ofJob, amountKurus);
  const restaurantKurus = Math.min(amountKurus, request.restaurantLimitKurus);
  const refund = { id, jobId: job.id, amountKurus, toCardKurus, restaurantKurus, lines, at: tx.clock.now() };
  await tx.db.insert(refunds).values(refund);
  await answerWithRefund(tx, job, amountKurus);
  return changeJob(tx, job, { action: concernsRestaurant(refund) ? 'refund_food' : 'refund', author });
}

export async function refundExists(s: Platform, id: string): Promise<boolean> {
  return (await s.db.$count(refunds, eq(refunds.id, id))) > 0;
}

/** What the job's refunds added to its customer's credit, as long as they still have that much. */
export async function creditToPayBack(s: Platform, job: Job, ofJob: Refund[]): Promise<number> {
  const kept = ofJob.filter(({ paidBack }) => !paidBack);
  const creditedKurus = totalOf(kept, 'amountKurus') - totalOf(kept, 'toCardKurus');
  if (creditedKurus === 0 || !job.customerId) return 0;
  return creditedKurus <= (await creditOf(s, job.customerId)) ? creditedKurus : 0;
}

/** Records that the customer was given that credit as money. The caller holds the job's lock. */
export async function payBackCredit(tx: JobServices, job: Job, author: Author): Promise<Job> {
  const ofJob = await refundsOfJob(tx, job.id);
  if (ofJob.length > 0 && ofJob.every(({ paidBack }) => paidBack)) return job;
  if (!job.customerId || (await creditToPayBack(tx, job, ofJob)) === 0) throw wrongStep(job);
  await tx.db.update(refunds).set({ paidBack: true }).where(eq(refunds.jobId, job.id));
  const changed = await changeJob(tx, job, { action: 'pay_back', author });
  // The posting holds the account's lock now, so this sees a checkout that spent the credit a moment ago.
  if ((await creditOf(tx, job.customerId)) < 0) throw wrongStep(job);
  return changed;
}
