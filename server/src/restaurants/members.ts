import type { MemberRole } from '@moto/contract/members';
import { eq, sql, type SQL } from 'drizzle-orm';
import { grantRole } from '../accounts/accounts';
import { lookUp, rowsBy } from '../platform/database/look-up';
import type { Caller } from '../platform/http/caller';
import { transact, type Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { members, restaurants, type MemberRow, type RestaurantRow } from './tables';

export interface MembershipRow {
  member: MemberRow;
  restaurant: RestaurantRow;
}

export interface MemberRequest {
  caller: Caller;
  query: { restaurantId?: string | undefined };
}

/** A user's restaurants, in the order that they joined them. */
export const membershipsOf = lookUp<MembershipRow>(
  members.userId,
  (db, isUser) =>
    db
      .select({ member: members, restaurant: restaurants })
      .from(members)
      .innerJoin(restaurants, eq(restaurants.id, members.restaurantId))
      .where(isUser)
      .orderBy(members.seq),
  ({ member }) => member.userId,
);

/** A restaurant's members, in the order that they joined. */
export const membersOf = rowsBy(members, 'restaurantId', members.seq);

/** The ids of a user's restaurants, as an array in a query. */
export function restaurantIdsOf(userId: string): SQL {
  return sql`array(select restaurant_id from ${members} where user_id = ${userId})`;
}

export async function isMember(s: Platform, restaurantId: string, userId: string): Promise<boolean> {
  return (await membersOf(s, restaurantId)).some((member) => member.userId === userId);
}

/** The user whom calls and the call centre's messages reach: the first owner, or failing that the first member. */
export async function contactUserOf(s: Platform, restaurantId: string): Promise<string | null> {
  const all = await membersOf(s, restaurantId);
  return (all.find(({ role }) => role === 'owner') ?? all[0])?.userId ?? null;
}

/** The membership that a `/partner/…` request acts through. An owner may do all that staff may. */
export async function membershipFor(
  s: Platform,
  { caller, query }: MemberRequest,
  needs: MemberRole,
): Promise<MembershipRow> {
  const all = await membershipsOf(s, caller.id);
  if (!query.restaurantId && all.length > 1) throw new Problem('restaurant_needed');
  const chosen = orNotFound(all.find(({ restaurant }) => restaurant.id === (query.restaurantId ?? restaurant.id)));
  if (needs === 'owner' && chosen.member.role !== 'owner') throw new Problem('owners_only');
  return chosen;
}

export async function memberRestaurant(s: Platform, request: MemberRequest, needs: MemberRole): Promise<RestaurantRow> {
  return (await membershipFor(s, request, needs)).restaurant;
}

/** Also makes the account a partner. Someone who is a member already takes the new role. */
export function addMember(
  s: Platform,
  member: Pick<MemberRow, 'restaurantId' | 'userId' | 'role' | 'name'> & { id?: string },
): Promise<void> {
  return transact(s, async (tx) => {
    await grantRole(tx, member.userId, 'partner');
    await tx.db
      .insert(members)
      .values({ ...member, joinedAt: tx.clock.now() })
      .onConflictDoUpdate({ target: [members.restaurantId, members.userId], set: member });
  });
}
