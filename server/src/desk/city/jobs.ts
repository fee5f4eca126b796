import type { List } from '@moto/contract/common';
import type { City, CityJob } from '@moto/contract/desk-city';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { and, desc, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { searches } from '../../dispatch/tables';
import { openAlertsOf } from '../../jobs/alerts';
import { readCode } from '../../jobs/codes';
import { isScheduled, isUnderWay } from '../../jobs/jobs';
import { jobs } from '../../jobs/tables';
import { olderThanCursor } from '../../platform/older-than';
import { cursorId, pageOf, type Page } from '../../platform/paging';
import type { Platform } from '../../platform/platform';
import { restaurants } from '../../restaurants/tables';
import { jobOfOthers } from '../impartiality';
import { summaryOf } from '../jobs';

type Query = ParsedRequestOf<'GET /desk/city/jobs'>['query'];

const running = isNull(jobs.endedAt);

export async function countJobs(s: Platform): Promise<City['jobs']> {
  return { running: await s.db.$count(jobs, isUnderWay), waiting: await s.db.$count(searches) };
}

/** A whole code finds a job of any age. The start of one finds the running jobs, so that they show while it is typed. */
function wanted(code: string, filter: Query['filter']): SQL | undefined {
  if (code) return or(eq(jobs.code, code), and(running, sql`starts_with(${jobs.code}, ${code})`));
  if (filter === 'later') return isScheduled;
  return and(isUnderWay, filter === 'waiting' ? isNotNull(searches.jobId) : undefined);
}

function newerThanCursor(page: Page): SQL | undefined {
  const cursor = cursorId(page);
  return cursor ? sql`${jobs.seq} > (select seq from jobs last where last.id = ${cursor})` : undefined;
}

export async function cityJobs(s: Platform, agentId: string, query: Query): Promise<List<CityJob>> {
  const code = readCode(query.q);
  const oldestFirst = !code && query.filter !== 'newest';
  const rows = await s.db
    .select({ job: jobs, restaurantName: restaurants.name, searchId: searches.jobId })
    .from(jobs)
    .leftJoin(restaurants, eq(restaurants.id, jobs.restaurantId))
    .leftJoin(searches, eq(searches.jobId, jobs.id))
    .where(
      and(
        wanted(code, query.filter),
        jobOfOthers(agentId),
        oldestFirst ? newerThanCursor(query) : olderThanCursor(jobs, query),
      ),
    )
    .orderBy(oldestFirst ? jobs.seq : desc(jobs.seq))
    .limit(query.limit + 1);
  const items = rows.map(async ({ job, restaurantName, searchId }) => ({
    ...summaryOf(job, await openAlertsOf(s, job)),
    restaurantName,
    waiting: searchId !== null,
  }));
  return pageOf(await Promise.all(items), query);
}
