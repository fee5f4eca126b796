import { screen, type Feature } from '@/component/feature';

export type PrivacyScreens = {
  Privacy: undefined;
  CourierView: { id: string };
};

export const privacy: Feature<PrivacyScreens> = {
  screens: {
    Privacy: screen('privacy', () => import('./PrivacyScreen')),
    CourierView: screen('orders/:id/courier-view', () => import('./CourierViewScreen')),
  },
  drawer: [{ screen: 'Privacy', icon: 'shield-checkmark-outline', label: 'privacy.title' }],
  refetch: { 'order.status': ['GET /orders/:id/courier-view'] },
};
