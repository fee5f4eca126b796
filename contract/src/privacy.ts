import { z } from 'zod';
import { me, typedPhone } from './accounts';
import { address } from './addresses';
import { application } from './applications';
import { chatMessage } from './chat';
import { byId, id, instant, listOf, nothing } from './common';
import { driverJob } from './driving';
import { block, rating } from './feedback';
import { driverCard, jobKind } from './jobs';
import { accountKind } from './ledger';
import { legalKind, legalVersion } from './legal';
import { ownDish } from './menu-editing';
import { customerOrder, restaurantOrder } from './orders';
import { membership, ownRestaurant } from './partner';
import { paymentMethod } from './payments';
import { customerRide } from './rides';
import { asManager, signedIn, type RouteTable } from './route';
import { reasonInput } from './sanctions';
import { ticket } from './support';

/** A file is kept for good, so it holds no more of a driver than a history does once the call window has closed. */
const driverByName = { driver: driverCard.pick({ firstName: true }).nullable() };

const ownedRestaurant = ownRestaurant.extend({ menu: z.array(ownDish), orders: z.array(restaurantOrder) });

/** An agent's look at the door, its photo or the chat of a job that the user booked. It names no agent. */
const look = z.object({
  id: z.string(),
  at: instant,
  what: z.enum(['door', 'door_photo', 'chat']),
  /** `trouble` covers alerts and other people's cases alike. Looks from before 0.4.0 have no recorded cause. */
  why: z.enum(['running', 'own_case', 'trouble', 'unrecorded']),
  job: z.object({ kind: jobKind, code: z.string() }),
});
export type Look = z.infer<typeof look>;

/** What is particular to deleting this account. Nothing in it depends on other people's cases or feedback. */
const deletionEffects = z.object({
  /** A driver must hand this in first. */
  cashToSettleKurus: z.int(),
  /** Credit and unpaid earnings, which can no longer be claimed afterwards. */
  forfeitedKurus: z.int(),
  sealsIdentity: z.boolean(),
  keepsSafetyReport: z.boolean(),
  /** The restaurants that lose their last owner, and so stop taking orders. */
  restaurantsSwitchedOff: z.array(z.string()),
});
export type DeletionEffects = z.infer<typeof deletionEffects>;

const departure = z.object({
  /** A driver of the job has deleted their account, and their identity is under seal. */
  sealed: z.boolean(),
  /** Null when the job had left that driver, so that their number is not tied to it. */
  suspended: z.boolean().nullable(),
});
export type Departure = z.infer<typeof departure>;

const sealedDriver = z.object({
  firstName: z.string().nullable(),
  plate: z.string().nullable(),
  identityDocumentUrl: z.string().nullable(),
  keptUntil: instant,
});
export type SealedDriver = z.infer<typeof sealedDriver>;

export const numberMove = z.object({ phone: typedPhone, newPhone: typedPhone });

/** What a user gave and what their own screens show, in the views of those screens. */
export const myData = z.object({
  exportedAt: instant,
  account: me.extend({ createdAt: instant }),
  looks: z.array(look),
  legalTextsShown: z.array(z.object({ kind: legalKind, version: legalVersion, shownAt: instant })),
  addresses: z.array(address),
  /** What the service owes the user, as credit or as a driver. Negative when the user owes. */
  balances: z.array(z.object({ kind: accountKind, balanceKurus: z.int() })),
  paymentMethods: z.array(paymentMethod),
  favouriteRestaurants: z.array(z.string()),
  orders: z.array(customerOrder.extend(driverByName)),
  rides: z.array(customerRide.extend(driverByName)),
  doorPhotos: z.array(z.object({ orderId: id, dataUrl: z.string() })),
  ratingsGiven: z.array(rating),
  blocks: z.array(block),
  tickets: z.array(ticket),
  messages: z.array(chatMessage.extend({ jobId: id })),
  driving: z
    .object({
      application,
      /** `of` is `portrait` or a document's id. */
      photos: z.array(z.object({ of: z.string(), dataUrl: z.string() })),
      ratingAvg: z.number().nullable(),
      pastJobs: z.array(driverJob),
    })
    .nullable(),
  memberships: z.array(membership.extend({ joinedAt: instant })),
  /** The first restaurant that the user owns. Any others are in `branches`. */
  restaurant: ownedRestaurant.nullable(),
  branches: z.array(ownedRestaurant),
});
export type MyData = z.infer<typeof myData>;

export const privacyRoutes = {
  'GET /me/export': { summary: 'All my data', roles: signedIn, response: myData, heavy: true },
  'DELETE /me': {
    summary: 'Erase my account. It waits for a running job and a driver’s cash, and never for a case.',
    roles: signedIn,
    response: nothing,
  },
  'GET /me/deletion': { summary: 'What deleting my account would do', roles: signedIn, response: deletionEffects },
  'GET /me/looks': {
    summary: "Agents' looks at the doors and chats of my orders and rides, newest first",
    roles: signedIn,
    response: listOf(look),
  },
  'GET /desk/jobs/:id/seal': {
    summary: 'Whether a driver of this job has deleted their account',
    roles: ['agent'],
    params: byId,
    response: departure,
  },
  'POST /desk/jobs/:id/suspend-departed': {
    summary: 'Suspend that driver, whether or not their number has signed up again',
    roles: ['agent'],
    params: byId,
    body: reasonInput,
    response: departure,
  },
  'POST /desk/jobs/:id/seal': {
    ...asManager,
    summary: 'Open their seal. The reason goes on the record.',
    params: byId,
    body: reasonInput,
    response: listOf(sealedDriver),
  },
  'POST /desk/accounts/move': {
    summary: "Move an account whose number is lost to a new one, after a day's wait",
    roles: ['agent'],
    body: numberMove,
    response: nothing,
  },
  'POST /desk/accounts/stop-move': {
    summary: 'Stop a move that is waiting',
    roles: ['agent'],
    body: numberMove.pick({ phone: true }),
    response: nothing,
  },
} as const satisfies RouteTable;

export const privacyProblems = {
  job_still_running: 409,
  restaurant_has_orders: 409,
  card_being_charged: 409,
  cash_not_confirmed: 409,
  cash_not_settled: 409,
  new_number_not_ready: 409,
  legal_text_changed: 409,
} as const;
