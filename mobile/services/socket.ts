import type { ClientEvent, ClientEventData, ServerEvent, ServerEventData, ServerFrame } from '@moto/contract/events';
import { SECOND } from '@moto/contract/policy';
import { SOCKET_PROTOCOL, SOCKET_SIGNED_OUT } from '@moto/contract/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import ReconnectingSocket from 'partysocket/ws';
import { useEffect, useEffectEvent } from 'react';
import { serverUrl } from '@/environment/server';
import { emitter } from '@/utils/observable';
import { recheckNetwork } from './network';
import { queryClient } from './queryClient';
import { endSession } from './session';

const HEARTBEAT_MS = 15 * SECOND;

export const serverFrames = emitter<ServerFrame>();
let current: ReconnectingSocket | undefined;

/** False when the socket is down. Nothing is queued: an old position or answer is worse than none. */
export function send<Name extends ClientEvent>(event: Name, data: ClientEventData<Name>): boolean {
  if (current?.readyState !== ReconnectingSocket.OPEN) return false;
  current.send(JSON.stringify({ event, data }));
  return true;
}

/** Keeps the socket open until the returned function is called. */
export function connectSocket(token: string): () => void {
  const socket = new ReconnectingSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, [SOCKET_PROTOCOL, token], {
    minReconnectionDelay: SECOND * (0.5 + Math.random()),
    reconnectionDelayGrowFactor: 1.6,
    connectionTimeout: 10 * SECOND,
  });
  current = socket;
  let awaitingPong = false;

  socket.onopen = () => {
    awaitingPong = false;
    // Whatever happened while nobody was listening.
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !String(queryKey[0]).startsWith('GET /geo') });
  };
  socket.onmessage = ({ data }) => {
    awaitingPong = false;
    serverFrames.emit(JSON.parse(data as string) as ServerFrame);
  };
  socket.onclose = ({ code }) => void (code === SOCKET_SIGNED_OUT ? endSession() : recheckNetwork());

  // A link that dies in a tunnel never closes by itself.
  const heartbeat = setInterval(() => {
    if (awaitingPong) socket.reconnect();
    awaitingPong = send('ping', {});
  }, HEARTBEAT_MS);

  const skipBackoff = (back: boolean): void => {
    if (back && socket.readyState === ReconnectingSocket.CLOSED) socket.reconnect();
  };
  const subscriptions = [onlineManager.subscribe(skipBackoff), focusManager.subscribe(skipBackoff)];

  return () => {
    clearInterval(heartbeat);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.onclose = null;
    socket.close();
    current = undefined;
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
