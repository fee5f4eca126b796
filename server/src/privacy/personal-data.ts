import { DAY } from '@moto/contract/policy';
import { lte } from 'drizzle-orm';
import { setSanctions, userById } from '../accounts/accounts';
import { after } from '../platform/clock';
import { KEPT_AFTER_LEAVING_MS, type PersonalData } from '../platform/personal-data';
import { hasHash } from '../platform/stored-hash';
import { reassignUnpaidCases, unpaidCaseIds } from '../support/personal-data';
import { showingsOf } from './legal/texts';
import { looksAt } from './looks';
import { sealIdentity } from './seals';
import { driverSeals, legalShowings, legalTexts, sealedJobs, standings } from './tables';

export const privacyData: PersonalData = {
  tables: [
    {
      table: standings,
      exported: { never: 'It exists only while its number has no account.' },
      erased: { never: 'It exists so that signing up again sheds no sanction.' },
      aged: 'expire',
    },
    {
      table: driverSeals,
      exported: { never: 'It exists only once the account has gone.' },
      erased: { never: 'It exists so that a driver can be named after leaving.' },
      aged: 'expire',
    },
    { table: sealedJobs, personal: false },
    { table: legalTexts, personal: false },
    { table: legalShowings, exported: 'legalTextsShown', erased: 'cascade', aged: 'kept' },
  ],
  export: async (s, userId) => ({ looks: await looksAt(s, userId), legalTextsShown: await showingsOf(s, userId) }),
  /** A customer in good standing leaves nothing behind. */
  async erase(tx, { userId, phoneHash }) {
    const user = await userById(tx, userId);
    // An account that is erased for being idle has served its time, and its number may be someone else's by now.
    if (after(user.lastSeenAt, KEPT_AFTER_LEAVING_MS) <= tx.clock.now()) return;
    await sealIdentity(tx, user);
    const { suspended, cashBarred, lastSeenAt } = user;
    const caseIds = await unpaidCaseIds(tx, userId);
    if (!suspended && !cashBarred && caseIds.length === 0) return;
    await tx.db
      .insert(standings)
      .values({ phoneHash, suspended, cashBarred, unpaidCaseIds: caseIds, leftAt: lastSeenAt });
  },
  async restore(tx, { userId, phoneHash }) {
    const kept = await tx.db
      .delete(standings)
      .where(hasHash(tx, standings.phoneHash, phoneHash))
      .returning();
    if (kept.length === 0) return;
    const all = [await userById(tx, userId), ...kept];
    await setSanctions(tx, userId, {
      suspended: all.some((each) => each.suspended),
      cashBarred: all.some((each) => each.cashBarred),
    });
    const caseIds = kept.flatMap((each) => each.unpaidCaseIds);
    await reassignUnpaidCases(tx, caseIds, userId);
  },
  expire: {
    everyMs: DAY,
    async run(s) {
      const longAgo = after(s.clock.now(), -KEPT_AFTER_LEAVING_MS);
      await s.db.delete(standings).where(lte(standings.leftAt, longAgo));
      await s.db.delete(driverSeals).where(lte(driverSeals.leftAt, longAgo));
    },
  },
};
