import type { JobKind } from '@moto/contract/jobs';
import { lazyPart, screen, type Feature } from '@/component/feature';
import { driverNotices } from './notices';
import { driverUpdates } from './queries';

export type DriverScreens = {
  DriverHome: undefined;
  ActiveJob: { kind: JobKind; id: string };
  PastJobs: undefined;
  DriverStatement: undefined;
};

export const driver: Feature<DriverScreens> = {
  screens: {
    DriverHome: screen('driver', () => import('./DriverHomeScreen')),
    ActiveJob: screen('driver/jobs/:kind/:id', () => import('./ActiveJobScreen')),
    DriverStatement: screen('driver/statement', () => import('./StatementScreen')),
    PastJobs: screen('driver/jobs', () => import('./PastJobsScreen')),
  },
  drawer: [{ screen: 'DriverHome', icon: 'scooter', label: 'driver.title' }],
  updates: driverUpdates,
  notices: driverNotices,
  AlwaysMounted: lazyPart(() => import('./OnDuty')),
};
