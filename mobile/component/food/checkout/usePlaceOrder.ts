import { useBooking, type Booking } from '@/component/jobs/useBooking';
import type { Attempt } from '@/services/attempts';
import { checkoutChanged } from '@/store/basket';
import { basketSaved } from '@/store/basketStorage';
import { store, useAppSelector } from '@/store/store';
import { placeOrder, refreshCheckout, type OrderRequest } from '../queries';
import { finishCheckout } from './finishCheckout';

/** The attempt is on the device before its request leaves, so the app can ask about it after a restart too. */
function keep(attempt: Attempt | null): Promise<void> {
  store.dispatch(checkoutChanged({ attempt }));
  return basketSaved();
}

/** `body` is null until there is all that an order needs. */
export function usePlaceOrder(body: OrderRequest | null): Booking {
  const attempt = useAppSelector((state) => state.basket.attempt);
  return useBooking({
    kind: 'order',
    body,
    attempt,
    keep,
    send: placeOrder,
    onBooked: finishCheckout,
    onRefused: refreshCheckout,
  });
}
