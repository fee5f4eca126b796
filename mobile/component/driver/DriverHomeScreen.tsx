import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, IconButton, MapScreen, QueryView, Skeleton } from '@/component/common';
import { LocationBanner } from '@/component/home/LocationBanner';
import { PauseBanner } from '@/component/home/PauseBanner';
import { useGreeting } from '@/component/home/useGreeting';
import { MapView, Marker, MarkerDisc } from '@/component/map';
import { useDeviceLocation } from '@/services/location';
import { goTo } from '@/services/navigation';
import { useDemo } from '@/services/service';
import { useCramped } from '@/utils/useCramped';
import { OnlineSwitch } from './OnlineSwitch';
import { useDriverHome } from './queries';
import { useJobsInHand } from './savedJobs';
import { OpenJob, Today } from './Today';
import { BatteryWarning, PositionWarning, WaitingSteps } from './Warnings';

function HomeMap({ online }: { online: boolean }): ReactNode {
  const { fix } = useDeviceLocation();
  return (
    <MapView camera={fix && { centre: fix }}>
      {fix && (
        <Marker at={fix} glideMs={600}>
          <MarkerDisc icon="scooter" tone={online ? 'brand' : 'dark'} halo={online} />
        </Marker>
      )}
    </MapView>
  );
}

export default function DriverHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useDriverHome();
  const jobs = useJobsInHand();
  const demo = useDemo();
  const cramped = useCramped();
  const onlineSwitch = home.data && <OnlineSwitch home={home.data} />;
  const setPosition = demo && (
    <IconButton icon="location" tone="white" label={t('addresses.setPosition')} onPress={() => goTo('DemoPosition')} />
  );
  return (
    <MapScreen
      left="menu"
      title={useGreeting()}
      right={setPosition}
      map={<HomeMap online={home.data?.online ?? false} />}
      overlay={!cramped && onlineSwitch}
    >
      {cramped && onlineSwitch}
      <WaitingSteps />
      <PositionWarning />
      <PauseBanner />
      <LocationBanner />
      <BatteryWarning />
      {jobs.map((job) => (
        <OpenJob key={job.id} job={job} />
      ))}
      {demo && home.data?.online && !home.data.job && <Footnote text={t('driver.demo.hint')} />}
      <QueryView query={home} skeleton={<Skeleton rows={3} height={76} />}>
        {(data) => <Today home={data} />}
      </QueryView>
    </MapScreen>
  );
}
