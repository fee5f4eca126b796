import type { Me } from '@moto/contract/accounts';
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
import { lockNumber, ownerOfNumber, phoneHash, retireNumber, storeNumber } from './phones/directory';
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

/** The account gives up its number, and an agent can restore it. */
export async function retire(tx: Platform, userId: string): Promise<void> {
  await refuseIfLastManager(tx, userId);
  await tx.db.update(users).set({ hasSignedIn: false }).where(eq(users.id, userId));
  await retireNumber(tx, userId);
  await endSessions(tx, userId);
}

/** The account that holds a locked number. Carriers recycle numbers, so one that has long been idle loses it here. */
export async function holderOf(tx: Platform, number: string): Promise<User | undefined> {
  const ownerId = await ownerOfNumber(tx, number, 'account');
  if (!ownerId) return undefined;
  const owner = await userById(tx, ownerId);
  if (tx.clock.now() < after(owner.lastSeenAt, policy.accounts.recycledAfterMs)) return owner;
  await retire(tx, ownerId);
  return undefined;
}

/** The account of an E.164 number, made if there is none. */
export async function accountFor(s: AccountServices, number: string): Promise<User> {
  return transact(s, async (tx) => {
    await lockNumber(tx, number);
    const now = tx.clock.now();
    const holder = await holderOf(tx, number);
    if (holder) return holder;
    const user = onlyRow(await tx.db.insert(users).values({ createdAt: now, lastSeenAt: now }).returning());
    await storeNumber(tx, user.id, number, 'account');
    await tx.onAccountCreated(tx, user.id, phoneHash(tx, number));
    return user;
  });
}

/** Gives a number back to the account it had before it sat idle. Returns that account's id. */
export async function restoreAccount(s: Platform, number: string): Promise<string> {
  return transact(s, async (tx) => {
    await lockNumber(tx, number);
    const formerId = orNotFound(await ownerOfNumber(tx, number, 'retired'));
    const currentId = await ownerOfNumber(tx, number, 'account');
    if (currentId) await retire(tx, currentId);
    await storeNumber(tx, formerId, number, 'account');
    await tx.db.update(users).set({ lastSeenAt: tx.clock.now() }).where(eq(users.id, formerId));
    return formerId;
  });
}

export async function storeName(s: Platform, userId: string, firstName: string): Promise<User> {
  if (hasContactDetails(firstName)) throw new Problem('name_has_contact_details');
  const sealedName = s.cipher.seal(firstName);
  return onlyRow(await s.db.update(users).set({ sealedName }).where(eq(users.id, userId)).returning());
}

export function rename(s: Platform, userId: string, firstName: string): Promise<User> {
  return transact(s, async (tx) => {
    const user = await lockUser(tx, userId);
    // Customers know a driver by the name that was checked against their documents.
    if (user.role === 'driver' && (tx.cipher.openOrNull(user.sealedName) ?? firstName) !== firstName)
      throw new Problem('name_locked');
    return storeName(tx, userId, firstName);
  });
}

export function meView(s: Platform, { id, role, manager, sealedName, numberMovesAt }: User): Me {
  return { id, role, manager, firstName: s.cipher.openOrNull(sealedName), numberMovesAt: numberMovesAt?.toISOString() };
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
