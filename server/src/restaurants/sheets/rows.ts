import { dishFields, type ImportedField, type RowFault, type RowProblem } from '@moto/contract/menu-editing';
import type { Allergen } from '@moto/contract/restaurants';
import { withoutContactDetails } from '@moto/contract/text-filter';
import { LRUCache } from 'lru-cache';
import { searchable } from '../searchable';
import { readAllergens, readAvailability, readPrice } from './cells';
import { textOf, type Cell, type Grid } from './grid';
import type { Headings } from './headings';

/** What a row says of a dish. A field that the file has no column for is undefined, and is left as it is. */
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
const texts = dishFields
  .pick({ section: true, name: true, description: true })
  .partial({ section: true, description: true });
const total = /^(?:genel |ara |grand |sub ?)?(?:toplam|total|sum)$/;
const plural = /l[ae]r[iu]?$/;

const isUpperCase = (text: string): boolean => text === text.toUpperCase();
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
const recent = new LRUCache<string, string>({ max: 100, memoMethod: (text) => withoutContactDetails(text) });
const filtered = (text: string): string => recent.memo(text);

function readDish(cells: Cell[], { columns }: Headings, section: string | undefined): Fields | Fault {
  const cellOf = (field: ImportedField): string | undefined =>
    columns[field] === undefined ? undefined : textOf(cells[columns[field]]);
  const fault = (code: RowFault, field: ImportedField): Fault => ({ code, value: cellOf(field) ?? '' });

  const typed = texts.safeParse({ section, name: cellOf('name'), description: cellOf('description') });
  if (!typed.success)
    return fault(
      typed.error.issues.some(({ code }) => code === 'too_small') ? 'name_missing' : 'text_too_long',
      'name',
    );
  const priceKurus = readPrice(cells[columns.priceKurus]);
  if (typeof priceKurus === 'string') return fault(priceKurus, 'priceKurus');
  const allergens = columns.allergens === undefined ? undefined : readAllergens(cellOf('allergens') ?? '');
  if (typeof allergens === 'string') return fault(allergens, 'allergens');
  const available = readAvailability(cellOf('available') ?? '');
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

/**
 * Tells a section's title from a dish that lacks its price. With no column for sections, a lone name is a title only
 * in a list that starts with one, and only if it looks like one.
 */
function titleReader({ columns }: Headings): (cells: string[], afterGap: boolean) => string | undefined {
  let first: { title: string | undefined } | undefined;
  return (cells, afterGap) => {
    const filled = cells.filter(Boolean);
    const lone = filled.length === 1 ? filled[0] : undefined;
    if (columns.section !== undefined) return cells[columns.section] === lone ? lone : undefined;
    const title = lone === cells[columns.priceKurus] ? undefined : lone;
    if (!first) return (first = { title }).title;
    if (!title || !first.title) return undefined;
    return afterGap || plural.test(searchable(title)) || (isUpperCase(title) && isUpperCase(first.title))
      ? title
      : undefined;
  };
}

/** `sheet` names the sheet where there are several, and is then the section of dishes that have no other. */
export function* readRows(
  { rows, openQuotes, splitOnCommas }: Grid,
  headings: Headings,
  sheet: string | null,
): Generator<DishLine | RowProblem> {
  const { at, columns } = headings;
  const headingTexts = rows[at]?.map(textOf) ?? [];
  const readTitle = titleReader(headings);
  let section = sheet ?? (columns.section === undefined ? undefined : '');
  let lastFilled = at;
  for (const [index, cells] of rows.entries()) {
    const cellTexts = index > at ? cells.map(textOf) : [];
    if (!cellTexts.some(Boolean)) continue;
    const afterGap = index > lastFilled + 1;
    lastFilled = index;
    const name = cellTexts[columns.name] ?? '';
    const place = { row: index + 1, sheet };
    if (openQuotes?.has(index)) {
      yield { ...place, code: 'open_quote', name: quoted(name), value: '' };
      continue;
    }
    const repeatsHeadings = [columns.name, columns.priceKurus].every(
      (column) => cellTexts[column] === headingTexts[column],
    );
    if (repeatsHeadings || isDecoration(cellTexts) || isTotal(cellTexts)) continue;

    const title = readTitle(cellTexts, afterGap);
    // Merged cells, and people, name a section only on its first row.
    section = title ?? ((columns.section !== undefined && cellTexts[columns.section]) || section);
    if (title !== undefined) continue;
    const dish = (splitOnCommas ? splitPrice(cellTexts, headings) : undefined) ?? readDish(cells, headings, section);
    yield 'code' in dish ? { ...place, ...dish, name: quoted(name), value: quoted(dish.value) } : { ...place, ...dish };
  }
}
