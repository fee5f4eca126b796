import { foodArt, type FoodArt } from '@moto/contract/art';
import type { OpeningRange } from '@moto/contract/hours';
import type { MemberRole } from '@moto/contract/members';
import type { LegalDetails } from '@moto/contract/partner';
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
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';
import { projected } from '../platform/database/nearness';

const multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });

export const PLAIN_ART = foodArt.enum['fork-and-knife-with-plate'];

export const categories = pgTable('categories', {
  id: text().primaryKey(),
  position: integer().generatedByDefaultAsIdentity(),
  names: jsonb().$type<{ tr: string; en: string }>().notNull(),
  /** Both names, for the search. */
  foldedNames: text().notNull(),
  art: text().$type<FoodArt>().notNull(),
});

export const restaurants = pgTable(
  'restaurants',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    foldedName: text().notNull(),
    category: text()
      .$type<Category>()
      .notNull()
      .references(() => categories.id),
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
    /** Running averages: how much longer than `preparationMinutes` its orders take, and than the time named on accepting. */
    overUsualMinutes: doublePrecision().notNull().default(0),
    overdueMinutes: doublePrecision().notNull().default(0),
    /** What the want of couriers around it adds to an order at present. */
    courierWaitMinutes: integer().notNull().default(0),
    /** Its food's average as last published. */
    ratingAvg: doublePrecision(),
    hours: jsonb().$type<OpeningRange[]>().notNull(),
    /** `hours` again, as minutes of the week. */
    openMinutes: multirange().notNull(),
    /** Customers can find it. A new restaurant is published when an owner first switches it on. */
    published: boolean().notNull().default(true),
    /** By an agent, as is `closed`. Either hides it, and neither touches the orders under way. */
    suspended: boolean().notNull().default(false),
    closed: boolean().notNull().default(false),
    /** Why an agent last suspended or closed it. Only agents read it. */
    reason: bytes().$type<Sealed<string>>(),
    /** Sealed, since a sole trader's name, tax number and address are their own. */
    legalDetails: bytes().$type<Sealed<LegalDetails>>(),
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
    index().on(table.category),
    index().on(table.photoId).where(isNotNull(table.photoId)),
  ],
);
export type RestaurantRow = typeof restaurants.$inferSelect;

export const members = pgTable(
  'restaurant_members',
  {
    /** Other members and agents know a member by this, and never by their account's id. */
    id: uuid().primaryKey().defaultRandom(),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<MemberRole>().notNull(),
    /** What the inviter called them. The name on their account is never shown. */
    name: text().notNull().default(''),
    joinedAt: moment().notNull(),
    seq: integer().generatedByDefaultAsIdentity(),
  },
  (table) => [unique().on(table.restaurantId, table.userId), index().on(table.userId)],
);
export type MemberRow = typeof members.$inferSelect;

export const invitations = pgTable(
  'restaurant_invitations',
  {
    id: uuid().primaryKey(),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
    /** The number itself is not kept, and needs no account yet. */
    phoneHash: text().notNull(),
    role: text().$type<MemberRole>().notNull(),
    name: text().notNull(),
    /** Accepting it removes every earlier member. */
    transfers: boolean().notNull(),
    /** A member's invitations go when they do. Null for an agent's. */
    invitedBy: uuid().references(() => members.id, { onDelete: 'cascade' }),
    expiresAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.restaurantId, table.phoneHash),
    index().on(table.phoneHash),
    index().on(table.invitedBy),
  ],
);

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
    foldedSection: text().notNull().default(''),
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
export type DishRow = Omit<typeof menuItems.$inferSelect, 'foldedName' | 'foldedSection'>;

/** Each restaurant's most ordered dishes as last published, the first in front. Some may have left the menu since. */
export const popularDishes = pgTable('popular_dishes', {
  restaurantId: uuid()
    .primaryKey()
    .references(() => restaurants.id),
  menuItemIds: uuid().array().notNull(),
});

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

/** Every word that a restaurant's name or menu has ever held, to correct a mistyped search against. */
export const searchWords = pgTable('search_words', { word: text().primaryKey() });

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
