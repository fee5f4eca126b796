import { z } from 'zod';
import { instant, kurus, text } from './common';
import { limits } from './limits';

/** Some of an order's line, which `index` finds in its `items`. Without `qty`, all of it that is not yet refunded. */
export const chosenLine = z.object({
  index: z.int().min(0).max(limits.basketLines),
  qty: z.int().min(1).max(limits.lineQuantity).optional(),
});
export type ChosenLine = z.infer<typeof chosenLine>;

export const refundedLine = z.object({ index: z.int(), name: z.string(), qty: z.int(), unitPriceKurus: z.int() });
export type RefundedLine = z.infer<typeof refundedLine>;

export const lineFault = z.enum(['missing', 'wrong']);
export type LineFault = z.infer<typeof lineFault>;

export const reportedLine = refundedLine.extend({ fault: lineFault });
export type ReportedLine = z.infer<typeof reportedLine>;

export const complaint = z.object({
  lines: z
    .array(chosenLine.extend({ fault: lineFault }))
    .min(1)
    .max(limits.basketLines),
  text: text(limits.ticketMessageLength).default(''),
});
export type Complaint = z.infer<typeof complaint>;

/** With neither an amount nor lines, all that is left is refunded. */
export const refundInput = z.object({
  amountKurus: kurus.min(1).optional(),
  lines: z.array(chosenLine).min(1).max(limits.basketLines).optional(),
  borneBy: z.enum(['operator', 'restaurant']).default('operator'),
  /** What the agent saw as refunded so far. If another agent has refunded since, the request is refused. */
  refundedKurus: kurus.optional(),
});
export type RefundInput = z.infer<typeof refundInput>;

const refundBase = z.object({ at: instant, lines: z.array(refundedLine) });

/** What does not go to the card becomes credit. */
export const customerRefund = refundBase.extend({
  amountKurus: z.int(),
  toCardKurus: z.int(),
  /** The card provider has yet to confirm it. */
  pending: z.boolean(),
  /** The credit was paid back as money. */
  paidBack: z.boolean(),
});
export type CustomerRefund = z.infer<typeof customerRefund>;

/** `restaurantKurus` is what comes off the restaurant's takings. */
export const restaurantRefund = refundBase.extend({ restaurantKurus: z.int() });

export const deskRefund = customerRefund.extend(restaurantRefund.shape);
export type DeskRefund = z.infer<typeof deskRefund>;
