import type { ServerEventData } from '@moto/contract/events';
import { t } from 'i18next';
import { goTo, isWatching } from '@/services/navigation';
import type { Notice } from '@/services/toast';

const newsworthy = [
  'place',
  'accept',
  'reject',
  'delay',
  'remove_line',
  'courier_late',
  'pickup',
  'arriving',
  'unreachable',
  'deliver',
  'cancel',
  'refund',
] as const;

export function orderNotice({ id, code, audience, action }: ServerEventData<'order.status'>): Notice | null {
  const news = newsworthy.find((each) => each === action);
  if (audience !== 'customer' || !news) return null;
  if (isWatching('OrderTracking', id)) return null;
  return {
    title: t(`food.notices.${news}`),
    body: t('food.notices.order', { code }),
    open: () => goTo('OrderTracking', { id }),
  };
}
