import { z } from 'zod';
import { byId, id, instant, listOf, note, nothing, text } from './common';
import { jobKind, party } from './jobs';
import { signedIn, type RouteTable } from './route';

/** A message that takes one tap. It travels as its code, so each side reads it in its own language. */
export const readyReply = z.enum([
  ...(['im_downstairs', 'on_my_way', 'waiting_for_food', 'running_late', 'cannot_find_you', 'left_at_door'] as const),
  ...(['coming_down', 'leave_at_door', 'at_pickup', 'few_minutes', 'where_are_you'] as const),
  ...(['yes', 'no', 'remove_it', 'how_long', 'something_missing', 'left_something'] as const),
  ...(['almost_ready', 'checking', 'tried_calling', 'cannot_talk', 'understood', 'thanks'] as const),
]);
export type ReadyReply = z.infer<typeof readyReply>;

const dishName = text(120).min(1);

export const messageInput = z
  .object({
    text: note.min(1).optional(),
    reply: readyReply.optional(),
    /** A kitchen's "We're out of X: is Y all right?". */
    substitute: z.object({ soldOut: dishName, instead: dishName }).optional(),
    /** As in `POST /calls`: the driver for a customer, and the customer for anyone else. */
    to: party.optional(),
  })
  .refine(({ text, reply, substitute }) => [text, reply, substitute].filter(Boolean).length === 1, {
    error: 'Give one of text, reply and substitute',
    path: ['text'],
  });
export type MessageInput = z.infer<typeof messageInput>;

/** One of the three is set. */
const messageContent = z.object({
  text: z.string().optional(),
  reply: readyReply.optional(),
  substitute: z.object({ soldOut: z.string(), instead: z.string() }).optional(),
});
export type MessageContent = z.infer<typeof messageContent>;

/** It never says whether it has been read. */
export const chatMessage = messageContent.extend({ id, from: party, to: party, at: instant });
export type ChatMessage = z.infer<typeof chatMessage>;

const chatJob = z.object({ id, kind: jobKind, code: z.string() });

export const chat = listOf(chatMessage).extend({
  job: chatJob,
  viewer: party,
  /** Whom the viewer may write to now, with the ready replies that suit this step of the job. */
  open: z.array(z.object({ to: party, until: instant, replies: z.array(readyReply) })),
  messagesLeft: z.int(),
});
export type Chat = z.infer<typeof chat>;

const unreadThread = z.object({ job: chatJob, from: party, count: z.int() });
export type UnreadThread = z.infer<typeof unreadThread>;

/** `withheld`: the customer had blocked its writer, and never got it. */
const deskMessage = chatMessage.extend({ withheld: z.boolean(), formerDriver: z.boolean() });
export type DeskMessage = z.infer<typeof deskMessage>;

export const chatRoutes = {
  'GET /jobs/:id/messages': {
    summary: "The messages of a job that I may read, oldest first. `to` narrows them to one side's thread",
    roles: signedIn,
    params: byId,
    query: z.object({ to: party.optional() }),
    response: chat,
  },
  'POST /jobs/:id/messages': {
    summary: 'Write to another side of a job, while the two may call each other',
    roles: signedIn,
    params: byId,
    body: messageInput,
    response: chatMessage,
    creates: true,
  },
  'POST /messages/:id/read': {
    summary: 'Clear my unread mark up to this message. Its writer is not told',
    roles: signedIn,
    params: byId,
    response: nothing,
  },
  'GET /messages/unread': {
    summary: 'My threads that hold unread messages',
    roles: signedIn,
    response: listOf(unreadThread),
  },
  'GET /desk/jobs/:id/messages': {
    summary: "A job's chats, while it runs or has an open case or alert. Each look is recorded",
    roles: ['agent'],
    params: byId,
    response: listOf(deskMessage),
  },
} as const satisfies RouteTable;

export const chatProblems = { chat_closed: 403, too_many_messages: 429, no_cause_to_look: 403 } as const;

export const chatEvents = {
  'chat.message': z.object({ job: chatJob, message: chatMessage }),
  /** The user's own side has written or read, perhaps on another device. */
  'chat.changed': z.object({ jobId: id }),
} as const;
