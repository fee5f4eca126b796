import type { JobAction } from '@moto/contract/job-events';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { and, eq } from 'drizzle-orm';
import { TimeoutError } from 'p-timeout';
import { bySystem, changeJob } from '../jobs/changes';
import { findJob, lockJob } from '../jobs/jobs';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { openCase, openCaseOnce } from '../support/cases';
import type { CardGateway, Hold } from './gateway';
import { findMethod } from './methods';
import { buyerOf, claimPayment, endClaim } from './provider';
import type { PaymentServices } from './services';
import { payments, SETTLE, type Payment } from './tables';

/** With backoff, about eight minutes. Then a capture is given up, and a refund goes to an agent while we keep trying. */
const TRIES = 9;

/** A refund that got no answer in time may still be on its way, and a look-up would not show it yet. */
const LATE_REFUND_MS = 5 * MINUTE;

/** What to write on the payment, and what to tell its job. */
type Outcome = Partial<Payment> & { action: JobAction & `payment:${string}` };

const notCaptured: Outcome = { state: 'releasing', failed: true, action: 'payment:failed' };

/** The part of a fare that the first hold does not cover. A card that its owner has deleted is not charged. */
async function authorizeTopUp(s: PaymentServices, gateway: CardGateway, payment: Payment): Promise<Hold | 'declined'> {
  const { customerId, kind, dropArea } = orNotFound(await findJob(s, payment.jobId));
  const card = customerId ? await findMethod(s, customerId, payment.methodId) : undefined;
  if (!card?.cardToken) return 'declined';
  const sale = { buyer: buyerOf(s, card), kind, neighbourhood: dropArea.neighbourhood, callbackUrl: null };
  const answer = await gateway.authorize(payment.amountKurus, s.cipher.open(card.cardToken), payment.reference, sale);
  if (answer === 'declined' || !('id' in answer)) return 'declined';
  return { id: answer.id, capturedKurus: 0, refundedKurus: 0, released: false };
}

async function capture(s: PaymentServices, gateway: CardGateway, payment: Payment): Promise<Outcome> {
  const { reference, captureKurus, holdId } = payment;
  const hold = (await gateway.lookUp(reference)) ?? (holdId ? undefined : await authorizeTopUp(s, gateway, payment));
  if (!hold) throw new Error('The provider does not know a hold that it gave');
  if (typeof hold === 'string') return notCaptured;
  if (hold.capturedKurus === 0) await gateway.capture(hold.id, reference, captureKurus);
  return { state: 'captured', holdId: hold.id, action: 'payment:captured' };
}

/** The reference names the total reached, so asking again for the same refund repeats it. */
async function refundUpTo(gateway: CardGateway, hold: Hold, reference: string, totalKurus: number): Promise<void> {
  if (hold.refundedKurus >= totalKurus) return;
  await gateway.refund(hold.id, `${reference.replace(/\W/g, '')}R${totalKurus}`, totalKurus - hold.refundedKurus);
}

async function refund(s: PaymentServices, gateway: CardGateway, payment: Payment): Promise<Outcome> {
  const { reference, refundKurus, captureKurus } = payment;
  const hold = await gateway.lookUp(reference);
  if (typeof hold !== 'object') throw new Error('The provider does not know a payment that it captured');
  await refundUpTo(gateway, hold, reference, refundKurus);
  const releasedAt = refundKurus === captureKurus ? s.clock.now() : null;
  return { refundedKurus: refundKurus, releasedAt, action: 'payment:refunded' };
}

/** Leaves the customer with all their money, however far the provider had got. */
async function release(gateway: CardGateway, { reference, amountKurus }: Payment): Promise<void> {
  const hold = amountKurus > 0 ? await gateway.lookUp(reference) : undefined;
  if (typeof hold !== 'object' || hold.released) return;
  if (hold.capturedKurus > 0) await refundUpTo(gateway, hold, reference, hold.capturedKurus);
  else await gateway.refund(hold.id, reference);
}

const owesRefund = (payment: Payment): boolean =>
  payment.state === 'captured' && payment.refundedKurus < payment.refundKurus;

async function askGateway(s: PaymentServices, payment: Payment): Promise<Outcome | undefined> {
  const gateway = orNotFound(s.gateway, 'cards_not_accepted');
  switch (payment.state) {
    case 'capturing':
      if (payment.captureKurus > 0) return capture(s, gateway, payment);
      // Credit has paid for all of it.
      await release(gateway, payment);
      return { state: 'captured', action: 'payment:captured' };
    case 'releasing':
      await release(gateway, payment);
      return { state: 'released', releasedAt: s.clock.now(), action: 'payment:released' };
    case 'released':
      // A challenge may have been passed after we gave up on it.
      await release(gateway, payment);
      return undefined;
    default:
      return owesRefund(payment) ? refund(s, gateway, payment) : undefined;
  }
}

async function record(s: PaymentServices, payment: Payment, { action, ...fields }: Outcome): Promise<void> {
  await transact(s, async (tx) => {
    const job = (await findJob(tx, payment.jobId)) && (await lockJob(tx, payment.jobId));
    const [settled] = await tx.db
      .update(payments)
      .set({ ...fields, busyUntil: null })
      .where(and(eq(payments.reference, payment.reference), eq(payments.state, payment.state)))
      .returning();
    if (!settled) return;
    if (settled.state === 'releasing' || owesRefund(settled)) await schedule(tx, SETTLE, payment.reference);
    if (!job) return;
    if (action === 'payment:failed') await openCase(tx, job, 'payment_failed');
    await changeJob(tx, job, { action, author: bySystem });
  });
}

/** Keeps a payment's promise to capture, refund or release. Runs as due work, outside any transaction. */
export async function settle(s: PaymentServices, reference: string, attempt: number): Promise<void> {
  const payment = await claimPayment(s, reference);
  if (!payment) {
    const isBusy = (await s.db.$count(payments, eq(payments.reference, reference))) > 0;
    if (isBusy) await schedule(s, SETTLE, reference, after(s.clock.now(), SECOND));
    return;
  }
  const outcome = await askGateway(s, payment).catch(async (error: unknown) => {
    // Nobody knows whether the capture went through, so it is released: then `failed` is true either way.
    if (payment.state === 'capturing' && attempt >= TRIES) return notCaptured;
    const refundHung = owesRefund(payment) && error instanceof TimeoutError;
    await endClaim(s, payment, refundHung ? after(s.clock.now(), LATE_REFUND_MS) : null);
    if (refundHung || (owesRefund(payment) && attempt === TRIES)) {
      await openCaseOnce(s, orNotFound(await findJob(s, payment.jobId)), 'refund_delayed');
    }
    throw error;
  });
  await (outcome ? record(s, payment, outcome) : endClaim(s, payment));
}
