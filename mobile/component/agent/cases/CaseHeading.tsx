import type { DeskCase } from '@moto/contract/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallBackButton } from '@/component/calls/CallBackButton';
import { Button, Text } from '@/component/common';
import { TicketStatusChip } from '@/component/support/TicketParts';
import { useWide } from '@/utils/useWide';
import { useCloseCase } from '../queries';

export function CaseHeading({ ticket: { id, category, status, reference, owner } }: { ticket: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseCase();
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
          <TicketStatusChip status={status} />
        </View>
        <Text variant="small">{`#${reference} · ${who ?? t('agent.deletedAccount')}`}</Text>
      </View>
      <View className="shrink flex-row flex-wrap gap-2">
        {owner && <CallBackButton ticketId={id} tone="secondary" />}
        {status !== 'closed' && (
          <Button
            small
            variant="dark"
            icon="checkmark"
            label={t('agent.cases.close')}
            busy={close.isPending}
            onPress={() => close.mutate({ params: { id } })}
          />
        )}
      </View>
    </View>
  );
}
