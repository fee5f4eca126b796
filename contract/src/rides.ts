import { z } from 'zod';
import { byId, id, instant, kurus, lat, listOf, lng, point, text } from './common';
import { coarsePlace, driverCard, driverJobBase, jobBase, jobFilter, tap } from './jobs';
import { receiptPayment } from './payments';
import { signedIn, type RouteTable } from './route';

export const rideStatus = z.enum([
  'searching',
  'assigned',
  'arrived',
  'on_trip',
  'completed',
  'cancelled',
  'no_driver',
]);
export type RideStatus = z.infer<typeof rideStatus>;

export const rideEndReason = z.enum(['customer', 'no_show', 'agent']);
export type RideEndReason = z.infer<typeof rideEndReason>;

const ends = z.object({ pickupLat: lat, pickupLng: lng, dropLat: lat, dropLng: lng });
export type RideEnds = z.infer<typeof ends>;

/** What the passenger picked. An end without a name gets the map's. */
const endName = text(200).optional();
const rideRequest = ends.extend({
  pickupText: endName,
  dropText: endName,
  paymentMethodId: id,
  fareKurus: z.int().optional(),
  /** The credit that the customer was shown. With less left, the request is refused. */
  creditKurus: kurus.optional(),
});
export type RideRequest = z.infer<typeof rideRequest>;

const fare = z.object({ fareKurus: z.int(), distanceM: z.int(), durationS: z.int() });
const fareLine = z.object({
  name: z.enum(['base', 'distance', 'time', 'minimum', 'adjustment']),
  amountKurus: z.int(),
});
export type FareLine = z.infer<typeof fareLine>;
const namedPoint = point.extend({ text: z.string() });
const rideProgress = { kind: z.literal('ride'), status: rideStatus };

export const customerRide = jobBase.extend({
  ...rideProgress,
  ...ends.shape,
  ...fare.shape,
  ...receiptPayment.shape,
  audience: z.literal('customer'),
  pickupText: z.string(),
  dropText: z.string(),
  estimateKurus: z.int(),
  /** At the rates that the ride was sold with. */
  fareLines: z.array(fareLine),
  steps: z.array(z.object({ status: rideStatus, at: instant })),
  driver: driverCard.nullable(),
  /** When the assigned driver should be at the pickup, any earlier stop included. It is in whole minutes. */
  pickupEtaAt: instant.optional(),
  canCancel: z.boolean(),
  endReason: rideEndReason.nullable(),
});
export type CustomerRide = z.infer<typeof customerRide>;

export const driverRide = driverJobBase.extend(rideProgress).extend({
  /** From assignment until the job ends. */
  pickup: namedPoint.nullable(),
  /** Both until the job ends. */
  pickupArea: coarsePlace.nullable(),
  dropArea: coarsePlace.nullable(),
  /** From the start of the trip until it ends. */
  drop: namedPoint.nullable(),
});
export type DriverRide = z.infer<typeof driverRide>;

export const rideView = z.discriminatedUnion('audience', [customerRide, driverRide]);
export type RideView = z.infer<typeof rideView>;

const step = { params: byId, response: rideView } as const;
const driverStep = { ...step, roles: ['driver'], body: tap } as const;

export const rideRoutes = {
  'POST /rides/estimate': {
    summary: 'The route and fare between two points',
    roles: signedIn,
    body: ends,
    response: fare.extend({ points: z.array(point) }),
  },
  'POST /rides': {
    summary: 'Request a ride. With `fareKurus`, the estimate that was shown, a higher fare is refused.',
    roles: signedIn,
    body: rideRequest,
    response: customerRide,
    creates: true,
  },
  'GET /rides': {
    summary: 'The rides I requested, newest first',
    roles: signedIn,
    query: jobFilter,
    response: listOf(customerRide),
  },
  'GET /rides/:id': { ...step, summary: 'My view of a ride', roles: signedIn },
  'POST /rides/:id/arrive': {
    ...driverStep,
    summary: 'The driver is at the pickup. From over 300 m away it is refused, with `distanceM`.',
  },
  'POST /rides/:id/start': { ...driverStep, summary: 'The trip begins' },
  'POST /rides/:id/complete': { ...driverStep, summary: 'The trip is over' },
  'POST /rides/:id/cancel': {
    ...step,
    summary: 'Cancel, as the customer before the driver arrives, or as the driver after waiting five minutes',
    body: tap,
    roles: signedIn,
  },
} as const satisfies RouteTable;

export const rideProblems = {
  ride_under_way: 409,
  fare_changed: 409,
  too_far_from_pickup: 409,
  ride_too_short: 422,
} as const;
