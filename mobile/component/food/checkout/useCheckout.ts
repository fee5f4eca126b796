import type { Totals } from '@moto/contract/basket';
import type { Point } from '@moto/contract/common';
import { defaultTariff } from '@moto/contract/default-tariff';
import type { Wishes } from '@moto/contract/orders';
import { totalsOf } from '@moto/contract/pricing';
import type { RestaurantPage } from '@moto/contract/restaurants';
import type { Tariff } from '@moto/contract/tariff';
import { useState } from 'react';
import { useCheckoutAddress } from '@/component/addresses/useDeliveryAddress';
import { useCreditKurus } from '@/component/payments/queries';
import type { Booking } from '@/component/jobs/useBooking';
import { usePaymentChoice, type PaymentChoice } from '@/component/payments/usePaymentChoice';
import { useLegalVersions } from '@/component/privacy/queries';
import { useOnline } from '@/services/network';
import { useTariff } from '@/services/service';
import { checkoutChanged, linesRepriced, type BasketRestaurant } from '@/store/basket';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { asRequested, reprice, type MenuChange } from '../basket/lines';
import { useRestaurant } from '../queries';
import { wishesThatApply } from './cash';
import { usePlaceOrder } from './usePlaceOrder';

export type Obstacle =
  | 'offline'
  | 'closed'
  | 'opensLater'
  | 'minimum'
  | 'tip'
  | 'tooFar'
  | 'addressDeleted'
  | 'address'
  | 'loading'
  | 'payment';

export interface Checkout {
  /** With today's radius, once that is known. */
  restaurant: BasketRestaurant;
  /** The restaurant as it is now. Undefined while it loads, and offline after a restart. */
  today: RestaurantPage | undefined;
  tariff: Tariff;
  door: Point | undefined;
  /** Null for as soon as possible. */
  deliverAt: string | null;
  totals: Totals & { tipKurus: number; creditKurus: number; toPayKurus: number };
  /** The fee that was showing before the tariff changed it. The customer accepts that like any other change. */
  earlierFeeKurus: number | undefined;
  wishes: Wishes;
  /** The sum that the customer wanted change from, if the total has since passed it. */
  outgrownSumKurus: number | null;
  payment: PaymentChoice;
  /** How the menu differs from the basket. Nothing can be ordered until the customer accepts them. */
  changes: MenuChange[];
  acceptChanges: () => void;
  obstacle: Obstacle | undefined;
  placing: Booking;
}

export function useCheckout(kept: BasketRestaurant): Checkout {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const basket = useAppSelector((state) => state.basket);
  const { data: today } = useRestaurant(kept.id);
  const restaurant = today ?? kept;
  const { address, forOrder, outOfReach, deleted, saved } = useCheckoutAddress(restaurant);
  const payment = usePaymentChoice([
    basket.paymentMethodId,
    (paymentMethodId) => dispatch(checkoutChanged({ paymentMethodId })),
  ]);

  const { method } = payment;
  const loadedTariff = useTariff();
  const tariff = loadedTariff ?? defaultTariff;
  const price = totalsOf(basket.lines, tariff);
  const { deliverAt, tipKurus } = basket;
  const totalKurus = price.totalKurus + tipKurus;
  const creditKurus = Math.min(useCreditKurus(), totalKurus);
  const totals = { ...price, tipKurus, totalKurus, creditKurus, toPayKurus: totalKurus - creditKurus };
  const [acceptedTariff, acceptTariff] = useState(loadedTariff);
  if (loadedTariff && !acceptedTariff) acceptTariff(loadedTariff);
  const acceptedFeeKurus = totalsOf(basket.lines, acceptedTariff ?? tariff).deliveryFeeKurus;
  const wishes = wishesThatApply(basket.wishes, method?.kind, totals.toPayKurus);
  const contents = {
    items: basket.lines.map(asRequested),
    totalKurus,
    ...(tipKurus > 0 && { tipKurus }),
    ...(deliverAt && { deliverAt }),
    creditKurus,
    note: basket.note,
    precontractVersion: useLegalVersions()?.precontract,
    wishes,
  };
  const placing = usePlaceOrder(
    forOrder && method ? { restaurantId: restaurant.id, paymentMethodId: method.id, ...forOrder, ...contents } : null,
  );

  // An order that may have gone through stays as it was, whatever the restaurant has done since.
  const current = placing.locked ? undefined : today;
  const repriced = current && reprice(current.menu, basket.lines);
  const obstacles: [Obstacle, boolean][] = [
    ['offline', !online],
    ['closed', current?.open === false && !current.opensAt],
    ['opensLater', current?.open === false && !deliverAt],
    ['minimum', totals.subtotalKurus < tariff.minimumOrderKurus],
    ['tip', tipKurus > totals.subtotalKurus],
    ['tooFar', outOfReach],
    ['loading', !loadedTariff || (!forOrder && saved.isPending) || payment.methods.isPending],
    ['addressDeleted', deleted],
    ['address', !forOrder],
    ['payment', !method],
  ];
  return {
    restaurant,
    today,
    tariff,
    door: address ?? undefined,
    deliverAt,
    totals,
    earlierFeeKurus: acceptedFeeKurus === price.deliveryFeeKurus ? undefined : acceptedFeeKurus,
    wishes,
    outgrownSumKurus: method?.kind === 'cash' && !wishes.payingWithKurus ? basket.wishes.payingWithKurus : null,
    payment,
    changes: repriced?.changes ?? [],
    acceptChanges: () => {
      acceptTariff(loadedTariff);
      if (repriced) dispatch(linesRepriced(repriced.lines));
    },
    obstacle: obstacles.find(([, applies]) => applies)?.[0],
    placing,
  };
}
