import { z } from 'zod';
import { doorDetails } from './addresses';
import { byId, listOf, point, text } from './common';
import { queryPoint } from './geo';
import { jobFilter, tap } from './jobs';
import { businessDay } from './ledger';
import { limits } from './limits';
import { whichRestaurant } from './members';
import {
  checkout,
  customerOrder,
  driverOrder,
  kitchenReason,
  orderStatus,
  orderView,
  restaurantOrder,
  slot,
} from './orders';
import { policy } from './policy';
import { complaint } from './refunds';
import { signedIn, type RouteTable } from './route';
import { ticket } from './support';

/** `noCourier`: no driver is at work within reach of the restaurant. */
const courierOutlook = z.object({ noCourier: z.boolean() });
/** `etaMinutes` is from the order to the given point, by road. It is left out when there is no route. */
const deliveryOutlook = courierOutlook.extend({ etaMinutes: z.object({ from: z.int(), to: z.int() }).optional() });
export type DeliveryOutlook = z.infer<typeof deliveryOutlook>;

const step = { params: byId, response: orderView } as const;
const kitchenStep = { ...step, roles: ['partner'] } as const;
const courierStep = { ...step, roles: ['driver'], body: tap } as const;
const withReason = z.object({ reason: kitchenReason.default('other') });

export const orderRoutes = {
  'POST /orders': {
    summary: 'Place an order. If the menu changed, 409 `basket_changed` carries `basket`, priced as it is now.',
    roles: signedIn,
    body: checkout,
    response: customerOrder,
    creates: true,
  },
  'GET /orders': {
    summary:
      "My orders, newest first, in my role's view unless `as=customer`. `q` is a code, and the days are those they ended on.",
    roles: signedIn,
    query: jobFilter.extend({
      ...whichRestaurant.shape,
      as: z.literal('customer').optional(),
      q: text(20).optional(),
      status: orderStatus.optional(),
      from: businessDay.optional(),
      to: businessDay.optional(),
    }),
    response: listOf(orderView),
  },
  'GET /orders/:id': {
    ...step,
    summary: 'My view of an order. `as` chooses, for someone who ordered from their own kitchen.',
    roles: signedIn,
    query: z.object({ as: z.literal('restaurant').optional() }),
  },
  'GET /orders/:id/courier-view': {
    summary: 'For the customer: exactly what a courier sees of this order now',
    roles: signedIn,
    params: byId,
    response: driverOrder,
  },
  'GET /partner/board': {
    summary: "Every order that the kitchen still has to act on, oldest first, and the day's totals",
    roles: ['partner'],
    query: whichRestaurant,
    response: z.object({
      orders: z.array(restaurantOrder),
      /** The orders for later that the kitchen will get next, soonest first. */
      coming: z.array(restaurantOrder),
      today: z.object({ delivered: z.int(), salesKurus: z.int(), lost: z.int() }),
      ...courierOutlook.shape,
    }),
  },
  'GET /restaurants/:id/delivery': {
    summary: 'Whether an order from this restaurant could find a courier now, and how long it would take',
    roles: signedIn,
    params: byId,
    query: queryPoint.partial(),
    response: deliveryOutlook,
  },
  'GET /restaurants/:id/slots': {
    summary: 'The times in the next two days for which this restaurant takes orders to a point',
    roles: signedIn,
    params: byId,
    query: queryPoint,
    response: listOf(slot),
  },
  'POST /orders/:id/accept': {
    ...kitchenStep,
    summary: 'Accept, with a preparation time',
    body: z.object({ preparationMinutes: z.int().min(1).max(120).default(policy.orders.preparationMinutes) }),
  },
  'POST /orders/:id/reject': { ...kitchenStep, summary: 'Reject a new order', body: withReason },
  'POST /orders/:id/ready': { ...kitchenStep, summary: 'The food is ready' },
  'POST /orders/:id/undo-ready': { ...kitchenStep, summary: 'The food is not ready after all' },
  'POST /orders/:id/delay': {
    ...kitchenStep,
    summary: 'Set the whole delay so far, so that repeating the request adds nothing',
    body: z.object({ delayMinutes: z.int().min(1).max(120) }),
  },
  'POST /orders/:id/remove-line': {
    ...kitchenStep,
    summary: 'Remove a sold-out line, by its index in `items`, or lower its quantity to `keepQty`',
    body: z.object({
      index: z.int().min(0).max(limits.basketLines),
      keepQty: z.int().min(0).max(limits.lineQuantity).default(0),
    }),
  },
  'POST /orders/:id/acknowledge': { ...kitchenStep, summary: 'The kitchen has seen the cancellation' },
  'POST /orders/:id/food-left': {
    ...kitchenStep,
    summary: 'Answer `askedIfLeft`. Yes counts as the pickup; no sends another courier.',
    body: z.object({ left: z.boolean() }),
  },
  'POST /orders/:id/food-came': {
    ...step,
    summary: 'Answer `deliveryCheck`. No opens a ticket.',
    roles: signedIn,
    body: z.object({ came: z.boolean() }),
  },
  'POST /orders/:id/pickup': { ...courierStep, summary: 'The courier has the food' },
  'POST /orders/:id/arriving': { ...courierStep, summary: 'The courier is at the door, and the wait begins' },
  'POST /orders/:id/deliver': { ...courierStep, summary: 'The food is handed over' },
  'POST /orders/:id/unreachable': { ...courierStep, summary: 'Nobody came to the door: hand the case to an agent' },
  'POST /orders/:id/complaint': {
    summary: 'Report missing or wrong lines, within 24 hours of delivery. It opens a ticket.',
    roles: signedIn,
    params: byId,
    body: complaint,
    response: ticket,
    creates: true,
  },
  'POST /orders/:id/cancel': {
    ...step,
    summary: 'Cancel, as the customer or (with a reason) the restaurant',
    roles: signedIn,
    body: withReason,
  },
  'POST /orders/:id/move-pin': { ...step, summary: 'Move the delivery pin', roles: signedIn, body: point },
  'POST /orders/:id/edit-door': {
    ...step,
    summary: 'Replace the building, floor, flat and directions, until delivery',
    roles: signedIn,
    body: doorDetails,
  },
} as const satisfies RouteTable;

export const orderProblems = {
  basket_changed: 409,
  restaurant_closed: 409,
  notes_too_long: 422,
  too_many_orders: 409,
  too_many_cash_orders: 409,
  last_line: 409,
  already_reported: 409,
  too_late_to_report: 409,
  line_not_refundable: 409,
  below_minimum: 422,
  outside_radius: 422,
  leave_at_door_needs_card: 422,
  banknote_too_small: 422,
  pin_too_far: 422,
  tip_too_large: 422,
  slot_passed: 422,
  slot_too_far: 422,
  slot_not_a_quarter: 422,
  slot_outside_hours: 422,
} as const;
