import { nothing } from './common';
import { signedIn, type RouteTable } from './route';

export const privacyRoutes = {
  'GET /me/export': { summary: 'All my data', roles: signedIn, response: nothing },
  'DELETE /me': {
    summary: 'Erase my account. It waits for a running job, and never for a case.',
    roles: signedIn,
    response: nothing,
  },
} as const satisfies RouteTable;

export const privacyProblems = { job_still_running: 409 } as const;
