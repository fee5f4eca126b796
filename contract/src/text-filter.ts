const REMOVED = '•••';

const emailAddress = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const tenOrMoreDigits = /\+?\d(?:[\s()-]{0,2}\d){9,}/g;

/** Text that another user will read loses phone numbers, e-mail addresses and national id numbers. */
export function withoutContactDetails(text: string): string {
  return text.replace(emailAddress, REMOVED).replace(tenOrMoreDigits, REMOVED);
}

/** For telling the writer. */
export function hasContactDetails(text: string): boolean {
  return withoutContactDetails(text) !== text;
}
