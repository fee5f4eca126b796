import { SECOND } from '@moto/contract/policy';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import { GAP } from './bus';
import type { Platform } from './platform';
import { Problem } from './problem';

/** A proxy usually gives a health check five seconds. */
const ANSWER_WITHIN_MS = 4 * SECOND;
/** Anyone may ask, so those who ask within this time share one probe. */
const SHARED_FOR_MS = SECOND;

/** Knows whether this process could take an order now, and when it last could not. */
export class Health {
  /** The end of this process's last outage. Nobody is blamed for not answering before it. */
  availableSince: Date;
  private latest?: { startedAt: number; result: Promise<void> };

  constructor(
    http: FastifyInstance,
    private readonly s: Platform,
  ) {
    this.availableSince = s.clock.now();
    const unsubscribe = s.bus.subscribe(GAP, () => (this.availableSince = s.clock.now()));
    http.addHook('onClose', () => unsubscribe());
  }

  /** Rejects with `unavailable` when the database is away, silent, read-only or out of disk. */
  check(): Promise<void> {
    if (!this.latest || performance.now() - this.latest.startedAt > SHARED_FOR_MS) {
      this.latest = { startedAt: performance.now(), result: this.probe() };
    }
    return this.latest.result;
  }

  private async probe(): Promise<void> {
    // An update could fit in a page that exists and so succeed on a full disk. A new table needs a new page.
    const write = this.s.db.execute(sql`create temporary table health_probe on commit drop as select 1`);
    try {
      await pTimeout(write, { milliseconds: ANSWER_WITHIN_MS });
    } catch (err) {
      this.availableSince = this.s.clock.now();
      this.s.log.error({ err }, 'the database takes no writes');
      throw new Problem('unavailable');
    }
  }
}
