import type { Party } from '@moto/contract/jobs';
import { callableUntil } from '../calls/options';
import { sideOf } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import type { ChatMessageRow } from './tables';

export async function requireSide(s: Platform, job: Job, userId: string): Promise<Party> {
  return orNotFound(await sideOf(s, job, userId));
}

/** Every thread has the customer at one end, and is open for as long as its two sides may call each other. */
export function writableUntil(job: Job, from: Party, to: Party, now: Date): Date | undefined {
  return from === 'customer' || to === 'customer' ? callableUntil(job, from, to, now) : undefined;
}

export function involves(message: ChatMessageRow, side: Party): boolean {
  return message.fromSide === side || message.toSide === side;
}

export function isWithFormerDriver(message: ChatMessageRow, job: Job): boolean {
  return involves(message, 'driver') && (message.driverId === null || message.driverId !== job.driverId);
}

/** Messages may hold the door, so only the customer keeps them once the two sides are no longer in touch. */
export function mayRead(viewer: Party, message: ChatMessageRow, job: Job, now: Date): boolean {
  if (!involves(message, viewer) || isWithFormerDriver(message, job)) return false;
  if (viewer === 'customer') return !message.withheld;
  // A driver loses the door itself when the job ends, and with it whatever was written until then.
  if (viewer === 'driver' && job.endedAt && !message.afterJob) return false;
  return writableUntil(job, viewer, 'customer', now) !== undefined;
}
