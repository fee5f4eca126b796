import type { JobFields } from '../jobs/changes';
import type { Platform } from '../platform/platform';

export function assignedTo(s: Platform, driverId: string): JobFields {
  return { driverId, assignedAt: s.clock.now() };
}

export const unassigned: JobFields = { driverId: null, assignedAt: null, waitingSince: null };
