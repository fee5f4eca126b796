import type { Point } from '@moto/contract/common';
import { fold } from '@moto/contract/folding';
import type { Place } from '@moto/contract/geo';
import { metresBetween, shifted } from '@moto/contract/geometry';
import { nameKey } from '../search/words';
import type { Random } from './random';

export interface Street {
  street: string;
  neighbourhood: string;
  district: string;
  at: Point;
}

interface TypedSearch extends Street {
  kind: string;
  query: string;
  near: Point;
}

interface Parts extends Street {
  name: string;
  /** The street type: plain, short and shortest. */
  type: string[];
}

const types: Record<string, string[]> = { Sokağı: ['sokak', 'sok', 'Sk.'], Caddesi: ['cadde', 'cad', 'Cd.'] };

function mistyped(name: string, random: Random): string {
  const word = name.split(' ').reduce((longest, other) => (other.length > longest.length ? other : longest));
  if (word.length < 5) return name;
  const at = Math.floor(random.between(1, word.length - 1));
  const letter = random.pick([...'abcdefghiklmnoprstuvyz']);
  const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
  const slips = [
    head + tail,
    head + letter + tail,
    head + letter + word.slice(at),
    head + tail[0] + word[at] + tail.slice(1),
  ];
  return name.replace(word, random.pick(slips));
}

const kinds: Record<string, (parts: Parts, random: Random) => string> = {
  postal: (p) => `${p.neighbourhood} Mah. ${p.name} ${p.type[2]} No:12 D:4 ${p.district}/İstanbul`,
  plain: (p) => `${fold(p.name)} ${p.type[0]}`,
  capitals: (p) => `${p.name} ${p.type[1]}. ${p.district}`.toLocaleUpperCase('tr'),
  bareNumber: (p) => `${fold(p.name)} ${p.type[1]} 27`,
  typo: (p, random) => `${mistyped(fold(p.name), random)} ${p.type[0]}`,
  withCity: (p) => `${fold(p.street)} istanbul`,
  districtFirst: (p) => `${p.district}, ${p.neighbourhood} Mh., ${p.street}, Kat 3`,
  cramped: (p) => `  ${p.name}  ${p.type[2]}No5 `,
  shuffled: (p) => fold(`${p.type[0]} ${p.name.split(' ').reverse().join(' ')} ${p.neighbourhood}`),
  runTogether: (p) => `${fold(p.name).replace(' ', '')} ${p.type[1]}`,
  unfinished: (p) => fold(p.name.length > 7 ? p.name.slice(0, -2) : `${p.name} ${p.type[0]![0]}`),
};

/** Searches for the streets in each way that people type, made from up to a couple of kilometres away. */
export function typedSearches(streets: Street[], count: number, random: Random): TypedSearch[] {
  const typed = streets.filter(({ street }) => /.+ (Sokağı|Caddesi)$/.test(street));
  return Array.from({ length: count }, (_, index) => {
    const street = random.pick(typed);
    const words = street.street.split(' ');
    const [kind, write] = Object.entries(kinds)[index % Object.keys(kinds).length]!;
    const query = write({ ...street, type: types[words.pop()!]!, name: words.join(' ') }, random);
    const near = shifted(street.at, random.between(-1500, 1500), random.between(-1500, 1500));
    return { ...street, kind, query, near };
  });
}

/** Where the wanted street came among the results, counting from 1. Maps spell one street in several ways. */
export function rankOf(results: Place[], { street, at }: Pick<Street, 'street' | 'at'>): number {
  const index = results.findIndex(
    (place) => nameKey(place.title.replace(/ No: .*/, '')) === nameKey(street) && metresBetween(place, at) <= 600,
  );
  return index < 0 ? Infinity : index + 1;
}

export const shareWithin = (ranks: number[], top: number) => ranks.filter((rank) => rank <= top).length / ranks.length;
