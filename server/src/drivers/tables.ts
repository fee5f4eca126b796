import type { DriverStatus } from '@moto/contract/driving';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';
import { projected } from '../platform/database/nearness';
import { pictures } from '../platform/tables';

export const drivers = pgTable(
  'drivers',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text().$type<DriverStatus>().notNull().default('draft'),
    plate: text(),
    portraitId: uuid().references(() => pictures.id, { onDelete: 'set null' }),
    /** The published average, which lags the ratings so that no single one can be told. */
    ratingAvg: doublePrecision(),
    /** They carry one of the operator's card terminals. */
    hasTerminal: boolean().notNull().default(false),
    online: boolean().notNull().default(false),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastSeenAt: moment(),
    /** How many offers in a row they have let lapse. */
    lapsedOffers: smallint().notNull().default(0),
  },
  () => [
    index('online_drivers')
      .using('gist', projected({ lat: sql`last_lat`, lng: sql`last_lng` }))
      .where(sql`online`),
  ],
);
export type Driver = typeof drivers.$inferSelect;

/** The grid cell of a door that a driver visits. Their other customers do not see their position near it. */
export const hiddenAreas = pgTable(
  'hidden_areas',
  {
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Null while the driver has the job. */
    until: moment(),
  },
  (table) => [index().on(table.driverId)],
);
