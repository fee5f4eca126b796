import type { Party } from '@moto/contract/jobs';
import type { TestServer } from '../../testing/server';
import type { TestUser } from '../../testing/user';
import { recordEnd } from '../records';
import { routeCall } from '../router/route-call';

export const sessionOf = (user: TestUser, jobId: string, to?: Party) =>
  user.call('POST /calls', { body: { jobId, to } });

/** The number that rings when `from` dials, or the router's reason for ringing none. */
export async function whoRings({ s }: Pick<TestServer, 's'>, from: string | undefined, dialled: string, pin?: string) {
  const decision = await routeCall(s, { from, dialled, pin });
  return typeof decision === 'string' ? decision : 'number' in decision ? decision.number : 'nobody';
}

/** Taps Call, dials, and lets it ring out. */
export async function callUnanswered({ s }: TestServer, caller: TestUser, jobId: string, to?: Party) {
  const { proxyNumber } = await sessionOf(caller, jobId, to);
  const decision = await routeCall(s, { from: caller.phone, dialled: proxyNumber });
  if (typeof decision === 'string') throw new Error(`The call was refused: ${decision}`);
  await recordEnd(s, decision.callId, { outcome: 'unanswered', seconds: 0 });
}
