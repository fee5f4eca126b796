import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { importMap } from '../osm/import-map';
import { openMap } from '../osm/open-map';

/** Files and maps that last as long as the test file that calls this. */
export function scratchFolder() {
  const root = mkdtempSync(join(tmpdir(), 'moto-map-'));
  afterAll(() => rmSync(root, { recursive: true }));
  const newPath = () => join(root, randomUUID());
  return {
    newPath,
    fileOf(content: Buffer | string) {
      const file = `${newPath()}.osm.pbf`;
      writeFileSync(file, content);
      return file;
    },
    async mapOf(file: string) {
      const mapDir = newPath();
      await importMap(file, mapDir);
      return (await openMap(mapDir))!;
    },
  };
}
