import type { List } from '@moto/contract/common';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Page } from '../platform/paging';

const NOBODY_WAITS = sql.raw(String(Number.MAX_SAFE_INTEGER));

interface QueueOrder {
  /** What to select, for `queuePage`. */
  fields: { id: SQL<string>; place: SQL<string> };
  afterCursor: SQL | undefined;
  order: SQL;
}

/**
 * Whoever has waited longest comes first; the rows whose `waitingSince` is null follow, newest first. The cursor is a
 * place, not a row, since handling a row moves it.
 */
export function queueOrder(table: { id: PgColumn; seq: PgColumn }, waitingSince: SQL, { cursor }: Page): QueueOrder {
  const since = sql`coalesce((extract(epoch from ${waitingSince}) * 1000)::bigint, ${NOBODY_WAITS})`;
  const order = sql`${since}, -${table.seq}`;
  const [lastSince, lastSeq] = cursor?.split('_') ?? [];
  return {
    fields: { id: sql`${table.id}`, place: sql`${since} || '_' || ${table.seq}` },
    afterCursor: cursor ? sql`(${order}) > (${lastSince}::bigint, -${lastSeq}::bigint)` : undefined,
    order,
  };
}

/** Give it `limit + 1` places, and their items in any order. */
export function queuePage<Item extends { id: string }>(
  places: { id: string; place: string }[],
  items: Item[],
  { limit }: Page,
): List<Item> {
  return {
    items: places.slice(0, limit).flatMap(({ id }) => items.find((item) => item.id === id) ?? []),
    nextCursor: places.length > limit ? (places[limit - 1]?.place ?? null) : null,
  };
}
