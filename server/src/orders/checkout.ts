import type { Door } from '@moto/contract/addresses';
import type { PricedBasket } from '@moto/contract/basket';
import { deliversTo } from '@moto/contract/delivery-area';
import { limits } from '@moto/contract/limits';
import type { Checkout, CustomerOrder, Wishes } from '@moto/contract/orders';
import type { PaymentKind } from '@moto/contract/payments';
import { priceBasket } from '@moto/contract/pricing';
import type { MenuItem } from '@moto/contract/restaurants';
import type { Tariff } from '@moto/contract/tariff';
import { doorWithoutContactDetails, withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { findAddress } from '../addresses/addresses';
import { requireTerminal } from '../dispatch/couriers';
import type { BookingServices } from '../dispatch/services';
import { slowdownAt } from '../geo/road-speeds';
import { estimatedRideS } from '../geo/travel-time';
import { coarsePlaceAt, createJob } from '../jobs/jobs';
import { jobs } from '../jobs/tables';
import { enforceCashCeiling } from '../payments/cash';
import { creditToward } from '../payments/credit';
import { withPayment, type Charge } from '../payments/holds';
import { collectionOf, findMethod } from '../payments/methods';
import type { Visit } from '../payments/provider';
import { onlyRow } from '../platform/database/database';
import { pick, prepared, type Slots } from '../platform/database/prepared';
import { schedule } from '../platform/due-work';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { menuItemsById } from '../restaurants/menu';
import { isOpen } from '../restaurants/opening';
import { restaurantById } from '../restaurants/restaurants';
import { currentTariff } from '../tariff/tariff';
import { answerBy } from './kitchen';
import { countUnfinishedOrders, enforceNotesLimit, enforceOrderLimit, lockedUnfinishedOrderCount } from './limits';
import { sealNotes } from './notes';
import { requireDoor } from './pin';
import { courierPayKurus } from './road-time';
import { requireSlot } from './slots';
import { orders } from './tables';
import { orderTasks } from './tasks';
import { customerView } from './views';

/** Field by field, so that a saved address's label and id never reach the courier. */
function doorForCourier({ text, lat, lng, note, building, floor, flat }: Door): Door {
  return { lat, lng, ...doorWithoutContactDetails({ text, building, floor, flat, note }) };
}

function priceAsShown(menu: MenuItem[], { items, totalKurus, tipKurus = 0 }: Checkout, tariff: Tariff): PricedBasket {
  const untipped = priceBasket(menu, items, tariff);
  const basket = { ...untipped, totalKurus: untipped.totalKurus + tipKurus };
  if (basket.dropped.length === 0 && tipKurus > basket.subtotalKurus) {
    throw new Problem('tip_too_large', { limitKurus: basket.subtotalKurus });
  }
  if (basket.dropped.length > 0 || basket.totalKurus !== totalKurus) throw new Problem('basket_changed', { basket });
  if (basket.subtotalKurus < tariff.minimumOrderKurus) throw new Problem('below_minimum');
  return basket;
}

function wishesFor(kind: PaymentKind, wishes: Wishes, toPayKurus: number): Wishes {
  if (kind !== 'card' && wishes.leaveAtDoor) throw new Problem('leave_at_door_needs_card');
  if (kind !== 'cash') return { ...wishes, payingWithKurus: null };
  if ((wishes.payingWithKurus ?? toPayKurus) < toPayKurus) throw new Problem('banknote_too_small');
  return wishes;
}

/** `withPayment` holds the customer's row for a cash job, so two orders at once cannot both slip under the limit. */
async function enforceCashLimit(tx: Platform, customerId: string): Promise<void> {
  const unfinished = await tx.db.$count(
    jobs,
    and(eq(jobs.customerId, customerId), eq(jobs.kind, 'order'), eq(jobs.paysCash, true), isNull(jobs.endedAt)),
  );
  if (unfinished >= limits.unfinishedCashOrders) throw new Problem('too_many_cash_orders');
}

/** It also counts the customer's orders, which saves checkout a round trip. */
const insertOrder = prepared((db, $: Slots<typeof orders.$inferInsert & { customerId: string }>) =>
  db
    .insert(orders)
    .values(
      pick(
        $,
        'id',
        'restaurantId',
        'addressId',
        'items',
        'subtotalKurus',
        'deliveryFeeKurus',
        'commissionPercent',
        'notes',
        'seller',
        'precontractVersion',
        'wishes',
        'roadS',
      ),
    )
    .returning({ ...getTableColumns(orders), unfinishedOrders: lockedUnfinishedOrderCount($.customerId) }),
);

/** Everything that can be refused is checked before the card is touched, and before any text is filtered. */
export async function placeOrder(
  s: BookingServices,
  customerId: string,
  id: string,
  request: Checkout,
  visit?: Visit,
): Promise<CustomerOrder> {
  enforceNotesLimit(request);
  const now = s.clock.now();
  const [tariff, restaurant, chosen, ownMethod, unfinishedBefore, slowdown] = await Promise.all([
    currentTariff(s),
    restaurantById(s, request.restaurantId),
    request.addressId ? findAddress(s, customerId, request.addressId) : request.address,
    findMethod(s, customerId, request.paymentMethodId),
    countUnfinishedOrders(s, customerId),
    slowdownAt(s, now),
  ]);
  enforceOrderLimit(unfinishedBefore + 1);
  if (!request.deliverAt && !isOpen(restaurant, now)) throw new Problem('restaurant_closed');
  const door = orNotFound(chosen);
  if (!deliversTo(restaurant, door)) throw new Problem('outside_radius');
  requireDoor(s.geo, door);
  const slot = request.deliverAt ? await requireSlot(s, restaurant, door, new Date(request.deliverAt)) : undefined;
  const dropArea = coarsePlaceAt(s, door);
  const dishIds = request.items.map((line) => line.menuItemId);
  const menu = await menuItemsById(s, restaurant, dishIds);
  const basket = priceAsShown(menu, request, tariff);
  const method = orNotFound(ownMethod);
  const priceKurus = basket.totalKurus;
  const creditKurus = creditToward(priceKurus, method.creditKurus, request.creditKurus);
  const wishes = wishesFor(method.kind, request.wishes, priceKurus - creditKurus);
  if (method.kind === 'terminal') await requireTerminal(s, slot ? undefined : restaurant);
  if (method.kind !== 'card') await enforceCashCeiling(s, tariff, customerId, priceKurus - creditKurus);
  const earningsKurus = await courierPayKurus(s, tariff, restaurant, door);

  const charge: Charge = {
    jobId: id,
    kind: 'order',
    neighbourhood: dropArea.neighbourhood,
    method,
    priceKurus,
    creditKurus,
    visit,
  };
  const drop = doorForCourier(door);
  const items = basket.items.map((line) => ({ ...line, note: withoutContactDetails(line.note), removed: false }));
  return withPayment(s, charge, async (tx, payment) => {
    if (method.kind !== 'card') await enforceCashLimit(tx, customerId);
    const { lat, lng, name, street, neighbourhood } = restaurant;
    const job = await createJob(tx, {
      id,
      kind: 'order',
      status: slot ? 'scheduled' : 'placed',
      ...slot,
      customerId,
      restaurantId: restaurant.id,
      places: tx.cipher.seal({ pickup: { lat, lng, text: name }, drop }),
      pickupArea: { lat, lng, street, neighbourhood },
      dropArea,
      amountKurus: basket.totalKurus,
      earningsKurus,
      tipKurus: request.tipKurus ?? 0,
      ...collectionOf(method),
    });
    const inserting = insertOrder(tx, {
      id,
      restaurantId: restaurant.id,
      addressId: request.addressId,
      customerId,
      ...sealNotes(tx, withoutContactDetails(request.note), items),
      subtotalKurus: basket.subtotalKurus,
      deliveryFeeKurus: basket.deliveryFeeKurus,
      commissionPercent: restaurant.commissionPercent ?? tariff.commissionPercent,
      seller: restaurant.legalDetails,
      precontractVersion: request.precontractVersion,
      wishes,
      roadS: Math.round(estimatedRideS(restaurant, drop, now)),
    });
    const scheduling = slot
      ? schedule(tx, orderTasks.toKitchen, id, slot.kitchenAt)
      : schedule(tx, orderTasks.unanswered, id, answerBy(job));
    const [inserted] = await Promise.all([inserting, scheduling]);
    const { unfinishedOrders, ...order } = onlyRow(inserted);
    enforceOrderLimit(unfinishedOrders);
    const row = {
      job: { ...job, outOfCalls: [] },
      order,
      restaurant,
      payments: [payment],
      refunds: [],
      events: [],
      visits: [],
      slowdown,
    };
    return customerView(tx, { ...row, driver: null, driverName: null, hiddenAreas: null });
  });
}
