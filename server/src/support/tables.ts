import type { ReportedLine } from '@moto/contract/refunds';
import type { TicketCategory, TicketMessage, TicketStatus } from '@moto/contract/support';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The only user who can see it. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    jobId: uuid().references(() => jobs.id),
    category: text().$type<TicketCategory>().notNull(),
    status: text().$type<TicketStatus>().notNull().default('open'),
    unread: boolean().notNull().default(false),
    /** An agent opened it to write or call from, and has written nothing yet. No list shows it. */
    draft: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    /** What the customer reported as missing or wrong in the order. */
    lines: jsonb().$type<ReportedLine[]>().notNull().default([]),
    photoId: uuid(),
    /** What was refunded for its job while it was open. */
    refundedKurus: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index().on(table.jobId),
    index('tickets_with_photo')
      .on(table.createdAt)
      .where(sql`photo_id is not null`),
    index('unclosed_tickets')
      .on(table.seq)
      .where(sql`status <> 'closed'`),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    from: text('sender').$type<TicketMessage['from']>().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: bytes().$type<Sealed<string>>().notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.ticketId, table.seq), index().on(table.authorId, table.at)],
);
export type MessageRow = typeof ticketMessages.$inferSelect;
