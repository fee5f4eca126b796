import { t } from 'i18next';
import { refreshJobLists } from '@/component/jobs/queries';
import { useLateBooking } from '@/component/jobs/useBooking';
import { forgetDelivery } from '@/services/deliveryChoice';
import { goHome, goTo, isShowing } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { basketEmptied } from '@/store/basket';
import { store, useAppSelector } from '@/store/store';
import { observable } from '@/utils/observable';

/** How many orders this run of the app has placed. */
export const ordersPlaced = observable(0);

/** The order opens by itself from these screens. On any other, the user may be typing or at work. */
const orderingScreens = ['Checkout', 'Restaurant', 'FoodTab'] as const;

export function finishCheckout(id: string, late: boolean): void {
  const open = (): void => goTo('OrderTracking', { id });
  ordersPlaced.set(ordersPlaced.get() + 1);
  if (orderingScreens.some((name) => isShowing(name))) {
    // Back from the order leads Home, not to an empty basket.
    goHome('FoodTab');
    open();
  }
  store.dispatch(basketEmptied());
  forgetDelivery();
  if (!late) return;
  void refreshJobLists('order');
  showToast({ title: t('food.checkout.found'), tone: 'success', open });
}

/** Finishes the checkout of an order whose answer was lost, whichever screen is in front. */
export function UnansweredOrderWatcher(): null {
  const attempt = useAppSelector((state) => state.basket.attempt);
  useLateBooking('order', attempt, finishCheckout);
  return null;
}
