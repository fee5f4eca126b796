import type { Entry } from '../entry';
import { Vocabulary } from './vocabulary';
import { nameParts, NEIGHBOURHOOD_TYPE, wordsOf } from './words';

/** A name's posting is one integer: the row, and below it one bit for each word of the name that the term spells. */
export const NAME_WORDS = 8;

export const severalBits = (bits: number): boolean => (bits & (bits - 1)) !== 0;

/** A row is one name of one entry. What ranking reads is kept by column, so that a long scan stays in the cache. */
export interface Catalogue {
  rows: Entry[];
  wordCounts: Uint8Array;
  types: Uint8Array;
  isAlias: Uint8Array;
  /** Rows with the same street, neighbourhood and district share an area number. */
  areaNumbers: Uint32Array;
  lats: Float32Array;
  lngs: Float32Array;
  areaCount: number;
  names: Vocabulary;
  areas: Vocabulary;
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
  const names = new Map<string, number[]>();
  const areas = new Map<string, number[]>();
  const areaNumbers = new Map<string, number>();

  function areaOf({ street = '', neighbourhood, district }: Entry): number {
    const key = `${street},${neighbourhood},${district}`;
    const known = areaNumbers.get(key);
    if (known !== undefined) return known;
    const area = areaNumbers.size;
    const terms = [street, neighbourhood, district].flatMap((name) => termsOf(wordsOf(name)));
    for (const [term] of terms) post(areas, term, area);
    areaNumbers.set(key, area);
    return area;
  }

  const rows = entries
    .flatMap((entry) => [entry.name, ...(entry.aliases ?? [])].map((name) => ({ entry, name })))
    .map(({ entry, name }, row) => {
      const { words, types } = nameParts(name);
      const wordCount = Math.min(words.length, NAME_WORDS - 1);
      // `Mimar Çıkmazı Sokağı` is also written `Mimarçıkmazı`, so its first type is indexed as a word too.
      const indexed = wordsOf(name).slice(0, severalBits(types) ? wordCount + 1 : wordCount);
      for (const [term, positions] of termsOf(indexed)) post(names, term, (row << NAME_WORDS) | positions);
      return { entry, name, wordCount, types: entry.kind === 'area' ? NEIGHBOURHOOD_TYPE : types, area: areaOf(entry) };
    });

  return {
    rows: rows.map(({ entry }) => entry),
    wordCounts: Uint8Array.from(rows, ({ wordCount }) => wordCount),
    types: Uint8Array.from(rows, ({ types }) => types),
    isAlias: Uint8Array.from(rows, ({ entry, name }) => Number(name !== entry.name)),
    areaNumbers: Uint32Array.from(rows, ({ area }) => area),
    lats: Float32Array.from(rows, ({ entry }) => entry.lat),
    lngs: Float32Array.from(rows, ({ entry }) => entry.lng),
    areaCount: areaNumbers.size,
    names: new Vocabulary(names),
    areas: new Vocabulary(areas),
  };
}
