import type { WebSocket } from '@fastify/websocket';
import { clientEvents, type ClientEvent, type ClientEventData } from '@moto/contract/events';
import { limits } from '@moto/contract/limits';
import { MINUTE, SECOND } from '@moto/contract/policy';
import type { Role } from '@moto/contract/route';
import { SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { GAP, type Bus } from '../bus';
import { eventsOf, EVERYONE, sessionsOf, watchersOf } from '../events';
import type { Platform } from '../platform';
import { probeAnswersOf, probesOf } from '../presence';
import { Problem } from '../problem';
import { tokenOf, type Authenticate, type Caller } from './caller';
import { publicPage } from './server';

const HEARTBEAT_MS = 30 * SECOND;
/** Word of a sign-out on another process can be lost, so a socket checks its token this often anyway. */
const RECHECK_MS = 10 * MINUTE;
/** A reader this far behind is dropped; it catches up over HTTP when it returns. */
const BACKLOG_BYTES = 256 * 1024;
const BAD_FRAME = 1007;
const OVER_A_LIMIT = 1008;
const RECONNECT = 1012;

const frameShape = z.object({
  event: z.enum(Object.keys(clientEvents) as ClientEvent[]),
  data: z.unknown().optional(),
});

function readFrame(bytes: Buffer): { event: ClientEvent; data: unknown } | undefined {
  try {
    const { event, data = {} } = frameShape.parse(JSON.parse(bytes.toString()));
    return { event, data: clientEvents[event].parse(data) };
  } catch {
    return undefined;
  }
}

/** A timer each, so that the probes are spread out: pinging thousands at once would hold up every event. */
function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS).unref();
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(heartbeat));
}

interface Identity {
  caller: Caller;
  groups: string[];
}

/** Gives a function that replaces the audiences whose events reach `send`. */
function eventSubscription(bus: Bus, send: (frame: string) => void): (audiences: string[]) => void {
  let stops: (() => void)[] = [];
  return (audiences) => {
    for (const stop of stops) stop();
    stops = [...new Set(audiences)].map((audience) => bus.subscribe(eventsOf(audience), send));
  };
}

/** `/ws`. A socket hears what is sent to its user and their groups. It can ask only for news of public pages. */
export class Sockets {
  /** The ids of a user's groups, such as their restaurants. `recheckSockets` has it asked again. */
  groupsOf: (caller: Caller) => Promise<string[]> = () => Promise.resolve([]);
  private readonly handlers = new Map<ClientEvent, (caller: Caller, data: unknown) => Promise<unknown> | undefined>();
  private readonly open = new Map<string, WebSocket[]>();
  private readonly inHand = new Map<string, Promise<unknown>>();

  constructor(
    http: FastifyInstance,
    private readonly s: Platform,
    private readonly authenticate: Authenticate,
  ) {
    const identities = new WeakMap<FastifyRequest, Identity | undefined>();
    const preParsing = async (request: FastifyRequest): Promise<void> => {
      const identity = await this.identify(tokenOf(request) ?? '');
      identities.set(request, identity);
      request.caller = identity?.caller;
    };
    http.get('/ws', { ...publicPage, websocket: true, preParsing }, (socket, request) => {
      const identity = identities.get(request);
      // A browser cannot read the status of a refused handshake, but it can read a close code.
      if (identity) this.serve(socket, identity, tokenOf(request) ?? '');
      else socket.close(SOCKET_SIGNED_OUT);
    });

    const { clients } = http.websocketServer;
    const stopWatching = s.bus.subscribe(GAP, () => clients.forEach((socket) => socket.close(RECONNECT)));
    http.addHook('onClose', async () => {
      stopWatching();
      await Promise.all(this.inHand.values());
    });
  }

  /** Waits for the frames that this process has from a user, so that their request does not overtake their last fix. */
  framesHandled(userId: string): Promise<unknown> | undefined {
    return this.inHand.get(userId);
  }

