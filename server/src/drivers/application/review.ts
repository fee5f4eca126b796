import { TZDate } from '@date-fns/tz';
import type { DecisionInput, DocumentReview, InterviewInput, PortraitVerdict } from '@moto/contract/desk-drivers';
import { policy } from '@moto/contract/policy';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, isNull } from 'drizzle-orm';
import { grantRole, storeName } from '../../accounts/accounts';
import { publish } from '../../platform/events';
import { deletePictures } from '../../platform/pictures';
import type { Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { discardDocuments, replacePortrait } from './documents';
import {
  missingToApprove,
  portraitVersionOf,
  requirePlausibleExpiry,
  requireStatus,
  updateApplication,
  updateDriver,
  type DriverFile,
} from './file';
import { parsePlate, requireFreePlate } from './plate';
import { driverDocuments } from './tables';

// An agent's steps. Each is called with the file's lock held.

export const underReview = ['submitted', 'interview', 'test'] as const;

function requireReason(verdict: string, reason: string): void {
  if (verdict === 'rejected' && !reason) throw new Problem('reason_needed');
}

async function correctPlate(tx: Platform, file: DriverFile, plate: string): Promise<void> {
  const { driver } = file;
  if (driver.status === 'approved' && plate !== driver.plate) await requireFreePlate(tx, driver.userId, plate);
  await updateDriver(tx, file, { plate });
}

async function correctName(tx: Platform, { driver }: DriverFile, firstName: string): Promise<void> {
  await storeName(tx, driver.userId, firstName);
  publish(tx, driver.userId, 'account.changed', {});
}

export async function reviewDocument(
  tx: Platform,
  file: DriverFile,
  id: string,
  review: DocumentReview,
): Promise<void> {
  requireStatus(file, ...underReview, 'approved');
  const document = orNotFound(file.documents.find((row) => row.id === id));
  requireReason(review.verdict, review.note);
  const expiresOn = review.expiresOn ?? document.expiresOn;
  if (review.verdict === 'ok') {
    requirePlausibleExpiry(tx, expiresOn);
    const replaced = file.documents.filter((row) => row.type === document.type && row.seq < document.seq);
    await discardDocuments(tx, replaced);
    if (review.plate) await correctPlate(tx, file, parsePlate(review.plate));
    if (review.firstName) await correctName(tx, file, review.firstName);
  }
  const note = review.verdict === 'rejected' ? tx.cipher.seal(withoutContactDetails(review.note)) : null;
  const decidedAt = document.decidedAt ?? (file.driver.status === 'approved' ? tx.clock.now() : null);
  await tx.db
    .update(driverDocuments)
    .set({ status: review.verdict, expiresOn, note, decidedAt })
    .where(eq(driverDocuments.id, id));
}

/** The verdict is on the newest portrait. Rejecting a replacement leaves the accepted one in place. */
export async function reviewPortrait(
  tx: Platform,
  file: DriverFile,
  { verdict, note, version }: PortraitVerdict,
): Promise<void> {
  requireStatus(file, ...underReview, 'approved');
  requireReason(verdict, note);
  if (version !== portraitVersionOf(file)) throw new Problem('portrait_changed');
  const { pendingPortraitId } = file.application;
  const portraitNote = verdict === 'rejected' ? tx.cipher.seal(withoutContactDetails(note)) : null;
  await updateApplication(tx, file, { pendingPortraitId: null, portraitNote });
  if (verdict === 'rejected')
    await (pendingPortraitId ? deletePictures(tx, [pendingPortraitId]) : replacePortrait(tx, file, null));
  else if (pendingPortraitId) await replacePortrait(tx, file, pendingPortraitId);
}

export async function scheduleInterview(tx: Platform, file: DriverFile, input: InterviewInput): Promise<void> {
  requireStatus(file, 'submitted', 'interview');
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = `${input.date}-${input.time}`.split(/[-:]/).map(Number);
  const interviewAt = new Date(+new TZDate(year, month - 1, day, hour, minute, policy.timeZone));
  if (interviewAt < tx.clock.now()) throw new Problem('interview_in_past');
  await updateDriver(tx, file, { status: 'interview' });
  await updateApplication(tx, file, { interviewAt, interviewPlace: withoutContactDetails(input.place) });
}

export function passInterview(tx: Platform, file: DriverFile): Promise<void> {
  requireStatus(file, 'interview', 'test');
  return updateDriver(tx, file, { status: 'test' });
}

export function recordTest(tx: Platform, file: DriverFile, testPassed: boolean): Promise<void> {
  requireStatus(file, 'test');
  return updateApplication(tx, file, { testPassed });
}

export async function decide(tx: Platform, file: DriverFile, { decision, notes }: DecisionInput): Promise<void> {
  if (file.driver.status === decision) return;
  requireStatus(file, ...underReview);
  requireReason(decision, notes);
  if (decision === 'approved') {
    const missing = missingToApprove(tx, file);
    if (missing.length > 0) throw new Problem('approval_incomplete', { missing });
    await requireFreePlate(tx, file.driver.userId, file.driver.plate);
    await grantRole(tx, file.driver.userId, 'driver');
  }
  await updateDriver(tx, file, { status: decision });
  await updateApplication(tx, file, { notes: tx.cipher.seal(withoutContactDetails(notes)) });
  await tx.db
    .update(driverDocuments)
    .set({ decidedAt: tx.clock.now() })
    .where(and(eq(driverDocuments.driverId, file.driver.userId), isNull(driverDocuments.decidedAt)));
}
