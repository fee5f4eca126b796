import { z } from 'zod';
import { picture } from './art';
import { byId, id, instant, lat, listOf, lng, nothing, paging } from './common';
import { coarsePlace, jobKind, reportedFix, tap } from './jobs';
import { driverOrder } from './orders';
import { driverRide } from './rides';
import { signedIn, type RouteTable } from './route';

export const driverStatus = z.enum(['draft', 'submitted', 'interview', 'test', 'approved', 'rejected']);
export type DriverStatus = z.infer<typeof driverStatus>;

export const documentType = z.enum(['licence', 'registration', 'identity', 'insurance', 'criminal_record']);
export type DocumentType = z.infer<typeof documentType>;

/** Why a driver cannot go online. */
export const driverBar = z.enum(['not_approved', 'suspended', 'documents']);
export type DriverBar = z.infer<typeof driverBar>;

export const offer = z.object({
  id,
  jobId: id,
  kind: jobKind,
  expiresAt: instant,
  restaurant: picture.extend({ name: z.string() }).nullable(),
  /** Exact for a restaurant, coarse for a person. */
  pickup: coarsePlace,
  drop: coarsePlace,
  /** Both are rounded, and measured by road between the points above. The first includes any earlier stops. */
  toPickupM: z.int(),
  distanceM: z.int(),
  /** Present if the driver has a run: how much longer this job makes it, and whether it starts only after the rest. */
  run: z.object({ addedM: z.int(), followsLastStop: z.boolean() }).optional(),
  earningsKurus: z.int(),
  cashToCollectKurus: z.int(),
  needsTerminal: driverOrder.shape.needsTerminal,
});
export type Offer = z.infer<typeof offer>;

export const driverJob = z.discriminatedUnion('kind', [driverOrder, driverRide]);
export type DriverJob = z.infer<typeof driverJob>;

const runStop = z.object({ jobId: id, kind: z.enum(['pickup', 'drop']) });
export type RunStop = z.infer<typeof runStop>;

export const driverHome = z.object({
  status: driverStatus,
  online: z.boolean(),
  barredBy: driverBar.nullable(),
  /** Present if the driver was taken offline for letting three offers in a row lapse. */
  missedOffers: z.boolean().optional(),
  /** Null shows as "New". */
  ratingAvg: z.number().nullable(),
  lastFixAt: instant.nullable(),
  today: z.object({ earningsKurus: z.int(), rides: z.int(), deliveries: z.int() }),
  offer: offer.nullable(),
  /** An ended job whose cash is not yet confirmed, or else the job of the next stop. */
  job: driverJob.nullable(),
  /** Present with more than one job: all of them, and the stops that are left, in order. */
  run: z.object({ jobs: z.array(driverJob), stops: z.array(runStop) }).optional(),
});
export type DriverHome = z.infer<typeof driverHome>;

const asDriver = { roles: ['driver'] } as const;

export const drivingRoutes = {
  'GET /driver/me': { ...asDriver, summary: "My status, today's earnings, live offer and job", response: driverHome },
  'GET /driver/jobs': {
    ...asDriver,
    summary: 'My past jobs, newest first',
    query: paging,
    response: listOf(driverJob),
  },
  'POST /driver/online': {
    ...asDriver,
    summary: 'Go online or offline',
    body: z.object({
      online: z.boolean(),
      lat: lat.optional(),
      lng: lng.optional(),
      accuracyM: reportedFix.shape.accuracyM,
    }),
    response: driverHome,
  },
  'POST /driver/location': {
    ...asDriver,
    summary: 'A fix sent from the background',
    body: reportedFix,
    response: nothing,
  },
  'POST /driver/offers/:id/accept': {
    ...asDriver,
    summary: 'The same as `offer.accept` on the socket',
    params: byId,
    response: driverHome,
  },
  'POST /driver/offers/:id/decline': {
    ...asDriver,
    summary: 'The same as `offer.decline` on the socket',
    params: byId,
    response: driverHome,
  },
  'POST /jobs/:id/hand-back': {
    ...asDriver,
    summary: 'Give a job back before pickup',
    params: byId,
    response: driverHome,
  },
  'POST /jobs/:id/cash-collected': {
    ...asDriver,
    summary: 'I have the cash',
    params: byId,
    body: tap,
    response: driverJob,
  },
  'POST /jobs/:id/card-collected': {
    ...asDriver,
    summary: 'The customer has paid on my terminal. If they paid cash after all, send `cash-collected`.',
    params: byId,
    body: tap,
    response: driverJob,
  },
  'GET /jobs/:id/portrait': {
    summary: "The driver's photo, for this job's customer until the call window closes",
    roles: signedIn,
    params: byId,
    response: 'image/webp',
  },
  'POST /jobs/:id/not-paid': {
    ...asDriver,
    summary: 'The customer did not pay',
    params: byId,
    body: tap,
    response: driverJob,
  },
} as const satisfies RouteTable;

export const drivingProblems = { driver_barred: 403, offer_expired: 409, location_imprecise: 422 } as const;
