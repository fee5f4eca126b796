import { MINUTES_A_DAY, roundTheClock, weekDays, type OpeningRange } from '@moto/contract/hours';
import { t } from 'i18next';
import { weekWords } from '@/component/restaurants/hours';
import { readTime, writeTime } from '@/utils/clockTime';

/** A day's ranges as they are typed. With none, the day is closed. */
export type TypedDay = { from: string; to: string }[];

/** What a day starts with when it is switched on. */
export const USUAL = { from: 10 * 60, to: 22 * 60 };

export function typedWeek(hours: OpeningRange[]): TypedDay[] {
  return weekDays.map((day) =>
    hours.filter((range) => range.day === day).map(({ from, to }) => ({ from: writeTime(from), to: writeTime(to) })),
  );
}

export function readWeek(week: TypedDay[]): OpeningRange[] {
  const read = (typed: string): number => readTime(typed) % MINUTES_A_DAY;
  return week.flatMap((ranges, day) => ranges.map(({ from, to }) => ({ day, from: read(from), to: read(to) })));
}

export function isRoundTheClock(hours: OpeningRange[]): boolean {
  return (
    hours.length === roundTheClock.length &&
    roundTheClock.every(({ day }) => hours.some((range) => range.day === day && range.from === 0 && range.to === 0))
  );
}

export function hoursSummary(hours: OpeningRange[]): string {
  if (hours.length === 0) return t('partner.state.noHours');
  if (isRoundTheClock(hours)) return t('partner.hours.always');
  const week = weekWords(hours);
  const [times, ...others] = new Set(week.map((each) => each.times));
  if (others.length === 0) return t('partner.hours.everyDay', { times });
  return week.map((each) => `${each.day} ${each.times}`).join('\n');
}
