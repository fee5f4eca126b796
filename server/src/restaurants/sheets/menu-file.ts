import { limits } from '@moto/contract/limits';
import { dishKey, type RowProblem } from '@moto/contract/menu-editing';
import { Problem } from '../../platform/problem';
import { readPrice } from './cells';
import { textOf, type Grid, type Spreadsheet } from './grid';
import { findHeadings, type Headings } from './headings';
import { readRows, type DishLine } from './rows';

export interface MenuFile {
  lines: DishLine[];
  problems: RowProblem[];
  ignoredColumns: string[];
  hidden: Spreadsheet['hidden'];
}

const ZIP = '504b';
/** The container of `.xls`, and of any workbook saved with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Goes by the bytes, since a name such as `menu.xls` is often wrong. The readers are large, so they load on first use. */
async function openSpreadsheet(bytes: Buffer): Promise<Spreadsheet> {
  const start = bytes.toString('hex', 0, 4);
  if (start === COMPOUND_FILE) throw new Problem('menu_file_old_excel');
  if (start.startsWith(ZIP)) return (await import('./workbook')).readSheets(bytes);
  return { grids: [(await import('./text-file')).readTextFile(bytes)], hidden: { sheets: [], rows: 0, columns: 0 } };
}

/** Two bare columns, names and then prices, can be read only one way. */
function impliedHeadings({ rows }: Grid): Headings | undefined {
  const filled = rows.filter((row) => row.some(textOf));
  const twoColumns = filled.every((row) => !row.slice(2).some(textOf));
  const [name, price] = filled.find((row) => textOf(row[1])) ?? [];
  if (!twoColumns || typeof readPrice(price) !== 'number' || typeof readPrice(name) === 'number') return undefined;
  return { at: -1, columns: { name: 0, priceKurus: 1 }, width: 2, ignored: [] };
}

function sheetsWithDishes(grids: Grid[]): { grid: Grid; headings: Headings }[] {
  if (!grids.some(({ rows }) => rows.some((row) => row.some(textOf)))) throw new Problem('menu_file_empty');
  for (const headingsOf of [({ rows }: Grid) => findHeadings(rows), impliedHeadings]) {
    const sheets = grids.flatMap((grid) => {
      const headings = headingsOf(grid);
      return headings ? { grid, headings } : [];
    });
    if (sheets.length > 0) return sheets;
  }
  throw new Problem('menu_file_no_headings');
}

export async function readMenuFile(bytes: Uint8Array): Promise<MenuFile> {
  const { grids, hidden } = await openSpreadsheet(Buffer.from(bytes));
  const sheets = sheetsWithDishes(grids);
  const lines = new Map<string, DishLine>();
  const problems: RowProblem[] = [];
  for (const { grid, headings } of sheets) {
    if (headings.rivalPrices) throw new Problem('menu_file_two_prices');
    for (const line of readRows(grid, headings, sheets.length > 1 ? grid.name : null)) {
      if (lines.size + problems.length >= limits.menuFileRows) throw new Problem('menu_file_too_many_rows');
      if ('code' in line) {
        problems.push(line);
        continue;
      }
      const { row, sheet, name, section = '' } = line;
      const key = dishKey({ section, name });
      const earlier = lines.get(key);
      if (earlier) problems.push({ row, sheet, name, code: 'repeated', value: String(earlier.row) });
      else lines.set(key, line);
    }
  }
  if (lines.size + problems.length === 0) throw new Problem('menu_file_empty');
  return {
    lines: [...lines.values()],
    problems,
    hidden,
    ignoredColumns: [...new Set(sheets.flatMap(({ headings }) => headings.ignored))],
  };
}
