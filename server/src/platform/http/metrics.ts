import { SECOND } from '@moto/contract/policy';
import { min } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Platform } from '../platform';
import { dueWork } from '../tables';

/** Watches `http`, and returns a server of its own for `/metrics`, so that they stay off the public port. */
export function createMetricsServer(http: FastifyInstance, s: Platform): FastifyInstance {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'moto_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'unknown', status: statusCode }, elapsedTime / SECOND);
    done();
  });
  new Gauge({
    name: 'moto_sockets',
    help: 'Open sockets',
    registers,
    collect() {
      this.set(http.websocketServer.clients.size);
    },
  });
  new Gauge({
    name: 'moto_due_work_late_seconds',
    help: 'How long the oldest piece of due work has been waiting',
    registers,
    async collect() {
      const [oldest] = await s.db.select({ runAt: min(dueWork.runAt) }).from(dueWork);
      this.set(Math.max(0, +s.clock.now() - +(oldest?.runAt ?? Infinity)) / SECOND);
    },
  });

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
