import type { DeliveryCheck, OrderEndReason, OrderLine, Wishes } from '@moto/contract/orders';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';
import { restaurants, type RestaurantRow } from '../restaurants/tables';

/** Notes may name allergies, so they are sealed apart from the lines. */
export interface KitchenNotes {
  order: string;
  lines: string[];
}

/** Its own `note` is empty. `noteIndex` points into the sealed notes, and follows a line that is split. */
export type StoredLine = OrderLine & { noteIndex?: number };

export const hasPlainNotes = sql`(note <> '' or items @? '$[*] ? (@.note != "")')`;

/** What an order has beyond its job. Written only under the job's lock. */
export const orders = pgTable(
  'orders',
  {
    id: uuid()
      .primaryKey()
      .references(() => jobs.id),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
    addressId: uuid(),
    /** A snapshot, so that a changed or deleted dish leaves the receipt whole. */
    items: jsonb().$type<StoredLine[]>().notNull(),
    subtotalKurus: integer().notNull(),
    deliveryFeeKurus: integer().notNull(),
    /** The rate that it was sold under. */
    commissionPercent: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull().default(0),
    /** The ticket in which the customer reported missing or wrong lines. */
    complaintId: uuid(),
    /** Releases before 0.4.0 wrote it, and the start moves it into `notes`. */
    plainNote: text('note').notNull().default(''),
    /** Null when the customer wrote none. */
    notes: bytes().$type<Sealed<KitchenNotes>>(),
    /** The restaurant's legal details when it sold this order. */
    seller: bytes().$type<NonNullable<RestaurantRow['legalDetails']>>(),
    /** The version of the pre-contract information that Checkout showed. */
    precontractVersion: integer(),
    wishes: jsonb().$type<Wishes>().notNull(),
    /** From the restaurant to the door: a guess until it is accepted, then along the roads. */
    roadS: integer().notNull(),
    foodDueAt: moment(),
    readyAt: moment(),
    delayMinutes: integer().notNull().default(0),
    courierLate: boolean().notNull().default(false),
    /** The courier fell silent near the restaurant, and the kitchen has not yet said whether the food has left. */
    askedIfLeft: boolean().notNull().default(false),
    deliveryCheck: text().$type<DeliveryCheck>(),
    /** The courier's picture of where it was left. */
    doorPhotoId: uuid(),
    endReason: text().$type<OrderEndReason>(),
    needsAcknowledgement: boolean().notNull().default(false),
  },
  (table) => [
    index('orders_with_plain_notes').on(table.id).where(hasPlainNotes),
    index('orders_with_door_photo')
      .on(table.id)
      .where(sql`door_photo_id is not null`),
    index('orders_ringing')
      .on(table.restaurantId)
      .where(sql`needs_acknowledgement`),
  ],
);
export type Order = typeof orders.$inferSelect;
