import { screen, type Feature } from '@/component/feature';

export type RidesScreens = {
  RideRequest: undefined;
  RideTracking: { id: string };
};

export const rides: Feature<RidesScreens> = {
  screens: {
    RideRequest: screen('rides/new', () => import('./RideRequestScreen')),
    RideTracking: screen('rides/:id', () => import('./RideTrackingScreen')),
  },
  refetch: { 'ride.status': ['GET /rides', 'GET /rides/:id'] },
};
