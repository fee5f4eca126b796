import { eq } from 'drizzle-orm';
import { eraseNumber } from '../accounts/phones/directory';
import type { PersonalData } from '../platform/personal-data';
import { isFavouriteOf } from './favourites';
import { menuRows } from './menu';
import { favourites, menuItems, repricings, restaurants, searchTrigrams } from './tables';
import { ownDishView, ownRestaurantView } from './views';

export const restaurantsData: PersonalData = {
  tables: [
    {
      table: restaurants,
      exported: 'restaurant',
      erased: { never: 'It stays for its customers’ receipts, and counts as closed. Its phone line goes.' },
      aged: 'kept',
    },
    { table: favourites, exported: 'favouriteRestaurants', erased: 'cascade', aged: 'kept' },
    { table: menuItems, personal: false },
    { table: searchTrigrams, personal: false },
    { table: repricings, personal: false },
  ],
  async export(s, userId) {
    const liked = await s.db.select({ name: restaurants.name }).from(restaurants).where(isFavouriteOf(userId));
    const favouriteRestaurants = liked.map(({ name }) => name);
    const [own] = await s.db.select().from(restaurants).where(eq(restaurants.partnerId, userId));
    if (!own) return { favouriteRestaurants, restaurant: null };
    const now = s.clock.now();
    const menu = (await menuRows(s, own.id)).map((dish) => ownDishView(dish, now));
    return { favouriteRestaurants, restaurant: { ...ownRestaurantView(own, now), menu, orders: [] } };
  },
  async erase(tx, { userId }) {
    const owned = await tx.db.select({ id: restaurants.id }).from(restaurants).where(eq(restaurants.partnerId, userId));
    for (const { id } of owned) await eraseNumber(tx, id);
  },
};
