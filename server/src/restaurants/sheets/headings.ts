import type { ImportedField } from '@moto/contract/menu-editing';
import { searchable } from '../searchable';
import { textOf, type Cell } from './grid';

export const HEADING_WITHIN_ROWS = 50;
const LONGEST_HEADING = 60;
const MOST_COLUMNS = 200;

/** A unit is no field of a dish: it becomes part of the name. */
export type Column = ImportedField | 'unit';

const dish = '(?:menu )?(?:urun(?:ler|un)?|yemek(?:ler)?|yemegin|item|dish|product)s?';

/** Matched against the folded heading. A field's earlier pattern wins, and the first field to match takes the column. */
const patterns = Object.entries({
  description: [
    `(?:${dish} )?(?:aciklama(?:si|lar)?|description|desc)`,
    'icerik|icindekiler|detay(?:lar)?|details?|ingredients|malzemeler',
  ],
  allergens: ['alerjen(?:ler)?(?: bilgisi)?|allergens?'],
  section: [
    `(?:${dish} |menu |ana )?(?:kategori(?:si|ler)?|bolumu?|grup|grubu|section|category|group)(?: adi| name)?`,
    'tur|turu|type|course',
  ],
  name: [`${dish} ?(?:adi|ad|ismi|name|title)`, 'ad|adi|isim|name', dish, 'title|baslik|cesit|menu'],
  priceKurus: [
    '(?:satis |menu |birim |unit |sale |urun |item )?(?:fiyat(?:i|lar)?|price)(?: tl| try| lira)?',
    '(?:.* )?(?:fiyat(?:i|lar)?|price)(?: .*)?',
    '(?:tutar|ucret)i?(?: tl| try)?|tl|try',
  ],
  available: [
    'satista(?: mi)?|mevcut(?: mu)?|aktif(?: mi)?|available|availability|active|on sale|in stock',
    'durum|status',
  ],
  unit: ['(?:satis |olcu )?birimi?|olcu(?:su)?|boy(?:u|ut|utu)?|unit|size'],
} satisfies Record<Column, string[]>).map(([field, sources]) => ({
  field: field as Column,
  ranked: sources.map((source) => new RegExp(`^(?:${source})$`)),
}));

/** What the restaurant pays, and amounts that are not in lira, are never the menu's price. */
const otherPrice = /\b(?:alis|maliyet|cost|eski|old|haric|excl|kurus|usd|eur|euro|gbp)\b/;

/** A list in several languages marks each column with one, as in `ad_tr` or `Name (EN)`. */
const marking = (names: string): RegExp => new RegExp(`^(?:${names}) | (?:${names})$`);
const inTurkish = marking('tr|turkce|turkish');
const inAnotherLanguage = marking('en|eng|english|ing|ingilizce|de|almanca|ar|arapca|ru|rusca');

export interface Headings {
  /** The index of the row of headings. */
  at: number;
  columns: Partial<Record<Column, number>> & { name: number; priceKurus: number };
  /** How many columns stand under a heading, read or not. */
  width: number;
  ignored: string[];
  /** Several columns could be the price. */
  rivalPrices?: boolean;
}

function headingsIn(row: readonly Cell[], at: number): Headings | undefined {
  const titles = row.slice(0, MOST_COLUMNS).map(textOf);
  const marked = titles.map((title) =>
    title.length > LONGEST_HEADING || /[$€£]/.test(title) ? '' : searchable(title),
  );
  const words = marked.map((heading) => heading.replace(inTurkish, '').replace(inAnotherLanguage, ''));
  const isTranslation = (index: number): number => Number(inAnotherLanguage.test(marked[index] ?? ''));
  const columns: Partial<Record<Column, number>> = {};
  let rivalPrices = false;
  for (const { field, ranked } of patterns) {
    const free = (word: string, index: number): boolean =>
      !Object.values(columns).includes(index) && !otherPrice.test(word);
    const matches = ranked.map((pattern) =>
      words.flatMap((word, index) => (free(word, index) && pattern.test(word) ? index : [])),
    );
    columns[field] = matches.flat().sort((a, b) => isTranslation(a) - isTranslation(b))[0];
    if (field === 'priceKurus') rivalPrices = new Set(matches.slice(0, 2).flat()).size > 1;
  }
  const { name, priceKurus } = columns;
  if (name === undefined || priceKurus === undefined) return undefined;
  const ignored = titles.filter((title, index) => title && !Object.values(columns).includes(index));
  return {
    at,
    columns: { ...columns, name, priceKurus },
    width: titles.findLastIndex(Boolean) + 1,
    ignored,
    rivalPrices,
  };
}

const columnCount = ({ columns }: Headings): number => Object.values(columns).filter(Number.isInteger).length;

/** The row that names the most columns, a dish and a price among them: a title above it may look like headings too. */
export function findHeadings(rows: readonly Cell[][]): Headings | undefined {
  const candidates = rows.slice(0, HEADING_WITHIN_ROWS).flatMap((row, at) => headingsIn(row, at) ?? []);
  return candidates.sort((a, b) => columnCount(b) - columnCount(a))[0];
}
