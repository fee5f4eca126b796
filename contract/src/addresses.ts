import { z } from 'zod';
import { byId, id, lat, listOf, lng, note, nothing, text } from './common';
import { plainDigits } from './digits';
import { signedIn, type RouteTable } from './route';

/** The courier must be able to read it, whatever keyboard it came from. */
const doorNumber = (maxLength: number): z.ZodDefault<z.ZodString> =>
  text(maxLength).overwrite(plainDigits).max(maxLength).default('');

/** Where a courier goes. `note` holds the directions. */
export const doorInput = z.object({
  text: text(200).min(1),
  lat,
  lng,
  placeId: text(100).default(''),
  note: note.default(''),
  building: doorNumber(40),
  floor: doorNumber(20),
  flat: doorNumber(20),
});
export type DoorInput = z.input<typeof doorInput>;

/** What the customer types about a door. The pin gives the rest. */
export const doorDetails = doorInput.pick({ building: true, floor: true, flat: true, note: true });
export type DoorDetails = z.infer<typeof doorDetails>;

export const door = z.object({
  text: z.string(),
  lat,
  lng,
  note: z.string(),
  building: z.string(),
  floor: z.string(),
  flat: z.string(),
});
export type Door = z.infer<typeof door>;

export const addressInput = doorInput.extend({ label: text(40).min(1) });
export const address = door.extend({ id, label: z.string(), placeId: z.string() });
export type Address = z.infer<typeof address>;

export const addressRoutes = {
  'GET /addresses': { summary: 'My saved addresses', roles: signedIn, response: listOf(address) },
  'POST /addresses': {
    summary: 'Save an address',
    roles: signedIn,
    body: addressInput,
    response: address,
    creates: true,
  },
  'PUT /addresses/:id': {
    summary: 'Replace an address. Orders keep their own copy.',
    roles: signedIn,
    params: byId,
    body: addressInput,
    response: address,
  },
  'DELETE /addresses/:id': { summary: 'Delete an address', roles: signedIn, params: byId, response: nothing },
} as const satisfies RouteTable;

export const addressProblems = { too_many_addresses: 409, door_needed: 422 } as const;
