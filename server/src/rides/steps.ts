import type { RideStatus } from '@moto/contract/rides';
import { eq } from 'drizzle-orm';
import { alertIfFinishedFarAway } from '../dispatch/assignment';
import type { JobServices } from '../jobs/services';
import { transitionOf, type StepRule, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { requireWaitIsOver } from '../jobs/waiting';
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
} as const satisfies Record<string, StepRule<RideStatus>>;

export const stepRide = transitionOf('ride', rideRules);

export function arrive(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepRide(s, id, 'arrive', taker, (tx) => ({ waitingSince: tx.clock.now() }));
}

export function startTrip(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepRide(s, id, 'start', taker, (tx) => ({ startedAt: tx.clock.now(), waitingSince: null }));
}

export function cancelRide(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepRide(s, id, 'cancel', taker, async (tx, job, by) => {
    if (by === 'driver') requireWaitIsOver(job, tx.clock.now());
    const endReason = by === 'customer' || by === 'agent' ? by : 'no_show';
    await tx.db.update(rides).set({ endReason }).where(eq(rides.id, id));
    if (by === 'driver') await alertIfFinishedFarAway(tx, job, 'pickup');
    return {};
  });
}
