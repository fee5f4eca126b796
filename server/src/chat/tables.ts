import type { MessageContent } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

/** A message between a job's customer and its driver or restaurant. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    fromSide: text().$type<Party>().notNull(),
    toSide: text().$type<Party>().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The driver whose thread it is in, so that a replacement starts an empty one. Null in the restaurant's. */
    driverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    content: bytes().$type<Sealed<MessageContent>>().notNull(),
    /** Shown in place of `content`, once a later message has completed a number that began here. */
    revisedContent: bytes().$type<Sealed<MessageContent>>(),
    /** It was written after the job ended. */
    afterJob: boolean().notNull(),
    /** Its writer is a driver whom the customer has blocked. It shows as sent, and reaches nobody. */
    withheld: boolean().notNull(),
    unread: boolean().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.jobId, table.seq),
    index().on(table.authorId),
    index().on(table.driverId),
    index().on(table.at),
    index('unread_chat_messages')
      .on(table.jobId)
      .where(sql`unread`),
  ],
);
export type ChatMessageRow = typeof chatMessages.$inferSelect;
