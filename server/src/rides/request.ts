import type { Point } from '@moto/contract/common';
import { fareKurusFor } from '@moto/contract/fares';
import type { RoadRoute } from '@moto/contract/geo';
import { metresBetween } from '@moto/contract/geometry';
import type { RideEnds, RideRequest } from '@moto/contract/rides';
import { fieldsWithoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, isNull } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { startSearch } from '../dispatch/search';
import type { BookingServices } from '../dispatch/services';
import { coarsePlaceAt, createJob } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { withPayment } from '../payments/holds';
import { findMethod } from '../payments/methods';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { rides } from './tables';

const SHORTEST_RIDE_M = 50;

type Named = Point & { text: string };

/** The names are the passenger's, where given. The driver reads them too, but never in an offer. */
function namedEnds({ geo }: BookingServices, ends: RideEnds & Partial<RideRequest>): { pickup: Named; drop: Named } {
  const picked = fieldsWithoutContactDetails({ pickup: ends.pickupText ?? '', drop: ends.dropText ?? '' });
  const named = (at: Point, name: string): Named => {
    const onMap = orNotFound(geo.reverse(at), 'off_map');
    return { ...at, text: name || onMap.text };
  };
  return {
    pickup: named({ lat: ends.pickupLat, lng: ends.pickupLng }, picked.pickup),
    drop: named({ lat: ends.dropLat, lng: ends.dropLng }, picked.drop),
  };
}

export async function estimateRide(s: BookingServices, ends: RideEnds): Promise<RoadRoute & { fareKurus: number }> {
  const { pickup, drop } = namedEnds(s, ends);
  if (metresBetween(pickup, drop) < SHORTEST_RIDE_M) throw new Problem('ride_too_short');
  const route = orNotFound(await s.geo.route(pickup, drop, s.clock.now()), 'no_route');
  return { ...route, fareKurus: fareKurusFor(route) };
}

async function refuseSecondRide(s: Platform, customerId: string): Promise<void> {
  const running = and(eq(jobs.customerId, customerId), eq(jobs.kind, 'ride'), isNull(jobs.endedAt));
  if ((await s.db.$count(jobs, running)) > 0) throw new Problem('ride_under_way');
}

export async function requestRide(
  s: BookingServices,
  customerId: string,
  id: string,
  request: RideRequest,
): Promise<void> {
  const { fareKurus, distanceM, durationS } = await estimateRide(s, request);
  if (fareKurus > (request.fareKurus ?? fareKurus)) throw new Problem('fare_changed');
  const method = orNotFound(await findMethod(s, customerId, request.paymentMethodId));
  const { pickup, drop } = namedEnds(s, request);
  // Once before the card is touched, and again under the lock for two requests at once.
  await refuseSecondRide(s, customerId);

  await withPayment(s, { jobId: id, method, amountKurus: fareKurus }, async (tx) => {
    await lockUser(tx, customerId);
    await refuseSecondRide(tx, customerId);
    const job = await createJob(tx, {
      id,
      kind: 'ride',
      status: 'searching',
      customerId,
      places: tx.cipher.seal({ pickup, drop: { ...drop, note: '', building: '', floor: '', flat: '' } }),
      pickupArea: coarsePlaceAt(tx, pickup),
      dropArea: coarsePlaceAt(tx, drop),
      amountKurus: fareKurus,
      earningsKurus: fareKurus,
      paysCash: method.kind === 'cash',
    });
    await tx.db.insert(rides).values({ id, estimateKurus: fareKurus, distanceM, durationS });
    await startSearch(tx, job);
  });
}
