import type { DocumentType } from '@moto/contract/driving';
import { sql } from 'drizzle-orm';
import { bigint, boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Sealed } from '../../platform/cipher';
import { bytes, moment } from '../../platform/database/columns';
import { pictures } from '../../platform/tables';
import { drivers } from '../tables';

/** One for each row of `drivers`. Agents know a driver by this id. */
export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    driverId: uuid()
      .notNull()
      .unique()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    submittedAt: moment(),
    interviewAt: moment(),
    interviewPlace: text().notNull().default(''),
    testPassed: boolean(),
    notes: bytes().$type<Sealed<string>>(),
    /** A new portrait, which customers do not see until an agent accepts it. */
    pendingPortraitId: uuid(),
    /** Why the last portrait was rejected, until another is sent. */
    portraitNote: bytes().$type<Sealed<string>>(),
  },
  (table) => [
    index('pending_portraits')
      .on(table.driverId)
      .where(sql`pending_portrait_id is not null`),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

/** A replacement is a row of its own, so the document it replaces stays good until it is reviewed. */
export const driverDocuments = pgTable(
  'driver_documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    type: text().$type<DocumentType>().notNull(),
    pictureId: uuid().references(() => pictures.id, { onDelete: 'set null' }),
    status: text({ enum: ['pending', 'ok', 'rejected'] }).notNull(),
    /** The last day on which it is good. */
    expiresOn: date(),
    note: bytes().$type<Sealed<string>>(),
    /** Given for the criminal record alone. */
    consentAt: moment(),
    /** When the application was decided or, for an approved driver's replacement, the document itself. */
    decidedAt: moment(),
  },
  (table) => [
    index().on(table.driverId),
    index().on(table.pictureId),
    index('pending_documents')
      .on(table.driverId)
      .where(sql`status = 'pending'`),
  ],
);
export type DocumentRow = typeof driverDocuments.$inferSelect;
