import type { Point } from '@moto/contract/common';
import { policy } from '@moto/contract/policy';
import { and, eq, gte, inArray, isNotNull, isNull, lte, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { barOnDriver } from '../drivers/eligibility';
import { drivers } from '../drivers/tables';
import { driverBlocks } from '../feedback/tables';
import type { Job } from '../jobs/tables';
import { balanceOf } from '../ledger/accounts';
import { after } from '../platform/clock';
import { nearestTo, projected, roughlyWithin } from '../platform/database/nearness';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { currentTariff, type TariffServices } from '../tariff/tariff';
import type { Courier, WaitingJob } from './planning/plan';
import { isOpenToOffers, runOf } from './runs';
import { engagements } from './tables';

/** Up to this many waiting jobs, asking the index about each is cheaper than reading every driver. */
const FEW_JOBS = 12;

export const driverPosition = projected({ lat: drivers.lastLat, lng: drivers.lastLng });

const carriesTerminal = sql`${drivers.hasTerminal}`;

/** A look-up for each driver. Written as `not exists`, it may become a join, which examines every driver in reach. */
function noRowIn(table: PgTable, where: SQL | undefined): SQL {
  return sql`(select true from ${table} where ${where} limit 1) is null`;
}

export function onDuty(now: Date): SQL {
  return sql`${drivers.online} and ${gte(drivers.lastSeenAt, after(now, -policy.matching.seenWithinMs))}`;
}

async function underCashCeiling(s: TariffServices): Promise<SQL> {
  return lte(balanceOf('driver', sql`drivers.user_id`), (await currentTariff(s)).driverCashCeilingKurus);
}

async function canCollect(
  s: TariffServices,
  job: Pick<WaitingJob, 'paysCash' | 'needsTerminal'>,
): Promise<SQL | undefined> {
  if (job.needsTerminal) return carriesTerminal;
  return job.paysCash ? underCashCeiling(s) : undefined;
}

async function allowedOn(s: TariffServices, job: Job): Promise<SQL | undefined> {
  const customerId = orNotFound(job.customerId);
  return and(
    sql`${drivers.online}`,
    ne(drivers.userId, customerId),
    isNull(barOnDriver(s.clock.now())),
    noRowIn(driverBlocks, and(eq(driverBlocks.customerId, customerId), eq(driverBlocks.driverId, drivers.userId))),
    await canCollect(s, job),
  );
}

export async function mayTake(s: TariffServices, driverId: string, job: Job): Promise<boolean> {
  return (await s.db.$count(drivers, and(eq(drivers.userId, driverId), await allowedOn(s, job)))) > 0;
}

/** Every driver of whom `mayTake` is true. */
export async function driverIdsAllowedOn(s: TariffServices, job: Job): Promise<string[]> {
  const rows = await s.db
    .select({ id: drivers.userId })
    .from(drivers)
    .where(await allowedOn(s, job));
  return rows.map(({ id }) => id);
}

/** Whether any driver is at work within reach of a place, however busy. It takes no account of who is asking. */
export async function isCourierInReach(s: Platform, place: Point, which?: SQL): Promise<boolean> {
  const now = s.clock.now();
  const atWork = and(onDuty(now), isNull(barOnDriver(now)));
  const inReach = and(atWork, roughlyWithin(driverPosition, place, policy.matching.radiusM), which);
  return (await s.db.select({ id: drivers.userId }).from(drivers).where(inReach).limit(1)).length > 0;
}

/** With `kitchen`, a terminal must be in reach of it now, or food would be cooked that nobody can take. */
export async function requireTerminal(s: TariffServices, kitchen: Point | undefined): Promise<void> {
  if (!(await currentTariff(s)).cardAtDoor) throw new Problem('terminal_not_accepted');
  if (kitchen && !(await isCourierInReach(s, kitchen, carriesTerminal))) throw new Problem('no_terminal_nearby');
}

/** The drivers who could be made an offer now, with their runs: all of them, or those among `ids`. */
export async function availableCouriers(s: TariffServices, ids?: string[]): Promise<Courier[]> {
  const now = s.clock.now();
  const noOffer = noRowIn(engagements, and(eq(engagements.driverId, drivers.userId), isNotNull(engagements.offer)));
  const rows = await s.db
    .select({
      id: drivers.userId,
      position: { lat: sql<number>`last_lat`, lng: sql<number>`last_lng` },
      takesCash: sql<boolean>`${await underCashCeiling(s)}`,
      hasTerminal: drivers.hasTerminal,
    })
    .from(drivers)
    .where(and(onDuty(now), ids && inArray(drivers.userId, ids), noOffer, isNull(barOnDriver(now))));
  const couriers = rows.map(async (row) => {
    const run = await runOf(s, row.id);
    return isOpenToOffers(run) ? [{ ...row, start: { at: row.position, time: +now }, stops: run.stops }] : [];
  });
  return (await Promise.all(couriers)).flat();
}

async function nearestIdleIds(s: TariffServices, job: WaitingJob, count: number): Promise<string[]> {
  const now = s.clock.now();
  // The index is asked for a little more than its circle, and every driver found here must truly be in reach.
  const inReach = and(onDuty(now), roughlyWithin(driverPosition, job.pickup, policy.matching.radiusM * 0.98));
  // `offset 0` makes PostgreSQL sort first, so the costlier checks stop at the first few drivers who pass them.
  const nearestFirst = sql`(
    select *, ${nearestTo(driverPosition, job.pickup)} as away from ${drivers} where ${inReach} order by away offset 0
  ) drivers`;
  const rows = await s.db
    .select({ id: sql<string>`user_id` })
    .from(nearestFirst)
    .where(
      and(
        noRowIn(engagements, eq(engagements.driverId, drivers.userId)),
        notInArray(drivers.userId, [...job.excluded, ...job.lapsed]),
        isNull(barOnDriver(now)),
        await canCollect(s, job),
      ),
    )
    .orderBy(sql`away`)
    .limit(count);
  return rows.map(({ id }) => id);
}

/**
 * Every courier who could matter to the plan for these jobs. When each job has as many idle drivers in reach as there
 * are jobs, one of its nearest is left whatever the others take, and the rest of the city need not be read.
 */
export async function couriersFor(s: TariffServices, waiting: WaitingJob[]): Promise<Courier[]> {
  if (waiting.length > FEW_JOBS) return availableCouriers(s);
  const nearest = await Promise.all(waiting.map((job) => nearestIdleIds(s, job, waiting.length)));
  return availableCouriers(s, nearest.every((ids) => ids.length === waiting.length) ? nearest.flat() : undefined);
}
