import { accountStorage, readJson } from '@/services/accountStorage';
import { basketRestored, type Basket } from './basket';
import { store } from './store';

const KEY = 'basket';
/** Raise it when `Basket` changes shape: a basket saved by an older app is then dropped. */
const VERSION = 2;

let saved = store.getState().basket;
let writing = Promise.resolve();

store.subscribe(() => {
  const { basket, session } = store.getState();
  if (basket === saved) return;
  saved = basket;
  if (session.user)
    writing = accountStorage(session.user.id).setItem(KEY, JSON.stringify({ version: VERSION, basket }));
});

/** Resolves once the basket as it is now would survive a restart. A full disk must not stop an order. */
export function basketSaved(): Promise<void> {
  return writing.catch(() => undefined);
}

/** Runs before the account's first screen shows. */
export async function restoreBasket(userId: string): Promise<void> {
  const stored = (await readJson(accountStorage(userId), KEY)) as { version: number; basket: Basket } | undefined;
  if (stored?.version === VERSION) store.dispatch(basketRestored(stored.basket));
}
