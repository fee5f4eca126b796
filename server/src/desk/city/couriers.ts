import type { City } from '@moto/contract/desk-city';
import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { sql, type SQL } from 'drizzle-orm';
import { drivers } from '../../drivers/tables';
import { after } from '../../platform/clock';
import type { Platform } from '../../platform/platform';

const MOST_CELLS = 100;
/** Up to this many couriers are drawn on the grid that offers use. */
const FINEST_UP_TO = 50;

/** Four times the couriers get cells of four times the area, so that the map stays readable. */
function cellMetresFor(couriers: number): number {
  const doublings = Math.max(0, Math.ceil(Math.log2(couriers / FINEST_UP_TO) / 2));
  return policy.jobs.coarseGridM * 2 ** doublings;
}

const centreOf = (degrees: SQL, step: SQL): SQL => sql`(floor(${degrees} / (${step})) + 0.5) * (${step})`;

/**
 * The couriers who are online, counted by cell in the database, so that no exact position leaves it. One without a job
 * counts only while matching would still find them.
 */
export async function couriersNow(s: Platform): Promise<City['couriers']> {
  const cellM = cellMetresFor(await s.db.$count(drivers, sql`online`));
  const step = sql`${cellM / METRES_PER_DEGREE}::float8`;
  const seenSince = after(s.clock.now(), -policy.matching.seenWithinMs).toISOString();
  const couriers = sql`(
    select ${centreOf(sql`last_lat`, step)} as lat, last_lng, working.driver_id is not null as busy
    from drivers
    left join (select distinct driver_id from jobs where ended_at is null) working on working.driver_id = user_id
    where online and last_lat is not null and (working.driver_id is not null or last_seen_at >= ${seenSince})
  ) couriers`;
  const cells = await s.db
    .select({
      lat: sql<number>`lat`,
      lng: centreOf(sql`last_lng`, sql`${step} / cos(radians(lat))`).mapWith(Number),
      free: sql<number>`(count(*) filter (where not busy))::int`,
      busy: sql<number>`(count(*) filter (where busy))::int`,
    })
    .from(couriers)
    .groupBy(sql`1, 2`)
    .orderBy(sql`count(*) desc, 1, 2`);
  const total = (state: 'free' | 'busy'): number => cells.reduce((sum, cell) => sum + cell[state], 0);
  return { free: total('free'), busy: total('busy'), cells: cells.slice(0, MOST_CELLS) };
}
