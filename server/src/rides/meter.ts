import { driverShareKurus, finalFareKurus } from '@moto/contract/fares';
import { policy, SECOND } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { alertIfFinishedFarAway } from '../dispatch/assignment';
import type { BookingServices } from '../dispatch/services';
import type { JobFix } from '../drivers/fixes';
import { closeAlert, openAlert } from '../jobs/alerts';
import type { Author } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { wrongStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { canChargeMore } from '../payments/outcomes';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { loadRide, ratesOf } from './queries';
import { stepRide } from './steps';
import { rides, trackPoints } from './tables';

export async function recordTracks(s: Platform, fixes: JobFix[]): Promise<void> {
  const points = fixes
    .filter(({ job }) => job.status === 'on_trip')
    .map(({ job, fix: { lat, lng, at } }) => ({ jobId: job.id, at, point: s.cipher.seal({ lat, lng }) }));
  if (points.length > 0) await s.db.insert(trackPoints).values(points);
}

/** Nothing above twice the estimate is charged until an agent approves it. */
export function completeRide(s: BookingServices, id: string, taker: Taker): Promise<Job> {
  return stepRide(s, id, 'complete', taker, async (tx, job) => {
    const { ride } = await loadRide(tx, id);
    const track = await tx.db.select().from(trackPoints).where(eq(trackPoints.jobId, id)).orderBy(trackPoints.at);
    const actual = {
      distanceM: Math.round(await tx.geo.trackMetres(track.map(({ point }) => tx.cipher.open(point)))),
      durationS: Math.round((+tx.clock.now() - +orNotFound(job.startedAt)) / SECOND),
    };
    const meteredKurus = finalFareKurus(ride, actual, ratesOf(ride));
    const fareKurus = Math.min(meteredKurus, ride.estimateKurus * policy.rides.reviewAboveTimes);
    const needsReview = meteredKurus > fareKurus;
    if (meteredKurus !== ride.estimateKurus) {
      await tx.db
        .update(rides)
        .set({ ...actual, meteredKurus: needsReview ? meteredKurus : null })
        .where(eq(rides.id, id));
    }
    await alertIfFinishedFarAway(tx, job, 'drop');
    if (needsReview) await openAlert(tx, job, 'fare_review');
    return { amountKurus: fareKurus, earningsKurus: driverShareKurus(fareKurus, ratesOf(ride)) };
  });
}

/** Charges the part that was held back. */
export function approveFare(s: JobServices, id: string, agent: Author): Promise<Job> {
  return stepRide(s, id, 'approve_fare', agent, async (tx, job) => {
    const { ride, payments } = await loadRide(tx, id);
    if (ride.meteredKurus === null) return 'unchanged';
    if (!(await canChargeMore(tx, job, payments))) throw wrongStep(job);
    await tx.db.update(rides).set({ meteredKurus: null }).where(eq(rides.id, id));
    await closeAlert(tx, job, 'fare_review');
    return { amountKurus: ride.meteredKurus, earningsKurus: driverShareKurus(ride.meteredKurus, ratesOf(ride)) };
  });
}
