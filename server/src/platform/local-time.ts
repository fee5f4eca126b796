import { TZDate } from '@date-fns/tz';
import { MINUTE, policy } from '@moto/contract/policy';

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
