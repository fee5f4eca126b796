import type { OwnDish } from '@moto/contract/menu-editing';

export function sectionsOf(dishes: readonly OwnDish[]): string[] {
  return [...new Set(dishes.map(({ section }) => section))];
}
