import { z } from 'zod';
import { byId, id, instant, listOf, note, nothing } from './common';
import { driverCard, jobKind } from './jobs';
import { signedIn, type RouteTable } from './route';

const stars = z.int().min(1).max(5);

export const ratingInput = z
  .object({
    jobId: id,
    /** For the driver. */
    stars: stars.optional(),
    /** For an order's food. It never counts for or against the courier. */
    foodStars: stars.optional(),
    comment: note.default(''),
    blockDriver: z.boolean().default(false),
  })
  .refine((body) => body.stars !== undefined || body.foodStars !== undefined || body.blockDriver, {
    path: ['stars'],
    error: 'Give stars, or block the driver',
  });
export type RatingInput = z.infer<typeof ratingInput>;

/** Only ever shown to the customer who gave it. */
export const rating = z.object({
  id,
  jobId: id,
  jobType: jobKind,
  stars: z.int().nullable(),
  foodStars: z.int().nullable(),
  comment: z.string(),
  blockDriver: z.boolean(),
  escalated: z.boolean(),
  ticketId: id.nullable(),
  createdAt: instant,
});
export type Rating = z.infer<typeof rating>;

export const jobFeedback = z.object({
  /** `closed`: the job did not complete, or ended too long ago. */
  state: z.enum(['due', 'given', 'closed']),
  code: z.string(),
  endedAt: instant.nullable(),
  driver: driverCard.pick({ firstName: true, photoUrl: true }).nullable(),
});
export type JobFeedback = z.infer<typeof jobFeedback>;

/** Its `id` is that of the job it came from, so it is no handle on the driver. */
export const block = z.object({
  id,
  kind: jobKind,
  code: z.string(),
  /** Null once the driver has deleted their account. */
  firstName: z.string().nullable(),
  createdAt: instant,
});
export type Block = z.infer<typeof block>;

export const feedbackRoutes = {
  'POST /ratings': {
    summary: 'Rate a completed job of mine, once, within seven days. Its driver and its restaurant are told nothing.',
    roles: signedIn,
    body: ratingInput,
    response: rating,
    creates: true,
  },
  'GET /ratings/due': { summary: 'The jobs that I can still rate', roles: signedIn, response: listOf(byId) },
  'GET /jobs/:id/feedback': {
    summary: 'Whether I can rate this job of mine, and whom',
    roles: signedIn,
    params: byId,
    response: jobFeedback,
  },
  'GET /blocks': { summary: 'The drivers that I am not matched with', roles: signedIn, response: listOf(block) },
  'PUT /blocks/:id': {
    summary: 'Block the driver of a completed job of mine, at any time. They are told nothing.',
    roles: signedIn,
    params: byId,
    response: nothing,
  },
  'DELETE /blocks/:id': { summary: 'Lift a block of mine', roles: signedIn, params: byId, response: nothing },
} as const satisfies RouteTable;

export const feedbackProblems = { already_rated: 409, feedback_closed: 409, no_food_to_rate: 422 } as const;
