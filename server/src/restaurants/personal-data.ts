import { DAY } from '@moto/contract/policy';
import { lte } from 'drizzle-orm';
import { hasAccount } from '../accounts/phones/directory';
import type { PersonalData } from '../platform/personal-data';
import { hasHash } from '../platform/stored-hash';
import { isFavouriteOf } from './favourites';
import { membershipsOf } from './members';
import { menuRows } from './menu';
import { lockRestaurant } from './restaurants';
import {
  categories,
  favourites,
  invitations,
  members,
  menuItems,
  popularDishes,
  repricings,
  restaurants,
  searchTrigrams,
  searchWords,
} from './tables';
import { isLastOwner, switchOffWithoutOwner } from './team/team';
import { legalDetailsOf, membershipView, ownDishView, ownRestaurantView } from './views';

export const restaurantsData: PersonalData = {
  tables: [
    {
      table: restaurants,
      exported: 'restaurant',
      erased: { never: 'It outlives its members. With its last owner gone, it is switched off and its line goes.' },
      aged: 'kept',
    },
    { table: favourites, exported: 'favouriteRestaurants', erased: 'cascade', aged: 'kept' },
    { table: members, exported: 'memberships', erased: 'cascade', aged: 'kept' },
    {
      table: invitations,
      exported: { never: 'The inviter wrote it, and it lasts a week.' },
      erased: 'erase',
      aged: 'expire',
    },
    { table: categories, personal: false },
    { table: searchWords, personal: false },
    { table: menuItems, personal: false },
    { table: searchTrigrams, personal: false },
    { table: popularDishes, personal: false },
    { table: repricings, personal: false },
  ],
  async export(s, userId) {
    const liked = await s.db.select({ name: restaurants.name }).from(restaurants).where(isFavouriteOf(userId));
    const memberships = await membershipsOf(s, userId);
    const now = s.clock.now();
    const [restaurant = null, ...branches] = await Promise.all(
      memberships
        .filter(({ member }) => member.role === 'owner')
        .map(async ({ restaurant: row }) => ({
          ...ownRestaurantView(row, now),
          legal: legalDetailsOf(s, row),
          menu: (await menuRows(s, row.id)).map((dish) => ownDishView(dish, now)),
          orders: [],
        })),
    );
    return {
      favouriteRestaurants: liked.map(({ name }) => name),
      memberships: memberships.map((each) => ({
        ...membershipView(each),
        joinedAt: each.member.joinedAt.toISOString(),
      })),
      restaurant,
      branches,
    };
  },
  async erase(tx, { userId, phoneHash }) {
    // The number may have passed to another account, whose invitations these then are.
    if (!(await hasAccount(tx, phoneHash)))
      await tx.db.delete(invitations).where(hasHash(tx, invitations.phoneHash, phoneHash));
    for (const { member } of await membershipsOf(tx, userId)) {
      await lockRestaurant(tx, member.restaurantId);
      if (await isLastOwner(tx, member)) await switchOffWithoutOwner(tx, member.restaurantId);
    }
  },
  expire: {
    everyMs: DAY,
    async run(s) {
      await s.db.delete(invitations).where(lte(invitations.expiresAt, s.clock.now()));
    },
  },
};
