import type { List } from '@moto/contract/common';
import type { DeskJob, DeskJobSummary } from '@moto/contract/desk';
import { unrefundedLines } from '@moto/contract/pricing';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { searchOf } from '../dispatch/search';
import { hasUnseenAlert, openAlertsOf } from '../jobs/alerts';
import { readCode } from '../jobs/codes';
import { eventsOfJob, timelineOf } from '../jobs/events';
import { jobs, type Alert, type Job } from '../jobs/tables';
import { loadOrder } from '../orders/queries';
import { creditUsed, isGivenBack, refundableKurus, totalOf } from '../payments/amounts';
import { creditToPayBack } from '../payments/refunds';
import { paymentStatusOf, refundViews, type JobMoney } from '../payments/views';
import { isoOrNull } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { loadRide } from '../rides/queries';
import { tripOf } from '../support/views';
import { contactsOf } from './contacts';
import { driverSummary } from './drivers';
import { jobOfOthers } from './impartiality';
import { queueOrder, queuePage } from './queue';
import { remediesOffered } from './remedies';
import { standingOf } from './standing';

export function summaryOf(job: Job, open: Alert[]): DeskJobSummary {
  return {
    ...tripOf(job),
    status: job.status,
    deliverAt: job.deliverAt?.toISOString(),
    pickup: job.pickupArea,
    drop: job.dropArea,
    alerts: open.map((alert) => ({
      ...alert,
      openedAt: alert.openedAt.toISOString(),
      seenAt: isoOrNull(alert.seenAt),
    })),
    attention: open.findLast((alert) => !alert.seenAt)?.reason ?? null,
  };
}

export function stuckJobsFor(agentId: string): SQL | undefined {
  return and(hasUnseenAlert, jobOfOthers(agentId));
}

export async function jobQueue(
  s: Platform,
  agentId: string,
  page: Page & { q: string },
): Promise<List<DeskJobSummary>> {
  const wanted = page.q ? and(eq(jobs.code, readCode(page.q)), jobOfOthers(agentId)) : stuckJobsFor(agentId);
  const { fields, afterCursor, order } = queueOrder(
    jobs,
    sql`case when ${jobs.endedAt} is null then coalesce(${jobs.kitchenAt}, ${jobs.createdAt}) end`,
    page,
  );
  const places = await s.db
    .select({ ...fields, job: jobs })
    .from(jobs)
    .where(and(wanted, afterCursor))
    .orderBy(order)
    .limit(page.limit + 1);
  const items = await Promise.all(places.map(async ({ job }) => summaryOf(job, await openAlertsOf(s, job))));
  return queuePage(places, items, page);
}

type Particulars = Pick<DeskJob, 'restaurantName' | 'hasDoorPhoto' | 'items' | 'refundableLines' | 'meteredKurus'> & {
  money: JobMoney;
};

async function particularsOf(s: Platform, job: Job): Promise<Particulars> {
  if (job.kind === 'ride') {
    const { ride, ...money } = await loadRide(s, job.id);
    return {
      money,
      meteredKurus: ride.meteredKurus,
      restaurantName: null,
      hasDoorPhoto: false,
      items: [],
      refundableLines: [],
    };
  }
  const { order, restaurant, ...money } = await loadOrder(s, job.id);
  const items = order.items.filter((line) => !line.removed).map((line) => ({ name: line.nameSnapshot, qty: line.qty }));
  return {
    money,
    meteredKurus: null,
    restaurantName: restaurant.name,
    hasDoorPhoto: order.doorPhotoId !== null,
    items,
    refundableLines: unrefundedLines(order.items, money.refunds),
  };
}

function driverInQuestion(job: Job, open: Alert[]): string | null {
  return open.findLast((alert) => alert.driverId)?.driverId ?? job.driverId;
}

export async function jobView(s: Platform, job: Job): Promise<DeskJob> {
  const { money, ...particulars } = await particularsOf(s, job);
  const { payments, refunds } = money;
  const [open, events] = await Promise.all([openAlertsOf(s, job), eventsOfJob(s, job.id)]);
  const customer = job.customerId === null ? null : await userById(s, job.customerId);
  return {
    ...summaryOf(job, open),
    ...particulars,
    amountKurus: job.amountKurus,
    tipKurus: job.tipKurus,
    paysCash: job.paysCash,
    paymentKind: onlyRow(payments).kind,
    cashTakenKurus: job.cashTakenKurus,
    creditKurus: creditUsed(job, payments),
    refunds: refundViews(money),
    refundedKurus: totalOf(refunds, 'amountKurus'),
    refundableKurus: refundableKurus(job, payments, refunds),
    payBackKurus: await creditToPayBack(s, job, refunds),
    timeline: timelineOf({ job, events }).map((event) => ({ ...event, at: event.at.toISOString() })),
    customerName: s.cipher.openOrNull(customer?.sealedName ?? null),
    customer: customer && (await standingOf(s, customer)),
    driver: await driverSummary(s, driverInQuestion(job, open)),
    paymentStatus: paymentStatusOf(payments),
    released: payments.every(isGivenBack),
    waiting: (await searchOf(s, job.id)) !== undefined,
    contacts: await contactsOf(s, job),
    remedies: await remediesOffered(s, money, particulars.meteredKurus, open),
  };
}
