import { screen, type Feature } from '@/component/feature';

export type AuthScreens = {
  Profile: undefined;
};

export const auth: Feature<AuthScreens> = {
  screens: { Profile: screen('profile', () => import('./ProfileScreen')) },
  refetch: { 'account.changed': ['GET /me'] },
};
