import { foodArt, type FoodArt } from '@moto/contract/art';
import type { OpeningRange } from '@moto/contract/hours';
import { policy } from '@moto/contract/policy';
import type { Allergen, Category, OptionGroup } from '@moto/contract/restaurants';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';
import { projected } from '../platform/database/nearness';

const multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

export const PLAIN_ART = foodArt.enum['fork-and-knife-with-plate'];

export const restaurants = pgTable(
  'restaurants',
  {
    id: uuid().primaryKey().defaultRandom(),
    partnerId: uuid()
      .unique()
      .references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    foldedName: text().notNull(),
    category: text().$type<Category>().notNull(),
    art: text().$type<FoodArt>().notNull().default(PLAIN_ART),
    coverArt: jsonb().$type<FoodArt[]>().notNull().default([]),
    photoId: uuid(),
    street: text().notNull(),
    neighbourhood: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusKm: doublePrecision().notNull(),
    /** Null while the tariff's rate applies. */
    commissionPercent: numeric({ precision: 5, scale: 2, mode: 'number' }),
    preparationMinutes: integer().notNull().default(policy.orders.preparationMinutes),
    hours: jsonb().$type<OpeningRange[]>().notNull(),
    /** `hours` again, as minutes of the week. */
    openMinutes: multirange().notNull(),
    switchedOn: boolean().notNull().default(true),
    pausedUntil: moment(),
    unansweredInARow: integer().notNull().default(0),
    /** It takes calls on a number of its own, which is kept with all other numbers. */
    hasLine: boolean().notNull().default(false),
    /** Rises with every change to the menu. */
    menuVersion: integer().notNull().default(0),
  },
  (table) => [
    index('restaurants_position_index').using('gist', projected(table)),
    index().on(table.foldedName),
    index().on(table.photoId).where(isNotNull(table.photoId)),
  ],
);
export type RestaurantRow = typeof restaurants.$inferSelect;

export const menuItems = pgTable(
  'menu_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
    position: integer().notNull(),
    section: text().notNull(),
    name: text().notNull(),
    foldedName: text().notNull(),
    description: text().notNull().default(''),
    priceKurus: integer().notNull(),
    available: boolean().notNull().default(true),
    soldOutUntil: moment(),
    art: text().$type<FoodArt>().notNull().default(PLAIN_ART),
    photoId: uuid(),
    allergens: jsonb().$type<Allergen[]>().notNull().default([]),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull().default([]),
  },
  (table) => [index().on(table.restaurantId), index().on(table.photoId).where(isNotNull(table.photoId))],
);
export type DishRow = Omit<typeof menuItems.$inferSelect, 'foldedName'>;

/** Every run of three letters in a restaurant's name and dishes, so that a search for something rare skips the rest. */
export const searchTrigrams = pgTable(
  'search_trigrams',
  {
    restaurantId: uuid()
      .primaryKey()
      .references(() => restaurants.id),
    trigrams: text().array().notNull(),
  },
  (table) => [index().using('gin', table.trigrams)],
);

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.restaurantId] })],
);

/** One row for each percentage change, so that a repeated request finds the first. */
export const repricings = pgTable('repricings', {
  id: uuid().primaryKey(),
  restaurantId: uuid()
    .notNull()
    .references(() => restaurants.id),
  changed: integer().notNull(),
});
