import type { RecordEntry } from '@moto/contract/desk-record';
import { and, desc, eq, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { applications, driverDocuments } from '../drivers/application/tables';
import { jobs } from '../jobs/tables';
import type { Page } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { restaurants } from '../restaurants/tables';
import { tickets } from '../support/tables';
import { ticketReference, tripOf } from '../support/views';
import { hasCode } from './cases';
import { handleOf } from './handle';
import { caseOfOthers } from './impartiality';
import { agentActions } from './tables';

const agents = alias(users, 'agent');

type Wanted = Page & { agent?: string | undefined; q: string };

/** Newest first, and one more than the limit. Like the queues, it leaves out what is about the viewer. */
export async function recordEntries(s: Platform, viewerId: string, wanted: Wanted): Promise<RecordEntry[]> {
  const { agent, q, cursor, limit } = wanted;
  const { id, agentId, subjectId, action, at } = agentActions;
  const rows = await s.db
    .select({
      ...{
        id,
        action,
        at,
        agent: handleOf(agentId),
        agentName: agents.sealedName,
        applicationId: applications.id,
        job: jobs,
      },
      ticket: { id: tickets.id, reference: ticketReference },
      userName: users.sealedName,
      restaurantName: restaurants.name,
      sealReason: agentActions.sealReason,
    })
    .from(agentActions)
    .leftJoin(agents, eq(agents.id, agentId))
    .leftJoin(tickets, eq(tickets.id, subjectId))
    .leftJoin(jobs, eq(jobs.id, sql`coalesce(${tickets.jobId}, ${subjectId})`))
    // Entries stored by 0.1.0 name the document itself.
    .leftJoin(driverDocuments, eq(driverDocuments.id, subjectId))
    .leftJoin(applications, or(eq(applications.id, subjectId), eq(applications.driverId, driverDocuments.driverId)))
    .leftJoin(users, eq(users.id, sql`coalesce(${applications.driverId}, ${subjectId})`))
    .leftJoin(restaurants, eq(restaurants.id, subjectId))
    .where(
      and(
        caseOfOthers(viewerId),
        sql`${users.id} is distinct from ${viewerId}`,
        hasCode(q),
        agent ? eq(handleOf(agentId), agent) : undefined,
        cursor ? lt(id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(id))
    .limit(limit + 1);
  return rows.map(({ job, ticket, userName, restaurantName, ...row }) => ({
    ...{ ...row, id: String(row.id), at: row.at.toISOString() },
    agentName: s.cipher.openOrNull(row.agentName),
    name: s.cipher.openOrNull(userName) ?? restaurantName,
    sealReason: s.cipher.openOrNull(row.sealReason),
    ticket: ticket?.id ? ticket : null,
    trip: job && tripOf(job),
  }));
}
