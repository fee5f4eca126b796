import { openAlertsOf } from '../jobs/alerts';
import { findJob } from '../jobs/jobs';
import type { TestServer } from './server';

/** Why a job is on the agents' list: its open alerts that none of them has seen. */
export async function alertsOn({ s }: TestServer, jobId: string) {
  const open = await openAlertsOf(s, (await findJob(s, jobId))!);
  return open.filter(({ seenAt }) => !seenAt).map(({ reason }) => reason);
}
