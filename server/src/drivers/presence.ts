import type { Point } from '@moto/contract/common';
import type { DriverBar } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import { and, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { barOnDriver } from './eligibility';
import { drivers, type Driver } from './tables';

export async function driverById(s: Platform, userId: string): Promise<Driver & { barredBy: DriverBar | null }> {
  const [driver] = await s.db
    .select({ ...getTableColumns(drivers), barredBy: barOnDriver(s.clock.now()) })
    .from(drivers)
    .where(eq(drivers.userId, userId));
  return orNotFound(driver);
}

export function lastPosition(driver: Driver | null): (Point & { at: Date }) | undefined {
  if (!driver?.lastSeenAt || driver.lastLat === null || driver.lastLng === null) return undefined;
  return { lat: driver.lastLat, lng: driver.lastLng, at: driver.lastSeenAt };
}

/** The fix is written before the answer, so a request made right after it can find this driver. */
export async function goOnline(s: Platform, userId: string, at: Point | undefined, accuracyM = 0): Promise<void> {
  if ((await driverById(s, userId)).barredBy) throw new Problem('driver_barred');
  if (accuracyM > policy.jobs.usableAccuracyM) throw new Problem('location_imprecise');
  const fix = at && { lastLat: at.lat, lastLng: at.lng, lastSeenAt: s.clock.now() };
  await s.db
    .update(drivers)
    .set({ online: true, lapsedOffers: 0, ...fix })
    .where(eq(drivers.userId, userId));
}

export async function goOffline(s: Platform, userId: string): Promise<void> {
  await s.db.update(drivers).set({ online: false }).where(eq(drivers.userId, userId));
}

/** A driver who ignores offers costs each job 20 seconds, so a few in a row take them offline. */
export async function countLapsedOffer(tx: Platform, userId: string): Promise<void> {
  const lapsedOffers = sql`${drivers.lapsedOffers} + 1`;
  const [driver] = await tx.db
    .update(drivers)
    .set({ lapsedOffers, online: sql`${lapsedOffers} < ${policy.matching.lapsesInARow}` })
    .where(and(eq(drivers.userId, userId), eq(drivers.online, true)))
    .returning({ online: drivers.online });
  if (driver?.online === false) publish(tx, userId, 'driver.changed', { missedOffers: true });
}

export async function forgetLapsedOffers(tx: Platform, userId: string): Promise<void> {
  await tx.db
    .update(drivers)
    .set({ lapsedOffers: 0 })
    .where(and(eq(drivers.userId, userId), gt(drivers.lapsedOffers, 0)));
}

/** Matching never offers them anything; this makes their own switch say so. */
export async function forceBarredOffline(s: Platform): Promise<void> {
  const barred = await s.db
    .update(drivers)
    .set({ online: false })
    .where(and(eq(drivers.online, true), isNotNull(barOnDriver(s.clock.now()))))
    .returning({ userId: drivers.userId });
  for (const { userId } of barred) publish(s, userId, 'driver.changed', {});
}
