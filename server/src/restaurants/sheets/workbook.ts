import { limits } from '@moto/contract/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Problem } from '../../platform/problem';
import type { Grid } from './grid';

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
    columns = Math.max(
      columns,
      [...Buffer.from(letters)].reduce((column, code) => column * 26 + code - 64, 0),
    );
  }
  return rows * columns;
}

/** The same workbook, measured and packed anew, so that the reader gets nothing that was not measured. */
function withinLimits(bytes: Uint8Array): Buffer {
  const parts = [...unpackXml(bytes)].map(([name, xml]) => ({ name, xml: withoutEmptyCells(xml) }));
  // Every sheet may name the same part, so each is reckoned as large as the largest.
  const sheets = parts.reduce((count, { xml }) => count + (xml.match(/[<:]sheet\s/g)?.length ?? 0), 0);
  const tooLarge = ({ xml }: { xml: string }): boolean =>
    sheets * cellsSpanned(xml) > MOST_CELLS || sheets * xml.length > limits.menuFileUnpackedBytes;
  if (parts.some(tooLarge)) throw new Problem('menu_file_too_large');
  return Buffer.from(zipSync(Object.fromEntries(parts.map(({ name, xml }) => [name, Buffer.from(xml)])), { level: 0 }));
}

export async function readSheets(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const sheets = await readWorkbook(withinLimits(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('menu_file_unreadable');
  }
}
