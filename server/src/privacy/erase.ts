import { DAY } from '@moto/contract/policy';
import type { DeletionEffects } from '@moto/contract/privacy';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { beginErasure } from '../accounts/personal-data';
import type { AccountServices } from '../accounts/services';
import { users } from '../accounts/tables';
import { debtsOf } from '../ledger/personal-data';
import { after } from '../platform/clock';
import { schedule } from '../platform/due-work';
import { transact, type Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { membershipsOf, membersOf } from '../restaurants/members';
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

export async function deletionEffects(s: Platform, userId: string): Promise<DeletionEffects> {
  const { heldKurus, owedKurus } = await debtsOf(s, userId);
  const restaurantsSwitchedOff = [];
  for (const { restaurant } of await membershipsOf(s, userId)) {
    const owners = (await membersOf(s, restaurant.id)).filter(({ role }) => role === 'owner');
    if (owners.every((owner) => owner.userId === userId)) restaurantsSwitchedOff.push(restaurant.name);
  }
  return {
    cashToSettleKurus: heldKurus,
    forfeitedKurus: owedKurus,
    sealsIdentity: await hasDriven(s, userId),
    keepsSafetyReport: await hasOpenSafetyReport(s, userId),
    restaurantsSwitchedOff,
  };
}

const isIdle = (s: Platform): SQL => lte(users.lastSeenAt, after(s.clock.now(), -IDLE_ERASED_AFTER_MS));

/** Each account is a task of its own, so that one which cannot go holds up no other. */
export async function scheduleIdleErasures(s: Platform): Promise<void> {
  for (const { id } of await s.db.select({ id: users.id }).from(users).where(isIdle(s)))
    await schedule(s, ERASE_IDLE, id);
}

export async function eraseIfIdle(s: PrivacyServices, userId: string): Promise<void> {
  try {
    await transact(s, async (tx) => {
      const [idle] = await tx.db
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isIdle(tx)))
        .for('update');
      if (!idle) return;
      const { heldKurus, owedKurus } = await debtsOf(tx, userId);
      if (heldKurus + owedKurus === 0 && (await unpaidCaseIds(tx, userId)).length === 0) await eraseAccount(tx, userId);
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
