import type { ServerEventData } from '@moto/contract/events';
import { t } from 'i18next';
import { lazyPart, screen, type Feature } from '@/component/feature';
import { chooseBranch } from '@/services/branchChoice';
import { goToWorkspace, isShowing, isWatching } from '@/services/navigation';
import type { Notice } from '@/services/toast';
import { getBranch, partnerUpdates, useWaitingCount } from './queries';

export type PartnerScreens = {
  PartnerHome: undefined;
  PartnerMenu: undefined;
  PartnerHistory: undefined;
  PartnerOrder: { id: string };
  PartnerStatement: undefined;
  PartnerSettings: undefined;
  PartnerHours: undefined;
  PartnerTeam: undefined;
  PartnerImport: undefined;
  PartnerNewDish: undefined;
  PartnerDish: { id: string };
};

function orderNotice({ audience, action, status, code, restaurantId }: ServerEventData<'order.status'>): Notice | null {
  if (audience !== 'restaurant' || (action !== 'request' && action !== 'place')) return null;
  const title = t(status === 'scheduled' ? 'partner.board.coming.notice' : 'partner.board.newOrder', { code });
  const branch = getBranch(restaurantId);
  if (!branch || branch === getBranch())
    return isWatching('PartnerHome') ? null : { title, open: () => goToWorkspace('PartnerHome') };
  // A form that is open would be saved to the other branch, so only the board switches on a tap.
  return {
    title,
    body: branch.name,
    open: () => (isShowing('PartnerHome') ? chooseBranch(branch.id) : goToWorkspace('PartnerHome')),
  };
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
    PartnerTeam: screen('kitchen/team', () => import('./settings/TeamScreen')),
    PartnerImport: screen('kitchen/import', () => import('./menu/ImportScreen')),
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
