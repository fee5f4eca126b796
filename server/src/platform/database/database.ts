import { DrizzleQueryError } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Bus } from '../bus';
import type { Clock } from '../clock';

/** Drizzle's query builder. Transactions are started with `transact`, never from this handle. */
export type Database = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'> & {
  /** A cheaper way to the same database, for short reads outside a transaction. */
  forLookUps?: Database;
};

/** Commits what `work` did through `tx`, or rolls it back if `work` throws. */
export type RunTransaction = <Result>(work: (tx: Database) => Promise<Result>) => Promise<Result>;

/** An open, migrated database, with the bus and the clock that every process using it shares. */
export interface Store {
  db: Database;
  transaction: RunTransaction;
  bus: Bus;
  clock: Clock;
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

/** PostgreSQL's codes for a lost connection, exhausted resources, a shutdown, a read-only server and a lock timeout. */
const outageStates = /^(08|53|57|25006|55P03)/;
/** The driver gives its own errors no code. */
const outageMessages =
  /^(Query read timeout|Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|(connect|read|write) E[A-Z]+)/;

/** Whether the database could not serve at all, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  return outageMessages.test(cause.message) || ('code' in cause && outageStates.test(String(cause.code)));
}
