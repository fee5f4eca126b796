import type { Point } from '@moto/contract/common';
import type { DriverJob } from '@moto/contract/driving';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { toServerTime } from '@/services/clock';
import { currentFix } from '@/services/location';
import { wasFulfilled } from '@/utils/fulfilled';
import type { Step } from './outbox';
import { stepRoutes, type StepRoute } from './queries';

/** Each stage of a job, and the step that ends it. */
export const stepOfStage = {
  toRestaurant: stepRoutes.pickUp,
  toDoor: stepRoutes.arriveAtDoor,
  atDoor: stepRoutes.deliver,
  toPassenger: stepRoutes.arriveAtPickup,
  atPickup: stepRoutes.startRide,
  onTrip: stepRoutes.completeRide,
  cash: stepRoutes.collectCash,
} as const satisfies Record<string, StepRoute>;

export type Stage = keyof typeof stepOfStage;

export interface JobAtStage {
  job: DriverJob;
  stage: Stage;
}

const roadStages = {
  order: ['toRestaurant', 'toDoor', 'atDoor'],
  ride: ['toPassenger', 'atPickup', 'onTrip'],
} as const;

const stepsBehind: Partial<Record<DriverJob['status'], number>> = {
  picked_up: 1,
  arriving: 2,
  delivered: 3,
  arrived: 1,
  on_trip: 2,
  completed: 3,
};

function wasCancelled({ endedAt, status }: DriverJob): boolean {
  return endedAt !== null && !wasFulfilled(status);
}

export function stagesOf(job: DriverJob): Stage[] {
  return [...roadStages[job.kind], ...(job.cashToCollectKurus > 0 ? (['cash'] as const) : [])];
}

export function stepsOf({ id }: DriverJob, waiting: Step[]): StepRoute[] {
  return waiting.filter(({ jobId }) => jobId === id).map(({ route }) => route);
}

/** How the job broke off, if it did, counting the steps that still wait for a signal. */
export function breakOf(job: DriverJob, waiting: Step[]): 'handedBack' | 'cancelled' | 'unpaid' | undefined {
  const tapped = stepsOf(job, waiting);
  if (tapped.includes(stepRoutes.handBack)) return 'handedBack';
  if (wasCancelled(job) || tapped.includes(stepRoutes.cancelRide)) return 'cancelled';
  return job.unpaid || tapped.includes(stepRoutes.reportUnpaid) ? 'unpaid' : undefined;
}

/** Where the driver stands, counting those steps too. Undefined once nothing is left to do. */
export function currentStage(job: DriverJob, waiting: Step[]): Stage | undefined {
  const tapped = stepsOf(job, waiting);
  if (breakOf(job, waiting) || tapped.includes(stepRoutes.collectCard)) return undefined;
  const stages = stagesOf(job);
  const pastTapped = stages.map((stage, index) => (tapped.includes(stepOfStage[stage]) ? index + 1 : 0));
  // An order is arriving from streets away. The courier is at the door once the wait has begun.
  const done = job.status === 'arriving' && !job.waitEndsAt ? 1 : (stepsBehind[job.status] ?? 0);
  return stages[Math.max(done, ...pastTapped)];
}

export const isBeforeStart = (stage: Stage): boolean => ['toRestaurant', 'toPassenger', 'atPickup'].includes(stage);
export const isWaiting = (stage: Stage): boolean => stage === 'atDoor' || stage === 'atPickup';

/** Where to ride now. With no signal, a customer's place may be known only as an area. */
export function targetOf(job: DriverJob, stage: Stage): Point | null {
  if (stage === 'cash') return null;
  if (job.kind === 'order') return isBeforeStart(stage) ? job.restaurant : (job.door ?? job.dropArea);
  return isBeforeStart(stage) ? (job.pickup ?? job.pickupArea) : (job.drop ?? job.dropArea);
}

/** How far the driver is from that target, if it is certain that they are more than `limitM` from it. */
export function distanceBeyond(limitM: number, { job, stage }: JobAtStage): number | undefined {
  const [fix, target] = [currentFix(), targetOf(job, stage)];
  if (!fix || !target) return undefined;
  const doubtM = fix.accuracyM + ('neighbourhood' in target ? policy.jobs.coarseGridM : 0);
  const awayM = metresBetween(fix, target);
  return awayM - doubtM > limitM ? awayM : undefined;
}

/** From when the driver may report that nobody came. With no signal, the wait counts from their own tap. */
export function waitEndsAt(job: DriverJob, waiting: Step[]): string | undefined {
  const arrival = job.kind === 'order' ? stepRoutes.arriveAtDoor : stepRoutes.arriveAtPickup;
  const tappedAt = waiting.find(({ jobId, route }) => jobId === job.id && route === arrival)?.tappedAt;
  return (
    job.waitEndsAt ?? (tappedAt ? new Date(toServerTime(tappedAt) + policy.jobs.doorWaitMs).toISOString() : undefined)
  );
}
