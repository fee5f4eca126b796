import type { Point } from '@moto/contract/common';
import { HOUR, MINUTE, policy } from '@moto/contract/policy';
import { slowdownAt } from '../geo/road-speeds';
import { after } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { Problem } from '../platform/problem';
import { isOpen, opensAt } from '../restaurants/opening';
import type { RestaurantRow } from '../restaurants/tables';
import { etaMinutes } from '../restaurants/views';

const { slotMs, aheadMs } = policy.later;
/** A slot that is offered must still be open when the customer has finished checking out. */
const CHECKOUT_MS = 5 * MINUTE;
/** The wait for couriers now says nothing about a time further ahead than this. */
const RUSH_LASTS_MS = 2 * HOUR;

export interface Slot {
  deliverAt: Date;
  kitchenAt: Date;
}

/** The kitchen gets the order early enough to answer it, and then keep the time that the list would promise. */
async function slotAt(s: Platform, restaurant: RestaurantRow, door: Point, deliverAt: Date): Promise<Slot> {
  const soon = deliverAt < after(s.clock.now(), RUSH_LASTS_MS);
  const kitchen = soon ? restaurant : { ...restaurant, courierWaitMinutes: 0 };
  const { from } = etaMinutes(kitchen, { ...door, slowdown: await slowdownAt(s, deliverAt) }, deliverAt);
  const leadMs = Math.max(from, restaurant.preparationMinutes) * MINUTE + policy.orders.answerWithinMs;
  return { deliverAt, kitchenAt: after(deliverAt, -leadMs) };
}

function isServed(restaurant: RestaurantRow, { deliverAt, kitchenAt }: Slot): boolean {
  return isOpen(restaurant, deliverAt) && isOpen(restaurant, kitchenAt);
}

export async function openSlots(s: Platform, restaurant: RestaurantRow, door: Point): Promise<Slot[]> {
  const now = s.clock.now();
  const slots: Slot[] = [];
  for (let at = Math.ceil(+now / slotMs) * slotMs; at <= +now + aheadMs; at += slotMs) {
    const slot = await slotAt(s, restaurant, door, new Date(at));
    if (slot.kitchenAt >= after(now, CHECKOUT_MS) && isServed(restaurant, slot)) slots.push(slot);
  }
  return slots;
}

export async function requireSlot(s: Platform, restaurant: RestaurantRow, door: Point, deliverAt: Date): Promise<Slot> {
  const now = s.clock.now();
  if (deliverAt <= now) throw new Problem('slot_passed');
  if (deliverAt > after(now, aheadMs)) throw new Problem('slot_too_far');
  if (+deliverAt % slotMs !== 0) throw new Problem('slot_not_a_quarter');
  if (!opensAt(restaurant, now)) throw new Problem('restaurant_closed');
  const slot = await slotAt(s, restaurant, door, deliverAt);
  if (slot.kitchenAt < now) throw new Problem('slot_passed');
  if (!isServed(restaurant, slot)) throw new Problem('slot_outside_hours');
  return slot;
}
