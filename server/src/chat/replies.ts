import type { ReadyReply } from '@moto/contract/chat';
import type { Party } from '@moto/contract/jobs';
import type { Job } from '../jobs/tables';

function driverReplies({ kind, startedAt, endedAt, paysCash }: Job): ReadyReply[] {
  if (endedAt) return kind === 'order' && !paysCash ? ['left_at_door', 'checking', 'thanks'] : ['checking', 'thanks'];
  if (kind === 'ride') return ['at_pickup', 'on_my_way', 'cannot_find_you', 'understood'];
  return startedAt
    ? ['im_downstairs', 'on_my_way', 'cannot_find_you', 'understood']
    : ['waiting_for_food', 'running_late', 'understood'];
}

function repliesToDriver({ kind, endedAt, paysCash }: Job): ReadyReply[] {
  if (endedAt) return [kind === 'ride' ? 'left_something' : 'something_missing', 'thanks'];
  if (kind === 'ride') return ['coming_down', 'at_pickup', 'few_minutes', 'where_are_you'];
  // Food that is paid in cash cannot be left at the door.
  return ['coming_down', paysCash ? 'thanks' : 'leave_at_door', 'few_minutes', 'where_are_you'];
}

/** The ready replies that suit this step. Any other is still accepted, since a message can wait out a dead zone. */
export function suggestedReplies(job: Job, from: Party, to: Party): ReadyReply[] {
  if (from === 'driver') return driverReplies(job);
  if (to === 'driver') return repliesToDriver(job);
  if (from === 'restaurant') return [job.startedAt ? 'thanks' : 'almost_ready', 'checking', 'understood'];
  return job.startedAt ? ['something_missing', 'thanks'] : ['yes', 'no', 'remove_it', 'how_long'];
}
