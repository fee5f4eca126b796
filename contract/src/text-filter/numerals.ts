import type { Span } from './plain';

/** Digits that were written or said together: `532`, or `beş yüz otuz iki`. */
export interface Group extends Span {
  digits: string;
  spelled: boolean;
  /** What stands between it and the group before. */
  gap: string;
  /** The text explains it as something other than a phone number. `markOrdinary` sets it. */
  ordinary: boolean;
}

const counted = (words: string, first: number, step = 1): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

const VALUES = new Map([
  ...counted('sifir bir iki uc dort bes alti yedi sekiz dokuz', 0),
  ...counted('on yirmi otuz kirk elli altmis yetmis seksen doksan yuz', 10, 10),
  ...counted('zero one two three four five six seven eight nine', 0),
  ...counted('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 10),
  ...counted('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
  ...counted('o oh', 0, 0),
]);
const REPEATS = new Map([...counted('double triple', 2), ...counted('cift', 2)]);

const NUMBER_WORD = new RegExp(
  [...VALUES.keys(), ...REPEATS.keys()].sort((a, b) => b.length - a.length).join('|'),
  'y',
);
/** What Turkish adds to the last word of a number: `…sıfır birden arayın`. */
const CASE_ENDING = /^([dt][ae]n|y?[iu])?$/;
/** A few marks, and at most one of the words that people put between the parts of a number. */
const JOINS = /^[^a-z]{0,6}((x|tire|nokta|bosluk|sonra|ve|dash|dot|then|and)[^a-z]{0,3})?$/;

type Token = Span & { word: string };

/** Turkish runs a number's words together, as in `beşyüzotuziki`. A word that holds anything else gives none. */
function numberWordsIn(word: string, offset: number): Token[] {
  const tokens: Token[] = [];
  let at = (NUMBER_WORD.lastIndex = 0);
  for (let match; (match = NUMBER_WORD.exec(word)); at = NUMBER_WORD.lastIndex)
    tokens.push({ word: match[0], start: offset + at, end: offset + NUMBER_WORD.lastIndex });
  return CASE_ENDING.test(word.slice(at)) ? tokens : [];
}

/** The digits of `before` and `word` as one number, if they are one: `otuz iki`, `five hundred`, `double zero`. */
function combined(before: Group, lastWord: string, word: string): string | undefined {
  const value = VALUES.get(word);
  const repeats = REPEATS.get(lastWord);
  if (value === undefined) return undefined;
  if (repeats) return String(value).repeat(repeats);
  const last = VALUES.get(lastWord) ?? 0;
  const sum = Number(before.digits);
  if (value === 100) return sum > 0 && sum < 10 ? String(sum * 100) : undefined;
  const room = last === 100 ? 100 : last > 0 && last % 10 === 0 ? 10 : 0;
  return value > 0 && value < room ? String(sum + value) : undefined;
}

/** The groups of digits in a plain text, in runs that could be read out as one number. */
export function runsOfDigits(text: string): Group[][] {
  const tokens: Token[] = [];
  for (const { 0: word, 1: digits, index } of text.matchAll(/(\d+)|[a-z]+/g)) {
    if (digits) tokens.push({ word, start: index, end: index + word.length });
    else for (const token of numberWordsIn(word, index)) tokens.push(token);
  }
  const runs: Group[][] = [];
  let run: Group[] = [];
  let lastWord = '';
  for (const { word, start, end } of tokens) {
    const before = run[run.length - 1];
    const gap = text.slice(before?.end ?? 0, start);
    const together = before?.spelled && /^[ -]?$/.test(gap) ? combined(before, lastWord, word) : undefined;
    lastWord = word;
    if (before && together) {
      Object.assign(before, { digits: together, end });
      continue;
    }
    if (!before || !JOINS.test(gap)) runs.push((run = []));
    const spelled = !/^\d/.test(word);
    run.push({ digits: spelled ? String(VALUES.get(word) ?? '') : word, spelled, ordinary: false, gap, start, end });
  }
  return runs;
}
