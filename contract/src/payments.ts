import { z } from 'zod';
import { byId, id, instant, listOf, nothing, text } from './common';
import { customerRefund } from './refunds';
import { signedIn, type RouteTable } from './route';

/** `terminal` is a card at the door. Like cash, it is `cash_due` until the driver confirms it. */
export const paymentKind = z.enum(['cash', 'card', 'terminal']);
export type PaymentKind = z.infer<typeof paymentKind>;

export const paymentStatus = z.enum(['pending', 'paid', 'failed', 'cash_due']);
export type PaymentStatus = z.infer<typeof paymentStatus>;

export const paymentMethod = z.object({ id, kind: paymentKind, last4: z.string().nullable(), isDefault: z.boolean() });
export type PaymentMethod = z.infer<typeof paymentMethod>;

/** What a receipt says about the money. `releasedAt` is when a hold was released or a charge refunded whole. */
export const receiptPayment = z.object({
  paymentMethodId: id,
  paymentStatus,
  payment: z.object({ kind: paymentKind, last4: z.string().nullable(), releasedAt: instant.nullable() }),
  /** The part of the price that credit paid. The card or cash pays the rest. */
  creditKurus: z.int(),
  refundedKurus: z.int(),
  refunds: z.array(customerRefund),
});
export type ReceiptPayment = z.infer<typeof receiptPayment>;

export const paymentRoutes = {
  'GET /me/credit': {
    summary: 'My credit from refunds, which pays toward my next orders and rides',
    roles: signedIn,
    response: z.object({ creditKurus: z.int() }),
  },
  'GET /payment-methods': {
    summary: 'My payment methods; cash is always among them',
    roles: signedIn,
    response: listOf(paymentMethod).extend({ cardsAccepted: z.boolean() }),
  },
  'POST /payment-methods/card-form': {
    summary: "The address of the gateway's card form, which ends by opening `returnUrl` with `?cardToken=`",
    roles: signedIn,
    body: z.object({ returnUrl: z.url().max(500), language: z.enum(['tr', 'en']).default('tr') }),
    response: z.object({ url: z.string() }),
  },
  'POST /payment-methods': {
    summary: "Save the card that the gateway's form gave a token for",
    roles: signedIn,
    body: z.object({ cardToken: text(200).min(1) }),
    response: paymentMethod,
    creates: true,
  },
  'POST /payment-methods/:id/default': {
    summary: 'Make it my default',
    roles: signedIn,
    params: byId,
    response: nothing,
  },
  'DELETE /payment-methods/:id': { summary: 'Delete a card', roles: signedIn, params: byId, response: nothing },
} as const satisfies RouteTable;

export const paymentProblems = {
  card_declined: 402,
  card_challenge: 402,
  card_unknown: 422,
  cards_not_accepted: 409,
  terminal_not_accepted: 409,
  no_terminal_nearby: 409,
  too_many_cards: 409,
  cash_not_allowed: 409,
  account_suspended: 409,
  service_paused: 409,
  cash_order_too_large: 422,
  credit_changed: 409,
  refund_too_large: 422,
  refunded_meanwhile: 409,
  payment_expired: 409,
  payment_unavailable: 502,
} as const;
