// A write to a socket costs this process more than the rest of a small statement, so statements share writes.
import DataLoader from 'dataloader';
import type pg from 'pg';

type Statement = [config: pg.QueryConfig | string, values?: unknown[]];

/** All that Drizzle calls of a pool or a connection. */
export interface Queryable {
  query(...statement: Statement): Promise<pg.QueryResult>;
}

/** Statements that are sent before the process next waits for something leave in one write. */
export function sharingWrites(client: pg.PoolClient): Queryable {
  const { stream } = client.connection;
  return {
    query(...statement) {
      stream.cork();
      process.nextTick(() => stream.uncork());
      return client.query(...statement);
    },
  };
}

/** Statements that are asked for together share one connection, so none of them may wait for a lock. */
export function sharingConnections(pool: pg.Pool): Queryable {
  async function send(statements: readonly Statement[]): Promise<Promise<pg.QueryResult>[]> {
    const client = await pool.connect();
    const answers = statements.map((statement) => sharingWrites(client).query(...statement));
    void Promise.allSettled(answers).then((all) => client.release(all.some(({ status }) => status === 'rejected')));
    return answers;
  }
  const loader = new DataLoader(send, { cache: false });
  return { query: async (...statement) => loader.load(statement) };
}
