import { z } from 'zod';
import { door, doorInput } from './addresses';
import { picture } from './art';
import { basketLine, pricedLine, totals } from './basket';
import { id, instant, kurus, lat, lng, note, point } from './common';
import { coarsePlace, driverCard, driverJobBase, jobBase } from './jobs';
import { legalVersion } from './legal';
import { limits } from './limits';
import { orderSteps } from './order-steps';
import { receiptPayment } from './payments';
import { restaurantRefund } from './refunds';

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

export const slot = z.object({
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
