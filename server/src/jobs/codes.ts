import { randomInt } from 'node:crypto';
import { plainDigits } from '@moto/contract/digits';

/** No letter or digit that is easily misread or misheard for another, and no vowel, so a code spells nothing. */
const CODE_LETTERS = 'BCDFGHJKLMNPRSTVYZ';
const CODE_DIGITS = '23456789';

export function newCode(): string {
  const pick = (from: string): string => from.charAt(randomInt(from.length));
  return [CODE_LETTERS, CODE_DIGITS, CODE_LETTERS, CODE_DIGITS].map(pick).join('');
}

/** A job's code or a ticket's reference, as someone reads it out: "#k7 m4" gives "K7M4". */
export function readCode(typed: string): string {
  return plainDigits(typed).toUpperCase().replace(/[\s#]/g, '');
}
