import type { DriverHome, DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, StatTile } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { formatNumber } from '@/utils/format';
import { useObservable } from '@/utils/observable';
import { TodaysEarnings } from './AmountCard';
import { BalanceRow, CashCeilingBanner } from './Balance';
import { DocumentsTile, EligibilityBanner } from './Eligibility';
import { outbox } from './outbox';
import { currentStage } from './stages';

/** The way back to the job. One that was finished in a dead zone needs none, though the server still has it running. */
export function OpenJob({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const stage = currentStage(job, useObservable(outbox));
  if (!stage) return null;
  return (
    <Card tone="live" onPress={() => goToWorkspace('ActiveJob', { kind: job.kind, id: job.id })}>
      <ListRow
        icon="scooter"
        iconTone="brand"
        title={`${t(`driver.job.active.${job.kind}`)} #${job.code}`}
        subtitle={t(stage === 'cash' ? 'driver.home.confirmCash' : 'driver.home.backToJob')}
      />
    </Card>
  );
}

export function Today({ home: { today, ratingAvg, barredBy } }: { home: DriverHome }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EligibilityBanner barredBy={barredBy} />
      <CashCeilingBanner />
      <TodaysEarnings {...today} />
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          art="star"
          value={ratingAvg === null ? t('driver.home.new') : formatNumber(ratingAvg, 1)}
          label={t('driver.home.rating')}
          className="min-w-[120px] grow"
        />
        <DocumentsTile barredBy={barredBy} />
      </View>
      <Card bare className="gap-1.5 px-3.5 py-1.5">
        <BalanceRow />
        <ListRow icon="receipt-outline" title={t('driver.past.title')} onPress={() => goToWorkspace('PastJobs')} />
      </Card>
    </>
  );
}
