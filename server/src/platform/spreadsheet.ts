import { writePrice } from '@moto/contract/menu-prices';
import Papa from 'papaparse';

/** A cell is text, a plain number, or an amount that shows as lira. */
export type Row = (string | number | { kurus: number })[];

/** Each as that language's Excel expects it. */
const dialects = {
  tr: { delimiter: ';', decimalMark: ',' },
  en: { delimiter: ',', decimalMark: '.' },
} as const;
export type SheetLanguage = keyof typeof dialects;

/** Without it, Excel reads UTF-8 as its own code page. */
export const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet would run such a CSV cell as a formula. Leading apostrophes count, so that escaping can be undone. */
export const looksLikeFormula = /^'*[=+\-@]/;
/** In a workbook `_x0041_` stands for a character, unless its first underscore is written that way too. */
const characterCode = /_(?=x[\dA-Fa-f]{4}_)/g;

export function csvOf(rows: Row[], language: SheetLanguage): string {
  const { delimiter, decimalMark } = dialects[language];
  const written = (cell: Row[number]): string | number => {
    if (typeof cell === 'object') return writePrice(cell.kurus, decimalMark);
    // Papa's own escaping would also turn a negative amount into text.
    return typeof cell === 'string' && looksLikeFormula.test(cell) ? `'${cell}` : cell;
  };
  // A spreadsheet in another language splits at another mark, and the piece after it could be a formula.
  const quotes = (cell: unknown): boolean => /[,;\t]/.test(String(cell));
  return Papa.unparse(
    rows.map((row) => row.map(written)),
    { delimiter, quotes },
  );
}

interface Sheet {
  name?: string;
  headings: readonly string[];
  widths: number[];
  rows: Row[];
}

export async function workbookOf({ name, headings, widths, rows }: Sheet): Promise<Buffer> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const cells = rows.map((row) =>
    row.map((cell) => {
      if (typeof cell === 'number') return { value: cell, type: Number };
      if (typeof cell === 'object') return { value: cell.kurus / 100, type: Number, format: '#,##0.00' };
      // Formatted as text, a cell stays text even when someone edits it.
      return { value: cell.replace(characterCode, '_x005F_'), type: String, format: '@' };
    }),
  );
  const top = headings.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeWorkbook([top, ...cells], {
    sheet: name,
    stickyRowsCount: 1,
    columns: widths.map((width) => ({ width })),
  }).toBuffer();
}

/** Each batch is a list of rows as JSON, which is copied to a worker thread far faster than the rows would be. */
export function workbookOfBatches(sheet: Omit<Sheet, 'rows'>, batches: string[]): Promise<Uint8Array> {
  return workbookOf({ ...sheet, rows: batches.flatMap((batch) => JSON.parse(batch) as Row[]) });
}
