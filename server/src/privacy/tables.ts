import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** What a deleted account leaves under its number's keyed hash, so that signing up again sheds none of it. */
export const standings = pgTable(
  'standings',
  {
    phoneHash: text().notNull(),
    suspended: boolean().notNull(),
    cashBarred: boolean().notNull(),
    /** The open cases about money that was not paid. Each names its job, and so the amount. */
    unpaidCaseIds: uuid().array().notNull(),
  },
  (table) => [index().on(table.phoneHash)],
);
