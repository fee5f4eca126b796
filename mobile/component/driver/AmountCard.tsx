import type { DriverHome } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, Text, type ArtName } from '@/component/common';
import { formatMoney } from '@/utils/format';

interface Props {
  art: ArtName;
  label: string;
  kurus: number;
  detail?: string;
}

export function AmountCard({ art, label, kurus, detail }: Props): ReactNode {
  return (
    <BrandCard art={art}>
      <Text variant="smallStrong">{label}</Text>
      <Text variant="display">{formatMoney(kurus)}</Text>
      {detail ? (
        <Text variant="small" color="ink">
          {detail}
        </Text>
      ) : null}
    </BrandCard>
  );
}

export function TodaysEarnings({ earningsKurus, rides, deliveries }: DriverHome['today']): ReactNode {
  const { t } = useTranslation();
  const jobs = `${t('driver.home.rides', { count: rides })} · ${t('driver.home.deliveries', { count: deliveries })}`;
  return <AmountCard art="scooter" label={t('driver.home.earnings')} kurus={earningsKurus} detail={jobs} />;
}
