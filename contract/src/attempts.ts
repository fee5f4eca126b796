import { z } from 'zod';
import { id } from './common';
import { jobKind } from './jobs';
import { signedIn, type RouteTable } from './route';

/** A request for an order or a ride, named by the Idempotency-Key that it was sent with. */
const attempt = z.object({ kind: jobKind, key: z.string().min(1).max(200) });
export type JobAttempt = z.infer<typeof attempt>;

const attemptOutcome = z.object({
  /** `pending` means that the server is still working on it. */
  state: z.enum(['created', 'pending', 'not_created']),
  jobId: id.nullable(),
});
export type AttemptOutcome = z.infer<typeof attemptOutcome>;

export const attemptRoutes = {
  'GET /attempts': {
    summary: 'What became of my request for an order or a ride, when its answer was lost',
    roles: signedIn,
    query: attempt,
    response: attemptOutcome,
  },
  'POST /attempts/withdraw': {
    summary: 'Give up such a request before sending a different one. After `not_created` it can never succeed.',
    roles: signedIn,
    body: attempt,
    response: attemptOutcome,
  },
} as const satisfies RouteTable;
