import type { DeliveryCheck, OrderEndReason, OrderLine, Wishes } from '@moto/contract/orders';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';
import { restaurants } from '../restaurants/tables';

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
    items: jsonb().$type<OrderLine[]>().notNull(),
    subtotalKurus: integer().notNull(),
    deliveryFeeKurus: integer().notNull(),
    /** The rate that it was sold under. */
    commissionPercent: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull().default(0),
    /** The ticket in which the customer reported missing or wrong lines. */
    complaintId: uuid(),
    note: text().notNull(),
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
    endReason: text().$type<OrderEndReason>(),
    needsAcknowledgement: boolean().notNull().default(false),
  },
  (table) => [
    index('orders_ringing')
      .on(table.restaurantId)
      .where(sql`needs_acknowledgement`),
  ],
);
export type Order = typeof orders.$inferSelect;
