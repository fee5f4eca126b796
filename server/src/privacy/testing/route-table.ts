import { routes, type Route } from '@moto/contract/routes';
import type { FastifyInstance } from 'fastify';
import { CALLBACK_PATH, CHALLENGE_PATH, RETURN_PATH } from '../../payments/challenges';
import { CARD_FORM_PATH } from '../../payments/sandbox/gateway';

/** Outside the contract. Each answers everyone alike, but for the socket, whose frames are watched. */
const pages = [
  '/ws',
  '/openapi.json',
  CARD_FORM_PATH,
  CALLBACK_PATH,
  `${CHALLENGE_PATH}/:reference`,
  `${RETURN_PATH}/:reference`,
];

/** Read from the router's own listing, where a path continues the one that it is indented under. */
function served(http: FastifyInstance) {
  const path: string[] = [];
  return http
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods = ''] = /^(.*)[├└]── (\S+)(?: \((.*)\))?$/.exec(line) ?? [];
      if (part === undefined) return [];
      path.splice(indent!.length / 4, Infinity, part);
      const asked = methods.split(', ').filter((method) => method && method !== 'HEAD');
      return asked.map((method) => `${method} ${path.join('')}`);
    });
}

/** Every route that this server answers. One that the sweep could not judge fails the run. */
export function routeTable(http: FastifyInstance) {
  const all = served(http);
  const unknown = all.filter((route) => !(route in routes) && !pages.includes(route.split(' ')[1]!));
  if (unknown.length > 0) {
    throw new Error(
      `${unknown.join(', ')} is outside the contract. Declare it there or, if it holds nobody's data, ` +
        'add it to `pages` in server/src/privacy/testing/route-table.ts.',
    );
  }
  return all.filter((route): route is Route => route in routes);
}
