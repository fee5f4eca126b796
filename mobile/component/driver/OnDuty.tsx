import { policy } from '@moto/contract/policy';
import { useEffect, type ReactNode } from 'react';
import { stopBackgroundPositions } from '@/services/driverBackground';
import { sendSteps } from '@/services/driverSteps';
import { goToDesk, isShowing } from '@/services/navigation';
import { useOnline } from '@/services/network';
import { useApiQuery } from '@/services/queries';
import { JobOffer } from './JobOffer';
import { PositionSharing } from './PositionSharing';
import { sharesPosition } from './useDriverHome';

/** What goes on for a driver whichever screen is in front: positions, waiting steps and offers. */
export default function OnDuty(): ReactNode {
  const polling = { refetchInterval: policy.jobs.refetchMs, refetchIntervalInBackground: true };
  const home = useApiQuery('GET /driver/me', {}, polling).data;
  const sharing = home && sharesPosition(home);
  const [kind, id] = [home?.job?.kind, home?.job?.id];
  const connected = useOnline();

  useEffect(() => {
    if (kind && id && !isShowing('ActiveJob', id)) goToDesk('ActiveJob', { kind, id });
  }, [kind, id]);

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
