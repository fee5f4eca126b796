import type { DeskDriver } from '@moto/contract/desk-drivers';
import type { DriverStatus } from '@moto/contract/driving';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, StatusChip, Text, type StatusTone } from '@/component/common';
import type { QueueCardProps } from '../QueueScreen';

const tones: Partial<Record<DriverStatus, StatusTone>> = {
  submitted: 'brand',
  approved: 'success',
  rejected: 'danger',
};

export function ApplicantCard({ item, selected, onPress }: QueueCardProps<DeskDriver>): ReactNode {
  const { t } = useTranslation();
  const { firstName, plate, status, suspended, pendingDocuments } = item;
  return (
    <Card tone={selected ? 'live' : 'quiet'} onPress={onPress} className="gap-1.5">
      <ListRow
        leading={<Avatar name={firstName} size={44} />}
        title={firstName ?? t('agent.noName')}
        subtitle={plate ?? undefined}
        trailing={
          <StatusChip
            label={t(suspended ? 'agent.drivers.bar.suspended' : `application.step.${status}`)}
            tone={suspended ? 'danger' : (tones[status] ?? 'info')}
          />
        }
      />
      {pendingDocuments > 0 && status !== 'rejected' && (
        <Text variant="label">{t('agent.drivers.toReview', { count: pendingDocuments })}</Text>
      )}
    </Card>
  );
}
