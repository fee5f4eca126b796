import { z } from 'zod';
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
