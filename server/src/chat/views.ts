import type { Chat, ChatMessage, DeskMessage, UnreadThread } from '@moto/contract/chat';
import { party, type Party } from '@moto/contract/jobs';
import { limits } from '@moto/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { findJob, onAnySide, personalSideOf } from '../jobs/jobs';
import { jobs, type Job } from '../jobs/tables';
import { rowsBy } from '../platform/database/look-up';
import { wholeList } from '../platform/paging';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { involves, isWithFormerDriver, mayRead, requireSide, writableUntil } from './access';
import { suggestedReplies } from './replies';
import { chatMessages, type ChatMessageRow } from './tables';

/** Oldest first. */
export const messagesOfJob = rowsBy(chatMessages, 'jobId', chatMessages.seq);

export function messageView({ cipher }: Platform, row: ChatMessageRow): ChatMessage {
  const content = cipher.open(row.revisedContent ?? row.content);
  return { id: row.id, from: row.fromSide, to: row.toSide, at: row.at.toISOString(), ...content };
}

export function messagesLeft(rows: readonly ChatMessageRow[], userId: string): number {
  return limits.messagesPerPersonAndJob - rows.filter(({ authorId }) => authorId === userId).length;
}

export async function chatView(s: Platform, userId: string, jobId: string, withSide?: Party): Promise<Chat> {
  const job = orNotFound(await findJob(s, jobId));
  const viewer = await requireSide(s, job, userId);
  const rows = await messagesOfJob(s, jobId);
  const now = s.clock.now();
  const readable = rows.filter((row) => mayRead(viewer, row, job, now) && involves(row, withSide ?? viewer));
  const open = party.options.flatMap((to) => {
    const until = writableUntil(job, viewer, to, now);
    return until ? [{ to, until: until.toISOString(), replies: suggestedReplies(job, viewer, to) }] : [];
  });
  const messages = wholeList(readable.map((row) => messageView(s, row)));
  return { ...messages, job, viewer, open, messagesLeft: messagesLeft(rows, userId) };
}

/** The answer to a repeated request. Someone who may no longer read their message learns only that it was sent. */
export async function sentMessage(s: Platform, jobId: string, id: string): Promise<ChatMessage | undefined> {
  const row = (await messagesOfJob(s, jobId)).find((each) => each.id === id);
  if (!row) return undefined;
  const view = messageView(s, row);
  const { from, to, at } = view;
  return mayRead(from, row, orNotFound(await findJob(s, jobId)), s.clock.now()) ? view : { id, from, to, at };
}

export async function unreadThreads(s: Platform, userId: string): Promise<UnreadThread[]> {
  const rows = await s.db
    .select({ message: chatMessages, job: jobs })
    .from(chatMessages)
    .innerJoin(jobs, eq(jobs.id, chatMessages.jobId))
    .where(and(sql`${chatMessages.unread}`, onAnySide(userId)))
    .orderBy(chatMessages.seq);
  const threads = new Map<string, UnreadThread>();
  for (const { message, job } of rows) {
    const viewer = personalSideOf(job, userId) ?? 'restaurant';
    if (message.toSide !== viewer || !mayRead(viewer, message, job, s.clock.now())) continue;
    const key = `${job.id} ${message.fromSide}`;
    threads.set(key, { job, from: message.fromSide, count: (threads.get(key)?.count ?? 0) + 1 });
  }
  return [...threads.values()];
}

/** Every thread of a job. The caller decides whether the agent has cause, and records the look. */
export async function deskMessages(s: Platform, job: Job): Promise<DeskMessage[]> {
  return (await messagesOfJob(s, job.id)).map((row) => ({
    ...messageView(s, row),
    withheld: row.withheld,
    formerDriver: isWithFormerDriver(row, job),
  }));
}
