import { accountStorage, readJson } from '@/services/accountStorage';
import { store } from '@/store/store';
import { observable, type Observable } from '@/utils/observable';

interface StoredValue<Value> extends Observable<Value> {
  /** Reads it from the device, once per sign-in. */
  load: () => Promise<void>;
  update: (change: (value: Value) => Value) => Promise<void>;
}

/** A value in the signed-in account's storage, which screens can observe. */
export function storedValue<Value>(key: string, empty: Value): StoredValue<Value> {
  const value = observable(empty);
  const signedInId = (): string | undefined => store.getState().session.user?.id;
  let loaded: { userId: string; reading: Promise<void> } | undefined;

  store.subscribe(() => {
    if (!loaded || loaded.userId === signedInId()) return;
    loaded = undefined;
    value.set(empty);
  });

  async function read(userId: string): Promise<void> {
    const saved = await readJson(accountStorage(userId), key);
    if (saved && userId === signedInId()) value.set(saved as Value);
  }

  async function load(): Promise<void> {
    const userId = signedInId();
    if (userId) await (loaded ??= { userId, reading: read(userId) }).reading;
  }

  async function update(change: (value: Value) => Value): Promise<void> {
    await load();
    if (!loaded) return;
    value.set(change(value.get()));
    await accountStorage(loaded.userId).setItem(key, JSON.stringify(value.get()));
  }

  return { ...value, load, update };
}
