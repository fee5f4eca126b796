import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { writeBridgeFiles } from '../../server/src/calls/bridge/files';
import { readBridgeSettings } from '../../server/src/calls/bridge/settings';
import { startCallRouter } from '../../server/src/calls/router/listener';
import type { CallServices } from '../../server/src/calls/services';
import { readCallSettings } from '../../server/src/calls/settings';
import { startCarrier, type Account } from './carrier';
import { withTestDns } from './dns';
import { asteriskProgram } from './install';
import { startNat, type NatOptions } from './nat';
import { recordPrompts } from './prompts';
import type { Transport } from './sip';

const run = promisify(execFile);
const LOOPBACK = '127.0.0.1';
let started = 0;

export interface BridgeOptions {
  transport?: Transport;
  srtp?: boolean;
  /** Puts Asterisk behind one. */
  nat?: NatOptions;
  /** The carrier's name, and the name in its certificate. It needs `startDns`. */
  named?: { host: string; certifies: string };
  /** Makes it a trunk by registration. */
  account?: Account;
  settings?: Record<string, string>;
  /** Changes to the written files: in each, what to find and what to put in its place. */
  edits?: Record<string, [string | RegExp, string][]>;
}

/** One certificate serves both ends. */
async function selfSigned(folder: string, carrierName: string, bridgeHost: string) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const name = ['-subj', '/CN=Test', '-addext', `subjectAltName=IP:${bridgeHost},DNS:${carrierName}`];
  await run('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-out', cert, '-keyout', key, ...name]);
  return {
    certificate: { cert: readFileSync(cert), key: readFileSync(key) },
    settings: { MOTO_SIP_TLS_CERT: cert, MOTO_SIP_TLS_KEY: key, MOTO_SIP_TLS_CA: cert },
  };
}

function applyEdits(folder: string, edits: NonNullable<BridgeOptions['edits']>) {
  for (const [name, changes] of Object.entries(edits)) {
    for (const [from, to] of changes) {
      const before = readFileSync(join(folder, name), 'utf8');
      const after = before.replace(from, () => to);
      if (after === before) throw new Error(`${name} has no ${from}`);
      writeFileSync(join(folder, name), after);
    }
  }
}

async function startAsterisk(folder: string, state: string, launcher: string[]) {
  const { program, directories } = asteriskProgram();
  const own = ['astrundir', 'astdbdir', 'astlogdir', 'astspooldir', 'astkeydir', 'astcachedir'].map((d) => [d, state]);
  const lines = own.map(([name, path]) => `${name} => ${path}\n`);
  mkdirSync(state);
  writeFileSync(join(folder, 'directories.conf'), lines.join('') + directories);

  const args = ['-C', join(folder, 'asterisk.conf')];
  const [first = '', ...rest] = [...launcher, program, ...args, '-f', '-n'];
  // As deploy/moto-asterisk.service starts it.
  const child = spawn(first, rest, { env: { PATH: process.env.PATH, MALLOC_ARENA_MAX: '2' } });
  const stopped = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes) => (log += bytes));

  const cli = async (line: string) => (await run(program, [...args, '-rx', line])).stdout;
  while (!(await cli('core waitfullybooted').catch(() => '')).includes('fully booted')) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`Asterisk did not start:\n${log}`);
    await pause(200);
  }
  return { cli, pid: child.pid!, log: () => log, stop: () => (process.off('exit', kill), kill(), stopped) };
}

export type Bridge = Awaited<ReturnType<typeof startBridge>>;

/** The real Asterisk on the files that `moto calls config` writes, between the server's router and a carrier. */
export async function startBridge(s: CallServices, options: BridgeOptions = {}) {
  const isIsolated = Object.keys(networkInterfaces()).every((name) => /^(lo|nat\d+)$/.test(name));
  if (!isIsolated) throw new Error('Run this through testing/isolated-node.');
  const { transport = 'udp', srtp = false, account, named, edits = {} } = options;
  const index = started++;
  const [bridgePort, carrierPort, routerPort] = [5300 + 2 * index, 5301 + 2 * index, 4600 + index];
  const scratch = mkdtempSync(join(tmpdir(), 'moto-bridge-'));
  const folder = join(scratch, 'etc');
  const nat = options.nat && (await startNat(options.nat));
  const { carrierHost = LOOPBACK, publicHost = LOOPBACK, privateHost = LOOPBACK } = nat ?? {};
  const tls = transport === 'tls' ? await selfSigned(scratch, named?.certifies ?? carrierHost, publicHost) : undefined;
  const env = {
    MOTO_CALL_POOL: s.calls.pool.join(),
    MOTO_CALL_CENTRE: s.calls.centreNumber,
    MOTO_ROUTER_SECRET: 'the-secret-that-only-the-tests-use',
    MOTO_ROUTER_LISTEN: `${carrierHost}:${routerPort}`,
    MOTO_TRUNK_HOST: `${named?.host ?? carrierHost}:${carrierPort}`,
    MOTO_TRUNK_MEDIA: srtp ? 'srtp' : 'rtp',
    MOTO_TRUNK_TRANSPORT: transport,
    MOTO_SIP_LISTEN: `${privateHost}:${bridgePort}`,
    MOTO_RTP_PORTS: `${10_000 + 500 * index}-${10_499 + 500 * index}`,
    MOTO_CALL_PROMPTS: recordPrompts(join(scratch, 'recordings')),
    MOTO_ASTERISK_DIR: folder,
    ...(account && { MOTO_TRUNK_KIND: 'registration' }),
    ...(account && { MOTO_TRUNK_USERNAME: account.username, MOTO_TRUNK_PASSWORD: account.password }),
    ...(nat && { MOTO_SIP_PUBLIC_ADDRESS: publicHost }),
    ...tls?.settings,
    ...options.settings,
  };
  writeBridgeFiles(readBridgeSettings(env), folder);
  applyEdits(folder, edits);

  const link = {
    transport,
    srtp,
    host: carrierHost,
    port: carrierPort,
    bridgeHost: publicHost,
    bridgePort,
    certificate: tls?.certificate,
  };
  const router = await startCallRouter(s, readCallSettings(env));
  const carrier = await startCarrier(link, account);
  const asterisk = await startAsterisk(folder, join(scratch, 'state'), nat?.enter ?? (named ? withTestDns : []));
  return {
    ...{ env, scratch, link, router, carrier, asterisk },
    async close() {
      await asterisk.stop();
      carrier.close();
      await router.close();
      nat?.close();
      rmSync(scratch, { recursive: true });
    },
  };
}
