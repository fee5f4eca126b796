import type { AccountServices } from '../accounts/services';

export const restoreStanding: AccountServices['onAccountCreated'] = () => Promise.resolve();
