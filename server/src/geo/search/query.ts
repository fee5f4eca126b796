import { fold } from '@moto/contract/folding';
import { splitDetails, type TypedDetails } from './door-details';
import { isNumber, NEIGHBOURHOOD_TYPE, oneTypoFrom, typeBySpelling, wordsOf } from './words';

export const MAX_WORDS = 12;

export interface QueryWord {
  text: string;
  /** The street types that it may stand for. */
  types: number;
  /** It is one of their usual spellings. */
  isType: boolean;
  /** A result need not account for it: a bare number, the city, a building's name. */
  optional: boolean;
  /** It stands right before `Mah.` */
  namesNeighbourhood: boolean;
  /** It may be only the start of a word. */
  unfinished: boolean;
}

export interface Query {
  words: QueryWord[];
  /** What follows `No:`. */
  houseNumber?: string;
  details: TypedDetails;
}

const markedNumber = /\b(?:no|nu|numara)[\s.:]*(\d{1,4}(?:[/-]?[a-z](?![a-z.:\d])|[/-]\d{1,3})?)/;
const numberWithSuffix = /\b(\d{1,4}(?:\/?[a-z]|\/\d{1,3}))(?![a-z\d.:])/;

const buildingWords = new Set(['apt', 'ap', 'apartmani', 'apartman', 'sitesi', 'blok']);
const fillers = new Set(['istanbul', 'ist', 'turkiye', 'turkey', 'no', 'kat', 'daire', ...buildingWords]);

const mistypedTypes = new Map(
  [...typeBySpelling]
    .filter(([spelling]) => spelling.length >= 5)
    .flatMap(([spelling, type]) => [...oneTypoFrom(spelling)].map((typo) => [typo, type] as const)),
);

function typesOf(word: string, unfinished: boolean): number {
  const exact = typeBySpelling.get(word);
  if (exact) return exact;
  const begun = unfinished ? [...typeBySpelling].filter(([spelling]) => spelling.startsWith(word)) : [];
  return begun.reduce((types, [, type]) => types | type, mistypedTypes.get(word) ?? 0);
}

export function parseQuery(typed: string): Query {
  const { details, rest: address } = splitDetails(fold(typed));
  const number = markedNumber.exec(address) ?? numberWithSuffix.exec(address);
  const rest = number ? address.replace(number[0], ' , ') : address;
  const texts = wordsOf(rest).slice(0, MAX_WORDS);
  const words = texts.map((text, index): QueryWord => {
    const next = texts[index + 1] ?? '';
    const isType = texts.length > 1 && typeBySpelling.has(text);
    const unfinished = !next && !isType && (index === 0 || !isNumber(text));
    return {
      text,
      types: texts.length > 1 ? typesOf(text, unfinished) : 0,
      isType,
      optional: isNumber(text) || fillers.has(text) || buildingWords.has(next),
      namesNeighbourhood: typeBySpelling.get(next) === NEIGHBOURHOOD_TYPE,
      unfinished,
    };
  });
  return { words, houseNumber: number?.[1]?.toUpperCase(), details };
}
