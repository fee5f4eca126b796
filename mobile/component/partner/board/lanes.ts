import type { RestaurantOrder } from '@moto/contract/orders';
import { useState } from 'react';
import { awaitsAnswer } from '../queries';

export const lanes = ['new', 'preparing', 'ready'] as const;
export type Lane = (typeof lanes)[number];
export type OrdersByLane = Record<Lane, RestaurantOrder[]>;

/** All that rings is under New. Cancellations lead; otherwise the oldest do, so an arrival moves no button. */
export function ordersByLane(orders: RestaurantOrder[]): OrdersByLane {
  const byLane: OrdersByLane = { new: [], preparing: [], ready: [] };
  for (const order of orders) byLane[awaitsAnswer(order) ? 'new' : order.readyAt ? 'ready' : 'preparing'].push(order);
  byLane.new.sort((a, b) => Number(b.needsAcknowledgement) - Number(a.needsAcknowledgement));
  return byLane;
}

/** A phone shows one lane. It stays while it has orders; when they move on and leave it empty, the view follows. */
export function useShownLane(orders: OrdersByLane): [Lane, (lane: Lane) => void] {
  const counts = lanes.map((lane) => orders[lane].length).join();
  const [shown, setShown] = useState<{ lane: Lane; counts: string }>({ lane: 'new', counts: '' });
  if (shown.counts !== counts) {
    setShown({ counts, lane: [shown.lane, ...lanes].find((lane) => orders[lane].length > 0) ?? 'new' });
  }
  return [shown.lane, (lane) => setShown({ lane, counts })];
}
