import type { CategoryInput } from '@moto/contract/desk-restaurants';
import { nameKey } from '@moto/contract/menu-editing';
import type { CategoryDetails } from '@moto/contract/restaurants';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { orNotFound, Problem } from '../platform/problem';
import { searchable } from './searchable';
import { categories, restaurants } from './tables';

export function allCategories(s: Platform): Promise<CategoryDetails[]> {
  return s.db.select().from(categories).orderBy(categories.position);
}

/** Keeps the category from being deleted until the transaction ends. */
export async function lockCategory(tx: Platform, id: string): Promise<CategoryDetails> {
  const [row] = await tx.db.select().from(categories).where(eq(categories.id, id)).for('no key update');
  return orNotFound(row, 'category_unknown');
}

/** Adds the category, or replaces the one with that id. */
export async function saveCategory(tx: Platform, id: string, { names, art }: CategoryInput): Promise<CategoryDetails> {
  const isNamesake = (other: CategoryDetails): boolean =>
    other.id !== id &&
    (['tr', 'en'] as const).some((language) => nameKey(other.names[language]) === nameKey(names[language]));
  if ((await allCategories(tx)).some(isNamesake)) throw new Problem('category_exists');
  const fields = { names, art, foldedNames: searchable(`${names.tr} ${names.en}`) };
  return onlyRow(
    await tx.db
      .insert(categories)
      .values({ id, ...fields })
      .onConflictDoUpdate({ target: categories.id, set: fields })
      .returning(),
  );
}

export async function deleteCategory(tx: Platform, id: string): Promise<void> {
  await lockCategory(tx, id);
  if ((await tx.db.$count(restaurants, eq(restaurants.category, id))) > 0) throw new Problem('category_in_use');
  await tx.db.delete(categories).where(eq(categories.id, id));
}
