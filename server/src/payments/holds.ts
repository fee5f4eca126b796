import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@moto/contract/policy';
import { and, eq, getTableColumns, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { pick, prepared, type Slots } from '../platform/database/prepared';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { challengeProblem, RETURN_PATH, startChallenge } from './challenges';
import { spendCredit } from './credit';
import type { Sale } from './gateway';
import type { OwnedMethod } from './methods';
import { askProvider, buyerOf, CLAIMED_FOR_MS, claimPayment, endClaim, referenceOf, type Visit } from './provider';
import type { PaymentServices } from './services';
import { payments, SETTLE, type Payment } from './tables';

/** Far longer than a request lives. A customer whose bank sends them a code needs longer still. */
const ORPHANED_AFTER_MS = 2 * MINUTE;
const CHALLENGE_LASTS_MS = 10 * MINUTE;

/** How long a second tap waits for the provider's answer to the first. */
const SECOND_TAP = { waitsMs: 8 * SECOND, looksEveryMs: 100 };

export interface Charge extends Pick<Sale, 'kind' | 'neighbourhood'> {
  jobId: string;
  method: OwnedMethod;
  priceKurus: number;
  /** The part of the price that the customer's credit pays. */
  creditKurus: number;
  visit: Visit | undefined;
}

const givenAtFirst = [
  'reference',
  'jobId',
  'methodId',
  'kind',
  'last4',
  'state',
  'amountKurus',
  'creditKurus',
  'createdAt',
  'busyUntil',
] as const;

/** A repeat gives the first attempt's row, which the empty update makes it return. Only a new row has no `xmax`. */
const insertPayment = prepared((db, $: Slots<Pick<Payment, (typeof givenAtFirst)[number]>>) =>
  db
    .insert(payments)
    .values(pick($, ...givenAtFirst))
    .onConflictDoUpdate({ target: [payments.jobId, payments.part], set: { part: 0 } })
    .returning({ ...getTableColumns(payments), isNew: sql<boolean>`xmax = 0` }),
);

/** Gives no row when the attempt has already been closed by its job or by the sweep. */
const closeAttempt = prepared((db, $: Slots<Pick<Payment, 'reference' | 'state' | 'holdId'>>) =>
  db
    .update(payments)
    .set({ state: sql`${$.state}`, holdId: sql`${$.holdId}`, challenge: null, busyUntil: null })
    .where(and(eq(payments.reference, $.reference), eq(payments.state, 'attempted')))
    .returning({ reference: payments.reference }),
);

type Attempt = Payment & { isNew: boolean };

/** A card's payment starts out claimed, which saves the checkout a round trip. */
async function recordPayment(s: Platform, { jobId, method, priceKurus, creditKurus }: Charge): Promise<Attempt> {
  const { id: methodId, kind, last4 } = method;
  const createdAt = s.clock.now();
  return onlyRow(
    await insertPayment(s, {
      reference: referenceOf(jobId),
      jobId,
      methodId,
      kind,
      last4,
      state: kind === 'card' ? 'attempted' : 'due',
      amountKurus: priceKurus - creditKurus,
      creditKurus,
      createdAt,
      busyUntil: after(createdAt, CLAIMED_FOR_MS),
    }),
  );
}

/** The attempt is on record before the gateway is asked, so no crash can leave a hold that we do not know of. */
async function claimAttempt(s: Platform, charge: Charge): Promise<Attempt> {
  for (let waitedMs = 0; waitedMs < SECOND_TAP.waitsMs; waitedMs += SECOND_TAP.looksEveryMs) {
    const attempt = await recordPayment(s, charge);
    const sameSums =
      attempt.creditKurus === charge.creditKurus && attempt.amountKurus + attempt.creditKurus === charge.priceKurus;
    if (attempt.state === 'declined') throw new Problem('card_declined');
    if (attempt.state !== 'attempted' || !sameSums) throw new Problem('payment_expired');
    const claimed = attempt.isNew ? attempt : await claimPayment(s, attempt.reference);
    if (claimed) return { ...claimed, isNew: attempt.isNew };
    await sleep(SECOND_TAP.looksEveryMs);
  }
  throw new Problem('payment_unavailable');
}

/** Returns the hold's id. A repeated attempt is looked up, and authorised only if the provider never got it. */
async function placeHold(s: PaymentServices, attempt: Attempt, charge: Charge): Promise<string> {
  const { reference, amountKurus } = attempt;
  const { method, visit, kind, neighbourhood } = charge;
  const answer = await askProvider(s, async (gateway) => {
    const earlier = attempt.isNew ? undefined : await gateway.lookUp(reference);
    if (earlier ?? attempt.challenge) return earlier ?? 'pending';
    const callbackUrl = visit ? `${visit.origin}${RETURN_PATH}/${reference}` : null;
    const sale = { buyer: buyerOf(s, method, visit), kind, neighbourhood, callbackUrl };
    return gateway.authorize(amountKurus, s.cipher.open(orNotFound(method.cardToken)), reference, sale);
  });
  if (answer === 'declined') {
    await closeAttempt(s, { reference, state: 'declined', holdId: null });
    throw new Problem('card_declined');
  }
  // A challenge whose page never reached us cannot be answered, so the customer starts again.
  if (answer === 'pending') throw attempt.challenge ? challengeProblem(reference) : new Problem('payment_expired');
  if ('id' in answer) return answer.id;
  await startChallenge(s, reference, answer.challengeHtml);
  throw challengeProblem(reference);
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
  const { userId, kind, sanctions, servicePaused } = charge.method;
  if (servicePaused) throw new Problem('service_paused');
  if (sanctions.includes('ordering')) throw new Problem('account_suspended');
  // Nothing secures a card at the door, so whatever limits cash limits it too.
  if (kind !== 'card' && sanctions.includes('cash')) throw new Problem('cash_not_allowed');

  async function createPaidJob(tx: Services, payment: Payment): Promise<Result> {
    const result = await createJob(tx, payment);
    await spendCredit(tx, userId, payment);
    return result;
  }

  if (kind !== 'card') {
    return transact(s, async (tx) => {
      if ((await lockUser(tx, userId)).cashBarred) throw new Problem('cash_not_allowed');
      return createPaidJob(tx, await recordPayment(tx, charge));
    });
  }
  if (!s.gateway) throw new Problem('cards_not_accepted');
  const attempt = await claimAttempt(s, charge);
  try {
    const holdId = attempt.amountKurus > 0 ? await placeHold(s, attempt, charge) : null;
    const held: Payment = { ...attempt, state: 'held', holdId, challenge: null, busyUntil: null };
    return await transact(s, async (tx) => {
      // The two share a round trip. If the sweep has closed the attempt, the job is rolled back.
      const [closed, result] = await Promise.all([closeAttempt(tx, held), createPaidJob(tx, held)]);
      if (closed.length === 0) throw new Problem('payment_expired');
      return result;
    });
  } catch (error) {
    await endClaim(s, attempt);
    throw error;
  }
}

export async function releaseOrphanedHolds(s: Platform): Promise<void> {
  const olderThan = (ms: number): SQL => lt(payments.createdAt, after(s.clock.now(), -ms));
  const givenUp = and(olderThan(ORPHANED_AFTER_MS), or(isNull(payments.challenge), olderThan(CHALLENGE_LASTS_MS)));
  await transact(s, async (tx) => {
    const orphans = await tx.db
      .update(payments)
      .set({ state: 'releasing' })
      .where(and(eq(payments.state, 'attempted'), givenUp))
      .returning({ reference: payments.reference });
    for (const { reference } of orphans) await schedule(tx, SETTLE, reference);
  });
}
