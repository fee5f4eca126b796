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

const sqlStates = { deadlock: '40P01', foreignKey: '23503', notAllowed: '42501' };

/** Drizzle wraps the driver's error, which holds PostgreSQL's code. */
export function failedWith(error: unknown, state: keyof typeof sqlStates): boolean {
  return error instanceof Error && (error.cause as { code?: string } | undefined)?.code === sqlStates[state];
}
