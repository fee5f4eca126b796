import type { List } from '@moto/contract/common';
import type { DriverHome, DriverJob } from '@moto/contract/driving';
import { jobKind } from '@moto/contract/jobs';
import { and, count, desc, eq, gte, sum } from 'drizzle-orm';
import { driverById } from '../drivers/presence';
import { jobsOf } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { isoOrNull } from '../platform/clock';
import { startOfCityDay } from '../platform/local-time';
import { pageOf, type Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { engagementBy } from './engagements';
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
  const kinds = await s.db
    .select({ kind: jobs.kind, done: count(), earned: sum(jobs.earningsKurus).mapWith(Number) })
    .from(jobs)
    .where(and(eq(jobs.driverId, driverId), eq(jobs.completed, true), gte(jobs.endedAt, startOfCityDay(s.clock.now()))))
    .groupBy(jobs.kind);
  return {
    earningsKurus: kinds.reduce((total, { earned }) => total + earned, 0),
    rides: kinds.find(({ kind }) => kind === 'ride')?.done ?? 0,
    deliveries: kinds.find(({ kind }) => kind === 'order')?.done ?? 0,
  };
}

export async function driverHome(s: DispatchServices, driverId: string): Promise<DriverHome> {
  const { status, online, barredBy, ratingAvg, lastSeenAt } = await driverById(s, driverId);
  const engagement = await engagementBy(s, 'driverId', driverId);
  const offer = engagement?.offer;
  const [job] = engagement && !offer ? await driverJobs(s, driverId, [engagement.jobId]) : [];
  return {
    status,
    online: online && !barredBy,
    barredBy,
    ratingAvg,
    lastFixAt: isoOrNull(lastSeenAt),
    today: await earningsToday(s, driverId),
    offer: offer && s.clock.now() < new Date(offer.expiresAt) ? offer : null,
    job: job ?? null,
  };
}
