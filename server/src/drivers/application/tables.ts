import type { DocumentType } from '@moto/contract/driving';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { pictures } from '../../platform/tables';
import { drivers } from '../tables';

/** A replacement is a row of its own, so the document it replaces stays good until it is reviewed. */
export const driverDocuments = pgTable(
  'driver_documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    type: text().$type<DocumentType>().notNull(),
    pictureId: uuid().references(() => pictures.id, { onDelete: 'set null' }),
    status: text({ enum: ['pending', 'ok', 'rejected'] }).notNull(),
    /** The last day on which it is good. */
    expiresOn: date(),
  },
  (table) => [index().on(table.driverId)],
);
