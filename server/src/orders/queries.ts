import { and, count, desc, eq, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { drivers } from '../drivers/tables';
import type { DriverOnJob } from '../drivers/views';
import { jobs } from '../jobs/tables';
import type { Payment } from '../payments/tables';
import { withPayments } from '../payments/views';
import { onlyRow } from '../platform/database/database';
import { startOfCityDay } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import { found } from '../platform/problem';
import { restaurants, type RestaurantRow } from '../restaurants/tables';
import { orders, type Order } from './tables';

/** All that any view of an order is made from. */
export interface OrderRow extends DriverOnJob {
  order: Order;
  restaurant: RestaurantRow;
  payments: Payment[];
}

/** Newest first. */
export async function loadOrders(
  s: Platform,
  where: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<OrderRow[]> {
  const rows = await s.db
    .select({ job: jobs, order: orders, restaurant: restaurants, driver: drivers, driverName: users.firstName })
    .from(jobs)
    .innerJoin(orders, eq(orders.id, jobs.id))
    .innerJoin(restaurants, eq(restaurants.id, orders.restaurantId))
    .leftJoin(drivers, eq(drivers.userId, jobs.driverId))
    .leftJoin(users, eq(users.id, jobs.driverId))
    .where(where)
    .orderBy(desc(jobs.seq))
    .limit(limit);
  return withPayments(s, rows);
}

export async function loadOrder(s: Platform, id: string): Promise<OrderRow> {
  return found((await loadOrders(s, eq(jobs.id, id)))[0]);
}

/** Oldest first: the orders still in the kitchen, and the cancellations that it has not acknowledged. */
export async function loadBoard(s: Platform, partnerId: string): Promise<OrderRow[]> {
  const cooking = s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.partnerId, partnerId), isNull(jobs.endedAt), isNull(jobs.startedAt)));
  const ringing = s.db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(restaurants, eq(restaurants.id, orders.restaurantId))
    .where(and(eq(restaurants.partnerId, partnerId), sql`${orders.needsAcknowledgement}`));
  return (await loadOrders(s, inArray(jobs.id, cooking.unionAll(ringing)))).reverse();
}

export async function totalsToday(
  s: Platform,
  partnerId: string,
): Promise<{ delivered: number; salesKurus: number; lost: number }> {
  const rows = await s.db
    .select({
      delivered: count(sql`nullif(${jobs.completed}, false)`),
      lost: count(sql`nullif(${jobs.completed}, true)`),
      salesKurus: sql`coalesce(sum(${orders.subtotalKurus}) filter (where ${jobs.completed}), 0)`.mapWith(Number),
    })
    .from(jobs)
    .innerJoin(orders, eq(orders.id, jobs.id))
    .where(and(eq(jobs.partnerId, partnerId), gte(jobs.endedAt, startOfCityDay(s.clock.now()))));
  return onlyRow(rows);
}
