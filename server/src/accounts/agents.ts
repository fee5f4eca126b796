import { eq } from 'drizzle-orm';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { users } from './tables';

export async function agentIds(s: Platform): Promise<string[]> {
  return (await s.db.select({ id: users.id }).from(users).where(eq(users.role, 'agent'))).map(({ id }) => id);
}

/** Makes every agent's queues fetch again. */
export async function refreshDesks(s: Platform): Promise<void> {
  for (const id of await agentIds(s)) publish(s, id, 'desk.changed', {});
}
