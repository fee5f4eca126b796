import { sumsToPayWith } from '@moto/contract/banknotes';
import { metresBetween } from '@moto/contract/geometry';
import type { Party } from '@moto/contract/jobs';
import type { CustomerOrder, DriverOrder, OrderStatus, OrderView, RestaurantOrder } from '@moto/contract/orders';
import { MINUTE } from '@moto/contract/policy';
import { driverJobBaseView, driverOnRun, jobBaseView } from '../dispatch/views';
import { stepTimes } from '../jobs/events';
import { earnedTipKurus } from '../payments/amounts';
import { concernsRestaurant, receiptPayment, refundViews } from '../payments/views';
import { isoOrNull } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { restaurantSummary } from '../restaurants/views';
import { customerMayCancel } from './cancellation';
import { complaintDeadline } from './complaints';
import { doorPhotoUntil } from './door-photos';
import { courierAwayMs, etaAt } from './eta';
import { answerBy } from './kitchen';
import { openNotes } from './notes';
import { pinOrigin } from './pin';
import type { OrderRow } from './queries';
import { orderRules } from './steps';

type Progress = Pick<OrderView, 'kind' | 'status' | 'foodDueAt' | 'readyAt'>;
type Contents = Omit<Pick<CustomerOrder, keyof CustomerOrder & keyof RestaurantOrder>, 'audience' | 'refunds'>;

function progress({ job, order }: OrderRow): Progress {
  const status = job.status as OrderStatus;
  return { kind: 'order', status, foodDueAt: isoOrNull(order.foodDueAt), readyAt: isoOrNull(order.readyAt) };
}

function contents(s: Platform, row: OrderRow, side: Party, now: Date): Contents {
  const { subtotalKurus, deliveryFeeKurus, delayMinutes, endReason } = row.order;
  return {
    ...openNotes(s, row.order),
    ...jobBaseView(row.job, side, now),
    ...progress(row),
    restaurantId: row.order.restaurantId,
    subtotalKurus,
    deliveryFeeKurus,
    totalKurus: side === 'customer' ? row.job.amountKurus : subtotalKurus + deliveryFeeKurus,
    deliverAt: row.job.deliverAt?.toISOString(),
    kitchenAt: row.job.kitchenAt?.toISOString(),
    answerBy: answerBy(row.job).toISOString(),
    delayMinutes,
    endReason,
  };
}

export function customerView(s: Platform, row: OrderRow): CustomerOrder {
  const { job, order } = row;
  const now = s.clock.now();
  const places = s.cipher.open(job.places);
  const pinMoves = orderRules.move_pin.from.customer.some((status) => status === job.status);
  return {
    audience: 'customer',
    ...contents(s, row, 'customer', now),
    ...receiptPayment(row),
    tipKurus: job.tipKurus,
    restaurant: restaurantSummary(row.restaurant),
    addressId: order.addressId,
    address: places.drop,
    wishes: order.wishes,
    steps: stepTimes(row, 'customer'),
    etaAt: isoOrNull(etaAt(row, now)),
    driver: driverOnRun(s, row, now),
    courierLate: order.courierLate && !job.endedAt,
    unreachable: job.unreachableAt !== null && !job.endedAt,
    complainUntil: isoOrNull(complaintDeadline(job, order, now)),
    complaintId: order.complaintId,
    deliveryCheck: order.deliveryCheck ?? undefined,
    doorPhotoUntil: doorPhotoUntil(row, now)?.toISOString(),
    canCancel: customerMayCancel(job, order),
    pinOrigin: pinMoves ? pinOrigin(places) : null,
  };
}

export function restaurantView(s: Platform, row: OrderRow): RestaurantOrder {
  const now = s.clock.now();
  const awayMs = courierAwayMs(row, now);
  return {
    audience: 'restaurant',
    ...contents(s, row, 'restaurant', now),
    noCutlery: row.order.wishes.noCutlery,
    acceptedAt: stepTimes(row, 'restaurant').find(({ status }) => status === 'accepted')?.at ?? null,
    courierMinutes: awayMs === undefined ? null : Math.ceil(awayMs / MINUTE),
    refunds: refundViews(row).filter(concernsRestaurant),
    askedIfLeft: (row.order.askedIfLeft && !row.job.endedAt) || undefined,
    needsAcknowledgement: row.order.needsAcknowledgement,
  };
}

/** A note that covers a tip would hint at it. Until pickup, the courier gets one of those that Checkout offers with none. */
function banknoteShown({ job, order }: OrderRow, cashKurus: number): number | null {
  const noteKurus = cashKurus > 0 ? order.wishes.payingWithKurus : null;
  if (noteKurus === null || job.startedAt || job.tipKurus === 0) return noteKurus;
  const offered = sumsToPayWith(cashKurus);
  return offered.find((sum) => sum >= noteKurus - job.tipKurus) ?? offered.at(-1) ?? null;
}

/** The door appears at pickup, so that accepting and handing back reveals none, and goes when the job ends. */
export function courierView(s: Platform, row: OrderRow): DriverOrder {
  const { job, order } = row;
  const base = driverJobBaseView(row, s.clock.now());
  const places = job.startedAt && !job.endedAt ? s.cipher.open(job.places) : undefined;
  return {
    restaurant: restaurantSummary(row.restaurant),
    ...base,
    ...progress(row),
    itemCount: order.items.reduce((count, line) => count + (line.removed ? 0 : line.qty), 0),
    dropArea: job.endedAt ? null : job.dropArea,
    door: places ? { ...places.drop, ...order.wishes } : null,
    wantsDoorPhoto: (order.wishes.leaveAtDoor && !job.endedAt) || undefined,
    pinMovedM: places?.dropAtPickup ? Math.round(metresBetween(places.dropAtPickup, places.drop)) : 0,
    doorEdited: places?.editedSincePickup ?? false,
    payingWithKurus: banknoteShown(row, base.cashToCollectKurus),
    tipKurus: earnedTipKurus(job, row.payments) || undefined,
  };
}

export const orderViews = { customer: customerView, restaurant: restaurantView, driver: courierView };
