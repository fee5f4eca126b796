import { MINUTE } from '@moto/contract/policy';
import { and, eq, lt, sql } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { pick, prepared, type Slots } from '../platform/database/prepared';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { askProvider } from './provider';
import type { PaymentServices } from './services';
import { SETTLE } from './settlement';
import { payments, type Method, type Payment, type PaymentState } from './tables';

/** Far longer than a request lives. */
const ORPHANED_AFTER_MS = 2 * MINUTE;

interface Charge {
  jobId: string;
  method: Method;
  amountKurus: number;
}

type NewPayment = Pick<
  Payment,
  'jobId' | 'methodId' | 'kind' | 'last4' | 'cardToken' | 'state' | 'amountKurus' | 'createdAt'
>;

/** A repeat gives the first attempt's row, which the empty update makes it return. */
const insertPayment = prepared((db, $: Slots<NewPayment>) =>
  db
    .insert(payments)
    .values({
      ...pick($, 'jobId', 'methodId', 'kind', 'last4', 'cardToken', 'state', 'amountKurus', 'createdAt'),
      reference: $.jobId,
    })
    .onConflictDoUpdate({ target: [payments.jobId, payments.part], set: { part: 0 } })
    .returning(),
);

/** Gives no row when the attempt has already been claimed by its job or by the sweep. */
const closeAttempt = prepared((db, $: Slots<Pick<Payment, 'reference' | 'state' | 'holdId'>>) =>
  db
    .update(payments)
    .set({ state: sql`${$.state}`, holdId: sql`${$.holdId}` })
    .where(and(eq(payments.reference, $.reference), eq(payments.state, 'attempted')))
    .returning(),
);

async function recordPayment(s: Platform, { method, ...charge }: Charge, state: PaymentState): Promise<Payment> {
  const { id: methodId, kind, last4, cardToken } = method;
  return onlyRow(
    await insertPayment(s, { methodId, kind, last4, cardToken, state, createdAt: s.clock.now(), ...charge }),
  );
}

/** The attempt is on record before the gateway is asked, so no crash can leave a hold that we do not know of. */
async function placeHold(s: PaymentServices, charge: Charge): Promise<string> {
  if (!s.gateway) throw new Problem('cards_not_accepted');
  const attempt = await recordPayment(s, charge, 'attempted');
  if (attempt.state === 'declined') throw new Problem('card_declined');
  if (attempt.state !== 'attempted' || attempt.amountKurus !== charge.amountKurus) throw new Problem('payment_expired');
  const token = s.cipher.open(orNotFound(attempt.cardToken));
  const hold = await askProvider(s, (gateway) => gateway.authorize(attempt.amountKurus, token, attempt.reference));
  if (hold !== 'declined') return hold.id;
  await closeAttempt(s, { reference: attempt.reference, state: 'declined', holdId: null });
  throw new Problem('card_declined');
}

/**
 * Secures the money, then runs `createJob` in the transaction that claims it. The gateway is called outside that
 * transaction. If it fails, the attempt stays open, and `releaseOrphanedHolds` gives the hold back.
 */
export async function withPayment<Services extends PaymentServices, Result>(
  s: Services,
  charge: Charge,
  createJob: (tx: Services, payment: Payment) => Promise<Result>,
): Promise<Result> {
  if (charge.method.kind === 'cash') {
    return transact(s, async (tx) => {
      if ((await lockUser(tx, charge.method.userId)).cashBarred) throw new Problem('cash_not_allowed');
      return createJob(tx, await recordPayment(tx, charge, 'due'));
    });
  }
  const holdId = await placeHold(s, charge);
  return transact(s, async (tx) => {
    const [held] = await closeAttempt(tx, { reference: charge.jobId, state: 'held', holdId });
    return createJob(tx, orNotFound(held, 'payment_expired'));
  });
}

export async function releaseOrphanedHolds(s: Platform): Promise<void> {
  await transact(s, async (tx) => {
    const orphans = await tx.db
      .update(payments)
      .set({ state: 'releasing' })
      .where(and(eq(payments.state, 'attempted'), lt(payments.createdAt, after(tx.clock.now(), -ORPHANED_AFTER_MS))))
      .returning({ reference: payments.reference });
    for (const { reference } of orphans) await schedule(tx, SETTLE, reference);
  });
}
