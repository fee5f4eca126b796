import type { Tariff } from '@moto/contract/tariff';
import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';

/** A version holds only what it changes, so a change made today is not undone by one planned earlier for next week. */
export const tariffVersions = pgTable('tariff_versions', {
  id: uuid().primaryKey(),
  seq: integer().generatedAlwaysAsIdentity(),
  startsAt: moment().notNull(),
  changes: jsonb().$type<Partial<Tariff>>().notNull(),
});
export type TariffVersion = typeof tariffVersions.$inferSelect;
