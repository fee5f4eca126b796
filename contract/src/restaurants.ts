import { z } from 'zod';
import { foodArt, picture } from './art';
import { byId, id, instant, kurus, lat, listOf, lng, nothing, paging, text } from './common';
import { queryPoint } from './geo';
import { weeklyHours } from './hours';
import { limits } from './limits';
import { signedIn, type RouteTable } from './route';

/** A category's id. Managers keep the list, which `GET /categories` gives. */
export const category = z.string().regex(/^[\w-]{1,40}$/);
export type Category = z.infer<typeof category>;

const categoryName = text(30).min(1);
export const categoryDetails = z.object({
  id: category,
  names: z.object({ tr: categoryName, en: categoryName }),
  art: foodArt,
});
export type CategoryDetails = z.infer<typeof categoryDetails>;

export const allergen = z.enum([
  'gluten',
  'milk',
  'egg',
  'nuts',
  'peanut',
  'sesame',
  'soy',
  'fish',
  'crustaceans',
  'molluscs',
  'mustard',
  'celery',
  'lupin',
  'sulphites',
]);
export type Allergen = z.infer<typeof allergen>;

export const MAX_RADIUS_KM = 20;

export const optionGroup = z.object({
  id,
  name: z.string(),
  min: z.int(),
  max: z.int(),
  options: z.array(z.object({ id, name: z.string(), priceKurus: kurus })),
});
export type OptionGroup = z.infer<typeof optionGroup>;

export const menuItem = picture.extend({
  id,
  section: z.string(),
  name: z.string(),
  description: z.string(),
  priceKurus: kurus,
  available: z.boolean(),
  allergens: z.array(allergen),
  optionGroups: z.array(optionGroup),
});
export type MenuItem = z.infer<typeof menuItem>;

export const restaurant = picture.extend({
  id,
  name: z.string(),
  category,
  /** Street and neighbourhood. */
  area: z.string(),
  lat,
  lng,
  radiusKm: z.number(),
  open: z.boolean(),
  /** While closed: when it opens next, or null if that is not known. */
  opensAt: instant.nullable(),
  /** While open: when its hours end, unless they never do. */
  closesAt: instant.optional(),
  /** Set when the request gave a position. */
  distanceM: z.int().nullable(),
  etaMinutes: z.object({ from: z.int(), to: z.int() }).nullable(),
  favourite: z.boolean(),
  /** Its food's average, which is published in batches. Absent until the first. */
  ratingAvg: z.number().optional(),
  /** Illustrations from its menu, to set around `art` on the cover. */
  coverArt: z.array(foodArt),
});
export type Restaurant = z.infer<typeof restaurant>;

const dishMatch = menuItem.omit({ section: true, description: true, available: true, optionGroups: true });
export type DishMatch = z.infer<typeof dishMatch>;

/** `matches` holds a few dishes that the search text matched, and `matchedDishes` their names. */
export const listedRestaurant = restaurant.extend({
  matchedDishes: z.array(z.string()),
  matches: z.array(dishMatch).optional(),
});
export type ListedRestaurant = z.infer<typeof listedRestaurant>;

/** The most ordered dishes have a `popularRank`, from 1. */
export const restaurantPage = restaurant.extend({
  menu: z.array(menuItem.extend({ popularRank: z.int().optional() })),
  /** It changes whenever `menu` does. */
  menuTag: z.string().optional(),
});
export type RestaurantPage = z.infer<typeof restaurantPage>;

export const restaurantSort = z.enum(['nearest', 'fastest', 'rating', 'name']);

export const restaurantRoutes = {
  'GET /categories': { summary: 'The categories of restaurants', roles: signedIn, response: listOf(categoryDetails) },
  'GET /restaurants': {
    summary:
      'Open restaurants that deliver to a point. `q` searches names, categories and menus, and adds closed restaurants of that name at the end.',
    roles: signedIn,
    query: paging.extend(queryPoint.shape).extend({
      q: text(limits.searchLength).optional(),
      category: category.optional(),
      sort: restaurantSort.default('nearest'),
      favourites: z.stringbool().optional(),
      /** In place of the open ones, those that are closed now and take orders for later. */
      later: z.stringbool().optional(),
    }),
    response: listOf(listedRestaurant),
  },
  'GET /restaurants/:id': {
    summary: 'A restaurant, open or not, with its menu in order. The menu comes empty if `knownMenu` is its `menuTag`.',
    roles: signedIn,
    params: byId,
    query: queryPoint.partial().extend({ knownMenu: z.string().max(64).optional() }),
    response: restaurantPage,
  },
  'GET /restaurants/:id/about': {
    summary: "A restaurant's weekly hours, legal name and address. What the operator has not entered is empty.",
    roles: signedIn,
    params: byId,
    response: z.object({ hours: weeklyHours, legalName: z.string(), address: z.string() }),
  },
  'GET /menu-photos/:id': {
    summary: 'The photo of a dish or a restaurant, as a `photoUrl` names it',
    roles: 'public',
    params: byId,
    response: 'image/webp',
  },
  'PUT /favourites/:id': { summary: 'Mark a favourite restaurant', roles: signedIn, params: byId, response: nothing },
  'DELETE /favourites/:id': { summary: 'Unmark a favourite', roles: signedIn, params: byId, response: nothing },
} as const satisfies RouteTable;
