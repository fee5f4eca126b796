import { DAY } from '@moto/contract/policy';
import { and, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { after } from '../platform/clock';
import { cleanPicture, deletePictures, readPicture, storePicture } from '../platform/pictures';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { tickets } from './tables';
import { changeTicket, ownTicket } from './tickets';

const LONGEST_SIDE = 1600;
const KEPT_MS = 30 * DAY;

/** Only a report of missing or wrong lines takes a photo. A second one replaces the first. */
export async function attachPhoto(s: Platform, userId: string, id: string, upload: Uint8Array): Promise<void> {
  const webp = await cleanPicture(upload, LONGEST_SIDE);
  await transact(s, async (tx) => {
    const [ticket] = await tx.db.select().from(tickets).where(ownTicket(userId, id)).for('no key update');
    if (!ticket?.lines.length) throw new Problem('not_found');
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
