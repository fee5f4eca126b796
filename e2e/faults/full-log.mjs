// Preloaded into a process, this puts its log on a disk that is full.
import fs from 'node:fs';

const full = fs.openSync('/dev/full', 'w');
for (const name of ['write', 'writeSync']) {
  const write = fs[name];
  fs[name] = (fd, ...rest) => write(fd === 1 ? full : fd, ...rest);
}
