import { metresBetween } from '@moto/contract/geometry';
import { policy } from '@moto/contract/policy';
import { attentionAtFinish } from '../dispatch/assignment';
import type { JobFix } from '../drivers/fixes';
import type { JobServices } from '../jobs/services';
import type { Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { requireWaitIsOver } from '../jobs/waiting';
import { Problem } from '../platform/problem';
import { stepOrder } from './steps';

export function pickUp(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'pickup', taker, ({ tx }) => ({ job: { startedAt: tx.clock.now() } }));
}

export function markArriving(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'arriving', taker, ({ tx }) => ({ job: { waitingSince: tx.clock.now() } }));
}

export function deliver(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'deliver', taker, async ({ tx, job }) => ({
    job: { attention: await attentionAtFinish(tx, job) },
  }));
}

export function reportUnreachable(s: JobServices, id: string, taker: Taker): Promise<Job> {
  return stepOrder(s, id, 'unreachable', taker, ({ tx, job }) => {
    if (job.attention === 'customer_unreachable') return 'unchanged';
    requireWaitIsOver(job, tx.clock.now());
    return { job: { attention: 'customer_unreachable' } };
  });
}

/** Coming near the door counts as the courier's own tap, so a tap that follows it is a harmless repeat. */
export async function noticeArrival(s: JobServices, { job, fix }: JobFix): Promise<void> {
  if (job.status !== 'picked_up' || !job.driverId) return;
  // The coarse point rules most fixes out, which spares decrypting the door.
  if (metresBetween(fix, job.dropArea) > policy.orders.arrivingWithinM + policy.jobs.coarseGridM) return;
  if (metresBetween(fix, s.cipher.open(job.places).drop) > policy.orders.arrivingWithinM) return;
  await markArriving(s, job.id, { userId: job.driverId }).catch((error: unknown) => {
    // Delivered or cancelled since the fix was read.
    if (!(error instanceof Problem)) throw error;
  });
}
