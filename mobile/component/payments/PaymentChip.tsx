import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/component/common';
import { PaymentPicker } from './PaymentPicker';
import type { PaymentChoice } from './usePaymentChoice';
import { methodIcons, methodName } from './wording';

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
