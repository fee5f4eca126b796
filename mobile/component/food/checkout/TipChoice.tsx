import { parsePrice } from '@moto/contract/menu-prices';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Field, Sheet, Text } from '@/component/common';
import { checkoutChanged } from '@/store/basket';
import { useAppDispatch } from '@/store/store';
import { formatMoney, formatNumber } from '@/utils/format';
import type { Checkout } from './useCheckout';

const USUAL_TIPS_KURUS = [1000, 2000, 5000];

interface OtherTipProps {
  mostKurus: number;
  onChoose: (tipKurus: number) => void;
  onClose: () => void;
}

function OtherTip({ mostKurus, onChoose, onClose }: OtherTipProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const tip = parsePrice(typed);
    if (typeof tip !== 'number') return setError(t('food.tip.unreadable'));
    if (tip > mostKurus) return setError(t('food.tip.atMost', { amount: formatMoney(mostKurus) }));
    onChoose(tip);
    onClose();
  };
  return (
    <Sheet title={t('food.tip.title')} onClose={onClose} footer={<Button label={t('food.tip.add')} onPress={submit} />}>
      <Field
        autoFocus
        label={t('food.tip.amount')}
        inputMode="decimal"
        maxLength={20}
        leading={<Text color="body">₺</Text>}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Text variant="small">{t('food.tip.terms')}</Text>
    </Sheet>
  );
}

/** None is chosen at first, and tapping the chosen one takes it back. */
export function TipChoice({ totals: { tipKurus, subtotalKurus } }: Pick<Checkout, 'totals'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typing, setTyping] = useState(false);
  const choose = (chosen: number): void => void dispatch(checkoutChanged({ tipKurus: chosen }));
  const tips = new Set([...USUAL_TIPS_KURUS.filter((tip) => tip <= subtotalKurus), tipKurus].filter(Boolean));
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="small" className="w-full">
        {t('food.tip.ask')}
      </Text>
      <View role="radiogroup" aria-label={t('food.tip.title')} className="shrink flex-row flex-wrap gap-x-1.5">
        {[...tips].map((tip) => {
          const label = `₺${formatNumber(tip / 100, tip % 100 ? 2 : 0)}`;
          return (
            <Chip
              key={tip}
              label={label}
              name={t('food.tip.named', { amount: label })}
              selected={tip === tipKurus}
              onPress={() => choose(tip === tipKurus ? 0 : tip)}
            />
          );
        })}
      </View>
      {[0, ...USUAL_TIPS_KURUS].includes(tipKurus) && (
        <Chip outlined label={t('food.tip.other')} name={t('food.tip.otherNamed')} onPress={() => setTyping(true)} />
      )}
      {typing && <OtherTip mostKurus={subtotalKurus} onChoose={choose} onClose={() => setTyping(false)} />}
    </View>
  );
}
