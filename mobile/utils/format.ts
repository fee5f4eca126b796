import { DAY, HOUR, MINUTE, policy, SECOND } from '@moto/contract/policy';
import { t } from 'i18next';
import { currentLanguage, type Language } from '@/i18n/language';
import { serverNow } from '@/services/clock';

type Moment = string | number;

const locales = { tr: 'tr-TR', en: 'en-GB' };

/** Making a formatter costs far more than using one, so each is made once per language. */
function perLanguage<Formatter>(make: (locale: string) => Formatter): () => Formatter {
  const made: Partial<Record<Language, Formatter>> = {};
  return () => (made[currentLanguage()] ??= make(locales[currentLanguage()]));
}

const withDecimals = (digits: number): (() => Intl.NumberFormat) =>
  perLanguage(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
const inCityTime = (options: Intl.DateTimeFormatOptions): (() => Intl.DateTimeFormat) =>
  perLanguage((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: policy.timeZone }));

const numbers = [withDecimals(0), withDecimals(1), withDecimals(2)] as const;
const times = inCityTime({ hour: '2-digit', minute: '2-digit' });
const dates = inCityTime({ day: 'numeric', month: 'short', year: 'numeric' });
const weekdayNames = inCityTime({ weekday: 'long' });

export function formatNumber(value: number, decimals: 0 | 1 | 2 = 0): string {
  return numbers[decimals]().format(value);
}

/** ₺1.250,50 in Turkish, ₺1,250.50 in English. */
export function formatMoney(kurus: number): string {
  return `${kurus < 0 ? '−' : ''}₺${formatNumber(Math.abs(kurus) / 100, 2)}`;
}

/** 350 m, 1,2 km. The space does not break, so the unit stays with its number. */
export function formatDistance(metres: number): string {
  const rounded = metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded}\u00a0m` : `${formatNumber(metres / 1000, 1)}\u00a0km`;
}

/** 11 min, 5 h 20 min. Never less than a minute. */
export function formatDuration(seconds: number): string {
  const total = Math.max(1, Math.round(seconds / 60));
  const minutes = t('common.minutes', { minutes: total % 60 });
  if (total < 60) return minutes;
  const hours = t('common.hours', { hours: Math.floor(total / 60) });
  return total % 60 ? `${hours} ${minutes}` : hours;
}

/** 4:32. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 19:42. */
export function formatTime(moment: Moment): string {
  return times().format(new Date(moment));
}

/** 3 Jan 2027. */
export function formatDate(moment: Moment): string {
  return dates().format(new Date(moment));
}

/** Today, Yesterday, 3 Jan 2027. */
export function formatDay(moment: Moment): string {
  const date = formatDate(moment);
  const near = {
    [formatDate(serverNow() - DAY)]: t('common.yesterday'),
    [formatDate(serverNow())]: t('common.today'),
    [formatDate(serverNow() + DAY)]: t('common.tomorrow'),
  };
  return near[date] ?? date;
}

/** Monday. */
export function formatWeekday(moment: Moment): string {
  return weekdayNames().format(new Date(moment));
}

/** 3 Jan 2027 19:42, for paper, on which "Today" would not stay true. */
export function formatMoment(moment: Moment): string {
  return `${formatDate(moment)} ${formatTime(moment)}`;
}

/** Today 19:42, 3 Jan 2027 19:42. */
export function formatDateTime(moment: Moment): string {
  return `${formatDay(moment)} ${formatTime(moment)}`;
}

/** Tomorrow 19:30–19:45. */
export function formatSlot(deliverAt: string): string {
  return `${formatDateTime(deliverAt)}–${formatTime(Date.parse(deliverAt) + policy.later.slotMs)}`;
}

/** Just now, 4 min ago, 3 h ago, then the date. */
export function formatAgo(moment: Moment, now = serverNow()): string {
  const age = now - new Date(moment).getTime();
  if (age < MINUTE) return t('common.justNow');
  if (age >= DAY) return formatDate(moment);
  return t('common.ago', { time: formatDuration((age - (age % (age < HOUR ? MINUTE : HOUR))) / SECOND) });
}
