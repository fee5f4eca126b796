import { screen, type Feature } from '@/component/feature';
import { authUpdates } from './queries';

export type AuthScreens = {
  Profile: undefined;
};

export const auth: Feature<AuthScreens> = {
  screens: { Profile: screen('profile', () => import('./ProfileScreen')) },
  updates: authUpdates,
};
