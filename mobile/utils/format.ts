import { DAY, HOUR, MINUTE, policy, SECOND } from '@moto/contract/policy';
import { t } from 'i18next';
import { currentLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';

type Moment = string | number;

const locales = { tr: 'tr-TR', en: 'en-GB' };
const locale = (): string => locales[currentLanguage()];

export function formatNumber(value: number, decimals = 0): string {
  return value.toLocaleString(locale(), { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
}

/** ₺1.250,50 in Turkish, ₺1,250.50 in English. */
export function formatMoney(kurus: number): string {
  return `${kurus < 0 ? '−' : ''}₺${formatNumber(Math.abs(kurus) / 100, 2)}`;
}

/** 350 m, 1,2 km. */
export function formatDistance(metres: number): string {
  const rounded = metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${formatNumber(metres / 1000, 1)} km`;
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

function inCityTime(moment: Moment, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(locale(), { ...options, timeZone: policy.timeZone }).format(new Date(moment));
}

/** 19:42. */
export function formatTime(moment: Moment): string {
  return inCityTime(moment, { hour: '2-digit', minute: '2-digit' });
}

/** 3 Jan 2027. */
export function formatDate(moment: Moment): string {
  return inCityTime(moment, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Today 19:42, Yesterday 08:10, 3 Jan 2027 19:42. */
export function formatDateTime(moment: Moment): string {
  const date = formatDate(moment);
  const near = {
    [formatDate(serverNow() - DAY)]: t('common.yesterday'),
    [formatDate(serverNow())]: t('common.today'),
    [formatDate(serverNow() + DAY)]: t('common.tomorrow'),
  };
  return `${near[date] ?? date} ${formatTime(moment)}`;
}

/** Just now, 4 min ago, 3 h ago, then the date. */
export function formatAgo(moment: Moment, now = serverNow()): string {
  const age = now - new Date(moment).getTime();
  if (age < MINUTE) return t('common.justNow');
  if (age >= DAY) return formatDate(moment);
  return t('common.ago', { time: formatDuration((age - (age % (age < HOUR ? MINUTE : HOUR))) / SECOND) });
}
