import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../../platform/setup-error';

const MB = 1024 * 1024;
/** A city's file is well under this. A country's would run out of memory after many minutes. */
const MAX_FILE_MB = 150;

export type Tags = Partial<Record<string, string>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

export async function checkMapFile(file: string): Promise<void> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new SetupError(`There is no file at ${file}.`);
  // Every such file names its first block at the same place.
  const opening = await buffer(createReadStream(file, { start: 6, end: 14 }));
  if (opening.toString() !== 'OSMHeader') {
    throw new SetupError(
      `${file} is not an .osm.pbf file. Download the PBF form of the extract, or convert it with "osmium cat".`,
    );
  }
  if (found.size > MAX_FILE_MB * MB) {
    throw new SetupError(`${file} is over ${MAX_FILE_MB} MB. Cut your city out of it with "osmium extract".`);
  }
}

/** The file's elements, a block at a time. */
export async function* elementsIn(file: string, onShare: (share: number) => void): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(file);
  const source = createReadStream(file, { highWaterMark: MB / 4 });
  const parser = new OSMTransform();
  const nextBlock = (): (OsmElement | { type?: never })[] | null => parser.read() as OsmElement[] | null;
  try {
    // The parser throws from inside write(), where a pipe would let it end the process.
    for await (const chunk of source) {
      parser.write(chunk);
      for (let block = nextBlock(); block; block = nextBlock()) yield block.filter((item) => item.type !== undefined);
      onShare(source.bytesRead / size);
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new SetupError(`${file} is cut off or damaged. Download it again.`, { cause });
  }
}
