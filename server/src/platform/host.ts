import type { FastifyInstance } from 'fastify';
import type { DueWorker } from './due-worker';
import type { Health } from './health';
import type { Api } from './http/api';
import type { Sockets } from './http/sockets';

/** Where a feature plugs in its routes, socket events and due work. */
export interface Host {
  api: Api;
  sockets: Sockets;
  due: DueWorker;
  health: Health;
  /** For lifecycle hooks, and for pages that are not part of the API. */
  http: FastifyInstance;
}
