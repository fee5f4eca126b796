import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import type { TapBody } from '@moto/contract/jobs';
import { policy } from '@moto/contract/policy';
import { driverById, lastPosition } from '../drivers/presence';
import { openAlert } from '../jobs/alerts';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';

/** A driver's step, with the time, place and amount of its tap. */
export interface Tap extends Omit<TapBody, 'ageMs'> {
  userId: string;
  /** Now, unless it is given. */
  at?: Date;
}

type Position = Point & { at?: Date | undefined; accuracyM?: number };

export function tapOf(s: Platform, userId: string, { ageMs, ...rest }: TapBody): Tap {
  return { ...rest, userId, at: after(s.clock.now(), -ageMs) };
}

export function isFresh(s: Platform, { at }: Pick<Position, 'at'>): boolean {
  return !at || at >= after(s.clock.now(), -policy.matching.seenWithinMs);
}

/** Where the driver was at the tap. Their latest fix says nothing about a step that waited for a signal. */
export async function positionAt(s: Platform, tap: Tap): Promise<Position | undefined> {
  if (tap.fix && tap.fix.accuracyM <= policy.jobs.usableAccuracyM) return { ...tap.fix, at: tap.at };
  return isFresh(s, tap) ? lastPosition(await driverById(s, tap.userId)) : undefined;
}

/** A fix's inaccuracy counts for the driver. */
export function isFurtherThan(limitM: number, position: Position, place: Point): boolean {
  return metresBetween(position, place) - (position.accuracyM ?? 0) > limitM;
}

/** A job that its driver ends far from its place still ends, but an agent looks at it. Returns where, if it was far. */
export async function alertIfFinishedFarAway(
  tx: Platform,
  job: Job,
  tap: Tap,
  end: 'pickup' | 'drop',
): Promise<Point | undefined> {
  const position = await positionAt(tx, tap);
  const place = tx.cipher.open(job.places)[end];
  if (!position || !isFurtherThan(policy.jobs.finishedWithinM, position, place)) return undefined;
  await openAlert(tx, job, 'finished_far_away');
  return position;
}
