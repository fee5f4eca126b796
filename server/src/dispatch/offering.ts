import { randomUUID } from 'node:crypto';
import type { Point } from '@moto/contract/common';
import type { Offer } from '@moto/contract/driving';
import { metresBetween } from '@moto/contract/geometry';
import { policy, SECOND } from '@moto/contract/policy';
import { min } from 'date-fns/min';
import pTimeout from 'p-timeout';
import type { GeoServices } from '../geo/geo';
import { estimatedRoadM } from '../geo/travel-time';
import { lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { cashToCollect, paymentsOfJob } from '../payments/views';
import { after } from '../platform/clock';
import { publish } from '../platform/events';
import { transact } from '../platform/platform';
import { availableCouriers, driverIdsAllowedOn, mayTake } from './couriers';
import { disengage, engagementBy } from './engagements';
import { currentPace } from './pace';
import { planOfferTo, type Courier, type PlannedOffer } from './planning/plan';
import { storedStops } from './runs';
import { scheduleSearch, searchOf } from './search';
import type { DispatchServices } from './services';
import { engagements } from './tables';
import { plannedJob } from './waiting-jobs';

export type OfferServices = DispatchServices & GeoServices;
type Distances = Pick<Offer, 'toPickupM' | 'distanceM' | 'run'>;
type Leg = [Point, Point];

/** An offer waits no longer than this for the router, and then shows an estimate. */
const ROUTE_WITHIN_MS = SECOND;

async function roadMetres({ geo, clock }: OfferServices, legs: Leg[]): Promise<number> {
  const lengths = legs.map(async ([from, to]) => {
    const route = pTimeout(geo.route(from, to, clock.now()), { milliseconds: ROUTE_WITHIN_MS });
    return (await route.catch(() => undefined))?.distanceM ?? estimatedRoadM(from, to);
  });
  return Math.round((await Promise.all(lengths)).reduce((sum, metres) => sum + metres, 0) / 100) * 100;
}

const legsOf = (from: Point, places: Point[]): Leg[] => places.map((to, index) => [places[index - 1] ?? from, to]);

const without = (legs: Leg[], others: Leg[]): Leg[] =>
  legs.filter(([from, to]) => others.every((other) => metresBetween(from, other[0]) + metresBetween(to, other[1]) > 0));

/** Distances are measured to the coarse points: exact ones, seen from a few places, would give the door away. */
export async function measureOffer(
  s: OfferServices,
  { id, pickupArea, dropArea }: Pick<Job, 'id' | 'pickupArea' | 'dropArea'>,
  courier: Courier,
  { stops }: PlannedOffer,
): Promise<Distances> {
  const pickupIndex = stops.findIndex(({ jobId }) => jobId === id);
  const legs = legsOf(courier.position, stops.map(({ at }) => at).with(pickupIndex, pickupArea));
  const [toPickupM, distanceM] = await Promise.all([
    roadMetres(s, legs.slice(0, pickupIndex + 1)),
    roadMetres(s, [[pickupArea, dropArea]]),
  ]);
  if (courier.stops.length === 0) return { toPickupM, distanceM };
  const before = legsOf(
    courier.position,
    courier.stops.map(({ at }) => at),
  );
  const [gainedM, lostM] = await Promise.all([
    roadMetres(s, without(legs, before)),
    roadMetres(s, without(before, legs)),
  ]);
  const run = { addedM: Math.max(0, gainedM - lostM), followsLastStop: pickupIndex === courier.stops.length };
  return { toPickupM, distanceM, run };
}

/** Returns false if the job or the driver has been taken since the plan was made. */
export function makeOffer(s: DispatchServices, planned: PlannedOffer, distances: Distances): Promise<boolean> {
  return transact(s, async (tx) => {
    const job = await lockJob(tx, planned.jobId);
    const search = await searchOf(tx, job.id);
    if (!search) return false;
    const expiresAt = min([after(tx.clock.now(), policy.matching.offerMs), search.endsAt]);
    const offer: Offer = {
      id: randomUUID(),
      jobId: job.id,
      kind: job.kind,
      expiresAt: expiresAt.toISOString(),
      pickup: job.pickupArea,
      drop: job.dropArea,
      ...distances,
      earningsKurus: job.earningsKurus,
      cashToCollectKurus: job.paysCash ? cashToCollect(job, await paymentsOfJob(tx, job.id)) : 0,
      needsTerminal: job.needsTerminal || undefined,
      ...(await tx.jobKinds[job.kind].offerDetails(tx, job)),
    };
    const [engaged] = await tx.db
      .insert(engagements)
      .values({
        driverId: planned.courierId,
        jobId: job.id,
        offerId: offer.id,
        offer,
        stops: storedStops(planned.stops),
      })
      .onConflictDoNothing()
      .returning();
    if (!engaged) return false;
    publish(tx, planned.courierId, 'offer.new', offer);
    await scheduleSearch(tx, search, expiresAt);
    return true;
  });
}

/**
 * Offers a waiting job to the driver whom an agent chose, at any distance and in place of any other live offer.
 * Returns false if that driver cannot take it now. The caller holds the job's lock.
 */
export async function offerToDriver(tx: OfferServices, job: Job, driverId: string): Promise<boolean> {
  if (!(await searchOf(tx, job.id)) || !(await mayTake(tx, driverId, job))) return false;
  if ((await engagementBy(tx, 'jobId', job.id))?.driverId === driverId) return true;
  const [courier] = await availableCouriers(tx, [driverId]);
  const planned = courier && planOfferTo(courier, plannedJob(tx, job), +tx.clock.now(), await currentPace(tx));
  if (!planned) return false;
  await disengage(tx, job.id);
  return makeOffer(tx, planned, await measureOffer(tx, job, courier, planned));
}

/** The couriers whom `offerToDriver` would accept for this job. */
export async function couriersAbleToTake(s: DispatchServices, job: Job): Promise<Courier[]> {
  if (!(await searchOf(s, job.id))) return [];
  const couriers = await availableCouriers(s, await driverIdsAllowedOn(s, job));
  const [waiting, pace] = [plannedJob(s, job), await currentPace(s)];
  return couriers.filter((courier) => planOfferTo(courier, waiting, +s.clock.now(), pace));
}
