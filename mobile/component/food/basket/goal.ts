import type { Tariff } from '@moto/contract/tariff';
import { t } from 'i18next';
import { formatMoney } from '@/utils/format';

/** What the subtotal is on its way to: first the minimum order, then free delivery. `share` is 1 once both are met. */
export function nextGoal(subtotalKurus: number, tariff: Tariff): { text: string; share: number } {
  const short = subtotalKurus < tariff.minimumOrderKurus;
  const goalKurus = short ? tariff.minimumOrderKurus : tariff.freeDeliveryFromKurus;
  const isFree = tariff.deliveryFeeKurus === 0 || subtotalKurus >= goalKurus;
  if (!short && isFree) return { text: t('food.basket.freeDelivery'), share: 1 };
  const amount = formatMoney(goalKurus - subtotalKurus);
  return {
    text: t(short ? 'food.basket.toMinimum' : 'food.basket.toFree', { amount }),
    share: subtotalKurus / goalKurus,
  };
}
