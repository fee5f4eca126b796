import type { List } from '@moto/contract/common';
import { jobRemedy, type DeskJob, type DeskJobSummary, type JobRemedy } from '@moto/contract/desk';
import { party, type Party } from '@moto/contract/jobs';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { canReassign, reassignJob } from '../dispatch/hand-backs';
import type { DispatchServices } from '../dispatch/services';
import { flagJob, type Author } from '../jobs/changes';
import { userOf } from '../jobs/jobs';
import { wrongStep } from '../jobs/steps';
import { jobs, type Job } from '../jobs/tables';
import { cancelOrder } from '../orders/cancellation';
import { loadOrder } from '../orders/queries';
import { refundJob } from '../payments/outcomes';
import type { Payment } from '../payments/tables';
import { paymentStatusOf } from '../payments/views';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { approveFare, canChargeMore } from '../rides/meter';
import { loadRide } from '../rides/queries';
import { cancelRide } from '../rides/steps';
import { openCase } from '../support/cases';
import { tickets } from '../support/tables';
import { tripOf } from '../support/views';
import { driverSummary } from './drivers';
import { jobOfOthers } from './impartiality';
import { queueOrder, queuePage } from './queue';

/** Each is called with the job's lock held, and refuses when it no longer applies. */
export const remedies: Record<JobRemedy, (tx: DispatchServices, job: Job, agent: Author) => Promise<Job>> = {
  reassign: reassignJob,
  cancel: (tx, job, agent) => (job.kind === 'order' ? cancelOrder : cancelRide)(tx, job.id, agent),
  refund: refundJob,
  approve_fare: (tx, job, agent) => approveFare(tx, job.id, agent),
  seen: async (tx, job, agent) => (job.attention ? flagJob(tx, job, null, agent) : job),
};

function remediesOffered(job: Job, payments: Payment[], meteredKurus: number | null): JobRemedy[] {
  const applies: Record<JobRemedy, boolean> = {
    reassign: canReassign(job),
    cancel: !job.endedAt,
    refund: payments.some(({ state }) => state === 'capturing' || state === 'captured'),
    approve_fare: meteredKurus !== null && canChargeMore(job, payments),
    seen: job.attention !== null,
  };
  return jobRemedy.options.filter((remedy) => applies[remedy]);
}

/** Nobody once the job has ended: a ticket sent to its driver then would show that someone had complained. */
function contactsOf(job: Job): Party[] {
  return job.endedAt ? [] : party.options.filter((side) => userOf(job, side));
}

/** Messages and masked calls both go through a ticket. Returns its id. The caller holds the job's lock. */
export async function ticketWith(tx: Platform, job: Job, side: Party): Promise<string> {
  const userId = userOf(job, side);
  if (!userId || !contactsOf(job).includes(side)) throw wrongStep(job);
  const theirs = and(eq(tickets.jobId, job.id), eq(tickets.userId, userId), eq(tickets.category, 'call_centre'));
  const [earlier] = await tx.db.select().from(tickets).where(theirs);
  return earlier?.id ?? openCase(tx, job, 'call_centre', userId);
}

function summaryOf(job: Job): DeskJobSummary {
  return { ...tripOf(job), status: job.status, attention: job.attention, pickup: job.pickupArea, drop: job.dropArea };
}

export function stuckJobsFor(agentId: string): SQL | undefined {
  return and(isNotNull(jobs.attention), jobOfOthers(agentId));
}

export async function jobQueue(s: Platform, agentId: string, page: Page): Promise<List<DeskJobSummary>> {
  const { fields, afterCursor, order } = queueOrder(
    jobs,
    sql`case when ${jobs.endedAt} is null then ${jobs.createdAt} end`,
    page,
  );
  const places = await s.db
    .select({ ...fields, job: jobs })
    .from(jobs)
    .where(and(stuckJobsFor(agentId), afterCursor))
    .orderBy(order)
    .limit(page.limit + 1);
  return queuePage(
    places,
    places.map(({ job }) => summaryOf(job)),
    page,
  );
}

type Particulars = Pick<DeskJob, 'restaurantName' | 'items' | 'meteredKurus'> & { payments: Payment[] };

async function particularsOf(s: Platform, job: Job): Promise<Particulars> {
  if (job.kind === 'ride') {
    const { ride, payments } = await loadRide(s, job.id);
    return { payments, meteredKurus: ride.meteredKurus, restaurantName: null, items: [] };
  }
  const { order, restaurant, payments } = await loadOrder(s, job.id);
  const items = order.items.filter((line) => !line.removed).map((line) => ({ name: line.nameSnapshot, qty: line.qty }));
  return { payments, meteredKurus: null, restaurantName: restaurant.name, items };
}

function driverInQuestion({ attention, driverId, timeline }: Job): string | null | undefined {
  if (attention !== 'hand_backs') return driverId;
  const flaggedAt = timeline.findLastIndex(({ action }) => action === 'attention:hand_backs');
  return timeline.slice(0, flaggedAt).findLast(({ action }) => action === 'unassign')?.userId;
}

export async function jobView(s: Platform, job: Job): Promise<DeskJob> {
  const { payments, ...particulars } = await particularsOf(s, job);
  return {
    ...summaryOf(job),
    ...particulars,
    ...{ amountKurus: job.amountKurus, paysCash: job.paysCash, timeline: job.timeline },
    customerName: job.customerId && (await userById(s, job.customerId)).firstName,
    driver: await driverSummary(s, driverInQuestion(job)),
    paymentStatus: paymentStatusOf(payments),
    released: payments.every(({ state }) => state === 'releasing' || state === 'released' || state === 'void'),
    contacts: contactsOf(job),
    remedies: remediesOffered(job, payments, particulars.meteredKurus),
  };
}
