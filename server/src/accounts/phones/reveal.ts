import { and, eq, ne } from 'drizzle-orm';
import type { Platform } from '../../platform/platform';
import { phoneNumbers } from './tables';

/** The one way to read a stored number back. Only the call router may import it. */
export async function revealNumber(s: Platform, ownerId: string): Promise<string | undefined> {
  const [row] = await s.db
    .select({ sealed: phoneNumbers.sealed })
    .from(phoneNumbers)
    .where(and(eq(phoneNumbers.ownerId, ownerId), ne(phoneNumbers.use, 'retired')));
  return row && s.cipher.open(row.sealed);
}
