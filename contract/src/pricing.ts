import type { BasketLine, DroppedLine, PricedBasket, PricedLine, Totals } from './basket';
import type { OrderLine } from './orders';
import type { RefundedLine } from './refunds';
import type { MenuItem } from './restaurants';
import type { Tariff } from './tariff';

type Priceable = Pick<MenuItem, 'id' | 'section' | 'name' | 'priceKurus' | 'available' | 'optionGroups'>;

type Lines = readonly Pick<PricedLine, 'unitPriceKurus' | 'qty'>[];

export function subtotalOf(lines: Lines): number {
  return lines.reduce((sum, line) => sum + line.unitPriceKurus * line.qty, 0);
}

export function totalsOf(lines: Lines, tariff: Tariff): Totals {
  const subtotalKurus = subtotalOf(lines);
  const deliveryFeeKurus = subtotalKurus >= tariff.freeDeliveryFromKurus ? 0 : tariff.deliveryFeeKurus;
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
    section: item.section,
    unitPriceKurus: chosen.reduce((sum, option) => sum + option.priceKurus, item.priceKurus),
    qty: line.qty,
    options: groups.flatMap((group) => group.chosen.map(({ id, name }) => ({ id, name, group: group.name }))),
    note: line.note,
  };
}

/** Prices lines against today's menu. The basket, "order again" and the server's checkout all use this. */
export function priceBasket(menu: readonly Priceable[], lines: readonly BasketLine[], tariff: Tariff): PricedBasket {
  const itemsById = new Map(menu.map((item) => [item.id, item]));
  const items: PricedLine[] = [];
  const dropped: DroppedLine[] = [];
  lines.forEach((line, index) => {
    const priced = priceLine(itemsById.get(line.menuItemId), line);
    if (typeof priced === 'string') dropped.push({ index, menuItemId: line.menuItemId, reason: priced });
    else items.push(priced);
  });
  return { items, dropped, ...totalsOf(items, tariff) };
}

/** What was delivered and has not been refunded yet. */
export function unrefundedLines(
  items: readonly OrderLine[],
  refunds: readonly { lines: RefundedLine[] }[],
): RefundedLine[] {
  const refunded = refunds.flatMap(({ lines }) => lines);
  return items.flatMap(({ nameSnapshot, options, unitPriceKurus, removed, qty: sold }, index) => {
    const qty = refunded.reduce((left, line) => left - (line.index === index ? line.qty : 0), sold);
    // The options tell two lines of one dish apart.
    const name = [nameSnapshot, ...options.map((option) => option.name)].join(' · ');
    return removed || qty === 0 ? [] : [{ index, name, qty, unitPriceKurus }];
  });
}
