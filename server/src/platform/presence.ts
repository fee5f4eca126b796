import { SECOND } from '@moto/contract/policy';
import type { Platform } from './platform';

const ANSWER_WITHIN_MS = 2 * SECOND;

export const probesOf = (userId: string): string => `probe:${userId}`;
export const probeAnswersOf = (userId: string): string => `present:${userId}`;

/**
 * Whether one of a user's sockets, on any process, answers a ping now. An open socket is not enough: that of a phone
 * which has gone to sleep stays open for up to a minute.
 */
export function isConnected({ bus }: Platform, userId: string): Promise<boolean> {
  return new Promise((resolve) => {
    function settle(connected: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(connected);
    }
    const timer = setTimeout(() => settle(false), ANSWER_WITHIN_MS);
    const unsubscribe = bus.subscribe(probeAnswersOf(userId), () => settle(true));
    bus.publish(probesOf(userId), '');
  });
}
