import type { Actor } from '@moto/contract/jobs';
import type { OrderStatus } from '@moto/contract/orders';
import { eq } from 'drizzle-orm';
import type { JobFields } from '../jobs/changes';
import type { JobServices } from '../jobs/services';
import { transitionOf, type StepRule, type Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { onlyRow } from '../platform/database/database';
import { rowsBy } from '../platform/database/look-up';
import type { Platform } from '../platform/platform';
import { orders, type Order } from './tables';

const inKitchen = ['accepted', 'preparing'] as const;
const beforePickup = ['scheduled', 'placed', ...inKitchen] as const;
const onTheRoad = ['picked_up', 'arriving'] as const;

/** Every way in which an order can change. */
export const orderRules = {
  place: { from: { system: ['scheduled'] }, to: 'placed' },
  accept: { from: { restaurant: ['placed'] }, to: 'accepted' },
  reject: { from: { restaurant: ['placed'], system: ['placed'] }, to: 'rejected', ends: 'abandoned' },
  prepare: { from: { system: ['accepted'] }, to: 'preparing' },
  ready: { from: { restaurant: inKitchen }, to: 'preparing' },
  undo_ready: { from: { restaurant: inKitchen }, recurs: true },
  delay: { from: { restaurant: inKitchen }, recurs: true },
  remove_line: { from: { restaurant: beforePickup }, recurs: true },
  move_pin: { from: { customer: [...beforePickup, 'picked_up'] }, recurs: true },
  edit_door: { from: { customer: [...beforePickup, ...onTheRoad] }, recurs: true },
  assign: { from: { driver: inKitchen } },
  ask_if_left: { from: { system: inKitchen } },
  courier_heard: { from: { system: inKitchen } },
  food_left: { from: { restaurant: inKitchen } },
  courier_absent: { from: { restaurant: inKitchen }, recurs: true },
  unassign: { from: { driver: inKitchen, agent: inKitchen, system: inKitchen } },
  courier_late: { from: { system: inKitchen } },
  pickup: { from: { driver: inKitchen }, to: 'picked_up' },
  arriving: { from: { driver: ['picked_up'] }, to: 'arriving' },
  at_door: { from: { driver: ['arriving'] } },
  unreachable: { from: { driver: ['arriving'] } },
  deliver: { from: { driver: onTheRoad }, to: 'delivered', ends: 'completed' },
  drop_tip: { from: { system: ['delivered'] } },
  door_photo: { from: { driver: ['delivered'] } },
  food_came: { from: { customer: ['delivered'] } },
  food_missing: { from: { customer: ['delivered'] } },
  cancel: {
    from: {
      customer: beforePickup,
      restaurant: beforePickup,
      system: ['scheduled', ...inKitchen],
      agent: [...beforePickup, ...onTheRoad],
    },
    to: 'cancelled',
    ends: 'abandoned',
  },
  complain: { from: { customer: ['delivered'] } },
  acknowledge: { from: { restaurant: ['cancelled'] } },
} as const satisfies Record<string, StepRule<OrderStatus>>;

const selectOrder = rowsBy(orders, 'id');
const transition = transitionOf('order', orderRules);

export async function orderById(s: Platform, id: string): Promise<Order> {
  return onlyRow(await selectOrder(s, id));
}

interface Writes {
  job?: JobFields;
  order?: Partial<Order>;
}

type Decision = Writes | 'unchanged';

/** Takes one step of `orderRules`. `decide` runs under the lock, and says what else the step writes. */
export function stepOrder<Services extends JobServices>(
  s: Services,
  id: string,
  action: keyof typeof orderRules,
  taker: Taker,
  decide?: (now: { tx: Services; job: Job; order: Order; by: Actor }) => Decision | Promise<Decision>,
): Promise<Job> {
  return transition(s, id, action, taker, async (tx, job, by) => {
    if (!decide) return {};
    const order = await orderById(tx, id);
    const writes = await decide({ tx, job, order, by });
    if (writes === 'unchanged') return writes;
    if (writes.order) await tx.db.update(orders).set(writes.order).where(eq(orders.id, id));
    return writes.job ?? {};
  });
}
