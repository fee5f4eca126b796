import { fold } from '@moto/contract/folding';

/** Folded runs of letters or of digits: `Sk.No5` is `sk`, `no`, `5`. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/\p{L}+|\d+/gu) ?? [];
}

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** The ways people write each kind of street. They only rank results, since people mix them up. */
const spellingsByType = [
  ['mahallesi', 'mahalle', 'mah', 'mh'],
  ['sokagi', 'sokak', 'sok', 'sk', 'street'],
  ['caddesi', 'cadde', 'cad', 'cd', 'avenue', 'ave', 'av'],
  ['bulvari', 'bulvar', 'bulv', 'blv', 'bul', 'boulevard', 'blvd', 'bd'],
  ['cikmazi', 'cikmaz', 'cikm', 'ckm', 'cik'],
  ['meydani', 'meydan', 'meyd', 'myd', 'square'],
  ['yokusu', 'yokus'],
];

/** A set of street types is a number with one bit for each. */
export const typeBySpelling = new Map(
  spellingsByType.flatMap((spellings, index) => spellings.map((spelling) => [spelling, 1 << index] as const)),
);
export const NEIGHBOURHOOD_TYPE = 1;

/** Splits `Boğaziçi Çıkmazı Sokağı` into the words that name it and the types that end it. */
export function nameParts(name: string): { words: string[]; types: number } {
  const words = wordsOf(name);
  let types = 0;
  while (words.length > 1) {
    const type = typeBySpelling.get(words.at(-1) ?? '');
    if (!type) break;
    types |= type;
    words.pop();
  }
  return { words, types };
}

/** The same for `Faik Bey Sk.` and `Faikbey Sokağı`. */
export function nameKey(name: string): string {
  const { words, types } = nameParts(name);
  return `${words.join('')} ${types}`;
}

const letters = 'abcdefghijklmnopqrstuvwxyz';

/** Every spelling with one letter dropped, added, changed, or swapped with the next. */
export function oneTypoFrom(word: string): Set<string> {
  const spellings = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const head = word.slice(0, at);
    const rest = word.slice(at + 1);
    spellings.add(head + rest).add(head + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2));
    for (const letter of letters) spellings.add(head + letter + rest).add(head + letter + word.slice(at));
  }
  spellings.delete(word);
  return spellings;
}
