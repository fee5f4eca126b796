import { and, count, eq, gte, isNotNull, sql } from 'drizzle-orm';
import { drivers } from '../drivers/tables';
import { transact, type Platform } from '../platform/platform';
import { ratings } from './tables';

export const RATINGS_PER_BATCH = 5;

const unpublished = sql`${ratings.stars} is not null and not ${ratings.published}`;

async function publishAverage(tx: Platform, driverId: string): Promise<void> {
  const theirs = eq(ratings.driverId, driverId);
  await tx.db.update(ratings).set({ published: true }).where(and(theirs, unpublished));
  const average = tx.db
    .select({ value: sql`round(avg(${ratings.stars}), 1)` })
    .from(ratings)
    .where(and(theirs, eq(ratings.published, true)));
  await tx.db
    .update(drivers)
    .set({ ratingAvg: sql`${average}` })
    .where(eq(drivers.userId, driverId));
}

/** An average that moved with every rating would tell the driver what the last customer gave. */
export async function publishAverages(s: Platform): Promise<void> {
  const ready = await s.db
    .select({ driverId: sql<string>`${ratings.driverId}` })
    .from(ratings)
    .where(and(unpublished, isNotNull(ratings.driverId)))
    .groupBy(ratings.driverId)
    .having(gte(count(), RATINGS_PER_BATCH));
  for (const { driverId } of ready) await transact(s, (tx) => publishAverage(tx, driverId));
}
