import { limits } from '@moto/contract/limits';
import type { Checkout } from '@moto/contract/orders';
import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { jobs } from '../jobs/tables';
import { lookUp } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';

export function enforceNotesLimit({ items, note }: Checkout): void {
  const length = items.reduce((sum, line) => sum + line.note.length, note.length);
  if (length > limits.basketNotesLength) throw new Problem('notes_too_long');
}

const unfinishedOrdersOf = lookUp(
  jobs.customerId,
  (db, isCustomer) =>
    db
      .select({ customerId: jobs.customerId })
      .from(jobs)
      .where(and(isCustomer, eq(jobs.kind, 'order'), isNull(jobs.endedAt))),
  (row) => row.customerId,
);

/** This count takes no lock. It is for refusing an order before the card is touched. */
export async function countUnfinishedOrders(s: Platform, customerId: string): Promise<number> {
  return (await unfinishedOrdersOf(s, customerId)).length;
}

/** This count waits for the customer's other checkouts, so no two can slip under the limit together. */
export function lockedUnfinishedOrderCount(customerId: Placeholder): SQL<number> {
  return sql`lock_and_count_unfinished_orders(${customerId})`;
}

/** `count` includes the order that is being placed. */
export function enforceOrderLimit(count: number): void {
  if (count > limits.unfinishedOrders) throw new Problem('too_many_orders');
}
