import { HOUR, policy } from '@moto/contract/policy';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { serverNow } from '@/services/clock';
import { formatDate } from '@/utils/format';

export const spans = ['day', 'week', 'month'] as const;
type Span = (typeof spans)[number];

/** Business days, as YYYY-MM-DD. Both ends are included. */
export interface Days {
  from: string;
  to: string;
}

export interface Period {
  span: Span;
  /** The day that was chosen, which stays in view when the span changes. */
  day: string;
}

const written = (date: Date): string => formatISO(date, { representation: 'date' });

/** Until 05:00 it is still yesterday. */
export function businessToday(): string {
  const moment = new Date(serverNow() - policy.businessDayStartsAtHour * HOUR);
  const digits = { day: '2-digit', month: '2-digit', year: 'numeric', timeZone: policy.timeZone } as const;
  return moment.toLocaleDateString('tr-TR', digits).split('.').reverse().join('-');
}

export const currentPeriod = (span: Span): Period => ({ span, day: businessToday() });

export function daysOf({ span, day }: Period): Days {
  if (span === 'day') return { from: day, to: day };
  const [start, end] = span === 'week' ? [startOfISOWeek, endOfISOWeek] : [startOfMonth, endOfMonth];
  return { from: written(start(parseISO(day))), to: written(end(parseISO(day))) };
}

export function neighbour(period: Period, step: -1 | 1): Period {
  const { from, to } = daysOf(period);
  return { ...period, day: written(addDays(parseISO(step < 0 ? from : to), step)) };
}

export function eachDay({ from, to }: Days): string[] {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(written);
}

export const formatDay = (day: string): string => formatDate(`${day}T12:00Z`);

/** 3 Jan 2027, 4–10 Jan 2027, 29 Mar 2027 – 4 Apr 2027. */
export function formatDays({ from, to }: Days): string {
  if (from === to) return formatDay(to);
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return sameMonth ? `${Number(from.slice(8))}–${formatDay(to)}` : `${formatDay(from)} – ${formatDay(to)}`;
}
