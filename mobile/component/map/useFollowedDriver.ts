import type { Point } from '@moto/contract/common';
import type { Fix } from '@moto/contract/jobs';
import { policy, SECOND } from '@moto/contract/policy';
import { useEffect, useState } from 'react';
import { useNow } from '@/services/clock';
import { useSocketEvent } from '@/services/socket';
import { useObservable } from '@/utils/observable';
import { followDriver, type FollowedDriver, type Progress } from './followDriver';
import { fetchRoute } from './queries';

const STALE_AFTER_MS = 4 * policy.jobs.locationEveryMs;
/** Nearer than this, a number of minutes would mislead. */
export const ALMOST_THERE_S = 30;

interface Following {
  /** Whose `driver.location` events to follow. Leave it out on the driver's own screen. */
  jobId?: string;
  /** The last known fix: the job's `driver.position`, or the device's own. */
  position: Fix | null | undefined;
  to: Point | null | undefined;
}

/** The result never changes, so a fix redraws only `DriverMarker` and whoever calls `useDriverProgress`. */
export function useFollowedDriver({ jobId, position, to }: Following): FollowedDriver {
  const [driver] = useState(() => followDriver(fetchRoute));
  const [lat, lng] = [to?.lat, to?.lng];
  useEffect(() => driver.headFor(lat === undefined || lng === undefined ? null : { lat, lng }), [driver, lat, lng]);
  useEffect(() => {
    if (position) driver.moveTo(position);
  }, [driver, position]);
  useEffect(() => driver.stop, [driver]);
  useSocketEvent('driver.location', (fix) => {
    if (fix.jobId === jobId) driver.moveTo(fix);
  });
  return driver;
}

/** The live ETA. `staleS` is the fix's age once it is too old to trust, and null before. Call it in a small part. */
export function useDriverProgress(driver: FollowedDriver): Progress & { staleS: number | null } {
  const progress = useObservable(driver.progress);
  const now = useNow(5 * SECOND);
  const ageMs = progress.fix ? now - Date.parse(progress.fix.at) : 0;
  return { ...progress, staleS: ageMs > STALE_AFTER_MS ? Math.round(ageMs / SECOND) : null };
}
