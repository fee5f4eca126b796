import type { Party } from '@moto/contract/jobs';
import type { TestServer } from '../../testing/server';
import type { TestUser } from '../../testing/user';
import { routeCall } from '../router/route-call';

export const sessionOf = (user: TestUser, jobId: string, to?: Party) =>
  user.call('POST /calls', { body: { jobId, to } });

/** The number that rings when `from` dials, or the router's reason for ringing none. */
export async function whoRings({ s }: Pick<TestServer, 's'>, from: string | undefined, dialled: string, pin?: string) {
  const decision = await routeCall(s, { from, dialled, pin });
  return typeof decision === 'string' ? decision : decision.number;
}
