import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addressTitle } from '@/component/addresses/wording';
import { DishPicture, StatusChip, Text } from '@/component/common';
import type { OwnJob } from '@/component/jobs/ownJobs';
import { formatDateTime } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { useNarrow } from '@/utils/useNarrow';

/** The head of a card in History and of a receipt: what it was, when, and how it ended. */
export function JobSummary({ job }: { job: OwnJob }): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const isOrder = job.kind === 'order';
  const fulfilled = wasFulfilled(job.status);
  return (
    <View className="flex-row items-center gap-3">
      {!narrow && <DishPicture picture={isOrder ? job.restaurant : { art: 'motorcycle' }} size={48} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{isOrder ? job.restaurant.name : addressTitle({ text: job.dropText })}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" className="shrink">
            #{job.code} · {formatDateTime(job.createdAt)}
          </Text>
          <StatusChip
            tone={!job.endedAt ? 'dark' : fulfilled ? 'success' : 'danger'}
            label={isOrder ? t(`food.statuses.${job.status}`) : t(`history.rideStatuses.${job.status}`)}
          />
        </View>
      </View>
    </View>
  );
}
