import type { RestaurantOrder } from '@moto/contract/orders';
import { useState } from 'react';
import { awaitsAnswer } from '../queries';

export const lanes = ['new', 'preparing', 'ready'] as const;
export type Lane = (typeof lanes)[number];
export type Lanes = readonly [Lane, ...Lane[]];
export type OrdersByLane = Record<Lane, RestaurantOrder[]>;

const dueAt = ({ foodDueAt, createdAt }: RestaurantOrder): number => Date.parse(foodDueAt ?? createdAt);

/**
 * The most pressing order leads each lane: a cancellation, the food due first, the courier at the door. Otherwise the
 * oldest does, so an arrival moves no button. All that rings is under New.
 */
export function ordersByLane(orders: RestaurantOrder[]): OrdersByLane {
  const byLane: OrdersByLane = { new: [], preparing: [], ready: [] };
  for (const order of orders) byLane[awaitsAnswer(order) ? 'new' : order.readyAt ? 'ready' : 'preparing'].push(order);
  byLane.new.sort((a, b) => Number(b.needsAcknowledgement) - Number(a.needsAcknowledgement));
  byLane.preparing.sort((a, b) => dueAt(a) - dueAt(b));
  byLane.ready.sort((a, b) => Number(b.courierMinutes === 0) - Number(a.courierMinutes === 0));
  return byLane;
}

/** The lane on show stays while it has orders; when they move on and leave it empty, the view follows. */
export function useShownLane(orders: OrdersByLane, among: Lanes): [Lane, (lane: Lane) => void] {
  const counts = among.map((lane) => orders[lane].length).join();
  const [shown, setShown] = useState({ lane: among[0], counts: '' });
  if (shown.counts !== counts) {
    setShown({ counts, lane: [shown.lane, ...among].find((lane) => orders[lane].length > 0) ?? among[0] });
  }
  return [shown.lane, (lane) => setShown({ lane, counts })];
}
