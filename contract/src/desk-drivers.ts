import { z } from 'zod';
import { firstName } from './accounts';
import { application, calendarDate, requirement, typedPlate } from './applications';
import { byId, id, instant, listOf, note, text } from './common';
import { asAgent, photo, queueSearch } from './desk-common';
import { driverBar, driverStatus } from './driving';
import type { RouteTable } from './route';
import { reasonInput, sanction } from './sanctions';

/** `id` is the application's: no view carries another user's id. */
export const deskDriver = z.object({
  id,
  firstName: z.string().nullable(),
  plate: z.string().nullable(),
  status: driverStatus,
  suspended: z.boolean(),
  /** Null unless they are suspended, and for a suspension from before reasons were kept. */
  suspension: sanction.nullable(),
  barredBy: driverBar.nullable(),
  ratingAvg: z.number().nullable(),
  hasTerminal: z.boolean(),
  hasPortrait: z.boolean(),
  portraitVersion: application.shape.portraitVersion,
  /** A new portrait counts as one. */
  pendingDocuments: z.int(),
  submittedAt: instant.nullable(),
});
export type DeskDriver = z.infer<typeof deskDriver>;

export const deskApplication = deskDriver.extend({
  ...application.pick({ documents: true, interview: true, testPassed: true, notes: true, portraitReview: true }).shape,
  /** What stands in the way of approval. */
  missing: z.array(requirement),
});
export type DeskApplication = z.infer<typeof deskApplication>;

export const driverFilter = z.enum(['waiting', 'approved', 'suspended', 'rejected']);
export type DriverFilter = z.infer<typeof driverFilter>;

export const documentReview = z.object({
  verdict: z.enum(['ok', 'rejected']),
  note: note.default(''),
  /** Corrections, read from the document itself. */
  expiresOn: calendarDate.optional(),
  plate: typedPlate.optional(),
  firstName: firstName.optional(),
});
export type DocumentReview = z.infer<typeof documentReview>;

/** `version` is the `portraitVersion` that the agent looked at. */
const portraitVerdict = documentReview.pick({ verdict: true, note: true }).extend({ version: text(40) });
export type PortraitVerdict = z.infer<typeof portraitVerdict>;

/** In the city's time. */
export const interviewInput = z.object({
  date: calendarDate,
  time: z.iso.time({ precision: -1 }),
  place: text(200).default(''),
});
export type InterviewInput = z.infer<typeof interviewInput>;

export const decisionInput = z.object({ decision: z.enum(['approved', 'rejected']), notes: note.default('') });
export type DecisionInput = z.infer<typeof decisionInput>;

const onDriver = { ...asAgent, params: byId, response: deskApplication } as const;

export const deskDriverRoutes = {
  'GET /desk/drivers': {
    ...asAgent,
    summary:
      'Applications that wait (replaced documents too), longest waiting first, or decided ones. `q` is a first name or a plate.',
    query: queueSearch.extend({ filter: driverFilter.default('waiting') }),
    response: listOf(deskDriver),
  },
  'GET /desk/drivers/:id': { ...onDriver, summary: 'An application, with the state of its documents' },
  'GET /desk/drivers/:id/portrait': { ...photo, summary: "An applicant's portrait" },
  'GET /desk/documents/:id/photo': { ...photo, summary: 'A document. Each look is recorded.' },
  'POST /desk/documents/:id/review': {
    ...onDriver,
    summary: 'Approve a document, or reject it with a `note`',
    body: documentReview,
  },
  'POST /desk/drivers/:id/portrait/review': {
    ...onDriver,
    summary: 'Approve the newest portrait, or reject it with a `note`',
    body: portraitVerdict,
  },
  'POST /desk/drivers/:id/interview': { ...onDriver, summary: 'Set or move the interview', body: interviewInput },
  'POST /desk/drivers/:id/interview-passed': { ...onDriver, summary: 'Move on to the riding test' },
  'POST /desk/drivers/:id/test': {
    ...onDriver,
    summary: 'Record the riding test, which may be taken again',
    body: z.object({ passed: z.boolean() }),
  },
  'POST /desk/drivers/:id/decision': {
    ...onDriver,
    summary: 'Approve, or reject with `notes`. A refused approval names what is `missing`.',
    body: decisionInput,
  },
  'POST /desk/drivers/:id/terminal': {
    ...onDriver,
    summary: "Record that the driver carries one of the operator's card terminals, or has given it back",
    body: deskDriver.pick({ hasTerminal: true }),
  },
  'POST /desk/drivers/:id/suspend': {
    ...onDriver,
    summary: 'Stop offers at once; a running job comes to the agents',
    body: reasonInput,
  },
  'POST /desk/drivers/:id/lift': { ...onDriver, summary: 'Lift a suspension' },
} as const satisfies RouteTable;
