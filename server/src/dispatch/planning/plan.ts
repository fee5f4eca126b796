import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { MINUTE, policy } from '@moto/contract/policy';
import { bestFit, pickedUpAloneAt, type Fit, type PlannedJob, type Run } from './fit';
import { timetable, type Pace, type Start, type Stop } from './timetable';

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

const WASTE_AT_FIRST_MS = 7 * MINUTE;
const WASTE_PER_WAITED_MS = 0.6;
const LAST_RESORT_AFTER_MS = 25 * MINUTE;
/** With so few couriers in reach, a better run is unlikely to come by, and the last resort comes sooner. */
const FEW_COURIERS = 4;
const LAST_RESORT_AMONG_FEW_AFTER_MS = 8 * MINUTE;

/** A new order joins only a run that goes its way. It gets less choosy as it waits, and takes any before it is given up. */
function allowedWasteMs(job: WaitingJob, couriersInReach: number, now: number): number {
  const waitedMs = now - job.waitingSince;
  const lastResortAfterMs = couriersInReach <= FEW_COURIERS ? LAST_RESORT_AMONG_FEW_AFTER_MS : LAST_RESORT_AFTER_MS;
  return job.kind === 'ride' || waitedMs >= lastResortAfterMs
    ? Infinity
    : WASTE_AT_FIRST_MS + WASTE_PER_WAITED_MS * waitedMs;
}

function candidateOf(
  { id, takesCash, hasTerminal, position, start, stops }: Courier,
  now: number,
  pace: Pace,
): Candidate {
  const here = { at: position, time: Math.max(now, start.time) };
  return { id, takesCash, hasTerminal, here, start, visits: timetable(start, stops, pace) };
}

/** The offer to the first of the candidates whose run the job fits with. */
function firstFit(
  job: PlannedJob,
  candidates: Candidate[],
  mostWasteMs: number,
  now: number,
  pace: Pace,
): PlannedOffer | undefined {
  const aloneAt = Math.min(...candidates.map((run) => pickedUpAloneAt(run, job, pace)));
  for (const run of candidates) {
    const fit = bestFit(run, job, { aloneAt, mostWasteMs }, now, pace);
    if (fit) return { ...fit, jobId: job.id, courierId: run.id };
  }
  return undefined;
}

/** While any courier in reach is idle, food goes straight. Only otherwise does it join a run. */
function firstAvailable(job: WaitingJob, inOrder: Candidate[], { now, pace }: City): PlannedOffer | undefined {
  const idle = inOrder.find(({ visits }) => visits.length === 0);
  if (idle) return firstFit(job, [idle], Infinity, now, pace);
  return firstFit(job, inOrder, allowedWasteMs(job, inOrder.length, now), now, pace);
}

/** The offer to a courier who was chosen by hand. It may waste time, but may not make an order late. */
export function planOfferTo(courier: Courier, job: PlannedJob, now: number, pace: Pace): PlannedOffer | undefined {
  return firstFit(job, [candidateOf(courier, now, pace)], Infinity, now, pace);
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
