import { DAY } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { popularDishes, restaurants } from '../restaurants/tables';
import { orders } from './tables';

const PERIOD_MS = 30 * DAY;
/** With fewer, the list could show the whole city what one person ate. */
const FEWEST_CUSTOMERS = 3;
const DISHES = 6;

/** Each customer counts once for a dish. A restaurant that has no such dish in the period keeps its last list. */
export async function publishPopularDishes(s: Platform): Promise<void> {
  const since = after(s.clock.now(), -PERIOD_MS).toISOString();
  // One statement for each restaurant, since one for the whole city's month would run into the time limit.
  for (const { id } of await s.db.select({ id: restaurants.id }).from(restaurants)) {
    const counted = sql`select (line ->> 'menuItemId')::uuid as dish, count(distinct job.customer_id) as customers
      from ${jobs} job join ${orders} using (id), jsonb_array_elements(items) line
      where job.restaurant_id = ${id} and job.ended_at > ${since} and job.completed and line ->> 'removed' = 'false'
      group by 1 having count(distinct job.customer_id) >= ${FEWEST_CUSTOMERS}
      order by 2 desc, 1 limit ${DISHES}`;
    await s.db
      .insert(popularDishes)
      .select(
        sql`select ${id}::uuid, array_agg(dish order by customers desc, dish) from (${counted}) counted having count(*) > 0`,
      )
      .onConflictDoUpdate({ target: popularDishes.restaurantId, set: { menuItemIds: sql`excluded.menu_item_ids` } });
  }
}
