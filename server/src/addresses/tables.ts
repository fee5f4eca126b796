import type { Address } from '@moto/contract/addresses';
import { bigint, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Sealed } from '../platform/cipher';
import { bytes } from '../platform/database/columns';

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sealed: bytes().$type<Sealed<Omit<Address, 'id'>>>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
