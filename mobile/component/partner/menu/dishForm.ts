import { dishFields, menuName, type OwnDish } from '@moto/contract/menu-editing';
import { asDishPrice, parsePrice } from '@moto/contract/menu-prices';
import type { OptionGroup } from '@moto/contract/restaurants';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { priceAsTyped, typedPrice } from '@/utils/typedPrice';
import { isSame } from './mergeEdits';

const option = z.object({
  id: z.string().optional(),
  name: menuName,
  priceKurus: typedPrice((typed) => (typed.trim() ? parsePrice(typed) : 0)),
});

/** The contract's dish, with its prices as they are typed. */
export const dishForm = dishFields.extend({
  art: dishFields.shape.art.optional(),
  priceKurus: typedPrice((typed) => asDishPrice(parsePrice(typed))),
  optionGroups: z.array(
    z
      .object({ id: z.string().optional(), name: menuName, min: z.int(), max: z.int(), options: z.array(option) })
      .transform((group) => ({ ...group, min: Math.min(group.min, group.options.length) })),
  ),
});
export type TypedDish = z.input<typeof dishForm>;
export type DishFields = z.output<typeof dishForm>;
export type DishForm = UseFormReturn<TypedDish, unknown, DishFields>;
type TypedGroup = TypedDish['optionGroups'][number];

const priceText = (kurus: number): string => (kurus ? priceAsTyped(kurus) : '');

export const blankOption = { name: '', priceKurus: '' };
export const blankGroup: TypedGroup = { name: '', min: 0, max: 1, options: [blankOption] };
export const blankDish: TypedDish = {
  section: '',
  name: '',
  description: '',
  priceKurus: '',
  available: true,
  soldOutToday: false,
  allergens: [],
  optionGroups: [],
};

function typedGroup(group: DishFields['optionGroups'][number]): TypedGroup {
  return { ...group, options: group.options.map((each) => ({ ...each, priceKurus: priceText(each.priceKurus) })) };
}

/** Without its ids, so that the copy gets its own. */
export function copyOfGroup(group: OptionGroup): TypedGroup {
  const { name, min, max, options } = typedGroup(group);
  return { name, min, max, options: options.map(({ id, ...each }) => each) };
}

export function fieldsOf({ id, photoUrl, ...fields }: OwnDish): DishFields {
  return fields;
}

export function typedDish(dish: DishFields): TypedDish {
  return { ...dish, priceKurus: priceText(dish.priceKurus), optionGroups: dish.optionGroups.map(typedGroup) };
}

export function fieldsThatDiffer(fields: DishFields, other: Record<string, unknown>): Partial<DishFields> {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => !isSame(value, other[name])));
}

/** Everything typed that customers will read. */
export function publicText({ section, name, description, optionGroups }: TypedDish): string[] {
  const choices = optionGroups.flatMap((group) => [group, ...group.options]).map((each) => each.name);
  return [section, name, description, ...choices];
}
