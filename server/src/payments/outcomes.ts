import { and, eq, inArray } from 'drizzle-orm';
import type { JobListener } from '../jobs/services';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { isCharged, payableKurus, totalOf } from './amounts';
import { findMethod } from './methods';
import { referenceOf } from './provider';
import { payments, SETTLE, type Payment, type PaymentState } from './tables';
import { paymentsOfJob } from './views';

async function move(tx: Platform, job: Job, from: PaymentState[], to: Partial<Payment>): Promise<void> {
  const moved = await tx.db
    .update(payments)
    .set(to)
    .where(and(eq(payments.jobId, job.id), inArray(payments.state, from)))
    .returning();
  if (!job.paysCash) for (const { reference } of moved) await schedule(tx, SETTLE, reference);
}

/** Takes what the job costs from its hold. What the hold does not cover is authorised and captured apart. */
async function captureAmount(tx: Platform, job: Job): Promise<void> {
  const all = await paymentsOfJob(tx, job.id);
  const { state, amountKurus: heldKurus, methodId, kind, last4 } = onlyRow(all);
  const payable = payableKurus(job, all);
  const fromHold = state === 'held' ? Math.min(payable, heldKurus) : 0;
  if (state === 'held') await move(tx, job, ['held'], { state: 'capturing', captureKurus: fromHold });
  const rest = payable - fromHold - totalOf(all, 'captureKurus');
  if (rest <= 0) return;
  const reference = referenceOf(job.id, all.length);
  await tx.db.insert(payments).values({
    reference,
    jobId: job.id,
    part: all.length,
    methodId,
    kind,
    last4,
    state: 'capturing',
    amountKurus: rest,
    captureKurus: rest,
    createdAt: tx.clock.now(),
  });
  await schedule(tx, SETTLE, reference);
}

/** Whichever way a job ends, and whoever ends it, its money follows. */
export const followJobWithMoney: JobListener = async (tx, job, before) => {
  if (!job.endedAt || (before.endedAt && job.amountKurus === before.amountKurus)) return;
  if (!job.completed) return move(tx, job, ['held', 'due'], { state: job.paysCash ? 'void' : 'releasing' });
  if (!job.paysCash) return captureAmount(tx, job);
  // When credit has paid for all of it, the driver has no cash to confirm.
  if (payableKurus(job, await paymentsOfJob(tx, job.id)) === 0) await move(tx, job, ['due'], { state: 'collected' });
};

/** It takes cash that has not yet changed hands, or a card that paid, was not refunded, and is still saved. */
export async function canChargeMore(s: Platform, job: Job, ofJob: Payment[]): Promise<boolean> {
  const first = onlyRow(ofJob);
  if (job.paysCash) return first.state === 'due';
  if (!job.customerId || !ofJob.every((payment) => isCharged(payment) && payment.refundKurus === 0)) return false;
  return (await findMethod(s, job.customerId, first.methodId)) !== undefined;
}
