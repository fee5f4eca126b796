import { z } from 'zod';
import { byId, id, instant, nothing, text } from './common';
import { documentType, driverStatus, type DocumentType } from './driving';
import { limits } from './limits';
import type { RouteTable } from './route';

export const calendarDate = z.iso.date().refine((date) => date >= '1900', 'Too long ago');
export const typedPlate = text(30).min(1);

/** The documents that carry a last day, which must be given with the photo. */
export const expiringDocuments: readonly DocumentType[] = ['licence', 'identity', 'insurance'];

export const SCAN_KEPT_DAYS = 30;

/** Turkish licences and identity cards last ten years, so a date much further off is a slip. */
export const LONGEST_VALIDITY_YEARS = 20;

export const driverDocument = z.object({
  id,
  type: documentType,
  status: z.enum(['pending', 'ok', 'rejected']),
  expiresOn: z.iso.date().nullable(),
  expired: z.boolean(),
  /** False once a criminal-record scan has been purged. */
  hasPhoto: z.boolean(),
  /** Why it was rejected. */
  note: z.string(),
});
export type DriverDocument = z.infer<typeof driverDocument>;

/** What a submission or an approval can lack. */
export const requirement = z.enum([...documentType.options, 'plate', 'portrait', 'interview', 'test']);
export type Requirement = z.infer<typeof requirement>;

export const application = z.object({
  status: driverStatus,
  plate: z.string().nullable(),
  /** Changes when the portrait does. */
  portraitVersion: z.string().nullable(),
  /** Set while a new portrait waits for an agent, and after one is rejected. `note` says why. */
  portraitReview: z.object({ status: z.enum(['pending', 'rejected']), note: z.string() }).optional(),
  /** Oldest first. A type appears twice while a replacement waits beside the accepted one. */
  documents: z.array(driverDocument),
  /** What stands in the way of submitting. */
  missing: z.array(requirement),
  interview: z.object({ at: instant, place: z.string() }).nullable(),
  /** Null until the riding test is taken. */
  testPassed: z.boolean().nullable(),
  /** The agent's notes on the decision. */
  notes: z.string(),
});
export type Application = z.infer<typeof application>;

const asApplicant = { roles: ['customer', 'driver'] } as const;

export const applicationRoutes = {
  'GET /application': {
    ...asApplicant,
    summary: 'My application to drive, and my documents. An empty draft before I begin.',
    response: application,
  },
  'POST /application/documents': {
    ...asApplicant,
    summary: 'Add or replace a document. The criminal record needs `consent=true`.',
    query: z.object({ type: documentType, expiresOn: calendarDate.optional(), consent: z.literal('true').optional() }),
    uploadBytes: limits.photoBytes,
    response: application,
    creates: true,
  },
  'GET /application/documents/:id/photo': {
    ...asApplicant,
    summary: 'A document of mine',
    params: byId,
    response: 'image/webp',
  },
  'PUT /application/plate': {
    ...asApplicant,
    summary: 'Set my plate, before submitting',
    body: z.object({ plate: typedPlate }),
    response: application,
  },
  'POST /application/portrait': {
    ...asApplicant,
    summary: 'Set the photo that customers see. After submitting, it waits for an agent to accept it.',
    uploadBytes: limits.photoBytes,
    response: application,
  },
  'GET /application/portrait': { ...asApplicant, summary: 'My portrait', response: 'image/webp' },
  'POST /application/submit': {
    ...asApplicant,
    summary: 'Send it for review. A refusal names what is `missing`.',
    response: application,
  },
} as const satisfies RouteTable;

export const applicationProblems = {
  plate_invalid: 400,
  expiry_needed: 400,
  document_expired: 400,
  expiry_too_far: 400,
  consent_needed: 400,
  application_incomplete: 409,
  application_moved_on: 409,
} as const;

export const applicationEvents = {
  /** To the applicant, when an agent has acted. */
  'application.changed': nothing,
} as const;
