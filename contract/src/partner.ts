import { z } from 'zod';
import { byId, id, instant, listOf, nothing, text } from './common';
import { plainDigits } from './digits';
import { MINUTES_A_DAY, weeklyHours } from './hours';
import { limits } from './limits';
import { asMember, memberRole, memberRoutes, whichRestaurant } from './members';
import { dishEdit, importReport, menuName, newDish, ownDish, repricing, sectionName } from './menu-editing';
import { MAX_RADIUS_KM, restaurant } from './restaurants';
import type { RouteTable } from './route';

export const MIN_RADIUS_KM = 0.5;

export const restaurantSettings = z.object({
  switchedOn: z.boolean(),
  hours: weeklyHours,
  radiusKm: z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
  /** The usual time, behind the list's ETA and the board's first choice. */
  preparationMinutes: z.int().min(1).max(120),
});
export type RestaurantSettings = z.infer<typeof restaurantSettings>;

/** Customers find only a `listed` restaurant. A `new` one has never been switched on. Agents decide the other two. */
export const restaurantStatus = z.enum(['new', 'listed', 'suspended', 'closed']);
export type RestaurantStatus = z.infer<typeof restaurantStatus>;

/** Each may be blank. A company's tax number has ten digits, and a sole trader's eleven. */
export const legalDetails = z.object({
  legalName: text(200),
  taxNumber: text(30)
    .overwrite((typed) => plainDigits(typed).replace(/[\s.-]/g, ''))
    .regex(/^(?:\d{10,11})?$/),
  address: text(300),
});
export type LegalDetails = z.infer<typeof legalDetails>;

export const ownRestaurant = restaurant.omit({ distanceM: true, etaMinutes: true, favourite: true }).extend({
  ...restaurantSettings.shape,
  radiusKm: z.number(),
  pausedUntil: instant.nullable(),
  /** Two orders in a row went unanswered, so it is paused until the partner returns. */
  away: z.boolean(),
  hasLine: z.boolean(),
  status: restaurantStatus,
  /** Only an owner who fetches the restaurant gets these. */
  legal: legalDetails.optional(),
});
export type OwnRestaurant = z.infer<typeof ownRestaurant>;

export const membership = restaurant
  .pick({ id: true, name: true, area: true, art: true, photoUrl: true })
  .extend({ role: memberRole });
export type Membership = z.infer<typeof membership>;

export const ownMenu = listOf(ownDish).extend({ version: z.int() });
export type OwnMenu = z.infer<typeof ownMenu>;

const onRestaurant = { ...asMember, response: ownRestaurant } as const;
/** A menu can be large, and changes to it wait for each other. */
const onMenu = { ...asMember, heavy: true } as const;
const onDish = { ...onMenu, params: byId, response: ownDish } as const;
const flag = z.stringbool().default(false);

export const menuImport = {
  summary: 'Add and update dishes from XLSX, CSV or pasted cells. With `preview`, nothing is saved.',
  query: z.object({ preview: flag, skipProblems: flag, hideOthers: flag }),
  uploadBytes: limits.menuFileBytes,
  response: importReport,
  heavy: true,
} as const;

