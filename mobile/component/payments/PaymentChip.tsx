import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChoiceRow, QueryView, Sheet, Skeleton } from '@/component/common';
import { useAddCard } from './useAddCard';
import type { PaymentChoice } from './usePaymentChoice';
import { methodIcons, methodName } from './wording';

function PaymentPicker({ choice, onClose }: { choice: PaymentChoice; onClose: () => void }): ReactNode {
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

/** Shows the chosen method, and opens a sheet to change it or add a card. */
export function PaymentChip({ choice }: { choice: PaymentChoice }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { method } = choice;
  const label = method ? methodName(method) : t('payments.unchosen');
  return (
    <>
      <Chip
        outlined
        icon={method && methodIcons[method.kind]}
        iconAfter="chevron-down"
        label={label}
        name={t('payments.chip', { method: label })}
        onPress={() => setPicking(true)}
        className="shrink"
      />
      {picking && <PaymentPicker choice={choice} onClose={() => setPicking(false)} />}
    </>
  );
}
