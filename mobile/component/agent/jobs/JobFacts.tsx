import type { DeskJob, DeskJobSummary } from '@moto/contract/desk';
import { orderStatus } from '@moto/contract/orders';
import { rideStatus } from '@moto/contract/rides';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, StatusChip, Text } from '@/component/common';
import { CoarseTripMap } from '@/component/map';
import { refundedLinesText } from '@/component/payments/wording';
import { tripName } from '@/component/support/wording';
import { formatDateTime, formatMoney, formatSlot } from '@/utils/format';
import { wasFulfilled } from '@/utils/fulfilled';
import { Fact } from '../Fact';
import { DoorPhotoButton } from './DoorPhotoButton';
import { DoorSheet } from './DoorSheet';
import { MessagesSheet } from './MessagesSheet';

/** "Caferağa → Caddebostan", or the two streets of one neighbourhood. */
export function routeLine({ pickup, drop }: DeskJobSummary): string {
  const local = pickup.neighbourhood === drop.neighbourhood;
  return [pickup, drop].map(({ neighbourhood, street }) => (local && street) || neighbourhood || street).join(' → ');
}

export function JobHeading({ job }: { job: DeskJobSummary }): ReactNode {
  const { t } = useTranslation();
  const status =
    job.kind === 'order'
      ? t(`food.statuses.${orderStatus.parse(job.status)}`)
      : t(`history.rideStatuses.${rideStatus.parse(job.status)}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="heading" className="shrink">
        {tripName(job)}
      </Text>
      <StatusChip label={status} tone={wasFulfilled(job.status) ? 'success' : 'info'} />
    </View>
  );
}

function RefundFact({
  refund: { amountKurus, restaurantKurus, lines },
}: {
  refund: DeskJob['refunds'][number];
}): ReactNode {
  const { t } = useTranslation();
  const borne = restaurantKurus > 0 && t('refunds.byRestaurant', { amount: formatMoney(restaurantKurus) });
  const parts = [formatMoney(amountKurus), refundedLinesText(lines), borne];
  return <Fact label={t('refunds.hasRefund')} value={parts.filter(Boolean).join('\n')} />;
}

export function JobFacts({ job }: { job: DeskJob }): ReactNode {
  const { t } = useTranslation();
  const [showsDoor, setShowsDoor] = useState(false);
  const [showsMessages, setShowsMessages] = useState(false);
  const method = t(`agent.jobs.${job.paymentKind}`);
  const paid = job.released && job.paymentStatus !== 'failed' ? 'released' : job.paymentStatus;
  return (
    <Card bare>
      <CoarseTripMap trip={job} className="h-44" />
      <View className="gap-1.5 p-3.5">
        <JobHeading job={job} />
        <Fact label={t('agent.jobs.requested')} value={formatDateTime(job.createdAt)} />
        <Fact label={t('food.later.when')} value={job.deliverAt ? formatSlot(job.deliverAt) : null} />
        <Fact label={t('agent.role.restaurant')} value={job.restaurantName} />
        <Fact label={t('agent.jobs.items')} value={job.items.map(({ qty, name }) => `${qty}× ${name}`).join('\n')} />
        <Fact label={t('agent.jobs.route')} value={routeLine(job)} />
        <Fact label={t('agent.jobs.amount')} value={`${formatMoney(job.amountKurus)} · ${method}`} />
        <Fact
          label={t('agent.jobs.metered')}
          value={job.meteredKurus === null ? null : formatMoney(job.meteredKurus)}
        />
        <Fact label={t('food.tip.title')} value={job.tipKurus > 0 ? formatMoney(job.tipKurus) : null} />
        <Fact label={t('payments.credit.title')} value={job.creditKurus > 0 ? formatMoney(-job.creditKurus) : null} />
        <Fact
          label={t('agent.jobs.cashTaken')}
          value={job.cashTakenKurus === null ? null : formatMoney(job.cashTakenKurus)}
        />
        <Fact label={t('agent.jobs.payment')} value={t(`agent.jobs.paid.${paid}`)} />
        {job.refunds.map((refund, index) => (
          <RefundFact key={index} refund={refund} />
        ))}
        <Button
          small
          variant="outline"
          icon="eye-outline"
          label={t('agent.jobs.showDoor')}
          onPress={() => setShowsDoor(true)}
          className="mt-1.5"
        />
        <Button
          small
          variant="outline"
          icon="chatbubbles-outline"
          label={t('chat.desk.show')}
          onPress={() => setShowsMessages(true)}
        />
        {job.hasDoorPhoto && <DoorPhotoButton key={job.id} jobId={job.id} />}
      </View>
      {showsMessages && <MessagesSheet job={job} onClose={() => setShowsMessages(false)} />}
      {showsDoor && <DoorSheet id={job.id} onClose={() => setShowsDoor(false)} />}
    </Card>
  );
}
