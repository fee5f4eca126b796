import { once } from 'node:events';
import type { ClientEvent, ServerEvent, ServerEventData, ServerFrame } from '@moto/contract/events';
import type { ProblemBody } from '@moto/contract/problems';
import type { WebSocket } from 'ws';
import { Client, Refusal } from '../demo/client';

class TestSocket {
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;

  constructor(readonly raw: WebSocket) {
    this.closed = new Promise((resolve) => raw.on('close', resolve));
    raw.on('message', (bytes) => this.frames.push(JSON.parse(String(bytes))));
  }

  send(event: ClientEvent, data?: unknown) {
    this.raw.send(JSON.stringify({ event, data }));
  }

  /** Waits until every frame sent so far has arrived, then gives those of one event. */
  async heard<Name extends ServerEvent>(event: Name) {
    this.raw.ping();
    await once(this.raw, 'pong');
    return this.frames.filter((frame) => frame.event === event).map(({ data }) => data as ServerEventData<Name>);
  }
}

/** Someone signed in, on the real HTTP API. */
export class TestUser extends Client {
  constructor(
    url: string,
    token: string,
    readonly id: string,
    readonly phone: string,
  ) {
    super(url, token);
  }

  async connect() {
    return new TestSocket(await this.openSocket());
  }
}

/** The problem that a call is refused with. Fails if the call succeeds. */
export async function refusal(call: Promise<unknown>): Promise<ProblemBody> {
  try {
    await call;
  } catch (error) {
    if (error instanceof Refusal) return error.problem;
    throw error;
  }
  throw new Error('The call was not refused');
}
