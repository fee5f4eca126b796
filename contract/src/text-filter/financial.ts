import { isValidIban, isValidTaxNumber } from './checksums';
import { TURKISH_NUMBER } from './numbers';
import { spansOf, type Span } from './plain';

/** A digit too few or too many still counts: an agent has to see the slip, and nobody else the rest. */
const TURKISH_IBAN = /(?<![a-z])tr[ :-]{0,2}\d(?:(?:[ .-]?\d){23}|(?:[ .-]?\d){21,25})(?!\d)/g;
const IBAN_WITHOUT_COUNTRY = /(?<!\d ?)\d\d(?: ?\d{4}){5} ?\d\d(?!\d)/g;
const FOREIGN_IBAN = /\b[a-z]{2}\d\d ?[a-z\d]{4}(?: ?(?=[a-z]{0,3}\d)[a-z\d]{4}){2,6}(?: ?\d{1,3})?\b/g;

const TAX_LABEL = String.raw`\b(?:vkn|v\.? ?(?:no|d)|vergi(?: kimlik)? ?(?:no|numara|dairesi)[a-z]{0,5}|(?:tax|vat) (?:no|number|id))`;
/** A sole trader's tax number is their national id number, which never begins with a zero. */
const NAMED_TAX_NUMBER = new RegExp(
  String.raw`(?=\d)(?<=${TAX_LABEL}(?:\W?[a-z]{1,3})?\W{0,3})(?:[1-9]\d{10}|\d(?: ?\d){9})(?!\d)`,
  'g',
);
const TEN_DIGITS = /(?<![\d+][ (]{0,2})\d{10}(?!\d)/g;

const compact = (iban: string): string => iban.replaceAll(' ', '');
const couldBeAPhone = (digits: string): boolean => digits.startsWith('05') || TURKISH_NUMBER.test(digits);

/** IBANs, and the tax numbers that are named as such, in a plain text. */
export function financialNumbersIn(text: string): Span[] {
  return [
    ...spansOf(TURKISH_IBAN, text),
    ...spansOf(IBAN_WITHOUT_COUNTRY, text, (digits) => isValidIban(`tr${compact(digits)}`)),
    ...spansOf(FOREIGN_IBAN, text, (iban) => isValidIban(compact(iban))),
    ...spansOf(NAMED_TAX_NUMBER, text),
  ];
}

/** Tax numbers with no word before them, as in the answer to an agent's question. */
export function bareTaxNumbersIn(text: string): Span[] {
  return spansOf(TEN_DIGITS, text, (digits) => isValidTaxNumber(digits) && !couldBeAPhone(digits));
}
