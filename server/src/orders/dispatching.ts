import { policy } from '@moto/contract/policy';
import { assignedTo, unassigned } from '../dispatch/assignment';
import { startSearch } from '../dispatch/search';
import type { Dispatchable, DispatchServices } from '../dispatch/services';
import { openAlert } from '../jobs/alerts';
import { bySystem } from '../jobs/changes';
import { lockJob } from '../jobs/jobs';
import { schedule } from '../platform/due-work';
import { transact } from '../platform/platform';
import { restaurantSummary } from '../restaurants/views';
import { cancelOrder } from './cancellation';
import { dropUnseenTip } from './courier';
import { searchStartsAt } from './kitchen';
import { findOrder, loadOrder } from './queries';
import { orderById, stepOrder } from './steps';
import { orderTasks } from './tasks';
import { courierView } from './views';
import { askIfFoodLeft } from './whereabouts';

export function findCourier(s: DispatchServices, id: string): Promise<void> {
  return transact(s, async (tx) => startSearch(tx, await lockJob(tx, id)));
}

export const orderDispatch: Dispatchable = {
  searchMs: policy.orders.searchGivesUpMs,
  async putsOffSearch(tx, { id }) {
    const { readyAt, foodDueAt } = await orderById(tx, id);
    const startsAt = foodDueAt && !readyAt ? searchStartsAt(foodDueAt) : undefined;
    if (!startsAt || startsAt <= tx.clock.now()) return false;
    await schedule(tx, orderTasks.findCourier, id, startsAt);
    return true;
  },
  offerDetails: async (tx, job) => ({ restaurant: restaurantSummary((await loadOrder(tx, job.id)).restaurant) }),
  assign: (s, { id }, userId) =>
    stepOrder(s, id, 'assign', { by: 'driver', userId }, () => ({
      job: assignedTo(s, userId),
      order: { courierLate: false },
    })),
  unassign: (s, { id }, author) =>
    stepOrder(s, id, 'unassign', author, () => ({ job: unassigned, order: { askedIfLeft: false } })),
  async roundFoundNobody(tx, { id }) {
    const job = await stepOrder(tx, id, 'courier_late', bySystem, ({ order }) =>
      order.courierLate ? 'unchanged' : { order: { courierLate: true } },
    );
    await openAlert(tx, job, 'no_courier');
    return job;
  },
  silenceAtPickupChanged: askIfFoodLeft,
  acceptLessCash: dropUnseenTip,
  async giveUp(tx, { id }) {
    const job = await cancelOrder(tx, id, bySystem);
    await openAlert(tx, job, 'cancelled_no_courier');
    return job;
  },
  async driverView(s, id, driverId) {
    const row = await findOrder(s, id);
    return row?.job.driverId === driverId ? courierView(s, row) : undefined;
  },
};
