import { TZDate } from '@date-fns/tz';
import { policy } from '@moto/contract/policy';

/** The same moment, whose getters (`getHours`, `getDay`) read the city's wall clock. */
export function inCity(moment: Date): TZDate {
  return new TZDate(moment, policy.timeZone);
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
