import { DAY, HOUR } from '@moto/contract/policy';
import { and, isNotNull, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { PersonalData } from '../platform/personal-data';
import { asDataUrl, deletePictures, readPicture } from '../platform/pictures';
import type { Platform } from '../platform/platform';
import { discardDocuments, purgeCriminalRecordScans } from './application/documents';
import { applicationView, findFile, type DriverFile } from './application/file';
import { applications, driverDocuments } from './application/tables';
import { forgetHiddenAreas } from './marker';
import { drivers, hiddenAreas } from './tables';

export const POSITIONS_KEPT_MS = DAY;

/** A driver's last fix of the day is often their home. */
async function forgetLastPositions({ db, clock }: Platform): Promise<void> {
  await db
    .update(drivers)
    .set({ lastLat: null, lastLng: null })
    .where(and(isNotNull(drivers.lastLat), lte(drivers.lastSeenAt, after(clock.now(), -POSITIONS_KEPT_MS))));
}

function portraitIdsOf({ driver, application }: DriverFile): string[] {
  return [driver.portraitId, application.pendingPortraitId].filter((id) => id !== null);
}

export const driversData: PersonalData = {
  tables: [
    { table: drivers, exported: 'driving', erased: 'cascade', aged: 'expire' },
    { table: hiddenAreas, exported: { never: 'No screen shows it.' }, erased: 'cascade', aged: 'expire' },
    { table: applications, exported: 'driving', erased: 'cascade', aged: 'kept' },
    { table: driverDocuments, exported: 'driving', erased: 'erase', aged: 'expire' },
  ],
  async export(s, userId) {
    const file = await findFile(s, userId);
    if (!file) return { driving: null };
    const photos = [];
    const portraits = portraitIdsOf(file).map((pictureId) => ({ id: 'portrait', pictureId }));
    for (const { id, pictureId } of [...portraits, ...file.documents]) {
      const webp = pictureId && (await readPicture(s, pictureId));
      if (webp) photos.push({ of: id, dataUrl: asDataUrl(webp) });
    }
    return {
      driving: { application: applicationView(s, file), photos, ratingAvg: file.driver.ratingAvg, pastJobs: [] },
    };
  },
  async erase(tx, { userId }) {
    const file = await findFile(tx, userId);
    if (!file) return;
    await discardDocuments(tx, file.documents);
    await deletePictures(tx, portraitIdsOf(file));
  },
  expire: {
    everyMs: HOUR,
    async run(s) {
      await forgetLastPositions(s);
      await forgetHiddenAreas(s);
      await purgeCriminalRecordScans(s);
    },
  },
};
