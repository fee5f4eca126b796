import { openAlert } from '../jobs/alerts';
import { changeJob } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import type { Job } from '../jobs/tables';
import { reportCash, type Collection } from '../payments/cash';
import { cashToCollect, paymentsOfJob } from '../payments/views';
import { transact } from '../platform/platform';
import type { DispatchServices } from './services';
import type { Tap } from './taps';

/** A phone with no signal shows the last amount that it heard of, and that is the cash that changes hands. */
async function recordAmountShown(
  tx: DispatchServices,
  job: Job,
  { userId, amountKurus }: Tap,
  paid: boolean,
): Promise<void> {
  if (amountKurus === undefined || job.driverId !== userId || !job.completed) return;
  const dueKurus = cashToCollect(job, await paymentsOfJob(tx, job.id));
  if (dueKurus === 0 || dueKurus === amountKurus) return;
  const shortKurus = dueKurus - amountKurus;
  const lowered = shortKurus > 0 ? await tx.jobKinds[job.kind].acceptLessCash(tx, job, shortKurus) : job;
  if (lowered.amountKurus < job.amountKurus || !paid) return;
  await changeJob(tx, job, {
    action: 'cash_differs',
    author: { by: 'driver', userId },
    fields: { cashTakenKurus: amountKurus },
  });
  await openAlert(tx, job, 'cash_differs');
}

export function answerForCash(s: DispatchServices, jobId: string, tap: Tap, collection: Collection): Promise<void> {
  return transact(s, async (tx) => {
    await recordAmountShown(tx, await lockJob(tx, jobId), tap, collection !== 'unpaid');
    await reportCash(tx, jobId, tap.userId, collection);
  });
}
