import { sql } from 'drizzle-orm';
import { pick, prepared, type Slots } from './database/prepared';
import { afterCommit, type Platform } from './platform';
import { dueWork } from './tables';

/** Published with a task's name when work is due at once, so that it need not wait for the next poll. */
export const WAKE = 'due-work';

export type Work = typeof dueWork.$inferSelect;
export type Task = `${string}.${string}`;

const upsert = prepared((db, $: Slots<Pick<Work, 'task' | 'subject' | 'runAt'>>) =>
  db
    .insert(dueWork)
    .values(pick($, 'task', 'subject', 'runAt'))
    .onConflictDoUpdate({
      target: [dueWork.task, dueWork.subject],
      set: { runAt: sql`excluded.run_at`, attempts: 0, lease: null },
    }),
);

/** Asks for `task` to run on `subject` (usually a job's id), in place of any earlier request for the same pair. */
export async function schedule(s: Platform, task: Task, subject: string, runAt = s.clock.now()): Promise<void> {
  await upsert(s, { task, subject, runAt });
  if (runAt <= s.clock.now()) afterCommit(s, () => s.bus.publish(WAKE, task));
}
