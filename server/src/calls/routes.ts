import type { Host } from '../platform/host';
import { wholeList } from '../platform/paging';
import { dutyOf, setDuty } from './duty';
import { dismissMissedCall, missedCalls } from './missed';
import { issuePin } from './pins';
import { callAboutJob, callAboutTicket } from './requests';
import type { CallBackServices } from './services';
import { sessionView } from './sessions';

export function registerCalls({ api }: Host, s: CallBackServices): void {
  api.route('POST /calls', async ({ caller, body }) =>
    sessionView(s, await callAboutJob(s, caller.id, body.jobId, body.to)),
  );
  api.route('POST /calls/support', () => ({ proxyNumber: s.calls.centreNumber }));
  api.route('POST /calls/tickets/:id', async ({ caller, params }) =>
    sessionView(s, await callAboutTicket(s, caller.id, params.id)),
  );
  api.route('POST /calls/:id/pin', async ({ caller, params, reply }) => {
    const key = reply.request.headers['idempotency-key']?.toString();
    const { pin, expiresAt } = await issuePin(s, caller.id, params.id, key || undefined);
    return { pin, expiresAt: expiresAt.toISOString() };
  });

  api.route('GET /calls/missed', async ({ caller }) => wholeList(await missedCalls(s, caller.id)));
  api.route('DELETE /calls/missed/:id', async ({ caller, params }) => {
    await dismissMissedCall(s, caller.id, params.id);
    return {};
  });

  api.route('GET /calls/duty', ({ caller }) => dutyOf(s, caller.id));
  api.route('PUT /calls/duty', async ({ caller, body }) => {
    await setDuty(s, caller.id, body.onDuty);
    return dutyOf(s, caller.id);
  });
}
