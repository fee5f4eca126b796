import type { Point } from '@moto/contract/common';
import type { Place } from '@moto/contract/geo';
import { placeOf, type Entry } from '../entry';
import { catalogueOf } from './catalogue';
import { parseQuery, type Query } from './query';
import { ranked, type Candidate } from './ranking';
import { isNumber, wordsOf } from './words';

const RESULTS = 8;
/** A long street has an entry per neighbourhood, and the one with the house number may rank further down. */
const SHORTLIST = 24;
const KNOWN_DOOR_BONUS = 0.8;
/** Results this much worse than the best are noise. */
const WORTH_SHOWING = 2.5;

const doorKey = (number: string): string => wordsOf(number).join(' ');

function houseNumberFor({ wordCosts }: Candidate, { words, houseNumber }: Query): string | undefined {
  const bare = words.findLast(
    (word, index) => isNumber(word.text) && word.text.length < 5 && !word.namesNeighbourhood && wordCosts[index] !== 0,
  );
  return houseNumber ?? bare?.text;
}

/** A typed house number stays in the result even where the map does not know its door. */
function resultOf(candidate: Candidate, query: Query): { entry: Entry; place: Place; cost: number } {
  const { entry } = candidate.row;
  const number = entry.kind === 'street' ? houseNumberFor(candidate, query) : undefined;
  const doorAt = (wanted: string): Point | undefined => entry.doors?.find((door) => doorKey(door.number) === wanted);
  const door = number ? (doorAt(doorKey(number)) ?? doorAt(String(parseInt(number)))) : undefined;
  return { entry, place: placeOf(entry, door, number), cost: candidate.cost - (door ? KNOWN_DOOR_BONUS : 0) };
}

/** With no position to search from, results near `centre` come first. */
export function createSearch(entries: readonly Entry[], centre: Point): (q: string, near?: Point) => Place[] {
  const catalogue = catalogueOf(entries);
  return (q, near = centre) => {
    const query = parseQuery(q);
    const results = ranked(catalogue, query.words, near, SHORTLIST)
      .map((candidate) => resultOf(candidate, query))
      .sort((a, b) => a.cost - b.cost);
    const bar = (results[0]?.cost ?? 0) + WORTH_SHOWING;
    return results
      .filter(({ entry, cost }, index) => cost < bar && results.findIndex((other) => other.entry === entry) === index)
      .slice(0, RESULTS)
      .map(({ place }) => place);
  };
}
