import type { OptionGroup } from '@moto/contract/restaurants';

export function chosenIn(group: OptionGroup, optionIds: string[]): OptionGroup['options'] {
  return group.options.filter(({ id }) => optionIds.includes(id));
}

/** Tapping an option. Where only one may be chosen it takes the other's place, and a required one stays chosen. */
export function toggled(group: OptionGroup, optionIds: string[], optionId: string): string[] {
  if (optionIds.includes(optionId)) {
    return group.min === 1 && group.max === 1 ? optionIds : optionIds.filter((id) => id !== optionId);
  }
  const replaced = group.max === 1 ? group.options.map(({ id }) => id) : [];
  return [...optionIds.filter((id) => !replaced.includes(id)), optionId];
}

export function isSatisfied(group: OptionGroup, optionIds: string[]): boolean {
  const { length } = chosenIn(group, optionIds);
  return length >= group.min && length <= group.max;
}
