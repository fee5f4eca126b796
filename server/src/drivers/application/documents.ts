import { SCAN_KEPT_DAYS } from '@moto/contract/applications';
import { DAY } from '@moto/contract/policy';
import { and, desc, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { after } from '../../platform/clock';
import { deletePictures } from '../../platform/pictures';
import type { Platform } from '../../platform/platform';
import { idempotencyKeys } from '../../platform/tables';
import { updateDriver, type DriverFile } from './file';
import { driverDocuments, type DocumentRow } from './tables';

function deletePhotos(s: Platform, rows: DocumentRow[]): Promise<void> {
  const pictureIds = rows.flatMap(({ pictureId }) => pictureId ?? []);
  return deletePictures(s, pictureIds);
}

export async function discardDocuments(tx: Platform, rows: DocumentRow[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await tx.db.delete(driverDocuments).where(inArray(driverDocuments.id, ids));
  await deletePhotos(tx, rows);
}

/** Changes the portrait that customers see, and deletes the old one. */
export async function replacePortrait(tx: Platform, file: DriverFile, portraitId: string | null): Promise<void> {
  await updateDriver(tx, file, { portraitId });
  if (file.driver.portraitId) await deletePictures(tx, [file.driver.portraitId]);
}

/** Whether one of these was first sent after the upload `id`. An upload's key records when it was first sent. */
export async function anySentAfter(s: Platform, id: string, rows: DocumentRow[]): Promise<boolean> {
  if (rows.length === 0) return false;
  const sent = await s.db
    .select({ id: idempotencyKeys.resultId })
    .from(idempotencyKeys)
    .where(inArray(idempotencyKeys.resultId, [id, ...rows.map((row) => row.id)]))
    .orderBy(desc(idempotencyKeys.createdAt));
  return sent.findIndex((upload) => upload.id === id) > 0;
}

/** The verdict on a criminal record stays; its scan does not. */
export async function purgeCriminalRecordScans(s: Platform): Promise<void> {
  const due = and(
    eq(driverDocuments.type, 'criminal_record'),
    isNotNull(driverDocuments.pictureId),
    lte(driverDocuments.decidedAt, after(s.clock.now(), -SCAN_KEPT_DAYS * DAY)),
  );
  await deletePhotos(s, await s.db.select().from(driverDocuments).where(due));
}