export const partnerRoutes = {
  ...memberRoutes,
  'GET /partner/restaurants': {
    roles: ['partner'],
    summary: 'The restaurants that I am a member of',
    response: listOf(membership),
  },
  'GET /partner/restaurant': { ...onRestaurant, summary: 'My restaurant' },
  'PATCH /partner/restaurant': {
    ...onRestaurant,
    summary: 'Change the switch, hours, radius or usual preparation time',
    body: restaurantSettings.partial(),
  },
  'PUT /partner/pause': {
    ...onRestaurant,
    summary: 'Take no new orders for a while',
    body: z.object({ minutes: z.int().min(1).max(MINUTES_A_DAY) }),
  },
  'DELETE /partner/pause': { ...onRestaurant, summary: 'End a pause, also the one after unanswered orders' },
  'PUT /partner/line': {
    ...onRestaurant,
    summary: 'Set the number on which the restaurant takes masked calls. No answer ever holds it.',
    body: z.object({ phone: z.string().max(60) }),
  },
  'DELETE /partner/line': { ...onRestaurant, summary: "Take calls on the partner's own number again" },
  'PUT /partner/photo': { ...onRestaurant, summary: 'Set the cover photo', uploadBytes: limits.photoBytes },
  'DELETE /partner/photo': { ...onRestaurant, summary: 'Remove the cover photo' },

  'GET /partner/menu': { ...onMenu, summary: 'My whole menu, in order', response: ownMenu },
  'POST /partner/menu/items': { ...onMenu, summary: 'Add a dish', body: newDish, response: ownDish, creates: true },
  'PATCH /partner/menu/items/:id': {
    ...onDish,
    summary: 'Change the given fields of a dish. A stale `version` gets 409.',
    body: dishEdit,
  },
  'DELETE /partner/menu/items/:id': { ...onDish, summary: 'Delete a dish. Past orders keep it.', response: nothing },
  'PUT /partner/menu/items/:id/photo': { ...onDish, summary: "Set a dish's photo", uploadBytes: limits.photoBytes },
  'DELETE /partner/menu/items/:id/photo': { ...onDish, summary: "Remove a dish's photo" },
  'PUT /partner/menu/order': {
    ...onMenu,
    summary: 'The named sections, and the named dishes, take each other’s places in the order given',
    body: z.object({ sections: z.array(sectionName).default([]), itemIds: z.array(id).default([]) }),
    response: nothing,
  },
  'POST /partner/menu/rename-section': {
    ...onMenu,
    summary: 'Rename a section, or merge it into the one that has that name',
    body: z.object({ from: sectionName, to: menuName }),
    response: nothing,
  },
  'POST /partner/menu/reprice': {
    ...onMenu,
    summary: 'Change prices by a percentage. A stale `version` gets 409, so that it is never applied twice.',
    body: repricing,
    response: z.object({ changed: z.int() }),
    creates: true,
  },
  'POST /partner/menu/import': { ...asMember, ...menuImport, query: whichRestaurant.extend(menuImport.query.shape) },
  'POST /partner/menu/copy': {
    ...onMenu,
    summary: 'Add and update dishes from another restaurant that I own, with their photos and choices',
    body: z.object({ fromRestaurantId: id }),
    response: z.object({ added: z.int(), updated: z.int() }),
  },
  'GET /partner/menu/export': {
    ...onMenu,
    summary: 'The menu as a file that imports again unchanged',
    query: whichRestaurant.extend({
      format: z.enum(['xlsx', 'csv']).default('xlsx'),
      language: z.enum(['tr', 'en']).default('tr'),
    }),
    response: 'application/octet-stream',
  },
} as const satisfies RouteTable;

export const partnerProblems = {
  restaurant_needed: 400,
  owners_only: 403,
  last_owner: 409,
  team_full: 409,
  invitation_answered: 404,
  orders_under_way: 409,
  category_exists: 409,
  category_in_use: 409,
  category_unknown: 400,
  menu_empty: 409,
  dish_exists: 409,
  menu_changed: 409,
  menu_full: 409,
  menu_options_full: 409,
  menu_file_too_large: 413,
  menu_file_too_many_rows: 413,
  menu_file_unreadable: 422,
  menu_file_old_excel: 422,
  menu_file_no_headings: 422,
  menu_file_two_prices: 422,
  menu_file_empty: 422,
  menu_file_has_problems: 422,
} as const;

export const partnerEvents = {
  /** Its menu or settings changed. Its members hear this, and every socket that has sent `restaurant.watch` for it. */
  'restaurant.changed': byId,
  /** Something in `GET /me/invitations` changed. */
  'invitations.changed': nothing,
} as const;
