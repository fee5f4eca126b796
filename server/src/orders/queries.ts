import type { ParsedRequestOf } from '@moto/contract/routes';
import { and, count, eq, gte, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { jobRows, type JobRow } from '../dispatch/job-rows';
import { jobColumns } from '../drivers/on-job';
import { readCode } from '../jobs/codes';
import { isScheduled, isUnderWay, placedAt } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { businessDate, startOfBusinessDay } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { restaurants, type RestaurantRow } from '../restaurants/tables';
import { orders, type Order } from './tables';

const COMING_ON_BOARD = 100;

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

/** An order belongs to the business day that it ended on, as in the statement. One that is still running is today's. */
export function ordersMatching(
  { q, status, from, to }: ParsedRequestOf<'GET /orders'>['query'],
  now: Date,
): SQL | undefined {
  const endedThen = and(
    from ? gte(jobs.endedAt, startOfBusinessDay(from)) : undefined,
    to ? lt(jobs.endedAt, startOfBusinessDay(to, 1)) : undefined,
  );
  const today = businessDate(now);
  const includesToday = (from ?? today) <= today && today <= (to ?? today);
  return and(
    q ? sql`starts_with(${jobs.code}, ${readCode(q)})` : undefined,
    status && eq(jobs.status, status),
    endedThen && includesToday ? sql`(${endedThen} or ${isNull(jobs.endedAt)})` : endedThen,
  );
}

function inKitchenOrder(newestFirst: OrderRow[]): OrderRow[] {
  return newestFirst.toReversed().sort((a, b) => +placedAt(a.job) - +placedAt(b.job));
}

/** Oldest first: the orders still in the kitchen, and the cancellations that it has not acknowledged. */
export async function loadBoard(s: Platform, restaurantId: string): Promise<OrderRow[]> {
  const cooking = s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.restaurantId, restaurantId), isUnderWay, isNull(jobs.startedAt)));
  const ringing = s.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.restaurantId, restaurantId), sql`${orders.needsAcknowledgement}`));
  return inKitchenOrder(await loadOrders(s, inArray(jobs.id, cooking.unionAll(ringing))));
}

export async function loadComing(s: Platform, restaurantId: string): Promise<OrderRow[]> {
  const soonest = s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.restaurantId, restaurantId), isScheduled))
    .orderBy(jobs.kitchenAt, jobs.seq)
    .limit(COMING_ON_BOARD);
  return inKitchenOrder(await loadOrders(s, inArray(jobs.id, soonest)));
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
    .where(
      and(eq(jobs.restaurantId, restaurantId), gte(jobs.endedAt, startOfBusinessDay(businessDate(s.clock.now())))),
    );
  return onlyRow(rows);
}
