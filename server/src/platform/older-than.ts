import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { cursorId, type Page } from './paging';

/** The rows after a page's cursor, in a list that is ordered by `seq`, descending. */
export function olderThanCursor(table: PgTable & { seq: PgColumn }, page: Page): SQL | undefined {
  const cursor = cursorId(page);
  return cursor ? sql`${table.seq} < (select seq from ${table} last where last.id = ${cursor})` : undefined;
}
