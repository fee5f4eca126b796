import type { Point } from '@moto/contract/common';
import type { JobKind } from '@moto/contract/jobs';
import { MINUTE } from '@moto/contract/policy';
import { deliveredAt, timetable, type Pace, type Start, type Stop, type Visit } from './timetable';
import type { Tolerance } from './tolerance';

export const runRules = {
  mostOrders: 3,
  /** Sharing a run may make an order this much later than it would be alone. */
  mostDelayMs: 8 * MINUTE,
  /** Any job can be the next one of a courier who is this close to handing over their last delivery. */
  endingWithinMs: 5 * MINUTE,
};

export interface PlannedJob {
  id: string;
  kind: JobKind;
  pickup: Point;
  drop: Point;
  readyAt: number;
}

/** A courier's run as it stands. An idle courier has no visits. */
export interface Run {
  /** Where the courier is, and when they could turn towards another stop. */
  here: Start;
  /** Where and when the leg to the first stop began. */
  start: Start;
  visits: readonly Visit[];
}

/** A run with one more job on it. */
export interface Fit {
  start: Start;
  stops: Stop[];
  /** The customers' lost time plus the courier's, beside a courier who stood at the counter and rode straight. */
  wasteMs: number;
}

const endOf = ({ here, visits }: Pick<Run, 'here' | 'visits'>): Start => {
  const last = visits.at(-1);
  return last ? { at: last.stop.at, time: last.leavesAt } : here;
};

const sumOfDeliveries = (visits: readonly Visit[]): number =>
  visits.reduce((sum, { stop, doneAt }) => sum + (stop.kind === 'drop' ? doneAt : 0), 0);

/** When the food would change hands, if the courier rode to the job's pickup from there. */
const pickedUpAt = (from: Start, job: PlannedJob, pace: Pace): number =>
  Math.max(from.time + pace.rideMs(from.at, job.pickup) + pace.pickupMs / 2, job.readyAt);

/** When the job would be picked up if this courier finished their run first. */
export function pickedUpAloneAt(run: Run, job: PlannedJob, pace: Pace): number {
  return pickedUpAt(endOf(run), job, pace);
}

/** The first of the run's stops that the job's pickup could go before. Past the last stop, the job does not fit at all. */
function firstPlacing({ visits, start }: Run, job: PlannedJob, now: number, pace: Pace): number {
  const [first, second] = visits;
  if (!first) return 0;
  if (job.kind === 'ride') return !second && first.doneAt - now <= runRules.endingWithinMs ? 1 : Infinity;
  if (visits.filter(({ stop }) => stop.kind === 'drop').length >= runRules.mostOrders) return Infinity;
  const isAtFirstStop = now >= start.time + pace.rideMs(start.at, first.stop.at);
  return isAtFirstStop ? 1 : 0;
}

interface FitLimits extends Tolerance {
  /** The soonest that any courier could pick the job up without sharing. */
  aloneAt: number;
}

/** The least wasteful way for a run to take a job, or undefined when every way is too wasteful or makes an order late. */
export function bestFit(run: Run, job: PlannedJob, limits: FitLimits, now: number, pace: Pace): Fit | undefined {
  const first = firstPlacing(run, job, now, pace);
  if (first > run.visits.length) return undefined;
  const pickup: Stop = { kind: 'pickup', jobId: job.id, at: job.pickup, readyAt: Math.max(now, job.readyAt) };
  const handlingMs = (pace.pickupMs + pace.dropMs) / 2;
  const straightMs = pace.rideMs(job.pickup, job.drop) + handlingMs;
  const ideallyAt = Math.max(now + pace.pickupMs / 2, job.readyAt) + straightMs;
  const idealCostMs = sumOfDeliveries(run.visits) + ideallyAt + endOf(run).time + straightMs + handlingMs;
  const wasteOf = (visits: readonly Visit[]): number =>
    sumOfDeliveries(visits) + endOf({ here: run.here, visits }).time - idealCostMs;
  // An order that is late already is no bar, so long as this job makes it no later.
  const isMadeLate = ({ stop, doneAt }: Visit): boolean =>
    stop.kind === 'drop' && doneAt > stop.latestAt && doneAt > (deliveredAt(run.visits, stop.jobId) ?? 0);

  let best: Fit | undefined;
  // A further stop makes nothing earlier, so a run that fails without the job's drop fails wherever that goes.
  const isHopeless = (withoutDrop: readonly Visit[], pickedAt: number): boolean =>
    pickedAt > limits.aloneAt + runRules.mostDelayMs ||
    wasteOf(withoutDrop) + pickedAt + straightMs > (best?.wasteMs ?? limits.mostWasteMs);

  for (let pickupIndex = first; pickupIndex <= run.visits.length; pickupIndex++) {
    const previous = run.visits[pickupIndex - 1];
    // A job that queues behind a long run takes a place that one going the same way could have had.
    const followsLongRun =
      pickupIndex === run.visits.length && (previous?.doneAt ?? now) - now > runRules.endingWithinMs;
    if (followsLongRun && !limits.queuesBehind) continue;
    const soonestAt = previous
      ? previous.doneAt + pace.rideMs(previous.stop.at, job.pickup)
      : pickedUpAt(run.here, job, pace);
    if (isHopeless(run.visits, soonestAt)) continue;
    const start = previous ? run.start : run.here;
    const withPickup = run.visits.map(({ stop }) => stop).toSpliced(pickupIndex, 0, pickup);
    const untilDrop = timetable(start, withPickup, pace);
    const pickedAt = untilDrop[pickupIndex]?.doneAt ?? Infinity;
    if (isHopeless(untilDrop, pickedAt) || untilDrop.some(isMadeLate)) continue;

    const latestAt = Math.min(limits.aloneAt, pickedAt) + straightMs + runRules.mostDelayMs;
    for (let dropIndex = pickupIndex + 1; dropIndex <= withPickup.length; dropIndex++) {
      const stops = withPickup.toSpliced(dropIndex, 0, { kind: 'drop', jobId: job.id, at: job.drop, latestAt });
      const visits = timetable(start, stops, pace);
      const wasteMs = wasteOf(visits);
      // A tie goes to the later placing, so that earlier orders keep their turn.
      if (visits.some(isMadeLate) || wasteMs > (best?.wasteMs ?? limits.mostWasteMs)) continue;
      best = { start, stops, wasteMs };
    }
  }
  return best;
}
