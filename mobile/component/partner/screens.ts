import { screen, type Feature } from '@/component/feature';

export type PartnerScreens = {
  PartnerHome: undefined;
};

export const partner: Feature<PartnerScreens> = {
  screens: {
    PartnerHome: screen('kitchen', () => import('./PartnerHomeScreen')),
  },
  drawer: [{ screen: 'PartnerHome', icon: 'restaurant-outline', label: 'partner.title' }],
};
