import type { JobKind } from '@moto/contract/jobs';
import type { Route } from '@moto/contract/routes';
import { lazyPart, screen, type Feature } from '@/component/feature';
// Defines the background task, which must exist from start-up.
import '@/services/driverBackground';
import { driverNotices } from './notices';

export type DriverScreens = {
  DriverHome: undefined;
  ActiveJob: { kind: JobKind; id: string };
  PastJobs: undefined;
};

const home: Route[] = ['GET /driver/me'];

export const driver: Feature<DriverScreens> = {
  screens: {
    DriverHome: screen('driver', () => import('./DriverHomeScreen')),
    ActiveJob: screen('driver/jobs/:kind/:id', () => import('./ActiveJobScreen')),
    PastJobs: screen('driver/jobs', () => import('./PastJobsScreen')),
  },
  drawer: [{ screen: 'DriverHome', icon: 'scooter', label: 'driver.title' }],
  refetch: {
    'offer.new': home,
    'offer.expired': home,
    'driver.changed': [...home, 'GET /application'],
    'application.changed': home,
    'order.status': [...home, 'GET /driver/jobs', 'GET /orders/:id'],
    'ride.status': [...home, 'GET /driver/jobs', 'GET /rides/:id'],
  },
  notices: driverNotices,
  Resident: lazyPart(() => import('./OnDuty')),
};
