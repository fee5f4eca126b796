import type { CaseCause } from '@moto/contract/support';
import { refreshDesks } from '../accounts/agents';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { tickets } from './tables';

/** Opens a ticket about a job, in its customer's name unless another is given, and returns its id. */
export async function openCase(s: Platform, job: Job, category: CaseCause, userId = job.customerId): Promise<string> {
  const ticket = { userId, jobId: job.id, category, createdAt: s.clock.now() };
  const { id } = onlyRow(await s.db.insert(tickets).values(ticket).returning());
  await refreshDesks(s);
  return id;
}
