import { DAY, HOUR, policy } from '@moto/contract/policy';
import { and, eq, exists, inArray, lte, not, sql, type SQL } from 'drizzle-orm';
import { jobIdsWhere } from '../jobs/personal-data';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { isUndisputed } from '../support/disputes';
import { chatMessages, type ChatMessageRow } from './tables';
import { messageView } from './views';

const MESSAGES_KEPT_MS = 30 * DAY;

function itsJob({ db }: Platform, condition: SQL | undefined): SQL {
  return exists(
    db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(eq(jobs.id, chatMessages.jobId), condition)),
  );
}

const onJobsOf = (s: Platform, customerId: string): SQL =>
  inArray(chatMessages.jobId, jobIdsWhere(s, eq(jobs.customerId, customerId)));

async function forgetOldMessages(s: Platform): Promise<void> {
  const ago = (ms: number): Date => after(s.clock.now(), -ms);
  await s.db.delete(chatMessages).where(and(lte(chatMessages.at, ago(MESSAGES_KEPT_MS)), itsJob(s, isUndisputed(s))));
  // A closed thread needs no mark, and this keeps the index of unread messages small.
  const closed = itsJob(s, lte(jobs.endedAt, ago(policy.calls.afterCompletionMs)));
  await s.db
    .update(chatMessages)
    .set({ unread: false })
    .where(and(sql`${chatMessages.unread}`, closed));
}

export const chatData: PersonalData = {
  tables: [{ table: chatMessages, exported: 'messages', erased: 'erase', aged: 'expire' }],
  /** A file is kept for good and messages may hold the door, so a driver's has none, and a kitchen's only its own. */
  async export(s, userId) {
    const select = (which: SQL | undefined): Promise<ChatMessageRow[]> =>
      s.db.select().from(chatMessages).where(which).orderBy(chatMessages.seq);
    const rows = [
      ...(await select(and(onJobsOf(s, userId), not(chatMessages.withheld)))),
      ...(await select(and(eq(chatMessages.authorId, userId), eq(chatMessages.fromSide, 'restaurant')))),
    ];
    return { messages: rows.map((row) => ({ jobId: row.jobId, ...messageView(s, row) })) };
  },
  /** What a driver or a kitchen wrote under an open case stays, without its author, so that leaving is no escape. */
  async erase(tx, { userId }) {
    await tx.db.delete(chatMessages).where(onJobsOf(tx, userId));
    await tx.db.delete(chatMessages).where(and(eq(chatMessages.authorId, userId), itsJob(tx, isUndisputed(tx))));
  },
  expire: { everyMs: HOUR, run: forgetOldMessages },
};
