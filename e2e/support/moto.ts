import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packageFile } from '../../server/src/platform/package-files';

interface Options {
  env?: Record<string, string>;
  /** The built command, unless another installation is meant. */
  bin?: string;
  cwd?: string;
  nodeFlags?: string[];
  /** A benchmark's request log would fill the memory, so it is read and dropped. */
  dropsLog?: boolean;
}

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'moto-'));

/** Only the given settings reach it, whatever the developer has exported. */
function invocation(args: string[], { env, bin = packageFile('dist/moto.js'), cwd, nodeFlags = [] }: Options) {
  return [process.execPath, [...nodeFlags, bin, ...args], { cwd, env: { PATH: process.env.PATH, ...env } }] as const;
}

/** Runs a command that ends by itself. */
export function runMoto(args: string[], options: Options = {}) {
  const [node, argv, rest] = invocation(args, options);
  const { status, stdout, stderr } = spawnSync(node, argv, { ...rest, encoding: 'utf8', timeout: 120_000 });
  return { status, output: stdout + stderr };
}

export type MotoProcess = Awaited<ReturnType<typeof startMoto>>;

/** Starts `moto demo` or `moto serve`, and waits for the address that it prints. */
export async function startMoto(args: string[], options: Options = {}) {
  const child = spawn(...invocation(args, options));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const killWithUs = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', killWithUs);
  void exited.then(() => process.off('exit', killWithUs));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const printed = /(http:\/\/[\d.]+:\d+)\/app\//.exec(String(chunk));
      if (printed) resolve(printed[1]!);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(`moto ${args[0]} ended:\n${output}`)));
  });
  if (options.dropsLog) child.stdout.removeAllListeners('data');

  return {
    url,
    pid: child.pid!,
    exited,
    output: () => output,
    /** The most that it has had resident. Only Linux tells. */
    peakMemoryMb: () => Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${child.pid!}/status`, 'utf8'))![1]) / 1024,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
