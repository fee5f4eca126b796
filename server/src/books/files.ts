import { Readable } from 'node:stream';
import { limits } from '@moto/contract/limits';
import type { FastifyReply } from 'fastify';
import { Problem } from '../platform/problem';
import { BYTE_ORDER_MARK, csvOf, type Row, type SheetLanguage, type workbookOfBatches } from '../platform/spreadsheet';
import { inWorker } from '../platform/worker-pool';
import type { Period } from './statements';

/** How many entries an export reads at a time. Other requests get their turn between two batches. */
export const BATCH_SIZE = 250;

export type FileBody = Uint8Array | Readable;

const writeWorkbook = inWorker<typeof workbookOfBatches>('workbookOfBatches', 'workbook_too_large');

interface Table {
  headings: string[];
  widths: number[];
  batches: AsyncIterable<Row[]>;
}

async function* csvChunks({ headings, batches }: Table, language: SheetLanguage): AsyncGenerator<string> {
  yield `${BYTE_ORDER_MARK}${csvOf([headings], language)}\r\n`;
  for await (const rows of batches) if (rows.length > 0) yield `${csvOf(rows, language)}\r\n`;
}

/** A CSV is streamed, so it may be of any length. A workbook is built in memory, so it has a limit. */
export async function tableFile(table: Table, format: 'csv' | 'xlsx', language: SheetLanguage): Promise<FileBody> {
  if (format === 'csv') return Readable.from(csvChunks(table, language));
  const batches: string[] = [];
  let rows = 0;
  for await (const batch of table.batches) {
    rows += batch.length;
    if (rows > limits.workbookRows) throw new Problem('workbook_too_large');
    batches.push(JSON.stringify(batch));
  }
  return writeWorkbook({ headings: table.headings, widths: table.widths }, batches);
}

export function asDownload(
  reply: FastifyReply,
  name: string,
  { from, to }: Period,
  format: string,
  body: FileBody,
): FileBody {
  reply.header('content-disposition', `attachment; filename="${name}-${from}-${to}.${format}"`);
  return body;
}
