import type { Offer, RunStop } from '@moto/contract/driving';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { drivers } from '../drivers/tables';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';

/** A job that is looking for a driver. */
export const searches = pgTable('searches', {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id),
  /** Its place in the queue. */
  startedAt: moment().notNull(),
  endsAt: moment().notNull(),
  /** After the first round it is null until someone declines, so a job that only waits costs no work. */
  roundEndsAt: moment(),
  /** Not asked again in this round. */
  declined: uuid().array().notNull(),
  /** Asked again after the others, longest ago first. */
  timedOut: uuid().array().notNull(),
});
export type Search = typeof searches.$inferSelect;

/** `latestAt`, in milliseconds since the epoch, is how late sharing the run may make a drop. */
export type StoredStop = RunStop & { latestAt?: number };

/** The order of a driver's stops, as planned when they last accepted a job. */
export const runs = pgTable('runs', {
  driverId: uuid()
    .primaryKey()
    .references(() => drivers.userId, { onDelete: 'cascade' }),
  stops: jsonb().$type<StoredStop[]>().notNull(),
});

/**
 * What ties a job to a driver: a live offer, the job under way, or its cash not yet confirmed. The keys make it one
 * driver per job, and one live offer per driver across rides and orders.
 */
export const engagements = pgTable(
  'engagements',
  {
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    jobId: uuid()
      .notNull()
      .unique()
      .references(() => jobs.id),
    offerId: uuid().notNull().unique(),
    /** Null once it is accepted. */
    offer: jsonb().$type<Offer>(),
    /** The driver's whole run, should they accept. */
    stops: jsonb().$type<StoredStop[]>(),
  },
  (table) => [
    index().on(table.driverId),
    uniqueIndex('one_live_offer_per_driver')
      .on(table.driverId)
      .where(sql`offer is not null`),
  ],
);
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
