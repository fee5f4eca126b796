import { Problem } from './platform/problem';
import { workbookOfBatches } from './platform/spreadsheet';
import type { WorkerAnswer, WorkerRequest } from './platform/worker-pool';
import { exportMenu } from './restaurants/sheets/export';
import { readMenuFile } from './restaurants/sheets/menu-file';

const tasks = { readMenuFile, exportMenu, workbookOfBatches };

/** The entry point of the worker thread, which `inWorker` calls. */
export default async function runTask({ name, args }: WorkerRequest): Promise<WorkerAnswer> {
  const task = tasks[name] as (...given: unknown[]) => Promise<unknown>;
  try {
    return { result: await task(...args) };
  } catch (error) {
    if (error instanceof Problem) return { refusal: error.code };
    throw error;
  }
}
