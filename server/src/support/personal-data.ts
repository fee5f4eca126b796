import { DAY } from '@moto/contract/policy';
import { ticketTopic } from '@moto/contract/support';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { allPages, pageOf } from '../platform/paging';
import type { PersonalData } from '../platform/personal-data';
import { transact, type Platform } from '../platform/platform';
import { deleteOldPhotos, deletePhotos } from './photos';
import { ticketMessages, tickets } from './tables';
import { listedFor } from './tickets';
import { threadOf, ticketsAfter, ticketSummaries } from './views';

const isUnpaid = and(inArray(tickets.category, ['not_paid', 'payment_failed']), ne(tickets.status, 'closed'));

const isOpenSafetyReport = sql`(${tickets.category} = 'safety' and ${tickets.status} <> 'closed')`;

export async function hasOpenSafetyReport(s: Platform, userId: string): Promise<boolean> {
  return (await s.db.$count(tickets, and(eq(tickets.userId, userId), isOpenSafetyReport))) > 0;
}

/** A safety report outlives its author's account only until it is closed. */
function deleteOrphanedReports(s: Platform): Promise<void> {
  const orphaned = sql`${tickets.userId} is null and ${tickets.category} = 'safety' and ${tickets.status} = 'closed'`;
  return transact(s, async (tx) => {
    await deletePhotos(tx, orphaned);
    await tx.db.delete(tickets).where(orphaned);
  });
}

/** The open cases about money that a user has not paid. */
export async function unpaidCaseIds(s: Platform, userId: string): Promise<string[]> {
  const cases = await s.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.userId, userId), isUnpaid));
  return cases.map(({ id }) => id);
}

/** Those of the cases that are still open become this user's. */
export async function reassignUnpaidCases(tx: Platform, caseIds: string[], userId: string): Promise<void> {
  await tx.db
    .update(tickets)
    .set({ userId })
    .where(and(inArray(tickets.id, caseIds), isUnpaid));
}

export const supportData: PersonalData = {
  tables: [
    { table: tickets, exported: 'tickets', erased: 'erase', aged: 'expire' },
    { table: ticketMessages, exported: 'tickets', erased: 'erase', aged: 'kept' },
  ],
  async export(s, userId) {
    const summaries = await allPages(async (page) =>
      pageOf(await ticketSummaries(s, and(listedFor(userId), ticketsAfter(page)), page.limit + 1), page),
    );
    const threads = summaries.map(async (summary) => ({ ...summary, messages: await threadOf(s, summary.id) }));
    return { tickets: await Promise.all(threads) };
  },
  /** A case that the service opened stays, without its words, so that an agent can still act on the job. */
  async erase(tx, { userId }) {
    const theirs = sql`${eq(tickets.userId, userId)} and not ${isOpenSafetyReport}`;
    const ticketIds = tx.db.select({ id: tickets.id }).from(tickets).where(theirs);
    await deletePhotos(tx, theirs);
    await tx.db.delete(ticketMessages).where(inArray(ticketMessages.ticketId, ticketIds));
    await tx.db.delete(tickets).where(and(theirs, inArray(tickets.category, ticketTopic.options)));
  },
  expire: {
    everyMs: DAY,
    async run(s) {
      await deleteOldPhotos(s);
      await deleteOrphanedReports(s);
    },
  },
};
