import { randomBytes } from 'node:crypto';
import type { DeviceKind } from '@moto/contract/accounts';
import { DAY, policy } from '@moto/contract/policy';
import { and, eq, lt } from 'drizzle-orm';
import { after } from '../platform/clock';
import { lookUp } from '../platform/database/look-up';
import { recheckSockets } from '../platform/events';
import type { Authenticate } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { sessions, users } from './tables';

const expiryFrom = (now: Date): Date => after(now, policy.accounts.sessionLifeMs);

async function markSeen(s: Platform, userId: string): Promise<void> {
  await s.db.update(users).set({ lastSeenAt: s.clock.now(), hasSignedIn: true }).where(eq(users.id, userId));
}

/** Returns the token. It is base64url, so it is also a valid WebSocket subprotocol. */
export async function startSession(s: Platform, userId: string, device?: DeviceKind): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = s.cipher.hash('session', token);
  const createdAt = s.clock.now();
  await s.db.insert(sessions).values({ tokenHash, userId, device, createdAt, expiresAt: expiryFrom(createdAt) });
  await markSeen(s, userId);
  return token;
}

/** Ends one session, or with no hash all of the user's. */
export async function endSessions(s: Platform, userId: string, tokenHash?: string): Promise<void> {
  const which = tokenHash === undefined ? undefined : eq(sessions.tokenHash, tokenHash);
  await s.db.delete(sessions).where(and(eq(sessions.userId, userId), which));
  recheckSockets(s, userId);
}

export async function forgetExpiredSessions(s: Platform): Promise<void> {
  await s.db.delete(sessions).where(lt(sessions.expiresAt, s.clock.now()));
}

const sessionByHash = lookUp(
  sessions.tokenHash,
  (db, hasHash) =>
    db
      .select({
        id: users.id,
        role: users.role,
        manager: users.manager,
        tokenHash: sessions.tokenHash,
        expiresAt: sessions.expiresAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(hasHash),
  (row) => row.tokenHash,
);

/** A session that is in use is renewed, at most once a day. */
export function createAuthenticator(s: Platform): Authenticate {
  return async (token) => {
    const sessionHash = s.cipher.hash('session', token);
    const [session] = await sessionByHash(s, sessionHash);
    const now = s.clock.now();
    if (!session || session.expiresAt <= now) return undefined;
    const { id, role, manager, expiresAt } = session;
    if (after(expiresAt, DAY) < expiryFrom(now)) {
      await s.db
        .update(sessions)
        .set({ expiresAt: expiryFrom(now) })
        .where(eq(sessions.tokenHash, sessionHash));
      await markSeen(s, id);
    }
    return { id, role, manager, sessionHash };
  };
}
