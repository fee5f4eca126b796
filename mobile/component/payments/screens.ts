import { maybeCompleteAuthSession } from 'expo-web-browser';
import { screen, type Feature } from '@/component/feature';
import { paymentsUpdates } from './queries';

// On the web, the card form ends by loading the app in its pop-up, which must hand the token to the page that opened it.
maybeCompleteAuthSession();

export type PaymentsScreens = {
  PaymentMethods: undefined;
};

export const payments: Feature<PaymentsScreens> = {
  screens: {
    PaymentMethods: screen('payment-methods', () => import('./PaymentMethodsScreen')),
  },
  updates: paymentsUpdates,
  drawer: [{ screen: 'PaymentMethods', icon: 'card-outline', label: 'payments.title' }],
};
