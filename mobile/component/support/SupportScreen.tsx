import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallSupportButton } from '@/component/calls/CallSupportButton';
import { BrandCard, CountTabs, FloatingPlus, PagedList, Screen, Text } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useTicketCounts, useTickets } from './queries';
import { TicketCard } from './TicketCard';

const states = ['active', 'closed'] as const;

export default function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof states)[number]>('active');
  const tickets = useTickets(state);
  const counts = useTicketCounts({ staleTime: 0 }).data;
  const tabs = states.map((key) => ({ key, label: t(`support.${key}`), count: counts?.[key] }));

  return (
    <Screen
      title={t('support.title')}
      scroll={false}
      floating={<FloatingPlus label={t('support.newTicket')} onPress={() => goTo('NewTicket')} />}
    >
      <PagedList
        query={tickets}
        header={
          <View className="gap-1">
            <BrandCard art="headphones">
              <Text variant="heading">{t('support.needAHand')}</Text>
              <Text variant="small" color="ink">
                {t('support.numberHidden')}
              </Text>
              <CallSupportButton small tone="dark" className="mt-2" />
            </BrandCard>
            <CountTabs tabs={tabs} value={state} onChange={setState} />
          </View>
        }
        empty={{ art: 'clipboard', title: t(`support.empty.${state}`), body: t('support.empty.body') }}
        renderItem={(ticket) => <TicketCard ticket={ticket} onPress={() => goTo('Ticket', { id: ticket.id })} />}
      />
    </Screen>
  );
}
