import { randomUUID } from 'node:crypto';
import { limits } from '@moto/contract/limits';
import { dishKey, menuLimits } from '@moto/contract/menu-editing';
import { mapInSlices } from '../../platform/in-slices';
import type { Platform } from '../../platform/platform';
import { Problem } from '../../platform/problem';
import { changeMenu, menuRows, nextPosition, optionCount, writeDishes } from '../menu';
import { deleteUnusedPhotos } from '../photos';
import { lockRestaurant } from '../restaurants';

/**
 * Adds another restaurant's dishes, and updates those with the same section and name. Other dishes stay, and so does
 * what is sold out here today. Copying twice changes nothing more.
 */
export function copyMenu(
  s: Platform,
  fromId: string,
  restaurantId: string,
): Promise<{ added: number; updated: number }> {
  return changeMenu(s, restaurantId, async (tx) => {
    // The copies share their photos with the originals, so none may be deleted meanwhile.
    await lockRestaurant(tx, fromId);
    const before = await menuRows(tx, restaurantId);
    const byKey = new Map(await mapInSlices(before, (dish) => [dishKey(dish), dish] as const));
    let position = nextPosition(before);
    const copies = await mapInSlices(await menuRows(tx, fromId), (dish) => {
      const own = byKey.get(dishKey(dish)) ?? { id: randomUUID(), position: position++, soldOutUntil: null };
      return { ...dish, restaurantId, id: own.id, position: own.position, soldOutUntil: own.soldOutUntil };
    });

    const menu = [...new Map([...before, ...copies].map((dish) => [dish.id, dish])).values()];
    if (menu.length > limits.menuFileRows) throw new Problem('menu_full');
    if (menu.reduce((count, dish) => count + optionCount(dish), 0) > menuLimits.optionsInAMenu)
      throw new Problem('menu_options_full');
    await writeDishes(tx, copies);
    await deleteUnusedPhotos(tx, before);
    const added = menu.length - before.length;
    return { added, updated: copies.length - added };
  });
}
