import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

const debian = '/usr/lib/postgresql';

export function postgresBin(): string | undefined {
  const installed = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  return [...installed, ...(process.env.PATH ?? '').split(delimiter)].find((dir) => existsSync(join(dir, 'initdb')));
}

/** A PostgreSQL of the tests' own, on loopback, in a temporary folder. */
export async function startPostgres(settings = '-c fsync=off') {
  const bin = postgresBin();
  if (!bin) throw new Error('PostgreSQL is not installed: no initdb found.');
  const folder = mkdtempSync(join(tmpdir(), 'moto-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(bin, program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
      encoding: 'utf8',
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 ${settings}`;
  run('initdb', '-U', 'moto', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  function stop() {
    process.off('exit', stop);
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  // It is no child of ours, so a run that crashes would leave it behind.
  process.once('exit', stop);
  return {
    url: `postgres://moto@127.0.0.1:${port}/postgres`,
    restart: () => run('pg_ctl', '-w', '-l', 'log', '-m', 'immediate', 'restart'),
    stop,
  };
}
