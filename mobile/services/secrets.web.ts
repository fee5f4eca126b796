import type { TextStorage } from './secrets';

/** Per tab, so that each tab keeps its own sign-in. */
export const secrets: TextStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};
