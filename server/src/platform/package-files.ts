import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** This module runs from server/src in tests and from dist when built; the migrations mark the root above both. */
function rootAbove(folder: string): string {
  const isRoot = existsSync(join(folder, 'server/migrations')) || dirname(folder) === folder;
  return isRoot ? folder : rootAbove(dirname(folder));
}

const root = rootAbove(dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the package. */
export function packageFile(path: string): string {
  return join(root, path);
}
