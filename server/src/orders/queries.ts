import { and, count, eq, gte, inArray, isNull, sql } from 'drizzle-orm';
import { jobRows, type JobRow } from '../dispatch/job-rows';
import { jobColumns } from '../drivers/on-job';
import { jobs } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { startOfCityDay } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { restaurants, type RestaurantRow } from '../restaurants/tables';
import { orders, type Order } from './tables';

/** All that any view of an order is made from. */
export interface OrderRow extends JobRow {
  order: Order;
  restaurant: RestaurantRow;
}

export const { find: findOrder, list: loadOrders } = jobRows<OrderRow>((db) =>
  db
    .select({ ...jobColumns, order: orders, restaurant: restaurants })
    .from(jobs)
    .innerJoin(orders, eq(orders.id, jobs.id))
    .innerJoin(restaurants, eq(restaurants.id, orders.restaurantId))
    .$dynamic(),
);

export async function loadOrder(s: Platform, id: string): Promise<OrderRow> {
  return orNotFound(await findOrder(s, id));
}

/** Oldest first: the orders still in the kitchen, and the cancellations that it has not acknowledged. */
export async function loadBoard(s: Platform, restaurantId: string): Promise<OrderRow[]> {
  const cooking = s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.restaurantId, restaurantId), isNull(jobs.endedAt), isNull(jobs.startedAt)));
  const ringing = s.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.restaurantId, restaurantId), sql`${orders.needsAcknowledgement}`));
  return (await loadOrders(s, inArray(jobs.id, cooking.unionAll(ringing)))).reverse();
}

export async function totalsToday(
  s: Platform,
  restaurantId: string,
): Promise<{ delivered: number; salesKurus: number; lost: number }> {
  const rows = await s.db
    .select({
      delivered: count(sql`nullif(${jobs.completed}, false)`),
      lost: count(sql`nullif(${jobs.completed}, true)`),
      salesKurus: sql`coalesce(sum(${orders.subtotalKurus}) filter (where ${jobs.completed}), 0)`.mapWith(Number),
    })
    .from(jobs)
    .innerJoin(orders, eq(orders.id, jobs.id))
    .where(and(eq(jobs.restaurantId, restaurantId), gte(jobs.endedAt, startOfCityDay(s.clock.now()))));
  return onlyRow(rows);
}
