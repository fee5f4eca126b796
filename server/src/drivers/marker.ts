import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { JobListener } from '../jobs/services';
import type { Job } from '../jobs/tables';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { hiddenAreas } from './tables';

export interface HiddenArea extends Point {
  until: string | null;
}

/** The distance counts from any point of the door's grid cell, so where the marker stops says nothing of the door. */
const HIDDEN_WITHIN_M = policy.jobs.markerRestsWithinM + policy.jobs.coarseGridM * Math.SQRT1_2;

/** For a row of `jobs`: the areas that its driver visits for other customers. */
export const othersAreas = sql<HiddenArea[] | null>`(
  select json_agg(json_build_object('lat', area.lat, 'lng', area.lng, 'until', area.until))
  from hidden_areas area join jobs other on other.id = area.job_id
  where jobs.ended_at is null and area.driver_id = jobs.driver_id and other.customer_id is distinct from jobs.customer_id
)`;

/** Whether a position must be kept from a customer, because it is near another customer's door. */
export function isHidden(position: Point & { at: Date }, areas: HiddenArea[] | null): boolean {
  // The time is the fix's own, since a phone that fell silent at the door would otherwise show it two minutes later.
  const hides = ({ until, ...centre }: HiddenArea): boolean =>
    (!until || position.at < new Date(until)) && metresBetween(position, centre) <= HIDDEN_WITHIN_M;
  return areas?.some(hides) ?? false;
}

/** The cells of the doors that the job's driver knows. */
function areasOf(job: Job): Point[] {
  if (!job.driverId || job.endedAt) return [];
  return [...(job.kind === 'ride' ? [job.pickupArea] : []), ...(job.startedAt ? [job.dropArea] : [])];
}

export const followJobWithMarker: JobListener = async (tx, job, before) => {
  const [known, knownBefore] = [areasOf(job), areasOf(before)];
  const { id: jobId, driverId } = job;
  const added = known.filter((area) => knownBefore.every((earlier) => metresBetween(area, earlier) > 0));
  if (driverId && added.length > 0) {
    await tx.db.insert(hiddenAreas).values(added.map(({ lat, lng }) => ({ driverId, jobId, lat, lng })));
  }
  if (before.driverId && knownBefore.length > 0 && known.length === 0) {
    await tx.db
      .update(hiddenAreas)
      .set({ until: after(tx.clock.now(), policy.jobs.markerRestsForMs) })
      .where(and(eq(hiddenAreas.driverId, before.driverId), eq(hiddenAreas.jobId, jobId), isNull(hiddenAreas.until)));
  }
};

/** An area is needed for as long as it could cover the driver's latest fix, or one that is still on its way. */
export async function forgetHiddenAreas({ db, clock }: Platform): Promise<void> {
  const coversLatestFix = sql`exists (
    select from drivers where user_id = hidden_areas.driver_id and last_lat is not null and last_seen_at < hidden_areas.until
  )`;
  const over = lte(hiddenAreas.until, after(clock.now(), -policy.matching.seenWithinMs));
  await db.delete(hiddenAreas).where(and(over, sql`not ${coversLatestFix}`));
}
