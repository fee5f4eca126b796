import { MINUTE, SECOND } from '@moto/contract/policy';
import type { ProblemCode } from '@moto/contract/problems';
import { Piscina } from 'piscina';
import { packageFile } from './package-files';
import { Problem } from './problem';
import { createWorkQueue } from './work-queue';

export interface WorkerRequest {
  name: 'readMenuFile' | 'exportMenu' | 'workbookOfBatches';
  args: unknown[];
}

/** An error loses its class between threads, so a refusal travels as its code. */
export type WorkerAnswer = { result: unknown } | { refusal: ProblemCode };

const DEADLINE_MS = MINUTE;

/** Its one thread starts when it is needed, and gives its memory back when it is not. */
const pool = new Piscina<WorkerRequest, WorkerAnswer>({
  filename: packageFile(import.meta.url.endsWith('.ts') ? 'server/src/worker-from-source.mjs' : 'dist/worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30 * SECOND,
  resourceLimits: { maxOldGenerationSizeMb: 384 },
});
/** Tasks wait here and not in the pool, so that a task's deadline starts only when its turn comes. */
const queue = createWorkQueue({ running: 1, waiting: 8 });

/**
 * Gives a function that runs the task of that name in worker.ts, off the thread that serves requests. A task that runs
 * out of time or memory is refused with `tooLarge`. Values are copied, and a Buffer arrives as a Uint8Array.
 */
export function inWorker<Task extends (...args: never[]) => Promise<unknown>>(
  name: WorkerRequest['name'],
  tooLarge: ProblemCode,
): (...args: Parameters<Task>) => Promise<Awaited<ReturnType<Task>>> {
  return async (...args): Promise<Awaited<ReturnType<Task>>> => {
    const run = (): Promise<WorkerAnswer> => pool.run({ name, args }, { signal: AbortSignal.timeout(DEADLINE_MS) });
    const answer = await queue(run).catch((error: unknown) => {
      const { name: kind, code } = error as NodeJS.ErrnoException;
      throw kind === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Problem(tooLarge) : error;
    });
    if ('refusal' in answer) throw new Problem(answer.refusal);
    return answer.result as Awaited<ReturnType<Task>>;
  };
}
