import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../setup-error';
import { failedWith, type Database, type Store } from './database';
import { migrations } from './migrations';
import { openPostgresBus } from './postgres-bus';

/**
 * What the code relies on, whatever the database's own defaults: times are read as ISO text, and a row that is read
 * after taking a lock must be the latest. The timeout frees the locks of a machine that vanished mid-transaction.
 * PostgreSQL's default costs are a spinning disk's, and make it scan tables that an index would answer from memory.
 */
const SESSION_SETTINGS = `set datestyle = ISO; set default_transaction_isolation = 'read committed';
  set idle_in_transaction_session_timeout = '60s'; set random_page_cost = 1.1`;

/** Under a lock, so that processes starting together migrate once. */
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

/** Drizzle makes a new handle for every transaction. Ours keeps one per connection, so prepared statements last. */
function databaseOn(pool: pg.Pool): Database {
  const handleOn = (client: pg.Pool | pg.PoolClient): Database => drizzle({ client, casing: 'snake_case' });
  const handles = new WeakMap<pg.PoolClient, Database>();

  async function transaction<Result>(work: (tx: Database) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const handle = handles.get(client) ?? handleOn(client);
    handles.set(client, handle);
    let broken = false;
    try {
      await client.query('begin');
      const result = await work(handle);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
  return Object.assign(handleOn(pool), { transaction });
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Store> {
  await migrateOnce(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types do not say so.
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // Without listeners, a connection that breaks between two queries would end the process.
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  const bus = await openPostgresBus(pool, log);
  return {
    db: databaseOn(pool),
    bus,
    async close() {
      await bus.close();
      await pool.end();
    },
  };
}
