import type { TextStorage } from './secrets';

const over = (storage: Storage): TextStorage => ({
  getItem: (key) => Promise.resolve(storage.getItem(key)),
  setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(storage.removeItem(key)),
});

export const secrets = over(localStorage);
export const tabSecrets = over(sessionStorage);

export function onSharedSecret(key: string, listener: (value: string | null) => void): void {
  addEventListener('storage', (change) => change.key === key && listener(change.newValue));
}
