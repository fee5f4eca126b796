import { z } from 'zod';
import { typedPhone } from './accounts';
import { byId, id, lat, listOf, lng, nothing, paging, text } from './common';
import { limits } from './limits';
import { invitationInput, team } from './members';
import { oneLine } from './menu-editing';
import { legalDetails, menuImport, ownRestaurant, restaurantSettings, restaurantStatus } from './partner';
import { category, categoryDetails } from './restaurants';
import { asManager, type RouteTable } from './route';
import { percent } from './tariff';

export const restaurantDetails = z.object({
  name: text(80).overwrite(oneLine).min(1),
  category,
  radiusKm: restaurantSettings.shape.radiusKm,
  lat,
  lng,
  ...legalDetails.partial().shape,
});
export type RestaurantDetails = z.infer<typeof restaurantDetails>;

export const restaurantInput = restaurantDetails.extend({
  partnerPhone: typedPhone,
  partnerName: invitationInput.shape.name.optional(),
});
export type RestaurantInput = z.infer<typeof restaurantInput>;

export const restaurantChanges = restaurantDetails
  .extend({
    suspended: z.boolean(),
    closed: z.boolean(),
    /** Why it is suspended or closed, for the next agent. */
    reason: text(limits.noteLength),
    /** Only a manager may set it. With null, the tariff's rate applies. */
    commissionPercent: percent.nullable(),
  })
  .partial()
  .refine((body) => (body.lat === undefined) === (body.lng === undefined), {
    path: ['lng'],
    error: 'Give both lat and lng',
  });
export type RestaurantChanges = z.infer<typeof restaurantChanges>;

export const deskRestaurantSummary = ownRestaurant
  .pick({
    id: true,
    name: true,
    area: true,
    art: true,
    photoUrl: true,
    category: true,
    lat: true,
    lng: true,
    radiusKm: true,
    status: true,
    open: true,
    away: true,
  })
  .extend({ suspended: z.boolean(), closed: z.boolean(), commissionPercent: z.number().nullable() });
export type DeskRestaurantSummary = z.infer<typeof deskRestaurantSummary>;

export const deskRestaurant = deskRestaurantSummary.extend({
  ...legalDetails.shape,
  ...team.shape,
  reason: z.string(),
  dishCount: z.int(),
  runningOrders: z.int(),
});
export type DeskRestaurant = z.infer<typeof deskRestaurant>;

export const restaurantFilter = z.enum(['all', ...restaurantStatus.options]);
export const categoryInput = categoryDetails.omit({ id: true });
export type CategoryInput = z.infer<typeof categoryInput>;

const asAgent = { roles: ['agent'] } as const;
const onRestaurant = { ...asAgent, params: byId, response: deskRestaurant } as const;
const onCategory = { ...asManager, params: z.object({ id: category }) } as const;

export const deskRestaurantRoutes = {
  'GET /desk/restaurants': {
    ...asAgent,
    summary: 'Every restaurant, by name',
    query: paging.extend({ q: text(limits.searchLength).default(''), filter: restaurantFilter.default('all') }),
    response: listOf(deskRestaurantSummary),
  },
  'POST /desk/restaurants': {
    ...asAgent,
    summary: 'Add a restaurant, hidden until its owner switches it on, and invite that number to own it',
    body: restaurantInput,
    response: deskRestaurant,
    creates: true,
  },
  'GET /desk/restaurants/:id': { ...onRestaurant, summary: 'A restaurant with its legal details and members' },
  'PATCH /desk/restaurants/:id': {
    ...onRestaurant,
    summary: 'Rename, move, suspend or close a restaurant, or change its other details',
    body: restaurantChanges,
  },
  'POST /desk/restaurants/:id/invitations': {
    ...onRestaurant,
    summary: 'Invite a member. With `transfers`, they become the owner and every earlier member is removed.',
    body: invitationInput.extend({ transfers: z.boolean().default(false) }),
  },
  'DELETE /desk/restaurants/:id/invitations/:invitationId': {
    ...onRestaurant,
    summary: 'Withdraw an invitation',
    params: byId.extend({ invitationId: id }),
  },
  'DELETE /desk/restaurants/:id/members/:memberId': {
    ...onRestaurant,
    summary: 'Remove a member. With its last owner gone, a restaurant is switched off.',
    params: byId.extend({ memberId: id }),
  },
  'POST /desk/restaurants/:id/menu/import': { ...asAgent, ...menuImport, params: byId },

  'POST /desk/categories': {
    ...asManager,
    summary: 'Add a category',
    body: categoryInput,
    response: categoryDetails,
    creates: true,
  },
  'PUT /desk/categories/:id': {
    ...onCategory,
    summary: "Change a category's names and picture",
    body: categoryInput,
    response: categoryDetails,
  },
  'DELETE /desk/categories/:id': {
    ...onCategory,
    summary: 'Delete a category that no restaurant has',
    response: nothing,
  },
} as const satisfies RouteTable;
