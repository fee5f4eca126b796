import type { NumberChange } from '@moto/contract/accounts';
import { and, eq } from 'drizzle-orm';
import { holderOf, lockUser } from '../../accounts/accounts';
import { isSpentCode, redeemCodes } from '../../accounts/codes';
import { lockNumber, ownerOfNumber, phoneHash, storeNumber } from '../../accounts/phones/directory';
import { parseMobile } from '../../accounts/phones/parse';
import type { AccountServices } from '../../accounts/services';
import { users } from '../../accounts/tables';
import { endCallSessionsOf } from '../../calls/personal-data';
import { isUnderWay, onPersonalSide } from '../../jobs/jobs';
import { jobs } from '../../jobs/tables';
import { publish } from '../../platform/events';
import { transact, type Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { restoreStanding } from '../erase';

/** A number does not change under a running job, whose other side may need to call it. */
export async function isOnJob(s: Platform, userId: string): Promise<boolean> {
  return (await s.db.$count(jobs, and(onPersonalSide(userId), isUnderWay))) > 0;
}

export async function clearNumberMove(s: Platform, userId: string): Promise<void> {
  await s.db.update(users).set({ numberMovesAt: null, numberMovesFromId: null }).where(eq(users.id, userId));
  publish(s, userId, 'account.changed', {});
}

/** The old phone loses its masked calls, and the account takes on whatever the new number left behind. */
export async function afterNumberChange(tx: Platform, userId: string, newHash: string): Promise<void> {
  await endCallSessionsOf(tx, userId);
  await restoreStanding(tx, userId, newHash);
  await clearNumberMove(tx, userId);
}

/** Both codes are checked before any account is, so a stolen session cannot test guesses at whose a number is. */
export async function changeNumber(s: AccountServices, userId: string, request: NumberChange): Promise<void> {
  const current = parseMobile(request.phone, s.countries);
  const next = parseMobile(request.newPhone, s.countries);
  if (current.number === next.number) throw new Problem('number_unchanged');
  const newClaim = { phone: next, typed: request.newCode, path: 'newCode' };
  // The first answer was lost, and this is the app's retry.
  if ((await isSpentCode(s, newClaim)) && (await ownerOfNumber(s, next.number, 'account')) === userId) return;
  if (await isOnJob(s, userId)) throw new Problem('number_change_waits');
  await redeemCodes(s, { phone: current, typed: request.code, path: 'code' }, newClaim);
  await transact(s, async (tx) => {
    for (const number of [current.number, next.number].sort()) await lockNumber(tx, number);
    await lockUser(tx, userId);
    if ((await ownerOfNumber(tx, current.number, 'account')) !== userId) throw new Problem('number_not_yours');
    if (await holderOf(tx, next.number)) throw new Problem('number_taken');
    await storeNumber(tx, userId, next.number, 'account');
    await afterNumberChange(tx, userId, phoneHash(tx, next.number));
  });
}
