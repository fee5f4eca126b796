import { inArray, sql } from 'drizzle-orm';
import type { PersonalData } from '../platform/personal-data';
import { accountOf } from './accounts';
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
    await tx.db
      .update(ledgerAccounts)
      .set({ ownerId: null, key: sql`${ledgerAccounts.kind} || ':' || ${ledgerAccounts.id}` })
      .where(accountsOfUser(userId));
  },
};
