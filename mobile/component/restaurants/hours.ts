import type { OpeningRange } from '@moto/contract/hours';
import { t } from 'i18next';
import { writeTime } from '@/utils/clockTime';

export const dayNames = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

const rangeWords = ({ from, to }: OpeningRange): string =>
  from === 0 && to === 0 ? t('food.about.allDay') : `${writeTime(from)}–${writeTime(to)}`;

/** From Monday on: "Monday" and "10:00–14:00, 17:00–22:00". */
export function weekWords(hours: OpeningRange[]): { day: string; times: string }[] {
  return dayNames.map((name, index) => {
    const ranges = hours.filter(({ day }) => day === index).sort((a, b) => a.from - b.from);
    return { day: t(`partner.days.${name}`), times: ranges.map(rangeWords).join(', ') || t('partner.hours.closed') };
  });
}
