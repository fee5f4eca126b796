import { z } from 'zod';
import { instant } from './common';
import { demoTown } from './demo';
import { signedIn, type RouteTable } from './route';

export const pauseState = z.object({ pause: z.object({ message: z.string(), since: instant }).nullable() });
export type PauseState = z.infer<typeof pauseState>;

export const serviceRoutes = {
  'GET /health': {
    summary: '200 when an order could be stored, and otherwise 503',
    roles: 'public',
    response: z.object({ ok: z.literal(true) }),
  },
  'GET /service': {
    summary: "The server's time, for countdowns, and what the app needs before sign-in",
    roles: 'public',
    response: z.object({ now: instant, demo: demoTown.nullable(), sentryDsn: z.string().nullable() }),
  },
  'GET /service/pause': {
    summary: 'Whether a manager has paused new orders and rides, and their message',
    roles: signedIn,
    response: pauseState,
  },
} as const satisfies RouteTable;

export const serviceProblems = {
  invalid_request: 400,
  not_signed_in: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  picture_unreadable: 422,
  idempotency_key_reused: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
  busy: 503,
} as const;
