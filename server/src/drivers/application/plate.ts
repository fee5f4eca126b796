import { plainDigits } from '@moto/contract/digits';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { advisoryLock } from '../../platform/database/advisory-lock';
import type { Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { drivers } from '../tables';

/** A province from 01 to 81, up to three letters, then a number. */
const turkishPlate = /^(?:TR)?(0[1-9]|[1-7]\d|8[01])([A-Z]{1,3})(\d{2,5})$/;

/** "34mti218" and "34-MTİ-218" both give "34 MTI 218". */
export function parsePlate(typed: string): string {
  const bare = plainDigits(typed)
    .toUpperCase()
    .replaceAll('İ', 'I')
    .replace(/[\s\p{P}]/gu, '');
  return orNotFound(turkishPlate.exec(bare), 'plate_invalid').slice(1).join(' ');
}

/**
 * No two working drivers share a plate. A suspended driver's plate is free, since they may have sold the motorcycle.
 * The lock keeps two agents from approving one plate at once.
 */
export async function requireFreePlate(tx: Platform, driverId: string, plate: string | null): Promise<void> {
  if (!plate) return;
  await advisoryLock(tx, `plate ${plate}`);
  const [holder] = await tx.db
    .select({ id: drivers.userId })
    .from(drivers)
    .innerJoin(users, eq(users.id, drivers.userId))
    .where(
      and(
        eq(drivers.plate, plate),
        eq(drivers.status, 'approved'),
        eq(users.suspended, false),
        ne(drivers.userId, driverId),
      ),
    )
    .limit(1);
  if (holder) throw new Problem('plate_taken');
}
