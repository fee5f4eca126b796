import { subtotalOf } from '@moto/contract/pricing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, PINNED_TEXT_SCALE, ProgressBar, Text } from '@/component/common';
import { goTo } from '@/services/navigation';
import { useTariff } from '@/services/service';
import { useAppSelector } from '@/store/store';
import { formatMoney } from '@/utils/format';
import { nextGoal } from './goal';
import { dishCount } from './lines';

/** Draws nothing while the basket is empty. `withGoal` adds how far it is to the minimum or to free delivery. */
export function BasketButton({ withGoal }: { withGoal?: boolean }): ReactNode {
  const { t } = useTranslation();
  const tariff = useTariff();
  const lines = useAppSelector((state) => state.basket.lines);
  if (lines.length === 0) return null;
  const subtotalKurus = subtotalOf(lines);
  const goal = withGoal && tariff && nextGoal(subtotalKurus, tariff);
  return (
    <>
      {goal && (
        <View className="gap-1.5">
          <View className="flex-row items-center gap-1.5">
            <Icon name="scooter" size={18} />
            <Text variant="smallStrong" aria-live="polite" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="shrink">
              {goal.text}
            </Text>
          </View>
          <ProgressBar share={goal.share} />
        </View>
      )}
      <Button
        label={t('food.basket.view')}
        count={dishCount(lines)}
        amount={formatMoney(subtotalKurus)}
        onPress={() => goTo('Checkout')}
      />
    </>
  );
}
