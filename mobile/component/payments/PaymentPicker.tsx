import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, QueryView, Sheet, Skeleton } from '@/component/common';
import { useAddCard } from './useAddCard';
import type { PaymentChoice } from './usePaymentChoice';
import { methodName } from './wording';

/** A sheet for choosing a method or adding a card. */
export function PaymentPicker({ choice, onClose }: { choice: PaymentChoice; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const pick = ({ id }: { id: string }): void => {
    choice.choose(id);
    onClose();
  };
  const adding = useAddCard(pick);
  const addCard = choice.methods.data?.cardsAccepted && (
    <Button
      variant="outline"
      icon="add"
      label={t('payments.add')}
      busy={adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
  return (
    <Sheet title={t('payments.choose')} onClose={onClose} footer={addCard}>
      <QueryView query={choice.methods} skeleton={<Skeleton rows={2} height={44} />}>
        {({ items }) =>
          items.map((method) => (
            <ChoiceRow
              key={method.id}
              kind="radio"
              label={methodName(method)}
              detail={method.isDefault ? t('payments.default') : undefined}
              checked={method.id === choice.method?.id}
              onPress={() => pick(method)}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
