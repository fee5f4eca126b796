import { inArray, sql } from 'drizzle-orm';
import { onPersonalSide } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import type { PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { accountOf, lockAccountKeys } from './accounts';
import { ledgerAccounts, ledgerDays, ledgerEntries, ledgerPostings } from './tables';

const accountsOfUser = (userId: string): ReturnType<typeof inArray> =>
  inArray(ledgerAccounts.key, [accountOf('driver', userId).key, accountOf('credit', userId).key]);

/** The cash that a user holds for the service, and what the service owes them. */
export async function debtsOf(s: Platform, userId: string): Promise<{ heldKurus: number; owedKurus: number }> {
  const accounts = await s.db
    .select()
    .from(ledgerAccounts)
    .where(accountsOfUser(userId))
    .orderBy(ledgerAccounts.key)
    .for('no key update');
  const total = (sign: number): number =>
    accounts.reduce((sum, each) => sum + Math.max(0, sign * each.balanceKurus), 0);
  return { heldKurus: total(1), owedKurus: total(-1) };
}

/** Only an account names its owner, so erasing that one link leaves the books whole and tied to nobody. */
export const ledgerData: PersonalData = {
  tables: [
    { table: ledgerAccounts, exported: 'balances', erased: 'erase', aged: 'kept' },
    { table: ledgerEntries, personal: false },
    { table: ledgerPostings, personal: false },
    { table: ledgerDays, personal: false },
  ],
  async export(s, userId) {
    const accounts = await s.db
      .select()
      .from(ledgerAccounts)
      .where(accountsOfUser(userId))
      .orderBy(ledgerAccounts.kind);
    return { balances: accounts.map(({ kind, balanceKurus }) => ({ kind, balanceKurus: -balanceKurus })) };
  },
  async assertErasable(tx, userId) {
    if ((await debtsOf(tx, userId)).heldKurus > 0) throw new Problem('cash_not_settled');
  },
  async erase(tx, { userId }) {
    await tx.db.select({ id: jobs.id }).from(jobs).where(onPersonalSide(userId)).for('no key update');
    await lockAccountKeys(tx);
    await tx.db
      .update(ledgerAccounts)
      .set({ ownerId: null, key: sql`${ledgerAccounts.kind} || ':' || ${ledgerAccounts.id}` })
      .where(accountsOfUser(userId));
  },
};
