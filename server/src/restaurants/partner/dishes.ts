import { randomUUID } from 'node:crypto';
import { limits } from '@moto/contract/limits';
import {
  dishKey,
  menuLimits,
  nameKey,
  type DishChanges,
  type DishEdit,
  type NewDish,
  type OptionGroupInput,
} from '@moto/contract/menu-editing';
import type { OptionGroup } from '@moto/contract/restaurants';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/database';
import { mapInSlices } from '../../platform/in-slices';
import { businessDate, startOfBusinessDay } from '../../platform/local-time';
import { storePicture } from '../../platform/pictures';
import type { Platform } from '../../platform/platform';
import { orNotFound, Problem } from '../../platform/problem';
import { changeMenu, menuRows, newDishRow, nextPosition, optionCount, writeDishes } from '../menu';
import { deleteUnusedPhotos } from '../photos';
import { menuItems, type DishRow } from '../tables';

/** The section as the menu already spells it, so that "ÇORBALAR" joins "Çorbalar". */
export async function sectionIn(menu: readonly DishRow[], typed: string): Promise<string> {
  const section = withoutContactDetails(typed, 'public');
  const keys = await mapInSlices(menu, (dish) => nameKey(dish.section));
  return menu[keys.indexOf(nameKey(section))]?.section ?? section;
}

export async function findDish(s: Platform, restaurantId: string, id: string): Promise<DishRow | undefined> {
  const [dish] = await s.db
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.restaurantId, restaurantId), eq(menuItems.id, id)));
  return dish;
}

function groupOf({ id = randomUUID(), name, min, max, options }: OptionGroupInput): OptionGroup {
  return {
    id,
    name: withoutContactDetails(name, 'public'),
    min,
    max: Math.min(max, options.length),
    options: options.map((option) => ({
      id: option.id ?? randomUUID(),
      name: withoutContactDetails(option.name, 'public'),
      priceKurus: option.priceKurus,
    })),
  };
}

async function withChanges(dish: DishRow, changes: DishChanges, others: DishRow[], now: Date): Promise<DishRow> {
  const { soldOutToday, optionGroups, ...plain } = changes;
  const { name, description, section: typedSection, ...rest } = { ...dish, ...plain };
  const section = await sectionIn(others, typedSection);
  const moved = section !== dish.section && others.some((other) => other.section === section);
  return {
    ...rest,
    section,
    name: withoutContactDetails(name, 'public'),
    description: withoutContactDetails(description, 'public'),
    ...(moved && { position: nextPosition(others) }),
    ...(optionGroups && { optionGroups: await mapInSlices(optionGroups, groupOf) }),
    ...(soldOutToday !== undefined && { soldOutUntil: soldOutToday ? startOfBusinessDay(businessDate(now), 1) : null }),
  };
}

export async function refuseNamesakes(dishes: readonly DishRow[], others: readonly DishRow[]): Promise<void> {
  const taken = new Set(await mapInSlices(others, dishKey));
  if ((await mapInSlices(dishes, dishKey)).some((key) => taken.has(key))) throw new Problem('dish_exists');
}

/** A menu that is over the limit already can still be edited, as long as it gains no option. */
async function refuseTooManyOptions(tx: Platform, restaurantId: string, added: number): Promise<void> {
  if (added <= 0) return;
  const inDish = sql`jsonb_array_length(jsonb_path_query_array(${menuItems.optionGroups}, '$[*].options[*].id'))`;
  const { stored } = onlyRow(
    await tx.db
      .select({ stored: sql<number>`coalesce(sum(${inDish}), 0)::int` })
      .from(menuItems)
      .where(eq(menuItems.restaurantId, restaurantId)),
  );
  if (stored + added > menuLimits.optionsInAMenu) throw new Problem('menu_options_full');
}

export function addDish(s: Platform, restaurantId: string, id: string, fields: NewDish): Promise<DishRow> {
  return changeMenu(s, restaurantId, async (tx) => {
    const menu = await menuRows(tx, restaurantId);
    if (menu.length >= limits.menuFileRows) throw new Problem('menu_full');
    const { name, priceKurus, section = '' } = fields;
    const blank = newDishRow(restaurantId, nextPosition(menu), { id, section, name, priceKurus });
    const dish = await withChanges(blank, fields, menu, tx.clock.now());
    await refuseNamesakes([dish], menu);
    await refuseTooManyOptions(tx, restaurantId, optionCount(dish));
    await writeDishes(tx, [dish]);
    return dish;
  });
}

export function changeDish(
  s: Platform,
  restaurantId: string,
  id: string,
  { version, ...changes }: DishEdit,
): Promise<DishRow> {
  return changeMenu(s, restaurantId, async (tx, current) => {
    if ((version ?? current) !== current) throw new Problem('menu_changed');
    const before = orNotFound(await findDish(tx, restaurantId, id));
    // Only a new name or section is compared with the rest, so a sold-out tap does not read the whole menu.
    const { name = before.name, section = before.section } = changes;
    const menu = name === before.name && section === before.section ? [] : await menuRows(tx, restaurantId);
    const others = menu.filter((dish) => dish.id !== id);
    const dish = await withChanges(before, changes, others, tx.clock.now());
    if (dishKey(dish) !== dishKey(before)) await refuseNamesakes([dish], others);
    await refuseTooManyOptions(tx, restaurantId, optionCount(dish) - optionCount(before));
    await writeDishes(tx, [dish]);
    return dish;
  });
}

/** A photo never changes under its id, so devices may keep it for good. */
export function setDishPhoto(s: Platform, restaurantId: string, id: string, webp: Uint8Array | null): Promise<DishRow> {
  return changeMenu(s, restaurantId, async (tx) => {
    const before = orNotFound(await findDish(tx, restaurantId, id));
    const dish = { ...before, photoId: webp && (await storePicture(tx, webp)) };
    await writeDishes(tx, [dish]);
    await deleteUnusedPhotos(tx, [before]);
    return dish;
  });
}

export function deleteDish(s: Platform, restaurantId: string, id: string): Promise<void> {
  return changeMenu(s, restaurantId, async (tx) => {
    const dish = orNotFound(await findDish(tx, restaurantId, id));
    await tx.db.delete(menuItems).where(eq(menuItems.id, id));
    await deleteUnusedPhotos(tx, [dish]);
  });
}
