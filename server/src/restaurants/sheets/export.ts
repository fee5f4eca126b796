import type { ParsedRequestOf } from '@moto/contract/routes';
import { BYTE_ORDER_MARK, csvOf, workbookOf, type Row } from '../../platform/spreadsheet';
import type { DishRow } from '../tables';
import { allergenNames } from './cells';
import { keepingApostrophe } from './formulas';

type Choices = ParsedRequestOf<'GET /partner/menu/export'>['query'];

const languages = {
  tr: {
    headings: ['Kategori', 'Ürün', 'Açıklama', 'Fiyat (TL)', 'Alerjenler', 'Satışta'],
    yes: 'Evet',
    no: 'Hayır',
  },
  en: {
    headings: ['Section', 'Name', 'Description', 'Price (TRY)', 'Allergens', 'Available'],
    yes: 'Yes',
    no: 'No',
  },
} as const;
const COLUMN_WIDTHS = [22, 32, 56, 12, 28, 10];

export async function exportMenu(menu: DishRow[], { format, language }: Choices): Promise<Buffer> {
  const { headings, yes, no } = languages[language];
  // On import a blank section means "as above", so the dishes that have none go first.
  const rows = menu
    .toSorted((a, b) => Number(a.section !== '') - Number(b.section !== ''))
    .map(({ section, name, description, priceKurus, allergens, available }): Row => {
      const allergenList = allergens.map((code) => (language === 'tr' ? allergenNames[code][0] : code)).join(', ');
      return [section, name, description, { kurus: priceKurus }, allergenList, available ? yes : no];
    });
  if (format === 'csv') return Buffer.from(BYTE_ORDER_MARK + csvOf([[...headings], ...rows], language));
  const cells = rows.map((row) => row.map((cell) => (typeof cell === 'string' ? keepingApostrophe(cell) : cell)));
  return workbookOf({ name: 'Menu', headings, widths: COLUMN_WIDTHS, rows: cells });
}
