import { fareLinesOf } from '@moto/contract/fares';
import type { CustomerRide, DriverRide, RideStatus } from '@moto/contract/rides';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { driverJobBaseView, driverOnRun, jobBaseView } from '../dispatch/views';
import { stepTimes } from '../jobs/events';
import { receiptPayment } from '../payments/views';
import type { Platform } from '../platform/platform';
import { ratesOf, type RideRow } from './queries';
import { rideRules } from './steps';

function pickupEtaAt({ job, visits }: RideRow): string | undefined {
  const pickup = job.status === 'assigned' ? visits.find(({ stop }) => stop.jobId === job.id) : undefined;
  return pickup && roundToNearestMinutes(pickup.arrivesAt, { roundingMethod: 'ceil' }).toISOString();
}

export function passengerView(s: Platform, row: RideRow): CustomerRide {
  const { job, ride } = row;
  const now = s.clock.now();
  const { pickup, drop } = s.cipher.open(job.places);
  return {
    audience: 'customer',
    ...jobBaseView(job, 'customer', now),
    ...receiptPayment(row),
    kind: 'ride',
    status: job.status as RideStatus,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupText: pickup.text,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropText: drop.text,
    fareKurus: job.amountKurus,
    fareLines: fareLinesOf(ride, job.amountKurus, ratesOf(ride)),
    estimateKurus: ride.estimateKurus,
    distanceM: ride.distanceM,
    durationS: ride.durationS,
    steps: stepTimes(row, 'customer'),
    driver: driverOnRun(s, row, now),
    pickupEtaAt: pickupEtaAt(row),
    canCancel: rideRules.cancel.from.customer.some((status) => status === job.status),
    endReason: ride.endReason,
  };
}

export function driverView(s: Platform, row: RideRow): DriverRide {
  const { job } = row;
  const places = job.endedAt ? undefined : s.cipher.open(job.places);
  return {
    kind: 'ride',
    ...driverJobBaseView(row, s.clock.now()),
    status: job.status as RideStatus,
    pickup: places?.pickup ?? null,
    pickupArea: places ? job.pickupArea : null,
    dropArea: places ? job.dropArea : null,
    drop: places && job.startedAt ? places.drop : null,
  };
}
