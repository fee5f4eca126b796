import type { Party } from '@moto/contract/jobs';
import type { OrderView } from '@moto/contract/orders';
import { DAY, MINUTE } from '@moto/contract/policy';
import type { Role } from '@moto/contract/route';
import { and } from 'drizzle-orm';
import { isCourierInReach } from '../dispatch/couriers';
import { takeDriverStep } from '../dispatch/late-steps';
import type { BookingServices } from '../dispatch/services';
import { tapOf } from '../dispatch/taps';
import { bySystem } from '../jobs/changes';
import { jobsOf, sideOf, sidesOf } from '../jobs/jobs';
import type { Taker } from '../jobs/steps';
import type { Job } from '../jobs/tables';
import { visitOf } from '../payments/provider';
import type { Host } from '../platform/host';
import type { ApiRequest } from '../platform/http/api';
import { pageOf, wholeList } from '../platform/paging';
import { orNotFound, Problem } from '../platform/problem';
import { memberRestaurant } from '../restaurants/members';
import { restaurantById } from '../restaurants/restaurants';
import { ownTicket } from '../support/tickets';
import { findTicket } from '../support/views';
import { cancelOrder } from './cancellation';
import { placeOrder } from './checkout';
import { complain } from './complaints';
import { arriveAtDoor, deliver, pickUp, reportUnreachable } from './courier';
import { findCourier } from './dispatching';
import { addDoorPhoto, ownDoorPhoto } from './door-photos';
import {
  accept,
  acknowledge,
  delay,
  markReady,
  reject,
  rejectUnanswered,
  removeLine,
  soldOutItemIds,
  undoReady,
} from './kitchen';
import { deliveryOutlook } from './outlook';
import { updateCourierWaits } from './learning';
import { editDoor, movePin } from './pin';
import { publishPopularDishes } from './popularity';
import { findOrder, loadBoard, loadComing, loadOrder, loadOrders, ordersMatching, totalsToday } from './queries';
import { cancelIfHopeless, findHopelessOrders, sendToKitchen } from './scheduled';
import { openSlots } from './slots';
import { stepOrder } from './steps';
import { orderTasks } from './tasks';
import { courierView, customerView, orderViews, restaurantView } from './views';
import { answerIfFoodCame, answerIfFoodLeft } from './whereabouts';

const sideOfRole: Record<Role, Party> = {
  customer: 'customer',
  driver: 'driver',
  partner: 'restaurant',
  agent: 'customer',
};

const courierSteps = [
  ['POST /orders/:id/pickup', pickUp],
  ['POST /orders/:id/arriving', arriveAtDoor],
  ['POST /orders/:id/deliver', deliver],
  ['POST /orders/:id/unreachable', reportUnreachable],
] as const;

type StepRoute = Parameters<Host['api']['route']>[0] & `POST /orders/:id/${string}`;

