import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { SECOND } from '@moto/contract/policy';

/** Runs a command on the console of the Asterisk whose files are in `folder`. It gives nothing if that fails. */
export function askAsterisk(folder: string, command: string): Promise<string> {
  const configuration = join(folder, 'asterisk.conf');
  return promisify(execFile)('asterisk', ['-C', configuration, '-rx', command], { timeout: 10 * SECOND }).then(
    ({ stdout }) => stdout,
    () => '',
  );
}
