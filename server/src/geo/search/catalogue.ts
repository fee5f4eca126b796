import type { Entry } from '../entry';
import { Vocabulary } from './vocabulary';
import { nameParts, NEIGHBOURHOOD_TYPE, wordsOf } from './words';

/** A posting is one integer: the row, and below it one bit for each word of the name that the term spells. */
export const NAME_WORDS = 8;

/** One name of one entry. */
export interface Row {
  entry: Entry;
  wordCount: number;
  types: number;
  /** Rows with the same street, neighbourhood and district share this number. */
  area: number;
}

export interface Catalogue {
  rows: Row[];
  areaCount: number;
  names: Vocabulary<number>;
  areas: Vocabulary<number>;
}

/** Each word, and each pair run together, since `İbrahim Paşa` is as often written `İbrahimpaşa`. */
function termsOf(words: string[]): [term: string, positions: number][] {
  return words.flatMap((word, at) => {
    const next = words[at + 1];
    const single: [string, number] = [word, 0b1 << at];
    return next ? [single, [word + next, 0b11 << at]] : [single];
  });
}

function post(postings: Map<string, number[]>, term: string, posting: number): void {
  const list = postings.get(term);
  if (list) list.push(posting);
  else postings.set(term, [posting]);
}

export function catalogueOf(entries: readonly Entry[]): Catalogue {
  const rows: Row[] = [];
  const names = new Map<string, number[]>();
  const areas = new Map<string, number[]>();
  const areaNumbers = new Map<string, number>();

  function areaOf({ street = '', neighbourhood, district }: Entry): number {
    const key = `${street},${neighbourhood},${district}`;
    const known = areaNumbers.get(key);
    if (known !== undefined) return known;
    const area = areaNumbers.size;
    for (const [term] of [street, neighbourhood, district].flatMap((name) => termsOf(wordsOf(name))))
      post(areas, term, area);
    areaNumbers.set(key, area);
    return area;
  }

  for (const entry of entries) {
    for (const name of [entry.name, ...(entry.aliases ?? [])]) {
      const parts = nameParts(name);
      const words = parts.words.slice(0, NAME_WORDS);
      for (const [term, positions] of termsOf(words)) post(names, term, (rows.length << NAME_WORDS) | positions);
      const types = entry.kind === 'area' ? NEIGHBOURHOOD_TYPE : parts.types;
      rows.push({ entry, wordCount: words.length, types, area: areaOf(entry) });
    }
  }
  return { rows, areaCount: areaNumbers.size, names: new Vocabulary(names), areas: new Vocabulary(areas) };
}
