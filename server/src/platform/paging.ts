import { id, type List } from '@moto/contract/common';
import { Problem } from './problem';

export interface Page {
  cursor?: string | undefined;
  limit: number;
}

/** For lists whose cursor is the last item's id. */
export function cursorId({ cursor }: Page): string | undefined {
  if (cursor === undefined || id.safeParse(cursor).success) return cursor;
  throw new Problem('invalid_request', { fields: [{ path: 'cursor', message: 'Not a cursor of this list' }] });
}

/** Give it `limit + 1` items: the extra one shows that another page follows. */
export function pageOf<Item extends { id: string }>(items: Item[], { limit }: Page): List<Item> {
  return { items: items.slice(0, limit), nextCursor: items.length > limit ? (items[limit - 1]?.id ?? null) : null };
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

export const ALL_PAGES_LIMIT = 100;

/** Reads a paged list to its end. */
export async function allPages<Item>(read: (page: Page) => Promise<List<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: ALL_PAGES_LIMIT });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
