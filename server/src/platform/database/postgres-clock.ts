import { SECOND } from '@moto/contract/policy';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { onlyRow } from './database';

const SYNC_EVERY_MS = 5 * SECOND;
const REPORTED_SKEW_MS = 2 * SECOND;

/**
 * The database's time, so that all processes agree on every deadline. Between readings it runs on the monotonic
 * timer, which setting this machine's clock does not move.
 */
export async function openPostgresClock(pool: pg.Pool, log: Logger): Promise<Clock & { close(): void }> {
  let origin = Date.now() - performance.now();
  let skewReported = false;
  const now = (): Date => new Date(origin + performance.now());

  async function sync(): Promise<void> {
    const askedAt = performance.now();
    const { rows } = await pool.query<{ ms: number }>('select extract(epoch from clock_timestamp())::float8 * 1000 ms');
    const { ms } = onlyRow(rows);
    // The database read its clock at some point of the round trip, so ours moves only if it lies outside that span.
    origin = Math.min(Math.max(origin, ms - performance.now()), ms - askedAt);

    const aheadMs = Date.now() - +now();
    const skewed = Math.abs(aheadMs) > REPORTED_SKEW_MS;
    if (skewed && !skewReported) log.warn({ aheadMs }, "this machine's clock differs from the database's");
    skewReported = skewed;
  }

  // The first round trip includes connecting, so the second gives the closer reading.
  await sync();
  await sync();
  const report = (err: unknown): void => log.warn({ err }, "the database's clock could not be read");
  const timer = setInterval(() => void sync().catch(report), SYNC_EVERY_MS).unref();
  return { now, close: () => clearInterval(timer) };
}
