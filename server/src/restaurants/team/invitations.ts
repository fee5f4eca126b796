import { randomUUID } from 'node:crypto';
import { limits } from '@moto/contract/limits';
import { INVITATION_LIFE_MS, type InvitationInput, type ReceivedInvitation } from '@moto/contract/members';
import { hasContactDetails } from '@moto/contract/text-filter';
import { and, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import { refreshDesks } from '../../accounts/agents';
import { hashesOf, ownerOfNumber, phoneHash } from '../../accounts/phones/directory';
import { parseMobile } from '../../accounts/phones/parse';
import type { AccountServices } from '../../accounts/services';
import { after } from '../../platform/clock';
import { publish } from '../../platform/events';
import { transact, type Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { hasHash } from '../../platform/stored-hash';
import { addMember, membershipsOf, membersOf } from '../members';
import { announceChange, lockRestaurant, updateRestaurant } from '../restaurants';
import { invitations, restaurants } from '../tables';
import { restaurantSummary } from '../views';
import { removeMember, teamView, type TeamServices } from './team';

type InvitationRow = typeof invitations.$inferSelect;
type NewInvitation = InvitationInput & Pick<InvitationRow, 'restaurantId' | 'invitedBy' | 'transfers'>;

/**
 * The caller holds the restaurant's lock. Inviting a number again replaces its invitation. The inviter learns nothing
 * about the number: not whether it has an account, nor that account's role.
 */
export async function invite(tx: AccountServices, { phone, ...fields }: NewInvitation): Promise<void> {
  const { number } = parseMobile(phone, tx.countries);
  if (hasContactDetails(fields.name)) throw new Problem('name_has_contact_details');
  // A new id, so that nobody accepts other terms than those that they were shown.
  const row = { ...fields, id: randomUUID(), expiresAt: after(tx.clock.now(), INVITATION_LIFE_MS) };
  const hash = phoneHash(tx, number);
  // While the key is being rotated, an earlier invitation may be under the hash's other form.
  await tx.db
    .update(invitations)
    .set({ phoneHash: hash })
    .where(and(eq(invitations.restaurantId, fields.restaurantId), hasHash(tx, invitations.phoneHash, hash)));
  await tx.db
    .insert(invitations)
    .values({ ...row, phoneHash: hash })
    .onConflictDoUpdate({
      target: [invitations.restaurantId, invitations.phoneHash],
      set: row,
      // An owner cannot undo an agent's transfer by inviting the same number.
      setWhere: fields.invitedBy ? isNotNull(invitations.invitedBy) : undefined,
    });
  const team = await teamView(tx, fields.restaurantId);
  if (fields.invitedBy && team.members.length + team.invitations.length > limits.membersPerRestaurant)
    throw new Problem('team_full');

  const inviteeId = await ownerOfNumber(tx, number, 'account');
  if (inviteeId) publish(tx, inviteeId, 'invitations.changed', {});
}

async function openTo(s: Platform, userId: string): Promise<SQL | undefined> {
  const hash = orNotFound((await hashesOf(s, [userId])).get(userId), 'not_signed_in');
  return and(hasHash(s, invitations.phoneHash, hash), gt(invitations.expiresAt, s.clock.now()));
}

export async function invitationsFor(s: Platform, userId: string): Promise<ReceivedInvitation[]> {
  const rows = await s.db
    .select({ id: invitations.id, role: invitations.role, restaurant: restaurants })
    .from(invitations)
    .innerJoin(restaurants, eq(restaurants.id, invitations.restaurantId))
    .where(await openTo(s, userId))
    .orderBy(invitations.expiresAt);
  return rows.map((row) => ({ ...row, restaurant: restaurantSummary(row.restaurant) }));
}

/** Nothing of the earlier owner's passes to the new one: not their staff, their line or their legal details. */
async function clearForNewOwner(tx: TeamServices, restaurantId: string): Promise<void> {
  for (const member of await membersOf(tx, restaurantId)) await removeMember(tx, member);
  await tx.db.delete(invitations).where(eq(invitations.restaurantId, restaurantId));
  await updateRestaurant(tx, restaurantId, { legalDetails: null });
}

/** Gives the restaurant's id. The member takes the invitation's id, which is how a repeated request is known. */
export function acceptInvitation(s: TeamServices, userId: string, id: string): Promise<string> {
  return transact(s, async (tx) => {
    const theirs = and(eq(invitations.id, id), await openTo(tx, userId));
    const [seen] = await tx.db.select().from(invitations).where(theirs);
    if (seen) await lockRestaurant(tx, seen.restaurantId);
    const [invitation] = await tx.db.delete(invitations).where(theirs).returning();
    if (!invitation)
      return orNotFound((await membershipsOf(tx, userId)).find(({ member }) => member.id === id)).restaurant.id;

    const { restaurantId, role, name, transfers } = invitation;
    if (transfers) await clearForNewOwner(tx, restaurantId);
    const isOwner = (await membersOf(tx, restaurantId)).some((each) => each.userId === userId && each.role === 'owner');
    if (!isOwner) await addMember(tx, { id, restaurantId, userId, role, name });
    announceChange(tx, restaurantId);
    await refreshDesks(tx);
    return restaurantId;
  });
}

export async function declineInvitation(s: Platform, userId: string, id: string): Promise<void> {
  const [declined] = await s.db
    .delete(invitations)
    .where(and(eq(invitations.id, id), await openTo(s, userId)))
    .returning();
  if (declined) announceChange(s, declined.restaurantId);
}

/** An owner may withdraw only what an owner sent. */
export async function withdrawInvitation(
  tx: Platform,
  restaurantId: string,
  id: string,
  by: 'owner' | 'agent',
): Promise<void> {
  const mayWithdraw = by === 'owner' ? isNotNull(invitations.invitedBy) : undefined;
  const withdrawn = await tx.db
    .delete(invitations)
    .where(and(eq(invitations.restaurantId, restaurantId), eq(invitations.id, id), mayWithdraw))
    .returning();
  orNotFound(withdrawn[0], 'invitation_answered');
}
