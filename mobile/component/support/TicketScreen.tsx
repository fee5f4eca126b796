import type { Ticket } from '@moto/contract/support';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { threadSkeleton } from '@/component/chat/MessageLog';
import { Banner, PINNED_TEXT_SCALE, QueryView, Screen, Text } from '@/component/common';
import type { ScreenProps } from '@/services/navigation';
import { Composer } from './Composer';
import { useMarkTicketRead, useSendTicketMessage, useTicket } from './queries';
import { Thread } from './Thread';
import { TicketStatusChip } from './TicketParts';
import { TicketReport } from './TicketReport';
import { ticketLine, whyOpened } from './wording';

function Conversation({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { id, status, unread } = ticket;
  const send = useSendTicketMessage({ inlineError: true });
  const markRead = useMarkTicketRead({ inlineError: true }).mutate;
  useEffect(() => {
    if (unread) markRead({ params: { id } });
  }, [id, unread, markRead]);
  const why = whyOpened(ticket.category);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-b border-hairline px-5 pb-3">
        <Text variant="small" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="shrink">
          {ticketLine(ticket)}
        </Text>
        <TicketStatusChip status={status} />
      </View>
      <Thread
        openedAt={ticket.createdAt}
        messages={ticket.messages}
        reader="user"
        authorOf={({ from }) => t(`support.author.${from}`)}
      >
        {why && (
          <Banner icon="information-circle" title={why} body={ticket.cashOff ? t('support.cashOff') : undefined} />
        )}
        <TicketReport ticket={ticket} />
      </Thread>
      <Composer
        key={id}
        ticketId={id}
        label={t(status === 'closed' ? 'support.writeToReopen' : 'support.write')}
        sendLabel={t('support.send')}
        reader="call_centre"
        send={send}
      />
    </>
  );
}

export default function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { t } = useTranslation();
  const ticket = useTicket(route.params.id);
  return (
    <Screen title={t(ticket.data ? `support.category.${ticket.data.category}` : 'support.title')} scroll={false}>
      <QueryView query={ticket} skeleton={threadSkeleton}>
        {(data) => <Conversation ticket={data} />}
      </QueryView>
    </Screen>
  );
}
