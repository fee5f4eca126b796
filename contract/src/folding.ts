import { asciiDigits } from './digits';

/** Text as it is compared in searches: `İSKENDER` and `iskender`, `Işık` and `isik` fold to the same letters. */
export function fold(value: string): string {
  return asciiDigits(value.normalize('NFKD'))
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

/** For names and plates, whose spaces people type in any way. */
export function foldWithoutSpaces(value: string): string {
  return fold(value).replaceAll(' ', '');
}
