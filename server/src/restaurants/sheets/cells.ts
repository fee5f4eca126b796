import type { RowFault } from '@moto/contract/menu-editing';
import { asDishPrice, kurusOfLira, parsePrice } from '@moto/contract/menu-prices';
import { allergen, type Allergen } from '@moto/contract/restaurants';
import { searchable } from '../searchable';
import { roundedAsShown, textOf, type Cell } from './grid';

const LONGEST_PRICE = 40;
/** How a spreadsheet saves a cell formatted as Scientific. */
const scientific = /^\d(?:\.\d+)?E[+-]\d+$/i;
/** Nobody types four decimals, and no thousands are written so: a formula made this number. */
const calculated = /^\d+[.,]\d{4,}$/;
/** Windows-1254 has no ₺, so Excel saves a price formatted as currency with a question mark in its place. */
const lostLiraSign = /^\?(?= ?\d)|(?<=\d |[.,]\d\d)\?$/;

/** The Turkish name that an export writes comes first. The English one is the allergen's own code. */
export const allergenNames: Record<Allergen, [string, ...string[]]> = {
  gluten: ['Gluten', 'buğday', 'wheat'],
  milk: ['Süt', 'süt ürünleri', 'süt ürünü', 'laktoz', 'dairy', 'lactose'],
  egg: ['Yumurta', 'eggs'],
  nuts: [
    'Sert kabuklu yemişler',
    'sert kabuklu yemiş',
    'sert kabuklu meyveler',
    'kuruyemiş',
    'kuru yemiş',
    'fındık',
    'ceviz',
    'badem',
    'antep fıstığı',
    'nut',
    'tree nuts',
  ],
  peanut: ['Yer fıstığı', 'yerfıstığı', 'peanuts'],
  sesame: ['Susam', 'tahin'],
  soy: ['Soya', 'soybeans'],
  fish: ['Balık'],
  crustaceans: ['Kabuklular', 'kabuklu deniz ürünleri', 'karides'],
  molluscs: ['Yumuşakçalar', 'midye', 'mollusks'],
  mustard: ['Hardal'],
  celery: ['Kereviz'],
  lupin: ['Acı bakla', 'lüpen'],
  sulphites: ['Sülfitler', 'sülfit', 'kükürt dioksit', 'sulfites'],
};
const allergenByWord = new Map(
  allergen.options.flatMap((code) => [code, ...allergenNames[code]].map((name) => [searchable(name), code] as const)),
);
/** The longest known name at each place, so that `süt ürünleri` is one allergen, or else one unknown word. */
const allergenName = new RegExp(
  `(?:${[...allergenByWord.keys()].sort((a, b) => b.length - a.length).join('|')})(?= |$)|\\S+`,
  'g',
);

export function readPrice(cell: Cell | undefined): number | RowFault {
  if (cell instanceof Date) return 'price_is_date';
  const text = textOf(cell);
  if (text.length > LONGEST_PRICE) return 'price_unreadable';
  if (calculated.test(text)) return readPrice(roundedAsShown(Number(text.replace(',', '.')), 2));
  if (typeof cell === 'number') return asDishPrice(kurusOfLira(cell));
  if (scientific.test(text)) return readPrice(Number(text));
  return asDishPrice(parsePrice(text.replace(lostLiraSign, '₺')));
}

/** A blank cell leaves the dish as it is. An unknown word is refused, since dropping it would hide an allergen. */
export function readAllergens(text: string): Allergen[] | undefined | 'allergen_unknown' {
  if (text === '') return undefined;
  if (text.includes('?')) return 'allergen_unknown';
  const named = text
    .split(/[,;/+&]| ve | and /i)
    .map((word) => searchable(word).replace(/^contains | icerir$/, ''))
    .filter((word) => !['', 'yok', 'none', 'no'].includes(word))
    .flatMap((words) => words.match(allergenName) ?? [])
    .map((word) => allergenByWord.get(word));
  return named.includes(undefined) ? 'allergen_unknown' : allergen.options.filter((code) => named.includes(code));
}

/** A blank cell leaves the dish as it is. */
export function readAvailability(text: string): boolean | undefined | 'availability_unclear' {
  if (text === '') return undefined;
  const word = searchable(text);
  if (/^(?:evet|e|var|aktif|acik|satista|mevcut|dogru|yes|y|true|on|active|available|1)$/.test(word)) return true;
  if (/^(?:hayir|h|yok|pasif|kapali|tukendi|yanlis|no|n|false|off|inactive|unavailable|sold out|0)$/.test(word))
    return false;
  return 'availability_unclear';
}
