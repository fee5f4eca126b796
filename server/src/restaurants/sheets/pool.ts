import { MINUTE, SECOND } from '@moto/contract/policy';
import { Piscina } from 'piscina';
import { packageFile } from '../../platform/package-files';
import { Problem } from '../../platform/problem';
import { createWorkQueue } from '../../platform/work-queue';
import type { MenuFile } from './menu-file';
import type * as worker from './worker';

type Tasks = typeof worker;

const DEADLINE_MS = MINUTE;
const workerFile = import.meta.url.endsWith('.ts')
  ? 'server/src/restaurants/sheets/worker-from-source.mjs'
  : 'dist/menu-file-worker.js';

/** One thread, which starts when it is needed and gives its memory back when it is not. */
const pool = new Piscina({
  filename: packageFile(workerFile),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * SECOND,
  resourceLimits: { maxOldGenerationSizeMb: 384 },
});
/** Files wait here and not in the pool, so that a file's deadline starts only when its turn comes. */
const queue = createWorkQueue({ running: 1, waiting: 8 });

async function run<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  try {
    const result: unknown = await queue(() => pool.run(input, { name, signal: AbortSignal.timeout(DEADLINE_MS) }));
    return result as Awaited<ReturnType<Tasks[Name]>>;
  } catch (error) {
    const { name: kind, code } = error as NodeJS.ErrnoException;
    throw kind === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Problem('menu_file_too_large') : error;
  }
}

export async function readMenuFileInWorker(bytes: Uint8Array): Promise<MenuFile> {
  const file = await run('read', bytes);
  if (typeof file === 'string') throw new Problem(file);
  return file;
}

export function exportMenuInWorker(...[menu, choices]: Parameters<Tasks['write']>[0]): Promise<Uint8Array> {
  // The file holds no options, so they are not copied to the thread.
  return run('write', [menu.map((dish) => ({ ...dish, optionGroups: [] })), choices]);
}
