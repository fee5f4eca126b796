import { and, eq } from 'drizzle-orm';
import { bySystem, changeJob } from '../jobs/changes';
import { findJob, lockJob } from '../jobs/jobs';
import { schedule } from '../platform/due-work';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { openCase } from '../support/cases';
import type { PaymentServices } from './services';
import { payments, type Payment } from './tables';

export const SETTLE = 'payments.settle';

/** With backoff, about eight minutes. A release is never given up. */
const CAPTURE_TRIES = 9;

type Outcome = Partial<Payment> & { state: 'captured' | 'declined' | 'releasing' | 'released' };

/** A payment with no hold on record is a top-up, or an attempt whose answer was lost: its reference finds out which. */
async function askGateway(s: PaymentServices, payment: Payment): Promise<Outcome> {
  const gateway = orNotFound(s.gateway, 'cards_not_accepted');
  const { reference, amountKurus, holdId, cardToken } = payment;
  const capturing = payment.state === 'capturing';
  const hold = holdId
    ? { id: holdId }
    : await gateway.authorize(amountKurus, s.cipher.open(orNotFound(cardToken)), reference);
  if (hold === 'declined') return { state: 'declined', failed: payment.failed || capturing };
  if (capturing) {
    await gateway.capture(hold.id, reference, payment.captureKurus);
    return { state: 'captured', holdId: hold.id };
  }
  await gateway.refund(hold.id, reference);
  return { state: 'released', holdId: hold.id, releasedAt: s.clock.now() };
}

async function record(s: PaymentServices, payment: Payment, outcome: Outcome): Promise<void> {
  await transact(s, async (tx) => {
    const job = (await findJob(tx, payment.jobId)) && (await lockJob(tx, payment.jobId));
    const [settled] = await tx.db
      .update(payments)
      .set(outcome)
      .where(and(eq(payments.reference, payment.reference), eq(payments.state, payment.state)))
      .returning();
    if (settled?.state === 'releasing') await schedule(tx, SETTLE, payment.reference);
    if (!settled || !job) return;
    const newlyFailed = settled.failed && !payment.failed;
    if (newlyFailed) await openCase(tx, job, 'payment_failed');
    const action = `payment:${newlyFailed ? 'failed' : outcome.state}` as const;
    await changeJob(tx, job, { action, author: bySystem });
  });
}

/** Keeps a payment's promise to capture or release. Runs as due work, outside any transaction. */
export async function settle(s: PaymentServices, reference: string, attempt: number): Promise<void> {
  const [payment] = await s.db.select().from(payments).where(eq(payments.reference, reference));
  if (payment?.state !== 'capturing' && payment?.state !== 'releasing') return;
  const outcome = await askGateway(s, payment).catch((error: unknown): Outcome => {
    if (payment.state === 'releasing' || attempt < CAPTURE_TRIES) throw error;
    // Nobody knows whether a capture went through, so release it: then `failed` is true either way.
    return { state: 'releasing', failed: true };
  });
  await record(s, payment, outcome);
}
