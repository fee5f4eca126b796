import type { Wishes } from '@moto/contract/orders';
import type { PaymentKind } from '@moto/contract/payments';

const BANKNOTES_KURUS = [5000, 10_000, 20_000];

/** The round sums that someone might hand over for this total, and get change from. */
export function sumsToPayWith(totalKurus: number): number[] {
  const sums = BANKNOTES_KURUS.map((note) => Math.ceil(totalKurus / note) * note);
  return [...new Set(sums)].filter((sum) => sum > totalKurus);
}

/** A wish that the payment method or the total rules out is kept in the basket, and left out of the order. */
export function wishesThatApply(wishes: Wishes, kind: PaymentKind | undefined, totalKurus: number): Wishes {
  const covers = kind === 'cash' && (wishes.payingWithKurus ?? 0) >= totalKurus;
  return {
    ...wishes,
    leaveAtDoor: wishes.leaveAtDoor && kind === 'card',
    payingWithKurus: covers ? wishes.payingWithKurus : null,
  };
}
