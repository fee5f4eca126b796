import type { LedgerLine } from '@moto/contract/ledger';
import { eq, sql, sum } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import { businessDate } from '../platform/local-time';
import type { Platform } from '../platform/platform';
import type { AccountRef } from './accounts';
import { ledgerAccounts, ledgerDays, ledgerEntries, ledgerPostings, type LedgerAccount } from './tables';

export interface Posting {
  account: AccountRef;
  line: LedgerLine;
  amountKurus: number;
  /** It corrects an earlier posting, so statements do not count it as another job or transfer. */
  corrects?: boolean | undefined;
}

type NewEntry = Pick<typeof ledgerEntries.$inferInsert, 'id' | 'jobId' | 'reverses'>;

/** Adds up the postings that share a key. They come back sorted by it, so all entries lock their rows in one order. */
function summedBy(postings: Posting[], keyOf: (posting: Posting) => string): Posting[] {
  const sums = new Map<string, Posting>();
  for (const posting of postings) {
    const earlier = sums.get(keyOf(posting));
    sums.set(keyOf(posting), {
      ...posting,
      amountKurus: posting.amountKurus + (earlier?.amountKurus ?? 0),
      corrects: posting.corrects ?? earlier?.corrects,
    });
  }
  return [...sums].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, posting]) => posting);
}

function addToBalances(tx: Platform, postings: Posting[]): Promise<LedgerAccount[]> {
  const changes = summedBy(postings, ({ account }) => account.key);
  return tx.db
    .insert(ledgerAccounts)
    .values(
      changes.map(({ account: { key, kind, ownerId }, amountKurus }) => ({
        key,
        kind,
        ownerId,
        balanceKurus: amountKurus,
      })),
    )
    .onConflictDoUpdate({
      target: ledgerAccounts.key,
      set: { balanceKurus: sql`${ledgerAccounts.balanceKurus} + excluded.balance_kurus` },
    })
    .returning();
}

/**
 * The one write to the ledger, made in the transaction of the step that causes it. Postings that cancel out are
 * dropped, and with none left there is no entry. Returns the accounts that it touched, with their new balances.
 */
export async function post(tx: Platform, newEntry: NewEntry, given: Posting[]): Promise<LedgerAccount[]> {
  const postings = summedBy(given, ({ account, line }) => `${account.key} ${line}`).filter(
    ({ amountKurus }) => amountKurus !== 0,
  );
  if (postings.length === 0) return [];
  const at = tx.clock.now();
  const day = businessDate(at);
  const entry = onlyRow(
    await tx.db
      .insert(ledgerEntries)
      .values({ ...newEntry, at, day })
      .returning(),
  ).seq;
  const accounts = await addToBalances(tx, postings);
  const rows = postings.map(({ account, line, amountKurus, corrects }) => {
    const accountId = onlyRow(accounts.filter(({ key }) => key === account.key)).id;
    return { entry, accountId, line, day, amountKurus, count: corrects ? 0 : 1 };
  });
  await tx.db.insert(ledgerPostings).values(rows);
  await tx.db
    .insert(ledgerDays)
    .values(rows)
    .onConflictDoUpdate({
      target: [ledgerDays.accountId, ledgerDays.day, ledgerDays.line],
      set: {
        amountKurus: sql`${ledgerDays.amountKurus} + excluded.amount_kurus`,
        count: sql`${ledgerDays.count} + excluded.count`,
      },
    });
  return accounts;
}

/** What one entry, or all of a job's, has posted so far. */
export function postedBy(s: Platform, key: 'id' | 'jobId', value: string): Promise<Posting[]> {
  return s.db
    .select({
      account: ledgerAccounts,
      line: ledgerPostings.line,
      amountKurus: sum(ledgerPostings.amountKurus).mapWith(Number),
    })
    .from(ledgerEntries)
    .innerJoin(ledgerPostings, eq(ledgerPostings.entry, ledgerEntries.seq))
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, ledgerPostings.accountId))
    .where(eq(ledgerEntries[key], value))
    .groupBy(ledgerAccounts.id, ledgerPostings.line);
}

export function reversed(postings: Posting[]): Posting[] {
  return postings.map((posting) => ({ ...posting, amountKurus: -posting.amountKurus, corrects: true }));
}
