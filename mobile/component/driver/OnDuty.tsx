import type { DriverHome } from '@moto/contract/driving';
import { policy } from '@moto/contract/policy';
import { useEffect, useRef, type ReactNode } from 'react';
import { goToDesk, navigationRef } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { stopBackgroundPositions } from './background';
import { JobOffer } from './JobOffer';
import { sendSteps } from './outbox';
import { sharesPosition } from './positions';
import { PositionSharing } from './PositionSharing';
import { useDriverHome } from './queries';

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
  const home = useDriverHome({ poll: true }).data;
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
