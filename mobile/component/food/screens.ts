import { screen, type Feature } from '@/component/feature';
import { UnansweredOrderWatcher } from './checkout/finishCheckout';
import { orderNotice } from './notices';
import { foodUpdates } from './queries';

export type FoodScreens = {
  /** `dish` is the one to open on. */
  Restaurant: { id: string; dish?: string };
  Checkout: undefined;
  OrderTracking: { id: string };
  CourierView: { id: string };
};

export const food: Feature<FoodScreens> = {
  screens: {
    Restaurant: screen('restaurants/:id', () => import('./RestaurantScreen')),
    Checkout: screen('checkout', () => import('./CheckoutScreen')),
    OrderTracking: screen('orders/:id', () => import('./OrderTrackingScreen')),
    CourierView: screen('orders/:id/courier-view', () => import('./CourierViewScreen')),
  },
  AlwaysMounted: UnansweredOrderWatcher,
  updates: foodUpdates,
  notices: { 'order.status': orderNotice },
};
