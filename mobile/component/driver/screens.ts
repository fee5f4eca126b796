import { screen, type Feature } from '@/component/feature';

export type DriverScreens = {
  DriverHome: undefined;
};

export const driver: Feature<DriverScreens> = {
  screens: {
    DriverHome: screen('driver', () => import('./DriverHomeScreen')),
  },
  drawer: [{ screen: 'DriverHome', icon: 'scooter', label: 'driver.title' }],
};
