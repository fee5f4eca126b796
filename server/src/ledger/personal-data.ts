import { inArray, sql } from 'drizzle-orm';
import { onPersonalSide } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import type { PersonalData } from '../platform/personal-data';
import { accountOf, lockAccountKeys } from './accounts';
import { ledgerAccounts, ledgerDays, ledgerEntries, ledgerPostings } from './tables';

const accountsOfUser = (userId: string): ReturnType<typeof inArray> =>
  inArray(ledgerAccounts.key, [accountOf('driver', userId).key, accountOf('credit', userId).key]);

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
  async erase(tx, { userId }) {
    await tx.db.select({ id: jobs.id }).from(jobs).where(onPersonalSide(userId)).for('no key update');
    await lockAccountKeys(tx);
    await tx.db
      .update(ledgerAccounts)
      .set({ ownerId: null, key: sql`${ledgerAccounts.kind} || ':' || ${ledgerAccounts.id}` })
      .where(accountsOfUser(userId));
  },
};
