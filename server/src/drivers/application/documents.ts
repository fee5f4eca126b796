import { SCAN_KEPT_DAYS } from '@moto/contract/applications';
import { DAY } from '@moto/contract/policy';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { after } from '../../platform/clock';
import { deletePictures } from '../../platform/pictures';
import type { Platform } from '../../platform/platform';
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

/** The verdict on a criminal record stays; its scan does not. */
export async function purgeCriminalRecordScans(s: Platform): Promise<void> {
  const due = and(
    eq(driverDocuments.type, 'criminal_record'),
    isNotNull(driverDocuments.pictureId),
    lte(driverDocuments.decidedAt, after(s.clock.now(), -SCAN_KEPT_DAYS * DAY)),
  );
  await deletePhotos(s, await s.db.select().from(driverDocuments).where(due));
}
