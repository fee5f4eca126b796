import { fold } from '@moto/contract/folding';
import type { MenuItem } from '@moto/contract/restaurants';

/** A section's name, or a dish. */
export type MenuRow = string | MenuItem;

function matches({ section, name, description }: MenuItem, words: string[]): boolean {
  const text = fold(`${section} ${name} ${description}`);
  return words.every((word) => text.includes(word));
}

/** The dishes that hold every word of the search, each section's under its name, after those that have none. */
export function menuRows(menu: readonly MenuItem[], search: string): MenuRow[] {
  const words = fold(search).split(/\s+/).filter(Boolean);
  const sections = new Map<string, MenuItem[]>([['', []]]);
  for (const item of menu) {
    if (words.length > 0 && !matches(item, words)) continue;
    const items = sections.get(item.section) ?? [];
    items.push(item);
    sections.set(item.section, items);
  }
  return [...sections].flatMap(([section, items]) => (section ? [section, ...items] : items));
}

export const isSection = (row: MenuRow): row is string => typeof row === 'string';
