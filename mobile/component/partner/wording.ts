import type { RestaurantOrder } from '@moto/contract/orders';
import type { OwnRestaurant } from '@moto/contract/partner';
import { t } from 'i18next';
import { formatDateTime, formatMoney, formatTime } from '@/utils/format';

export function openingWords({ open, status, switchedOn, away, pausedUntil, opensAt }: OwnRestaurant): string {
  if (open) return t('partner.state.open');
  if (status !== 'listed') return t(`members.hidden.${status}`);
  if (!switchedOn) return t('partner.state.off');
  if (away) return t('partner.state.away');
  // A pause that ends outside the hours does not end in an opening.
  if (pausedUntil && pausedUntil === opensAt) return t('partner.state.paused', { time: formatTime(pausedUntil) });
  return opensAt ? t('partner.state.opens', { time: formatDateTime(opensAt) }) : t('partner.state.noHours');
}

export function itemCount({ items }: RestaurantOrder): number {
  return items.reduce((sum, line) => sum + (line.removed ? 0 : line.qty), 0);
}

/** "2 items · ₺240,00": the food alone, since the delivery fee is not the restaurant's. */
export function orderSummary(order: RestaurantOrder): string {
  return `${t('partner.board.items', { count: itemCount(order) })} · ${formatMoney(order.subtotalKurus)}`;
}

export function sectionWords(section: string): string {
  return section || t('partner.menu.noSection');
}
