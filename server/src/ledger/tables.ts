import type { AccountKind, LedgerLine } from '@moto/contract/ledger';
import { bigint, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';

// Amounts are debits: a positive balance is money that the account holds for the service, and a negative one is owed
// to it. Triggers refuse an entry that does not sum to zero, and any change to an entry or a posting.

export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** What a posting finds the account by. `accounts.ts` makes these. */
    key: text().notNull().unique(),
    kind: text().$type<AccountKind>().notNull(),
    /** A user or a restaurant. Null for the service's own accounts, and once the user is deleted. */
    ownerId: uuid(),
    balanceKurus: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.kind)],
);
export type LedgerAccount = typeof ledgerAccounts.$inferSelect;

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    id: uuid().notNull().unique().defaultRandom(),
    at: moment().notNull(),
    /** The business day of `at`. */
    day: date().notNull(),
    /** Null for a hand-in or a payout. */
    jobId: uuid().references(() => jobs.id),
    /** The mistaken hand-in or payout that this entry undoes. */
    reverses: uuid().unique(),
  },
  (table) => [index().on(table.jobId), index().on(table.day, table.seq)],
);

export const ledgerPostings = pgTable(
  'ledger_postings',
  {
    entry: bigint({ mode: 'number' })
      .notNull()
      .references(() => ledgerEntries.seq),
    accountId: uuid()
      .notNull()
      .references(() => ledgerAccounts.id),
    line: text().$type<LedgerLine>().notNull(),
    /** The entry's day again, so that one index finds an account's postings in a period. */
    day: date().notNull(),
    amountKurus: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entry, table.accountId, table.line] }),
    index().on(table.accountId, table.day, table.entry),
  ],
);

/** The postings summed by day, so that a statement costs the same however many jobs it covers. */
export const ledgerDays = pgTable(
  'ledger_days',
  {
    accountId: uuid()
      .notNull()
      .references(() => ledgerAccounts.id),
    day: date().notNull(),
    line: text().$type<LedgerLine>().notNull(),
    amountKurus: bigint({ mode: 'number' }).notNull(),
    /** How many jobs or transfers it sums. */
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.day, table.line] })],
);
