import { MINUTES_A_DAY, roundTheClock, weekDays, type OpeningRange } from '@moto/contract/hours';
import { t } from 'i18next';

/** A day's ranges as they are typed. With none, the day is closed. */
export type TypedDay = { from: string; to: string }[];

/** What a day starts with when it is switched on. */
export const USUAL = { from: 10 * 60, to: 22 * 60 };

export const dayNames = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

export function writeTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Reads 9, 930, 9.30, 09:30 and 24:00, since a number pad has no colon. NaN for anything else. */
export function readTime(typed: string): number {
  const [, hours, minutes = '0'] = /^(\d{1,2}?)(?:[:., ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  const total = Number(hours) * 60 + Number(minutes);
  return total <= MINUTES_A_DAY ? total % MINUTES_A_DAY : NaN;
}

export function typedWeek(hours: OpeningRange[]): TypedDay[] {
  return weekDays.map((day) =>
    hours.filter((range) => range.day === day).map(({ from, to }) => ({ from: writeTime(from), to: writeTime(to) })),
  );
}

export function readWeek(week: TypedDay[]): OpeningRange[] {
  return week.flatMap((ranges, day) => ranges.map(({ from, to }) => ({ day, from: readTime(from), to: readTime(to) })));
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
  const days = typedWeek(hours).map((ranges) => ranges.map(({ from, to }) => `${from}–${to}`).join(', '));
  if (new Set(days).size === 1) return t('partner.hours.everyDay', { times: days[0] });
  return dayNames
    .map((name, day) => `${t(`partner.days.${name}`)} ${days[day] || t('partner.hours.closed')}`)
    .join('\n');
}
