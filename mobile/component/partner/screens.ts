import type { ServerEventData } from '@moto/contract/events';
import { t } from 'i18next';
import { lazyPart, screen, type Feature } from '@/component/feature';
import { goToDesk, isWatching } from '@/services/navigation';
import type { Notice } from '@/services/toast';
import { partnerUpdates, useWaitingCount } from './queries';

export type PartnerScreens = {
  PartnerHome: undefined;
  PartnerMenu: undefined;
  PartnerHistory: undefined;
  PartnerOrder: { id: string };
  PartnerStatement: undefined;
  PartnerSettings: undefined;
  PartnerHours: undefined;
  PartnerImport: undefined;
  PartnerNewDish: undefined;
  PartnerDish: { id: string };
};

function orderNotice({ audience, action, code }: ServerEventData<'order.status'>): Notice | null {
  if (audience !== 'restaurant' || action !== 'request' || isWatching('PartnerHome')) return null;
  return { title: t('partner.board.newOrder', { code }), open: () => goToDesk('PartnerHome') };
}

export const partner: Feature<PartnerScreens> = {
  screens: {
    PartnerHome: screen('kitchen', () => import('./board/BoardScreen')),
    PartnerMenu: screen('kitchen/menu', () => import('./menu/MenuScreen')),
    PartnerHistory: screen('kitchen/history', () => import('./history/PastOrdersScreen')),
    PartnerOrder: screen('kitchen/orders/:id', () => import('./history/PastOrderScreen')),
    PartnerStatement: screen('kitchen/statement', () => import('./history/StatementScreen')),
    PartnerSettings: screen('kitchen/settings', () => import('./settings/SettingsScreen')),
    PartnerHours: screen('kitchen/hours', () => import('./settings/HoursScreen')),
    PartnerImport: screen('kitchen/import', () => import('./importing/ImportScreen')),
    PartnerNewDish: screen('kitchen/new-dish', () => import('./menu/DishScreen')),
    PartnerDish: screen('kitchen/dishes/:id', () => import('./menu/DishScreen')),
  },
  drawer: [
    { screen: 'PartnerHome', icon: 'restaurant-outline', label: 'partner.title', useCount: useWaitingCount },
    { screen: 'PartnerMenu', icon: 'book-outline', label: 'partner.menu.title' },
  ],
  updates: partnerUpdates,
  notices: { 'order.status': orderNotice },
  AlwaysMounted: lazyPart(() => import('./ringing/Ringer')),
};
