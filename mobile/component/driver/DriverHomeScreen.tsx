import type { DriverHome, DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BrandCard,
  Footnote,
  Card,
  IconButton,
  ListRow,
  MapScreen,
  QueryView,
  Skeleton,
  StatTile,
  Text,
} from '@/component/common';
import { LocationBanner } from '@/component/home/LocationBanner';
import { useGreeting } from '@/component/home/useGreeting';
import { MapView, Marker, MarkerDisc } from '@/component/map';
import { outbox } from '@/services/driverSteps';
import { useDeviceLocation } from '@/services/location';
import { goTo, goToDesk } from '@/services/navigation';
import { useDemo } from '@/services/service';
import { formatMoney, formatNumber } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { useCramped } from '@/utils/useCramped';
import { DocumentsTile, EligibilityBanner } from './Eligibility';
import { OnlineSwitch } from './OnlineSwitch';
import { currentStage } from './stages';
import { useDriverHome } from './useDriverHome';
import { PositionWarning, WaitingSteps } from './Warnings';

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

/** The way back to the job. One that was finished in a dead zone needs none, though the server still has it running. */
function OpenJob({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const stage = currentStage(job, useObservable(outbox).steps);
  if (!stage) return null;
  return (
    <Card tone="live" onPress={() => goToDesk('ActiveJob', { kind: job.kind, id: job.id })}>
      <ListRow
        icon="scooter"
        iconTone="brand"
        title={`${t(`driver.job.active.${job.kind}`)} #${job.code}`}
        subtitle={t(stage === 'cash' ? 'driver.home.confirmCash' : 'driver.home.backToJob')}
      />
    </Card>
  );
}

function Today({ home: { today, ratingAvg, job, barredBy } }: { home: DriverHome }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EligibilityBanner barredBy={barredBy} />
      {job && <OpenJob job={job} />}
      <BrandCard art="scooter">
        <Text variant="smallStrong">{t('driver.home.earnings')}</Text>
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {formatMoney(today.earningsKurus)}
        </Text>
        <Text variant="small" color="ink">
          {t('driver.home.rides', { count: today.rides })} · {t('driver.home.deliveries', { count: today.deliveries })}
        </Text>
      </BrandCard>
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          art="star"
          value={ratingAvg === null ? t('driver.home.new') : formatNumber(ratingAvg, 1)}
          label={t('driver.home.rating')}
          className="min-w-[120px] grow"
        />
        <DocumentsTile barredBy={barredBy} />
      </View>
      <Card bare className="px-3.5 py-1.5">
        <ListRow icon="receipt-outline" title={t('driver.past.title')} onPress={() => goToDesk('PastJobs')} />
      </Card>
    </>
  );
}

export default function DriverHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useDriverHome();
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
      {demo && home.data?.online && !home.data.job && (
        <Footnote icon="information-circle-outline" text={t('driver.demo.hint')} />
      )}
      <WaitingSteps />
      <PositionWarning />
      <LocationBanner />
      <QueryView query={home} skeleton={<Skeleton rows={3} height={76} />}>
        {(data) => <Today home={data} />}
      </QueryView>
    </MapScreen>
  );
}
