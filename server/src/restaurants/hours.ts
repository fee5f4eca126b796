import { MINUTES_A_DAY, type OpeningRange } from '@moto/contract/hours';
import { MINUTE } from '@moto/contract/policy';
import { inCity } from '../platform/local-time';

const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

/** Minutes since Monday began in the city. */
export function minuteOfWeek(moment: Date): number {
  const local = inCity(moment);
  return ((local.getDay() + 6) % 7) * MINUTES_A_DAY + local.getHours() * 60 + local.getMinutes();
}

/** Half-open spans of minutes of the week. Sunday night's overflow becomes a span on Monday morning. */
function spansOf(hours: readonly OpeningRange[]): [number, number][] {
  return hours.flatMap(({ day, from, to }): [number, number][] => {
    const start = day * MINUTES_A_DAY + from;
    const end = day * MINUTES_A_DAY + to + (to > from ? 0 : MINUTES_A_DAY);
    if (end <= MINUTES_A_WEEK) return [[start, end]];
    return [
      [start, MINUTES_A_WEEK],
      [0, end - MINUTES_A_WEEK],
    ];
  });
}

/** The hours as a PostgreSQL multirange, which lets the list ask the database who is open. */
export function asMultirange(hours: readonly OpeningRange[]): string {
  return `{${spansOf(hours)
    .map(([start, end]) => `[${start},${end})`)
    .join(',')}}`;
}

/** The first moment inside the hours from `earliest` on, which may be that moment itself. Null if they never open. */
export function firstOpenMoment(hours: readonly OpeningRange[], earliest: Date): Date | null {
  const minute = minuteOfWeek(earliest);
  const spans = spansOf(hours);
  if (spans.length === 0) return null;
  if (spans.some(([start, end]) => start <= minute && minute < end)) return earliest;
  const wait = Math.min(...spans.map(([start]) => (start - minute + MINUTES_A_WEEK) % MINUTES_A_WEEK));
  return new Date((Math.floor(+earliest / MINUTE) + wait) * MINUTE);
}

/** When the hours next close, seen from a moment inside them. Null if they never do. */
export function closingMoment(hours: readonly OpeningRange[], now: Date): Date | null {
  const minute = minuteOfWeek(now);
  const spans = spansOf(hours);
  for (let openFor = 0; openFor < MINUTES_A_WEEK;) {
    const at = (minute + openFor) % MINUTES_A_WEEK;
    const span = spans.find(([start, end]) => start <= at && at < end);
    if (!span) return new Date((Math.floor(+now / MINUTE) + openFor) * MINUTE);
    openFor += span[1] - at;
  }
  return null;
}
