import { sumsToPayWith } from '@moto/contract/banknotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, Divider, IconDisc, Text } from '@/component/common';
import { PaymentChip } from '@/component/payments/PaymentChip';
import { wishesChanged } from '@/store/basket';
import { useAppDispatch } from '@/store/store';
import { formatNumber } from '@/utils/format';
import { useCramped } from '@/utils/useCramped';
import { TipChoice } from './TipChoice';
import type { Checkout } from './useCheckout';

export function PaymentCard({ checkout: { payment, totals, wishes } }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cramped = useCramped();
  const offered = payment.method?.kind === 'cash' ? sumsToPayWith(totals.toPayKurus) : [];
  // A sum that was chosen for another total stays on show for as long as it covers this one.
  const chosen = wishes.payingWithKurus;
  const sums = chosen && !offered.includes(chosen) ? [...offered, chosen].sort((a, b) => a - b) : offered;
  return (
    <Card bare className="gap-1 px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        {!cramped && <IconDisc icon="wallet" tone="soft" />}
        <Text variant="strong" className="grow">
          {t('payments.label')}
        </Text>
        <PaymentChip choice={payment} />
      </View>
      {sums.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('food.wishes.payingWith')}
          className="flex-row flex-wrap items-center gap-x-1.5"
        >
          <Text variant="small" className="w-full">
            {t('food.wishes.payingWith')}
          </Text>
          {sums.map((sum) => (
            <Chip
              key={sum}
              label={`₺${formatNumber(sum / 100)}`}
              selected={sum === wishes.payingWithKurus}
              onPress={() => dispatch(wishesChanged({ payingWithKurus: sum === wishes.payingWithKurus ? null : sum }))}
            />
          ))}
        </View>
      )}
      <Divider className="my-1" />
      <TipChoice totals={totals} />
    </Card>
  );
}
