import type { DriverHome } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import { useEffect, useRef, type ReactNode } from 'react';
import { stopBackgroundPositions } from '@/services/driverBackground';
import { sendSteps } from '@/services/driverSteps';
import { goToDesk, navigationRef } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { useApiQuery } from '@/services/queries';
import { JobOffer } from './JobOffer';
import { PositionSharing } from './PositionSharing';
import { sharesPosition } from './useDriverHome';

/** A newly accepted job opens over anything. One found at start-up leaves a link to another screen alone. */
function useOpenJob(home: DriverHome | undefined): void {
  const [loaded, kind, id] = [home !== undefined, home?.job?.kind, home?.job?.id];
  const starting = useRef(true);
  useEffect(() => {
    if (!loaded) return;
    const front = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
    const linked = starting.current && !['Desk', 'DriverHome'].includes(front ?? 'Desk');
    starting.current = false;
    if (kind && id && !linked) goToDesk('ActiveJob', { kind, id });
  }, [loaded, kind, id]);
}

/** What goes on for a driver whichever screen is in front: positions, waiting steps and offers. */
export default function OnDuty(): ReactNode {
  const polling = { refetchInterval: policy.jobs.refetchMs, refetchIntervalInBackground: true };
  const home = useApiQuery('GET /driver/me', {}, polling).data;
  const sharing = home && sharesPosition(home);
  const connected = useOnline();
  useOpenJob(home);

  useEffect(() => {
    void sendSteps();
    const timer = setInterval(() => void sendSteps(), policy.jobs.locationEveryMs);
    return () => clearInterval(timer);
  }, [connected]);

  // The task outlives the app, so one left by an earlier run is stopped too.
  useEffect(() => {
    if (sharing === false) void stopBackgroundPositions();
  }, [sharing]);

  return (
    <>
      {sharing && <PositionSharing />}
      {home?.offer && <JobOffer key={home.offer.id} offer={home.offer} />}
    </>
  );
}
