import { serverEvents, type ServerEvent, type ServerEventData } from '@moto/contract/events';
import { afterCommit, type Platform } from './platform';

export const eventsOf = (userId: string): string => `events:${userId}`;
export const sessionsOf = (userId: string): string => `sessions:${userId}`;

/** Sends an event to every socket of one user, after the commit, through the event's allow-list. */
export function publish<Name extends ServerEvent>(
  s: Platform,
  userId: string,
  event: Name,
  data: ServerEventData<Name>,
): void {
  const frame = JSON.stringify({ event, data: serverEvents[event].parse(data) });
  afterCommit(s, () => s.bus.publish(eventsOf(userId), frame));
}

/** Makes a user's open sockets check their token again, after a sign-out or a change of role. */
export function recheckSockets(s: Platform, userId: string): void {
  afterCommit(s, () => s.bus.publish(sessionsOf(userId), ''));
}
