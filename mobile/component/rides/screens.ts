import { screen, type Feature } from '@/component/feature';
import { rideNotices } from './notices';

export type RidesScreens = {
  /**
   * `to` is a saved address, `again` an earlier ride to copy, and `pick` the search that is open.
   * `draft` says that an end was chosen by hand, so that a reload brings it back.
   */
  RideRequest: { to?: string; again?: string; pick?: 'pickup' | 'destination'; draft?: 'yes' } | undefined;
  RideTracking: { id: string };
};

export const rides: Feature<RidesScreens> = {
  screens: {
    RideRequest: screen('rides/new', () => import('./RideRequestScreen')),
    RideTracking: screen('rides/:id', () => import('./RideTrackingScreen')),
  },
  notices: rideNotices,
};
