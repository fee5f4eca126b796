import { mkdir, open, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from './setup-error';

/** Held until the handle is closed. The system drops it with its holder, so a crash leaves none. */
export async function lockFile(path: string, whenTaken: string): Promise<FileHandle> {
  await mkdir(dirname(path), { recursive: true });
  const file = await open(path, 'a');
  if (tryLock(file.fd)) return file;
  await file.close();
  throw new SetupError(whenTaken);
}
