import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';
import { restaurants } from '../restaurants/tables';
import { tickets } from '../support/tables';

export const foodMarkIsUnpublished = sql`restaurant_id is not null and not food_published`;

/** The stars outlive their author's account: taking them out would move the average, and so show what they were. */
export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .unique()
      .references(() => jobs.id),
    customerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The driver's. Null for a block or a mark for the food alone. */
    stars: integer(),
    comment: bytes().$type<Sealed<string>>().notNull(),
    blockDriver: boolean().notNull(),
    escalated: boolean().notNull(),
    ticketId: uuid().references(() => tickets.id, { onDelete: 'set null' }),
    /** It counts in the driver's published average. */
    published: boolean().notNull().default(false),
    foodStars: integer(),
    /** The restaurant toward whose average `foodStars` counts. Null if one of its own members gave them. */
    restaurantId: uuid().references(() => restaurants.id),
    foodPublished: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.customerId),
    index().on(table.driverId),
    index().on(table.ticketId),
    index().on(table.restaurantId),
    index('unpublished_food_marks').on(table.restaurantId).where(foodMarkIsUnpublished),
    index('unpublished_ratings')
      .on(table.driverId)
      .where(sql`stars is not null and not published`),
  ],
);

export const driverBlocks = pgTable(
  'driver_blocks',
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id),
    customerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** While the driver has no account: the keyed hash of their number, so that signing up again sheds no block. */
    driverPhoneHash: text(),
    /** A block that is kept under a hash ends two years after this. */
    driverLeftAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.customerId, table.driverId),
    index().on(table.driverId),
    index().on(table.driverPhoneHash),
  ],
);

/** Who drove a job of the last two years and then deleted their account, so that leaving escapes no block or suspension. */
export const departedDrivers = pgTable(
  'departed_drivers',
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id),
    phoneHash: text().notNull(),
    /** Their new account, if they have signed up again. */
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.phoneHash)],
);
