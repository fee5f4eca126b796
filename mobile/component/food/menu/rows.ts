import type { MenuItem } from '@moto/contract/restaurants';
import { dishesMatching } from '@/utils/dishSearch';

/** A section's name, or a dish. */
export type MenuRow = string | MenuItem;

/** The dishes that hold every word of the search, each section's under its name, after those that have none. */
export function menuRows(menu: readonly MenuItem[], search: string): MenuRow[] {
  const sections = new Map<string, MenuItem[]>([['', []]]);
  for (const item of dishesMatching(menu, search)) {
    const items = sections.get(item.section) ?? [];
    items.push(item);
    sections.set(item.section, items);
  }
  return [...sections].flatMap(([section, items]) => (section ? [section, ...items] : items));
}

export const isSection = (row: MenuRow): row is string => typeof row === 'string';
