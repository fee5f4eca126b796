import { calendarDate } from '@moto/contract/applications';
import { t } from 'i18next';
import { z } from 'zod';

const twoDigits = (part = ''): string => part.padStart(2, '0');

/** Day first, as documents print it: "1.3.2031", "01/03/2031" and "01032031" all give 2031-03-01. */
export const typedDate = z
  .string()
  .trim()
  .transform((typed) => {
    const parts = /^(\d{1,2})\D+(\d{1,2})\D+(\d{4})$/.exec(typed) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(typed);
    return parts ? `${parts[3] ?? ''}-${twoDigits(parts[2])}-${twoDigits(parts[1])}` : typed;
  })
  .refine((date) => calendarDate.safeParse(date).success, { error: () => t('application.dateInvalid') });

/** 2031-03-01 as 01.03.2031, the way that the document itself shows it. */
export function printedDate(date: string): string {
  return date.split('-').reverse().join('.');
}
