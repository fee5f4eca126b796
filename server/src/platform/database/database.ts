import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Bus } from '../bus';

export type Database = PgDatabase<PgQueryResultHKT>;

/** An open, migrated database, with the bus that reaches every process using it. */
export interface Store {
  db: Database;
  bus: Bus;
  close(): Promise<void>;
}

/** The one row that an insert, or a look-up by a foreign key, is bound to give. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
