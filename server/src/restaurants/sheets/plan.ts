import { dishKey, importedField, nameKey, type ImportedDish, type ImportReport } from '@moto/contract/menu-editing';
import { mapInSlices } from '../../platform/in-slices';
import { newDishRow, nextPosition } from '../menu';
import type { DishRow } from '../tables';
import type { MenuFile } from './menu-file';
import type { DishLine } from './rows';

export interface ImportPlan {
  report: ImportReport;
  /** The added and the changed. */
  writes: DishRow[];
  notInFile: DishRow[];
}

async function byName<Named extends { name: string }>(all: readonly Named[]): Promise<Map<string, Named[]>> {
  const groups = new Map<string, Named[]>();
  await mapInSlices(all, (each) => {
    const key = nameKey(each.name);
    const group = groups.get(key) ?? [];
    group.push(each);
    groups.set(key, group);
  });
  return groups;
}

/**
 * A row is the dish with its section and name. Failing that, it is the only dish of that name, if the row has no
 * section or the file holds most of the menu: in a short file, "Kaşarlı" under Tostlar is not the Kaşarlı of Pideler moved.
 */
async function matcher(
  menu: DishRow[],
  lines: DishLine[],
): Promise<(line: DishLine) => DishRow | 'unclear' | undefined> {
  const dishesByKey = new Map(await mapInSlices(menu, (dish) => [dishKey(dish), dish] as const));
  const dishesByName = await byName(menu);
  const linesByName = await byName(lines);
  const holdsMost = [...linesByName.keys()].flatMap((key) => dishesByName.get(key) ?? []).length > menu.length / 2;
  return ({ section, name }) => {
    const namesakes = dishesByName.get(nameKey(name)) ?? [];
    const onlyOne = namesakes.length === 1 && linesByName.get(nameKey(name))?.length === 1;
    const exact = dishesByKey.get(dishKey({ section: section ?? '', name }));
    if (exact) return exact;
    if (section !== undefined) return holdsMost && onlyOne ? namesakes[0] : undefined;
    return onlyOne || namesakes.length === 0 ? namesakes[0] : 'unclear';
  };
}

function reported(line: DishLine, dish: DishRow, before: DishRow | undefined): ImportedDish {
  const changes = importedField.options.filter((field) => before && String(before[field]) !== String(dish[field]));
  const action = before ? (changes.length > 0 ? 'change' : 'keep') : 'add';
  const { row, sheet, lostContactDetails } = line;
  const { section, name, description, priceKurus, allergens, available, art } = dish;
  const wasPriceKurus = before?.priceKurus ?? null;
  return {
    row,
    sheet,
    section,
    name,
    description,
    priceKurus,
    allergens,
    available,
    art,
    action,
    changes,
    wasPriceKurus,
    lostContactDetails,
  };
}

/** What the file would do to the menu. A matched dish keeps its id, place, picture, photo and options. */
export async function planImport(restaurantId: string, menu: DishRow[], file: MenuFile): Promise<ImportPlan> {
  const match = await matcher(menu, file.lines);
  const spellings = new Map(await mapInSlices(menu, ({ section }) => [nameKey(section), section] as const));
  const firstPosition = nextPosition(menu);
  const problems = [...file.problems];
  const items: ImportedDish[] = [];
  const writes: DishRow[] = [];
  const matched = new Set<DishRow | undefined>();

  await mapInSlices(file.lines, (line) => {
    const { row, sheet, name, priceKurus } = line;
    const before = match(line);
    if (before === 'unclear') {
      problems.push({ row, sheet, name, code: 'section_needed', value: '' });
      return;
    }
    const typedSection = line.section ?? before?.section ?? '';
    const section = spellings.get(nameKey(typedSection)) ?? typedSection;
    spellings.set(nameKey(section), section);
    const base = before ?? newDishRow(restaurantId, firstPosition + items.length, { section, name, priceKurus });
    const { description = base.description, allergens = base.allergens, available = base.available } = line;
    const dish = { ...base, section, name, priceKurus, description, allergens, available };
    const item = reported(line, dish, before);
    items.push(item);
    matched.add(before);
    if (item.action !== 'keep') writes.push(dish);
  });

  // A dish whose row has a problem is still in the file, and must not be taken off sale for it.
  const troubled = await byName(problems);
  const unmatched = await byName(menu.filter((dish) => dish.available && !matched.has(dish)));
  const notInFile = [...unmatched].flatMap(([key, dishes]) => (troubled.has(key) ? [] : dishes));
  problems.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row);
  return {
    report: { items, problems, notInFile: notInFile.length, ignoredColumns: file.ignoredColumns, hidden: file.hidden },
    writes,
    notInFile,
  };
}
