import type { Platform } from '../../platform/platform';
import { orNotFound } from '../../platform/problem';
import { changeMenu, menuRows, writeDishes } from '../menu';
import { refuseNamesakes, sectionIn } from './dishes';

/** The named entries swap into each other's places in the order given; the rest stay. Repeating it changes nothing. */
function rearranged<Entry>(entries: Entry[], keyOf: (entry: Entry) => string, order: string[]): Entry[] {
  const byKey = new Map(entries.map((entry) => [keyOf(entry), entry]));
  const named = new Set(order);
  const queue = [...named].map((key) => orNotFound(byKey.get(key)));
  return entries.map((entry) => (named.has(keyOf(entry)) ? orNotFound(queue.shift()) : entry));
}

export function reorderMenu(
  s: Platform,
  restaurantId: string,
  order: { sections: string[]; itemIds: string[] },
): Promise<void> {
  return changeMenu(s, restaurantId, async (tx) => {
    const menu = await menuRows(tx, restaurantId);
    const sections = rearranged([...new Set(menu.map(({ section }) => section))], String, order.sections);
    const places = new Map(sections.map((section, place) => [section, place]));
    const moved = rearranged(menu, ({ id }) => id, order.itemIds)
      .sort((a, b) => orNotFound(places.get(a.section)) - orNotFound(places.get(b.section)))
      .flatMap((dish, position) => (dish.position === position ? [] : { ...dish, position }));
    await writeDishes(tx, moved);
  });
}

export function renameSection(
  s: Platform,
  restaurantId: string,
  { from, to }: { from: string; to: string },
): Promise<void> {
  return changeMenu(s, restaurantId, async (tx) => {
    const menu = await menuRows(tx, restaurantId);
    const others = menu.filter((dish) => dish.section !== from);
    const section = await sectionIn(others, to);
    const renamed = menu.filter((dish) => dish.section === from).map((dish) => ({ ...dish, section }));
    await refuseNamesakes(renamed, others);
    await writeDishes(tx, renamed);
  });
}
