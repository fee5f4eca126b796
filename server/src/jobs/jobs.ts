import type { Point } from '@moto/contract/common';
import type { ServerEventData } from '@moto/contract/events';
import { snappedToGrid } from '@moto/contract/geometry';
import { audienceOf, type JobAction } from '@moto/contract/job-events';
import { type CoarsePlace, type Party } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { GeoServices } from '../geo/geo';
import { rowsBy } from '../platform/database/look-up';
import { pick, prepared, type Slots } from '../platform/database/prepared';
import { publish } from '../platform/events';
import { cursorId, type Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { contactUserOf, isMember, restaurantIdsOf } from '../restaurants/members';
import { newCode } from './codes';
import { jobs, type Job } from './tables';

const partyKey = { customer: 'customerId', driver: 'driverId', restaurant: 'restaurantId' } as const;

/** When the work on a job began. For an order for later, that is when the kitchen gets it. */
export function placedAt(job: Job): Date {
  return job.kitchenAt ?? job.createdAt;
}

/** The jobs whose `placedAt` is no later than that. */
export function placedBy(moment: Date): SQL {
  return sql`coalesce(${lte(jobs.kitchenAt, moment)}, ${lte(jobs.createdAt, moment)})`;
}

export const isScheduled = sql`(${jobs.endedAt} is null and ${jobs.status} = 'scheduled')`;
export const isUnderWay = sql`(${jobs.endedAt} is null and ${jobs.status} <> 'scheduled')`;

/** The id of the user on that side, or of the restaurant. */
export function partyIdOf(job: Job, side: Party): string | null {
  return job[partyKey[side]];
}

/** The user who answers for a side, when someone calls it or the call centre writes to it. */
export async function contactOf(s: Platform, job: Job, side: Party): Promise<string | null> {
  const id = partyIdOf(job, side);
  return id && side === 'restaurant' ? contactUserOf(s, id) : id;
}

/** The side that a user holds in person. An agent can hold no other, since an account has one working role. */
export function personalSideOf(job: Job, userId: string): 'customer' | 'driver' | undefined {
  return (['customer', 'driver'] as const).find((side) => partyIdOf(job, side) === userId);
}

/** The sides that a user holds in a job. A member who orders from their own kitchen holds two. */
export async function sidesOf(s: Platform, job: Job, userId: string): Promise<Party[]> {
  const own = personalSideOf(job, userId);
  const sides: Party[] = own ? [own] : [];
  if (own !== 'driver' && job.restaurantId && (await isMember(s, job.restaurantId, userId))) sides.push('restaurant');
  return sides;
}

/** The first of `sidesOf`. It asks the database only about someone who is neither the customer nor the driver. */
export async function sideOf(s: Platform, job: Job, userId: string): Promise<Party | undefined> {
  return personalSideOf(job, userId) ?? (await sidesOf(s, job, userId))[0];
}

/** The jobs in which a user is the customer or the driver. */
export function onPersonalSide(userId: string): SQL {
  return sql`(${userId} in (${jobs.customerId}, ${jobs.driverId}))`;
}

/** The jobs in which a user is the customer, the driver or a member of the restaurant. */
export function onAnySide(userId: string): SQL {
  return sql`(${onPersonalSide(userId)} or ${jobs.restaurantId} = any(${restaurantIdsOf(userId)}))`;
}

const jobById = rowsBy(jobs, 'id');
const lockedJobById = prepared((db, $: Slots<{ id: string }>) =>
  db.select().from(jobs).where(eq(jobs.id, $.id)).for('no key update'),
);

export async function findJob(s: Platform, id: string): Promise<Job | undefined> {
  return (await jobById(s, id))[0];
}

/** Every change to a job and to what hangs on it (offers, money, calls) takes this lock first. */
export async function lockJob(tx: Platform, id: string): Promise<Job> {
  const [job] = await lockedJobById(tx, { id });
  return orNotFound(job);
}

/** One page of the jobs where a user or a restaurant holds that side. Order by `jobs.seq`, descending. */
export function jobsOf(partyId: string, side: Party, page: Page & { state?: 'running' | 'ended' | undefined }): SQL {
  const cursor = cursorId(page);
  const mine = eq(jobs[partyKey[side]], partyId);
  const state = page.state && (page.state === 'running' ? isNull(jobs.endedAt) : isNotNull(jobs.endedAt));
  const older = cursor ? sql`${jobs.seq} < (select seq from jobs where id = ${cursor} and ${mine})` : undefined;
  return and(mine, state, older) ?? mine;
}

/** Named by the map, never by what the customer typed. */
export function coarsePlaceAt({ geo }: GeoServices, exact: Point): CoarsePlace {
  const { street, neighbourhood } = orNotFound(geo.locality(exact), 'off_map');
  return { street, neighbourhood, ...snappedToGrid(exact, policy.jobs.coarseGridM) };
}

export function announce(s: Platform, job: Job, action: JobAction): void {
  const { id, code, status, restaurantId } = job;
  for (const audience of audienceOf[action]) {
    const version = job.versions[audience];
    const partyId = partyIdOf(job, audience);
    const data = {
      id,
      code,
      version,
      status,
      action,
      audience,
      restaurantId,
    } as ServerEventData<`${Job['kind']}.status`>;
    if (partyId) publish(s, partyId, `${job.kind}.status`, data);
  }
}

const givenAtCreation = [
  'id',
  'kind',
  'status',
  'customerId',
  'places',
  'pickupArea',
  'dropArea',
  'amountKurus',
  'earningsKurus',
  'paysCash',
] as const;
const unlessGiven = { restaurantId: null, tipKurus: 0, needsTerminal: false, deliverAt: null, kitchenAt: null };
type NewJob = Pick<Job, (typeof givenAtCreation)[number]> &
  Partial<Pick<Job, keyof typeof unlessGiven>> & { customerId: string };

/** Gives no row when the restaurant has a running order with that code. */
const insertJob = prepared((db, $: Slots<NewJob & Pick<Job, 'code' | 'createdAt'>>) =>
  db
    .insert(jobs)
    .values({
      ...pick($, ...givenAtCreation, 'restaurantId', 'tipKurus', 'needsTerminal', 'code', 'createdAt'),
      // Drizzle's own encoder for a time fails on a null slot.
      deliverAt: sql`${$.deliverAt}`,
      kitchenAt: sql`${$.kitchenAt}`,
      version: 1,
    })
    .onConflictDoNothing({ target: [jobs.restaurantId, jobs.code], where: sql`ended_at is null` })
    .returning(),
);

export async function createJob(tx: Platform, fields: NewJob): Promise<Job> {
  const createdAt = tx.clock.now();
  const [job] = await insertJob(tx, { ...unlessGiven, ...fields, code: newCode(), createdAt });
  if (!job) return createJob(tx, fields);
  announce(tx, job, 'request');
  return job;
}
