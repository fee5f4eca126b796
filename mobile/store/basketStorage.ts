import {
  createMigrate,
  createPersistoid,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  type Persistoid,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { accountStorage, readJson } from '@/services/accountStorage';
import { basketRestored, basketSlice, type Basket } from './basket';
import { store } from './store';

/**
 * A new field needs no migration: it gets the empty basket's value. For any other change to `Basket`, raise the
 * version and add a migration under the new number.
 */
const VERSION = 2;
const migrations: MigrationManifest = {};

let writer: Persistoid | undefined;
let saved = store.getState().basket;

/** Resolves once the basket as it is now would survive a restart. It never rejects: a full disk must not stop an order. */
export async function basketSaved(): Promise<void> {
  await writer?.flush();
}

store.subscribe(() => {
  const { basket, session } = store.getState();
  if (basket === saved) return;
  saved = basket;
  if (!session.user) return;
  writer?.update({ ...basket, _persist: { version: VERSION } });
  void basketSaved();
});

/** Releases up to 0.3.0 stored `{version, basket}` under a key of their own. */
async function readEarlierFormat({ storage }: PersistConfig<Basket>): Promise<object | undefined> {
  const stored = (await readJson(storage, 'basket')) as { version: number; basket: Basket } | undefined;
  return stored && { ...stored.basket, _persist: { version: stored.version } };
}

async function readBasket(config: PersistConfig<Basket>): Promise<Basket> {
  const empty = basketSlice.getInitialState();
  const stored = (await getStoredState(config)) ?? (await readEarlierFormat(config));
  const migrated = await createMigrate(migrations)(stored as PersistedState, VERSION);
  return autoMergeLevel2(migrated as unknown as Basket, empty, empty, config);
}

/**
 * Runs before the account's first screen shows. Each account has its own storage, so this uses redux-persist's parts:
 * its `persistStore` reads one storage, once in the life of the store.
 */
export async function restoreBasket(userId: string): Promise<void> {
  const config = { key: 'basket', storage: accountStorage(userId) };
  writer = createPersistoid(config);
  // A damaged basket must not keep its owner from signing in.
  store.dispatch(basketRestored(await readBasket(config).catch(basketSlice.getInitialState)));
}
