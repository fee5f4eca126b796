import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { jobs } from '../jobs/tables';
import { moment } from '../platform/database/columns';

export const tickets = pgTable('tickets', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  jobId: uuid().references(() => jobs.id),
  category: text().notNull(),
  createdAt: moment().notNull(),
});
