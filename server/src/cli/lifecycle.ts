import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { SECOND } from '@moto/contract/policy';
import type { FastifyInstance } from 'fastify';
import { serveWebApp } from '../platform/http/web-app';
import { packageFile } from '../platform/package-files';
import { SetupError } from '../platform/setup-error';

const GRACE_MS = 20 * SECOND;
const whyNotListening: Partial<Record<string, string>> = {
  EADDRINUSE: 'another program is using it. Choose another port',
  EACCES: 'this user may not. Choose a port above 1023',
  EADDRNOTAVAIL: 'this machine has no such address. See MOTO_HOST',
};

export async function serveBuiltApp(http: FastifyInstance): Promise<void> {
  const build = packageFile('mobile/dist');
  if (existsSync(build)) await serveWebApp(http, build);
  else console.warn('The web app is not built, so only the API is served. "npm run build" builds it.');
}

/** Returns the port, which the system chooses when asked for 0. */
export async function listen(http: FastifyInstance, host: string, port: number): Promise<number> {
  await http.listen({ host, port }).catch((error: unknown) => {
    const { code = '', syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new SetupError(`Cannot listen on port ${port} of ${host}: ${whyNotListening[code] ?? code}.`);
  });
  return (http.server.address() as AddressInfo).port;
}

/** On Ctrl-C or SIGTERM, lets requests and due work finish, running the steps in order. */
export function stopOnSignal(steps: (() => Promise<unknown> | undefined)[]): void {
  async function stop(): Promise<void> {
    setTimeout(() => process.exit(1), GRACE_MS).unref();
    for (const step of steps) await step();
    process.exit(0);
  }
  // A terminal signals npm and this process alike, and npm passes it on, so one Ctrl-C can arrive twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
}
