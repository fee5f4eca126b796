import type { MemberRole } from '@moto/contract/members';
import type { Partner } from './server';
import type { TestUser } from './user';

export async function acceptLatestInvitation(user: Pick<TestUser, 'call'>) {
  const { id } = (await user.call('GET /me/invitations')).items.at(-1)!;
  await user.call('POST /me/invitations/:id/accept', { params: { id } });
  return id;
}

/** The owner invites the user, who accepts. */
export async function join<User extends TestUser>(
  owner: Partner,
  user: User,
  role: MemberRole = 'staff',
  name = 'Aşçı',
) {
  const query = { restaurantId: owner.restaurant.id };
  await owner.call('POST /partner/invitations', { query, body: { phone: user.phone, role, name } });
  return Object.assign(user, { memberId: await acceptLatestInvitation(user) });
}
