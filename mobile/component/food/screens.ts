import { screen, type Feature } from '@/component/feature';
import { orderNotice } from './notices';

export type FoodScreens = {
  Restaurant: { id: string };
  Checkout: undefined;
  OrderTracking: { id: string };
};

export const food: Feature<FoodScreens> = {
  screens: {
    Restaurant: screen('restaurants/:id', () => import('./RestaurantScreen')),
    Checkout: screen('checkout', () => import('./CheckoutScreen')),
    OrderTracking: screen('orders/:id', () => import('./OrderTrackingScreen')),
  },
  refetch: { 'order.status': ['GET /orders', 'GET /orders/:id'] },
  notices: { 'order.status': orderNotice },
};
