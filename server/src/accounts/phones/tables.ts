import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Sealed } from '../../platform/cipher';
import { bytes, moment } from '../../platform/database/columns';

/** The only place where a phone number is stored. Nothing outside this folder may import it. */
export const phoneNumbers = pgTable(
  'phone_numbers',
  {
    /** A user, or for a `line` the restaurant that takes calls on it. */
    ownerId: uuid().primaryKey(),
    /** `retired`: its account sat idle so long that the carrier may have given the number to someone else. */
    use: text({ enum: ['account', 'line', 'retired'] }).notNull(),
    hash: text().notNull(),
    sealed: bytes().$type<Sealed<string>>().notNull(),
    changedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.hash),
    uniqueIndex('one_account_per_number')
      .on(table.hash)
      .where(sql`use = 'account'`),
  ],
);
