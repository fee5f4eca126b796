import { ticketTopic } from '@moto/contract/support';
import { and, eq, inArray } from 'drizzle-orm';
import { eraseNumber } from '../accounts/phones/directory';
import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { forgetCallsOf } from '../calls/retention';
import { withdrawOfferTo } from '../dispatch/offers';
import { discardDocuments } from '../drivers/application/documents';
import { findFile } from '../drivers/application/file';
import { ratings } from '../feedback/tables';
import { deletePictures } from '../platform/pictures';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { restaurants } from '../restaurants/tables';
import { ticketMessages, tickets } from '../support/tables';
import { detachFromJobs, hasRunningJob } from './erase-jobs';
import { keepStanding } from './standing';

/** A case that the service opened stays, without its words, so that an agent can still act on the job. */
async function forgetTexts(tx: Platform, userId: string): Promise<void> {
  const theirs = eq(tickets.userId, userId);
  const ticketIds = tx.db.select({ id: tickets.id }).from(tickets).where(theirs);
  await tx.db.delete(ticketMessages).where(inArray(ticketMessages.ticketId, ticketIds));
  await tx.db.delete(tickets).where(and(theirs, inArray(tickets.category, ticketTopic.options)));
  await tx.db
    .update(ratings)
    .set({ comment: tx.cipher.seal('') })
    .where(eq(ratings.customerId, userId));
}

async function forgetPhotos(tx: Platform, userId: string): Promise<void> {
  const file = await findFile(tx, userId);
  if (!file) return;
  await discardDocuments(tx, file.documents);
  if (file.driver.portraitId) await deletePictures(tx, [file.driver.portraitId]);
}

/** The restaurant stays for its customers' receipts. With no partner it counts as closed. */
async function forgetLine(tx: Platform, partnerId: string): Promise<void> {
  const owned = await tx.db
    .select({ id: restaurants.id })
    .from(restaurants)
    .where(eq(restaurants.partnerId, partnerId));
  for (const { id } of owned) await eraseNumber(tx, id);
}

/** Addresses, cards, favourites, the application and the user's own blocks go with their row. */
export function eraseAccount(s: Platform, userId: string): Promise<void> {
  return transact(s, async (tx) => {
    await withdrawOfferTo(tx, userId);
    // This lock also holds back any new row that names the user, so no job can begin after the check.
    const user = orNotFound((await tx.db.select().from(users).where(eq(users.id, userId)).for('update'))[0]);
    if (await hasRunningJob(tx, userId)) throw new Problem('job_still_running');

    await keepStanding(tx, user, orNotFound(await eraseNumber(tx, userId)));
    await forgetCallsOf(tx, userId);
    await detachFromJobs(tx, userId);
    await forgetTexts(tx, userId);
    await forgetPhotos(tx, userId);
    await forgetLine(tx, userId);
    await endSessions(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));
  });
}
