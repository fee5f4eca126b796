import { policy } from '@moto/contract/policy';
import { and, eq, gt } from 'drizzle-orm';
import { after } from '../platform/clock';
import { advisoryLock } from '../platform/database/advisory-lock';
import { publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { users } from './tables';

/**
 * Refuses to let the last manager who can sign in leave. Call it in the transaction that takes their rights or their
 * account: its lock keeps the last two from leaving at once.
 */
export async function refuseIfLastManager(tx: Platform, userId: string): Promise<void> {
  await advisoryLock(tx, 'managers');
  const stillHasNumber = gt(users.lastSeenAt, after(tx.clock.now(), -policy.accounts.recycledAfterMs));
  const managers = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'agent'), eq(users.manager, true), eq(users.hasSignedIn, true), stillHasNumber));
  if (managers.length === 1 && managers[0]?.id === userId) throw new Problem('last_manager');
}

export async function setManager(tx: Platform, agentId: string, manager: boolean): Promise<void> {
  if (!manager) await refuseIfLastManager(tx, agentId);
  await tx.db
    .update(users)
    .set({ manager })
    .where(and(eq(users.id, agentId), eq(users.role, 'agent')));
  publish(tx, agentId, 'account.changed', {});
}
