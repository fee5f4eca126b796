import { fold } from '../folding';

/** From `start` up to, and without, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Where a global pattern matches. */
export function spansOf(pattern: RegExp, text: string, accept?: (match: string) => boolean): Span[] {
  const spans: Span[] = [];
  // `matchAll` would copy the pattern on every call, which costs more than searching a short text.
  for (let match; (match = pattern.exec(text));)
    if (accept?.(match[0]) !== false) spans.push({ start: match.index, end: pattern.lastIndex });
  return spans;
}

/** Text as a reader takes it in: lower-case ASCII, whatever script, width or ornament it was typed in. */
export interface PlainText {
  text: string;
  /** For each character of `text`, where it came from. */
  sources: Span[];
}

/** Format marks, and the fillers that are letters or symbols by category but draw nothing. */
const INVISIBLE = /[\p{Cf}\u115f\u1160\u3164\uffa0\u2800]/u;
const LETTER = /\p{L}/u;
const DASH = /[\p{Pd}\u2212]/u;
/** Circled digits that Unicode does not decompose: each row counts from one to nine. */
const CIRCLED_ROWS = ['⓵⓶⓷⓸⓹⓺⓻⓼⓽', '❶❷❸❹❺❻❼❽❾', '➀➁➂➃➄➅➆➇➈', '➊➋➌➍➎➏➐➑➒'];
const CIRCLED_ZERO = '⓿';

function toAscii(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 128) return character;
  if (INVISIBLE.test(character)) return '';
  if (character === CIRCLED_ZERO) return '0';
  const row = CIRCLED_ROWS.find((each) => each.includes(character));
  if (row) return String(row.indexOf(character) + 1);
  if (DASH.test(character)) return '-';
  return LETTER.test(character) ? 'x' : '*';
}

/** A few ligatures unfold into a whole phrase. No digit or mark unfolds into more characters than this. */
const LONGEST_UNFOLDING = 4;
const MOST_REMEMBERED = 20_000;
const remembered = new Map<string, string>();

function plainOf(character: string): string {
  let plain = remembered.get(character);
  if (plain !== undefined) return plain;
  plain = Array.from(fold(character).slice(0, LONGEST_UNFOLDING), toAscii).join('').replace(/\s/g, ' ');
  if (remembered.size === MOST_REMEMBERED) remembered.clear();
  remembered.set(character, plain);
  return plain;
}

export function plainText(typed: string): PlainText {
  const characters: string[] = [];
  const sources: Span[] = [];
  let at = 0;
  for (const character of typed) {
    const source = { start: at, end: (at += character.length) };
    const plain = plainOf(character);
    const previous = sources[sources.length - 1];
    const addsNothing = plain === '' || (plain === ' ' && characters[characters.length - 1] === ' ');
    if (addsNothing && previous) previous.end = source.end;
    else {
      for (const each of plain) {
        characters.push(each);
        sources.push(source);
      }
    }
  }
  return { text: characters.join(''), sources };
}
