import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressTitle } from '@/component/addresses/wording';
import { Card, StatusChip, Text, Touchable } from '@/component/common';
import { RateButton } from '@/component/feedback/RateButton';
import { ReorderButton } from '@/component/food/ReorderButton';
import { linesSummary } from '@/component/food/wording';
import { amountOf, type OwnJob } from '@/component/jobs/ownJobs';
import { openJob } from '@/component/jobs/queries';
import { formatMoney, formatSlot } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { useLargeText } from '@/utils/useLargeText';
import { JobSummary } from './JobSummary';

export function JobCard({ job }: { job: OwnJob }): ReactNode {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const summary =
    job.kind === 'order'
      ? linesSummary(job.items.filter((line) => !line.removed))
      : t('history.from', { place: addressTitle({ text: job.pickupText }) });
  return (
    <Card tone={job.endedAt ? 'quiet' : 'live'} testID="past-job">
      <Touchable role="button" onPress={() => openJob(job)} className="gap-2.5 active:opacity-60">
        <JobSummary job={job} />
        <View className={largeText ? '' : 'flex-row items-center gap-3'}>
          <Text variant="small" numberOfLines={2} className={largeText ? '' : 'flex-1'}>
            {summary}
          </Text>
          {(!job.endedAt || wasFulfilled(job.status)) && <Text variant="strong">{formatMoney(amountOf(job))}</Text>}
        </View>
        {job.kind === 'order' && job.deliverAt && !job.endedAt ? (
          <StatusChip
            icon="calendar-outline"
            label={t('food.later.for', { slot: formatSlot(job.deliverAt) })}
            className="self-start"
          />
        ) : null}
        {job.refundedKurus > 0 && (
          <StatusChip
            tone="success"
            icon="arrow-undo"
            label={t('refunds.refunded', { amount: formatMoney(job.refundedKurus) })}
            className="self-start"
          />
        )}
      </Touchable>
      {job.endedAt && (
        <View className="flex-row flex-wrap gap-x-2">
          <RateButton jobId={job.id} kind={job.kind} small variant="outline" className="mt-3 grow" />
          {job.kind === 'order' && <ReorderButton order={job} small className="mt-3 grow" />}
        </View>
      )}
    </Card>
  );
}
