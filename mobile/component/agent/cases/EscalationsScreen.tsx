import { caseFilter, type CaseSummary } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/component/common';
import { CardFoot, TicketStatusChip } from '@/component/support/TicketParts';
import { reportSummary, ticketLine } from '@/component/support/wording';
import { useCases } from '../queries';
import { QueueScreen, type QueueCardProps } from '../QueueScreen';
import { useQueueFilters } from '../useQueueFilters';
import { CaseDetail } from './CaseDetail';
import { RatingStars } from './RatingStars';

function CaseCard({ item, selected, onPress }: QueueCardProps<CaseSummary>): ReactNode {
  const { t } = useTranslation();
  const { category, status, rating, lastMessage, waitingSince, createdAt } = item;
  const preview =
    lastMessage?.from === 'agent'
      ? t('agent.cases.weWrote', { text: lastMessage.text })
      : (lastMessage?.text ?? rating?.comment ?? reportSummary(item));
  return (
    <Card tone={selected ? 'live' : 'quiet'} onPress={onPress} className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="shrink grow">
          {t(`support.category.${category}`)}
        </Text>
        <TicketStatusChip status={status} />
      </View>
      {rating && <RatingStars rating={rating} />}
      {preview ? (
        <Text variant="small" color="ink" numberOfLines={1}>
          {preview}
        </Text>
      ) : null}
      <CardFoot text={ticketLine(item)} at={waitingSince ?? lastMessage?.at ?? createdAt} />
    </Card>
  );
}

export default function EscalationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, controls, noMatch } = useQueueFilters(t('agent.cases.search'), caseFilter.options, (filter) =>
    t(`agent.cases.filter.${filter}`),
  );
  return (
    <QueueScreen
      query={useCases(query)}
      filters={controls}
      empty={noMatch ?? { art: 'headphones', title: t('agent.cases.empty'), body: t('agent.cases.emptyBody') }}
      itemTitle={t('agent.cases.one')}
      ItemCard={CaseCard}
      Detail={CaseDetail}
    />
  );
}
