import { DAY } from '@moto/contract/policy';
import { and, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { after } from '../platform/clock';
import { cleanPicture, deletePictures, readPicture, storePicture } from '../platform/pictures';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tickets, type TicketRow } from './tables';
import { changeTicket, ownTicket } from './tickets';

const LONGEST_SIDE = 1600;
const KEPT_MS = 30 * DAY;

async function ownReport(s: Platform, userId: string, id: string): Promise<TicketRow> {
  const [ticket] = await s.db.select().from(tickets).where(ownTicket(userId, id)).for('no key update');
  if (!ticket?.lines.length) throw new Problem('not_found');
  return ticket;
}

/** Only a report of missing or wrong lines takes a photo. A second one replaces the first. */
export async function attachPhoto(s: Platform, userId: string, id: string, upload: Uint8Array): Promise<void> {
  // Once before the costly decoding, and again under the lock.
  await ownReport(s, userId, id);
  const webp = await cleanPicture(upload, LONGEST_SIDE);
  await transact(s, async (tx) => {
    const ticket = await ownReport(tx, userId, id);
    if (ticket.photoId) await deletePictures(tx, [ticket.photoId]);
    await changeTicket(tx, id, { photoId: await storePicture(tx, webp) });
  });
}

/** `which` picks one ticket that the caller may read. */
export async function ticketPhoto(s: Platform, which: SQL | undefined): Promise<Buffer> {
  const [ticket] = await s.db.select().from(tickets).where(which);
  return readPicture(s, orNotFound(ticket?.photoId));
}

export function deletePhotos(s: Platform, which: SQL | undefined): Promise<void> {
  return transact(s, async (tx) => {
    const found = await tx.db
      .select()
      .from(tickets)
      .where(and(isNotNull(tickets.photoId), which))
      .for('no key update');
    const ticketIds = found.map(({ id }) => id);
    const photoIds = found.flatMap(({ photoId }) => photoId ?? []);
    await tx.db.update(tickets).set({ photoId: null }).where(inArray(tickets.id, ticketIds));
    await deletePictures(tx, photoIds);
  });
}

export function deleteOldPhotos(s: Platform): Promise<void> {
  return deletePhotos(s, and(eq(tickets.status, 'closed'), lte(tickets.createdAt, after(s.clock.now(), -KEPT_MS))));
}
