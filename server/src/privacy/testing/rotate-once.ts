import { Cipher } from '../../platform/cipher';
import { openPostgres } from '../../platform/database/postgres';
import { followKeys } from '../../platform/installation';
import { createLog } from '../../platform/log';
import { rotateKey } from '../../platform/rotation/rotate';

// `moto key rotate` with a wait of the caller's choosing, in a process that can be killed or weighed.
const [url, oldKey, newKey, settleMs] = process.argv.slice(2) as [string, string, string, string];
const print = (line: string) => void process.stdout.write(`${line}\n`);
const log = createLog('silent');
const store = await openPostgres(url, log);
const s = { ...store, log, cipher: new Cipher(oldKey, newKey) };
await followKeys(s);
const startedAt = performance.now();
await rotateKey(s, oldKey, { settleMs: Number(settleMs), report: print });
print(
  JSON.stringify({ seconds: (performance.now() - startedAt) / 1000, peakMb: process.resourceUsage().maxRSS / 1024 }),
);
await store.close();
