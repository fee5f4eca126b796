import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { MINUTE, policy } from '@moto/contract/policy';
import { bestFit, pickedUpAloneAt, type Fit, type PlannedJob, type Run } from './fit';
import { timetable, type Pace, type Start, type Stop } from './timetable';
import { anyRun, toleranceAfter, type Tolerance } from './tolerance';

export interface WaitingJob extends PlannedJob {
  waitingSince: number;
  paysCash: boolean;
  needsTerminal?: boolean;
  /** Never asked: the customer, the drivers they have blocked, and those who declined in this round. */
  excluded: readonly string[];
  /** Drivers who let its offer lapse, longest ago first. They are asked again after the others. */
  lapsed: readonly string[];
}

/** A driver who is online and eligible, with no live offer, no passenger and no unconfirmed cash. */
export interface Courier {
  id: string;
  position: Point;
  /** False while they owe more cash than the tariff allows. */
  takesCash: boolean;
  hasTerminal?: boolean;
  /** Where and when the leg to the first stop began. */
  start: Start;
  /** What is left to do, in order. An idle courier has no stops. */
  stops: readonly Stop[];
}

export interface City {
  now: number;
  jobs: readonly WaitingJob[];
  couriers: readonly Courier[];
  pace: Pace;
}

/** `stops` is the courier's whole run, if they accept. */
export interface PlannedOffer extends Fit {
  jobId: string;
  courierId: string;
}

type Candidate = Run & Pick<Courier, 'id' | 'takesCash' | 'hasTerminal'>;

/** An order that would take any run still fits only those that waste at most this much more than the best. */
const NEARLY_BEST_MS = 2 * MINUTE;

function candidateOf(
  { id, takesCash, hasTerminal, position, start, stops }: Courier,
  now: number,
  pace: Pace,
): Candidate {
  const here = { at: position, time: Math.max(now, start.time) };
  return { id, takesCash, hasTerminal, here, start, visits: timetable(start, stops, pace) };
}

/** An offer for each of the candidates whose run the job fits with, in their order. */
function* fits(
  job: PlannedJob,
  candidates: Candidate[],
  tolerance: Tolerance,
  { now, pace }: Pick<City, 'now' | 'pace'>,
): Generator<PlannedOffer, undefined> {
  const limits = { ...tolerance, aloneAt: Math.min(...candidates.map((run) => pickedUpAloneAt(run, job, pace))) };
  for (const run of candidates) {
    const fit = bestFit(run, job, limits, now, pace);
    if (fit) yield { ...fit, jobId: job.id, courierId: run.id };
  }
}

/** While any courier in reach is idle, food goes straight. Only otherwise does it join a run. */
function firstAvailable(job: WaitingJob, inOrder: Candidate[], city: City): PlannedOffer | undefined {
  const idle = inOrder.find(({ visits }) => visits.length === 0);
  if (idle) return fits(job, [idle], anyRun, city).next().value;
  if (job.kind === 'ride') return fits(job, inOrder, anyRun, city).next().value;
  const tolerance = toleranceAfter(city.now - job.waitingSince, inOrder.length);
  if (tolerance !== anyRun) return fits(job, inOrder, tolerance, city).next().value;
  const offers = [...fits(job, inOrder, anyRun, city)];
  const leastMs = Math.min(...offers.map(({ wasteMs }) => wasteMs));
  return offers.find(({ wasteMs }) => wasteMs <= leastMs + NEARLY_BEST_MS);
}

/** The offer to a courier who was chosen by hand. It may waste time, but may not make an order late. */
export function planOfferTo(courier: Courier, job: PlannedJob, now: number, pace: Pace): PlannedOffer | undefined {
  return fits(job, [candidateOf(courier, now, pace)], anyRun, { now, pace }).next().value;
}

function offerFor(job: WaitingJob, unasked: Iterable<Candidate>, city: City): PlannedOffer | undefined {
  const nearestFirst = Array.from(unasked, (run) => ({ run, awayM: metresBetween(run.here.at, job.pickup) }))
    .filter(({ run, awayM }) => awayM <= policy.matching.radiusM && !job.excluded.includes(run.id))
    .filter(({ run }) => (job.needsTerminal ? run.hasTerminal : run.takesCash || !job.paysCash))
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ run }) => run);
  const fresh = nearestFirst.filter(({ id }) => !job.lapsed.includes(id));
  const askedBefore = job.lapsed.flatMap((lapsedId) => nearestFirst.filter(({ id }) => id === lapsedId));
  return firstAvailable(job, fresh, city) ?? firstAvailable(job, askedBefore, city);
}

/** Every offer to make now, at most one for each job and each courier. The job that has waited longest chooses first. */
export function planOffers(city: City): PlannedOffer[] {
  const unasked = new Map(city.couriers.map((courier) => [courier.id, candidateOf(courier, city.now, city.pace)]));
  const offers: PlannedOffer[] = [];
  for (const job of city.jobs.toSorted((a, b) => a.waitingSince - b.waitingSince)) {
    const offer = offerFor(job, unasked.values(), city);
    if (!offer) continue;
    offers.push(offer);
    unasked.delete(offer.courierId);
  }
  return offers;
}
