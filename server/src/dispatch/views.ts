import type { driverJobBase, jobBase, Party } from '@moto/contract/jobs';
import type { z } from 'zod';
import { callOptions, type JobWithCalls } from '../calls/options';
import { waitEndsAt } from '../jobs/waiting';
import type { Payment } from '../payments/tables';
import { cashToCollect } from '../payments/views';
import { isoOrNull } from '../platform/clock';

export function jobBaseView(job: JobWithCalls, side: Party, now: Date): z.infer<typeof jobBase> {
  const { id, code } = job;
  const times = { createdAt: job.createdAt.toISOString(), endedAt: isoOrNull(job.endedAt) };
  return { id, code, version: job.versions[side], ...times, ...callOptions(job, side, now) };
}

export function driverJobBaseView(job: JobWithCalls, payments: Payment[], now: Date): z.infer<typeof driverJobBase> {
  return {
    audience: 'driver',
    ...jobBaseView(job, 'driver', now),
    neighbourhood: job.dropArea.neighbourhood,
    earningsKurus: job.endedAt && !job.completed ? 0 : job.earningsKurus,
    cashToCollectKurus: cashToCollect(job, payments),
    unpaid: payments.some(({ state }) => state === 'unpaid'),
    waitEndsAt: isoOrNull(waitEndsAt(job)),
    withAgent: job.unreachableAt !== null && !job.endedAt,
  };
}
