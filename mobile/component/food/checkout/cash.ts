import type { Wishes } from '@moto/contract/orders';
import type { PaymentKind } from '@moto/contract/payments';

/** A wish that the payment method or the total rules out is kept in the basket, and left out of the order. */
export function wishesThatApply(wishes: Wishes, kind: PaymentKind | undefined, totalKurus: number): Wishes {
  const covers = kind === 'cash' && (wishes.payingWithKurus ?? 0) >= totalKurus;
  return {
    ...wishes,
    leaveAtDoor: wishes.leaveAtDoor && kind === 'card',
    payingWithKurus: covers ? wishes.payingWithKurus : null,
  };
}
