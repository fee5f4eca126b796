import type { ClientEvent, ClientEventData, ServerEvent, ServerEventData, ServerFrame } from '@moto/contract/events';
import { limits } from '@moto/contract/limits';
import { SECOND } from '@moto/contract/policy';
import { SOCKET_PROTOCOL, SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import ReconnectingSocket from 'partysocket/ws';
import { useEffect, useEffectEvent } from 'react';
import '@/environment/messageEvent';
import { serverUrl } from '@/environment/server';
import { emitter } from '@/utils/observable';
import { recheckNetwork } from './network';
import { queryClient } from './queryClient';
import { endSession } from './session';

const HEARTBEAT_MS = 15 * SECOND;
/** Longer than this without a frame, the heartbeat cannot have been running. */
const ASLEEP_MS = HEARTBEAT_MS + 5 * SECOND;

/** What each event updates in the cache. A feature declares its own in `queries.ts`. */
export type EventUpdates = { [Name in ServerEvent]?: (data: ServerEventData<Name>) => unknown };

export function applyEvent(updates: EventUpdates, { event, data }: ServerFrame): void {
  (updates[event] as ((data: unknown) => unknown) | undefined)?.(data);
}

export const serverFrames = emitter<ServerFrame>();
let current: ReconnectingSocket | undefined;
let heardAt = 0;

/** False when the socket is down. Nothing is queued: an old position or answer is worse than none. */
export function send<Name extends ClientEvent>(event: Name, data: ClientEventData<Name>): boolean {
  if (current?.readyState !== ReconnectingSocket.OPEN) return false;
  current.send(JSON.stringify({ event, data }));
  return true;
}

/** One entry for each screen that shows a restaurant. */
const watched: string[] = [];

function sendWatched(): void {
  send('restaurant.watch', { ids: [...new Set(watched)].slice(-limits.watchedRestaurants) });
}

/** Asks for that restaurant's `restaurant.changed` events, until the returned function is called. */
export function watchRestaurant(id: string): () => void {
  const isNew = !watched.includes(id);
  watched.push(id);
  if (isNew) sendWatched();
  return () => {
    watched.splice(watched.indexOf(id), 1);
    if (!watched.includes(id)) sendWatched();
  };
}

function openSocket(token: string): () => void {
  const socket = new ReconnectingSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, [SOCKET_PROTOCOL, token], {
    minReconnectionDelay: SECOND * (0.5 + Math.random()),
    reconnectionDelayGrowFactor: 1.6,
    connectionTimeout: 10 * SECOND,
  });
  current = socket;
  heardAt = Date.now();
  let awaitingPong = false;

  socket.onopen = () => {
    heardAt = Date.now();
    awaitingPong = false;
    if (watched.length > 0) sendWatched();
    // Whatever happened while nobody was listening.
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !String(queryKey[0]).startsWith('GET /geo') });
  };
  socket.onmessage = ({ data }) => {
    heardAt = Date.now();
    awaitingPong = false;
    serverFrames.emit(JSON.parse(data as string) as ServerFrame);
  };
  socket.onclose = ({ code }) => void (code === SOCKET_SIGNED_OUT ? endSession() : recheckNetwork());

  // A link that dies in a tunnel never closes by itself.
  const heartbeat = setInterval(() => {
    if (awaitingPong) socket.reconnect();
    awaitingPong = send('ping', {});
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    socket.onclose = null;
    socket.close();
    current = undefined;
  };
}

/** Keeps the socket open until the returned function is called. */
export function connectSocket(token: string): () => void {
  let close = openSocket(token);
  // A new socket, since `reconnect()` sits out its backoff. One that slept with the phone still reads as open.
  const renew = (back: boolean): void => {
    if (!back || (current?.readyState !== ReconnectingSocket.CLOSED && Date.now() - heardAt < ASLEEP_MS)) return;
    close();
    close = openSocket(token);
  };
  const subscriptions = [onlineManager.subscribe(renew), focusManager.subscribe(renew)];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    close();
  };
}

export function useSocketEvent<Name extends ServerEvent>(
  name: Name,
  handler: (data: ServerEventData<Name>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () =>
      serverFrames.subscribe(({ event, data }) => {
        if (event === name) handle(data as ServerEventData<Name>);
      }),
    [name],
  );
}
