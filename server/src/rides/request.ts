import type { Point } from '@moto/contract/common';
import { driverShareKurus, fareKurusFor } from '@moto/contract/fares';
import type { RoadRoute } from '@moto/contract/geo';
import { metresBetween } from '@moto/contract/geometry';
import type { RideEnds, RideRequest } from '@moto/contract/rides';
import type { FareRates } from '@moto/contract/tariff';
import { fieldsWithoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, isNull } from 'drizzle-orm';
import { lockUser } from '../accounts/accounts';
import { requireTerminal } from '../dispatch/couriers';
import { startSearch } from '../dispatch/search';
import type { BookingServices } from '../dispatch/services';
import { coarsePlaceAt, createJob } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { creditToward } from '../payments/credit';
import { withPayment, type Charge } from '../payments/holds';
import { collectionOf, findMethod } from '../payments/methods';
import type { Visit } from '../payments/provider';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { currentTariff } from '../tariff/tariff';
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

export async function estimateRide(
  s: BookingServices,
  ends: RideEnds,
): Promise<RoadRoute & { fareKurus: number; rates: FareRates }> {
  const { pickup, drop } = namedEnds(s, ends);
  if (metresBetween(pickup, drop) < SHORTEST_RIDE_M) throw new Problem('ride_too_short');
  const route = orNotFound(await s.geo.route(pickup, drop, s.clock.now()), 'no_route');
  const { fareBaseKurus, farePerKmKurus, farePerMinuteKurus, minimumFareKurus, fareSharePercent } =
    await currentTariff(s);
  const rates = { fareBaseKurus, farePerKmKurus, farePerMinuteKurus, minimumFareKurus, fareSharePercent };
  return { ...route, fareKurus: fareKurusFor(route, rates), rates };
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
  visit?: Visit,
): Promise<void> {
  const { fareKurus, distanceM, durationS, rates } = await estimateRide(s, request);
  if (fareKurus > (request.fareKurus ?? fareKurus)) throw new Problem('fare_changed');
  const method = orNotFound(await findMethod(s, customerId, request.paymentMethodId));
  const { pickup, drop } = namedEnds(s, request);
  if (method.kind === 'terminal') await requireTerminal(s, undefined);
  // Once before the card is touched, and again under the lock for two requests at once.
  await refuseSecondRide(s, customerId);

  const dropArea = coarsePlaceAt(s, drop);
  const creditKurus = creditToward(fareKurus, method.creditKurus, request.creditKurus);
  const charge: Charge = {
    jobId: id,
    kind: 'ride',
    neighbourhood: dropArea.neighbourhood,
    method,
    priceKurus: fareKurus,
    creditKurus,
    visit,
  };
  await withPayment(s, charge, async (tx) => {
    await lockUser(tx, customerId);
    await refuseSecondRide(tx, customerId);
    const job = await createJob(tx, {
      id,
      kind: 'ride',
      status: 'searching',
      customerId,
      places: tx.cipher.seal({ pickup, drop: { ...drop, note: '', building: '', floor: '', flat: '' } }),
      pickupArea: coarsePlaceAt(tx, pickup),
      dropArea,
      amountKurus: fareKurus,
      earningsKurus: driverShareKurus(fareKurus, rates),
      ...collectionOf(method),
    });
    await tx.db.insert(rides).values({ id, estimateKurus: fareKurus, distanceM, durationS, rates });
    await startSearch(tx, job);
  });
}