export function registerOrders({ api, due, health }: Host, s: BookingServices): void {
  /** Someone who holds two sides gets the preferred one, and otherwise the customer's. */
  async function viewFor(userId: string, id: string, preferred?: Party): Promise<OrderView> {
    const row = await loadOrder(s, id);
    const sides = preferred ? await sidesOf(s, row.job, userId) : [await sideOf(s, row.job, userId)];
    return orderViews[orNotFound(sides.find((side) => side === preferred) ?? sides[0])](s, row);
  }

  function step<Key extends StepRoute>(
    key: Key,
    take: (id: string, taker: Taker, request: ApiRequest<Key>) => Promise<Job>,
    answerAs?: Party,
  ): void {
    api.route<StepRoute>(key, async (request) => {
      const { caller, params } = request;
      await take(params.id, { userId: caller.id }, request as ApiRequest<Key>);
      return viewFor(caller.id, params.id, answerAs);
    });
  }

  api.creates('POST /orders', {
    create: ({ caller, body, reply }, id) => placeOrder(s, caller.id, id, body, visitOf(reply)),
    replay: (_request, id) => findOrder(s, id).then((row) => row && customerView(s, row)),
  });
  api.route('GET /orders', async ({ caller, query }) => {
    const side = query.as ?? sideOfRole[caller.role];
    const { id } = side === 'restaurant' ? await memberRestaurant(s, { caller, query }, 'staff') : caller;
    const rows = await loadOrders(
      s,
      and(jobsOf(id, side, query), ordersMatching(query, s.clock.now())),
      query.limit + 1,
    );
    return pageOf(
      rows.map((row) => orderViews[side](s, row)),
      query,
    );
  });
  api.route('GET /orders/:id', ({ caller, params, query }) => viewFor(caller.id, params.id, query.as));
  api.creates('POST /orders/:id/complaint', {
    async create({ caller, params, body }, id) {
      await complain(s, params.id, caller.id, id, body);
      return orNotFound(await findTicket(s, ownTicket(caller.id, id)));
    },
    replay: ({ caller }, id) => findTicket(s, ownTicket(caller.id, id)),
  });
  api.route('GET /orders/:id/courier-view', async ({ caller, params }) => {
    const row = await loadOrder(s, params.id);
    if (row.job.customerId !== caller.id) throw new Problem('not_found');
    return courierView(s, row);
  });
  api.route('PUT /orders/:id/door-photo', async ({ caller, params, file }) => {
    await addDoorPhoto(s, caller.id, params.id, file.bytes);
    return {};
  });
  api.route('GET /orders/:id/door-photo', ({ caller, params }) => ownDoorPhoto(s, caller.id, params.id));
  api.route('GET /partner/board', async (request) => {
    const restaurant = await memberRestaurant(s, request, 'staff');
    const { id } = restaurant;
    const views = (await loadBoard(s, id)).map(async (row) => ({
      ...restaurantView(s, row),
      soldOutItemIds: await soldOutItemIds(s, row),
    }));
    return {
      orders: await Promise.all(views),
      coming: (await loadComing(s, id)).map((row) => restaurantView(s, row)),
      today: await totalsToday(s, id),
      noCourier: !(await isCourierInReach(s, restaurant)),
    };
  });
  api.route('GET /restaurants/:id/delivery', async ({ params, query }) => {
    const restaurant = await restaurantById(s, params.id);
    if (!restaurant.published) throw new Problem('not_found');
    return deliveryOutlook(s, restaurant, query);
  });
  api.route('GET /restaurants/:id/slots', async ({ params, query }) => {
    const restaurant = await restaurantById(s, params.id);
    if (!restaurant.published) throw new Problem('not_found');
    const slots = await openSlots(s, restaurant, query);
    return wholeList(
      slots.map((slot) => ({ deliverAt: slot.deliverAt.toISOString(), kitchenAt: slot.kitchenAt.toISOString() })),
    );
  });

  step('POST /orders/:id/accept', (id, by, { body }) => accept(s, id, by, body.preparationMinutes), 'restaurant');
  step('POST /orders/:id/reject', (id, by, { body }) => reject(s, id, by, body.reason), 'restaurant');
  step('POST /orders/:id/ready', (id, by) => markReady(s, id, by), 'restaurant');
  step('POST /orders/:id/undo-ready', (id, by) => undoReady(s, id, by), 'restaurant');
  step('POST /orders/:id/delay', (id, by, { body }) => delay(s, id, by, body.delayMinutes), 'restaurant');
  step('POST /orders/:id/remove-line', (id, by, { body }) => removeLine(s, id, by, body), 'restaurant');
  step('POST /orders/:id/acknowledge', (id, by) => acknowledge(s, id, by), 'restaurant');
  step('POST /orders/:id/food-left', (id, by, { body }) => answerIfFoodLeft(s, id, by, body.left), 'restaurant');
  step('POST /orders/:id/food-came', (id, by, { body }) => answerIfFoodCame(s, id, by, body.came));
  for (const [route, take] of courierSteps) {
    step(route, (id, _by, { caller, body }) => takeDriverStep(s, id, tapOf(s, caller.id, body), take));
  }
  step('POST /orders/:id/cancel', (id, by, { body }) => cancelOrder(s, id, by, body.reason));
  step('POST /orders/:id/move-pin', (id, by, { body }) => movePin(s, id, by, body));
  step('POST /orders/:id/edit-door', (id, by, { body }) => editDoor(s, id, by, body));

  due.on(orderTasks.toKitchen, (id) => sendToKitchen(s, id));
  due.on(orderTasks.hopeless, (id) => cancelIfHopeless(s, id));
  due.every('orders.find-hopeless', MINUTE, () => findHopelessOrders(s));
  due.on(orderTasks.unanswered, (id) => rejectUnanswered(s, id, health.availableSince));
  due.on(orderTasks.preparing, (id) => stepOrder(s, id, 'prepare', bySystem));
  due.on(orderTasks.findCourier, (id) => findCourier(s, id));
  due.every('orders.courier-waits', MINUTE, () => updateCourierWaits(s));
  due.every('orders.publish-popular-dishes', DAY, () => publishPopularDishes(s));
}
