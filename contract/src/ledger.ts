import { z } from 'zod';

/** `credit` is a customer's, `provider` the card provider's, and `till` the operator's own cash and bank. */
export const accountKind = z.enum(['restaurant', 'driver', 'credit', 'provider', 'operator', 'till']);
export type AccountKind = z.infer<typeof accountKind>;

/** What a posting is for. A statement lists its lines in this order. */
export const ledgerLine = z.enum([
  'order_sales',
  'ride_sales',
  'food',
  'cancelled_food',
  'commission',
  'courier_pay',
  'fares',
  'fare_share',
  'refund',
  'commission_returned',
  'unpaid',
  'pending',
  'cash',
  'card_payment',
  'card_refund',
  'credit_given',
  'credit_spent',
  'paid_back',
  'hand_in',
  'payout',
  'settled_before',
]);
export type LedgerLine = z.infer<typeof ledgerLine>;
