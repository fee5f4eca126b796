import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { lockFile } from '../../platform/file-lock';
import { MAP_FORMAT } from './map-data';

/** Each import has a folder of its own. This file names the one in use, and is swapped by rename. */
const MANIFEST = 'current.json';
export const IMPORT_PREFIX = 'import-';

const manifest = z.object({ format: z.int(), folder: z.string(), sourceHash: z.string() });
type Manifest = z.infer<typeof manifest>;

export const dataFileIn = (importDir: string): string => join(importDir, 'map.bin');
export const graphDirIn = (importDir: string): string => join(importDir, 'routes');

export async function readManifest(mapDir: string): Promise<Manifest | undefined> {
  const file = join(mapDir, MANIFEST);
  return existsSync(file) ? manifest.parse(JSON.parse(await readFile(file, 'utf8'))) : undefined;
}

/** One import at a time, or each would clear away the other's folder. */
export async function whileLocked<Result>(mapDir: string, work: () => Promise<Result>): Promise<Result> {
  const lock = await lockFile(
    join(mapDir, 'lock'),
    `Another import into ${mapDir} is under way. Wait for it to finish.`,
  );
  return work().finally(() => lock.close());
}

/** Whether this version can open the import. */
export function isUsable(mapDir: string, { format, folder }: Manifest): boolean {
  const importDir = join(mapDir, folder);
  return format === MAP_FORMAT && existsSync(dataFileIn(importDir)) && existsSync(graphDirIn(importDir));
}

/** Keeps the import that it replaces, which a running server goes on reading until it is restarted. */
export async function putInUse(mapDir: string, next: Manifest): Promise<void> {
  const kept = [next.folder, (await readManifest(mapDir))?.folder];
  const draft = join(mapDir, next.folder, MANIFEST);
  await writeFile(draft, JSON.stringify(next), { flush: true });
  await rename(draft, join(mapDir, MANIFEST));
  for (const name of await readdir(mapDir)) {
    if (name.startsWith(IMPORT_PREFIX) && !kept.includes(name)) await rm(join(mapDir, name), { recursive: true });
  }
}
