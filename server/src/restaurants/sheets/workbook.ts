import { limits } from '@moto/contract/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { orNotFound, Problem } from '../../platform/problem';
import { withoutFormulaEscape } from './formulas';
import { roundedAsShown, textOf, type Cell, type Grid, type Spreadsheet } from './grid';
import { columnNumber, sheetLayouts, type SheetLayout } from './workbook-layout';

/** Deflate expands at most about a thousandfold, so one slice overshoots the limit by a few megabytes at worst. */
const SLICE_BYTES = 4096;
const MOST_PARTS = 2000;
/** The reader fills the whole rectangle out to the furthest cell, so one stray cell can cost gigabytes. */
const MOST_CELLS = 10_000_000;
const CELLS_A_ROW_COSTS = 20;

/** Counts the bytes as they come out, since the sizes that a zip declares may be lies. */
function unpackXml(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (unpacked > limits.menuFileUnpackedBytes || parts.size > MOST_PARTS) throw new Problem('menu_file_too_large');
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks).toString()]));
}

/** Colouring a whole column leaves empty cells down to row 1,048,576. */
function withoutEmptyCells(xml: string): string {
  return xml.replace(/<c\s[^<>]*\/>/g, '').replace(/<row\s[^<>]*(?:\/>|><\/row>)/g, '');
}

function cellsSpanned(xml: string): number {
  if (!xml.includes('sheetData')) return 0;
  let rows = xml.match(/[<:]row[\s/>]/g)?.length ?? 0;
  let columns = CELLS_A_ROW_COSTS;
  for (const [, address = ''] of xml.matchAll(/\sr\s*=\s*["']([^"'<]*)/g)) {
    const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (letters === undefined) throw new Problem('menu_file_unreadable');
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

/** The workbook's XML files by path, once they are known to be small enough to read. */
function measuredParts(bytes: Uint8Array): Map<string, string> {
  const parts = new Map([...unpackXml(bytes)].map(([name, xml]) => [name, withoutEmptyCells(xml)]));
  const files = [...parts.values()];
  // Every sheet may name the same part, so each is reckoned as large as the largest.
  const sheets = files.reduce((count, xml) => count + (xml.match(/[<:]sheet\s/g)?.length ?? 0), 0);
  const tooLarge = (xml: string): boolean =>
    sheets * cellsSpanned(xml) > MOST_CELLS || sheets * xml.length > limits.menuFileUnpackedBytes;
  if (files.some(tooLarge)) throw new Problem('menu_file_too_large');
  return parts;
}

/** The reader gets a new zip, so that it sees nothing that was not measured. */
function packed(parts: Map<string, string>): Buffer {
  return Buffer.from(
    zipSync(Object.fromEntries([...parts].map(([name, xml]) => [name, Buffer.from(xml)])), { level: 0 }),
  );
}

/** A calculated price is what its cell shows, and never finer than a kuruş. */
function roundFormulas(rows: Cell[][], { formulas }: SheetLayout): void {
  for (const { row, column, decimals = 2 } of formulas) {
    const cells = rows[row] ?? [];
    const value = cells[column];
    if (typeof value === 'number') cells[column] = roundedAsShown(value, Math.min(decimals, 2));
  }
}

/** Empties the hidden rows and columns, and counts those that held anything. */
function emptyHiddenCells(
  rows: Cell[][],
  { hiddenRows, hiddenColumns }: SheetLayout,
): { rows: number; columns: number } {
  const filledRows = rows.filter((cells, index) => hiddenRows.has(index) && cells.some(textOf));
  for (const cells of filledRows) cells.fill(null);
  const filledColumns = [...(rows[0] ?? []).keys()]
    .filter((column) => hiddenColumns.some(({ first, last }) => first <= column && column <= last))
    .filter((column) => rows.some((cells) => textOf(cells[column])));
  for (const cells of rows) for (const column of filledColumns) cells[column] = null;
  return { rows: filledRows.length, columns: filledColumns.length };
}

async function readAsShown(parts: Map<string, string>): Promise<Spreadsheet> {
  const layouts = sheetLayouts(parts);
  const grids: Grid[] = [];
  const hidden: Spreadsheet['hidden'] = { sheets: [], rows: 0, columns: 0 };
  for (const { sheet: name, data: rows } of await readWorkbook(packed(parts))) {
    const layout = orNotFound(layouts.get(name), 'menu_file_unreadable');
    if (layout.hidden) {
      hidden.sheets.push(name);
      continue;
    }
    roundFormulas(rows, layout);
    const emptied = emptyHiddenCells(rows, layout);
    hidden.rows += emptied.rows;
    hidden.columns += emptied.columns;
    // Our CSV export keeps its escapes when a spreadsheet saves it as a workbook.
    const unescaped = (cell: Cell): Cell => (typeof cell === 'string' ? withoutFormulaEscape(cell) : cell);
    grids.push({ name, rows: rows.map((cells) => cells.map(unescaped)) });
  }
  return { grids, hidden };
}

export async function readSheets(bytes: Uint8Array): Promise<Spreadsheet> {
  try {
    return await readAsShown(measuredParts(bytes));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('menu_file_unreadable');
  }
}
