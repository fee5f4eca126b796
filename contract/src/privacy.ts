import { z } from 'zod';
import { me } from './accounts';
import { address } from './addresses';
import { application } from './applications';
import { chatMessage } from './chat';
import { id, instant, nothing } from './common';
import { driverJob } from './driving';
import { block, rating } from './feedback';
import { driverCard } from './jobs';
import { accountKind } from './ledger';
import { ownDish } from './menu-editing';
import { customerOrder, restaurantOrder } from './orders';
import { membership, ownRestaurant } from './partner';
import { paymentMethod } from './payments';
import { customerRide } from './rides';
import { signedIn, type RouteTable } from './route';
import { ticket } from './support';

/** A file is kept for good, so it holds no more of a driver than a history does once the call window has closed. */
const driverByName = { driver: driverCard.pick({ firstName: true }).nullable() };

const ownedRestaurant = ownRestaurant.extend({ menu: z.array(ownDish), orders: z.array(restaurantOrder) });

/** What a user gave and what their own screens show, in the views of those screens. */
export const myData = z.object({
  exportedAt: instant,
  account: me.extend({ createdAt: instant }),
  addresses: z.array(address),
  /** What the service owes the user, as credit or as a driver. Negative when the user owes. */
  balances: z.array(z.object({ kind: accountKind, balanceKurus: z.int() })),
  paymentMethods: z.array(paymentMethod),
  favouriteRestaurants: z.array(z.string()),
  orders: z.array(customerOrder.extend(driverByName)),
  rides: z.array(customerRide.extend(driverByName)),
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
    summary: 'Erase my account. It waits for a running job, and never for a case.',
    roles: signedIn,
    response: nothing,
  },
} as const satisfies RouteTable;

export const privacyProblems = { job_still_running: 409 } as const;
