import { z } from 'zod';
import { firstName, typedPhone } from './accounts';
import { door } from './addresses';
import { byId, id, instant, listOf, nothing } from './common';
import { asAgent, photo, queueSearch, search } from './desk-common';
import { deskDriver } from './desk-drivers';
import { deskAgent, recordEntry } from './desk-record';
import { rating } from './feedback';
import { actor, alertReason, coarsePlace, party } from './jobs';
import { orderStatus } from './orders';
import { paymentKind, paymentStatus } from './payments';
import { deskRefund, refundedLine, refundInput } from './refunds';
import { rideStatus } from './rides';
import { asManager, roles, type RouteTable } from './route';
import { customerStanding, standingChange } from './sanctions';
import { messageInput, ticketMessage, ticketSummary, trip } from './support';

const name = z.string().nullable();
const jobStatus = z.enum([...orderStatus.options, ...rideStatus.options]);

export const jobRemedy = z.enum([
  'reassign',
  'cancel',
  'refund',
  'pay_back',
  'cash_paid',
  'terminal_paid',
  'cash_not_paid',
  'approve_fare',
  'waive_fare',
  'seen',
]);
export type JobRemedy = z.infer<typeof jobRemedy>;

const remedyInput = refundInput
  .extend({
    remedy: jobRemedy,
    /** With `seen`: the alerts that the agent was shown. Without it, every open alert is marked. */
    alertIds: z.array(z.int()).max(100).optional(),
  })
  .refine(({ amountKurus, lines }) => !amountKurus || !lines, {
    path: ['lines'],
    error: 'Give either amountKurus or lines',
  });
export type RemedyInput = z.infer<typeof remedyInput>;

export const deskJobSummary = trip.extend({
  status: jobStatus,
  /** The open alerts, oldest first. */
  alerts: z.array(z.object({ id: z.int(), reason: alertReason, openedAt: instant, seenAt: instant.nullable() })),
  /** The newest of them that no agent has seen. */
  attention: alertReason.nullable(),
  /** Present on an order for later. */
  deliverAt: instant.optional(),
  pickup: coarsePlace,
  drop: coarsePlace,
});
export type DeskJobSummary = z.infer<typeof deskJobSummary>;

export const deskJob = deskJobSummary.extend({
  customerName: name,
  customer: customerStanding.nullable(),
  restaurantName: name,
  hasDoorPhoto: z.boolean(),
  /** The driver whom the newest open alert is about, and otherwise whoever has the job. */
  driver: deskDriver.nullable(),
  items: z.array(z.object({ name: z.string(), qty: z.int() })),
  amountKurus: z.int(),
  /** The whole fare, while part of it waits for a decision. */
  meteredKurus: z.int().nullable(),
  /** It is part of `amountKurus`. */
  tipKurus: z.int(),
  /** The driver collects the money, in cash or on a terminal. */
  paysCash: z.boolean(),
  paymentKind,
  /** The cash that the driver took, where that is not what was due. */
  cashTakenKurus: z.int().nullable(),
  creditKurus: z.int(),
  refunds: z.array(deskRefund),
  refundedKurus: z.int(),
  refundableKurus: z.int(),
  refundableLines: z.array(refundedLine),
  /** The credit from this job's refunds that can be recorded as paid back. */
  payBackKurus: z.int(),
  paymentStatus,
  /** The card's money has gone back, or was never taken. */
  released: z.boolean(),
  timeline: z.array(z.object({ action: z.string(), by: actor, at: instant })),
  /** What an agent can do to it now. */
  remedies: z.array(jobRemedy),
  /** Whom an agent can contact about it now. */
  contacts: z.array(party),
  /** A courier is being looked for, so an agent can offer it to one. */
  waiting: z.boolean(),
});
export type DeskJob = z.infer<typeof deskJob>;

const doorDetails = z.object({ pickup: z.string(), drop: door });

export const caseSummary = ticketSummary.extend({
  /** When the first thing that is still unanswered was said. Null unless the case is open. */
  waitingSince: instant.nullable(),
  rating: rating.pick({ stars: true, foodStars: true, comment: true, blockDriver: true }).nullable(),
});
export type CaseSummary = z.infer<typeof caseSummary>;

export const deskCase = caseSummary.extend({
  /** Null once the account is deleted. `side` is theirs in the related trip. */
  owner: customerStanding.extend({ firstName: name, role: z.enum(roles), side: party.nullable() }).nullable(),
  /** An agent opened it to write or call from. It becomes a case when they write in it. */
  draft: z.boolean(),
  /** It came without a job, so an agent may attach one, or correct the one attached. */
  canAttach: z.boolean(),
  messages: z.array(ticketMessage.extend({ firstName: name })),
});
export type DeskCase = z.infer<typeof deskCase>;

export const foundAccount = z.object({
  account: z
    .object({
      firstName: name,
      role: z.enum(roles),
      numberMovesAt: instant.nullable(),
      createdAt: instant,
      ...customerStanding.shape,
      driver: deskDriver.nullable(),
      trips: z.array(trip),
      tickets: z.array(ticketSummary),
    })
    .nullable(),
  /** The account that had this number before it sat idle. */
  former: z.object({ firstName: name, lastSeenAt: instant }).nullable(),
  /** Those that take calls on this number, or that its account is a member of. */
  restaurants: z.array(z.object({ id, name: z.string() })),
});
export type FoundAccount = z.infer<typeof foundAccount>;

export const caseFilter = z.enum(['all', 'ratings', 'tickets', 'closed']);
export type CaseFilter = z.infer<typeof caseFilter>;

