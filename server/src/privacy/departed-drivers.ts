import type { Departure } from '@moto/contract/privacy';
import { and, eq } from 'drizzle-orm';
import { userById } from '../accounts/accounts';
import { imposeSanctionOnNumber } from '../accounts/sanctions';
import { recordChange } from '../desk/record';
import { suspend } from '../desk/suspension';
import type { DispatchServices } from '../dispatch/services';
import { driverOf } from '../feedback/departed';
import type { Job } from '../jobs/tables';
import { advisoryLock } from '../platform/database/advisory-lock';
import { publish } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { orNotFound } from '../platform/problem';
import { hasHash } from '../platform/stored-hash';
import { sealedAt } from './seals';
import { standings } from './tables';

async function isSuspended(s: Platform, job: Job): Promise<boolean | null> {
  if (job.driverId) return null;
  const { driverId, driverPhoneHash } = await driverOf(s, job);
  if (driverId) return (await userById(s, driverId)).suspended;
  if (!driverPhoneHash) return null;
  const suspension = and(hasHash(s, standings.phoneHash, driverPhoneHash), eq(standings.suspended, true));
  return (await s.db.$count(standings, suspension)) > 0;
}

export async function departureOf(s: Platform, job: Job): Promise<Departure> {
  return { sealed: (await sealedAt(s, job.id)) !== null, suspended: await isSuspended(s, job) };
}

/** A driver who leaves before the complaint is read would otherwise come back with a clean record. */
export function suspendDeparted(s: DispatchServices, agentId: string, job: Job, reason: string): Promise<void> {
  return transact(s, async (tx) => {
    const leftAt = orNotFound(await sealedAt(tx, job.id));
    // Signing up takes the same lock, so the suspension finds either the number or its new account.
    const { driverPhoneHash } = await driverOf(tx, job);
    if (driverPhoneHash) await advisoryLock(tx, tx.cipher.unmask(driverPhoneHash));
    if (orNotFound(await isSuspended(tx, job))) return;

    const { driverId } = await driverOf(tx, job);
    if (driverId) {
      await suspend(tx, driverId, agentId, reason);
      publish(tx, driverId, 'driver.changed', {});
    } else {
      const number = { phoneHash: orNotFound(driverPhoneHash), leftAt };
      await tx.db.insert(standings).values({ ...number, suspended: true, cashBarred: false, unpaidCaseIds: [] });
      await imposeSanctionOnNumber(tx, number, 'driving', reason);
    }
    await recordChange(tx, agentId, 'job.suspend_departed', job.id);
  });
}
