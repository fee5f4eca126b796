// A write to a socket costs this process more than the rest of a small statement, so statements share writes.
import DataLoader from 'dataloader';
import type pg from 'pg';

type Statement = [config: pg.QueryConfig, values: unknown[]];

/** What is sent on the connection before the process next waits for something leaves in one write. */
export function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** A pool on which statements that are asked for together share one connection. None of them may wait for a lock. */
export function sharingConnections(pool: pg.Pool): pg.Pool {
  async function send(statements: readonly Statement[]): Promise<Promise<pg.QueryResult>[]> {
    const client = await pool.connect();
    gatherWrites(client);
    const answers = statements.map((statement) => client.query(...statement));
    void Promise.allSettled(answers).then((all) => client.release(all.some(({ status }) => status === 'rejected')));
    return answers;
  }
  const loader = new DataLoader(send, { cache: false });
  // Drizzle calls nothing else of a pool.
  return { query: (...statement: Statement) => loader.load(statement) } as unknown as pg.Pool;
}
