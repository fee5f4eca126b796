import { parsePhoneNumberFromString, parsePhoneNumberWithError, type CountryCode } from 'libphonenumber-js/max';

/** +90532…, 90532…, 0532… and 532… */
export const numberFormats = ['plus', 'digits', 'national', 'bare'] as const;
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
  const phone = parsePhoneNumberWithError(number);
  if (format === 'bare' && phone.country === home) return phone.nationalNumber;
  return phone.format('IDD', { fromCountry: home }).replace(/\D/g, '');
}
