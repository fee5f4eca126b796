import type { SilentRestaurant } from '@moto/contract/desk-city';
import { SECOND } from '@moto/contract/policy';
import { and, eq, gt, isNull, notInArray, sql } from 'drizzle-orm';
import { placedBy } from '../../jobs/jobs';
import { jobs } from '../../jobs/tables';
import { after } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { listed } from '../../restaurants/opening';
import { restaurants } from '../../restaurants/tables';
import { jobOfOthers } from '../impartiality';

const SLOW_AFTER_MS = 90 * SECOND;
const MOST_SHOWN = 20;

const { id, name, unansweredInARow: missed } = restaurants;

/** First those that are keeping an order waiting, then those that let their last order lapse and are still switched on. */
export async function restaurantsNotAnswering(s: Platform, agentId: string): Promise<SilentRestaurant[]> {
  const unanswered = and(
    isNull(jobs.endedAt),
    eq(jobs.status, 'placed'),
    placedBy(after(s.clock.now(), -SLOW_AFTER_MS)),
  );
  const slow = await s.db
    .select({
      id,
      name,
      missed,
      waiting: sql<number>`count(*)::int`,
      jobId: sql<string>`(array_agg(jobs.id order by jobs.seq))[1]`,
    })
    .from(jobs)
    .innerJoin(restaurants, eq(id, jobs.restaurantId))
    .where(and(unanswered, jobOfOthers(agentId)))
    .groupBy(id)
    .orderBy(sql`min(jobs.seq)`)
    .limit(MOST_SHOWN);
  const latestOrder = sql<string | null>`(
    select jobs.id from jobs
    where jobs.restaurant_id = restaurants.id and jobs.customer_id is distinct from ${agentId}
    order by jobs.seq desc limit 1
  )`;
  const slowIds = slow.map((restaurant) => restaurant.id);
  const absent = await s.db
    .select({ id, name, missed, waiting: sql<number>`0`, jobId: latestOrder })
    .from(restaurants)
    .where(and(gt(missed, 0), listed, eq(restaurants.switchedOn, true), notInArray(id, slowIds)))
    .orderBy(restaurants.foldedName)
    .limit(MOST_SHOWN - slow.length);
  return [...slow, ...absent];
}
