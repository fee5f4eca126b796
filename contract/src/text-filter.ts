import { emailsIn } from './text-filter/emails';
import { FIELD_BREAK, numbersIn } from './text-filter/numbers';
import { plainText, type Span } from './text-filter/plain';

export const REMOVED = '•••';

/** In the order of the text. They can overlap: `05320000001@example.com`. */
function contactDetailsIn(typed: string): Span[] {
  const { text, sources } = plainText(typed);
  return [...emailsIn(text), ...numbersIn(text)]
    .map(({ start, end }) => ({ start: sources[start]?.start ?? 0, end: sources[end - 1]?.end ?? 0 }))
    .sort((a, b) => a.start - b.start);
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

/** Text that another user will read loses phone numbers, e-mail addresses and national id numbers. */
export function withoutContactDetails(text: string): string {
  return cut(text, { start: 0, end: text.length }, contactDetailsIn(text));
}

/** The same for fields that are read together, in the order given, so that a number cannot be spread over them. */
export function fieldsWithoutContactDetails<Name extends string>(fields: Record<Name, string>): Record<Name, string> {
  const entries = Object.entries<string>(fields);
  const joined = entries.map(([, text]) => text).join(FIELD_BREAK);
  const spans = contactDetailsIn(joined);
  let start = 0;
  const cleaned = entries.map(([name, text]) => {
    const part = { start, end: start + text.length };
    start = part.end + FIELD_BREAK.length;
    return [name, cut(joined, part, spans)];
  });
  return Object.fromEntries(cleaned) as Record<Name, string>;
}

/** For telling the writer. */
export function hasContactDetails(text: string): boolean {
  return contactDetailsIn(text).length > 0;
}
