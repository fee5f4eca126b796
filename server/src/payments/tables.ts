import type { PaymentKind } from '@moto/contract/payments';
import type { RefundedLine } from '@moto/contract/refunds';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<PaymentKind>().notNull(),
    cardToken: bytes().$type<Sealed<string>>(),
    last4: text(),
    /** A keyed hash of what the provider knows the card by, since each use of its form may give a new token. */
    fingerprint: text(),
    /** With no default among a user's methods, cash is it. */
    isDefault: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('one_cash_method')
      .on(table.userId)
      .where(sql`kind = 'cash'`),
    uniqueIndex('one_terminal_method')
      .on(table.userId)
      .where(sql`kind = 'terminal'`),
  ],
);
export type Method = typeof paymentMethods.$inferSelect;

/**
 * A card goes attempted → declined | held → capturing → captured, or from any of those → releasing → released.
 * The two `-ing` states are promises that due work keeps. At the door, it goes due → collected ⇄ unpaid, or void.
 */
export type PaymentState =
  | 'attempted'
  | 'declined'
  | 'held'
  | 'capturing'
  | 'captured'
  | 'releasing'
  | 'released'
  | 'due'
  | 'collected'
  | 'unpaid'
  | 'void';

/** The due work that keeps a payment's promises. Its subject is the reference. */
export const SETTLE = 'payments.settle';

/** One hold on a card, or a job's cash. */
export const payments = pgTable(
  'payments',
  {
    /** What the card provider knows it by. */
    reference: text().primaryKey(),
    /** No foreign key: the attempt is recorded before its job exists, and the job may never come to be. */
    jobId: uuid().notNull(),
    /** 0 for a job's first payment. A fare that grew adds another. */
    part: integer().notNull().default(0),
    methodId: uuid().notNull(),
    kind: text().$type<PaymentKind>().notNull(),
    last4: text(),
    state: text().$type<PaymentState>().notNull(),
    /** What is authorised. */
    amountKurus: integer().notNull(),
    /** The customer's credit that was set aside for the job, on its first payment. It is not part of the amount. */
    creditKurus: integer().notNull().default(0),
    /** What is taken from the hold, or collected in cash. */
    captureKurus: integer().notNull().default(0),
    /** How much of that is promised back, and how much the provider has given back so far. */
    refundKurus: integer().notNull().default(0),
    refundedKurus: integer().notNull().default(0),
    /** Set while the customer's bank waits for them to confirm the payment. */
    challenge: bytes().$type<Sealed<{ html: string; returnUrl?: string }>>(),
    /** Set while a process is calling the provider about it, so that no other does. */
    busyUntil: moment(),
    holdId: text(),
    /** The money was owed and could not be taken. */
    failed: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    releasedAt: moment(),
    /** When cash was reported as not paid. */
    unpaidAt: moment(),
  },
  (table) => [
    uniqueIndex().on(table.jobId, table.part),
    index('open_attempts')
      .on(table.createdAt)
      .where(sql`state = 'attempted'`),
    index('unused_payments')
      .on(table.methodId)
      .where(sql`state in ('declined', 'released')`),
  ],
);
export type Payment = typeof payments.$inferSelect;

/** Money given back for a completed job. What does not go to a card becomes the customer's credit. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    amountKurus: integer().notNull(),
    toCardKurus: integer().notNull(),
    /** The part that the restaurant bears. The operator bears the rest. */
    restaurantKurus: integer().notNull(),
    /** Empty for a refund of a plain amount. */
    lines: jsonb().$type<RefundedLine[]>().notNull(),
    /** An agent has recorded that the customer got the credit as money. */
    paidBack: boolean().notNull().default(false),
    at: moment().notNull(),
  },
  (table) => [index().on(table.jobId)],
);
export type Refund = typeof refunds.$inferSelect;

/** Deleted cards that the provider has yet to be told of. Nothing can charge a token that is here. */
export const cardsToForget = pgTable('cards_to_forget', {
  id: uuid().primaryKey().defaultRandom(),
  cardToken: bytes().$type<Sealed<string>>().notNull(),
});
