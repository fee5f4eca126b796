import { SECOND } from '@moto/contract/policy';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../setup-error';
import { failedWith, isOutage, type Database, type RunTransaction, type Store } from './database';
import { migrations } from './migrations';
import { sharingConnections, sharingWrites, type Queryable } from './pipelining';
import { openPostgresBus } from './postgres-bus';
import { openPostgresClock } from './postgres-clock';

/** A statement that has no answer after this long fails, and its connection is replaced. */
const DEADLINE_MS = 15 * SECOND;
const CONNECT_WITHIN_MS = 10 * SECOND;

/** The code relies on these, whatever the database's own defaults are. */
function sessionSettings(deadlineMs: number): string {
  return [
    // Times are read as ISO text.
    'set datestyle = ISO',
    // A row that is read after taking a lock must be the latest.
    `set default_transaction_isolation = 'read committed'`,
    // This frees the locks of a process that vanished in the middle of a transaction.
    `set idle_in_transaction_session_timeout = ${deadlineMs}`,
    // Statements that we gave up on must not pile up. A long clean-up outside a transaction still gets to finish.
    `set lock_timeout = ${deadlineMs}`,
    `set statement_timeout = ${8 * deadlineMs}`,
    // The default is a spinning disk's, and makes PostgreSQL scan tables that an index would answer from memory.
    'set random_page_cost = 1.1',
  ].join('; ');
}

/** Migrates under a lock, so that processes starting together do it once. A migration may take as long as it needs. */
async function migrateOnce(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause: unknown) => {
    throw new SetupError(`Cannot reach the database in DATABASE_URL: ${String(cause)}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), migrations);
  } catch (error) {
    if (!failedWith(error, 'notAllowed')) throw error;
    throw new SetupError('The user in DATABASE_URL may not create tables there. Make it the owner of that database.');
  } finally {
    await client.end();
  }
}

// eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Drizzle calls only `query`.
const handleOn = (client: Queryable): Database => drizzle({ client: client as pg.Pool, casing: 'snake_case' });

/**
 * Drizzle's own `transaction` never gives back a connection whose `begin` fails, and reuses one that has gone silent.
 * It also makes a new handle each time, for which every `prepared` statement would be built again.
 */
function transactionsOn(pool: pg.Pool): RunTransaction {
  const handles = new WeakMap<pg.PoolClient, Database>();
  return async (work) => {
    const client = await pool.connect();
    const connection = sharingWrites(client);
    const handle = handles.get(client) ?? handleOn(connection);
    handles.set(client, handle);
    let broken = false;
    try {
      const [, result] = await Promise.all([connection.query('begin'), work(handle)]);
      await client.query('commit');
      return result;
    } catch (error) {
      // Closing the connection rolls back too, and waits for no answer.
      broken = isOutage(error);
      if (!broken) await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

export async function openPostgres(connectionString: string, log: Logger, deadlineMs = DEADLINE_MS): Promise<Store> {
  await migrateOnce(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    query_timeout: deadlineMs,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types do not say so.
    onConnect: (client) => client.query(sessionSettings(deadlineMs)),
  });
  // Without listeners, a connection that breaks between two queries would end the process.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  const clock = await openPostgresClock(pool, log);
  const bus = await openPostgresBus(pool, log);
  return {
    db: Object.assign(handleOn(pool), { forLookUps: handleOn(sharingConnections(pool)) }),
    transaction: transactionsOn(pool),
    bus,
    clock,
    async close() {
      clock.close();
      await bus.close();
      await pool.end();
    },
  };
}
