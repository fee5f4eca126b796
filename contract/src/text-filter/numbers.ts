import { runsOfDigits, type Group } from './numerals';
import type { Span } from './plain';

/** Stands between the fields of a form. Only a whole Turkish number is looked for across it. */
export const FIELD_BREAK = '|';

/** E.164's fifteen, after `00`. It bounds the work at each group, which keeps the search linear. */
const MOST_DIGITS = 17;
const MOBILE = String.raw`5(0[1-9]|[345]\d|61)\d{7}`;
const LANDLINE = String.raw`([2-4][1-8][2468]|850)\d{7}`;
const TURKISH = new RegExp(`^(((00)?90)?0?${MOBILE}|((00)?900?|0)${LANDLINE})$`);
const PADDED_MOBILE = new RegExp(`0${MOBILE}`);
const DATE = String.raw`[0-3]?\d[./-][01]?\d[./-](20)?\d\d`;
const TIME_OR_PRICE = String.raw`[0-2]?\d:[0-5]\d|\d{1,3}(\.\d{3})?[.,]\d\d?`;
const FIGURE = new RegExp(`^(${DATE}|${TIME_OR_PRICE})$`);

/** Neighbouring groups, as one candidate for a number. */
interface Stretch {
  digits: string;
  groups: Group[];
}

function passesIdChecksum(digits: string): boolean {
  const sum = (places: number[]): number => places.reduce((total, place) => total + Number(digits[place]), 0);
  const [odd, even] = [sum([0, 2, 4, 6, 8]), sum([1, 3, 5, 7])];
  return (odd * 7 + even * 9) % 10 === sum([9]) && (odd + even + sum([9])) % 10 === sum([10]);
}

/** Laid out as numbers are, where an address mixes its marks: `No:120/14, 34710`. */
function isEvenlySpaced({ groups }: Stretch): boolean {
  const gaps = groups.slice(1).map(({ gap }) => gap);
  const alike = gaps.every((gap) => gap === gaps[0] && !gap.includes(FIELD_BREAK));
  return alike || gaps.every((gap) => /^[ ().-]{0,3}$/.test(gap));
}

/** A word after the digits is more likely the sentence going on: `+44 7911 123456 on Monday`. */
const isWrittenOut = (stretch: Stretch): boolean =>
  isEvenlySpaced(stretch) && !stretch.groups[stretch.groups.length - 1]?.spelled;

/** With no leading zero, a mobile's ten digits could also be a door and its postcode. */
function isTurkishNumber(stretch: Stretch): boolean {
  const { digits, groups } = stretch;
  if (!TURKISH.test(digits)) return false;
  return digits.length > 10 || isEvenlySpaced(stretch) || groups.every((group) => group.digits.length !== 5);
}

const isIdNumber = (stretch: Stretch): boolean =>
  /^[1-9]\d{10}$/.test(stretch.digits) && passesIdChecksum(stretch.digits) && isEvenlySpaced(stretch);

function isDialledFromAbroad(stretch: Stretch): boolean {
  const plus = /\+[ (]{0,2}$/.test(stretch.groups[0]?.gap ?? '');
  return (plus ? /^[1-9]\d{9,14}$/ : /^00[1-9]\d{9,14}$/).test(stretch.digits) && isWrittenOut(stretch);
}

/** Another country's number as dialled there, or ours with a digit too few or too many. Round figures are sizes. */
function looksLikeANumber(stretch: Stretch): boolean {
  const { digits, groups } = stretch;
  const usualGroups = /^(10|3 7|3 3 4|3 3 2 2)$/.test(groups.map((group) => group.digits.length).join(' '));
  const round = groups.length > 1 && groups.every((group) => /^[1-9]\d*[05]$/.test(group.digits));
  return (/^0[1-9]\d{8,11}$/.test(digits) || (/^[2-9]/.test(digits) && usualGroups && !round)) && isWrittenOut(stretch);
}

const hidesAMobile = ({ digits, groups }: Stretch): boolean => groups.length === 1 && PADDED_MOBILE.test(digits);

/** Words can be read in several ways (`yüz yirmi` is 120, or 100 and 20), so their length alone decides. */
const isSpelledOut = ({ digits, groups }: Stretch): boolean =>
  digits.length >= 8 && groups.every((group) => group.spelled);

/** Surest first, so that a looser rule does not take the floor number that follows a phone number. */
const RULES = [isTurkishNumber, isDialledFromAbroad, isIdNumber, looksLikeANumber, hidesAMobile, isSpelledOut];

/** The positions that belong to a date, a time or a price. */
function figuresIn(text: string): Set<number> {
  const positions = new Set<number>();
  for (const { 0: word, index } of text.matchAll(/\d+([.,:/-]\d+)*/g)) {
    if (!FIGURE.test(word) && !word.split(/[/-]/).every((part) => FIGURE.test(part))) continue;
    for (let at = index; at < index + word.length; at++) positions.add(at);
  }
  return positions;
}

/** The stretches that begin with a group, longest first. */
function stretchesFrom(run: Group[], first: number, taken: Set<Group>): Stretch[] {
  const stretches: Stretch[] = [];
  let digits = '';
  for (const group of run.slice(first, first + MOST_DIGITS)) {
    digits += group.digits;
    if (taken.has(group) || (stretches.length > 0 && digits.length > MOST_DIGITS)) break;
    stretches.unshift({ digits, groups: [...(stretches[0]?.groups ?? []), group] });
  }
  return stretches;
}

/** With the `+` or the bracket that opens it. */
function spanOf(text: string, groups: Group[]): Span {
  const [start, end] = [groups[0]?.start ?? 0, groups[groups.length - 1]?.end ?? 0];
  const opening = text.slice(start, end).split('(')[0]?.includes(')') ? /\+? ?\(\+?$/ : /\+$/;
  const opened = opening.exec(text.slice(Math.max(0, start - 3), start))?.[0].trimStart() ?? '';
  return { start: start - opened.length, end };
}

/** Phone numbers and national id numbers, in a plain text. */
export function numbersIn(text: string): Span[] {
  const figures = figuresIn(text);
  const onlyFigures = ({ groups }: Stretch): boolean => groups.every(({ start }) => figures.has(start));
  const spans: Span[] = [];
  const taken = new Set<Group>();
  for (const run of runsOfDigits(text)) {
    for (const rule of RULES) {
      for (let first = 0; first < run.length; first++) {
        const number = stretchesFrom(run, first, taken).find((stretch) => rule(stretch) && !onlyFigures(stretch));
        if (!number) continue;
        for (const group of number.groups) taken.add(group);
        spans.push(spanOf(text, number.groups));
      }
    }
  }
  return spans;
}
