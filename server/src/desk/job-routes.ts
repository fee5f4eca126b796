import { randomUUID } from 'node:crypto';
import { deskMessages } from '../chat/views';
import type { DispatchServices } from '../dispatch/services';
import { findJob, lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { loadOrder } from '../orders/queries';
import { refundExists } from '../payments/refunds';
import type { Host } from '../platform/host';
import { createOnce, scopeKey } from '../platform/http/idempotency';
import { wholeList } from '../platform/paging';
import { readPicture } from '../platform/pictures';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { caseView } from './cases';
import { ticketWith } from './contacts';
import { admitToJob } from './impartiality';
import { jobQueue, jobView } from './jobs';
import { record, recordChange, recordLook, recordOpening, type AgentRequest } from './record';
import { remedies } from './remedies';
import { changeStanding } from './standing';

export function registerStuckJobs({ api }: Host, s: DispatchServices): void {
  const admit = ({ caller, params }: AgentRequest): Promise<Job> => admitToJob(s, caller.id, params.id);

  api.route('GET /desk/jobs', ({ caller, query }) => jobQueue(s, caller.id, query));
  api.route('GET /desk/jobs/:id', async (request) => {
    const job = await admit(request);
    await recordOpening(s, request.caller.id, 'job.open', job.id);
    return jobView(s, job);
  });
  api.route('GET /desk/jobs/:id/door', async (request) => {
    const job = await admit(request);
    await recordLook(s, request.caller.id, 'job.door', job);
    const { pickup, drop } = s.cipher.open(job.places);
    return { pickup: pickup.text, drop };
  });
  api.route('GET /desk/jobs/:id/door-photo', async (request) => {
    const job = await admit(request);
    const photoId = orNotFound((await loadOrder(s, job.id)).order.doorPhotoId);
    await recordLook(s, request.caller.id, 'job.door_photo', job);
    return readPicture(s, photoId);
  });
  api.route('GET /desk/jobs/:id/messages', async (request) => {
    const job = await admit(request);
    await recordLook(s, request.caller.id, 'job.chat', job);
    return wholeList(await deskMessages(s, job));
  });
  api.route('POST /desk/jobs/:id/contact', async ({ caller, params, body: { to } }) => {
    await admit({ caller, params });
    const ticketId = await transact(s, async (tx) => {
      await record(tx, caller.id, `job.contact_${to}`, params.id);
      return ticketWith(tx, await lockJob(tx, params.id), to);
    });
    return caseView(s, caller.id, ticketId);
  });
  api.route('POST /desk/jobs/:id/standing', async ({ caller, params, body }) => {
    const job = await admit({ caller, params });
    await transact(s, (tx) => changeStanding(tx, caller.id, orNotFound(job.customerId), body));
    return jobView(s, job);
  });
  api.route('POST /desk/jobs/:id/remedy', async ({ caller, params, body, reply }) => {
    await admit({ caller, params });
    const apply = (refundId: string): Promise<Job> =>
      transact(s, async (tx) => {
        await recordChange(tx, caller.id, `job.${body.remedy}`, params.id);
        const job = await lockJob(tx, params.id);
        return remedies[body.remedy](tx, job, { by: 'agent', userId: caller.id }, { ...body, refundId });
      });
    // Repeating any other remedy changes nothing. A part refund would be made twice, so it honours Idempotency-Key.
    const header = reply.request.headers['idempotency-key'];
    if (body.remedy !== 'refund' || typeof header !== 'string') return jobView(s, await apply(randomUUID()));
    const job = await createOnce(s, scopeKey(caller.id, 'POST /desk/jobs/:id/remedy', header), [params, body], {
      create: apply,
      replay: async (id) => ((await refundExists(s, id)) ? findJob(s, params.id) : undefined),
    });
    return jobView(s, job);
  });
}
