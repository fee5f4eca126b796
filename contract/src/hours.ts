import { z } from 'zod';

export const MINUTES_A_DAY = 24 * 60;

const minuteOfDay = z
  .int()
  .min(0)
  .max(MINUTES_A_DAY - 1);

/** `day` 0 is Monday; `from` and `to` are minutes after midnight. A `to` that is not after `from` is on the next day. */
export const openingRange = z.object({ day: z.int().min(0).max(6), from: minuteOfDay, to: minuteOfDay });
export type OpeningRange = z.infer<typeof openingRange>;

export const RANGES_A_DAY = 3;
export const weekDays = [0, 1, 2, 3, 4, 5, 6] as const;

/** An empty list never opens. */
export const weeklyHours = z.array(openingRange).max(weekDays.length * RANGES_A_DAY);

export function everyDay(from: number, to: number): OpeningRange[] {
  return weekDays.map((day) => ({ day, from, to }));
}

export const roundTheClock = everyDay(0, 0);
