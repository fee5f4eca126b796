import AsyncStorage from '@react-native-async-storage/async-storage';
import { store } from '@/store/store';
import type { TextStorage } from './secrets';

const prefixOf = (userId: string): string => `account:${userId}:`;

/** One account's part of the device's storage. Sign-out wipes it, and a write that comes late is dropped. */
export function accountStorage(userId: string): TextStorage {
  const prefix = prefixOf(userId);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (store.getState().session.user?.id === userId) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
}

export async function wipeAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(userId))));
}

/** What was stored as JSON, or undefined if it is absent or damaged. */
export async function readJson(storage: TextStorage, key: string): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? '');
  } catch {
    return undefined;
  }
}
