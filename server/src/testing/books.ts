import { expect } from 'vitest';
import { jobs } from '../jobs/tables';
import { ledgerAccounts, ledgerDays, ledgerPostings } from '../ledger/tables';
import { orders } from '../orders/tables';
import { sandboxHolds } from '../payments/sandbox/tables';
import { payments, refunds } from '../payments/tables';
import type { Platform } from '../platform/platform';

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

export function totalsBy(pairs: [key: unknown, amount: number][]) {
  const totals: Record<string, number> = {};
  for (const [key, amount] of pairs) totals[String(key)] = (totals[String(key)] ?? 0) + amount;
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

/** What the service owes each restaurant, driver and customer, from the rules and the jobs, with none of the ledger's code. */
async function owedByTheRules({ db }: Platform) {
  const allOrders = await db.select().from(orders);
  const allPayments = await db.select().from(payments);
  const allRefunds = await db.select().from(refunds);
  return (await db.select().from(jobs)).flatMap((job): [string, number][] => {
    const order = allOrders.find(({ id }) => id === job.id);
    const paid = allPayments.filter(({ jobId }) => jobId === job.id);
    const refunded = allRefunds.filter(({ jobId }) => jobId === job.id);
    const [restaurant, driver, customer] = [
      `restaurant ${job.restaurantId}`,
      `driver ${job.driverId}`,
      `credit ${job.customerId}`,
    ];
    const setAside = sum(paid.map(({ creditKurus }) => creditKurus));
    if (!job.endedAt) return [[customer, -setAside]];
    if (!job.completed) {
      if (!order?.foodDueAt) return [];
      const cooked = order.readyAt || job.startedAt || order.foodDueAt <= job.endedAt;
      const notTheKitchen = ['no_courier', 'agent', order.courierLate && 'customer'].includes(order.endReason!);
      return [
        [restaurant, cooked && notTheKitchen ? order.subtotalKurus : 0],
        [driver, job.unreachableAt ? job.earningsKurus : 0],
      ];
    }
    const credit = Math.min(setAside, job.amountKurus);
    const cash = job.amountKurus - credit;
    const couldBeShown = job.cashTakenKurus !== null && job.cashTakenKurus <= paid[0]!.amountKurus;
    const taken = couldBeShown ? Math.max(cash, job.cashTakenKurus!) : cash;
    const food = (order?.subtotalKurus ?? 0) - sum(refunded.map(({ restaurantKurus }) => restaurantKurus));
    const commission =
      order && !paid.some(({ failed }) => failed) ? Math.round((food * order.commissionPercent) / 100) : 0;
    const lost = paid[0]!.state === 'unpaid' ? Math.min(cash, order ? job.tipKurus : job.earningsKurus) : 0;
    return [
      [restaurant, food - commission],
      [driver, job.earningsKurus + job.tipKurus - lost],
      [paid[0]!.kind === 'terminal' ? 'terminals' : driver, paid[0]!.state === 'collected' ? -taken : 0],
      [customer, sum(refunded.map((each) => (each.paidBack ? 0 : each.amountKurus - each.toCardKurus))) - credit],
    ];
  });
}

interface Outside {
  /** What the test recorded for `driver ID` or `restaurant ID`: a hand-in is positive, and a payout negative. */
  transfers?: [string, number][];
  /** What the card provider says it has kept, where that is not the sandbox. */
  providerKurus?: number;
}

/** Call it once no payment is on its way. */
export async function expectBooksToBalance(s: Platform, { transfers = [], providerKurus }: Outside = {}) {
  const postings = await s.db.select().from(ledgerPostings);
  const accounts = await s.db.select().from(ledgerAccounts);
  const days = await s.db.select().from(ledgerDays);
  expect(totalsBy(postings.map((each) => [each.entry, each.amountKurus])), 'entries that do not sum to zero').toEqual(
    {},
  );
  const balances = totalsBy(accounts.map((each) => [each.id, each.balanceKurus]));
  for (const rows of [postings, days])
    expect(totalsBy(rows.map((each) => [each.accountId, each.amountKurus]))).toEqual(balances);

  const holds = await s.db.select().from(sandboxHolds);
  expect(
    sum(accounts.filter(({ kind }) => kind === 'provider').map((each) => each.balanceKurus)),
    "the provider's account",
  ).toBe(providerKurus ?? sum(holds.map((hold) => (hold.capturedKurus ?? 0) - sum(Object.values(hold.refunds)))));
  const owned = accounts.filter(({ kind }) => ['restaurant', 'driver', 'credit'].includes(kind));
  const isTill = (id: string) => accounts.some((each) => each.id === id && each.kind === 'till');
  const fromTerminals = postings.filter(({ accountId, line }) => line === 'terminal_payment' && isTill(accountId));
  expect({
    ...totalsBy(owned.map((each) => [`${each.kind} ${each.ownerId}`, -each.balanceKurus])),
    ...totalsBy(fromTerminals.map((each) => ['terminals', -each.amountKurus])),
  }).toEqual(totalsBy([...(await owedByTheRules(s)), ...transfers]));
  expect(
    owned.filter(({ kind, balanceKurus }) => kind === 'credit' && balanceKurus > 0),
    'overdrawn credit',
  ).toEqual([]);
}
