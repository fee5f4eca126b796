import type { JobKind } from '@moto/contract/jobs';
import { screen, type Feature } from '@/component/feature';

export type HistoryScreens = {
  History: { kind?: JobKind } | undefined;
  OrderReceipt: { id: string };
  RideReceipt: { id: string };
};

export const history: Feature<HistoryScreens> = {
  screens: {
    History: screen('history', () => import('./HistoryScreen')),
    OrderReceipt: screen('orders/:id/receipt', () => import('./OrderReceiptScreen')),
    RideReceipt: screen('rides/:id/receipt', () => import('./RideReceiptScreen')),
  },
  drawer: [{ screen: 'History', icon: 'receipt-outline', label: 'history.title' }],
};
