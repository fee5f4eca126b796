import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';

export const SERVE_QUEUE = 'dispatch.queue';

/**
 * Asks for the queue to be served, because something about this job or driver has changed. Each cause has a row of
 * its own, since one shared row would make every step in the city wait for its lock.
 */
export function wakeQueue(s: Platform, causeId: string): Promise<void> {
  return schedule(s, SERVE_QUEUE, causeId);
}
