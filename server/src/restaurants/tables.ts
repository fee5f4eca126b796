import { foodArt, type FoodArt } from '@moto/contract/art';
import type { Allergen, Category, OptionGroup } from '@moto/contract/restaurants';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';

export const restaurants = pgTable('restaurants', {
  id: uuid().primaryKey().defaultRandom(),
  partnerId: uuid()
    .unique()
    .references(() => users.id, { onDelete: 'set null' }),
  name: text().notNull(),
  category: text().$type<Category>().notNull(),
  art: text().$type<FoodArt>().notNull().default(foodArt.enum['fork-and-knife-with-plate']),
  street: text().notNull(),
  neighbourhood: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  radiusKm: doublePrecision().notNull(),
  switchedOn: boolean().notNull().default(true),
  pausedUntil: moment(),
  unansweredInARow: integer().notNull().default(0),
});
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
    description: text().notNull().default(''),
    priceKurus: integer().notNull(),
    available: boolean().notNull().default(true),
    art: text().$type<FoodArt>().notNull().default(foodArt.enum['fork-and-knife-with-plate']),
    allergens: jsonb().$type<Allergen[]>().notNull().default([]),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull().default([]),
  },
  (table) => [index().on(table.restaurantId, table.position)],
);
