import { limits } from '@moto/contract/limits';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { orNotFound, Problem } from '../../platform/problem';
import { withoutFormulaEscape } from './formulas';
import type { Grid } from './grid';
import { findHeadings, HEADING_WITHIN_ROWS } from './headings';

/** What spreadsheets in Turkey save. Left to choose among all encodings, the detector garbles Turkish. */
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1254'];
const DELIMITERS = ['\t', ';', ',', '|'];
/** Room for a blank line between any two dishes, and for the empty rows that Excel leaves at the end. */
const MOST_LINES = 20 * limits.menuFileRows;

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, noMatchEncoding: 'windows-1254' });
  return iconv.decode(bytes, orNotFound(encoding, 'menu_file_unreadable'));
}

function parse(text: string, delimiter: string, rows: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rows });
}

/** The one under which headings appear: counting marks goes wrong on decimal commas and on title rows. */
function delimiterOf(text: string): string {
  const hasHeadings = (delimiter: string): boolean =>
    findHeadings(parse(text, delimiter, HEADING_WITHIN_ROWS).data) !== undefined;
  return DELIMITERS.find(hasHeadings) ?? DELIMITERS.find((delimiter) => text.includes(delimiter)) ?? ',';
}

/** CSV, or cells pasted from a spreadsheet. */
export function readTextFile(bytes: Buffer): Grid {
  const text = decode(bytes)
    .replace(/\r+\n?/g, '\n')
    .replace(/^sep=.\n/i, '');
  const delimiter = delimiterOf(text);
  const { data, errors, meta } = parse(text, delimiter, MOST_LINES);
  if (meta.truncated) throw new Problem('menu_file_too_many_rows');
  return {
    name: '',
    rows: data.map((row) => row.map(withoutFormulaEscape)),
    splitOnCommas: delimiter === ',',
    openQuotes: new Set(errors.flatMap(({ type, row }) => (type === 'Quotes' && row !== undefined ? row : []))),
  };
}
