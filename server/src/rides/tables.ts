import type { Point } from '@moto/contract/common';
import type { RideEndReason } from '@moto/contract/rides';
import type { FareRates } from '@moto/contract/tariff';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

/** What a ride has beyond its job. Written only under the job's lock. */
export const rides = pgTable(
  'rides',
  {
    id: uuid()
      .primaryKey()
      .references(() => jobs.id),
    /** The tariff that it was sold under. Null for a ride from before there was one, which had the default rates. */
    rates: jsonb().$type<FareRates>(),
    estimateKurus: integer().notNull(),
    /** The trip that the fare is for: the estimate, unless a detour replaced it. */
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    /** The whole fare, while part of it waits for an agent's decision. */
    meteredKurus: integer(),
    endReason: text().$type<RideEndReason>(),
  },
  (table) => [
    index('fares_under_review')
      .on(table.id)
      .where(sql`metered_kurus is not null`),
  ],
);
export type Ride = typeof rides.$inferSelect;

/** The driver's fixes during a trip, for measuring it. */
export const trackPoints = pgTable(
  'track_points',
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    at: moment().notNull(),
    point: bytes().$type<Sealed<Point>>().notNull(),
  },
  (table) => [index().on(table.jobId, table.at)],
);
