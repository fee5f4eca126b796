import { MINUTE } from '@moto/contract/policy';
import type { TicketStatus } from '@moto/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip, Text, type StatusTone } from '@/component/common';
import { useNow } from '@/services/clock';
import { formatAgo } from '@/utils/format';

const tones: Record<TicketStatus, StatusTone> = { open: 'brand', answered: 'info', closed: 'neutral' };

export function TicketStatusChip({ status, unread }: { status: TicketStatus; unread?: boolean }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`support.status.${status}`)} tone={unread ? 'dark' : tones[status]} />;
}

/** The last line of a ticket's or a job's card: what it is about, and how long ago. */
export function CardFoot({ text, at }: { text: string; at: string }): ReactNode {
  const now = useNow(MINUTE);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Text variant="caption" className="shrink">
        {text}
      </Text>
      <Text variant="caption">{formatAgo(at, now)}</Text>
    </View>
  );
}
