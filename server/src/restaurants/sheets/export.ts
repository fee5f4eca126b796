import { writePrice } from '@moto/contract/menu-prices';
import type { ParsedRequestOf } from '@moto/contract/routes';
import Papa from 'papaparse';
import type { DishRow } from '../tables';
import { allergenNames } from './cells';
import { keepingApostrophe, looksLikeFormula } from './formulas';

type Choices = ParsedRequestOf<'GET /partner/menu/export'>['query'];
/** The one number in a row is its price, in kuruş. */
type Row = (string | number)[];

/** Each as that language's Excel expects it. */
const languages = {
  tr: {
    headings: ['Kategori', 'Ürün', 'Açıklama', 'Fiyat (TL)', 'Alerjenler', 'Satışta'],
    yes: 'Evet',
    no: 'Hayır',
    delimiter: ';',
    decimalMark: ',',
  },
  en: {
    headings: ['Section', 'Name', 'Description', 'Price (TRY)', 'Allergens', 'Available'],
    yes: 'Yes',
    no: 'No',
    delimiter: ',',
    decimalMark: '.',
  },
} as const;
const COLUMN_WIDTHS = [22, 32, 56, 12, 28, 10];
/** Without it, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** In a workbook `_x0041_` stands for a character, unless its first underscore is written that way too. */
const characterCode = /_(?=x[\dA-Fa-f]{4}_)/g;

async function asWorkbook(headings: readonly string[], rows: Row[]): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const cells = rows.map((row) =>
    row.map((value) =>
      // Formatted as text, a cell stays text even when someone edits it.
      typeof value === 'number'
        ? { value: value / 100, type: Number, format: '#,##0.00' }
        : { value: keepingApostrophe(value).replace(characterCode, '_x005F_'), type: String, format: '@' },
    ),
  );
  const top = headings.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeWorkbook([top, ...cells], {
    sheet: 'Menu',
    stickyRowsCount: 1,
    columns: COLUMN_WIDTHS.map((width) => ({ width })),
  }).toBuffer();
}

export async function exportMenu(menu: DishRow[], { format, language }: Choices): Promise<Buffer> {
  const { headings, yes, no, delimiter, decimalMark } = languages[language];
  // On import a blank section means "as above", so the dishes that have none go first.
  const rows = menu
    .toSorted((a, b) => Number(a.section !== '') - Number(b.section !== ''))
    .map(({ section, name, description, priceKurus, allergens, available }): Row => {
      const allergenList = allergens.map((code) => (language === 'tr' ? allergenNames[code][0] : code)).join(', ');
      return [section, name, description, priceKurus, allergenList, available ? yes : no];
    });
  if (format === 'xlsx') return asWorkbook(headings, rows);
  const data = rows.map((row) =>
    row.map((value) => (typeof value === 'number' ? writePrice(value, decimalMark) : value)),
  );
  return Buffer.from(
    BYTE_ORDER_MARK + Papa.unparse([headings, ...data], { delimiter, quotes: true, escapeFormulae: looksLikeFormula }),
  );
}
