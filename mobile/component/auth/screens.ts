import { lazyPart, screen, type Feature } from '@/component/feature';
import { authUpdates } from './queries';

export type AuthScreens = {
  Profile: undefined;
  Devices: undefined;
  ChangeNumber: undefined;
};

export const auth: Feature<AuthScreens> = {
  screens: {
    Profile: screen('profile', () => import('./ProfileScreen')),
    Devices: screen('profile/devices', () => import('./DevicesScreen')),
    ChangeNumber: screen('profile/number', () => import('./ChangeNumberScreen')),
  },
  AlwaysMounted: lazyPart(() => import('./NumberMoveWarning')),
  updates: authUpdates,
};
