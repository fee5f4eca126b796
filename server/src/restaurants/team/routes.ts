import type { MemberRole, Team } from '@moto/contract/members';
import type { Host } from '../../platform/host';
import { wholeList } from '../../platform/paging';
import { transact } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { memberRestaurant, membershipFor, type MemberRequest, type MembershipRow } from '../members';
import { lockRestaurant } from '../restaurants';
import type { MemberRow } from '../tables';
import { acceptInvitation, declineInvitation, invitationsFor, invite, withdrawInvitation } from './invitations';
import { isLastOwner, memberById, removeMember, setMemberRole, teamView, type TeamServices } from './team';

/** The caller's membership is read again under the lock, since they may have just lost it. */
async function lockedMembership(tx: TeamServices, request: MemberRequest, needs: MemberRole): Promise<MembershipRow> {
  const { id: restaurantId } = await memberRestaurant(tx, request, needs);
  await lockRestaurant(tx, restaurantId);
  return membershipFor(tx, { caller: request.caller, query: { restaurantId } }, needs);
}

async function refuseLastOwner(tx: TeamServices, member: MemberRow): Promise<void> {
  if (await isLastOwner(tx, member)) throw new Problem('last_owner');
}

export function registerTeams({ api }: Host, s: TeamServices): void {
  function changeTeam(
    request: MemberRequest,
    change: (tx: TeamServices, me: MemberRow) => Promise<void>,
  ): Promise<Team> {
    return transact(s, async (tx) => {
      const { member: me } = await lockedMembership(tx, request, 'owner');
      await change(tx, me);
      return teamView(tx, me.restaurantId, me);
    });
  }

  api.route('GET /partner/members', async (request) => {
    const { member: me } = await membershipFor(s, request, 'owner');
    return teamView(s, me.restaurantId, me);
  });
  api.route('POST /partner/invitations', (request) =>
    changeTeam(request, (tx, me) =>
      invite(tx, { ...request.body, restaurantId: me.restaurantId, invitedBy: me.id, transfers: false }),
    ),
  );
  api.route('DELETE /partner/invitations/:id', (request) =>
    changeTeam(request, (tx, me) => withdrawInvitation(tx, me.restaurantId, request.params.id, 'owner')),
  );
  api.route('PATCH /partner/members/:id', (request) =>
    changeTeam(request, async (tx, me) => {
      const member = await memberById(tx, me.restaurantId, request.params.id);
      if (request.body.role !== 'owner') await refuseLastOwner(tx, member);
      await setMemberRole(tx, member, request.body.role);
    }),
  );
  api.route('DELETE /partner/members/:id', (request) =>
    changeTeam(request, async (tx, me) => {
      const member = await memberById(tx, me.restaurantId, request.params.id);
      await refuseLastOwner(tx, member);
      await removeMember(tx, member);
    }),
  );
  api.route('POST /partner/leave', (request) =>
    transact(s, async (tx) => {
      const { member, restaurant } = await lockedMembership(tx, request, 'staff');
      if (!restaurant.closed) await refuseLastOwner(tx, member);
      await removeMember(tx, member);
      return {};
    }),
  );

  api.route('GET /me/invitations', async ({ caller }) => wholeList(await invitationsFor(s, caller.id)));
  api.route('POST /me/invitations/:id/accept', async ({ caller, params }) => ({
    restaurantId: await acceptInvitation(s, caller.id, params.id),
  }));
  api.route('DELETE /me/invitations/:id', async ({ caller, params }) => {
    await declineInvitation(s, caller.id, params.id);
    return {};
  });
}
