import type { DeskAgent } from '@moto/contract/desk-record';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { setDuty } from '../calls/duty';
import { endSessions } from '../calls/sessions';
import { callSessions } from '../calls/tables';
import { recheckSockets, publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { handleOf } from './handle';

const isAgent = eq(users.role, 'agent');

export async function agentList(s: Platform, viewerId: string): Promise<DeskAgent[]> {
  const rows = await s.db
    .select({ id: handleOf(users.id), user: users })
    .from(users)
    .where(isAgent)
    .orderBy(users.firstName, users.createdAt);
  return rows.map(({ id, user }) => ({
    id,
    firstName: user.firstName,
    isMe: user.id === viewerId,
    lastSeenAt: user.lastSeenAt.toISOString(),
  }));
}

/** Leaves them a customer, and returns their id. The lock keeps the last two from removing each other at once. */
export async function removeAgent(tx: Platform, handle: string): Promise<string> {
  const agents = await tx.db
    .select({ id: users.id, handle: handleOf(users.id) })
    .from(users)
    .where(isAgent)
    .orderBy(users.id)
    .for('no key update');
  const { id } = orNotFound(agents.find((agent) => agent.handle === handle));
  if (agents.length === 1) throw new Problem('last_agent');
  await tx.db.update(users).set({ role: 'customer' }).where(eq(users.id, id));
  await setDuty(tx, id, false);
  await endSessions(tx, eq(callSessions.agentId, id));
  recheckSockets(tx, id);
  publish(tx, id, 'account.changed', {});
  return id;
}
