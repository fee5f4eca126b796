import { MINUTE } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import type { Clock } from '../platform/clock';
import { inCity } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import { roadSpeeds } from './tables';

/** The built-in table of speeds weighs as much as this many seconds of riding, so a few odd trips move little. */
const BUILT_IN_WEIGHT_S = 7200;
/** Each trip leaves this share of the earlier ones' weight, so the sums follow the seasons. */
const KEPT_SHARE = 0.995;
/** A trip this many times faster or slower than expected was a forgotten tap or a breakdown, and not traffic. */
const OUTLIER_TIMES = 3;
const CACHED_MS = MINUTE;

/** Each app has one clock, so this is a cache for each app. It spares checkout a round trip. */
const caches = new WeakMap<Clock, { slowdowns: Map<number, number>; until: number }>();

function hourOf(moment: Date): number {
  const local = inCity(moment);
  return local.getHours() + ([0, 6].includes(local.getDay()) ? 24 : 0);
}

/** How many times longer than `travel-time.ts` expects our own trips have taken at that hour. */
export async function slowdownAt({ db, clock }: Platform, departAt: Date): Promise<number> {
  let cache = caches.get(clock);
  if (!cache || cache.until <= +clock.now()) {
    const ratios = (await db.select().from(roadSpeeds)).map(
      ({ hour, expectedS, actualS }) =>
        [hour, (BUILT_IN_WEIGHT_S + actualS) / (BUILT_IN_WEIGHT_S + expectedS)] as const,
    );
    cache = { slowdowns: new Map(ratios), until: +clock.now() + CACHED_MS };
    caches.set(clock, cache);
  }
  return cache.slowdowns.get(hourOf(departAt)) ?? 1;
}

export async function recordTrip(s: Platform, departAt: Date, expectedS: number, actualS: number): Promise<void> {
  if (actualS * OUTLIER_TIMES <= expectedS || actualS >= expectedS * OUTLIER_TIMES) return;
  await s.db
    .insert(roadSpeeds)
    .values({ hour: hourOf(departAt), expectedS, actualS })
    .onConflictDoUpdate({
      target: roadSpeeds.hour,
      set: {
        expectedS: sql`${roadSpeeds.expectedS} * ${KEPT_SHARE} + excluded.expected_s`,
        actualS: sql`${roadSpeeds.actualS} * ${KEPT_SHARE} + excluded.actual_s`,
      },
    });
}
