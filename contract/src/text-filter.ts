import type { Door } from './addresses';
import { emailsIn } from './text-filter/emails';
import { bareTaxNumbersIn, financialNumbersIn } from './text-filter/financial';
import { linksIn } from './text-filter/links';
import { FIELD_BREAK, numbersIn } from './text-filter/numbers';
import { plainText, type Span } from './text-filter/plain';

export const REMOVED = '•••';

/**
 * Nobody reads another's phone number, e-mail address or national id number. IBANs, tax numbers, links and handles
 * reach the call centre, which needs them for refunds, invoices and complaints, and no other user. A restaurant's
 * name and menu are `public`, and keep their links and handles: `Kahve@Moda` reveals no person.
 */
export type Reader = 'user' | 'call_centre' | 'public';

const inOrder = (spans: Span[]): Span[] => spans.sort((a, b) => a.start - b.start);

/** Covers the spans with letters, so that no phone number is found inside an IBAN. */
function masked(text: string, spans: Span[]): string {
  let result = '';
  for (const { start, end } of inOrder(spans)) result = (result + text.slice(result.length, start)).padEnd(end, 'z');
  return result + text.slice(result.length);
}

/** In the order of the text. They can overlap: `05320000001@example.com`. */
function contactDetailsIn(typed: string, reader: Reader): Span[] {
  if (typed === '') return [];
  const { text, sources } = plainText(typed);
  const financial = financialNumbersIn(text);
  const spans =
    reader === 'call_centre'
      ? numbersIn(masked(text, [...financial, ...bareTaxNumbersIn(text)]))
      : [...numbersIn(masked(text, financial)), ...financial];
  const links = reader === 'user' ? linksIn(text) : [];
  return inOrder(
    [...spans, ...links, ...emailsIn(text)].map(({ start, end }) => ({
      start: sources[start]?.start ?? 0,
      end: sources[end - 1]?.end ?? 0,
    })),
  );
}

/** One part of a text, without the spans. It never grows, so it stays within the limit that it was checked against. */
function cut(text: string, part: Span, spans: Span[]): string {
  let kept = '';
  let at = part.start;
  for (const span of spans) {
    const [start, end] = [Math.max(span.start, part.start), Math.min(span.end, part.end)];
    if (start >= end) continue;
    if (start >= at) kept += text.slice(at, start) + REMOVED.slice(0, end - start);
    at = Math.max(at, end);
  }
  return kept + text.slice(at, part.end);
}

/** A text as its reader gets it. The app shows the writer the result of this same function. */
export function withoutContactDetails(text: string, reader: Reader = 'user'): string {
  return cut(text, { start: 0, end: text.length }, contactDetailsIn(text, reader));
}

/** The same for texts that are read together, in the order given, so that a number cannot be spread over them. */
export function textsWithoutContactDetails(texts: readonly string[]): string[] {
  const joined = texts.join(FIELD_BREAK);
  const spans = contactDetailsIn(joined, 'user');
  let start = 0;
  return texts.map((text) => {
    const part = { start, end: start + text.length };
    start = part.end + FIELD_BREAK.length;
    return cut(joined, part, spans);
  });
}

export function fieldsWithoutContactDetails<Name extends string>(fields: Record<Name, string>): Record<Name, string> {
  const cleaned = textsWithoutContactDetails(Object.values(fields));
  return Object.fromEntries(Object.keys(fields).map((name, index) => [name, cleaned[index]])) as Record<Name, string>;
}

export type DoorText = Pick<Door, 'text' | 'building' | 'floor' | 'flat' | 'note'>;

/** The typed fields of a door, and no others, as its courier gets them. */
export function doorWithoutContactDetails({ text, building, floor, flat, note }: DoorText): DoorText {
  return fieldsWithoutContactDetails({ text, building, floor, flat, note });
}

export function hasContactDetails(text: string, reader: Reader = 'user'): boolean {
  return contactDetailsIn(text, reader).length > 0;
}
