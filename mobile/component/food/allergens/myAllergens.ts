import type { Allergen } from '@moto/contract/restaurants';
import { useEffect } from 'react';
import { storedValue } from '@/services/storedValue';
import { useObservable } from '@/utils/observable';

export interface MyAllergens {
  avoided: Allergen[];
  /** Otherwise the dishes in doubt show, each with its warning. */
  hide: boolean;
}

type Dish = { allergens: Allergen[] };

/** It is health data, so it never leaves the device. */
export const myAllergens = storedValue<MyAllergens>('allergens', { avoided: [], hide: true });

export function useMyAllergens(): MyAllergens {
  useEffect(() => void myAllergens.load(), []);
  return useObservable(myAllergens);
}

/** A dish that declares nothing may hold anything: a menu cannot tell "none" from "not filled in". */
export function riskOf({ allergens }: Dish, { avoided }: MyAllergens): 'contains' | 'undeclared' | undefined {
  if (avoided.length === 0) return undefined;
  if (allergens.length === 0) return 'undeclared';
  return allergens.some((allergen) => avoided.includes(allergen)) ? 'contains' : undefined;
}

export function dishesToShow<Item extends Dish>(dishes: Item[], mine: MyAllergens): Item[] {
  return mine.hide ? dishes.filter((dish) => !riskOf(dish, mine)) : dishes;
}
