import { z } from 'zod';
import { door, doorDetails, doorInput } from './addresses';
import { picture } from './art';
import { basketLine, pricedLine, totals } from './basket';
import { byId, id, instant, kurus, lat, listOf, lng, note, point, text } from './common';
import { queryPoint } from './geo';
import { coarsePlace, driverCard, driverJobBase, jobBase, jobFilter, tap } from './jobs';
import { businessDay } from './ledger';
import { legalVersion } from './legal';
import { limits } from './limits';
import { whichRestaurant } from './members';
import { orderSteps } from './order-steps';
import { receiptPayment } from './payments';
import { policy } from './policy';
import { complaint, restaurantRefund } from './refunds';
import { signedIn, type RouteTable } from './route';
import { ticket } from './support';

/** An order for later is `scheduled` until the kitchen gets it. */
export const orderStatus = z.enum(['scheduled', ...orderSteps, 'rejected', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatus>;

export const kitchenReason = z.enum(['too_busy', 'sold_out', 'closing', 'other']);
export const orderEndReason = z.enum([
  ...kitchenReason.options,
  'unanswered',
  'customer',
  'no_courier',
  'agent',
  'restaurant_closed',
  'service_stopped',
]);
export type OrderEndReason = z.infer<typeof orderEndReason>;

const deliveryCheck = z.enum(['asked', 'came', 'missing']);
export type DeliveryCheck = z.infer<typeof deliveryCheck>;

export const wishes = z.object({
  dontRing: z.boolean().default(false),
  /** Card orders only. */
  leaveAtDoor: z.boolean().default(false),
  noCutlery: z.boolean().default(false),
  /** Cash orders only: the note that the courier should bring change for. */
  payingWithKurus: kurus.nullable().default(null),
});
export type Wishes = z.infer<typeof wishes>;

export const orderLine = pricedLine.extend({ removed: z.boolean() });
export type OrderLine = z.infer<typeof orderLine>;

const orderProgress = {
  kind: z.literal('order'),
  status: orderStatus,
  /** When the food should be ready, delays included. */
  foodDueAt: instant.nullable(),
  readyAt: instant.nullable(),
};

const slot = z.object({
  /** The start of the quarter of an hour in which the food should come. */
  deliverAt: instant,
  /** When the kitchen gets the order. */
  kitchenAt: instant,
});

const orderContents = jobBase.extend(orderProgress).extend({
  ...totals.shape,
  ...slot.partial().shape,
  items: z.array(orderLine),
  /** For the kitchen. */
  note: z.string(),
  /** When an unanswered order is rejected by itself. */
  answerBy: instant,
  delayMinutes: z.int(),
  endReason: orderEndReason.nullable(),
});

export const customerOrder = orderContents.extend({
  ...receiptPayment.shape,
  audience: z.literal('customer'),
  /** It is part of `totalKurus` here, and not in the restaurant's view. */
  tipKurus: z.int(),
  restaurantId: id,
  restaurant: picture.extend({ name: z.string(), lat, lng, radiusKm: z.number() }),
  addressId: id.nullable(),
  address: door,
  wishes,
  /** When each step was reached. */
  steps: z.array(z.object({ status: orderStatus, at: instant })),
  etaAt: instant.nullable(),
  driver: driverCard.nullable(),
  /** The first round of the courier search found nobody. */
  courierLate: z.boolean(),
  /** The courier has waited at the door, and reported that nobody came. */
  unreachable: z.boolean(),
  /** Present if it was marked as delivered far from the door: the customer is asked whether the food came. */
  deliveryCheck: deliveryCheck.optional(),
  /** Present while `GET /orders/:id/door-photo` shows where the courier left it. */
  doorPhotoUntil: instant.optional(),
  canCancel: z.boolean(),
  /** Set while missing or wrong lines can be reported. */
  complainUntil: instant.nullable(),
  /** The ticket in which they were. */
  complaintId: id.nullable(),
  /** Set while the pin may be moved: where it was first put. */
  pinOrigin: point.nullable(),
});
export type CustomerOrder = z.infer<typeof customerOrder>;

export const restaurantOrder = orderContents.extend({
  audience: z.literal('restaurant'),
  restaurantId: id,
  noCutlery: z.boolean(),
  acceptedAt: instant.nullable(),
  /** Null with no courier yet, and after pickup. 0 means at the door. */
  courierMinutes: z.int().nullable(),
  /** Present while the courier is silent nearby: the kitchen is asked whether the food has left. */
  askedIfLeft: z.boolean().optional(),
  /** Cancelled by someone else, and ringing until the kitchen acknowledges it. */
  needsAcknowledgement: z.boolean(),
  /** On the board: the dishes of a new order that have sold out or left the menu since it was placed. */
  soldOutItemIds: z.array(id).optional(),
  /** Only those that name its dishes, or that it bears. */
  refunds: z.array(restaurantRefund),
});
export type RestaurantOrder = z.infer<typeof restaurantOrder>;

export const driverOrder = driverJobBase.extend(orderProgress).extend({
  restaurant: picture.extend({ name: z.string(), area: z.string(), lat, lng }),
  itemCount: z.int(),
  /** Until the job ends. */
  dropArea: coarsePlace.nullable(),
  /** From pickup until the job ends. */
  door: door.extend(wishes.omit({ noCutlery: true }).shape).nullable(),
  /** Present until the job ends, if it is to be left at the door. The courier may lose their signal before pickup. */
  wantsDoorPhoto: z.boolean().optional(),
  /** How far `door` is from where it was at pickup. */
  pinMovedM: z.int(),
  /** The customer has corrected the door's details since pickup. */
  doorEdited: z.boolean(),
  /** The note to bring change for, until the cash is answered for. With a tip, it may change at pickup. */
  payingWithKurus: z.int().nullable(),
  /** Present from pickup, when it also joins the earnings and what there is to collect. */
  tipKurus: z.int().optional(),
});
export type DriverOrder = z.infer<typeof driverOrder>;

export const orderView = z.discriminatedUnion('audience', [customerOrder, restaurantOrder, driverOrder]);
export type OrderView = z.infer<typeof orderView>;

export const checkout = z
  .object({
    restaurantId: id,
    addressId: id.optional(),
    address: doorInput.optional(),
    paymentMethodId: id,
    items: z.array(basketLine).min(1).max(limits.basketLines),
    /** The total that the customer was shown, with the tip and before credit. */
    totalKurus: kurus,
    /** For the courier: at most the price of the food. */
    tipKurus: kurus.optional(),
    /** For later: one of `GET /restaurants/:id/slots`. */
    deliverAt: z.iso.datetime({ offset: true }).optional(),
    /** The credit that they were shown. With less left, the order is refused. */
    creditKurus: kurus.optional(),
    note: note.default(''),
    wishes: wishes.prefault({}),
    /** The pre-contract information that they were shown. Without it, the version in force is meant. */
    precontractVersion: legalVersion.optional(),
  })
  .refine((body) => (body.addressId === undefined) !== (body.address === undefined), {
    path: ['address'],
    error: 'Give either addressId or address',
  });
export type Checkout = z.infer<typeof checkout>;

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
