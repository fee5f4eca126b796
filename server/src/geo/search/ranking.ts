import type { Point } from '@moto/contract/common';
import { METRES_PER_DEGREE } from '@moto/contract/geometry';
import type { Entry } from '../entry';
import type { Catalogue } from './catalogue';
import type { Hits } from './hits';
import type { QueryWord } from './query';
import { NEIGHBOURHOOD_TYPE } from './words';

/** The cheapest result comes first. A typo costs 1. */
const cost = {
  wordInArea: 0.2,
  neighbourhoodAsName: 1.5,
  otherStreetType: 0.6,
  unexplainedWord: 3,
  unusedOptionalWord: 0.4,
  untypedNameWord: 0.45,
  untypedStreetType: 0.1,
  alias: 0.3,
  perDoublingOfDistance: 0.22,
};

export interface Candidate {
  entry: Entry;
  cost: number;
  /** The query's words that are not in the name. */
  otherWords: QueryWord[];
}

/** A query word, with what it costs where it is not in the name. */
interface PricedWord {
  word: QueryWord;
  index: number;
  byArea: Float32Array;
  leftOver: number;
}

const bitCount = (bits: number): number => (bits === 0 ? 0 : 1 + bitCount(bits & (bits - 1)));

function leftOverCost({ isType, types, optional }: QueryWord): number {
  if (isType) return types === NEIGHBOURHOOD_TYPE ? cost.wordInArea : cost.otherStreetType;
  return optional ? cost.unusedOptionalWord : cost.unexplainedWord;
}

function priced({ areas, areaCount }: Catalogue, words: QueryWord[]): PricedWord[] {
  return words.map((word, index) => {
    const byArea = new Float32Array(areaCount).fill(Infinity);
    const joined = [`${words[index - 1]?.text ?? ' '}${word.text}`, `${word.text}${words[index + 1]?.text ?? ' '}`];
    for (const match of [...areas.matches(word), { lists: joined.map((text) => areas.exactly(text)), cost: 0 }]) {
      for (const postings of match.lists) {
        for (const area of postings) byArea[area] = Math.min(byArea[area] ?? Infinity, match.cost + cost.wordInArea);
      }
    }
    return { word, index, byArea, leftOver: leftOverCost(word) };
  });
}

/** Infinite where more of the query is unexplained than explained. */
function textCost(catalogue: Catalogue, hits: Hits, hit: number, words: PricedWord[]): number {
  const row = hits.rowNumber(hit);
  const types = catalogue.types[row] ?? 0;
  const area = catalogue.areaNumbers[row] ?? 0;
  const untypedWords = Math.max(0, (catalogue.wordCounts[row] ?? 0) - bitCount(hits.typedWords(hit)));
  let total = Math.sqrt(untypedWords) * cost.untypedNameWord + (catalogue.isAlias[row] ? cost.alias : 0);
  let untypedTypes = types & ~NEIGHBOURHOOD_TYPE;
  let explained = 0;
  for (const { word, index, byArea, leftOver } of words) {
    const misread = word.namesNeighbourhood && types !== NEIGHBOURHOOD_TYPE ? cost.neighbourhoodAsName : 0;
    const found = Math.min(hits.wordCost(hit, index) + misread, byArea[area] ?? Infinity);
    const wordCost = word.types & types ? 0 : Math.min(found, leftOver);
    if (wordCost === cost.unexplainedWord) explained--;
    else if (found < Infinity && !word.optional && !word.isType) explained++;
    total += wordCost;
    untypedTypes &= ~word.types;
  }
  return explained < 0 ? Infinity : total + bitCount(untypedTypes) * cost.untypedStreetType;
}

function distanceCoster({ lats, lngs }: Catalogue, near: Point): (row: number) => number {
  const lngScale = Math.cos((near.lat * Math.PI) / 180);
  return (row) => {
    const degrees = Math.sqrt(((lats[row] ?? 0) - near.lat) ** 2 + (((lngs[row] ?? 0) - near.lng) * lngScale) ** 2);
    return Math.log2(1 + (degrees * METRES_PER_DEGREE) / 1000) * cost.perDoublingOfDistance;
  };
}

/** The `count` cheapest of the hits that were collected for the words, in order. */
export function ranked(catalogue: Catalogue, hits: Hits, words: QueryWord[], near: Point, count: number): Candidate[] {
  const pricedWords = priced(catalogue, words);
  const distanceCost = distanceCoster(catalogue, near);
  const best: { hit: number; cost: number }[] = [];
  let bar = Infinity;
  for (let hit = 0; hit < hits.count; hit++) {
    const text = textCost(catalogue, hits, hit, pricedWords);
    const total = text < bar ? text + distanceCost(hits.rowNumber(hit)) : Infinity;
    if (total >= bar) continue;
    best.splice(best.findLastIndex((other) => other.cost <= total) + 1, 0, { hit, cost: total });
    best.length = Math.min(best.length, count);
    bar = best[count - 1]?.cost ?? Infinity;
  }
  return best.flatMap(({ hit, cost }) => {
    const entry = catalogue.rows[hits.rowNumber(hit)];
    return entry ? { entry, cost, otherWords: words.filter((_, index) => hits.wordCost(hit, index) === Infinity) } : [];
  });
}
