import { SECOND } from '@moto/contract/policy';
import type { FastifyInstance } from 'fastify';

/** Longer than a card provider may take, and shorter than the grace of a process that is stopping. */
const STRAGGLERS_MS = 15 * SECOND;

/** Left alone, closing waits over a minute on each connection that was busy at that moment and is then kept alive. */
export function closePromptly(http: FastifyInstance): void {
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    setTimeout(() => http.server.closeAllConnections(), STRAGGLERS_MS).unref();
    done();
  });
}
