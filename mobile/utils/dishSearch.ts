import { fold } from '@moto/contract/folding';
import type { MenuItem } from '@moto/contract/restaurants';

/** The dishes that hold every word of the search. */
export function dishesMatching<Dish extends MenuItem>(dishes: readonly Dish[], search: string): Dish[] {
  const words = fold(search).split(/\s+/).filter(Boolean);
  return dishes.filter(({ section, name, description }) =>
    words.every((word) => fold(`${section} ${name} ${description}`).includes(word)),
  );
}
