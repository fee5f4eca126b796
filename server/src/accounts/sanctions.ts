import type { Sanction, SanctionKind } from '@moto/contract/sanctions';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Sealed } from '../platform/cipher';
import { after } from '../platform/clock';
import { rowsBy } from '../platform/database/look-up';
import { KEPT_AFTER_LEAVING_MS, type AccountRef } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { hasHash } from '../platform/stored-hash';
import { userById } from './accounts';
import { sanctions } from './tables';

/** The kinds of sanction on the row of `users` that a query has in hand. */
export const sanctionKinds = sql<
  SanctionKind[]
>`array(select sanctions.kind from sanctions where sanctions.user_id = users.id)`;

const rowsOfUser = rowsBy(sanctions, 'userId', sanctions.kind);

export async function sanctionsOf(s: Platform, userId: string): Promise<Sanction[]> {
  const rows = await rowsOfUser(s, userId);
  return rows.map(({ kind, reason, imposedAt }) => ({
    kind,
    reason: s.cipher.open(reason),
    imposedAt: imposedAt.toISOString(),
  }));
}

function sealReason(s: Platform, typed: string): Sealed<string> {
  return s.cipher.seal(withoutContactDetails(typed, 'call_centre'));
}

/** A sanction that is already in force keeps its first reason. */
export async function imposeSanction(
  tx: Platform,
  userId: string,
  kind: SanctionKind,
  typedReason: string,
): Promise<void> {
  const reason = sealReason(tx, typedReason);
  await tx.db.insert(sanctions).values({ userId, kind, reason, imposedAt: tx.clock.now() }).onConflictDoNothing();
}

/** For someone who deleted their account at `leftAt`. It comes into force if their number signs up again. */
export async function imposeSanctionOnNumber(
  tx: Platform,
  { phoneHash, leftAt }: { phoneHash: string; leftAt: Date },
  kind: SanctionKind,
  typedReason: string,
): Promise<void> {
  const reason = sealReason(tx, typedReason);
  await tx.db
    .insert(sanctions)
    .values({ phoneHash, accountDeletedAt: leftAt, kind, reason, imposedAt: tx.clock.now() });
}

export async function liftSanction(tx: Platform, userId: string, kind: SanctionKind): Promise<void> {
  await tx.db.delete(sanctions).where(and(eq(sanctions.userId, userId), eq(sanctions.kind, kind)));
}

export async function keepSanctionsUnderNumber(tx: Platform, { userId, phoneHash }: AccountRef): Promise<void> {
  const { lastSeenAt } = await userById(tx, userId);
  await tx.db.update(sanctions).set({ phoneHash, accountDeletedAt: lastSeenAt }).where(eq(sanctions.userId, userId));
}

export async function restoreSanctions(tx: Platform, { userId, phoneHash }: AccountRef): Promise<void> {
  const kept = await tx.db
    .delete(sanctions)
    .where(hasHash(tx, sanctions.phoneHash, phoneHash))
    .returning();
  const restored = kept.map(({ kind, reason, imposedAt }) => ({ userId, kind, reason, imposedAt }));
  if (restored.length > 0) await tx.db.insert(sanctions).values(restored).onConflictDoNothing();
}

export async function forgetOldSanctions(s: Platform): Promise<void> {
  await s.db.delete(sanctions).where(lte(sanctions.accountDeletedAt, after(s.clock.now(), -KEPT_AFTER_LEAVING_MS)));
}
