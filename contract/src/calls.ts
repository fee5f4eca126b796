import { z } from 'zod';
import { byId, id, instant, listOf, nothing } from './common';
import { jobKind, party } from './jobs';
import { signedIn, type RouteTable } from './route';

/** An end of a call. A ticket's owner is its `customer`, whatever their role. */
export const callSide = z.enum([...party.options, 'agent']);
export type CallSide = z.infer<typeof callSide>;

/** One of the operator's own numbers, in E.164: the only kind that an app ever receives. */
const proxyNumber = z.string();

export const callSession = z.object({ id, proxyNumber, expiresAt: instant });
export type CallSession = z.infer<typeof callSession>;

export const missedCall = z.object({
  id,
  at: instant,
  from: callSide,
  /** Null for a call about a ticket. */
  job: z.object({ id, kind: jobKind, code: z.string() }).nullable(),
  /** Dialling its number calls back. */
  session: callSession,
});
export type MissedCall = z.infer<typeof missedCall>;

const centreCaller = z.object({
  /** Null for a number that is withheld or has no account. */
  firstName: z.string().nullable(),
  /** Their running order or ride, and their side of it. */
  job: z.object({ id, kind: jobKind, code: z.string(), side: party.exclude(['restaurant']) }).nullable(),
});
export type CentreCaller = z.infer<typeof centreCaller>;

/** `caller` is there while the agent is on a call that they have taken. */
const duty = z.object({ onDuty: z.boolean(), othersOnDuty: z.int(), caller: centreCaller.optional() });
export type Duty = z.infer<typeof duty>;

export const callRoutes = {
  'POST /calls': {
    summary: 'The number that reaches another side of a job. Asking again gives the same session',
    roles: signedIn,
    /** `to` defaults to the driver for a customer, and to the customer for anyone else. */
    body: z.object({ jobId: id, to: party.optional() }),
    response: callSession,
  },
  'POST /calls/support': {
    summary: "The call centre's number",
    roles: signedIn,
    response: z.object({ proxyNumber }),
  },
  'POST /calls/tickets/:id': {
    summary: "The number on which an agent reaches a ticket's owner",
    roles: ['agent'],
    params: byId,
    response: callSession,
  },
  'POST /calls/:id/pin': {
    summary:
      "A PIN that lets any phone use my side of a session once. It replaces that side's earlier PIN, " +
      'but a repeat with the same Idempotency-Key gives the same PIN while that works',
    roles: signedIn,
    params: byId,
    response: z.object({ pin: z.string(), expiresAt: instant }),
  },
  'GET /calls/missed': {
    summary: 'The calls that I missed and can still return, the latest of each session',
    roles: signedIn,
    response: listOf(missedCall),
  },
  'DELETE /calls/missed/:id': { summary: 'Dismiss a missed call', roles: signedIn, params: byId, response: nothing },
  'GET /calls/duty': {
    summary: "Whether the call centre's calls ring my phone, and who is on the line",
    roles: ['agent'],
    response: duty,
  },
  'PUT /calls/duty': {
    summary: 'Go on duty, for twelve hours at most, or off duty',
    roles: ['agent'],
    body: duty.pick({ onDuty: true }),
    response: duty,
  },
} as const satisfies RouteTable;

export const callProblems = {
  call_not_allowed: 403,
  too_many_calls: 429,
  no_free_number: 503,
  phone_is_ours: 400,
} as const;

export const callEvents = {
  'call.missed': missedCall.pick({ from: true, job: true }),
  /** The two have spoken since, so `GET /calls/missed` has changed. */
  'call.returned': nothing,
  /** To an agent: the `caller` of `GET /calls/duty` has changed. */
  'call.caller': nothing,
} as const;
