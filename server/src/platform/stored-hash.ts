import { inArray, type Column, type SQL } from 'drizzle-orm';
import type { Platform } from './platform';

/** Use it in place of `eq` for a phone number's hash, which is stored in two forms while the key is being rotated. */
export function hasHash(s: Platform, column: Column, hash: string): SQL {
  return inArray(column, s.cipher.masksOf(hash));
}
