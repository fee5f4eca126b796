import type { List } from '@moto/contract/common';
import type { DriverHome, DriverJob } from '@moto/contract/driving';
import { jobKind } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { and, desc, eq, gte } from 'drizzle-orm';
import { driverById } from '../drivers/presence';
import { jobsOf } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { earnedKurus } from '../payments/amounts';
import { payments } from '../payments/tables';
import { isoOrNull } from '../platform/clock';
import { businessDate, startOfBusinessDay } from '../platform/local-time';
import { pageOf, type Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { offerHeldBy } from './engagements';
import { runOf } from './runs';
import type { DispatchServices } from './services';

/** Those of the jobs that are this driver's now, in the order of `ids`. */
export async function driverJobs(s: DispatchServices, driverId: string, ids: string[]): Promise<DriverJob[]> {
  const views = ids.flatMap((id) => jobKind.options.map((kind) => s.jobKinds[kind].driverView(s, id, driverId)));
  return (await Promise.all(views)).filter((view) => view !== undefined);
}

export async function pastJobs(s: DispatchServices, driverId: string, page: Page): Promise<List<DriverJob>> {
  const rows = await s.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(jobsOf(driverId, 'driver', { ...page, state: 'ended' }))
    .orderBy(desc(jobs.seq))
    .limit(page.limit + 1);
  return pageOf(
    await driverJobs(
      s,
      driverId,
      rows.map(({ id }) => id),
    ),
    page,
  );
}

async function earningsToday(s: Platform, driverId: string): Promise<DriverHome['today']> {
  const { kind, startedAt, endedAt, completed, unreachableAt, amountKurus, earningsKurus, tipKurus } = jobs;
  const today = await s.db
    .select({
      job: { kind, startedAt, endedAt, completed, unreachableAt, amountKurus, earningsKurus, tipKurus },
      payment: { state: payments.state, creditKurus: payments.creditKurus },
    })
    .from(jobs)
    .innerJoin(payments, and(eq(payments.jobId, jobs.id), eq(payments.part, 0)))
    .where(and(eq(jobs.driverId, driverId), gte(endedAt, startOfBusinessDay(businessDate(s.clock.now())))));
  const done = today.filter(({ job }) => job.completed);
  return {
    earningsKurus: today.reduce((total, { job, payment }) => total + earnedKurus(job, [payment]), 0),
    rides: done.filter(({ job }) => job.kind === 'ride').length,
    deliveries: done.filter(({ job }) => job.kind === 'order').length,
  };
}

export async function driverHome(s: DispatchServices, driverId: string): Promise<DriverHome> {
  const { status, online, barredBy, ratingAvg, lastSeenAt, lapsedOffers } = await driverById(s, driverId);
  const offer = await offerHeldBy(s, driverId);
  const { jobs: accepted, stops } = await runOf(s, driverId);
  const cashToConfirm = accepted
    .filter(({ endedAt }) => endedAt)
    .map(({ id }) => id)
    .sort();
  const inTurn = await driverJobs(s, driverId, [...new Set([...cashToConfirm, ...stops.map(({ jobId }) => jobId)])]);
  return {
    status,
    online: online && !barredBy,
    barredBy,
    ...(lapsedOffers >= policy.matching.lapsesInARow && { missedOffers: true }),
    ratingAvg,
    lastFixAt: isoOrNull(lastSeenAt),
    today: await earningsToday(s, driverId),
    offer: offer && s.clock.now() < new Date(offer.expiresAt) ? offer : null,
    job: inTurn[0] ?? null,
    ...(inTurn.length > 1 && { run: { jobs: inTurn, stops } }),
  };
}
