import type { PricedLine } from '@moto/contract/basket';
import type { Restaurant } from '@moto/contract/restaurants';
import { t } from 'i18next';
import { formatMoney } from '@/utils/format';
import type { MenuChange } from './basket/lines';

/** "20–30 min" */
export function etaRange({ etaMinutes }: Pick<Restaurant, 'etaMinutes'>): string | null {
  return etaMinutes && t('common.minutes', { minutes: `${etaMinutes.from}–${etaMinutes.to}` });
}

/** "Medium · Pickles · “no onions”" */
export function lineDetails({ options, note }: PricedLine): string {
  return [...options.map(({ name }) => name), ...(note ? [`“${note}”`] : [])].join(' · ');
}

/** "2 × Chicken dürüm, Ayran" */
export function linesSummary(lines: readonly PricedLine[]): string {
  return lines.map(({ qty, nameSnapshot }) => (qty > 1 ? `${qty} × ${nameSnapshot}` : nameSnapshot)).join(', ');
}

/** One sentence to a line. */
export function describeChanges(changes: MenuChange[]): string {
  const sentences = changes.map((change) => {
    const { nameSnapshot: name, unitPriceKurus } = change.line;
    return 'reason' in change
      ? t(`food.changes.${change.reason}`, { name })
      : t('food.changes.price', { name, was: formatMoney(unitPriceKurus), now: formatMoney(change.nowKurus) });
  });
  return [...new Set(sentences)].join('\n');
}
