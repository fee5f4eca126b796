import type { PaymentKind } from '@moto/contract/payments';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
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
  ],
);
export type Method = typeof paymentMethods.$inferSelect;

/**
 * A card goes attempted → declined | held → capturing → captured, or from any of those → releasing → released.
 * The two `-ing` states are promises that due work keeps. Cash goes due → collected | unpaid | void.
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

/** A job's first payment has the job's id as its reference. A fare that grew adds another. */
export const payments = pgTable(
  'payments',
  {
    reference: text().primaryKey(),
    /** No foreign key: the attempt is recorded before its job exists, and the job may never come to be. */
    jobId: uuid().notNull(),
    methodId: uuid().notNull(),
    kind: text().$type<PaymentKind>().notNull(),
    last4: text(),
    /** A copy, so that deleting a card strands no running job. */
    cardToken: bytes().$type<Sealed<string>>(),
    state: text().$type<PaymentState>().notNull(),
    /** What is authorised. */
    amountKurus: integer().notNull(),
    captureKurus: integer().notNull().default(0),
    holdId: text(),
    /** The money was owed and could not be taken. */
    failed: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    releasedAt: moment(),
  },
  (table) => [
    index().on(table.jobId),
    index('open_attempts')
      .on(table.createdAt)
      .where(sql`state = 'attempted'`),
    index('unused_payments')
      .on(table.methodId)
      .where(sql`state in ('declined', 'released')`),
  ],
);
export type Payment = typeof payments.$inferSelect;
