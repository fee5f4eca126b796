import { and, countDistinct, eq, gte, sql } from 'drizzle-orm';
import { transact, type Platform } from '../platform/platform';
import { restaurants } from '../restaurants/tables';
import { RATINGS_PER_BATCH } from './averages';
import { foodMarkIsUnpublished, ratings } from './tables';

async function publishFoodAverage(tx: Platform, restaurantId: string): Promise<void> {
  const theirs = eq(ratings.restaurantId, restaurantId);
  await tx.db.update(ratings).set({ foodPublished: true }).where(and(theirs, foodMarkIsUnpublished));
  const average = tx.db
    .select({ value: sql`round(avg(${ratings.foodStars}), 1)` })
    .from(ratings)
    .where(and(theirs, eq(ratings.foodPublished, true)));
  await tx.db
    .update(restaurants)
    .set({ ratingAvg: sql`${average}` })
    .where(eq(restaurants.id, restaurantId));
}

/** A batch counts customers and not marks: one that a regular filled alone would show the kitchen what they said. */
export async function publishFoodAverages(s: Platform): Promise<void> {
  const ready = await s.db
    .select({ restaurantId: sql<string>`${ratings.restaurantId}` })
    .from(ratings)
    .where(foodMarkIsUnpublished)
    .groupBy(ratings.restaurantId)
    .having(gte(countDistinct(ratings.customerId), RATINGS_PER_BATCH));
  for (const { restaurantId } of ready) await transact(s, (tx) => publishFoodAverage(tx, restaurantId));
}
