import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// A driver's position is sent while the phone is locked, and needs the token.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const markOf = (key: string): string => `has-secret:${key}`;

/**
 * The iOS keychain outlives the app, and its ordinary storage does not. Each secret leaves a mark there, so a secret
 * beside an empty storage is from an installation that was deleted.
 */
export const secrets: TextStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getAllKeys()).length === 0) await SecureStore.deleteItemAsync(key, options);
    return SecureStore.getItemAsync(key, options);
  },
  async setItem(key, value) {
    await AsyncStorage.setItem(markOf(key), 'yes');
    await SecureStore.setItemAsync(key, value, options);
  },
  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, options);
    await AsyncStorage.removeItem(markOf(key));
  },
};

/** What one browser tab keeps to itself. A phone is a single tab. */
export const tabSecrets: TextStorage = { ...secrets };

/** Hears another browser tab change a secret. A phone has no other. */
export const onSharedSecret: (key: string, listener: (value: string | null) => void) => void = () => undefined;
