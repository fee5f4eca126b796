import type { MemberRole, Team } from '@moto/contract/members';
import { and, eq, gt } from 'drizzle-orm';
import { lockUser } from '../../accounts/accounts';
import { eraseNumber } from '../../accounts/phones/directory';
import type { AccountServices } from '../../accounts/services';
import { users } from '../../accounts/tables';
import { publish, recheckSockets } from '../../platform/events';
import type { Platform } from '../../platform/platform';
import { orNotFound } from '../../platform/problem';
import { membershipsOf, membersOf } from '../members';
import { announceChange, updateRestaurant } from '../restaurants';
import { invitations, members, type MemberRow } from '../tables';

// Whoever changes a team holds its restaurant's lock, so two owners cannot remove each other at once.

export interface TeamServices extends AccountServices {
  /** Runs in the transaction that removes a member, for the features that this one cannot import. */
  onMemberRemoved: (tx: Platform, member: MemberRow) => Promise<void>;
}

/** `viewer` is the member who asks, or undefined for an agent. Only agents see the invitations that agents made. */
export async function teamView(s: Platform, restaurantId: string, viewer?: MemberRow): Promise<Team> {
  const open = await s.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.restaurantId, restaurantId), gt(invitations.expiresAt, s.clock.now())))
    .orderBy(invitations.expiresAt);
  return {
    members: (await membersOf(s, restaurantId)).map((member) => ({
      ...member,
      isMe: member.id === viewer?.id,
      joinedAt: member.joinedAt.toISOString(),
    })),
    invitations: open
      .filter(({ invitedBy }) => !viewer || invitedBy !== null)
      .map((invitation) => ({ ...invitation, expiresAt: invitation.expiresAt.toISOString() })),
  };
}

export async function memberById(s: Platform, restaurantId: string, id: string): Promise<MemberRow> {
  return orNotFound((await membersOf(s, restaurantId)).find((member) => member.id === id));
}

export async function isLastOwner(s: Platform, { restaurantId, id, role }: MemberRow): Promise<boolean> {
  return (
    role === 'owner' && !(await membersOf(s, restaurantId)).some((other) => other.role === 'owner' && other.id !== id)
  );
}

/** The restaurant stays shut until a new owner switches it on. Its line may be the last owner's own phone, so it goes. */
export async function switchOffWithoutOwner(tx: Platform, restaurantId: string): Promise<void> {
  await eraseNumber(tx, restaurantId);
  await updateRestaurant(tx, restaurantId, { switchedOn: false, hasLine: false });
}

export async function setMemberRole(tx: Platform, member: MemberRow, role: MemberRole): Promise<void> {
  await tx.db.update(members).set({ role }).where(eq(members.id, member.id));
  if (role !== 'owner') await tx.db.delete(invitations).where(eq(invitations.invitedBy, member.id));
  announceChange(tx, member.restaurantId);
}

/** Someone who has no restaurant left is a customer again. */
export async function removeMember(tx: TeamServices, member: MemberRow): Promise<void> {
  const { restaurantId, userId } = member;
  await lockUser(tx, userId);
  if (await isLastOwner(tx, member)) await switchOffWithoutOwner(tx, restaurantId);
  await tx.db.delete(members).where(eq(members.id, member.id));
  if ((await membershipsOf(tx, userId)).length === 0)
    await tx.db.update(users).set({ role: 'customer' }).where(eq(users.id, userId));
  await tx.onMemberRemoved(tx, member);
  recheckSockets(tx, userId);
  publish(tx, userId, 'account.changed', {});
  announceChange(tx, restaurantId);
}
