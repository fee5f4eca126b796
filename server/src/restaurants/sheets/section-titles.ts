import { searchable } from '../searchable';
import type { Headings } from './headings';

export interface FilledRow {
  texts: string[];
  /** The row above it is blank. */
  afterGap: boolean;
}

/** `Ekler` is no plural: it is an éclair. */
const plural = /(?<!\bek)l[ae]r(?:[iu]|[iu]m[iu]z)?$/;
const usualTitle = new RegExp(
  '^(?:(?:ana|ara|sicak|soguk|sutlu|serbetli|yan|hot|cold|main|soft|side) )?' +
    '(?:yemek|tatli|icecek|corba|salata|meze|izgara|kahvalti|baslangic|aperatif|sicak|kebap|pide|pizza|makarna' +
    '|starters|mains|courses?|dishes|sides|soups|salads|desserts?|drinks|beverages|breakfast|burgers|pizzas)$',
);

const isUpperCase = (text: string): boolean => text === text.toUpperCase();

/** The row's only text, leaving aside columns that are not read, such as a running number. */
function loneText({ texts }: FilledRow, columns: Headings['columns']): string | undefined {
  const read = texts.filter((text, index) => text && Object.values(columns).includes(index));
  const filled = read.length > 0 ? read : texts.filter(Boolean);
  return filled.length === 1 ? filled[0] : undefined;
}

/**
 * For each row, the section that it starts, if it is a title. With no column for sections, a lone name may also be a
 * dish that lacks its price. It counts as a title only in a list that starts with one, and only if something sets it
 * apart from that list's dishes.
 */
export function sectionTitles(rows: FilledRow[], { columns }: Headings): (string | undefined)[] {
  const { section, name, priceKurus } = columns;
  if (section !== undefined) return rows.map((row) => (row.texts[section] ? loneText(row, columns) : undefined));

  const lone = rows.map((row) => (row.texts[priceKurus] ? undefined : loneText(row, columns)));
  const [first] = lone;
  if (first === undefined) return [];
  const dishes = rows.filter((_, index) => lone[index] === undefined);
  const fewDishes = (test: (row: FilledRow) => boolean): boolean => dishes.filter(test).length < dishes.length / 2;
  const byCapitals = isUpperCase(first) && fewDishes(({ texts }) => isUpperCase(texts[name] ?? ''));
  const byGap = fewDishes(({ afterGap }) => afterGap);

  const titles = lone.map((text, index) => {
    if (text === undefined) return undefined;
    const standsOut = (byCapitals && isUpperCase(text)) || (byGap && rows[index]?.afterGap === true);
    return standsOut || [plural, usualTitle].some((words) => words.test(searchable(text))) ? text : undefined;
  });
  return titles.some(Boolean) ? titles.with(0, first) : [];
}
