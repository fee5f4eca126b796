import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { searchable } from './searchable';
import { menuItems, restaurants, searchTrigrams, searchWords } from './tables';

const MATCHED_DISHES = 3;
const SEARCH_WORDS = 8;
const SHORTLIST = 200;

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

/** The few restaurants that can match a rare word. Undefined for a common one, whose first page is found nearby. */
async function shortlistFor(s: Platform, words: string[]): Promise<string[] | undefined> {
  const trigrams = words.flatMap((word) => [...word.matchAll(/(?=(.{3}))/gu)].flatMap(([, trigram]) => trigram ?? []));
  if (trigrams.length === 0) return undefined;
  const rows = await s.db
    .select({ id: searchTrigrams.restaurantId })
    .from(searchTrigrams)
    .where(arrayContains(searchTrigrams.trigrams, trigrams))
    .limit(SHORTLIST + 1);
  return rows.length > SHORTLIST ? undefined : rows.map(({ id }) => id);
}

interface Search {
  shortlist: string[] | undefined;
  finds: SQL;
  dishes: SQL;
}

/**
 * For a query over `restaurants`; undefined if the text has no words. Each word must be in the restaurant's name, or
 * all the rest in one dish: `közde ayran` finds Közde's ayran.
 */
export async function search(s: Platform, text: string, now: Date): Promise<Search | undefined> {
  const words = searchable(text).split(' ', SEARCH_WORDS).filter(Boolean);
  if (words.length === 0) return undefined;
  const inName = (word: string): SQL => sql`strpos(${restaurants.foldedName}, ${word}) > 0`;
  const inDish = (word: string): SQL => sql`strpos(dish.folded_name, ${word}) > 0`;
  const matchingDishes = sql`from ${menuItems} dish
    where dish.restaurant_id = ${restaurants.id} and dish.available
      and (dish.sold_out_until is null or dish.sold_out_until <= ${now.toISOString()})
      and (${sql.join(words.map(inDish), sql` or `)})
      and ${and(...words.map((word) => sql`(${inDish(word)} or ${inName(word)})`))}`;
  return {
    shortlist: await shortlistFor(s, words),
    finds: sql`(${and(...words.map(inName))} or exists (select ${matchingDishes}))`,
    dishes: sql`to_jsonb(array(select dish.name ${matchingDishes} order by dish.position limit ${MATCHED_DISHES}))`,
  };
}
