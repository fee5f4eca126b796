import type { PricedLine } from '@moto/contract/basket';
import type { Restaurant } from '@moto/contract/restaurants';
import { t } from 'i18next';
import { formatMoney } from '@/utils/format';
import type { MenuChange } from './basket/lines';

/** "20–30 min" */
export function etaRange({ etaMinutes }: Pick<Restaurant, 'etaMinutes'>): string | null {
  return etaMinutes && t('common.minutes', { minutes: `${etaMinutes.from}–${etaMinutes.to}` });
}

/** One entry for each group: "Size: Medium", "Leave out: Pickles, Onion". */
export function optionsByGroup({ options }: PricedLine): string[] {
  return [...new Set(options.map(({ group }) => group))].map((group) => {
    const names = options.flatMap((option) => (option.group === group ? option.name : [])).join(', ');
    return group ? `${group.replace(/[:?]$/, '')}: ${names}` : names;
  });
}

/** "Burgers · Size: Medium · “no onions”" */
export function lineDetails(line: PricedLine): string {
  return [line.section, ...optionsByGroup(line), line.note && `“${line.note}”`].filter(Boolean).join(' · ');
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
