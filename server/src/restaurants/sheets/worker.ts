import type { ProblemCode } from '@moto/contract/problems';
import { Problem } from '../../platform/problem';
import { exportMenu } from './export';
import { readMenuFile, type MenuFile } from './menu-file';

// These run on the worker thread of pool.ts. A Buffer that crosses threads arrives as a Uint8Array.

/** An error loses its class between threads, so a refusal is returned as its code. */
export async function read(bytes: Uint8Array): Promise<MenuFile | ProblemCode> {
  try {
    return await readMenuFile(Buffer.from(bytes));
  } catch (error) {
    if (error instanceof Problem) return error.code;
    throw error;
  }
}

export function write(request: Parameters<typeof exportMenu>): Promise<Uint8Array> {
  return exportMenu(...request);
}
