import type { DeskCase } from '@moto/contract/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallBackButton } from '@/component/calls/CallBackButton';
import { Button, Text } from '@/component/common';
import { TicketStatusChip } from '@/component/support/TicketParts';
import { useWide } from '@/utils/useWide';
import { AttachJobSheet } from './AttachJobSheet';
import { CloseCaseButton } from './CloseCaseButton';

export function CaseHeading({ ticket, seenMessages }: { ticket: DeskCase; seenMessages: number }): ReactNode {
  const { t } = useTranslation();
  const { id, category, status, reference, owner, draft, canAttach, trip } = ticket;
  const [attaching, setAttaching] = useState(false);
  const who = owner && `${t(`agent.role.${owner.side ?? owner.role}`)} ${owner.firstName ?? ''}`;
  return (
    <View
      className={`flex-row flex-wrap items-center gap-3 border-b border-hairline px-5 pb-3 ${useWide() ? 'pt-5' : ''}`}
    >
      <View className="shrink grow">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" aria-level={2} variant="heading" className="shrink">
            {t(`support.category.${category}`)}
          </Text>
          {!draft && <TicketStatusChip status={status} />}
        </View>
        <Text variant="small">{`#${reference} · ${who ?? t('agent.deletedAccount')}`}</Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-2">
        {owner && <CallBackButton ticketId={id} tone="secondary" />}
        {canAttach && (
          <Button
            small
            variant="outline"
            icon="link"
            label={t(trip ? 'agent.cases.reattach' : 'agent.cases.attach')}
            onPress={() => setAttaching(true)}
          />
        )}
        {status !== 'closed' && <CloseCaseButton id={id} seenMessages={seenMessages} />}
      </View>
      {attaching && <AttachJobSheet ticket={ticket} onClose={() => setAttaching(false)} />}
    </View>
  );
}
