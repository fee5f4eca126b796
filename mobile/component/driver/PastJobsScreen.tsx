import type { DriverJob } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/component/calls/ContactRow';
import { Card, DishPicture, ListRow, PagedList, Screen, StatusChip, Text } from '@/component/common';
import { formatDateTime, formatMoney } from '@/utils/format';
import { PaidAfterAll } from './PaidAfterAll';
import { usePastJobs } from './queries';
import { breakOf } from './stages';
import { rideArt } from './wording';

function PastJob({ job }: { job: DriverJob }): ReactNode {
  const { t } = useTranslation();
  const broke = breakOf(job, []);
  return (
    <Card className="gap-2">
      <ListRow
        leading={<DishPicture picture={job.kind === 'order' ? job.restaurant : rideArt} size={52} />}
        label={t(`driver.kind.${job.kind}`)}
        title={`#${job.code}`}
        subtitle={`${job.neighbourhood}\n${formatDateTime(job.endedAt ?? job.createdAt)}`}
        trailing={
          <View className="flex-row items-center gap-2">
            {broke && (
              <StatusChip
                tone="neutral"
                label={t(broke === 'unpaid' ? 'driver.cash.notPaid' : 'driver.past.cancelled')}
              />
            )}
            {job.earningsKurus > 0 && <Text variant="heading">{formatMoney(job.earningsKurus)}</Text>}
            <ContactRow job={job} to="customer" variant="icon" />
          </View>
        }
      />
      <PaidAfterAll job={job} />
    </Card>
  );
}

export default function PastJobsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('driver.past.title')} scroll={false}>
      <PagedList
        query={usePastJobs()}
        renderItem={(job) => <PastJob job={job} />}
        empty={{ art: 'scooter', title: t('driver.past.empty'), body: t('driver.past.emptyBody') }}
      />
    </Screen>
  );
}
