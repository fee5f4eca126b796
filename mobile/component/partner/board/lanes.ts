import type { RestaurantOrder } from '@moto/contract/orders';
import { useState } from 'react';
import { awaitsAnswer } from '../queries';

const lanes = ['new', 'preparing', 'ready'] as const;
export type Lane = (typeof lanes)[number];
type OrdersByLane = Record<Lane, RestaurantOrder[]>;

/** An upright tablet has room to keep New in sight, beside the other two lanes. */
const TWO_COLUMNS_FROM = 680;
const THREE_COLUMNS_FROM = 1000;

/** The lanes that share one column at this width. */
export function lanesAsTabs(width: number): readonly Lane[] {
  if (width >= THREE_COLUMNS_FROM) return [];
  return width >= TWO_COLUMNS_FROM ? ['preparing', 'ready'] : lanes;
}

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

/**
 * The tab on show is the lane that was last chosen, or touched while it was a column. When its orders move on and
 * leave it empty, the view follows.
 */
export function useShownLane(orders: OrdersByLane, tabs: readonly Lane[]): [Lane, (lane: Lane) => void] {
  const counts = tabs.map((lane) => orders[lane].length).join();
  const [state, setState] = useState<{ recent: readonly Lane[]; counts: string }>({ recent: lanes, counts: '' });
  const show = (lane: Lane): void => setState({ counts, recent: [...new Set([lane, ...state.recent])] });
  const shown = state.recent.find((lane) => tabs.includes(lane)) ?? 'new';
  if (state.counts !== counts) {
    const emptied = orders[shown].length === 0 && tabs.length > 0;
    if (emptied) show(tabs.find((lane) => orders[lane].length > 0) ?? tabs[0] ?? shown);
    else setState({ ...state, counts });
  }
  return [shown, show];
}
