import type { Tariff } from '@moto/contract/tariff';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';

/** A version holds only what it changes, so a change made today is not undone by one planned earlier for next week. */
export const tariffVersions = pgTable('tariff_versions', {
  id: uuid().primaryKey(),
  seq: integer().generatedAlwaysAsIdentity(),
  startsAt: moment().notNull(),
  changes: jsonb().$type<Partial<Tariff>>().notNull(),
});
export type TariffVersion = typeof tariffVersions.$inferSelect;

/** It has one row while the service takes no new orders or rides, and otherwise none. */
export const servicePause = pgTable('service_pause', {
  id: boolean().primaryKey().default(true),
  message: text().notNull(),
  since: moment().notNull(),
});
