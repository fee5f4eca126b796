import { MINUTES_A_DAY } from '@moto/contract/hours';

export function writeTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Minutes since midnight. Reads 9, 930, 9.30, 09:30 and 24:00, since a number pad has no colon. NaN for anything else. */
export function readTime(typed: string): number {
  const [, hours, minutes = '0'] = /^(\d{1,2}?)(?:[:., ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  const total = Number(hours) * 60 + Number(minutes);
  return total <= MINUTES_A_DAY ? total : NaN;
}
