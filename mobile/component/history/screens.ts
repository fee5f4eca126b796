import { screen, type Feature } from '@/component/feature';

export type HistoryScreens = {
  History: undefined;
};

export const history: Feature<HistoryScreens> = {
  screens: {
    History: screen('history', () => import('./HistoryScreen')),
  },
  drawer: [{ screen: 'History', icon: 'receipt-outline', label: 'history.title' }],
};
