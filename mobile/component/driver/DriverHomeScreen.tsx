import type { DriverBar, DriverHome } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  BrandCard,
  Button,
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
import { useDeviceLocation } from '@/services/location';
import { goTo, goToDesk } from '@/services/navigation';
import { useDemo } from '@/services/service';
import { formatMoney, formatNumber } from '@/utils/format';
import { OnlineSwitch } from './OnlineSwitch';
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

function Barred({ by }: { by: DriverBar }): ReactNode {
  const { t } = useTranslation();
  const suspended = by === 'suspended';
  return (
    <Banner tone="danger" icon="alert-circle" title={t(`driver.barred.${by}`)} body={t(`driver.barred.${by}Body`)}>
      <Button
        small
        variant="dark"
        label={t(suspended ? 'driver.barred.contact' : 'driver.barred.open')}
        onPress={() => (suspended ? goTo('Support') : goTo('Application'))}
      />
    </Banner>
  );
}

function Today({ home: { today, ratingAvg, job, barredBy } }: { home: DriverHome }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {barredBy && <Barred by={barredBy} />}
      {job && (
        <Card tone="live" onPress={() => goToDesk('ActiveJob', { kind: job.kind, id: job.id })}>
          <ListRow
            icon="scooter"
            iconTone="brand"
            title={`${t(`driver.job.active.${job.kind}`)} #${job.code}`}
            subtitle={t(job.endedAt ? 'driver.home.confirmCash' : 'driver.home.backToJob')}
          />
        </Card>
      )}
      <BrandCard art="scooter">
        <Text variant="smallStrong">{t('driver.home.earnings')}</Text>
        <Text variant="display">{formatMoney(today.earningsKurus)}</Text>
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
        <Card bare tone="grey" onPress={() => goTo('Application')} className="min-w-[120px] grow">
          <StatTile
            art="id-card"
            value={t(barredBy === 'documents' ? 'driver.home.renew' : 'driver.home.valid')}
            label={t('driver.home.documents')}
          />
        </Card>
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
  const setPosition = useDemo() && (
    <IconButton icon="location" tone="white" label={t('addresses.setPosition')} onPress={() => goTo('DemoPosition')} />
  );
  return (
    <MapScreen
      left="menu"
      title={useGreeting()}
      right={setPosition}
      map={<HomeMap online={home.data?.online ?? false} />}
      overlay={home.data && <OnlineSwitch home={home.data} />}
    >
      <WaitingSteps />
      <PositionWarning />
      <LocationBanner />
      <QueryView query={home} skeleton={<Skeleton rows={3} height={76} />}>
        {(data) => <Today home={data} />}
      </QueryView>
    </MapScreen>
  );
}
