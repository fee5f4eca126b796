import { reassignJob } from '../dispatch/hand-backs';
import type { DispatchServices } from '../dispatch/services';
import { closeAlert } from '../jobs/alerts';
import { bySystem } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import type { JobServices } from '../jobs/services';
import { wrongStep, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { transact } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { openCase } from '../support/cases';
import { pickUp } from './courier';
import { stepOrder } from './steps';

// When the courier's phone leaves it unclear where the food is, whoever can see the food is asked.

export function askIfFoodLeft(s: JobServices, { id }: Job, asking: boolean): Promise<Job> {
  return stepOrder(s, id, asking ? 'ask_if_left' : 'courier_heard', bySystem, ({ order }) =>
    order.askedIfLeft === asking ? 'unchanged' : { order: { askedIfLeft: asking } },
  );
}

/** The kitchen's yes counts as the courier's own pickup, so the tap that waits on their phone is a harmless repeat. */
export function answerIfFoodLeft(s: DispatchServices, id: string, kitchen: Taker, left: boolean): Promise<Job> {
  return transact(s, async (tx) => {
    const before = await lockJob(tx, id);
    const job = await stepOrder(tx, id, left ? 'food_left' : 'courier_absent', kitchen, ({ order }) =>
      order.askedIfLeft ? { order: { askedIfLeft: false } } : 'unchanged',
    );
    if (job.version === before.version) return job;
    return left ? pickUp(tx, id, { userId: orNotFound(job.driverId) }) : reassignJob(tx, job, bySystem);
  });
}

/** A mistaken yes can be taken back. After a no, the ticket is the place to say more. */
export function answerIfFoodCame(s: JobServices, id: string, customer: Taker, came: boolean): Promise<Job> {
  const deliveryCheck = came ? 'came' : 'missing';
  return stepOrder(s, id, `food_${deliveryCheck}`, customer, async ({ tx, job, order }) => {
    if (order.deliveryCheck === deliveryCheck) return 'unchanged';
    if (!order.deliveryCheck || order.deliveryCheck === 'missing') throw wrongStep(job, 'customer');
    await (came ? closeAlert(tx, job, 'finished_far_away') : openCase(tx, job, 'not_delivered'));
    return { order: { deliveryCheck } };
  });
}
