import { posix } from 'node:path';
import { SaxesParser } from 'saxes';

/** How a sheet looks to its owner, which the reader of its values does not tell. Rows and columns count from 0. */
export interface SheetLayout {
  hidden: boolean;
  hiddenRows: Set<number>;
  hiddenColumns: { first: number; last: number }[];
  /** `decimals` is how many the cell shows, where its format says. */
  formulas: { row: number; column: number; decimals: number | undefined }[];
}

type Attributes = Partial<Record<string, string>>;
type OnTag = (name: string, attributes: Attributes, parent: string | undefined) => void;

/** ECMA-376's built-in number formats that show no decimals. A workbook names them by id alone. */
const WHOLE_NUMBER_FORMATS = ['1', '3', '5', '6', '37', '38', '41', '42'];
const MOST_COLUMNS = 16_384;

const isTrue = (value: string | undefined): boolean => value === '1' || value === 'true';
const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** 1 for `A`, 27 for `AA`. */
export function columnNumber(letters: string): number {
  return [...Buffer.from(letters)].reduce((column, code) => column * 26 + code - 64, 0);
}

function eachTag(xml: string | undefined, onTag: OnTag): void {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const open: string[] = [];
  parser.on('opentag', ({ name, attributes }) => {
    onTag(withoutPrefix(name), attributes, open.at(-1));
    open.push(withoutPrefix(name));
  });
  parser.on('closetag', () => open.pop());
  if (xml) parser.write(xml).close();
}

function decimalsOf(formatCode: string): number | undefined {
  const [positive = ''] = formatCode.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*]./g, '').split(';');
  return /[0#]/.test(positive) ? (/\.([0#?]+)/.exec(positive)?.[1]?.length ?? 0) : undefined;
}

/** The decimals that each cell style shows, by the style's index. */
function styleDecimals(xml: string | undefined): (number | undefined)[] {
  const byFormat = new Map<unknown, number | undefined>(WHOLE_NUMBER_FORMATS.map((id) => [id, 0]));
  const styles: (number | undefined)[] = [];
  eachTag(xml, (_name, { numFmtId, formatCode = '' }, parent) => {
    if (parent === 'numFmts') byFormat.set(numFmtId, decimalsOf(formatCode));
    if (parent === 'cellXfs') styles.push(byFormat.get(numFmtId));
  });
  return styles;
}

function sheetLayout(xml: string | undefined, styles: (number | undefined)[], hidden: boolean): SheetLayout {
  const layout: SheetLayout = { hidden, hiddenRows: new Set(), hiddenColumns: [], formulas: [] };
  // A row or a cell with no address follows the one before it.
  let [row, column, style] = [-1, -1, 0];
  eachTag(xml, (name, { r: address, s, min, max, hidden }, parent) => {
    if (name === 'col' && isTrue(hidden) && layout.hiddenColumns.length < MOST_COLUMNS) {
      layout.hiddenColumns.push({ first: Number(min) - 1, last: Number(max) - 1 });
    } else if (name === 'row' && parent === 'sheetData') {
      row = address ? Number(address) - 1 : row + 1;
      column = -1;
      if (isTrue(hidden)) layout.hiddenRows.add(row);
    } else if (name === 'c') {
      column = address ? columnNumber(address.replace(/\d/g, '')) - 1 : column + 1;
      style = Number(s ?? 0);
    } else if (name === 'f' && parent === 'c') {
      layout.formulas.push({ row, column, decimals: styles[style] });
    }
  });
  return layout;
}

/** By the sheet's name. `parts` holds the workbook's XML files by path. */
export function sheetLayouts(parts: ReadonlyMap<string, string>): Map<string, SheetLayout> {
  const partsById = new Map<unknown, string | undefined>();
  let stylesXml: string | undefined;
  eachTag(parts.get('xl/_rels/workbook.xml.rels'), (_name, { Id, Type, Target = '' }) => {
    partsById.set(Id, parts.get(posix.resolve('/xl', Target).slice(1)));
    if (Type?.endsWith('/styles')) stylesXml = partsById.get(Id);
  });

  const styles = styleDecimals(stylesXml);
  const layouts = new Map<string, SheetLayout>();
  eachTag(parts.get('xl/workbook.xml'), (tag, { name = '', state = 'visible', ...rest }) => {
    if (tag !== 'sheet') return;
    const id = Object.entries(rest).find(([key]) => withoutPrefix(key) === 'id')?.[1];
    layouts.set(name, sheetLayout(partsById.get(id), styles, state !== 'visible'));
  });
  return layouts;
}
