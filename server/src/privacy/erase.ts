import { DAY } from '@moto/contract/policy';
import type { DeletionEffects } from '@moto/contract/privacy';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { beginErasure } from '../accounts/personal-data';
import type { AccountServices } from '../accounts/services';
import { users } from '../accounts/tables';
import { findAccount } from '../ledger/accounts';
import { debtsOf } from '../ledger/personal-data';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { membershipsOf } from '../restaurants/members';
import type { RestaurantRow } from '../restaurants/tables';
import { isLastOwner } from '../restaurants/team/team';
import { hasOpenSafetyReport, unpaidCaseIds } from '../support/personal-data';
import { personalData, type PrivacyServices } from './features';
import { hasDriven } from './seals';

export const ERASE_IDLE = 'privacy.erase-idle-account';
const IDLE_ERASED_AFTER_MS = 1096 * DAY;

const features = Object.values(personalData);

export function eraseAccount(s: PrivacyServices, userId: string): Promise<void> {
  return transact(s, async (tx) => {
    // The account is locked first, so no job can begin after the checks.
    const account = await beginErasure(tx, userId);
    for (const feature of features) await feature.assertErasable?.(tx, userId);
    for (const feature of features.toReversed()) await feature.erase?.(tx, account);
  });
}

async function restaurantsOwnedAlone(s: Platform, userId: string): Promise<RestaurantRow[]> {
  const owned = [];
  for (const { member, restaurant } of await membershipsOf(s, userId))
    if (await isLastOwner(s, member)) owned.push(restaurant);
  return owned;
}

export async function deletionEffects(s: Platform, userId: string): Promise<DeletionEffects> {
  const { heldKurus, owedKurus } = await debtsOf(s, userId);
  return {
    cashToSettleKurus: heldKurus,
    forfeitedKurus: owedKurus,
    sealsIdentity: await hasDriven(s, userId),
    keepsSafetyReport: await hasOpenSafetyReport(s, userId),
    restaurantsSwitchedOff: (await restaurantsOwnedAlone(s, userId)).map(({ name }) => name),
  };
}

const isIdle = (s: Platform): SQL => lte(users.lastSeenAt, after(s.clock.now(), -IDLE_ERASED_AFTER_MS));

/** Each account is a task of its own, so that one which cannot go holds up no other. */
export async function scheduleIdleErasures(s: Platform): Promise<void> {
  for (const { id } of await s.db.select({ id: users.id }).from(users).where(isIdle(s)))
    await schedule(s, ERASE_IDLE, id);
}

/** Either way, and also through a restaurant that has nobody else to pay or be paid. */
async function isMoneyOwed(tx: Platform, userId: string): Promise<boolean> {
  for (const { id } of await restaurantsOwnedAlone(tx, userId))
    if ((await findAccount(tx, 'restaurant', id))?.balanceKurus) return true;
  const { heldKurus, owedKurus } = await debtsOf(tx, userId);
  return heldKurus + owedKurus > 0 || (await unpaidCaseIds(tx, userId)).length > 0;
}

export async function eraseIfIdle(s: PrivacyServices, userId: string): Promise<void> {
  try {
    await transact(s, async (tx) => {
      const [idle] = await tx.db
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isIdle(tx)))
        .for('update');
      if (idle && !(await isMoneyOwed(tx, userId))) await eraseAccount(tx, userId);
    });
  } catch (error) {
    // What refuses a deletion refuses this too, and tomorrow's sweep asks again.
    if (!(error instanceof Problem)) throw error;
  }
}

/** Gives a new account the sanctions, debts and blocks that its number left behind. */
export const restoreStanding: AccountServices['onAccountCreated'] = async (tx, userId, phoneHash) => {
  for (const feature of features) await feature.restore?.(tx, { userId, phoneHash });
};
