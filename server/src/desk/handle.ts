import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Names an agent to other agents, since no view carries another user's id: a hash, shaped as a version 8 UUID. */
export function handleOf(userId: PgColumn): SQL<string> {
  return sql`overlay(overlay(md5(${userId}::text) placing '8' from 13) placing '8' from 17)::uuid`;
}
