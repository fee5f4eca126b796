import { fold } from '@moto/contract/folding';
import type { MenuItem } from '@moto/contract/restaurants';

/** A section's name, or a dish. */
export type MenuRow = string | MenuItem;

/** The dishes that hold every word of the search, each section's under its name, after those that have none. */
export function menuRows(menu: readonly MenuItem[], search: string): MenuRow[] {
  const words = fold(search).split(/\s+/).filter(Boolean);
  const sections = new Map<string, MenuItem[]>([['', []]]);
  for (const item of menu) {
    const text = fold(`${item.section} ${item.name} ${item.description}`);
    if (words.every((word) => text.includes(word)))
      sections.set(item.section, [...(sections.get(item.section) ?? []), item]);
  }
  return [...sections].flatMap(([section, items]) => (section ? [section, ...items] : items));
}

export const isSection = (row: MenuRow): row is string => typeof row === 'string';
