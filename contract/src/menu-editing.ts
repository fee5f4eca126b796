import { z } from 'zod';
import { foodArt } from './art';
import { id, kurus, text } from './common';
import { fold } from './folding';
import { priceFaults, roundingSteps } from './menu-prices';
import { allergen, menuItem } from './restaurants';

export const menuLimits = {
  nameLength: 120,
  descriptionLength: 500,
  optionGroups: 10,
  optionsInAGroup: 30,
  optionsInAMenu: 20_000,
  requiredInAGroup: 5,
} as const;

export function oneLine(typed: string): string {
  return typed
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Two names with one key are the same dish, or the same section. */
export function nameKey(name: string): string {
  return fold(oneLine(name)).replace(/[.:]$/, '');
}

export function dishKey({ section, name }: { section: string; name: string }): string {
  return `${nameKey(section)}\n${nameKey(name)}`;
}

export const sectionName = text(menuLimits.nameLength).overwrite(oneLine);
export const menuName = sectionName.min(1);

/** Send an option's `id` back when editing, so that baskets and "order again" still find it. */
const optionInput = z.object({ id: id.optional(), name: menuName, priceKurus: kurus.default(0) });

const optionGroupInput = z
  .object({
    id: id.optional(),
    name: menuName,
    min: z.int().min(0).max(menuLimits.requiredInAGroup),
    max: z.int().min(1),
    options: z.array(optionInput).min(1).max(menuLimits.optionsInAGroup),
  })
  .refine(({ min, max, options }) => min <= Math.min(max, options.length), {
    path: ['min'],
    error: 'More than can be chosen',
  });
export type OptionGroupInput = z.infer<typeof optionGroupInput>;

function haveOwnIds(groups: OptionGroupInput[]): boolean {
  const ids = groups.flatMap((group) => [group, ...group.options]).flatMap((each) => each.id ?? []);
  return new Set(ids).size === ids.length;
}

export const dishFields = z.object({
  section: sectionName,
  name: menuName,
  description: text(menuLimits.descriptionLength).overwrite(oneLine),
  priceKurus: kurus.min(1),
  available: z.boolean(),
  soldOutToday: z.boolean(),
  art: foodArt,
  allergens: z.array(allergen).overwrite((chosen) => allergen.options.filter((each) => chosen.includes(each))),
  optionGroups: z.array(optionGroupInput).max(menuLimits.optionGroups).refine(haveOwnIds, 'An id is used twice'),
});
const dishChanges = dishFields.partial();
export type DishChanges = z.infer<typeof dishChanges>;
/** With the `version` of the menu that the edit was made from, it is refused if the menu has changed since. */
export const dishEdit = dishChanges.extend({ version: z.int().optional() });
export type DishEdit = z.infer<typeof dishEdit>;
export const newDish = dishChanges.required({ name: true, priceKurus: true });
export type NewDish = z.infer<typeof newDish>;

/** Here `available` is the partner's own switch. Customers can order a dish that is available and not sold out. */
export const ownDish = menuItem.extend({ soldOutToday: z.boolean() });
export type OwnDish = z.infer<typeof ownDish>;

export const repricing = z.object({
  percent: z.number().min(-90).max(200),
  stepKurus: z.literal(roundingSteps).default(1),
  /** The whole menu, unless given. */
  section: sectionName.optional(),
  withOptions: z.boolean().default(true),
  /** Of the menu whose prices the partner was looking at. */
  version: z.int(),
});
export type Repricing = z.infer<typeof repricing>;

export const rowFault = z.enum([
  ...priceFaults,
  'price_is_date',
  'name_missing',
  'repeated',
  'text_too_long',
  'allergen_unknown',
  'availability_unclear',
  'extra_cells',
  'open_quote',
  'section_needed',
]);
export type RowFault = z.infer<typeof rowFault>;

/** `row` is the spreadsheet's own number. `sheet` is set where a workbook has several with dishes. */
const inFile = z.object({ row: z.int(), sheet: z.string().nullable() });

export const rowProblem = inFile.extend({
  code: rowFault,
  name: z.string(),
  /** The cell at fault, or for `repeated` the number of the earlier row. */
  value: z.string(),
});
export type RowProblem = z.infer<typeof rowProblem>;

export const importedField = z.enum(['section', 'name', 'description', 'priceKurus', 'allergens', 'available']);
export type ImportedField = z.infer<typeof importedField>;

export const importedDish = inFile.extend({
  ...menuItem.pick({
    section: true,
    name: true,
    description: true,
    priceKurus: true,
    allergens: true,
    available: true,
    art: true,
  }).shape,
  action: z.enum(['add', 'change', 'keep']),
  changes: z.array(importedField),
  wasPriceKurus: z.int().nullable(),
  lostContactDetails: z.boolean(),
});
export type ImportedDish = z.infer<typeof importedDish>;

export const importReport = z.object({
  items: z.array(importedDish),
  problems: z.array(rowProblem),
  /** Dishes on sale that the file does not name. */
  notInFile: z.int(),
  /** Headings of columns that were not read. */
  ignoredColumns: z.array(z.string()),
  /** What a workbook hides from its reader. None of it is imported. */
  hidden: z.object({ sheets: z.array(z.string()), rows: z.int(), columns: z.int() }),
});
export type ImportReport = z.infer<typeof importReport>;
