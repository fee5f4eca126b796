import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment } from './database/columns';

/** One row, written at the first start. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  keyCheck: text().notNull(),
  /** Set while the data is being moved to another key. */
  nextKeyCheck: text(),
  /** The first key's hashing key. It is stored by the first rotation, since what was hashed cannot be hashed again. */
  sealedHashingKey: bytes(),
  demo: boolean().notNull(),
});

export const dueWork = pgTable(
  'due_work',
  {
    task: text().notNull(),
    subject: text().notNull(),
    runAt: moment().notNull(),
    attempts: integer().notNull().default(0),
    lease: uuid(),
  },
  (table) => [primaryKey({ columns: [table.task, table.subject] }), index().on(table.runAt)],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A keyed hash of the user, the route and the header. */
    key: text().primaryKey(),
    requestHash: text().notNull(),
    resultId: uuid().notNull(),
    /** How many requests with this key have begun and not failed. */
    openTries: integer().notNull().default(0),
    lastTriedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.createdAt)],
);

export const pictures = pgTable('pictures', {
  id: uuid().primaryKey().defaultRandom(),
  sealedWebp: bytes().notNull(),
});