export const deskCounts = z.object({ escalations: z.int(), applications: z.int(), jobs: z.int() });
export type DeskCounts = z.infer<typeof deskCounts>;

export const phoneInput = z.object({ phone: typedPhone });

/** `firstName` is given to an account that has none yet. */
export const agentInput = phoneInput.extend({ firstName });

const onCase = { ...asAgent, params: byId, response: deskCase } as const;
const onJob = { ...asAgent, params: byId, response: deskJob } as const;
const onNumber = { ...asAgent, body: phoneInput, response: foundAccount } as const;

export const deskRoutes = {
  'GET /desk/counts': { ...asAgent, summary: 'How much waits in each queue', response: deskCounts },

  'GET /desk/cases': {
    ...asAgent,
    summary:
      "Escalations: low ratings and unclosed tickets, longest unanswered first. `q` is a reference or a job's code.",
    query: queueSearch.extend({ filter: caseFilter.default('all') }),
    response: listOf(caseSummary),
  },
  'GET /desk/cases/:id': { ...onCase, summary: 'A ticket, with its rating and thread' },
  'POST /desk/cases/:id/reply': { ...onCase, summary: 'Answer a ticket', body: messageInput, creates: true },
  'GET /desk/cases/:id/photo': { ...photo, summary: "A complaint's photo. Looks are recorded." },
  'POST /desk/cases/:id/close': {
    ...onCase,
    summary: 'Close a ticket. With `seenMessages`, it is refused if its owner has written after that many.',
    body: z.object({ seenMessages: z.int().min(0).optional() }),
  },
  'GET /desk/cases/:id/trips': {
    ...onCase,
    summary: "The latest jobs of the ticket's owner. `q` is the start of a code.",
    query: search.pick({ q: true }),
    response: listOf(trip),
  },
  'POST /desk/cases/:id/attach': {
    ...onCase,
    summary: "Attach one of its owner's jobs to a ticket that came without one. `lostItem` files it as lost property.",
    body: z.object({ jobId: id, lostItem: z.boolean().default(false) }),
  },
  'POST /desk/cases/:id/standing': {
    ...onCase,
    summary: "Bar cash for the ticket's owner or suspend them, or lift either",
    body: standingChange,
  },
  'POST /desk/cases/:id/allow-cash': { ...onCase, summary: "Let the ticket's owner pay cash again" },

  'GET /desk/jobs': {
    ...asAgent,
    summary:
      'The jobs that need an agent: running ones first, the oldest leading. With `q`, any job that has that code.',
    query: queueSearch,
    response: listOf(deskJobSummary),
  },
  'GET /desk/jobs/:id': { ...onJob, summary: 'A job, with its timeline' },
  'GET /desk/jobs/:id/door': { ...onJob, summary: "A job's exact ends. Each look is recorded.", response: doorDetails },
  'POST /desk/jobs/:id/contact': {
    ...onCase,
    summary:
      "A draft ticket with one of a job's `contacts`, to write or call from. Asking again gives the same ticket.",
    body: z.object({ to: party }),
  },
  'POST /desk/jobs/:id/standing': {
    ...onJob,
    summary: "Bar cash for the job's customer or suspend them, or lift either",
    body: standingChange,
  },
  'POST /desk/jobs/:id/remedy': {
    ...onJob,
    summary: 'Reassign, cancel or refund a job, correct its cash, approve or waive its extra fare, or mark it as seen',
    body: remedyInput,
  },

  'POST /desk/accounts/find': {
    ...onNumber,
    summary: "Find an account or a restaurant by a caller's number, which is never sent back",
  },
  'POST /desk/accounts/hand-back': { ...onNumber, summary: 'Give a number back to the account that it had before' },
  'POST /desk/accounts/standing': {
    ...onNumber,
    summary: 'Bar cash for this account or suspend it, or lift either',
    body: phoneInput.extend(standingChange.shape),
  },
  'POST /desk/accounts/allow-cash': { ...onNumber, summary: 'Let this account pay cash again' },

  'GET /desk/agents': { ...asAgent, summary: 'Every agent, by first name', response: listOf(deskAgent) },
  'POST /desk/agents': {
    ...asManager,
    summary: "Make this number's account an agent",
    body: agentInput.partial({ firstName: true }),
    response: nothing,
  },
  'PATCH /desk/agents/:id': {
    ...asManager,
    summary: 'Make an agent a manager, or a manager a plain agent',
    params: byId,
    body: z.object({ manager: z.boolean() }),
    response: nothing,
  },
  'DELETE /desk/agents/:id': {
    ...asManager,
    summary: 'Make an agent a customer again. The last manager who has signed in cannot be removed.',
    params: byId,
    response: nothing,
  },
  'GET /desk/record': {
    ...asAgent,
    summary: "Agents' looks and actions, newest first. `q` is a reference or a job's code.",
    query: search.extend({
      agent: id.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    response: listOf(recordEntry),
  },
} as const satisfies RouteTable;

export const deskProblems = {
  own_case: 403,
  interview_in_past: 400,
  approval_incomplete: 409,
  last_manager: 409,
  reason_needed: 400,
  plate_taken: 409,
  portrait_changed: 409,
  unseen_message: 409,
  case_has_job: 409,
} as const;

export const deskEvents = {
  /** To agents: a queue or a thread changed. */
  'desk.changed': nothing,
  /** To agents: a job needs one. */
  'desk.alert': z.object({ id, code: z.string(), attention: alertReason }),
} as const;
