import { isDeepStrictEqual } from 'node:util';
import type { Repricing } from '@moto/contract/menu-editing';
import { repriced } from '@moto/contract/menu-prices';
import { eq } from 'drizzle-orm';
import { mapInSlices } from '../../platform/in-slices';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { changeMenu, menuRows, writeDishes } from '../menu';
import { repricings, type DishRow } from '../tables';

function withNewPrices(dish: DishRow, change: Repricing): DishRow {
  const anew = <Priced extends { priceKurus: number }>(each: Priced): Priced => ({
    ...each,
    priceKurus: repriced(each.priceKurus, change),
  });
  if (!change.withOptions) return anew(dish);
  return {
    ...anew(dish),
    optionGroups: dish.optionGroups.map((group) => ({ ...group, options: group.options.map(anew) })),
  };
}

export function reprice(
  s: Platform,
  restaurantId: string,
  id: string,
  change: Repricing,
): Promise<{ changed: number }> {
  return changeMenu(s, restaurantId, async (tx, version) => {
    if (version !== change.version) throw new Problem('menu_changed');
    const chosen = (await menuRows(tx, restaurantId)).filter(({ section }) => section === (change.section ?? section));
    const changed = await mapInSlices(chosen, (dish) => {
      const priced = withNewPrices(dish, change);
      return isDeepStrictEqual(priced, dish) ? [] : [priced];
    });
    const dishes = changed.flat();
    await writeDishes(tx, dishes);
    await tx.db.insert(repricings).values({ id, restaurantId, changed: dishes.length });
    return { changed: dishes.length };
  });
}

export async function findRepricing(s: Platform, id: string): Promise<{ changed: number } | undefined> {
  return (await s.db.select().from(repricings).where(eq(repricings.id, id)))[0];
}
