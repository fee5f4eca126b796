import {
  LONGEST_VALIDITY_YEARS,
  type Application,
  type DriverDocument,
  type Requirement,
} from '@moto/contract/applications';
import { documentType, type DriverStatus } from '@moto/contract/driving';
import { DAY } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import { after } from '../../platform/clock';
import { cityDate } from '../../platform/local-time';
import type { Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { drivers, type Driver } from '../tables';
import { applications, driverDocuments, type ApplicationRow, type DocumentRow } from './tables';

/** All that is held of one applicant or driver. */
export interface DriverFile {
  driver: Driver;
  application: ApplicationRow;
  documents: DocumentRow[];
}

export async function findFile(s: Platform, driverId: string): Promise<DriverFile | undefined> {
  const [row] = await s.db
    .select({ driver: drivers, application: applications })
    .from(drivers)
    .innerJoin(applications, eq(applications.driverId, drivers.userId))
    .where(eq(drivers.userId, driverId));
  const theirs = eq(driverDocuments.driverId, driverId);
  return (
    row && { ...row, documents: await s.db.select().from(driverDocuments).where(theirs).orderBy(driverDocuments.seq) }
  );
}

/** Every change to a file takes this lock first, so that no decision rests on a document that has just changed. */
export async function lockFile(tx: Platform, driverId: string): Promise<DriverFile> {
  await tx.db.select().from(applications).where(eq(applications.driverId, driverId)).for('update');
  return orNotFound(await findFile(tx, driverId));
}

export function requireStatus({ driver }: DriverFile, ...allowed: DriverStatus[]): void {
  if (!allowed.includes(driver.status)) throw new Problem('application_moved_on');
}

export async function updateDriver(tx: Platform, { driver }: DriverFile, fields: Partial<Driver>): Promise<void> {
  await tx.db.update(drivers).set(fields).where(eq(drivers.userId, driver.userId));
}

export async function updateApplication(
  tx: Platform,
  file: DriverFile,
  fields: Partial<ApplicationRow>,
): Promise<void> {
  await tx.db.update(applications).set(fields).where(eq(applications.id, file.application.id));
}

function hasExpired(s: Platform, expiresOn: string | null): boolean {
  return expiresOn !== null && expiresOn < cityDate(s.clock.now());
}

export function requirePlausibleExpiry(s: Platform, expiresOn: string | null): void {
  if (hasExpired(s, expiresOn)) throw new Problem('document_expired');
  const furthest = cityDate(after(s.clock.now(), LONGEST_VALIDITY_YEARS * 366 * DAY));
  if (expiresOn !== null && expiresOn > furthest) throw new Problem('expiry_too_far');
}

type Portraits = Pick<DriverFile, 'driver' | 'application'>;

/** The portrait that its owner and agents see. Customers see only `driver.portraitId`. */
export function newestPortraitId({ driver, application }: Portraits): string | null {
  return application.pendingPortraitId ?? driver.portraitId;
}

export function portraitVersionOf(file: Portraits): string | null {
  return newestPortraitId(file)?.slice(0, 8) ?? null;
}

function portraitReviewOf(
  s: Platform,
  { pendingPortraitId, portraitNote }: ApplicationRow,
): Application['portraitReview'] {
  if (pendingPortraitId) return { status: 'pending', note: '' };
  return portraitNote ? { status: 'rejected', note: s.cipher.open(portraitNote) } : undefined;
}

function typesWithout(s: Platform, { documents }: DriverFile, counts: (row: DocumentRow) => boolean): Requirement[] {
  const good = documents.filter((row) => counts(row) && !hasExpired(s, row.expiresOn));
  return documentType.options.filter((type) => !good.some((row) => row.type === type));
}

export function missingToSubmit(s: Platform, file: DriverFile): Requirement[] {
  const missing = typesWithout(s, file, (row) => row.status === 'ok' || (row.status === 'pending' && !!row.pictureId));
  if (!file.driver.plate) missing.push('plate');
  if (!newestPortraitId(file)) missing.push('portrait');
  return missing;
}

export function missingToApprove(s: Platform, file: DriverFile): Requirement[] {
  if (file.driver.status === 'approved') return [];
  const missing = typesWithout(s, file, (row) => row.status === 'ok');
  if (!file.driver.portraitId) missing.push('portrait');
  if (file.driver.status !== 'test') missing.push('interview');
  if (!file.application.testPassed) missing.push('test');
  return missing;
}

function documentView(s: Platform, { id, type, status, expiresOn, pictureId, note }: DocumentRow): DriverDocument {
  const expired = hasExpired(s, expiresOn);
  return { id, type, status, expiresOn, expired, hasPhoto: pictureId !== null, note: note ? s.cipher.open(note) : '' };
}

const notBegun: Application = {
  status: 'draft',
  plate: null,
  portraitVersion: null,
  documents: [],
  missing: [...documentType.options, 'plate', 'portrait'],
  interview: null,
  testPassed: null,
  notes: '',
};

export function applicationView(s: Platform, file: DriverFile | undefined): Application {
  if (!file) return notBegun;
  const { status, plate } = file.driver;
  const { interviewAt, interviewPlace, testPassed, notes } = file.application;
  return {
    ...{ status, plate, testPassed },
    portraitVersion: portraitVersionOf(file),
    portraitReview: portraitReviewOf(s, file.application),
    documents: file.documents.map((row) => documentView(s, row)),
    missing: missingToSubmit(s, file),
    interview: interviewAt && { at: interviewAt.toISOString(), place: interviewPlace },
    notes: notes ? s.cipher.open(notes) : '',
  };
}
