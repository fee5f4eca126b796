import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { and, eq, gte, inArray, isNull, lte, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { barOnDriver } from '../drivers/eligibility';
import { drivers } from '../drivers/tables';
import { driverBlocks } from '../feedback/tables';
import type { Job } from '../jobs/tables';
import { balanceOf } from '../ledger/accounts';
import { after } from '../platform/clock';
import { nearestTo, projected, roughlyWithin } from '../platform/database/nearness';
import { orNotFound } from '../platform/problem';
import { currentTariff, type TariffServices } from '../tariff/tariff';
import { engagements, type Search } from './tables';

/** More than one, since another search may engage the nearest a moment before this one does. */
const CANDIDATES = 8;

const position = projected({ lat: drivers.lastLat, lng: drivers.lastLng });

export interface Candidate extends Point {
  driverId: string;
}

/** A look-up for each driver. Written as `not exists`, it may become a join, which examines every driver in reach. */
function noRowIn(table: PgTable, where: SQL | undefined): SQL {
  return sql`(select true from ${table} where ${where} limit 1) is null`;
}

async function allowedOn(s: TariffServices, job: Job): Promise<SQL | undefined> {
  const customerId = orNotFound(job.customerId);
  const blocked = and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.driverId, drivers.userId));
  return and(
    sql`${drivers.online}`,
    ne(drivers.userId, customerId),
    isNull(barOnDriver(s.clock.now())),
    noRowIn(driverBlocks, blocked),
    job.paysCash
      ? lte(balanceOf('driver', sql`drivers.user_id`), (await currentTariff(s)).driverCashCeilingKurus)
      : undefined,
  );
}

export async function mayTake(s: TariffServices, driverId: string, job: Job): Promise<boolean> {
  return (await s.db.$count(drivers, and(eq(drivers.userId, driverId), await allowedOn(s, job)))) > 0;
}

async function nearestFree(s: TariffServices, job: Job, among: SQL): Promise<Candidate[]> {
  const { pickup } = s.cipher.open(job.places);
  const { radiusM, seenWithinMs } = policy.matching;
  const inReach = and(
    sql`${drivers.online}`,
    roughlyWithin(position, pickup, radiusM),
    gte(drivers.lastSeenAt, after(s.clock.now(), -seenWithinMs)),
  );
  // `offset 0` makes PostgreSQL sort first, so the costlier checks stop at the first few drivers who pass them.
  const nearestFirst = sql`(
    select *, ${nearestTo(position, pickup)} as away from ${drivers} where ${inReach} order by away offset 0
  ) drivers`;
  const rows = await s.db
    .select({ driverId: sql<string>`user_id`, lat: sql<number>`last_lat`, lng: sql<number>`last_lng` })
    .from(nearestFirst)
    .where(and(noRowIn(engagements, eq(engagements.driverId, drivers.userId)), await allowedOn(s, job), among))
    .orderBy(sql`away`)
    .limit(CANDIDATES);
  return rows.filter((driver) => metresBetween(driver, pickup) <= radiusM);
}

/** Whom to ask next, in order. */
export async function candidatesFor(s: TariffServices, job: Job, { declined, timedOut }: Search): Promise<Candidate[]> {
  const unasked = await nearestFree(s, job, notInArray(drivers.userId, [...declined, ...timedOut]));
  if (unasked.length > 0 || timedOut.length === 0) return unasked;
  const again = await nearestFree(s, job, inArray(drivers.userId, timedOut));
  return again.sort((a, b) => timedOut.indexOf(a.driverId) - timedOut.indexOf(b.driverId));
}
