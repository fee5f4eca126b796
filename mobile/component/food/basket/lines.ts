import type { BasketLine, DroppedLine, PricedLine } from '@moto/contract/basket';
import { priceLine } from '@moto/contract/pricing';
import type { MenuItem } from '@moto/contract/restaurants';
import type { ShownLine } from '@/store/basket';

export type MenuChange = { line: PricedLine } & ({ reason: DroppedLine['reason'] } | { nowKurus: number });

interface Repriced {
  lines: ShownLine[];
  /** What the customer must hear before paying: dishes that dropped out, and new prices. */
  changes: MenuChange[];
}

export function asRequested({ menuItemId, qty, options, note }: PricedLine): BasketLine {
  return { menuItemId, qty, optionIds: options.map(({ id }) => id), note };
}

export function shownLine({ art, photoUrl }: MenuItem, line: PricedLine): ShownLine {
  return { ...line, picture: { art, photoUrl } };
}

export function dishCount(lines: readonly PricedLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

/** Holds the lines of a basket, or of a past order, against today's menu. */
export function reprice(menu: readonly MenuItem[], before: readonly PricedLine[]): Repriced {
  const result: Repriced = { lines: [], changes: [] };
  for (const line of before) {
    const item = menu.find(({ id }) => id === line.menuItemId);
    const now = priceLine(item, asRequested(line));
    if (typeof now === 'string') result.changes.push({ line, reason: now });
    else if (item) {
      result.lines.push(shownLine(item, now));
      if (now.unitPriceKurus !== line.unitPriceKurus) result.changes.push({ line, nowKurus: now.unitPriceKurus });
    }
  }
  return result;
}
