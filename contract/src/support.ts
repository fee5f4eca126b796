import { z } from 'zod';
import { byId, id, instant, listOf, nothing, paging, text } from './common';
import { jobKind } from './jobs';
import { limits } from './limits';
import { reportedLine } from './refunds';
import { signedIn, type RouteTable } from './route';

/** What a user may choose. */
export const ticketTopic = z.enum(['order', 'ride', 'safety', 'lost_item', 'payment', 'account', 'other']);

/** What the service or an agent opens, in a user's name. */
export const caseCause = z.enum([
  'low_rating',
  'payment_failed',
  'not_paid',
  'not_delivered',
  'refund_delayed',
  'call_centre',
  'call_back',
]);
export type CaseCause = z.infer<typeof caseCause>;

export const ticketCategory = z.enum([...ticketTopic.options, ...caseCause.options]);
export type TicketCategory = z.infer<typeof ticketCategory>;

export const ticketStatus = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatus>;

export const trip = z.object({ id, kind: jobKind, code: z.string(), createdAt: instant });
export type Trip = z.infer<typeof trip>;

export const ticketMessage = z.object({ from: z.enum(['user', 'agent']), text: z.string(), at: instant });
export type TicketMessage = z.infer<typeof ticketMessage>;

export const ticketSummary = z.object({
  id,
  /** For saying on the phone. Not a serial number, whose gaps would tell a driver that a case was opened. */
  reference: z.string(),
  category: ticketCategory,
  status: ticketStatus,
  trip: trip.nullable(),
  createdAt: instant,
  /** Its text is cut short. */
  lastMessage: ticketMessage.nullable(),
  /** The ticket's owner has not yet seen the call centre's latest reply. */
  unread: z.boolean(),
  /** What a customer reported as missing or wrong in their order. */
  lines: z.array(reportedLine),
  hasPhoto: z.boolean(),
  /** What was refunded for its job while it was open. */
  refundedKurus: z.int(),
});
export type TicketSummary = z.infer<typeof ticketSummary>;

export const ticket = ticketSummary.extend({
  messages: z.array(ticketMessage),
  /** On a ticket about unpaid cash: its owner still cannot choose cash. */
  cashOff: z.boolean().optional(),
});
export type Ticket = z.infer<typeof ticket>;

export const messageInput = z.object({ text: text(limits.ticketMessageLength).min(1) });
export const ticketInput = messageInput.extend({ category: ticketTopic, jobId: id.optional() });
export type TicketInput = z.infer<typeof ticketInput>;

const anyone = { roles: signedIn } as const;

export const supportRoutes = {
  'GET /tickets': {
    ...anyone,
    summary: 'My tickets, newest first',
    query: paging.extend({ state: z.enum(['active', 'closed']).optional() }),
    response: listOf(ticketSummary),
  },
  'GET /tickets/counts': {
    ...anyone,
    summary: 'How many tickets I have',
    response: z.object({ active: z.int(), closed: z.int(), unread: z.int() }),
  },
  'GET /tickets/trips': {
    ...anyone,
    summary: 'My latest rides and orders, on any side, for a ticket to name',
    response: listOf(trip),
  },
  'POST /tickets': { ...anyone, summary: 'Open a ticket', body: ticketInput, response: ticket, creates: true },
  'GET /tickets/:id': { ...anyone, summary: 'A ticket of mine, with its thread', params: byId, response: ticket },
  'POST /tickets/:id/messages': {
    ...anyone,
    summary: 'Write in my ticket, which opens it again',
    params: byId,
    body: messageInput,
    response: ticket,
    creates: true,
  },
  'PUT /tickets/:id/photo': {
    ...anyone,
    summary: 'Add a photo to my report of missing or wrong lines',
    params: byId,
    uploadBytes: limits.photoBytes,
    response: ticket,
  },
  'GET /tickets/:id/photo': { ...anyone, summary: 'That photo', params: byId, response: 'image/webp' },
  'POST /tickets/:id/read': { ...anyone, summary: 'I have seen the replies', params: byId, response: nothing },
} as const satisfies RouteTable;

export const supportProblems = {} as const;

export const supportEvents = {
  /** To its owner, when an agent has answered or closed it. */
  'ticket.changed': z.object({ id, status: ticketStatus }),
} as const;
