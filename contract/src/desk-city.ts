import { z } from 'zod';
import { byId, id, listOf, note, nothing, paging, point, text } from './common';
import { deskJobSummary } from './desk';
import { asAgent } from './desk-common';
import { deskDriver } from './desk-drivers';
import { limits } from './limits';
import { asManager, type RouteTable } from './route';
import { pauseState } from './service';

/** A square of the coarse grid, by its centre, and how many couriers are in it. It names nobody. */
const courierCell = point.extend({ free: z.int(), busy: z.int() });
export type CourierCell = z.infer<typeof courierCell>;

const silentRestaurant = z.object({
  id,
  name: z.string(),
  /** The orders that it is keeping waiting now. */
  waiting: z.int(),
  /** The orders in a row that it let lapse. */
  missed: z.int(),
  /** An order to contact it from: the one that has waited longest, or else its latest. */
  jobId: id.nullable(),
});
export type SilentRestaurant = z.infer<typeof silentRestaurant>;

const city = z.object({
  /** `waiting` counts the running jobs that are looking for a driver. */
  jobs: z.object({ running: z.int(), waiting: z.int() }),
  couriers: z.object({ free: z.int(), busy: z.int(), cells: z.array(courierCell) }),
  notAnswering: z.array(silentRestaurant),
});
export type City = z.infer<typeof city>;

const cityJob = deskJobSummary.extend({ restaurantName: z.string().nullable(), waiting: z.boolean() });
export type CityJob = z.infer<typeof cityJob>;

/** `distanceM` runs straight from the courier's square of the coarse grid to the pickup. */
const candidate = deskDriver
  .pick({ id: true, firstName: true, plate: true })
  .extend({ distanceM: z.int(), busy: z.boolean() });
export type Candidate = z.infer<typeof candidate>;

export const cityFilter = z.enum(['newest', 'oldest', 'waiting', 'later']);

export const cityRoutes = {
  'GET /desk/city': {
    ...asAgent,
    summary: 'The city now: jobs and couriers counted, and restaurants that are not answering',
    response: city,
  },
  'GET /desk/city/jobs': {
    ...asAgent,
    summary: 'The running jobs. With `q`, every job that has that code, ended or not, newest first.',
    query: paging.extend({ q: text(limits.searchLength).default(''), filter: cityFilter.default('newest') }),
    response: listOf(cityJob),
  },
  'GET /desk/jobs/:id/couriers': {
    ...asAgent,
    summary: 'The nearest couriers who could take a waiting job now',
    params: byId,
    response: listOf(candidate),
  },
  'POST /desk/jobs/:id/offer': {
    ...asAgent,
    summary: 'Offer a waiting job to one of them, in place of any other offer. They may decline.',
    params: byId,
    body: z.object({ courierId: id }),
    response: nothing,
  },
  'PUT /desk/pause': {
    ...asManager,
    summary: 'Refuse new orders and rides, with a message for everyone. Jobs under way go on.',
    body: z.object({ message: note.min(1) }),
    response: pauseState,
  },
  'DELETE /desk/pause': { ...asManager, summary: 'Take orders and rides again', response: pauseState },
} as const satisfies RouteTable;

export const cityProblems = { courier_unavailable: 409 } as const;
