import type { List } from '@moto/contract/common';
import type { DeskJob, DeskJobSummary } from '@moto/contract/desk';
import { and, isNotNull, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { jobs, type Job } from '../jobs/tables';
import { loadOrder } from '../orders/queries';
import type { Payment } from '../payments/tables';
import { paymentStatusOf } from '../payments/views';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { loadRide } from '../rides/queries';
import { tripOf } from '../support/views';
import { driverSummary } from './drivers';
import { jobOfOthers } from './impartiality';
import { queueOrder, queuePage } from './queue';
import { contactsOf, remediesOffered } from './remedies';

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
