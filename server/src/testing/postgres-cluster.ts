import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

const debian = '/usr/lib/postgresql';

export function postgresBin(): string | undefined {
  const installed = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  return [...installed, ...(process.env.PATH ?? '').split(delimiter)].find((dir) => existsSync(join(dir, 'initdb')));
}

/**
 * A PostgreSQL of the tests' own, on loopback, in a temporary folder. With `smallDiskMb`, its `smallDisk` folder is a
 * file system of that size, which it alone can see. That takes Linux.
 */
export async function startPostgres(settings = '-c fsync=off', { smallDiskMb = 0 } = {}) {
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
  const start = ['-w', '-l', 'log', '-o', options, 'start'];
  const smallDisk = join(folder, 'small-disk');
  if (smallDiskMb > 0) {
    mkdirSync(smallDisk);
    const [owner, asOwner] = user
      ? [`,uid=${user.uid}`, `setpriv --reuid=${user.uid} --regid=${user.gid} --clear-groups`]
      : ['', ''];
    const script = `mount -t tmpfs -o size=${smallDiskMb}m${owner} tmpfs small-disk && exec ${asOwner} "$@"`;
    const namespaces = user ? ['--mount'] : ['--mount', '--map-current-user', '--keep-caps'];
    const command = [...namespaces, 'sh', '-c', script, 'sh', join(bin, 'pg_ctl'), '-D', folder, ...start];
    execFileSync('unshare', command, { cwd: folder, stdio: 'pipe' });
  } else {
    run('pg_ctl', ...start);
  }
  function stop() {
    process.off('exit', stop);
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true });
  }
  // It is no child of ours, so a run that crashes would leave it behind.
  process.once('exit', stop);
  return {
    url: `postgres://moto@127.0.0.1:${port}/postgres`,
    smallDisk,
    pid: () => parseInt(readFileSync(join(folder, 'postmaster.pid'), 'utf8')),
    restart: () => run('pg_ctl', '-w', '-l', 'log', '-m', 'immediate', 'restart'),
    stop,
  };
}
