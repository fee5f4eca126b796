import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { createBatcher } from '../batcher';
import { createLocalBus, GAP, type Bus } from '../bus';

/** A NOTIFY payload must stay under 8,000 bytes. */
const PAYLOAD_BYTES = 7900;
const GATHER_MS = 5;
const RECONNECT_MS = 500;
/** The listener only reads, so it has to ask something to notice that its connection has gone silent. */
const HEARTBEAT_MS = 5000;
const ANSWER_WITHIN_MS = 10_000;

/** Each payload is the sender's name and then one `topic message` a line. Messages are JSON, so they hold no newline. */
function pack(sender: string, lines: string[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const line of lines) {
    const size = Buffer.byteLength(line) + 1;
    if (size > room) {
      // The index keeps two payloads apart: PostgreSQL folds equal ones within a statement.
      payloads.push([`${sender} ${payloads.length}`]);
      room = PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(line);
    room -= size;
  }
  return payloads.map((payload) => payload.join('\n'));
}

/** Repeats the LISTEN, which changes nothing, until it fails. Then it ends the connection. */
async function heartbeat(client: pg.Client): Promise<void> {
  try {
    for (;;) {
      await sleep(HEARTBEAT_MS, undefined, { ref: false });
      await client.query('listen moto');
    }
  } catch {
    await client.end();
  }
}

/** Delivers in this process at once, and to the others in batches, outside any write's transaction. */
export async function openPostgresBus(pool: pg.Pool, log: Logger): Promise<Bus & { close(): Promise<void> }> {
  const local = createLocalBus();
  const sender = randomUUID();
  let listener: pg.Client;
  let closed = false;
  let sending = Promise.resolve();

  const send = createBatcher<string>(async (lines) => {
    await pool.query(`select pg_notify('moto', payload) from unnest($1::text[]) payload`, [pack(sender, lines)]);
  }, GATHER_MS);

  function receive({ payload = '' }: pg.Notification): void {
    if (payload.startsWith(sender)) return;
    for (const line of payload.split('\n').slice(1)) {
      const space = line.indexOf(' ');
      local.publish(line.slice(0, space), line.slice(space + 1));
    }
  }

  async function listen(): Promise<void> {
    const { connectionString } = pool.options;
    const deadlines = { connectionTimeoutMillis: ANSWER_WITHIN_MS, query_timeout: ANSWER_WITHIN_MS };
    const client = new pg.Client({ connectionString, ...deadlines });
    listener = client;
    client.on('notification', receive).on('error', (err) => log.warn({ err }, 'event listener lost'));
    client.once('end', () => void sleep(RECONNECT_MS, undefined, { ref: false }).then(listenAgain));
    await client.connect();
    await client.query('listen moto');
    void heartbeat(client);
  }

  async function listenAgain(): Promise<void> {
    if (closed) return;
    await listen().then(
      () => local.publish(GAP, ''),
      () => listener.end(),
    );
  }

  await listen();
  return {
    subscribe: (topic, onMessage) => local.subscribe(topic, onMessage),
    publish(topic, message) {
      local.publish(topic, message);
      if (closed) return;
      sending = send(`${topic} ${message}`).catch((err: unknown) => log.warn({ err }, 'events not sent'));
    },
    async close() {
      closed = true;
      await sending;
      await listener.end();
    },
  };
}
