import { screen, type Feature } from '@/component/feature';

export type PaymentsScreens = {
  PaymentMethods: undefined;
};

export const payments: Feature<PaymentsScreens> = {
  screens: {
    PaymentMethods: screen('payment-methods', () => import('./PaymentMethodsScreen')),
  },
  drawer: [{ screen: 'PaymentMethods', icon: 'card-outline', label: 'payments.title' }],
};
