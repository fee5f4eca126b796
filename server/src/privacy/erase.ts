import { beginErasure } from '../accounts/personal-data';
import type { AccountServices } from '../accounts/services';
import { transact } from '../platform/platform';
import { personalData, type PrivacyServices } from './features';

const features = Object.values(personalData);

export function eraseAccount(s: PrivacyServices, userId: string): Promise<void> {
  return transact(s, async (tx) => {
    // The account is locked first, so no job can begin after the checks.
    const account = await beginErasure(tx, userId);
    for (const feature of features) await feature.assertErasable?.(tx, userId);
    for (const feature of features.toReversed()) await feature.erase?.(tx, account);
  });
}

/** Gives a new account the sanctions, debts and blocks that its number left behind. */
export const restoreStanding: AccountServices['onAccountCreated'] = async (tx, userId, phoneHash) => {
  for (const feature of features) await feature.restore?.(tx, { userId, phoneHash });
};
