// The demo from source: the server restarts, and the open page updates, whenever one of their files is saved.
// It takes the flags of `moto demo`.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { install } from './lib/prepare.mjs';
import { root } from './lib/run.mjs';

await install();

const flags = process.argv.slice(2);
const { values } = parseArgs({ args: flags, strict: false, options: { port: { type: 'string', default: '8080' } } });

// This import needs the packages, so it waits until they are installed.
const { startWebDevServer } = await import('../mobile/scripts/dev-web.mjs');
const address = await startWebDevServer({ apiUrl: `http://127.0.0.1:${values.port}`, lan: values.lan });

const tsx = fileURLToPath(import.meta.resolve('tsx/cli'));
const server = spawn(
  process.execPath,
  [tsx, 'watch', '--clear-screen=false', 'server/src/cli/main.ts', 'demo', ...flags, '--app-url', address],
  // The server is detached so that one Ctrl-C reaches it once. A second signal makes tsx kill it outright.
  { cwd: root, stdio: ['ignore', 'inherit', 'inherit'], detached: true },
);
server.on('exit', (code) => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => server.killed || server.kill());
