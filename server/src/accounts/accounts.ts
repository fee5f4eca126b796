import { policy } from '@moto/contract/policy';
import type { Role } from '@moto/contract/route';
import { hasContactDetails } from '@moto/contract/text-filter';
import { and, eq, inArray } from 'drizzle-orm';
import { after } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { recheckSockets, publish } from '../platform/events';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { refuseIfLastManager } from './managers';
import { lockNumber, ownerOfNumber, phoneHash, storeNumber } from './phones/directory';
import type { AccountServices } from './services';
import { endSessions } from './sessions';
import { users, type User } from './tables';

export async function userById(s: Platform, id: string): Promise<User> {
  const [user] = await s.db.select().from(users).where(eq(users.id, id));
  return orNotFound(user);
}

/** Holds the user's row until the transaction ends, for limits that count what they already have. */
export async function lockUser(tx: Platform, id: string): Promise<User> {
  const [user] = await tx.db.select().from(users).where(eq(users.id, id)).for('no key update');
  return orNotFound(user, 'not_signed_in');
}

async function retire(tx: Platform, userId: string, number: string): Promise<void> {
  await refuseIfLastManager(tx, userId);
  await tx.db.update(users).set({ hasSignedIn: false }).where(eq(users.id, userId));
  await storeNumber(tx, userId, number, 'retired');
  await endSessions(tx, userId);
}

/** The account of an E.164 number, made if there is none. Carriers recycle numbers, so a long-idle one starts empty. */
export async function accountFor(s: AccountServices, number: string): Promise<User> {
  return transact(s, async (tx) => {
    await lockNumber(tx, number);
    const now = tx.clock.now();
    const ownerId = await ownerOfNumber(tx, number, 'account');
    if (ownerId) {
      const owner = await userById(tx, ownerId);
      if (now < after(owner.lastSeenAt, policy.accounts.recycledAfterMs)) return owner;
      await retire(tx, ownerId, number);
    }
    const user = onlyRow(await tx.db.insert(users).values({ createdAt: now, lastSeenAt: now }).returning());
    await storeNumber(tx, user.id, number, 'account');
    await tx.onAccountCreated(tx, user.id, phoneHash(tx, number));
    return user;
  });
}

/** Gives a number back to the account it had before it sat idle. Returns that account's id. */
export async function handBackAccount(s: Platform, number: string): Promise<string> {
  return transact(s, async (tx) => {
    await lockNumber(tx, number);
    const formerId = orNotFound(await ownerOfNumber(tx, number, 'retired'));
    const currentId = await ownerOfNumber(tx, number, 'account');
    if (currentId) await retire(tx, currentId, number);
    await storeNumber(tx, formerId, number, 'account');
    await tx.db.update(users).set({ lastSeenAt: tx.clock.now() }).where(eq(users.id, formerId));
    return formerId;
  });
}

export async function rename(s: Platform, userId: string, firstName: string): Promise<User> {
  if (hasContactDetails(firstName)) throw new Problem('name_has_contact_details');
  const [user] = await s.db.update(users).set({ firstName }).where(eq(users.id, userId)).returning();
  return orNotFound(user, 'not_signed_in');
}

export async function setSanctions(
  s: Platform,
  userId: string,
  sanctions: Pick<User, 'suspended' | 'cashBarred'>,
): Promise<void> {
  await s.db.update(users).set(sanctions).where(eq(users.id, userId));
}

/** An account has at most one working role. */
export async function grantRole(s: Platform, userId: string, role: Exclude<Role, 'customer'>): Promise<void> {
  const [granted] = await s.db
    .update(users)
    .set({ role })
    .where(and(eq(users.id, userId), inArray(users.role, ['customer', role])))
    .returning({ id: users.id });
  orNotFound(granted, 'role_taken');
  recheckSockets(s, userId);
  publish(s, userId, 'account.changed', {});
}
