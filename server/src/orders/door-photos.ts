import { policy } from '@moto/contract/policy';
import type { MyData } from '@moto/contract/privacy';
import { and, eq, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { hasBlocked } from '../feedback/blocks';
import type { JobServices } from '../jobs/services';
import { jobs } from '../jobs/tables';
import { after } from '../platform/clock';
import { asDataUrl, cleanPicture, deletePictures, readPicture, storePicture } from '../platform/pictures';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { isUndisputed } from '../support/disputes';
import { loadOrder, loadOrders, type OrderRow } from './queries';
import { stepOrder } from './steps';
import { orders } from './tables';

const { longestSide, sendWithinMs, keptMs } = policy.doorPhotos;

/** An open case keeps a photo longer, but only for agents: it could be the courier's, which the customer must not learn. */
export function doorPhotoUntil({ job, order }: OrderRow, now: Date): Date | undefined {
  if (!order.doorPhotoId || !job.endedAt) return undefined;
  const until = after(job.endedAt, keptMs);
  return now < until ? until : undefined;
}

/**
 * It follows the delivery, so that a weak signal holds up no step. A second photo is dropped, and so is one for a
 * customer who has left or has blocked the courier. The answer is the same, so the courier learns of neither.
 */
export async function addDoorPhoto(s: JobServices, driverId: string, id: string, upload: Uint8Array): Promise<void> {
  const { job, order } = await loadOrder(s, id);
  const tooLate = job.endedAt !== null && s.clock.now() > after(job.endedAt, sendWithinMs);
  if (job.driverId !== driverId || !order.wishes.leaveAtDoor || tooLate) throw new Problem('not_found');
  const webp = await cleanPicture(upload, longestSide);
  await transact(s, async (tx) => {
    // Deleting the account erases its photos, so the two must not overlap.
    if (job.customerId) await tx.db.select().from(users).where(eq(users.id, job.customerId)).for('key share');
    const wanted = job.customerId !== null && !(await hasBlocked(tx, job.customerId, driverId));
    await stepOrder(tx, id, 'door_photo', { userId: driverId }, async (locked) =>
      locked.order.doorPhotoId || !locked.job.customerId || !wanted
        ? 'unchanged'
        : { order: { doorPhotoId: await storePicture(tx, webp) } },
    );
  });
}

export async function ownDoorPhoto(s: Platform, customerId: string, id: string): Promise<Buffer> {
  const row = await loadOrder(s, id);
  if (row.job.customerId !== customerId || !doorPhotoUntil(row, s.clock.now())) throw new Problem('not_found');
  return readPicture(s, orNotFound(row.order.doorPhotoId));
}

export async function exportDoorPhotos(s: Platform, customerId: string): Promise<MyData['doorPhotos']> {
  const rows = await loadOrders(s, and(eq(jobs.customerId, customerId), isNotNull(orders.doorPhotoId)));
  return Promise.all(
    rows
      .filter((row) => doorPhotoUntil(row, s.clock.now()))
      .map(async ({ order }) => {
        const webp = await readPicture(s, orNotFound(order.doorPhotoId));
        return { orderId: order.id, dataUrl: asDataUrl(webp) };
      }),
  );
}

/** `which` picks jobs. */
export function eraseDoorPhotos(s: Platform, which: SQL | undefined): Promise<void> {
  return transact(s, async (tx) => {
    const found = await tx.db
      .select({ id: orders.id, photoId: orders.doorPhotoId })
      .from(orders)
      .innerJoin(jobs, eq(jobs.id, orders.id))
      .where(and(isNotNull(orders.doorPhotoId), which));
    const orderIds = found.map(({ id }) => id);
    const photoIds = found.flatMap(({ photoId }) => photoId ?? []);
    await tx.db.update(orders).set({ doorPhotoId: null }).where(inArray(orders.id, orderIds));
    await deletePictures(tx, photoIds);
  });
}

export function eraseOldDoorPhotos(s: Platform): Promise<void> {
  return eraseDoorPhotos(s, and(lte(jobs.endedAt, after(s.clock.now(), -keptMs)), isUndisputed(s)));
}
