import { policy } from '@moto/contract/policy';
import { t } from 'i18next';
import { formatMoney } from '@/utils/format';

/** What the subtotal is on its way to: first the minimum order, then free delivery. `share` is 1 once both are met. */
export function nextGoal(subtotalKurus: number): { text: string; share: number } {
  const { minimumKurus, freeDeliveryFromKurus } = policy.orders;
  if (subtotalKurus >= freeDeliveryFromKurus) return { text: t('food.basket.freeDelivery'), share: 1 };
  const short = subtotalKurus < minimumKurus;
  const goalKurus = short ? minimumKurus : freeDeliveryFromKurus;
  const amount = formatMoney(goalKurus - subtotalKurus);
  return {
    text: t(short ? 'food.basket.toMinimum' : 'food.basket.toFree', { amount }),
    share: subtotalKurus / goalKurus,
  };
}
