import { plainDigits } from '@moto/contract/digits';
import { orNotFound } from '../../platform/problem';

/** A province from 01 to 81, up to three letters, then a number. */
const turkishPlate = /^(?:TR)?(0[1-9]|[1-7]\d|8[01])([A-Z]{1,3})(\d{2,5})$/;

/** "34mti218" and "34-MTİ-218" both give "34 MTI 218". */
export function parsePlate(typed: string): string {
  const bare = plainDigits(typed)
    .toUpperCase()
    .replaceAll('İ', 'I')
    .replace(/[\s\p{P}]/gu, '');
  return orNotFound(turkishPlate.exec(bare), 'plate_invalid').slice(1).join(' ');
}
