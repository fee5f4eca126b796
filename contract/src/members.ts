import { z } from 'zod';
import { typedPhone } from './accounts';
import { picture } from './art';
import { byId, id, instant, listOf, nothing, text } from './common';
import { DAY } from './policy';
import { signedIn, type RouteTable } from './route';

/** Owners may do everything. Staff work the board, mark dishes sold out and pause. */
export const memberRole = z.enum(['owner', 'staff']);
export type MemberRole = z.infer<typeof memberRole>;

/** Every `/partner/…` route takes this in its query. A member of only one restaurant may leave it out. */
export const whichRestaurant = z.object({ restaurantId: id.optional() });

export const asMember = { roles: ['partner'], query: whichRestaurant } as const;

export const INVITATION_LIFE_MS = 7 * DAY;

/** `name` is what the team will call them. Nobody is shown the name on their account. */
export const invitationInput = z.object({ phone: typedPhone, name: text(40), role: memberRole });
export type InvitationInput = z.infer<typeof invitationInput>;

const teamEntry = z.object({ id, name: z.string(), role: memberRole });
export const team = z.object({
  members: z.array(teamEntry.extend({ isMe: z.boolean(), joinedAt: instant })),
  invitations: z.array(teamEntry.extend({ transfers: z.boolean(), expiresAt: instant })),
});
export type Team = z.infer<typeof team>;

export const receivedInvitation = z.object({
  id,
  role: memberRole,
  restaurant: picture.extend({ name: z.string(), area: z.string() }),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

const onTeam = { ...asMember, response: team } as const;
const onInvitation = { roles: signedIn, params: byId } as const;

export const memberRoutes = {
  'GET /partner/members': { ...onTeam, summary: "My restaurant's members and open invitations" },
  'POST /partner/invitations': {
    ...onTeam,
    summary: 'Invite a number, or replace its invitation. The answer is the same whether or not it has an account.',
    body: invitationInput,
  },
  'DELETE /partner/invitations/:id': { ...onTeam, summary: 'Withdraw an invitation', params: byId },
  'PATCH /partner/members/:id': {
    ...onTeam,
    summary: "Change a member's role",
    params: byId,
    body: z.object({ role: memberRole }),
  },
  'DELETE /partner/members/:id': { ...onTeam, summary: 'Remove a member. The last owner stays.', params: byId },
  'POST /partner/leave': { ...asMember, summary: 'Stop being a member', response: nothing },

  'GET /me/invitations': {
    roles: signedIn,
    summary: 'The open invitations to my number',
    response: listOf(receivedInvitation),
  },
  'POST /me/invitations/:id/accept': {
    ...onInvitation,
    summary: 'Become a member of that restaurant',
    response: z.object({ restaurantId: id }),
  },
  'DELETE /me/invitations/:id': { ...onInvitation, summary: 'Decline an invitation', response: nothing },
} as const satisfies RouteTable;
