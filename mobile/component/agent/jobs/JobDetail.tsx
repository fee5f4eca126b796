import type { DeskJob, DeskJobSummary } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, StatusChip, Text } from '@/component/common';
import { tripName } from '@/component/support/wording';
import { useApiQuery } from '@/services/queries';
import { formatDateTime, formatMoney } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { DetailPane } from '../DetailPane';
import { DriverPanel } from '../drivers/DriverPanel';
import { Fact } from '../Fact';
import { keptFresh } from '../sections';
import { Contacts } from './Contacts';
import { DoorSheet } from './DoorSheet';
import { Remedies } from './Remedies';
import { Timeline } from './Timeline';

/** "Caferağa → Caddebostan". */
export function routeLine({ pickup, drop }: DeskJobSummary): string {
  return [pickup, drop].map(({ neighbourhood, street }) => neighbourhood || street).join(' → ');
}

export function JobHeading({ job }: { job: DeskJobSummary }): ReactNode {
  const { t } = useTranslation();
  const finished = wasFulfilled(job.status);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="heading" className="shrink">
        {tripName(job)}
      </Text>
      <StatusChip label={t(`agent.jobs.status.${job.status}`)} tone={finished ? 'success' : 'info'} />
    </View>
  );
}

function JobFacts({ job }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const [showsDoor, setShowsDoor] = useState(false);
  const method = t(job.paysCash ? 'agent.jobs.cash' : 'agent.jobs.card');
  const paid = job.released && job.paymentStatus !== 'failed' ? 'released' : job.paymentStatus;
  return (
    <Card className="gap-1.5">
      <JobHeading job={job} />
      <Fact label={t('agent.jobs.requested')} value={formatDateTime(job.createdAt)} />
      <Fact label={t('agent.role.customer')} value={job.customerName} />
      <Fact label={t('agent.role.restaurant')} value={job.restaurantName} />
      <Fact label={t('agent.jobs.items')} value={job.items.map(({ qty, name }) => `${qty}× ${name}`).join('\n')} />
      <Fact label={t('agent.jobs.route')} value={routeLine(job)} />
      <Fact label={t('agent.jobs.amount')} value={`${formatMoney(job.amountKurus)} · ${method}`} />
      <Fact label={t('agent.jobs.metered')} value={job.meteredKurus === null ? null : formatMoney(job.meteredKurus)} />
      <Fact label={t('agent.jobs.payment')} value={t(`agent.jobs.paid.${paid}`)} />
      <Button
        small
        variant="outline"
        icon="eye-outline"
        label={t('agent.jobs.showDoor')}
        onPress={() => setShowsDoor(true)}
        className="mt-1.5"
      />
      {showsDoor && <DoorSheet id={job.id} onClose={() => setShowsDoor(false)} />}
    </Card>
  );
}

export function JobDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('GET /desk/jobs/:id', { params: { id } }, keptFresh);
  return (
    <DetailPane query={query}>
      {(job) => (
        <>
          {job.attention && <Banner tone="danger" icon="alert-circle" title={t(`agent.attention.${job.attention}`)} />}
          <JobFacts job={job} />
          <Contacts job={job} />
          <Remedies job={job} />
          {job.driver && <DriverPanel driver={job.driver} />}
          <Timeline entries={job.timeline} />
        </>
      )}
    </DetailPane>
  );
}
