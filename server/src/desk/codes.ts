import { plainDigits } from '@moto/contract/digits';

/** A job's code or a ticket's reference, as someone reads it out: "#k7 m4" gives "K7M4". */
export function readCode(typed: string): string {
  return plainDigits(typed).toUpperCase().replace(/[\s#]/g, '');
}
