import type { DeskAgent } from '@moto/contract/desk-record';
import { and, eq } from 'drizzle-orm';
import { setManager } from '../accounts/managers';
import { users } from '../accounts/tables';
import { setDuty } from '../calls/duty';
import { endSessions } from '../calls/sessions';
import { callSessions } from '../calls/tables';
import { recheckSockets, publish } from '../platform/events';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { handleOf } from './handle';

const isAgent = eq(users.role, 'agent');

export async function agentList(s: Platform, viewerId: string): Promise<DeskAgent[]> {
  const rows = await s.db
    .select({ id: handleOf(users.id), user: users })
    .from(users)
    .where(isAgent)
    .orderBy(users.createdAt);
  const agents = rows.map(({ id, user }) => ({
    id,
    firstName: s.cipher.openOrNull(user.sealedName),
    isMe: user.id === viewerId,
    manager: user.manager,
    hasSignedIn: user.hasSignedIn,
    lastSeenAt: user.lastSeenAt.toISOString(),
  }));
  return agents.sort(
    (a, b) => Number(!a.firstName) - Number(!b.firstName) || (a.firstName ?? '').localeCompare(b.firstName ?? '', 'tr'),
  );
}

export async function agentIdByHandle(s: Platform, handle: string): Promise<string> {
  const [agent] = await s.db
    .select({ id: users.id })
    .from(users)
    .where(and(isAgent, eq(handleOf(users.id), handle)));
  return orNotFound(agent).id;
}

/** Leaves them a customer, and returns their id. */
export async function removeAgent(tx: Platform, handle: string): Promise<string> {
  const id = await agentIdByHandle(tx, handle);
  await setManager(tx, id, false);
  await tx.db.update(users).set({ role: 'customer' }).where(eq(users.id, id));
  await setDuty(tx, id, false);
  await endSessions(tx, eq(callSessions.agentId, id));
  recheckSockets(tx, id);
  publish(tx, id, 'account.changed', {});
  return id;
}
