import { eq } from 'drizzle-orm';
import { setSanctions, userById } from '../accounts/accounts';
import type { PersonalData } from '../platform/personal-data';
import { reassignUnpaidCases, unpaidCaseIds } from '../support/personal-data';
import { standings } from './tables';

export const privacyData: PersonalData = {
  tables: [
    {
      table: standings,
      exported: { never: 'It exists only while its number has no account.' },
      erased: { never: 'It exists so that signing up again sheds no sanction.' },
      aged: 'kept',
    },
  ],
  /** Someone in good standing leaves nothing behind. */
  async erase(tx, { userId, phoneHash }) {
    const { suspended, cashBarred } = await userById(tx, userId);
    const caseIds = await unpaidCaseIds(tx, userId);
    if (!suspended && !cashBarred && caseIds.length === 0) return;
    await tx.db.insert(standings).values({ phoneHash, suspended, cashBarred, unpaidCaseIds: caseIds });
  },
  async restore(tx, { userId, phoneHash }) {
    const kept = await tx.db.delete(standings).where(eq(standings.phoneHash, phoneHash)).returning();
    if (kept.length === 0) return;
    await setSanctions(tx, userId, {
      suspended: kept.some((each) => each.suspended),
      cashBarred: kept.some((each) => each.cashBarred),
    });
    const caseIds = kept.flatMap((each) => each.unpaidCaseIds);
    await reassignUnpaidCases(tx, caseIds, userId);
  },
};
