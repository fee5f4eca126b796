import { agentIds } from '../accounts/agents';
import { sidesOf } from '../jobs/jobs';
import type { JobListener } from '../jobs/services';
import { publish } from '../platform/events';

/** Agents hear when a job comes to need one, and follow it until it no longer does. */
export const alertAgents: JobListener = async (tx, job, before) => {
  if (!job.attention && !before.attention) return;
  const { id, code, attention } = job;
  for (const agentId of await agentIds(tx)) {
    if (sidesOf(job, agentId).length > 0) continue;
    if (attention && attention !== before.attention) publish(tx, agentId, 'desk.alert', { id, code, attention });
    else publish(tx, agentId, 'desk.changed', {});
  }
};
