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
