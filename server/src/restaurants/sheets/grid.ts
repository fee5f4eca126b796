import { oneLine, type ImportReport } from '@moto/contract/menu-editing';

/** Text files give only strings; a workbook also knows its numbers, dates and booleans. */
export type Cell = string | number | boolean | Date | null;

/** `rows[0]` is the spreadsheet's row 1: empty rows are kept, so that problems name the row that the owner sees. */
export interface Grid {
  name: string;
  rows: Cell[][];
  /** In a file of commas, a decimal comma without quotes splits its price in two. */
  splitOnCommas?: boolean;
  /** Indexes of rows where a quotation mark opens a cell and never closes it. */
  openQuotes?: Set<number>;
}

/** The sheets that the owner sees on opening a file, and how much it hides. */
export interface Spreadsheet {
  grids: Grid[];
  hidden: ImportReport['hidden'];
}

export function textOf(cell: Cell | undefined): string {
  if (cell instanceof Date) return Number.isNaN(+cell) ? '?' : cell.toISOString().slice(0, 10);
  return oneLine(String(cell ?? ''));
}

/** A spreadsheet keeps 15 digits before it rounds, so it shows 98.32499999999999 as 98.33. */
export function roundedAsShown(value: number, decimals: number): number {
  return Math.round(Number((value * 10 ** decimals).toPrecision(15))) / 10 ** decimals;
}
