import type { DeskJobSummary } from '@moto/contract/desk';
import type { CityJob } from '@moto/contract/desk-city';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/component/common';
import { CardFoot } from '@/component/support/TicketParts';
import { formatSlot } from '@/utils/format';
import type { QueueCardProps } from '../QueueScreen';
import { JobHeading, routeLine } from './JobFacts';

export function JobCard({ item, selected, onPress }: QueueCardProps<DeskJobSummary & Partial<CityJob>>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone={selected ? 'live' : 'quiet'} onPress={onPress} className="gap-1">
      <JobHeading job={item} />
      {item.restaurantName ? (
        <Text variant="small" color="ink" numberOfLines={1}>
          {item.restaurantName}
        </Text>
      ) : null}
      {item.deliverAt ? <Text variant="label">{t('food.later.for', { slot: formatSlot(item.deliverAt) })}</Text> : null}
      {item.waiting && <Text variant="label">{t('agent.city.needsCourier')}</Text>}
      {item.alerts.map(({ id, reason, seenAt }) => (
        <Text key={id} variant="smallStrong" color={seenAt ? 'body' : 'danger'}>
          {t(`agent.attention.${reason}`)}
        </Text>
      ))}
      <CardFoot text={routeLine(item)} at={item.createdAt} />
    </Card>
  );
}
