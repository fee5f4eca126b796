import { screen, type Feature } from '@/component/feature';

export type PrivacyScreens = {
  Privacy: undefined;
};

export const privacy: Feature<PrivacyScreens> = {
  screens: {
    Privacy: screen('privacy', () => import('./PrivacyScreen')),
  },
  drawer: [{ screen: 'Privacy', icon: 'shield-checkmark-outline', label: 'privacy.title' }],
};
