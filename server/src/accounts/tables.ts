import type { DeviceKind } from '@moto/contract/accounts';
import { roles } from '@moto/contract/route';
import type { SanctionKind } from '@moto/contract/sanctions';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Releases before 0.4.0 wrote it, and the start moves it into `sealedName`. */
    plainName: text('first_name'),
    sealedName: bytes().$type<Sealed<string>>(),
    role: text({ enum: roles }).notNull().default('customer'),
    /** Only an agent can be one. */
    manager: boolean().notNull().default(false),
    /** Someone has proved that they hold the account's number. An agent's mistyped number never does. */
    hasSignedIn: boolean().notNull().default(false),
    /** Bars driving. Ordering stays open. */
    suspended: boolean().notNull().default(false),
    /** After "not paid", until an agent lifts it. */
    cashBarred: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    lastSeenAt: moment().notNull(),
    /** When this account takes over the number of `numberMovesFromId`, at an agent's request. */
    numberMovesAt: moment(),
    numberMovesFromId: uuid(),
  },
  (table) => [
    index('users_with_plain_name')
      .on(table.id)
      .where(sql`first_name is not null`),
    index('agents')
      .on(table.id)
      .where(sql`role = 'agent'`),
  ],
);
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: moment().notNull(),
    device: text().$type<DeviceKind>().notNull().default('unknown'),
    /** Null for a sign-in from before 0.4.0. */
    createdAt: moment(),
  },
  (table) => [index().on(table.userId)],
);

/** Kept for a day after use, since the limits on sending count them. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    phoneHash: text().notNull(),
    country: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.phoneHash, table.id), index().on(table.country, table.createdAt)],
);

/** What an agent has barred an account from, and why. Lifting a sanction deletes its row. */
export const sanctions = pgTable(
  'sanctions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text().$type<SanctionKind>().notNull(),
    reason: bytes().$type<Sealed<string>>().notNull(),
    imposedAt: moment().notNull(),
    /** These two are set while the account is deleted, so that signing up again sheds nothing. */
    phoneHash: text(),
    accountDeletedAt: moment(),
  },
  (table) => [unique('one_sanction_of_a_kind').on(table.userId, table.kind), index().on(table.phoneHash)],
);

/** An SMS that is not a sign-in code. It is kept for a day, so that none goes twice and the ceiling counts it. */
export const smsNotices = pgTable(
  'sms_notices',
  { key: text().primaryKey(), country: text().notNull(), createdAt: moment().notNull() },
  (table) => [index().on(table.country, table.createdAt)],
);
