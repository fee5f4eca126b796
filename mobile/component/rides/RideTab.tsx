import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '@/component/addresses/queries';
import { addressIcon } from '@/component/addresses/wording';
import { BrandCard, Button, Chip, ChipRow, Text } from '@/component/common';
import { HomeFrame } from '@/component/home/HomeFrame';
import { useRunningRide } from '@/component/jobs/queries';
import { goTo } from '@/services/navigation';
import { useTariff } from '@/services/service';
import { formatMoney } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { RunningRide } from './RunningRide';

function WhereTo(): ReactNode {
  const { t } = useTranslation();
  const tariff = useTariff();
  const cramped = useCramped();
  const saved = useSavedAddresses().data?.items ?? [];
  return (
    <>
      {!cramped && (
        <BrandCard art="scooter">
          <Text variant="title">{t('rides.pitch')}</Text>
          <Text variant="small" color="ink">
            {tariff && t('rides.pitchBody', { minimum: formatMoney(tariff.minimumFareKurus) })}
          </Text>
        </BrandCard>
      )}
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
  return (
    <HomeFrame onSearch={() => goTo('RideRequest', { pick: 'pickup' })}>
      {useRunningRide() ? <RunningRide /> : <WhereTo />}
    </HomeFrame>
  );
}