  on<Name extends ClientEvent>(
    event: Name,
    role: Role,
    handler: (caller: Caller, data: ClientEventData<Name>) => Promise<unknown>,
  ): void {
    this.handlers.set(event, (caller, data) =>
      caller.role === role ? handler(caller, data as ClientEventData<Name>) : undefined,
    );
  }

  private async identify(token: string): Promise<Identity | undefined> {
    const caller = await this.authenticate(token);
    return caller && { caller, groups: await this.groupsOf(caller) };
  }

  /** The oldest makes room, since it is the likeliest to be dead already. */
  private countAgainst(userId: string, socket: WebSocket): void {
    const theirs = [...(this.open.get(userId) ?? []), socket];
    if (theirs.length > limits.socketsPerUser) theirs.shift()?.close(OVER_A_LIMIT, 'too many sockets');
    this.open.set(userId, theirs);
    socket.on('close', () => {
      const left = this.open.get(userId)?.filter((other) => other !== socket);
      if (left?.length) this.open.set(userId, left);
      else this.open.delete(userId);
    });
  }

  private keepInHand(userId: string, handling: Promise<unknown>): void {
    const all: Promise<unknown> = Promise.all([this.inHand.get(userId), handling]).then(
      () => this.inHand.get(userId) === all && this.inHand.delete(userId),
    );
    this.inHand.set(userId, all);
  }

  private serve(socket: WebSocket, signedIn: Identity, token: string): void {
    let { caller } = signedIn;
    let second = { startedAt: 0, frames: 0 };
    const report = (err: unknown): void => {
      if (!(err instanceof Problem)) this.s.log.error({ err, userId: caller.id }, 'socket event failed');
    };
    const send = (frame: string): void => {
      if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
      else socket.send(frame);
    };
    const hearOwn = eventSubscription(this.s.bus, send);
    const hearWatched = eventSubscription(this.s.bus, send);
    const become = (identity: Identity | undefined): void => {
      if (!identity) return socket.close(SOCKET_SIGNED_OUT);
      caller = identity.caller;
      if (socket.readyState === socket.OPEN) hearOwn([caller.id, ...identity.groups]);
    };
    become(signedIn);
    // Checks run in turn, so that an older answer never wins. One that fails is made when the socket comes back.
    let checked = Promise.resolve();
    const recheck = (): void => {
      checked = checked.then(() => this.identify(token)).then(become, () => socket.close(RECONNECT));
    };
    const rechecking = setInterval(recheck, RECHECK_MS).unref();
    const answerProbe = (): void => {
      socket.once('pong', () => this.s.bus.publish(probeAnswersOf(caller.id), '')).ping();
    };
    const subscriptions = [
      () => hearOwn([]),
      () => hearWatched([]),
      this.s.bus.subscribe(eventsOf(EVERYONE), send),
      this.s.bus.subscribe(sessionsOf(caller.id), recheck),
      this.s.bus.subscribe(probesOf(caller.id), answerProbe),
      () => clearInterval(rechecking),
    ];
    socket.on('close', () => subscriptions.forEach((stop) => stop()));
    this.countAgainst(caller.id, socket);
    dropWhenSilent(socket);
    socket.on('message', (bytes: Buffer) => {
      if (socket.readyState !== socket.OPEN) return;
      if (performance.now() - second.startedAt >= SECOND) second = { startedAt: performance.now(), frames: 0 };
      if (++second.frames > limits.socketFramesPerSecond) return socket.close(OVER_A_LIMIT, 'too many frames');
      const frame = readFrame(bytes);
      if (!frame) return socket.close(BAD_FRAME, 'not a known event');
      if (frame.event === 'ping') return send('{"event":"pong","data":{}}');
      if (frame.event === 'restaurant.watch')
        return hearWatched((frame.data as ClientEventData<'restaurant.watch'>).ids.map(watchersOf));
      const handling = this.handlers.get(frame.event)?.(caller, frame.data);
      if (handling) this.keepInHand(caller.id, handling.catch(report));
    });
  }
}
