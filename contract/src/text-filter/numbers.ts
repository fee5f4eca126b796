import { isValidIdNumber, isValidTaxNumber } from './checksums';
import { runsOfDigits, type Group } from './numerals';
import { markOrdinary } from './ordinary';
import type { Span } from './plain';

/** Stands between the fields of a form. It is a control character, which typed text never holds. */
export const FIELD_BREAK = '\u001f';

const FEWEST_DIGITS = 8;
const MOBILE = String.raw`5(?:0[1-9]|[345]\d|61)\d{7}`;
const LANDLINE = String.raw`(?:[2-4][1-8][2468]|850)\d{7}`;
export const TURKISH_NUMBER = new RegExp(`^(?:${MOBILE}|${LANDLINE})$`);
const WITH_PREFIX = new RegExp(`(?:(?:00)?900?|0)(?:${MOBILE}|${LANDLINE})`, 'y');
const PADDED_MOBILE = new RegExp(`0${MOBILE}`);

/** Neighbouring groups, as one candidate for a number. */
type Stretch = [Group, ...Group[]];

const gapsOf = (groups: Stretch): string[] => groups.slice(1).map(({ gap }) => gap);
/** The lengths of its groups: `4 3 2 2`. */
const layoutOf = (groups: Stretch): string => groups.map(({ digits }) => digits.length).join(' ');
const crossesFields = (groups: Stretch): boolean => gapsOf(groups).some((gap) => gap.includes(FIELD_BREAK));
const hasPlainGaps = (groups: Stretch): boolean => gapsOf(groups).every((gap) => /^(\.|[ ()-]{0,3})$/.test(gap));
const hasEqualGaps = (groups: Stretch): boolean => new Set(gapsOf(groups)).size <= 1 && !crossesFields(groups);
const isDigitByDigit = (groups: Stretch): boolean => groups.every(({ digits }) => digits.length === 1);
const isUnexplained = (groups: Stretch): boolean => !groups.some(({ ordinary }) => ordinary);
const followsPlus = ([first]: Stretch): boolean => /\+[ (]{0,2}$/.test(first.gap.slice(-3));

/** Laid out as numbers are, where an address mixes its marks: `No:120/14, 34710`. */
const isEvenlySpaced = (groups: Stretch): boolean =>
  hasPlainGaps(groups) || (groups.length > 2 && hasEqualGaps(groups));

/** A phone number can end in four digits that look like a time or a price. More than that is no accident. */
const isLargelyOrdinary = (groups: Stretch): boolean =>
  groups.reduce((count, { ordinary, digits }) => count + (ordinary ? digits.length : 0), 0) > 4;

/** Sizes, such as `550 750 1000`. */
const isRound = (groups: Stretch, step: number): boolean =>
  groups.length > 1 && groups.every(({ digits }) => !digits.startsWith('0') && Number(digits) % step === 0);

/** Such as `0532 000 00 01` and `+90 532 0000001`. */
const hasUsualLayoutWithPrefix = (groups: Stretch): boolean =>
  /^(\d\d|(\d )+10|(\d )*[3-8] (7|3 4|3 2 2))$/.test(layoutOf(groups));

/** Few ordinary figures begin with a zero, so any layout counts unless the text explains that zero. */
function isTurkishWithPrefix(groups: Stretch): boolean {
  const [first, second] = groups;
  if (followsPlus(groups) || isDigitByDigit(groups)) return true;
  // The ground floor, or building 90.
  if (/^9?0$/.test(first.digits) && second?.gap.includes(FIELD_BREAK)) return false;
  const usual = hasUsualLayoutWithPrefix(groups);
  if (crossesFields(groups))
    return usual ? !isLargelyOrdinary(groups) : first.digits[0] === '0' && isUnexplained(groups);
  if (first.digits[0] === '0') return !(first.ordinary && isLargelyOrdinary(groups));
  return isUnexplained(groups) && (usual || isEvenlySpaced(groups));
}

/** With no leading zero, a mobile's ten digits could also be a building, a floor, a flat and a code. */
function isBareMobile(groups: Stretch): boolean {
  if (groups.length === 1 || isDigitByDigit(groups)) return true;
  const usual = /^3 (7|3 4|3 2 2)$/.test(layoutOf(groups));
  if (isRound(groups, 50)) return false;
  if (crossesFields(groups)) {
    const skipsAField = gapsOf(groups).some((gap) => gap.includes(FIELD_BREAK.repeat(2)));
    return usual && isUnexplained(groups) && !skipsAField;
  }
  if (usual) return hasEqualGaps(groups) || !isLargelyOrdinary(groups);
  return isUnexplained(groups) && (isEvenlySpaced(groups) || groups.length > 5);
}

/** A word after the digits is more likely the sentence going on: `+44 7911 123456 on Monday`. */
const isWrittenAsANumber = (groups: Stretch): boolean =>
  isUnexplained(groups) && isEvenlySpaced(groups) && !groups[groups.length - 1]?.spelled;

const hasUsualGroups = (groups: Stretch): boolean =>
  groups.length <= 4 && /^(10|3 7|3 3 4|3 3 2 2)$/.test(layoutOf(groups)) && !isRound(groups, 5);

/** One in a hundred runs of eleven digits passes the checksum, so the layout has to fit too. */
function isIdNumber(groups: Stretch, digits: string): boolean {
  if (!isValidIdNumber(digits) || crossesFields(groups)) return false;
  if (/\b(t\.?c|tckn|kimlik)/.test(groups[0].gap.slice(-20))) return true;
  const inShortGroups = hasEqualGaps(groups) && groups.every((group) => group.digits.length <= 3);
  return isUnexplained(groups) && (groups.length === 1 || inShortGroups);
}

interface Rule {
  /** Matches the longest number of this kind that begins at a group. */
  digits: RegExp;
  /** Where shorter ones count too. */
  fewest?: number;
  /** A cheap test of the first group alone. */
  opens?: (first: Group) => boolean;
  fits: (groups: Stretch, digits: string) => boolean;
}

/** The surest come first, so that a looser rule does not take the floor number that follows a phone number. */
const RULES: Rule[] = [
  { digits: WITH_PREFIX, fits: (groups) => hasUsualLayoutWithPrefix(groups) && isEvenlySpaced(groups) },
  { digits: WITH_PREFIX, fits: isTurkishWithPrefix },
  { digits: /[1-9]\d{9,14}/y, fewest: 10, opens: (first) => followsPlus([first]), fits: isWrittenAsANumber },
  { digits: new RegExp(MOBILE, 'y'), fits: isBareMobile },
  {
    digits: new RegExp(LANDLINE, 'y'),
    fits: (groups) => hasEqualGaps(groups) && /^(10|3 3 2 2)$/.test(layoutOf(groups)),
  },
  { digits: /00[1-9]\d{9,14}/y, fewest: 12, fits: isWrittenAsANumber },
  { digits: /[1-9]\d{10}/y, fits: isIdNumber },
  // Another country's number as dialled there, or ours with a digit too few or too many.
  { digits: /0[1-9]\d{8,11}/y, fewest: 10, opens: (first) => !first.ordinary, fits: isWrittenAsANumber },
  { digits: /[2-9]\d{9}/y, fits: (groups) => hasUsualGroups(groups) && isWrittenAsANumber(groups) },
  {
    digits: /\d{10}/y,
    opens: (first) => first.digits.length === 10,
    fits: (groups, digits) => isUnexplained(groups) && isValidTaxNumber(digits),
  },
  // Words can be read in several ways (`yüz yirmi` is 120, or 100 and 20), so their length alone decides.
  {
    digits: /\d{8,17}/y,
    fewest: FEWEST_DIGITS,
    opens: (first) => first.spelled,
    fits: (groups) => groups.every(({ spelled }) => spelled) && isUnexplained(groups),
  },
];

/** With the `+` or the bracket that opens it. */
function spanOf(text: string, groups: Stretch): Span {
  const [start, end] = [groups[0].start, groups[groups.length - 1]?.end ?? 0];
  const opening = text.slice(start, end).split('(')[0]?.includes(')') ? /\+? ?\(\+?$/ : /\+$/;
  const opened = opening.exec(text.slice(Math.max(0, start - 3), start))?.[0].trimStart() ?? '';
  return { start: start - opened.length, end };
}

/** Each rule reads at most 17 digits from each group, which keeps the search linear. */
function numbersInRun(run: Group[]): Stretch[] {
  const digits = run.map((group) => group.digits).join('');
  /** For each place in `digits` where a group ends, the index of the next group. */
  const nextGroupAt = new Uint32Array(digits.length + 1);
  let length = 0;
  run.forEach((group, index) => (nextGroupAt[(length += group.digits.length)] = index + 1));
  const taken = new Set<Group>();

  function longestAt(rule: Rule, first: number, from: number): Stretch | undefined {
    rule.digits.lastIndex = from;
    if (!rule.digits.test(digits)) return undefined;
    const longest = rule.digits.lastIndex;
    for (let to = longest; to >= (rule.fewest ? from + rule.fewest : longest); to--) {
      if (!nextGroupAt[to]) continue;
      const groups = run.slice(first, nextGroupAt[to]) as Stretch;
      if (rule.fits(groups, digits.slice(from, to)) && !groups.some((group) => taken.has(group))) return groups;
    }
    return undefined;
  }

  const numbers: Stretch[] = [];
  for (const rule of RULES) {
    let from = 0;
    run.forEach((group, index) => {
      const number = !taken.has(group) && rule.opens?.(group) !== false && longestAt(rule, index, from);
      from += group.digits.length;
      if (!number) return;
      numbers.push(number);
      for (const each of number) taken.add(each);
    });
  }
  const padded = run.filter((group) => !taken.has(group) && !group.ordinary && PADDED_MOBILE.test(group.digits));
  return [...numbers, ...padded.map((group): Stretch => [group])];
}

const isLongEnough = (run: Group[]): boolean =>
  run.reduce((count, { digits }) => count + digits.length, 0) >= FEWEST_DIGITS;

/** Phone numbers, national id numbers and bare tax numbers, in a plain text. */
export function numbersIn(text: string): Span[] {
  const runs = runsOfDigits(text).filter(isLongEnough);
  if (runs.length > 0) markOrdinary(text, runs);
  return runs.flatMap(numbersInRun).map((groups) => spanOf(text, groups));
}
