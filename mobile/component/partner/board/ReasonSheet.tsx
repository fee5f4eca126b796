import { kitchenReason, type RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceRow, Sheet, Text } from '@/component/common';
import { useApiMutation } from '@/services/queries';
import { changesBoard } from '../queries';

/** Rejects a new order, or cancels an accepted one. */
export function ReasonSheet({ order, onClose }: { order: RestaurantOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<(typeof kitchenReason.options)[number]>();
  const step = order.status === 'placed' ? 'reject' : 'cancel';
  const end = useApiMutation(`POST /orders/:id/${step}`, changesBoard);
  const title = t(`partner.ending.${step}Title`, { code: order.code });
  const footer = (
    <Button
      variant="danger"
      label={t(`partner.ending.${step}`)}
      disabled={!reason}
      busy={end.isPending}
      onPress={() => end.mutate({ params: { id: order.id }, body: { reason } })}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="body">{t('partner.ending.body')}</Text>
      <View role="radiogroup" aria-label={title}>
        {kitchenReason.options.map((each) => (
          <ChoiceRow
            key={each}
            kind="radio"
            label={t(`partner.reasons.${each}`)}
            checked={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </View>
    </Sheet>
  );
}
