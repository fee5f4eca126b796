import { limits } from '@moto/contract/limits';
import { dishFields, type RowFault, type RowProblem } from '@moto/contract/menu-editing';
import type { Allergen } from '@moto/contract/restaurants';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { LRUCache } from 'lru-cache';
import { Problem } from '../../platform/problem';
import { searchable } from '../searchable';
import { readAllergens, readAvailability, readPrice } from './cells';
import { textOf, type Cell, type Grid } from './grid';
import type { Column, Headings } from './headings';
import { sectionTitles, type FilledRow } from './section-titles';

/** What a row says of a dish. A field with no column or a blank cell is undefined, and is left as it is. */
export interface DishLine {
  row: number;
  sheet: string | null;
  name: string;
  priceKurus: number;
  section: string | undefined;
  description: string | undefined;
  allergens: Allergen[] | undefined;
  available: boolean | undefined;
  lostContactDetails: boolean;
}

type Fault = Pick<RowProblem, 'code' | 'value'>;
type Fields = Omit<DishLine, 'row' | 'sheet'>;

const QUOTED_LENGTH = 60;
/** This leaves room for a title and a rule beside every dish. */
const MOST_FILLED_ROWS = 3 * limits.menuFileRows;
const dishTexts = dishFields
  .pick({ section: true, name: true, description: true })
  .partial({ section: true, description: true });
const total = /^(?:genel |ara |grand |sub ?)?(?:toplam|total|sum)$/;
/** A customer takes these for granted. */
const oneServing = /^(?:1 ?)?(?:adet|ad|tane|porsiyon|pors|por|prs|piece|pcs?|each|portion|serving)?$/;
const bareMeasure = /^(?:kg|kilo|kilogram|l|lt|litre|liter)$/;

const quoted = (text: string): string => text.slice(0, QUOTED_LENGTH);

/** The kuruş of an unquoted 85,50 land in the next cell, and push the row's last cell out from under the headings. */
function splitPrice(cells: string[], { columns, width }: Headings): Fault | undefined {
  const next = columns.priceKurus + 1;
  const value = `${cells[columns.priceKurus] ?? ''},${cells[next] ?? ''}`;
  const holdsWords = next === columns.description || next === columns.section;
  if (holdsWords && /^\d+,\d\d?$/.test(value)) return { code: 'price_unclear', value };
  return cells[width] ? { code: 'extra_cells', value: cells[width] } : undefined;
}

/** A rule of dashes, or units in brackets under the headings. */
function isDecoration(cells: string[]): boolean {
  return cells.every((cell) => /^[^\p{L}\p{N}]*$|^[([]\D*[)\]]$/u.test(cell));
}

/** The word, and nothing beside it but figures. */
function isTotal(cells: string[]): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  return total.test(searchable(label)) && figures.every((cell) => /\d/.test(cell));
}

/** The filter is the dearest step of an import, and a section's name comes again on each of its rows. */
const recent = new LRUCache<string, string>({ max: 100, memoMethod: (text) => withoutContactDetails(text, 'public') });
const filtered = (text: string): string => recent.memo(text);

/** The unit goes into the name, which the basket, the kitchen's ticket and the receipt all show. */
function withUnit(name: string, unit: string): string {
  const words = searchable(unit);
  if (!name || oneServing.test(words) || ` ${searchable(name)} `.includes(` ${words} `)) return name;
  return `${name} (${bareMeasure.test(words) ? `1 ${words}` : unit})`;
}

function readDish(cells: Cell[], { columns }: Headings, section: string | undefined): Fields | Fault {
  const cellOf = (column: Column): string => (columns[column] === undefined ? '' : textOf(cells[columns[column]]));
  const fault = (code: RowFault, column: Column): Fault => ({ code, value: cellOf(column) });

  const typed = dishTexts.safeParse({
    section,
    name: withUnit(cellOf('name'), cellOf('unit')),
    description: cellOf('description') || undefined,
  });
  if (!typed.success)
    return fault(
      typed.error.issues.some(({ code }) => code === 'too_small') ? 'name_missing' : 'text_too_long',
      'name',
    );
  const priceKurus = readPrice(cells[columns.priceKurus]);
  if (typeof priceKurus === 'string') return fault(priceKurus, 'priceKurus');
  const allergens = readAllergens(cellOf('allergens'));
  if (typeof allergens === 'string') return fault(allergens, 'allergens');
  const available = readAvailability(cellOf('available'));
  if (typeof available === 'string') return fault(available, 'available');

  const { data } = typed;
  const clean = {
    section: data.section && filtered(data.section),
    name: filtered(data.name),
    description: data.description && filtered(data.description),
  };
  const lostContactDetails =
    clean.section !== data.section || clean.name !== data.name || clean.description !== data.description;
  return { ...clean, priceKurus, allergens, available, lostContactDetails };
}

/** The rows under the headings that hold a dish or a section's title. */
function contentRows({ rows, openQuotes }: Grid, { at, columns }: Headings): (FilledRow & { index: number })[] {
  const filled = rows.flatMap((cells, index) => (index > at && cells.some(textOf) ? { cells, index } : []));
  if (filled.length > MOST_FILLED_ROWS) throw new Problem('menu_file_too_many_rows');
  const headingTexts = rows[at]?.map(textOf) ?? [];
  const repeatsHeadings = (texts: string[]): boolean =>
    [columns.name, columns.priceKurus].every((column) => texts[column] === headingTexts[column]);
  return filled
    .map(({ cells, index }, nth) => ({
      index,
      texts: cells.map(textOf),
      afterGap: index > (filled[nth - 1]?.index ?? at) + 1,
    }))
    .filter(
      ({ index, texts }) =>
        openQuotes?.has(index) === true || !(repeatsHeadings(texts) || isDecoration(texts) || isTotal(texts)),
    );
}

/** `sheet` names the sheet where there are several, and is then the section of dishes that have no other. */
export function* readRows(grid: Grid, headings: Headings, sheet: string | null): Generator<DishLine | RowProblem> {
  const { columns } = headings;
  const rows = contentRows(grid, headings);
  const titles = sectionTitles(rows, headings);
  let section = sheet ?? undefined;
  for (const [nth, { index, texts }] of rows.entries()) {
    const place = { row: index + 1, sheet };
    const name = quoted(texts[columns.name] ?? '');
    if (grid.openQuotes?.has(index)) {
      yield { ...place, code: 'open_quote', name, value: '' };
      continue;
    }
    // Merged cells, and people, name a section only on its first row.
    section = titles[nth] ?? ((columns.section !== undefined && texts[columns.section]) || section);
    if (titles[nth] !== undefined) continue;
    const split = grid.splitOnCommas ? splitPrice(texts, headings) : undefined;
    const dish = split ?? readDish(grid.rows[index] ?? [], headings, section);
    yield 'code' in dish ? { ...place, ...dish, name, value: quoted(dish.value) } : { ...place, ...dish };
  }
}
