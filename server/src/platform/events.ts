import { serverEvents, type ServerEvent, type ServerEventData } from '@moto/contract/events';
import { afterCommit, type Platform } from './platform';

export const eventsOf = (audience: string): string => `events:${audience}`;
/** The audience of the sockets that have a restaurant's page open. */
export const watchersOf = (restaurantId: string): string => `watchers:${restaurantId}`;
/** Publishing to this in place of a user reaches every open socket. */
export const EVERYONE = 'everyone';
export const sessionsOf = (userId: string): string => `sessions:${userId}`;

/**
 * Sends an event after the commit, through the event's allow-list. A user's id reaches all their sockets, and a
 * restaurant's id those of all its members.
 */
export function publish<Name extends ServerEvent>(
  s: Platform,
  audience: string,
  event: Name,
  data: ServerEventData<Name>,
): void {
  const frame = JSON.stringify({ event, data: serverEvents[event].parse(data) });
  afterCommit(s, () => s.bus.publish(eventsOf(audience), frame));
}

/** Makes a user's open sockets check their token again, after a sign-out or a change of role. */
export function recheckSockets(s: Platform, userId: string): void {
  afterCommit(s, () => s.bus.publish(sessionsOf(userId), ''));
}
