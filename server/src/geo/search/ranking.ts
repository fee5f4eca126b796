import type { Point } from '@moto/contract/common';
import { metresBetween } from '@moto/contract/geometry';
import { NAME_WORDS, type Catalogue, type Row } from './catalogue';
import type { QueryWord } from './query';
import { NEIGHBOURHOOD_TYPE, typeBySpelling } from './words';

/** The cheapest result comes first. A typo costs 1. */
const cost = {
  wordInArea: 0.2,
  neighbourhoodAsName: 1.5,
  otherStreetType: 0.6,
  unexplainedWord: 3,
  unusedOptionalWord: 0.4,
  untypedNameWord: 0.45,
  perDoublingOfDistance: 0.22,
  notAnArea: 0.1,
};

export interface Candidate {
  row: Row;
  /** What each query word costs as a word of the name. */
  wordCosts: number[];
  /** The name's words that were typed, as bits. */
  typed: number;
  cost: number;
}

const severalBits = (bits: number): boolean => (bits & (bits - 1)) !== 0;
const bitCount = (bits: number): number => (bits === 0 ? 0 : 1 + bitCount(bits & (bits - 1)));

function candidatesFor({ names, rows }: Catalogue, words: QueryWord[]): Iterable<Candidate> {
  const candidates = new Map<number, Candidate>();
  function note(posting: number, wordIndex: number, wordCost: number, mayStart: boolean): void {
    const rowNumber = posting >>> NAME_WORDS;
    let candidate = candidates.get(rowNumber);
    if (!candidate) {
      const row = rows[rowNumber];
      if (!row || !mayStart) return;
      candidate = { row, wordCosts: words.map(() => Infinity), typed: 0, cost: 0 };
      candidates.set(rowNumber, candidate);
    }
    candidate.typed |= posting % (1 << NAME_WORDS);
    candidate.wordCosts[wordIndex] = Math.min(candidate.wordCosts[wordIndex] ?? Infinity, wordCost);
  }

  for (const [index, word] of words.entries()) {
    for (const match of names.matches(word)) {
      // The first letters of a later word begin too many names to say anything by themselves.
      const mayStart = match.whole || index === 0 || word.text.length > 2;
      for (const posting of match.postings) {
        if (match.whole || !severalBits(posting % (1 << NAME_WORDS))) note(posting, index, match.cost, mayStart);
      }
    }
    const next = words[index + 1];
    for (const posting of next ? names.exactly(word.text + next.text) : []) {
      note(posting, index, 0, true);
      note(posting, index + 1, 0, true);
    }
  }
  return candidates.values();
}

/** For each query word, what it costs as the name of each area. */
function areaCostsFor({ areas, areaCount }: Catalogue, words: QueryWord[]): Float32Array[] {
  return words.map((word, index) => {
    const costs = new Float32Array(areaCount).fill(Infinity);
    const joined = [`${words[index - 1]?.text ?? ' '}${word.text}`, `${word.text}${words[index + 1]?.text ?? ' '}`];
    const matches = [...areas.matches(word), ...joined.map((text) => ({ postings: areas.exactly(text), cost: 0 }))];
    for (const match of matches) {
      for (const area of match.postings) costs[area] = Math.min(costs[area] ?? Infinity, match.cost + cost.wordInArea);
    }
    return costs;
  });
}

/** What a word costs where neither the name nor the area has it. */
function leftOverCost(word: QueryWord, row: Row): number {
  const type = typeBySpelling.get(word.text);
  if (word.types & row.types) return 0;
  if (type === NEIGHBOURHOOD_TYPE) return cost.wordInArea;
  if (type) return cost.otherStreetType;
  return word.optional ? cost.unusedOptionalWord : cost.unexplainedWord;
}

function textCost({ row, wordCosts, typed }: Candidate, words: QueryWord[], areaCosts: Float32Array[]): number {
  let total = Math.sqrt(row.wordCount - bitCount(typed)) * cost.untypedNameWord;
  let explained = 0;
  for (const [index, word] of words.entries()) {
    const misread = word.namesNeighbourhood && row.entry.kind !== 'area' ? cost.neighbourhoodAsName : 0;
    const found = Math.min((wordCosts[index] ?? Infinity) + misread, areaCosts[index]?.[row.area] ?? Infinity);
    const wordCost = Math.min(found, leftOverCost(word, row));
    if (wordCost === cost.unexplainedWord) explained--;
    else if (found < Infinity && !word.optional) explained++;
    total += wordCost;
  }
  return explained < 0 ? Infinity : total + (row.entry.kind === 'area' ? 0 : cost.notAnArea);
}

/** The `count` cheapest candidates, in order. */
export function ranked(catalogue: Catalogue, words: QueryWord[], near: Point, count: number): Candidate[] {
  const areaCosts = areaCostsFor(catalogue, words);
  const best: Candidate[] = [];
  for (const candidate of candidatesFor(catalogue, words)) {
    const bar = best[count - 1]?.cost ?? Infinity;
    candidate.cost = textCost(candidate, words, areaCosts);
    if (candidate.cost >= bar) continue;
    candidate.cost += Math.log2(1 + metresBetween(near, candidate.row.entry) / 1000) * cost.perDoublingOfDistance;
    if (candidate.cost >= bar) continue;
    best.splice(best.findLastIndex((other) => other.cost <= candidate.cost) + 1, 0, candidate);
    best.length = Math.min(best.length, count);
  }
  return best;
}
