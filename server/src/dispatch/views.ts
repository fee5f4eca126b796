import type { DriverCard, driverJobBase, jobBase, Party } from '@moto/contract/jobs';
import { metresBetween } from '@moto/contract/geometry';
import type { z } from 'zod';
import { callOptions, type JobWithCalls } from '../calls/options';
import { driverCard } from '../drivers/views';
import { waitEndsAt } from '../jobs/waiting';
import { earnedKurus, isUnpaid, payableKurus } from '../payments/amounts';
import { cashToCollect, paidAfterAllUntil } from '../payments/views';
import { isoOrNull } from '../platform/clock';
import type { Platform } from '../platform/platform';
import type { JobRow } from './job-rows';
import type { Stop } from './planning/timetable';

export function jobBaseView(job: JobWithCalls, side: Party, now: Date): z.infer<typeof jobBase> {
  const { id, code } = job;
  const times = { createdAt: job.createdAt.toISOString(), endedAt: isoOrNull(job.endedAt) };
  return { id, code, version: job.versions[side], ...times, ...callOptions(job, side, now) };
}

/** The driver as their customer sees them. It says that there is a stop on the way, but not where or how many. */
export function driverOnRun(s: Platform, row: JobRow, now: Date): DriverCard | null {
  const card = driverCard(s, row, now);
  const { job, visits } = row;
  const earlier = visits.slice(
    0,
    Math.max(
      0,
      visits.findLastIndex(({ stop }) => stop.jobId === job.id),
    ),
  );
  const isOwnCounter = ({ kind, at }: Stop): boolean => kind === 'pickup' && metresBetween(at, job.pickupArea) === 0;
  return card && earlier.some(({ stop }) => !isOwnCounter(stop)) ? { ...card, stopBefore: true } : card;
}

export function driverJobBaseView({ job, payments, events }: JobRow, now: Date): z.infer<typeof driverJobBase> {
  const until = paidAfterAllUntil(payments, now);
  return {
    audience: 'driver',
    ...jobBaseView(job, 'driver', now),
    neighbourhood: job.dropArea.neighbourhood,
    earningsKurus: earnedKurus(job, payments),
    cashToCollectKurus: cashToCollect(job, payments),
    needsTerminal: job.needsTerminal || undefined,
    unpaid: payments.some(isUnpaid),
    paidAfterAll: until && { until: until.toISOString(), cashKurus: payableKurus(job, payments) },
    waitEndsAt: isoOrNull(waitEndsAt(job)),
    contested:
      (!job.startedAt &&
        !job.endedAt &&
        events.some(({ action, userId }) => action === 'late_step' && userId !== job.driverId)) ||
      undefined,
    withAgent: job.unreachableAt !== null && !job.endedAt,
  };
}
