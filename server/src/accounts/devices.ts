import type { Device, DeviceKind } from '@moto/contract/accounts';
import { policy } from '@moto/contract/policy';
import { and, desc, eq, gt, ne } from 'drizzle-orm';
import { after, isoOrNull } from '../platform/clock';
import { recheckSockets } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { sessions } from './tables';

/** The phone apps send their HTTP library's name. Phones come first, since their browsers also claim a desktop system. */
const userAgents: [DeviceKind, RegExp][] = [
  ['android', /android|okhttp/i],
  ['ios', /iphone|ipad|cfnetwork/i],
  ['windows', /windows/i],
  ['mac', /macintosh/i],
  ['linux', /linux|cros/i],
];

/** Only this much is stored, since a whole User-Agent would help to fingerprint the user. */
export function deviceKindOf(userAgent = ''): DeviceKind {
  return userAgents.find(([, pattern]) => pattern.test(userAgent))?.[0] ?? 'unknown';
}

export async function devicesOf(s: Platform, { id, sessionHash }: Caller): Promise<Device[]> {
  const rows = await s.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, id), gt(sessions.expiresAt, s.clock.now())))
    .orderBy(desc(eq(sessions.tokenHash, sessionHash)), desc(sessions.expiresAt));
  return rows.map(({ device, tokenHash, createdAt, expiresAt }) => ({
    kind: device,
    current: tokenHash === sessionHash,
    signedInAt: isoOrNull(createdAt),
    lastUsedAt: after(expiresAt, -policy.accounts.sessionLifeMs).toISOString(),
  }));
}

export async function endOtherSessions(s: Platform, { id, sessionHash }: Caller): Promise<void> {
  await s.db.delete(sessions).where(and(eq(sessions.userId, id), ne(sessions.tokenHash, sessionHash)));
  recheckSockets(s, id);
}
