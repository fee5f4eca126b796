import { expiringDocuments } from '@moto/contract/applications';
import type { ParsedRequestOf } from '@moto/contract/routes';
import { refreshDesks } from '../../accounts/agents';
import { cleanPicture, deletePictures, storePicture } from '../../platform/pictures';
import { transact, type Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { drivers } from '../tables';
import { anySentAfter, discardDocuments, replacePortrait } from './documents';
import {
  lockFile,
  missingToSubmit,
  requirePlausibleExpiry,
  requireStatus,
  updateApplication,
  updateDriver,
} from './file';
import type { DriverFile } from './file';
import { parsePlate } from './plate';
import { applications, driverDocuments } from './tables';

/** Small print stays legible at this size. */
const DOCUMENT_SIDE = 2000;
const PORTRAIT_SIDE = 512;

type DocumentInput = ParsedRequestOf<'POST /application/documents'>['query'] & { id?: string };

/** The first thing that someone adds begins their application. */
function editFile(s: Platform, userId: string, edit: (tx: Platform, file: DriverFile) => Promise<void>): Promise<void> {
  return transact(s, async (tx) => {
    await tx.db.insert(drivers).values({ userId }).onConflictDoNothing();
    await tx.db.insert(applications).values({ driverId: userId }).onConflictDoNothing();
    await edit(tx, await lockFile(tx, userId));
  });
}

export async function addDocument(
  s: Platform,
  userId: string,
  input: DocumentInput,
  upload: Uint8Array,
): Promise<void> {
  const { id, type, expiresOn = null } = input;
  const needsConsent = type === 'criminal_record';
  if (needsConsent && !input.consent) throw new Problem('consent_needed');
  if (expiringDocuments.includes(type) && !expiresOn) throw new Problem('expiry_needed');
  requirePlausibleExpiry(s, expiresOn);
  const webp = await cleanPicture(upload, DOCUMENT_SIDE);
  await editFile(s, userId, async (tx, { driver, documents }) => {
    const ofType = documents.filter((row) => row.type === type);
    // A repeat of this request got the lock first, or this is a late repeat of one that has been replaced.
    if (id && (ofType.some((row) => row.id === id) || (await anySentAfter(tx, id, ofType)))) return;
    const superseded = ofType.filter((row) => row.status !== 'ok');
    await discardDocuments(tx, superseded);
    const [pictureId, consentAt] = [await storePicture(tx, webp), needsConsent ? tx.clock.now() : null];
    await tx.db
      .insert(driverDocuments)
      .values({ id, driverId: userId, type, status: 'pending', expiresOn, pictureId, consentAt });
    if (driver.status !== 'draft') await refreshDesks(tx);
  });
}

/** Customers know their driver by the plate, so only an agent changes it after submitting. */
export function setPlate(s: Platform, userId: string, typed: string): Promise<void> {
  return editFile(s, userId, (tx, file) => {
    requireStatus(file, 'draft', 'rejected');
    return updateDriver(tx, file, { plate: parsePlate(typed) });
  });
}

/** After submitting, a new portrait waits for an agent, and customers go on seeing the accepted one. */
export async function setPortrait(s: Platform, userId: string, upload: Uint8Array): Promise<void> {
  const webp = await cleanPicture(upload, PORTRAIT_SIDE);
  await editFile(s, userId, async (tx, file) => {
    const { driver, application } = file;
    const needsReview = driver.status !== 'draft' && driver.status !== 'rejected';
    const portraitId = await storePicture(tx, webp);
    await updateApplication(tx, file, { pendingPortraitId: needsReview ? portraitId : null, portraitNote: null });
    if (application.pendingPortraitId) await deletePictures(tx, [application.pendingPortraitId]);
    await (needsReview ? refreshDesks(tx) : replacePortrait(tx, file, portraitId));
  });
}

/** Someone who was rejected may apply again, and then takes the interview and the test again. */
export function submit(s: Platform, userId: string): Promise<void> {
  return editFile(s, userId, async (tx, file) => {
    if (file.driver.status === 'submitted') return;
    requireStatus(file, 'draft', 'rejected');
    const missing = missingToSubmit(tx, file);
    if (missing.length > 0) throw new Problem('application_incomplete', { missing });
    await updateDriver(tx, file, { status: 'submitted' });
    await updateApplication(tx, file, { submittedAt: tx.clock.now(), interviewAt: null, testPassed: null });
    await refreshDesks(tx);
  });
}
