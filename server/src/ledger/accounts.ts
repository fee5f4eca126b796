import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { advisoryLock } from '../platform/database/advisory-lock';
import type { Platform } from '../platform/platform';
import { ledgerAccounts, type LedgerAccount } from './tables';

/** Names an account, which its first posting creates. */
export type AccountRef = Pick<LedgerAccount, 'key' | 'kind' | 'ownerId'>;

type OwnedKind = 'restaurant' | 'driver' | 'credit';

/** Money of someone who has deleted their account goes to an account that nobody owns. */
export function accountOf(kind: OwnedKind, ownerId: string | null): AccountRef {
  return { key: `${kind}:${ownerId ?? randomUUID()}`, kind, ownerId };
}

/**
 * Every job posts to the service's own accounts, and a posting locks its account until the commit. So each of them is
 * sixteen rows, which reports add up, and the last digit of the job's or entry's id picks one.
 */
export function serviceAccount(kind: 'operator' | 'provider' | 'till', id: string): AccountRef {
  return { key: `${kind}:${id.slice(-1)}`, kind, ownerId: null };
}

/**
 * Deleting a user changes the keys of their accounts, and a posting under an old key would bring their id back. A job's
 * postings are kept apart from a deletion by the job's lock. Any other entry takes this one before it reads a key.
 */
export function lockAccountKeys(tx: Platform): Promise<void> {
  return advisoryLock(tx, 'ledger account keys');
}

export async function findAccount(s: Platform, kind: OwnedKind, ownerId: string): Promise<LedgerAccount | undefined> {
  const [account] = await s.db
    .select()
    .from(ledgerAccounts)
    .where(eq(ledgerAccounts.key, accountOf(kind, ownerId).key));
  return account;
}

/** The balance as part of a larger query, which then needs no round trip for it. */
export function balanceOf(kind: OwnedKind, ownerId: SQLWrapper): SQL<number> {
  return sql`coalesce((
    select account.balance_kurus from ledger_accounts account where account.key = ${`${kind}:`} || ${ownerId}
  ), 0)`.mapWith(Number);
}
