import { fold } from '@moto/contract/folding';
import type { OwnDish } from '@moto/contract/menu-editing';

export function sectionsOf(dishes: readonly OwnDish[]): string[] {
  return [...new Set(dishes.map(({ section }) => section))];
}

export function dishesMatching(dishes: OwnDish[], search: string): OwnDish[] {
  const words = fold(search).split(/\s+/).filter(Boolean);
  return dishes.filter(({ section, name }) => words.every((word) => fold(`${section} ${name}`).includes(word)));
}
