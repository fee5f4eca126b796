import { driverShareKurus, finalFareKurus, type Trip } from '@moto/contract/fares';
import { policy, SECOND } from '@moto/contract/policy';
import { and, between, eq } from 'drizzle-orm';
import { alertIfFinishedFarAway, type Tap } from '../dispatch/taps';
import type { BookingServices } from '../dispatch/services';
import type { JobFix } from '../drivers/fixes';
import { withoutFalseFixes, type TimedFix } from '../geo/false-fixes';
import { openAlert } from '../jobs/alerts';
import { timeOfStep } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { loadRide, ratesOf } from './queries';
import { stepRide } from './steps';
import { rides, trackPoints } from './tables';

/** A fix that is less accurate than this adds more error than distance. */
const METERED_ACCURACY_M = 75;

export async function recordTracks(s: Platform, fixes: JobFix[]): Promise<void> {
  const points = fixes
    .filter(({ job, fix }) => job.status === 'on_trip' && fix.accuracyM <= METERED_ACCURACY_M)
    .map(({ job, fix: { lat, lng, at } }) => ({ jobId: job.id, at, point: s.cipher.seal({ lat, lng }) }));
  if (points.length > 0) await s.db.insert(trackPoints).values(points);
}

/** From the pickup to `end`, between the driver's two taps. */
async function measureTrip(tx: BookingServices, job: Job, end: TimedFix): Promise<Trip> {
  const start = { ...tx.cipher.open(job.places).pickup, at: orNotFound(job.startedAt) };
  const points = await tx.db
    .select()
    .from(trackPoints)
    .where(and(eq(trackPoints.jobId, job.id), between(trackPoints.at, start.at, end.at)))
    .orderBy(trackPoints.at);
  const track = points.map(({ at, point }) => ({ ...tx.cipher.open(point), at }));
  return {
    distanceM: Math.round(await tx.geo.trackMetres(withoutFalseFixes(track, start, end))),
    durationS: Math.round((+end.at - +start.at) / SECOND),
  };
}

/** Until an agent decides, a ride costs at most twice its estimate, and one finished far away no more than it. */
export function completeRide(s: BookingServices, id: string, tap: Tap): Promise<Job> {
  return stepRide(s, id, 'complete', tap, async (tx, job) => {
    const farAway = await alertIfFinishedFarAway(tx, job, tap, 'drop');
    // With no signal the driver was shown the estimate, and has asked the passenger for that.
    if (job.paysCash && tap.amountKurus !== undefined) return {};
    const { ride } = await loadRide(tx, id);
    const end = farAway ?? tx.cipher.open(job.places).drop;
    const actual = await measureTrip(tx, job, { ...end, at: timeOfStep(tx, job, tap) });
    const meteredKurus = finalFareKurus(ride, actual, ratesOf(ride));
    const fareKurus = Math.min(meteredKurus, ride.estimateKurus * (farAway ? 1 : policy.rides.reviewAboveTimes));
    const needsReview = meteredKurus > fareKurus;
    if (meteredKurus !== ride.estimateKurus) {
      await tx.db
        .update(rides)
        .set({ ...actual, meteredKurus: needsReview ? meteredKurus : null })
        .where(eq(rides.id, id));
    }
    if (needsReview) await openAlert(tx, job, 'fare_review');
    return { amountKurus: fareKurus, earningsKurus: driverShareKurus(fareKurus, ratesOf(ride)) };
  });
}
