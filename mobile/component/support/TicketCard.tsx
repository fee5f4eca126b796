import type { TicketSummary } from '@moto/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '@/component/common';
import { CardFoot, TicketStatusChip } from './TicketParts';
import { categoryIcons, reportSummary, ticketLine, whyOpened } from './wording';

interface Props {
  ticket: TicketSummary;
  onPress: () => void;
}

export function TicketCard({ ticket, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { category, status, unread, lastMessage, createdAt } = ticket;
  const preview = lastMessage?.from === 'user' ? t('support.youWrote', { text: lastMessage.text }) : lastMessage?.text;
  return (
    <Card tone={unread ? 'live' : 'quiet'} onPress={onPress} className="gap-2">
      <ListRow
        icon={categoryIcons[category]}
        iconTone={unread ? 'brand' : 'mist'}
        title={t(`support.category.${category}`)}
        trailing={<TicketStatusChip status={status} unread={unread} />}
      />
      <Text variant={unread ? 'smallStrong' : 'small'} numberOfLines={2}>
        {preview ?? whyOpened(category) ?? reportSummary(ticket)}
      </Text>
      <CardFoot text={ticketLine(ticket)} at={lastMessage?.at ?? createdAt} />
    </Card>
  );
}
