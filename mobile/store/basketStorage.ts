import { accountStorage, readJson } from '@/services/accountStorage';
import { basketRestored, type Basket } from './basket';
import { store } from './store';

const KEY = 'basket';
/** Raise it when `Basket` changes shape: a basket saved by an older app is then dropped. */
const VERSION = 1;

let saved = store.getState().basket;

store.subscribe(() => {
  const { basket, session } = store.getState();
  if (basket === saved) return;
  saved = basket;
  if (session.user) void accountStorage(session.user.id).setItem(KEY, JSON.stringify({ version: VERSION, basket }));
});

/** Runs before the account's first screen shows. */
export async function restoreBasket(userId: string): Promise<void> {
  const stored = (await readJson(accountStorage(userId), KEY)) as { version: number; basket: Basket } | undefined;
  if (stored?.version === VERSION) store.dispatch(basketRestored(stored.basket));
}
