import type { Point } from '@moto/contract/common';
import type { SearchResult } from '@moto/contract/geo';
import { metresBetween } from '@moto/contract/geometry';
import { placeOf, type Entry } from '../entry';
import { catalogueOf } from './catalogue';
import { Hits } from './hits';
import { parseQuery, type Query } from './query';
import { ranked, type Candidate } from './ranking';
import { nameKey, wordsOf } from './words';

const RESULTS = 8;
/** A long street has an entry per neighbourhood, and the one with the house number may rank further down. */
const SHORTLIST = 24;
const KNOWN_DOOR_BONUS = 0.8;
/** Results this much worse than the best are noise. */
const WORTH_SHOWING = 2.5;

/** A street on a boundary, or a café mapped twice, is listed once. */
const SAME_PLACE_M = 250;

const doorKey = (number: string): string => wordsOf(number).join(' ');

/** A bare number is the house's unless it is a postcode or part of a name, as in `19 Mayıs` and `1453. Sokak`. */
function houseNumberFor({ entry, otherWords }: Candidate, { houseNumber }: Query): string | undefined {
  const bare = otherWords.find(({ text }) => /^\d{1,4}$/.test(text) && !wordsOf(entry.neighbourhood).includes(text));
  return houseNumber ?? bare?.text;
}

/** A typed house number stays in the result even where the map does not know its door. */
function resultOf(candidate: Candidate, query: Query): { entry: Entry; place: SearchResult; cost: number } {
  const { entry } = candidate;
  const number = entry.kind === 'street' ? houseNumberFor(candidate, query) : undefined;
  const doorAt = (wanted: string): Point | undefined => entry.doors?.find((door) => doorKey(door.number) === wanted);
  const door = number ? (doorAt(doorKey(number)) ?? doorAt(String(parseInt(number)))) : undefined;
  const { block, floor, flat } = query.details;
  const building = [number ?? query.houseNumber, block && `${block} Blok`].filter(Boolean).join(', ');
  const place = { isArea: entry.kind === 'area', building, floor, flat, ...placeOf(entry, door, number) };
  return { entry, place, cost: candidate.cost - (door ? KNOWN_DOOR_BONUS : 0) };
}

function sameThing(a: Entry, b: Entry): boolean {
  const oneStreet = a.kind === 'street' && a.neighbourhood === b.neighbourhood && a.district === b.district;
  const together = (oneStreet && a.neighbourhood !== '') || metresBetween(a, b) < SAME_PLACE_M;
  return together && a.kind === b.kind && nameKey(a.name) === nameKey(b.name);
}

/** With no position to search from, results near `centre` come first. */
export function createSearch(entries: readonly Entry[], centre: Point): (q: string, near?: Point) => SearchResult[] {
  const catalogue = catalogueOf(entries);
  const hits = new Hits(catalogue);
  return (q, near = centre) => {
    const query = parseQuery(q);
    hits.collect(query.words);
    const results = ranked(catalogue, hits, query.words, near, SHORTLIST)
      .map((candidate) => resultOf(candidate, query))
      .sort((a, b) => a.cost - b.cost);
    const bar = (results[0]?.cost ?? 0) + WORTH_SHOWING;
    return results
      .filter(
        ({ entry, cost }, index) => cost < bar && results.findIndex((other) => sameThing(other.entry, entry)) === index,
      )
      .slice(0, RESULTS)
      .map(({ place }) => place);
  };
}
