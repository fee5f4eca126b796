import { z } from 'zod';
import { id, note } from './common';
import { limits } from './limits';

export const basketLine = z.object({
  menuItemId: id,
  qty: z.int().min(1).max(limits.lineQuantity),
  optionIds: z.array(id).max(50).default([]),
  note: note.default(''),
});
export type BasketLine = z.infer<typeof basketLine>;

/** A line as it was priced. `unitPriceKurus` includes its options. */
export const pricedLine = z.object({
  menuItemId: id,
  nameSnapshot: z.string(),
  /** Two dishes or options may share a name. Orders from before 0.4.0 have neither `section` nor `group`. */
  section: z.string().optional(),
  unitPriceKurus: z.int(),
  qty: z.int(),
  options: z.array(z.object({ id, name: z.string(), group: z.string().optional() })),
  note: z.string(),
});
export type PricedLine = z.infer<typeof pricedLine>;

export const totals = z.object({ subtotalKurus: z.int(), deliveryFeeKurus: z.int(), totalKurus: z.int() });
export type Totals = z.infer<typeof totals>;

export const droppedLine = z.object({
  index: z.int(),
  menuItemId: id,
  reason: z.enum(['not_on_menu', 'sold_out', 'options_changed']),
});
export type DroppedLine = z.infer<typeof droppedLine>;

export const pricedBasket = totals.extend({ items: z.array(pricedLine), dropped: z.array(droppedLine) });
export type PricedBasket = z.infer<typeof pricedBasket>;
