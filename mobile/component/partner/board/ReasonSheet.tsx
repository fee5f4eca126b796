import { kitchenReason, type RestaurantOrder } from '@moto/contract/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceRow, Sheet, Text } from '@/component/common';
import { useCancelAcceptedOrder, useMarkSoldOut, useRejectOrder } from '../queries';

/** Rejects a new order, or cancels an accepted one. */
export function ReasonSheet({ order, onClose }: { order: RestaurantOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<(typeof kitchenReason.options)[number]>();
  const dishes = new Map(
    order.items.filter((line) => !line.removed).map((line) => [line.menuItemId, line.nameSnapshot]),
  );
  // A dish that is missing for a later order may still be on sale today.
  const [ranOut, setRanOut] = useState(dishes.size === 1 && order.status !== 'scheduled' ? [...dishes.keys()] : []);
  const markSoldOut = useMarkSoldOut();
  const step = order.status === 'placed' ? 'reject' : 'cancel';
  const end = { reject: useRejectOrder(), cancel: useCancelAcceptedOrder() }[step];
  const title = t(`partner.ending.${step}Title`, { code: order.code });
  const submit = (): void => {
    end.mutate({ params: { id: order.id }, body: { reason } });
    if (reason === 'sold_out') ranOut.forEach(markSoldOut);
  };
  const footer = (
    <Button
      variant="danger"
      label={t(`partner.ending.${step}`)}
      disabled={!reason}
      busy={end.isPending}
      onPress={submit}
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
      {reason === 'sold_out' && (
        <View>
          <Text variant="label">{t('partner.ending.markSoldOut')}</Text>
          {[...dishes].map(([id, name]) => (
            <ChoiceRow
              key={id}
              kind="checkbox"
              label={name}
              checked={ranOut.includes(id)}
              onPress={() => setRanOut(ranOut.includes(id) ? ranOut.filter((each) => each !== id) : [...ranOut, id])}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
