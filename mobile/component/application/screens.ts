import { screen, type Feature } from '@/component/feature';

export type ApplicationScreens = {
  Application: undefined;
};

export const application: Feature<ApplicationScreens> = {
  screens: {
    Application: screen('apply', () => import('./ApplicationScreen')),
  },
};
