import { plainDigits } from '@moto/contract/digits';
import { ParseError, parsePhoneNumberWithError, validatePhoneNumberLength } from 'libphonenumber-js/max';
import type { CountryCode, PhoneNumberType, PhoneNumber } from 'libphonenumber-js/max';
import { Problem } from '../../platform/problem';

export interface Phone {
  /** E.164. */
  number: string;
  country: CountryCode;
}

/** The first is where a number with no country code belongs. */
export type Countries = readonly [CountryCode, ...CountryCode[]];

const mobile: readonly PhoneNumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
/** The library files Turkey's 0850 numbers under VOIP, and its 444 numbers under UAN. */
const businessLine: readonly PhoneNumberType[] = [...mobile, 'FIXED_LINE', 'VOIP', 'UAN'];

function read(cleaned: string, defaultCountry: CountryCode): PhoneNumber {
  try {
    return parsePhoneNumberWithError(cleaned, { defaultCountry, extract: false });
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const length = validatePhoneNumberLength(cleaned, defaultCountry);
    if (length === 'TOO_SHORT') throw new Problem('phone_too_short');
    throw new Problem(length === 'TOO_LONG' ? 'phone_too_long' : 'phone_not_a_number');
  }
}

/** Validity is judged by the number's kind, so a wrong length is told apart by the country's own mobile length. */
function whyInvalid(phone: PhoneNumber): Problem {
  const digits = phone.nationalNumber.replace(/^0/, '').length;
  const expected = phone.countryCallingCode === '90' ? 10 : undefined;
  const length = validatePhoneNumberLength(phone.number);
  if (expected ? digits < expected : length === 'TOO_SHORT') return new Problem('phone_too_short');
  if (expected ? digits > expected : length === 'TOO_LONG') return new Problem('phone_too_long');
  return new Problem('phone_not_a_number');
}

function parse(typed: string, countries: Countries, kinds: readonly PhoneNumberType[]): Phone {
  // Some people put the code in brackets.
  const cleaned = plainDigits(typed).replace(/[()]/g, '').trim();
  const phone = read(cleaned, countries[0]);
  if (!phone.isValid() || phone.ext) throw whyInvalid(phone);
  if (!phone.country || !countries.includes(phone.country)) throw new Problem('phone_country_not_served');
  if (!kinds.some((kind) => kind === phone.getType())) throw new Problem('phone_not_mobile');
  return { number: phone.number, country: phone.country };
}

/** One result however it was typed, or a problem naming the cause. */
export function parseMobile(typed: string, countries: Countries): Phone {
  return parse(typed, countries, mobile);
}

export interface LineRules {
  countries: Countries;
  /** The service's own numbers. Dialling one of them would make a call loop. */
  calls: { pool: readonly string[]; centreNumber: string };
}

/** A restaurant's line may be a landline or a business number, but never a premium number or one of ours. */
export function parseLine(typed: string, { countries, calls }: LineRules): Phone {
  const line = parse(typed, countries, businessLine);
  if (line.number === calls.centreNumber || calls.pool.includes(line.number)) throw new Problem('phone_is_ours');
  return line;
}
