import type { Offer } from '@moto/contract/driving';
import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { drivers } from '../drivers/tables';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';

/** A job that is looking for a driver. */
export const searches = pgTable('searches', {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id),
  endsAt: moment().notNull(),
  roundEndsAt: moment().notNull(),
  /** Not asked again in this round. */
  declined: uuid().array().notNull(),
  /** Asked again after the others, longest ago first. */
  timedOut: uuid().array().notNull(),
});
export type Search = typeof searches.$inferSelect;

/**
 * What keeps a driver busy: a live offer, a running job, or cash not yet confirmed. The keys make it one per driver
 * across rides and orders, and one driver per job.
 */
export const engagements = pgTable('engagements', {
  driverId: uuid()
    .primaryKey()
    .references(() => drivers.userId, { onDelete: 'cascade' }),
  jobId: uuid()
    .notNull()
    .unique()
    .references(() => jobs.id),
  offerId: uuid().notNull().unique(),
  /** Null once it is accepted. */
  offer: jsonb().$type<Offer>(),
});
export type Engagement = typeof engagements.$inferSelect;

export const handBacks = pgTable(
  'hand_backs',
  {
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    at: moment().notNull(),
  },
  (table) => [index().on(table.driverId, table.at)],
);
