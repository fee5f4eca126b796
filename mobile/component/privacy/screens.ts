import { screen, type Feature } from '@/component/feature';

export type PrivacyScreens = {
  Privacy: undefined;
  Looks: undefined;
};

export const privacy: Feature<PrivacyScreens> = {
  screens: {
    Privacy: screen('privacy', () => import('./PrivacyScreen')),
    Looks: screen('privacy/looks', () => import('./LooksScreen')),
  },
  drawer: [{ screen: 'Privacy', icon: 'shield-checkmark-outline', label: 'privacy.title' }],
};
