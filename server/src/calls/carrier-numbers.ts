import { parsePhoneNumberFromString, parsePhoneNumberWithError, type CountryCode } from 'libphonenumber-js/max';

/** +90532…, 90532… and 0532… */
export const numberFormats = ['plus', 'digits', 'national'] as const;
export type NumberFormat = (typeof numberFormats)[number];

/** E.164 from any of the forms that carriers send, or undefined for what is no number. */
export function readNumber(sent: string, home: CountryCode): string | undefined {
  return [sent, `+${sent}`]
    .map((text) => parsePhoneNumberFromString(text, { defaultCountry: home, extract: false }))
    .find((phone) => phone?.isValid())?.number;
}

export function writeNumber(number: string, format: NumberFormat, home: CountryCode): string {
  if (format === 'plus') return number;
  if (format === 'digits') return number.slice(1);
  return parsePhoneNumberWithError(number).format('IDD', { fromCountry: home }).replace(/\D/g, '');
}
