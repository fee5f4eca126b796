import * as SecureStore from 'expo-secure-store';

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// A driver's position is sent while the phone is locked, and needs the token.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: TextStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/** What one browser tab keeps to itself. A phone is a single tab. */
export const tabSecrets: TextStorage = { ...secrets };

/** Hears another browser tab change a secret. A phone has no other. */
export const onSharedSecret: (key: string, listener: (value: string | null) => void) => void = () => undefined;
