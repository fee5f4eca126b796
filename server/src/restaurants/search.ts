import { and, arrayContains, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { oneTypoFrom } from '../geo/search/words';
import type { Platform } from '../platform/platform';
import { searchTerm, type SearchTerm } from './search-terms';
import { searchable } from './searchable';
import { categories, menuItems, restaurants, searchTrigrams, searchWords, type DishRow } from './tables';

const MATCHED_DISHES = 3;
const SEARCH_WORDS = 8;
const SHORTLIST = 200;
const TYPO_FROM_LETTERS = 5;
const pastLongestWord = /(?<=^.{24}).+/u;

/** Call it in the transaction that changes the restaurant's name or menu. */
export async function indexForSearch(tx: Platform, restaurantId: string): Promise<void> {
  const texts = sql`(
    select unnest(array[folded_name, folded_section]) from ${menuItems} where restaurant_id = ${restaurantId}
    union select folded_name from ${restaurants} where id = ${restaurantId}) texts (text)`;
  // In one order, so that two menus that bring the same new words cannot deadlock.
  await tx.db
    .insert(searchWords)
    .select(sql`select distinct string_to_table(text, ' ') from ${texts} order by 1`)
    .onConflictDoNothing();
  const trigrams = sql`array(select distinct substr(joined, at, 3)
    from ${texts}, replace(text, ' ', '') joined, generate_series(1, length(joined) - 2) at)`;
  await tx.db
    .insert(searchTrigrams)
    .values({ restaurantId, trigrams })
    .onConflictDoUpdate({ target: searchTrigrams.restaurantId, set: { trigrams: sql`excluded.trigrams` } });
}

function holds(text: SQLWrapper, { pattern }: SearchTerm): SQL {
  return sql`${text} ~ ${pattern}`;
}

function inNamedCategory(terms: SearchTerm[]): SQL {
  const named = and(...terms.map((term) => holds(sql`folded_names`, term)));
  return sql`${restaurants.category} = any(array(select id from ${categories} where ${named}))`;
}

/** The few restaurants that can match a rare word. Undefined for a common one, whose first page is found nearby. */
async function shortlistFor(s: Platform, terms: SearchTerm[]): Promise<string[] | undefined> {
  const trigrams = terms.flatMap(({ stem }) =>
    [...stem.matchAll(/(?=(.{3}))/gu)].flatMap(([, trigram]) => trigram ?? []),
  );
  if (trigrams.length === 0) return undefined;
  const rows = await s.db
    .select({ id: searchTrigrams.restaurantId })
    .from(searchTrigrams)
    .where(arrayContains(searchTrigrams.trigrams, trigrams))
    .unionAll(s.db.select({ id: restaurants.id }).from(restaurants).where(inNamedCategory(terms)))
    .limit(SHORTLIST + 1);
  return rows.length > SHORTLIST ? undefined : rows.map(({ id }) => id);
}

export type MatchedDish = Pick<DishRow, 'id' | 'name' | 'priceKurus' | 'art' | 'photoId' | 'allergens'>;

/** Conditions and columns for a query over `restaurants`. */
export interface Search {
  shortlist: string[] | undefined;
  finds: SQL;
  /** Every word is in the restaurant's name. */
  findsByName: SQL;
  /** A JSON array of `MatchedDish`. */
  dishes: SQL;
}

export function searchWordsOf(text: string): string[] {
  return searchable(text)
    .split(' ', SEARCH_WORDS)
    .filter(Boolean)
    .map((word) => word.replace(pastLongestWord, ''));
}

/**
 * The words name a category, or each is in the restaurant's name or in one dish with its section: `közde ayran` finds
 * Közde's ayran, and `kıymalı pide` the Kıymalı under Pideler.
 */
export async function search(s: Platform, words: string[], now: Date): Promise<Search> {
  const terms = words.map(searchTerm);
  const inName = (term: SearchTerm): SQL => holds(restaurants.foldedName, term);
  const inDish = (term: SearchTerm): SQL => holds(sql`(dish.folded_name || ' ' || dish.folded_section)`, term);
  const matchingDishes = sql`from ${menuItems} dish
    where dish.restaurant_id = ${restaurants.id} and dish.available
      and (dish.sold_out_until is null or dish.sold_out_until <= ${now.toISOString()})
      and ${or(...terms.map(inDish))}
      and ${and(...terms.map((term) => or(inDish(term), inName(term))))}`;
  const byOwnName = or(...terms.map((term) => holds(sql`dish.folded_name`, term)));
  const findsByName = sql`${and(...terms.map(inName))}`;
  return {
    shortlist: await shortlistFor(s, terms),
    finds: sql`(${findsByName} or ${inNamedCategory(terms)} or exists (select ${matchingDishes}))`,
    findsByName,
    dishes: sql`to_jsonb(array(select jsonb_build_object('id', dish.id, 'name', dish.name,
      'priceKurus', dish.price_kurus, 'art', dish.art, 'photoId', dish.photo_id, 'allergens', dish.allergens) ${matchingDishes}
      order by ${byOwnName} desc, dish.position limit ${MATCHED_DISHES}))`,
  };
}

/** Replaces each word that no menu holds by one that is a single slip away. Undefined if it replaced none. */
export async function correctTypos(s: Platform, words: string[]): Promise<string[] | undefined> {
  const spellings = words.map((word) => (word.length < TYPO_FROM_LETTERS ? [] : [word, ...oneTypoFrom(word)]));
  const rows = await s.db
    .select()
    .from(searchWords)
    .where(sql`${searchWords.word} = any(string_to_array(${spellings.flat().join(' ')}, ' '))`);
  const known = new Set(rows.map(({ word }) => word));
  const corrected = words.map((word, index) => spellings[index]?.find((spelling) => known.has(spelling)) ?? word);
  return corrected.join() === words.join() ? undefined : corrected;
}
