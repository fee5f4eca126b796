import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import type { RideStatus } from '@moto/contract/rides';
import { eq } from 'drizzle-orm';
import { runOf } from '../dispatch/runs';
import { alertIfFinishedFarAway, isFresh, isFurtherThan, positionAt, type Tap } from '../dispatch/taps';
import type { Author } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { timeOfStep, transitionOf, wrongStep, type StepRule } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { requireWaitIsOver } from '../jobs/waiting';
import { Problem } from '../platform/problem';
import { rides } from './tables';

const beforeTrip = ['assigned', 'arrived'] as const;

/** Every way in which a ride can change. */
export const rideRules = {
  assign: { from: { driver: ['searching'] }, to: 'assigned' },
  unassign: { from: { driver: beforeTrip, agent: beforeTrip, system: beforeTrip }, to: 'searching' },
  give_up: { from: { system: ['searching'] }, to: 'no_driver', ends: 'abandoned' },
  arrive: { from: { driver: ['assigned'] }, to: 'arrived' },
  start: { from: { driver: ['arrived'] }, to: 'on_trip' },
  complete: { from: { driver: ['on_trip'] }, to: 'completed', ends: 'completed' },
  cancel: {
    from: { customer: ['searching', 'assigned'], driver: ['arrived'], agent: ['searching', ...beforeTrip, 'on_trip'] },
    to: 'cancelled',
    ends: 'abandoned',
  },
  approve_fare: { from: { agent: ['completed'] } },
  waive_fare: { from: { agent: ['completed'], system: ['completed'] } },
  keep_estimate: { from: { system: ['completed'] } },
} as const satisfies Record<string, StepRule<RideStatus>>;

export const stepRide = transitionOf('ride', rideRules);

/** A tap that waited for a signal is not refused, since the whole trip may be waiting behind it. */
export function arrive(s: JobServices, id: string, tap: Tap): Promise<Job> {
  return stepRide(s, id, 'arrive', tap, async (tx, job) => {
    // A passenger never shares a run, so a ride that follows a delivery waits for it to end.
    const foodAboard = (await runOf(tx, tap.userId)).stops.some(({ jobId }) => jobId !== id);
    if (foodAboard && isFresh(tx, tap)) throw wrongStep(job);
    const position = await positionAt(tx, tap);
    const { pickup } = tx.cipher.open(job.places);
    if (position && isFresh(tx, position) && isFurtherThan(policy.jobs.atPickupWithinM, position, pickup)) {
      throw new Problem('too_far_from_pickup', { distanceM: Math.round(metresBetween(position, pickup)) });
    }
    return { waitingSince: timeOfStep(tx, job, tap) };
  });
}

export function startTrip(s: JobServices, id: string, tap: Tap): Promise<Job> {
  return stepRide(s, id, 'start', tap, (tx, job) => ({ startedAt: timeOfStep(tx, job, tap), waitingSince: null }));
}

export function cancelRide(s: JobServices, id: string, taker: Tap | Author): Promise<Job> {
  return stepRide(s, id, 'cancel', taker, async (tx, job, by) => {
    if (by === 'driver') requireWaitIsOver(job, tx.clock.now());
    const endReason = by === 'customer' || by === 'agent' ? by : 'no_show';
    await tx.db.update(rides).set({ endReason }).where(eq(rides.id, id));
    if (by === 'driver' && !('by' in taker)) await alertIfFinishedFarAway(tx, job, taker, 'pickup');
    return {};
  });
}
