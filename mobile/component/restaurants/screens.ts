import { screen, type Feature } from '@/component/feature';
import { restaurantsUpdates } from './queries';

export type RestaurantsScreens = { Invitations: undefined };

export const restaurants: Feature<RestaurantsScreens> = {
  screens: { Invitations: screen('invitations', () => import('./InvitationsScreen')) },
  updates: restaurantsUpdates,
};
