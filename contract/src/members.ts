import { z } from 'zod';
import { id } from './common';

/** Owners may do everything. Staff work the board, mark dishes sold out and pause. */
export const memberRole = z.enum(['owner', 'staff']);
export type MemberRole = z.infer<typeof memberRole>;

/** Every `/partner/…` route takes this in its query. A member of only one restaurant may leave it out. */
export const whichRestaurant = z.object({ restaurantId: id.optional() });
