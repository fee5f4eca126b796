import type { CustomerRide } from '@moto/contract/rides';
import { policy } from '@moto/contract/policy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressIcon } from '@/component/addresses/wording';
import { BrandCard, Button, Card, Chip, ChipRow, DishPicture, Icon, ListRow, Text } from '@/component/common';
import { HomeFrame } from '@/component/home/HomeFrame';
import { goTo } from '@/services/navigation';
import { useApiQuery } from '@/services/queries';
import { formatMoney } from '@/utils/format';

function RunningRide({ ride }: { ride: CustomerRide }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="live" onPress={() => goTo('RideTracking', { id: ride.id })}>
      <ListRow
        leading={<DishPicture picture={{ art: 'motorcycle' }} size={56} />}
        label={t('rides.underWay')}
        title={t(`rides.status.${ride.status}`)}
        subtitle={ride.dropText}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}

function WhereTo(): ReactNode {
  const { t } = useTranslation();
  const saved = useApiQuery('GET /addresses', {}).data?.items ?? [];
  return (
    <>
      <BrandCard art="motorcycle">
        <Text variant="title">{t('rides.pitch')}</Text>
        <Text variant="small" color="ink">
          {t('rides.pitchBody', { minimum: formatMoney(policy.rides.minimumKurus) })}
        </Text>
      </BrandCard>
      <Button
        variant="dark"
        icon="search"
        label={t('rides.whereTo')}
        onPress={() => goTo('RideRequest', { pick: 'destination' })}
      />
      {saved.length > 0 && (
        <ChipRow>
          {saved.map((address) => (
            <Chip
              key={address.id}
              icon={addressIcon(address)}
              label={address.label}
              name={t('rides.rideTo', { place: address.label })}
              onPress={() => goTo('RideRequest', { to: address.id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export default function RideTab(): ReactNode {
  const running = useApiQuery(
    'GET /rides',
    { query: { state: 'running' } },
    { refetchInterval: ({ state }) => (state.data?.items.length ? policy.jobs.refetchMs : false) },
  ).data?.items[0];
  return (
    <HomeFrame onSearch={() => goTo('RideRequest', { pick: 'pickup' })}>
      {running ? <RunningRide ride={running} /> : <WhereTo />}
    </HomeFrame>
  );
}
