import { party, type Party } from '@moto/contract/jobs';
import { and, eq, ne } from 'drizzle-orm';
import { openAlertsOf } from '../jobs/alerts';
import { contactOf, partyIdOf } from '../jobs/jobs';
import { wrongStep } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { tickets } from '../support/tables';

/**
 * Whom an agent may write to or call. After the job its driver is reached only for the customer's lost property:
 * any other word about that trip would show them that someone had rated it badly or complained.
 */
export async function contactsOf(s: Platform, job: Job): Promise<Party[]> {
  const sides = party.options.filter((side) => partyIdOf(job, side));
  if (!job.endedAt) return sides;
  const cases = await s.db
    .select()
    .from(tickets)
    .where(and(eq(tickets.jobId, job.id), ne(tickets.status, 'closed')));
  const reachable: Record<Party, boolean> = {
    restaurant: true,
    customer: cases.length > 0 || (await openAlertsOf(s, job)).length > 0,
    driver: cases.some(({ category, userId }) => category === 'lost_item' && userId === job.customerId),
  };
  return sides.filter((side) => reachable[side]);
}

/** Messages and masked calls both go through a ticket. Returns its id. The caller holds the job's lock. */
export async function ticketWith(tx: Platform, job: Job, side: Party): Promise<string> {
  const userId = await contactOf(tx, job, side);
  if (!userId || !(await contactsOf(tx, job)).includes(side)) throw wrongStep(job);
  const category = job.endedAt && side === 'driver' ? 'lost_item' : 'call_centre';
  const theirs = and(eq(tickets.jobId, job.id), eq(tickets.userId, userId), eq(tickets.category, category));
  const [earlier] = await tx.db.select().from(tickets).where(theirs);
  if (earlier) return earlier.id;
  // A draft counts as closed, so it waits in no queue and keeps nothing of the job from being erased.
  const draft = { userId, jobId: job.id, category, status: 'closed', draft: true, createdAt: tx.clock.now() } as const;
  return onlyRow(await tx.db.insert(tickets).values(draft).returning()).id;
}
