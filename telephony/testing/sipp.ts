import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { packageFile } from '../../server/src/platform/package-files';
import type { LinkOptions } from './sip';

/** One whole call with sipp at both ends. Returns all the SIP that each end sent or received. */
export async function callThroughSipp(link: LinkOptions, folder: string, { from, proxy }: Record<string, string>) {
  async function sipp(role: string, ...args: string[]) {
    const log = join(folder, `${role}.log`);
    const scenario = ['-sf', packageFile(`telephony/testing/sipp-${role}.xml`), '-m', '1', '-i', '127.0.0.1'];
    const quietly = ['-nostdin', '-timeout', '45', '-timeout_error', '-trace_msg', '-message_file', log];
    await promisify(execFile)('sipp', [...scenario, ...quietly, ...args], { cwd: folder });
    return readFileSync(log, 'latin1');
  }
  const [byCallee, byCaller] = await Promise.all([
    sipp('callee', '-p', `${link.port}`, '-mp', '9000'),
    sipp('caller', '-p', '5399', '-mp', '9100', '-key', 'from', from!, '-s', proxy!, `127.0.0.1:${link.bridgePort}`),
  ]);
  return { byCallee, byCaller };
}
