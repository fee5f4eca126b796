const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits in rows of ten, from zero. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let first = codePoint;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return String((codePoint - first) % 10);
}

/** Writes the digits of every script as 0 to 9, and leaves the rest of the text alone. */
export function asciiDigits(text: string): string {
  return text.replace(/[^\P{Nd}0-9]/gu, digitValue);
}

/**
 * A typed or pasted figure as a Latin keyboard would give it: ASCII digits, ASCII in place of the Arabic decimal and
 * thousands marks, and none of the invisible marks that a contact card or a message wraps it in.
 */
export function plainDigits(typed: string): string {
  return asciiDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replaceAll('\u066b', '.')
    .replaceAll('\u066c', ' ');
}
