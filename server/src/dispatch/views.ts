import type { driverJobBase, jobBase, Party } from '@moto/contract/jobs';
import type { z } from 'zod';
import { callOptions, type JobWithCalls } from '../calls/options';
import { waitEndsAt } from '../jobs/waiting';
import { earnedKurus, isUnpaid, payableKurus } from '../payments/amounts';
import { cashToCollect, paidAfterAllUntil } from '../payments/views';
import { isoOrNull } from '../platform/clock';
import type { JobRow } from './job-rows';

export function jobBaseView(job: JobWithCalls, side: Party, now: Date): z.infer<typeof jobBase> {
  const { id, code } = job;
  const times = { createdAt: job.createdAt.toISOString(), endedAt: isoOrNull(job.endedAt) };
  return { id, code, version: job.versions[side], ...times, ...callOptions(job, side, now) };
}

export function driverJobBaseView({ job, payments, events }: JobRow, now: Date): z.infer<typeof driverJobBase> {
  const until = paidAfterAllUntil(payments, now);
  return {
    audience: 'driver',
    ...jobBaseView(job, 'driver', now),
    neighbourhood: job.dropArea.neighbourhood,
    earningsKurus: earnedKurus(job, payments),
    cashToCollectKurus: cashToCollect(job, payments),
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
