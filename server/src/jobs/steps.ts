import type { JobAction } from '@moto/contract/job-events';
import type { Actor, JobKind, Party } from '@moto/contract/jobs';
import { max } from 'date-fns/max';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { changeJob, type Author, type JobFields } from './changes';
import { hasTakenStep } from './events';
import { lockJob, sideOf, sidesOf } from './jobs';
import type { JobServices } from './services';
import type { Job, JobStatus } from './tables';

export interface StepRule<Status extends JobStatus> {
  /** Who may take the step, and from which statuses. */
  from: Partial<Record<Actor, readonly Status[]>>;
  to?: Status;
  ends?: 'completed' | 'abandoned';
  /** It can be taken many times, each with something new, so an earlier one does not make a late one a repeat. */
  recurs?: true;
}

/** A user acts as the side they hold in the job. An agent or the system says so. `at` is the time of a driver's tap. */
export type Taker = ({ userId: string } | Author) & { at?: Date };

/** The step's own checks and writes. It returns the job fields to set, or `unchanged` when it was already done. */
type Effect<Services> = (tx: Services, job: Job, by: Actor) => Outcome | Promise<Outcome>;
type Outcome = JobFields | 'unchanged';

type Transition<Action extends JobAction> = <Services extends JobServices>(
  s: Services,
  jobId: string,
  action: Action,
  taker: Taker,
  effect?: Effect<Services>,
) => Promise<Job>;

/** A step counts from its tap, but never from before the step that it follows. */
export function timeOfStep(s: Platform, job: Job, { at = s.clock.now() }: Taker): Date {
  return max([at, job.createdAt, job.startedAt ?? 0, job.waitingSince ?? 0]);
}

/** Without `side` it gives the driver's version, which says nothing that any side must not know. */
export function wrongStep({ status, versions }: Job, side: Party = 'driver'): Problem {
  return new Problem('wrong_step', { current: { status, version: versions[side] } });
}

async function actorsOf(tx: JobServices, job: Job, taker: Taker, rule: StepRule<JobStatus>): Promise<Actor[]> {
  const held = 'by' in taker ? [taker.by] : await sidesOf(tx, job, taker.userId);
  if (held.length === 0) throw new Problem('not_found');
  const allowed = held.filter((actor) => actor in rule.from);
  if (allowed.length === 0) throw new Problem('forbidden');
  return allowed;
}

/**
 * Makes the transition function of one kind of job. Someone repeating their own finished step gets the job as it is,
 * and the loser of a race gets `wrong_step`. A timer that finds the job has moved on does nothing.
 */
export function transitionOf<Action extends JobAction>(
  kind: JobKind,
  rules: Record<Action, StepRule<JobStatus>>,
): Transition<Action> {
  return (s, jobId, action, taker, effect) =>
    transact(s, async (tx) => {
      const job = await lockJob(tx, jobId);
      if (job.kind !== kind) throw new Problem('not_found');
      const rule = rules[action];
      const actors = await actorsOf(tx, job, taker, rule);
      const by = actors.find((actor) => rule.from[actor]?.includes(job.status));
      if (!by) {
        if (!taker.userId || (!rule.recurs && (await hasTakenStep(tx, job, taker.userId, action)))) return job;
        throw wrongStep(job, await sideOf(tx, job, taker.userId));
      }
      const own = (await effect?.(tx, job, by)) ?? {};
      if (own === 'unchanged') return job;
      const at = timeOfStep(tx, job, taker);
      const ending = rule.ends && { endedAt: at, completed: rule.ends === 'completed' };
      const fields = { status: rule.to ?? job.status, ...ending, ...own };
      return changeJob(tx, job, { action, author: { ...taker, by }, fields, at });
    });
}
