import { TZDate } from '@date-fns/tz';
import { HOUR, MINUTE, policy } from '@moto/contract/policy';

/** Nearly every call asks about now, and each new answer costs a trip through `Intl`. */
let lastAsked = new TZDate(0, policy.timeZone);

/** That moment's minute, whose getters (`getHours`, `getDay`) read the city's wall clock. */
export function inCity(moment: Date): TZDate {
  const minute = Math.floor(+moment / MINUTE) * MINUTE;
  if (+lastAsked !== minute) lastAsked = new TZDate(minute, policy.timeZone);
  return lastAsked;
}

/** Midnight in the city, `days` days from the given moment's day. */
export function startOfCityDay(moment: Date, days = 0): Date {
  const local = inCity(moment);
  return new Date(+new TZDate(local.getFullYear(), local.getMonth(), local.getDate() + days, policy.timeZone));
}

/** The city's calendar date, as YYYY-MM-DD. */
export function cityDate(moment: Date): string {
  return inCity(moment).toISOString().slice(0, 10);
}

/** A business day does not end at midnight, which is the middle of a night shift. */
const BUSINESS_DAY_STARTS_MS = policy.businessDayStartsAtHour * HOUR;

/** The date of the business day that a moment falls in, as YYYY-MM-DD. */
export function businessDate(moment: Date): string {
  return cityDate(new Date(+moment - BUSINESS_DAY_STARTS_MS));
}

/** When the business day of that date starts, or the one `days` days later. */
export function startOfBusinessDay(date: string, days = 0): Date {
  return new Date(+startOfCityDay(new Date(`${date}T12:00Z`), days) + BUSINESS_DAY_STARTS_MS);
}
