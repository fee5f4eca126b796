import type { NoticeServices } from '../../accounts/services';
import { sendNotice } from '../../accounts/sms-notices';
import { eventsOfJob } from '../../jobs/events';
import { findJob } from '../../jobs/jobs';
import type { JobListener } from '../../jobs/services';
import type { Job, JobStatus } from '../../jobs/tables';
import { after } from '../../platform/clock';
import { schedule } from '../../platform/due-work';
import type { Host } from '../../platform/host';
import { isConnected } from '../../platform/presence';
import { callRules } from '../rules';
import type { CallServices } from '../services';
import { diallableNumber } from './dialling';

// This file is in the router's folder because no other may read a number back.

const TASK = 'calls.order-sms';
const CANCELLED = 'Siparişiniz iptal edildi. / Your order was cancelled.';
const texts: Partial<Record<JobStatus, string>> = {
  arriving: 'Kuryeniz varmak üzere. / Your courier is arriving.',
  cancelled: CANCELLED,
  rejected: CANCELLED,
};

const textAbout = (job: Job): string | undefined => (job.kind === 'order' ? texts[job.status] : undefined);

export const followOrderWithSms: JobListener = async (tx, job, before) => {
  if (job.status !== before.status && textAbout(job)) await schedule(tx, TASK, job.id);
};

/** Tells of the order as it is now, unless that is old news, the customer's own doing, or already in their app. */
async function textCustomer(s: CallServices & NoticeServices, jobId: string): Promise<void> {
  const job = await findJob(s, jobId);
  const text = job && textAbout(job);
  if (!job?.customerId || !text) return;
  const step = (await eventsOfJob(s, jobId)).find(({ status }) => status === job.status);
  const validMs = job.endedAt ? callRules.smsValidMs.cancelled : callRules.smsValidMs.arriving;
  if (!step || step.by === 'customer' || after(step.at, validMs) <= s.clock.now()) return;
  if (await isConnected(s, job.customerId)) return;
  const phone = await diallableNumber(s, job.customerId);
  if (phone) await sendNotice(s, phone, { key: `${jobId} ${job.status}`, text, validMs });
}

export function registerOrderSms({ due }: Host, s: CallServices & NoticeServices): void {
  due.onSlow(TASK, async (jobId) => {
    if (s.smsGateway) await textCustomer(s, jobId);
  });
}
