import type { ChatMessage, MessageInput } from '@moto/contract/chat';
import { filterMessage } from '@moto/contract/chat-filter';
import type { ServerEventData } from '@moto/contract/events';
import type { Party } from '@moto/contract/jobs';
import { and, eq, lte, sql } from 'drizzle-orm';
import { usualRecipient } from '../calls/options';
import { hasBlocked } from '../feedback/blocks';
import { findJob, lockJob, partyIdOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { publish } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { requireSide, writableUntil } from './access';
import { chatMessages } from './tables';
import { messagesLeft, messagesOfJob, messageView } from './views';

function publishToSide<Name extends 'chat.message' | 'chat.changed'>(
  s: Platform,
  job: Job,
  side: Party,
  event: Name,
  data: ServerEventData<Name>,
): void {
  const partyId = partyIdOf(job, side);
  if (partyId) publish(s, partyId, event, data);
}

interface Envelope {
  id: string;
  jobId: string;
  authorId: string;
}

/** The job's lock orders a message against the job's end, a change of driver and a block. */
export function sendMessage(s: Platform, envelope: Envelope, input: MessageInput): Promise<ChatMessage> {
  return transact(s, async (tx) => {
    const { jobId, authorId } = envelope;
    const job = await lockJob(tx, jobId);
    const from = await requireSide(tx, job, authorId);
    const to = input.to ?? usualRecipient(from);
    const at = tx.clock.now();
    if (!writableUntil(job, from, to, at)) throw new Problem('chat_closed');
    if (input.substitute && from !== 'restaurant') throw new Problem('forbidden');
    const rows = await messagesOfJob(tx, jobId);
    if (messagesLeft(rows, authorId) <= 0) throw new Problem('too_many_messages');

    const driverId = from === 'driver' || to === 'driver' ? job.driverId : null;
    const earlier = rows
      .filter((row) => row.fromSide === from && row.driverId === driverId)
      .map(({ id, content }) => ({ id, ...tx.cipher.open(content) }));
    const { content, revised } = filterMessage(input, earlier);
    for (const [{ id }, shown] of revised)
      await tx.db
        .update(chatMessages)
        .set({ revisedContent: tx.cipher.seal(shown) })
        .where(eq(chatMessages.id, id));

    const withheld = from === 'driver' && (await hasBlocked(tx, orNotFound(job.customerId), authorId));
    const flags = { afterJob: job.endedAt !== null, withheld, unread: !withheld };
    const row = { ...envelope, ...flags, fromSide: from, toSide: to, driverId, at, content: tx.cipher.seal(content) };
    const message = messageView(tx, onlyRow(await tx.db.insert(chatMessages).values(row).returning()));
    if (!withheld) publishToSide(tx, job, to, 'chat.message', { job, message });
    publishToSide(tx, job, from, 'chat.changed', { jobId });
    return message;
  });
}

/** It goes up to a message, so one that arrives meanwhile stays unread. */
export async function markRead(s: Platform, userId: string, messageId: string): Promise<void> {
  const last = orNotFound((await s.db.select().from(chatMessages).where(eq(chatMessages.id, messageId)))[0]);
  const job = orNotFound(await findJob(s, last.jobId));
  if ((await requireSide(s, job, userId)) !== last.toSide || last.withheld) throw new Problem('not_found');
  const inThread = and(
    eq(chatMessages.jobId, job.id),
    eq(chatMessages.fromSide, last.fromSide),
    eq(chatMessages.toSide, last.toSide),
  );
  await s.db
    .update(chatMessages)
    .set({ unread: false })
    .where(and(inThread, lte(chatMessages.seq, last.seq), sql`${chatMessages.unread}`));
  publishToSide(s, job, last.toSide, 'chat.changed', { jobId: job.id });
}
