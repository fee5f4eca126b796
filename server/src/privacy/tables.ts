import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import type { Sealed } from '../platform/cipher';
import { bytes, moment } from '../platform/database/columns';

/** What a deleted account leaves under its number's keyed hash, so that signing up again sheds none of it. */
export const standings = pgTable(
  'standings',
  {
    phoneHash: text().notNull(),
    suspended: boolean().notNull(),
    cashBarred: boolean().notNull(),
    /** The open cases about money that was not paid. Each names its job, and so the amount. */
    unpaidCaseIds: uuid().array().notNull(),
    leftAt: moment().notNull(),
  },
  (table) => [index().on(table.phoneHash)],
);

/** Who a driver was, kept for two years after they delete their account. Only a manager opens it. */
export const driverSeals = pgTable('driver_seals', {
  id: uuid().primaryKey().defaultRandom(),
  identity: bytes().$type<Sealed<{ firstName: string | null; plate: string | null }>>().notNull(),
  identityDocument: bytes(),
  leftAt: moment().notNull(),
});

export const sealedJobs = pgTable(
  'sealed_jobs',
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    sealId: uuid()
      .notNull()
      .references(() => driverSeals.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.sealId] }), index().on(table.sealId)],
);

const legalKinds = { enum: ['privacy', 'terms', 'precontract'] } as const;

/** A published text never changes. Version 0 is the shipped outline, which has no row. */
export const legalTexts = pgTable(
  'legal_texts',
  {
    kind: text(legalKinds).notNull(),
    version: integer().notNull(),
    en: text().notNull(),
    tr: text().notNull(),
    publishedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.version] })],
);

/** When a user first signed in under each version of a text. */
export const legalShowings = pgTable(
  'legal_showings',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text(legalKinds).notNull(),
    version: integer().notNull(),
    shownAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.version] })],
);
