import type { BasketLine, DroppedLine, PricedBasket, PricedLine, Totals } from './basket';
import { policy } from './policy';
import type { MenuItem } from './restaurants';

type Priceable = Pick<MenuItem, 'id' | 'name' | 'priceKurus' | 'available' | 'optionGroups'>;

/** `highestFeeKurus` keeps the fee from rising when the kitchen removes a line. */
export function totalsOf(
  lines: readonly Pick<PricedLine, 'unitPriceKurus' | 'qty'>[],
  highestFeeKurus: number = policy.orders.deliveryFeeKurus,
): Totals {
  const subtotalKurus = lines.reduce((sum, line) => sum + line.unitPriceKurus * line.qty, 0);
  const deliveryFeeKurus = subtotalKurus >= policy.orders.freeDeliveryFromKurus ? 0 : highestFeeKurus;
  return { subtotalKurus, deliveryFeeKurus, totalKurus: subtotalKurus + deliveryFeeKurus };
}

export function priceLine(item: Priceable | undefined, line: BasketLine): PricedLine | DroppedLine['reason'] {
  if (!item) return 'not_on_menu';
  if (!item.available) return 'sold_out';
  const groups = item.optionGroups.map((group) => ({
    ...group,
    chosen: group.options.filter((option) => line.optionIds.includes(option.id)),
  }));
  const chosen = groups.flatMap((group) => group.chosen);
  const fits = groups.every((group) => group.chosen.length >= group.min && group.chosen.length <= group.max);
  if (!fits || chosen.length !== line.optionIds.length) return 'options_changed';
  return {
    menuItemId: item.id,
    nameSnapshot: item.name,
    unitPriceKurus: chosen.reduce((sum, option) => sum + option.priceKurus, item.priceKurus),
    qty: line.qty,
    options: chosen.map(({ id, name }) => ({ id, name })),
    note: line.note,
  };
}

/** Prices lines against today's menu. The basket, "order again" and the server's checkout all use this. */
export function priceBasket(menu: readonly Priceable[], lines: readonly BasketLine[]): PricedBasket {
  const itemsById = new Map(menu.map((item) => [item.id, item]));
  const items: PricedLine[] = [];
  const dropped: DroppedLine[] = [];
  lines.forEach((line, index) => {
    const priced = priceLine(itemsById.get(line.menuItemId), line);
    if (typeof priced === 'string') dropped.push({ index, menuItemId: line.menuItemId, reason: priced });
    else items.push(priced);
  });
  return { items, dropped, ...totalsOf(items) };
}
