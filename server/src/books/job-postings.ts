import type { LedgerLine } from '@moto/contract/ledger';
import { percentOf } from '@moto/contract/percent';
import type { JobListener } from '../jobs/services';
import type { Job } from '../jobs/tables';
import { accountOf, serviceAccount, type AccountRef } from '../ledger/accounts';
import { post, postedBy, reversed } from '../ledger/post';
import { orderById } from '../orders/steps';
import type { Order } from '../orders/tables';
import { creditUsed, earnedKurus, earnedTipKurus, totalOf } from '../payments/amounts';
import { paymentsOfJob, refundsOfJob } from '../payments/views';
import type { Payment, Refund } from '../payments/tables';

type Part = [kind: AccountRef['kind'], line: LedgerLine, amountKurus: number];

/** The operator owes this much more to a restaurant or driver. A negative amount is a deduction. */
function owed(kind: 'restaurant' | 'driver', line: LedgerLine, kurus: number): Part[] {
  return [
    ['operator', line, kurus],
    [kind, line, -kurus],
  ];
}

/** The kitchen is paid for food that it cooked in good faith, unless the cancellation was its own doing. */
function cookedInVain(job: Job, { endReason, courierLate, readyAt, foodDueAt }: Order): boolean {
  const serviceFailed =
    endReason === 'no_courier' || endReason === 'agent' || (endReason === 'customer' && courierLate);
  const cookedAt = job.startedAt ?? readyAt ?? foodDueAt;
  return serviceFailed && cookedAt !== null && job.endedAt !== null && cookedAt <= job.endedAt;
}

/** Commission is taken only on food that was paid for, so it goes back with a refund or a failed payment. */
function restaurantParts(job: Job, order: Order, payments: Payment[], refunds: Refund[]): Part[] {
  const { subtotalKurus, commissionPercent } = order;
  if (!job.completed) return cookedInVain(job, order) ? owed('restaurant', 'cancelled_food', subtotalKurus) : [];
  const refundedKurus = totalOf(refunds, 'restaurantKurus');
  const paidForKurus = payments.some(({ failed }) => failed) ? 0 : subtotalKurus - refundedKurus;
  const commissionKurus = percentOf(subtotalKurus, commissionPercent);
  return [
    ...owed('restaurant', 'food', subtotalKurus),
    ...owed('restaurant', 'commission', -commissionKurus),
    ...owed('restaurant', 'refund', -refundedKurus),
    ...owed('restaurant', 'commission_returned', commissionKurus - percentOf(paidForKurus, commissionPercent)),
  ];
}

/** Refunds are left out on purpose: a driver's statement must tell them nothing of complaints. */
function driverParts(job: Job, payments: Payment[]): Part[] {
  const earned = earnedKurus(job, payments);
  const tip = earnedTipKurus(job, payments);
  if (job.kind === 'order') return [...owed('driver', 'courier_pay', earned - tip), ...owed('driver', 'tips', tip)];
  if (!job.completed) return [];
  return [
    ...owed('driver', 'fares', job.amountKurus),
    ...owed('driver', 'fare_share', job.earningsKurus - job.amountKurus),
    ...owed('driver', 'unpaid', earned - job.earningsKurus),
  ];
}

/** The sale, who holds its money, and what has gone back. What has not arrived, or not yet left, is the operator's. */
function customerParts(job: Job, payments: Payment[], refunds: Refund[]): Part[] {
  if (!job.completed) return [];
  const takenIn = (state: Payment['state']): number =>
    totalOf(
      payments.filter((payment) => payment.state === state),
      'captureKurus',
    );
  const [card, cash, credit] = [takenIn('captured'), takenIn('collected'), creditUsed(job, payments)];
  // What was overpaid at the door is refunded, so it counts as sold too and leaves the operator's income alone.
  const sold = Math.max(job.amountKurus, cash + credit);
  // A refund that was promised before its capture failed gives nothing back, since nothing was taken.
  const failures = payments.filter(({ failed }) => failed);
  const lapsed = totalOf(failures, 'refundKurus');
  const [refunded, toCard] = [totalOf(refunds, 'amountKurus') - lapsed, totalOf(refunds, 'toCardKurus') - lapsed];
  const backOnCard = totalOf(payments, 'refundedKurus');
  const paidBack = refunds.reduce((sum, each) => sum + (each.paidBack ? each.amountKurus - each.toCardKurus : 0), 0);
  return [
    ['operator', `${job.kind}_sales`, -sold],
    ['provider', 'card_payment', card],
    // A terminal pays into the operator's bank, so its driver holds nothing.
    payments[0]?.kind === 'terminal' ? ['till', 'terminal_payment', cash] : ['driver', 'cash', cash],
    ['credit', 'credit_spent', credit],
    ['operator', failures.length > 0 ? 'unpaid' : 'pending', sold - card - cash - credit],

    ['operator', 'refund', refunded],
    ['provider', 'card_refund', -backOnCard],
    ['operator', 'pending', backOnCard - toCard],
    ['credit', 'credit_given', toCard - refunded],

    ['credit', 'paid_back', paidBack],
    ['till', 'paid_back', -paidBack],
  ];
}

/**
 * Works out what the books should say of an ended job, and posts the difference from what they do say. So a capture, a
 * refund, an approved fare and corrected cash are all booked here, and booking the same state twice adds nothing.
 */
export const followJobWithBooks: JobListener = async (tx, job, before) => {
  if (!job.endedAt || (before.endedAt && !job.completed)) return;
  const order = job.kind === 'order' ? await orderById(tx, job.id) : undefined;
  const payments = await paymentsOfJob(tx, job.id);
  const refunds = before.endedAt ? await refundsOfJob(tx, job.id) : [];
  const posted = await postedBy(tx, 'jobId', job.id);

  const accounts: Record<AccountRef['kind'], AccountRef> = {
    restaurant: accountOf('restaurant', order?.restaurantId ?? null),
    driver: accountOf('driver', job.driverId),
    credit: accountOf('credit', job.customerId),
    operator: serviceAccount('operator', job.id),
    provider: serviceAccount('provider', job.id),
    till: serviceAccount('till', job.id),
  };
  // The job no longer names someone who has deleted their account, but its earlier postings still find that account.
  for (const { account } of posted) accounts[account.kind] = account;

  const parts = [
    ...(order ? restaurantParts(job, order, payments, refunds) : []),
    ...driverParts(job, payments),
    ...customerParts(job, payments, refunds),
  ];
  const wanted = parts.map(([kind, line, amountKurus]) => ({ account: accounts[kind], line, amountKurus }));
  // A job from before the ledger began was settled outside it, and stays settled.
  const derived = posted.filter(({ line }) => line !== 'settled_before');
  await post(tx, { jobId: job.id }, [...wanted, ...reversed(derived)]);
};
