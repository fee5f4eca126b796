import { HOUR } from '@moto/contract/policy';
import { eq } from 'drizzle-orm';
import type { AccountRef, PersonalData } from '../platform/personal-data';
import type { Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { meView, userById } from './accounts';
import { forgetOldCodes } from './codes';
import { refuseIfLastManager } from './managers';
import { eraseNumber } from './phones/directory';
import { phoneNumbersDeclaration } from './phones/personal-data';
import { forgetOldSanctions, keepSanctionsUnderNumber, restoreSanctions } from './sanctions';
import { endSessions, forgetExpiredSessions } from './sessions';
import { forgetOldNotices } from './sms-notices';
import { sanctions, sessions, signInCodes, smsNotices, users } from './tables';

/** Locks the account and erases its number. The lock also holds back any new row that names the user. */
export async function beginErasure(tx: Platform, userId: string): Promise<AccountRef> {
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  return { userId, phoneHash: orNotFound(await eraseNumber(tx, userId), 'not_signed_in') };
}

export const accountsData: PersonalData = {
  tables: [
    { table: users, exported: 'account', erased: 'erase', aged: 'kept' },
    phoneNumbersDeclaration,
    {
      table: sanctions,
      exported: { never: 'An agent’s reason could reveal who complained.' },
      erased: 'erase',
      aged: 'expire',
    },
    {
      table: sessions,
      exported: { never: 'It holds only keyed hashes, times and kinds of device.' },
      erased: 'erase',
      aged: 'expire',
    },
    {
      table: signInCodes,
      exported: { never: 'It holds only keyed hashes.' },
      erased: { never: 'The limits on sending count its rows for a day.' },
      aged: 'expire',
    },
    { table: smsNotices, personal: false },
  ],
  async export(s, userId) {
    const user = await userById(s, userId);
    return { account: { ...meView(s, user), createdAt: user.createdAt.toISOString() } };
  },
  assertErasable: refuseIfLastManager,
  restore: restoreSanctions,
  async erase(tx, account) {
    const { userId } = account;
    await keepSanctionsUnderNumber(tx, account);
    await endSessions(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));
  },
  expire: {
    everyMs: HOUR,
    async run(s) {
      await forgetOldCodes(s);
      await forgetOldNotices(s);
      await forgetOldSanctions(s);
      await forgetExpiredSessions(s);
    },
  },
};
